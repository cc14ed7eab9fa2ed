import { chromium } from '@playwright/test';
import { getTranslator } from '../src/i18n/translator';
import { AppDriver } from '../test/browser/support/AppDriver';
import { getChromiumOptions } from '../test/browser/support/chromium';
import { startPreviewServer } from '../test/browser/support/previewServer';
import { openScreen, SCREENS } from '../test/browser/support/screenTour';

const OUTPUT_DIRECTORY = 'docs/screenshots';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
const TABLET = { viewport: { width: 1180, height: 820 } };

const SCREENSHOTS = [
  ['today', 'zh', 'light', PHONE],
  ['holidays', 'zh', 'light', PHONE],
  ['review', 'zh', 'light', PHONE],
  ['essay', 'zh', 'light', PHONE],
  ['tasks', 'en', 'dark', PHONE],
  ['run', 'en', 'dark', PHONE],
  ['taskDetail', 'en', 'light', TABLET],
] as const;

const captureScreenshots = async () => {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumOptions());
  try {
    for (const [name, language, colorScheme, device] of SCREENSHOTS) {
      const page = await browser.newPage({
        ...device,
        colorScheme,
        locale: language,
        timezoneId: 'Asia/Shanghai',
      });
      const app = new AppDriver(page, server.baseUrl);
      await app.openLink('/tools');
      await app.preview.loadSample();
      await openScreen(app, SCREENS[name], getTranslator(language));
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
      await page.close();
    }
  } finally {
    await browser.close();
    await server.close();
  }
};

captureScreenshots();
