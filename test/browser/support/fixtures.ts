import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

export const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** Every test also fails if the page logs an error or requests another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const baseUrl = process.env.PREVIEW_URL;
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseUrl) {
        problems.push(`External request: ${request.url()}`);
      }
    });

    await runTest(new AppDriver(page, baseUrl));

    expect(problems).toEqual([]);
  },
});
