import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getTranslator } from '../../src/i18n/translator';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';
import { openScreen, SCREENS } from './support/screenTour';

const CONFIGURATIONS = [
  {
    language: 'en',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  },
  { language: 'zh', colorScheme: 'dark', viewport: TABLET_VIEWPORT },
] as const;

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

const listSmallControls = (page: Page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    );

/** Text that is wider than its box without an ellipsis, or that leaves the window. */
const listClippedTexts = (page: Page) =>
  page
    .locator('div[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          const overflowsBox =
            text.scrollWidth > text.clientWidth + 1 &&
            getComputedStyle(text).textOverflow !== 'ellipsis';
          return overflowsBox || left < 0 || right > window.innerWidth;
        })
        .map(text => text.textContent),
    );

for (const { language, colorScheme, viewport } of CONFIGURATIONS) {
  test.describe(`${language}, ${colorScheme}, ${viewport.width} wide, size L`, () => {
    test.use({ colorScheme, viewport });

    for (const [name, screen] of Object.entries(SCREENS)) {
      test(`${name} is accessible`, async ({ app, page }) => {
        await app.openLink('/tools');
        await app.loadBackup({ settings: { language, textSize: 'L' } });
        await app.preview.loadSample();
        await openScreen(app, screen, getTranslator(language));

        expect.soft(await listSeriousViolations(page)).toEqual([]);
        expect.soft(await listSmallControls(page)).toEqual([]);
        expect.soft(await listClippedTexts(page)).toEqual([]);
      });
    }
  });
}
