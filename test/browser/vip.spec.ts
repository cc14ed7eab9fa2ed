import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const TEN_TASKS = Array.from({ length: 10 }, (_, index) => ({
  id: `task-${index}`,
  title: `Task ${index}`,
  mode: 'once',
  at: '2027-01-20T09:00:00+08:00',
}));

const countTasks = async (app: AppDriver) =>
  (await app.readBackup()).tasks.length;

const saveEleventhTask = async (app: AppDriver) => {
  await app.openLink('tasks/new?text=Dentist tomorrow at 3pm');
  await app.loadBackup({ tasks: TEN_TASKS });
  await app.pressButton('Save');
  await expect(app.getText('¥6.00')).toBeVisible();
};

const openPaywall = async (app: AppDriver, options = {}) => {
  await app.openLink('mine', options);
  await app.pressButton('Subscribe');
  await expect(app.getText('Cungui VIP')).toBeVisible();
};

const buyVip = async (app: AppDriver) => {
  await openPaywall(app);
  await app.pressButton('Subscribe');
  await expect(app.getText('Expires Feb 6, 2027')).toBeVisible();
};

test('acceptance check 10: the 11th task opens the paywall and saves after a purchase', async ({
  app,
}) => {
  await saveEleventhTask(app);
  await expect(app.getText(/free limit of 10 active tasks/)).toBeVisible();
  expect(await countTasks(app)).toBe(10);

  await app.pressButton('Subscribe');

  await expect.poll(() => countTasks(app)).toBe(11);
  await app.openTab('Tasks');
  await expect(app.getText('Dentist')).toBeVisible();
});

test('paying after 60 seconds saves the kept task once', async ({ app }) => {
  await saveEleventhTask(app);
  await app.preview.setOptions({ store: 'delayed' });
  await app.pressButton('Subscribe');
  await app.preview.advance(MINUTE_MS - 1);
  await expect(app.getButton('Subscribe')).toBeDisabled();

  await app.preview.advance(1);

  await app.openTab('Tasks');
  await expect(app.getText('Dentist')).toHaveCount(1);
  expect(await countTasks(app)).toBe(11);
});

test('cancelling the purchase keeps the draft', async ({ app }) => {
  await saveEleventhTask(app);
  await app.preview.setOptions({ store: 'cancel' });

  await app.pressButton('Subscribe');
  await app.pressButton('Not now');

  await expect(app.getField('Title')).toHaveValue('Dentist');
  expect(await countTasks(app)).toBe(10);
});

test('a pending purchase waits for approval and then saves the task', async ({
  app,
}) => {
  await saveEleventhTask(app);
  await app.preview.setOptions({ store: 'pending' });
  await app.pressButton('Subscribe');
  await expect(app.getText(/waiting for approval/)).toBeVisible();

  await app.preview.approvePurchase();

  await expect.poll(() => countTasks(app)).toBe(11);
});

test('a slow store offers a retry after 8 seconds', async ({ app }) => {
  await openPaywall(app, { store: 'delayed' });
  await expect(app.getButton('Subscribe')).toBeDisabled();
  await app.preview.advance(8000);
  await app.preview.setOptions({ store: 'success' });

  await app.pressButton('Try again');

  await expect(app.getText('¥6.00')).toBeVisible();
});

test('a phone with no store says so and offers no retry', async ({ app }) => {
  await openPaywall(app, { store: 'unavailable', os: 'android' });

  await expect(app.getText(/cannot be bought on this device/)).toBeVisible();
  await expect(app.getButton(/Try again|Subscribe/)).toHaveCount(0);
});

test('the paywall opens the terms and the privacy policy', async ({ app }) => {
  await openPaywall(app);

  await app.pressButton('Terms');
  await expect(app.getText(/The store handles refunds/)).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await expect(app.getText(/no account, server/)).toBeVisible();
});

test('acceptance check 11: Restore after a reinstall shows VIP with its expiry', async ({
  app,
}) => {
  await buyVip(app);
  await app.preview.uninstall();
  await app.restartApp();
  await expect(app.getText('Free plan')).toBeVisible();

  await app.pressButton('Restore');

  await expect(app.getText('VIP')).toBeVisible();
  await expect(app.getText('Expires Feb 6, 2027')).toBeVisible();
});

test('Restore with no purchase says so', async ({ app }) => {
  await app.openLink('mine');

  await app.pressButton('Restore');

  await expect(app.getText(/no active subscription/)).toBeVisible();
});

test('after 8 days offline VIP asks to reconnect, and resumes online', async ({
  app,
}) => {
  await buyVip(app);
  await app.preview.setOptions({ network: 'offline' });

  await app.preview.advance(8 * DAY_MS);
  await expect(app.getText(/^Reconnect/)).toBeVisible();

  await app.preview.setOptions({ network: 'online' });
  await expect(app.getText('Expires Feb 6, 2027')).toBeVisible();
});
