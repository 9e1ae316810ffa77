import { test as base } from '@playwright/test';
import { launchBrowser, openApp, throwOnProblems } from './openApp';

export { expect } from '@playwright/test';

const ACTION_TIMEOUT_MS = 40_000;

/** Playwright's `test`, where a request to another origin or an uncaught error fails any test. */
export const test = base.extend({
  appOptions: [{}, { option: true }],

  browser: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  launch: async ({ browser, appOptions }, provide, testInfo) => {
    const apps = [];
    await provide(async (options) => {
      const app = await openApp({ browser, ...appOptions, ...options });
      app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      apps.push(app);
      return app;
    });
    for (const [index, app] of apps.entries()) {
      if (testInfo.status !== 'passed' && !app.page.isClosed()) {
        await app.page.screenshot({ path: testInfo.outputPath(`failure-${index}.png`) });
      }
      await app.close();
    }
    throwOnProblems(apps);
  },

  app: async ({ launch }, provide) => provide(await launch()),

  page: ({ app }, provide) => provide(app.page),
});
