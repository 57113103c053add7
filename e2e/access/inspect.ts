import axe from 'axe-core';
import { expect } from '../support/test';
import { outOfReach, pageFaults } from './page-faults';

export const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_UP = { width: 320, height: 300 };
const DESKTOP = { width: 1280, height: 720 };

/** Waits until the page has not changed for three frames. */
function settle(page) {
  return page.evaluate(async () => {
    for (let quiet = 0, last = ''; quiet < 3;) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      quiet = now === last ? quiet + 1 : 0;
      last = now;
    }
  });
}

async function axeFaults(page, root, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return root.evaluate(async (element, chosen) => {
    const context = element.role === 'dialog' ? element : document;
    const { violations } = await window.axe.run(context, { ...chosen, resultTypes: ['violations'] });
    return violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
    );
  }, options);
}

/** Gives a function that checks what is in front, a screen or a dialog, in every theme and size. */
export async function inspector(page) {
  const browser = await page.context().newCDPSession(page);
  // The browser's own font size setting, which the kit applies as a phone applies its font scale.
  const setTextSize = (percent) =>
    browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });

  return async function inspect(name) {
    await settle(page);
    const dialog = page.getByRole('dialog').last();
    const root = (await dialog.count())
      ? dialog
      : page.locator('[role=main]:not([aria-hidden=true] *)').filter({ visible: true });
    const faults = [];
    async function look(state, find) {
      await settle(page);
      faults.push(...(await find()).map((fault) => `${state}: ${fault}`));
    }
    const layout = () => root.evaluate(pageFaults);

    await look('light', async () => [...(await axeFaults(page, root)), ...(await layout())]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await look('dark', () => axeFaults(page, root, { runOnly: ['color-contrast'] }));
    await page.emulateMedia({ colorScheme: 'light' });
    await setTextSize(200);
    await look('200% text', layout);
    await setTextSize(100);
    await page.setViewportSize(DESKTOP);
    await look('desktop', layout);
    if (await root.locator('input').count()) {
      await page.setViewportSize(KEYBOARD_UP);
      await look('keyboard up', () => root.evaluate(outOfReach));
    }
    await page.setViewportSize(SMALL_PHONE);
    expect.soft(faults, name).toEqual([]);
  };
}
