import { test as base, expect } from '@playwright/test';

export { expect };

/** Collects the console errors, uncaught errors and outside requests of every page and worker in a context. */
function watchForFaults(context, address) {
  const faults = [];
  context.on('console', (message) => {
    if (message.type() === 'error')
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (error) => faults.push(`Uncaught error: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== address) faults.push(`Outside request: ${url}`);
  });
  return faults;
}

/** Playwright's `test`, which also fails on any fault. Each test starts with an empty browser profile. */
export const test = base.extend({
  /** For a test that provokes an error: `test.use({ expectedFault: /404/ })`. */
  expectedFault: [null, { option: true }],
  noFaults: [
    async ({ context, baseURL, expectedFault }, run) => {
      const faults = watchForFaults(context, baseURL);
      await run();
      expect(faults.filter((fault) => !expectedFault?.test(fault))).toEqual([]);
    },
    { auto: true },
  ],
});
