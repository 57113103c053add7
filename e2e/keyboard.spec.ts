import { addProduct, grams, logProduct } from '@test/support/foods';
import { button, entry, field, foodRow, tab } from './support/diary';
import { restorePrepared } from './support/prepared-diary';
import { expect, test } from './support/test';

const hasFocus = (target) => target.evaluate((element) => element === document.activeElement);

/** Presses Tab until it reaches `target`. Every stop on the way must be in sight, and marked. */
async function tabTo(page, target, key = 'Tab') {
  await expect(target).toBeVisible();
  for (let presses = 0; !(await hasFocus(target)); presses++) {
    expect(presses, `${target} is out of the keyboard's reach`).toBeLessThan(120);
    await page.keyboard.press(key);
    const stop = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const focused = document.activeElement;
      if (focused === document.body) return null;
      return {
        isHidden: focused.closest('[aria-hidden=true]') !== null,
        // A field marks its own edge.
        isMarked: focused.matches('input') || getComputedStyle(focused).outlineStyle === 'solid',
      };
    });
    if (stop) expect(stop).toEqual({ isHidden: false, isMarked: true });
  }
}

async function activate(page, target, key) {
  await tabTo(page, target, key);
  await page.keyboard.press('Enter');
}

/** The field has the focus, and what it holds is selected, so typing replaces it. */
async function typeQuantity(page, text) {
  await expect(field(page, 'Quantity')).toBeFocused();
  await page.keyboard.type(text);
}

test('an entry is logged, edited, deleted and brought back by keyboard alone', async ({ page }) => {
  await restorePrepared(page, (store) => addProduct(store));
  await page.goto('/');
  const announced = page.locator('[aria-live=polite]').getByTestId('day-spend');

  await activate(page, button(page, 'Add to lunch'));
  await activate(page, foodRow(page, 'Pasta'));
  await typeQuantity(page, '250');
  await page.keyboard.press('Enter');
  await expect(announced).toHaveText('$2.00');
  await expect(button(page, 'Add to lunch')).toBeFocused();

  await activate(page, entry(page, 'Pasta'));
  await typeQuantity(page, '125');
  await tabTo(page, page.getByRole('switch', { name: 'Eating out' }));
  await page.keyboard.press('Space');
  await activate(page, button(page, 'Save'));
  await expect(announced).toHaveText('$1.00');
  await expect(entry(page, 'Eating out')).toBeFocused();

  await page.keyboard.press('Enter');
  await activate(page, button(page, 'Delete'));
  await expect(announced).toHaveText('$0.00');
  await expect(page.getByRole('status')).toContainText('Deleted Pasta');
  // Undo outlasts its five seconds while the focus is on its way there, and while it rests there.
  for (let presses = 0; presses < 2; presses++) {
    await page.keyboard.press('Tab');
    await page.clock.fastForward(3000);
  }
  await tabTo(page, button(page, 'Undo'));
  await page.clock.fastForward(20_000);
  await page.keyboard.press('Enter');
  await expect(announced).toHaveText('$1.00');
});

test('the focus leaves a tab that the browser’s Back has covered', async ({ page }) => {
  await restorePrepared(page, async (store) => logProduct(store, await addProduct(store), grams(100)));
  await page.goto('/history');
  await activate(page, page.getByTestId('history-day'));
  await expect(page.getByRole('main').filter({ has: page.getByTestId('day-title') })).toBeFocused();
  await page.goBack();
  await expect(page.getByTestId('history-day')).toBeFocused();
});

test('the Tab key goes through a long list in order, and never into a tab that was left', async ({
  page,
}) => {
  const names = Array.from({ length: 50 }, (_, index) => `Food ${index + 10}`);
  await restorePrepared(page, async (store) => {
    for (const name of names) await addProduct(store, { name });
  });
  await page.goto('/');
  await activate(page, tab(page, 'Foods'));
  await tabTo(page, field(page, 'Search products'));
  const productRow = (name) => page.getByTestId('product-row').filter({ hasText: name });
  await tabTo(page, productRow(names[0]));
  for (const name of names.slice(1)) {
    await expect(productRow(name)).toBeAttached();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(productRow(name)).toBeFocused();
  }

  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Edit product' })).toBeFocused();
  await activate(page, button(page, 'Back'), 'Shift+Tab');
  await expect(productRow(names.at(-1))).toBeFocused();
  await expect(productRow(names.at(-1))).toBeInViewport();
});
