import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };
export { API_URL } from './environment';

async function checkFinalState(app, testInfo) {
  if (testInfo.status === 'passed') await app.checkScreen();
  expect(app.listConsoleErrors(), 'console errors').toEqual([]);
}

export const test = baseTest.extend({
  async app({ page }, provide, testInfo) {
    const app = new AppDriver(page);
    await provide(app);
    await checkFinalState(app, testInfo);
  },

  /** A second device, with its own storage. */
  async secondApp({ browser }, provide, testInfo) {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage());
    await provide(app);
    await checkFinalState(app, testInfo);
    await context.close();
  },
});
