import { expect, test } from './support/fixtures';

const DUE_ITEMS = [
  {
    id: 'second',
    title: 'cherish',
    note: '珍惜',
    startAt: '2027-01-07T07:00:00+08:00',
  },
  {
    id: 'first',
    title: 'diligent',
    note: '勤奋的',
    startAt: '2027-01-06T07:00:00+08:00',
  },
];

const TEXTS_BY_LOCALE = {
  'en-US': {
    start: 'Review in one go',
    todayLoad: 'Today: 4 reviews',
    showNote: /^Show note/,
    reviewed: 'Reviewed',
    forgot: 'Forgot',
    secondPosition: '2 of 2',
    finished: 'All caught up',
    done: 'Done',
    extra: 'Extra review',
    allReviewsDone: 'All 8 reviews done',
  },
  'zh-CN': {
    start: '连续复习',
    todayLoad: '今天：4 次复习',
    showNote: /^显示备注/,
    reviewed: '已复习',
    forgot: '忘记了',
    secondPosition: '第 2 项，共 2 项',
    finished: '全部复习完了',
    done: '完成',
    extra: '加练',
    allReviewsDone: '8 次复习全部完成',
  },
};

const openWithDueItems = async (app, link: string) => {
  await app.openLink(link);
  await app.loadBackup({ memoryItems: DUE_ITEMS });
};

const readStages = async app => {
  const { memoryItems } = await app.readBackup();
  return Object.fromEntries(memoryItems.map(({ id, stage }) => [id, stage]));
};

for (const [locale, texts] of Object.entries(TEXTS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('review in one go steps through everything due with notes hidden', async ({
      app,
    }) => {
      await openWithDueItems(app, 'review');
      await app.pressButton(texts.start);
      await expect(app.getButton(texts.showNote)).toBeVisible();
      await expect(app.getText('勤奋的')).toBeHidden();

      await app.pressButton(texts.showNote);
      await expect(app.getText('勤奋的')).toBeVisible();

      await app.pressButton(texts.reviewed);
      await expect(app.getText(texts.secondPosition)).toBeVisible();
      await expect(app.getText('珍惜')).toBeHidden();

      await app.pressButton(texts.forgot);
      await expect(app.getText(texts.finished)).toBeVisible();
      expect(await readStages(app)).toEqual({ first: 1, second: 0 });
    });

    test('the load chart describes each of 14 days', async ({ app, page }) => {
      await openWithDueItems(app, 'review');
      const bars = page.getByRole('group', { name: /14/ }).getByRole('img');
      await expect(bars).toHaveCount(14);
      await expect(bars.first()).toHaveAccessibleName(texts.todayLoad);
    });

    test('an extra review is due once, also after export and import', async ({
      app,
    }) => {
      await app.openLink('review', { now: '2027-01-16T20:00:00+08:00' });
      await app.loadBackup({
        countdowns: [{ id: 'exam', title: 'Exam', targetDate: '2027-01-17' }],
        memoryItems: [{ ...DUE_ITEMS[0], stage: 8, countdownId: 'exam' }],
      });
      await app.reimportBackup();
      await expect(app.getText(texts.extra)).toBeVisible();

      await app.pressButton(texts.start);
      await app.pressButton(texts.reviewed);
      await app.pressButton(texts.done);
      await app.reimportBackup();

      await expect(app.getText(texts.allReviewsDone)).toBeVisible();
    });
  });
}

test('a double tap does not answer the next item too', async ({ app }) => {
  await openWithDueItems(app, 'review/due');
  await app.getButton('Reviewed').dblclick({ delay: 40 });
  await expect(app.getText('2 of 2')).toBeVisible();
  expect(await readStages(app)).toEqual({ first: 1, second: 0 });
});

test('Undo returns to the item that was just answered', async ({ app }) => {
  await openWithDueItems(app, 'review/due');
  await app.pressButton('Reviewed');
  await app.pressButton('Undo');
  await expect(app.getText('1 of 2')).toBeVisible();
  expect(await readStages(app)).toEqual({ first: 0, second: 0 });
});

test('a skipped item comes up again in the next round', async ({
  app,
  page,
}) => {
  await openWithDueItems(app, 'review/due');
  await app.pressButton('Skip');
  await app.pressButton('Reviewed');
  await expect(app.getText('What you skipped stays in Due now.')).toBeVisible();

  await app.pressButton('Done');
  await app.pressButton('Review in one go');
  await expect(page.getByRole('heading', { name: 'diligent' })).toBeVisible();
});
