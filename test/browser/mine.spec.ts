import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

test('display settings apply at once and survive a restart', async ({
  app,
}) => {
  const expectSettingsApplied = async () => {
    await expect(app.getText('版本')).toHaveCSS('font-size', '18px');
    await expect(app.getText('版本')).toHaveCSS('color', 'rgb(249, 250, 251)');
  };
  await app.openLink('mine');

  await app.chooseOption('Dark');
  await app.chooseOption('L');
  await app.chooseOption('中文');

  await expectSettingsApplied();
  await app.restartApp();
  await expectSettingsApplied();
});

test('quiet hours are saved only when start and end differ', async ({
  app,
}) => {
  const readHours = async () => (await app.readBackup()).settings.quietHours;
  await app.openLink('mine');

  await app.pickValue('From', '07:00');
  await expect(app.getText(/different start and end/)).toBeVisible();
  expect(await readHours()).toEqual({ startMinute: 1380, endMinute: 420 });

  await app.pickValue('Until', '15:00');
  expect(await readHours()).toEqual({ startMinute: 420, endMinute: 900 });
});

test('the diagnostics log shows an error and shares it', async ({ app }) => {
  await app.openLink('mine');
  await app.preview.setOptions({ store: 'error' });

  await app.pressButton('Diagnostics log');
  await expect(app.getText('storeFailed')).toBeVisible();
  await app.pressButton('Share log');

  await expect(app.getSystemBanner()).toContainText('storeFailed Mine');
});

test('a tablet shows the licences beside the settings', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.openLink('mine');

  await app.pressButton('Licences and credits');

  await expect(app.getText('Copyright (c) 2019 NateScarlet')).toBeVisible();
  await expect(app.getText('1.0.0 (1)')).toBeVisible();
});

test('a link to an unknown page shows the settings', async ({ app }) => {
  await app.openLink('mine/unknown');

  await expect(app.getText('Free plan')).toBeVisible();
});

test.describe('the reminder check-up', () => {
  test('follows an Android setting and opens its page', async ({ app }) => {
    await app.openLink('mine', { os: 'android' });
    await app.preview.setDeliverySettings({ exactAlarmsAllowed: false });
    await expect(app.getText('2 settings need attention')).toBeVisible();

    await app.pressButton('Reminder check-up');
    await expect(app.getText('Off')).toBeVisible();
    await app.pressButton('Open settings: Exact alarms');

    await expect(app.getSystemBanner()).toContainText('exactAlarms');
  });

  test("shows the autostart steps of the phone's maker", async ({ app }) => {
    await app.openLink('mine/checkup', { os: 'android' });

    await app.preview.setDeliverySettings({ manufacturer: 'huawei' });

    await expect(app.getText(/Apps & services → App launch/)).toBeVisible();
  });

  test('asks for a permission that was never requested', async ({ app }) => {
    await app.openLink('mine/checkup', { notifications: 'undetermined' });

    await app.pressButton('Allow: Notification permission');

    await expect(app.getText('Allowed')).toBeVisible();
  });

  test('sends a test reminder', async ({ app }) => {
    await app.openLink('mine/checkup');

    await app.pressButton('Send a test reminder');
    await app.preview.advance(5000);

    expect(await app.preview.fired()).toMatchObject([
      { title: 'Test reminder' },
    ]);
  });

  test('says until when reminders are scheduled', async ({ app }) => {
    await app.openLink('mine/checkup');

    await app.loadBackup({
      tasks: [
        {
          id: 'stretch',
          title: 'Stretch',
          mode: 'interval',
          intervalValue: 5,
          intervalUnit: 'min',
          startAt: '2027-01-07T09:00:00+08:00',
        },
      ],
    });

    await expect(
      app.getText('Reminders are scheduled until Today 14:00'),
    ).toBeVisible();
  });
});
