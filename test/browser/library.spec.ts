import type { AppDriver } from './support/AppDriver';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

const getHeading = (app: AppDriver, name: string) =>
  app.page.getByRole('heading', { name, exact: true });

test('an essay shows its author, era, original and appreciation', async ({
  app,
}) => {
  await app.openLink('/tools/other');

  await app.pressButton(/^陋室铭/);

  await expect(getHeading(app, '陋室铭')).toBeVisible();
  await expect(app.getText('唐 · 刘禹锡 · 81 characters')).toBeVisible();
  await expect(app.getText(/^山不在高/)).toBeVisible();
  await expect(app.getText(/^铭本是刻在器物上/)).toBeVisible();
});

test('an excerpt says so', async ({ app }) => {
  await app.openLink('/tools/other/quanxue');

  await expect(app.getText(/^战国 · 荀子 · Excerpt/)).toBeVisible();
});

test('a tip past the twentieth is free and names its authority', async ({
  app,
}) => {
  await app.openLink('/tools/other');
  await app.chooseOption('Life tips');
  await app.fillField('Search', '躲雷');

  await app.pressButton(/^关于躲雷/);

  await expect(app.getText('美国国家气象局的雷电安全指引')).toBeVisible();
});

test('no article text loads until an article opens', async ({ app, page }) => {
  let textRequestCount = 0;
  page.on('request', request => {
    if (request.url().includes('articleTexts')) {
      textRequestCount += 1;
    }
  });
  await app.openLink('/tools/other');
  await expect(app.getButton(/^桃花源记/)).toBeVisible();
  expect(textRequestCount).toBe(0);

  await app.pressButton(/^桃花源记/);

  await expect(app.getText(/^晋太元中/)).toBeVisible();
  expect(textRequestCount).toBe(1);
});

test('the search is kept after going back from an essay', async ({ app }) => {
  await app.openLink('/tools/other');
  await app.fillField('Search', '诸葛亮');
  await app.pressButton(/^诫子书/);

  await app.pressButton('Back');

  await expect(app.getButton(/^出师表/)).toBeVisible();
  await expect(app.getButton(/^桃花源记/)).toBeHidden();
});

test('clearing a search without results restores the list', async ({ app }) => {
  await app.openLink('/tools/other');
  await app.fillField('Search', '莎士比亚');
  await expect(app.getText('Nothing found')).toBeVisible();

  await app.pressButton('Clear search');

  await expect(app.getButton(/^桃花源记/)).toBeVisible();
});

test('Next opens the following essay at its beginning', async ({ app }) => {
  await app.openLink('/tools/other/taohuayuan-ji');

  await app.pressButton('岳阳楼记 Next');

  await expect(getHeading(app, '岳阳楼记')).toBeInViewport();
});

test('going back from a linked tip shows the tips', async ({ app }) => {
  await app.openLink('/tools/other/leiyu');

  await app.pressButton('Back');

  await expect(app.getButton(/^进门闻到燃气味/)).toBeVisible();
});

test('a link to an unknown article offers the list', async ({ app }) => {
  await app.openLink('/tools/other/missing');
  await expect(app.getText('Article not found')).toBeVisible();

  await app.pressButton('Browse all articles');

  await expect(app.getButton(/^桃花源记/)).toBeVisible();
});

test('the reading view follows the text size setting', async ({ app }) => {
  await app.openLink('/tools/other/loushi-ming');
  await expect(app.getText(/^山不在高/)).toHaveCSS('font-size', '19px');

  await app.loadBackup({ settings: { textSize: 'L' } });

  await expect(app.getText(/^山不在高/)).toHaveCSS('font-size', '23px');
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('an essay opens beside the list', async ({ app }) => {
    await app.openLink('/tools/other');

    await app.pressButton(/^陋室铭/);

    await expect(app.getText(/^山不在高/)).toBeInViewport();
    await expect(app.getButton(/^桃花源记/)).toBeInViewport();
  });

  test('a line holds at most 30 characters', async ({ app }) => {
    await app.openLink('/tools/other/taohuayuan-ji');

    const { width } = await app.getText(/^晋太元中/).boundingBox();

    expect(Math.round(width / 19)).toBeLessThanOrEqual(30);
  });
});
