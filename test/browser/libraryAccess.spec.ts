import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const PAYWALL_MESSAGE = 'The first 20 essays are free. This one needs VIP.';
const LOCKED_ESSAY_TEXT = /^世有伯乐/;

test.describe('locked essays', () => {
  test('the twentieth essay is free and the next one opens the paywall', async ({
    app,
  }) => {
    await app.openLink('/tools/other/guiqulaixi-ci');

    await app.pressButton('马说 Next VIP');

    await expect(app.getText(PAYWALL_MESSAGE)).toBeVisible();
  });

  test('an essay stays locked as the first search result', async ({ app }) => {
    await app.openLink('/tools/other');
    await app.fillField('Search', '马说');
    await app.pressButton(/^马说/);

    await app.pressButton('Not now');

    await expect(app.getButton(/^马说.*locked, needs VIP$/)).toBeVisible();
  });

  test('an essay stays locked when a link opens it', async ({ app, page }) => {
    await app.openLink('/tools/other/ma-shuo');

    await expect(app.getButton('Unlock with VIP')).toBeVisible();
    await expect(page.getByText(LOCKED_ESSAY_TEXT)).toHaveCount(0);
  });

  test('a purchase opens the essay that led to the paywall', async ({
    app,
  }) => {
    await app.openLink('/tools/other');
    await app.fillField('Search', '马说');
    await app.pressButton(/^马说/);

    await app.pressButton('Subscribe');

    await expect(app.getText(LOCKED_ESSAY_TEXT)).toBeVisible();
  });

  test('a purchase unlocks an essay that a link opened', async ({ app }) => {
    await app.openLink('/tools/other/ma-shuo');
    await app.pressButton('Unlock with VIP');

    await app.pressButton('Subscribe');

    await expect(app.getText(LOCKED_ESSAY_TEXT)).toBeVisible();
  });
});

test.describe('Memorise this', () => {
  const memoriseEssay = async (app: AppDriver) => {
    await app.openLink('/tools/other/loushi-ming');
    await app.pressButton('Memorise this');
    await app.pressButton('Save');
    await expect(app.getButton('Save')).toBeHidden();
  };

  test('creates one review item for the essay', async ({ app }) => {
    await memoriseEssay(app);

    const { memoryItems } = await app.readBackup();

    expect(memoryItems).toMatchObject([
      { title: '陋室铭', articleId: 'loushi-ming' },
    ]);
  });

  test('the review item links back to the essay', async ({ app }) => {
    await memoriseEssay(app);
    await app.pressButton('View review schedule');

    await app.pressButton(/Read the essay/);

    await expect(app.getButton('View review schedule')).toBeVisible();
    await expect(app.getText(/^山不在高/)).toBeVisible();
  });
});
