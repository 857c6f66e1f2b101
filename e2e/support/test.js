import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, failing on a console error or a request that leaves the dev server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, providePage) => {
    const faults = [];
    page.on('pageerror', error => faults.push(`Uncaught error: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        faults.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== baseURL) {
        faults.push(`Request outside the dev server: ${request.url()}`);
      }
    });
    await providePage(page);
    expect(faults).toEqual([]);
  },
});
