import { field } from './diary';
import { expect } from './test';

/** A tap, a typed value and Enter are one action each. Typing goes to whichever field has taken the focus. */
export function person(page) {
  const counted = (action) => async (target) => {
    await action(target);
    someone.actions++;
  };
  const someone = {
    actions: 0,
    tap: counted((target) => target.click()),
    enter: counted(() => page.keyboard.press('Enter')),
    type: counted(async ([name, text]) => {
      await expect(field(page, name)).toBeFocused();
      await page.keyboard.type(text);
    }),
  };
  return someone;
}
