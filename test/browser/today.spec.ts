import { expect, test } from './support/fixtures';

const LOCATION_CHIP = 'Enable location for sunrise/sunset';

const createDueTask = (index: number) => ({
  id: `task-${index}`,
  title: `Errand ${index}`,
  mode: 'once',
  at: `2027-01-07T1${index}:00:00+08:00`,
  enabled: true,
  state: 'active',
});

test("shows the day's calendar and the next holiday", async ({ app }) => {
  await app.openLink('/today');
  for (const text of [
    'Jan 7, 2027',
    'Thursday',
    'Month 11, day 30',
    'Bing-Wu Horse',
    'Normal workday',
    'No countdowns yet',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await app.pressButton(/^Spring Festival break in 29 days/);
  await expect(app.getText('Fri, Feb 5, 2027')).toBeVisible();
});

test('warns of a near make-up workday', async ({ app }) => {
  await app.openLink('/today', { now: '2027-01-30T08:00:00+08:00' });
  await expect(
    app.getText('Tomorrow is a make-up workday for Spring Festival'),
  ).toBeVisible();
});

test('never calls a day of an unpublished year normal', async ({ app }) => {
  await app.openLink('/today', { now: '2090-10-02T08:00:00+08:00' });
  await expect(
    app.getText('Schedule for this year not yet published'),
  ).toBeVisible();
  await expect(app.getText(/Normal/)).toHaveCount(0);
});

test('lists the most urgent tasks and links to the rest', async ({ app }) => {
  await app.openLink('/today');
  await app.loadBackup({ tasks: [3, 1, 2].map(createDueTask) });
  await expect(app.getText(/^Errand/)).toHaveText(['Errand 1', 'Errand 2']);
  await app.pressButton('All 3 tasks');
  await expect(app.getText('Errand 3')).toBeVisible();
});

test('the location chip gives way to sunrise and sunset', async ({ app }) => {
  await app.openLink('/today');
  await app.pressButton(LOCATION_CHIP);
  await expect(app.getText('Sunrise 07:36')).toBeVisible();
  await expect(app.getText('Sunset 17:05')).toBeVisible();
  await expect(app.getButton(LOCATION_CHIP)).toHaveCount(0);
});

test('the location chip opens Settings after a permanent refusal', async ({
  app,
}) => {
  await app.openLink('/today', { location: 'blocked' });
  await app.pressButton(LOCATION_CHIP);
  await expect(app.getText('Location is off for Cungui')).toBeVisible();
  await app.pressButton(LOCATION_CHIP);
  await expect(app.getSystemBanner()).toContainText(/settings/i);
});

test('acceptance check 9: hides the sun row offline without a cache', async ({
  app,
  page,
}) => {
  await app.openLink('/today', { location: 'granted', network: 'offline' });
  await expect(app.getText('No countdowns yet')).toBeVisible();
  await app.preview.advance(10_000);
  await expect(app.getText(/sunrise/i)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('shows a toll-free festival day', async ({ app }) => {
    await app.openLink('/today', { now: '2027-02-06T08:00:00+08:00' });
    for (const text of [
      '正月初一',
      '丁未羊年',
      '放假',
      '春节',
      '高速免费',
      '春节假期第 2 天，共 9 天',
    ]) {
      await expect(app.getText(text)).toBeVisible();
    }
  });
});
