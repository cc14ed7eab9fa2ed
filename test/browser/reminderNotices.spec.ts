import { HOUR_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';
import { MEDICINE_TASK, RENT_TASK } from './support/taskRecords';

const saveFirstTask = async (app, notifications) => {
  await app.openLink('/tasks/new?text=tea in 20 minutes', { notifications });
  await expect(app.getText('Reminders are off')).toBeHidden();
  await app.pressButton('Save');
  await expect(app.getText('Allow notifications')).toBeVisible();
  await app.pressButton('Continue');
};

test('the first save explains the permission, and a grant delivers the reminder', async ({
  app,
}) => {
  await saveFirstTask(app, 'undetermined');
  await app.preview.advance(HOUR_MS);

  expect(await app.preview.fired()).toMatchObject([{ title: 'tea' }]);
});

test('a refusal keeps the task and shows the banner until permission returns', async ({
  app,
}) => {
  await saveFirstTask(app, 'denied');
  await expect(app.getText('Reminders are off')).toBeVisible();
  expect((await app.readBackup()).tasks).toHaveLength(1);

  await app.preview.setOptions({ notifications: 'granted' });
  await expect(app.getText('Reminders are off')).toBeHidden();
});

test('the next opening names a reminder whose alarm was dropped', async ({
  app,
  page,
}) => {
  await app.openLink('/tools', { os: 'android' });
  await app.loadBackup({ tasks: [RENT_TASK] });
  await app.preview.setActive(false);
  await app.preview.dropAlarms();
  await app.preview.advance(3 * HOUR_MS);
  await app.preview.setActive(true);

  await app.pressButton('Show');
  await expect(page.getByRole('dialog')).toContainText('RentToday 09:00');
});

test('Tasks says when the scheduled reminders end within 48 hours', async ({
  app,
}) => {
  await app.openLink('/tasks');
  await app.loadBackup({
    tasks: [{ ...MEDICINE_TASK, intervalValue: 5, intervalUnit: 'min' }],
  });

  await expect(
    app.getText('Reminders are scheduled until Today 19:00'),
  ).toBeVisible();
});

test('Tasks warns when exact alarms are off', async ({ app }) => {
  await app.openLink('/tasks', { os: 'android' });
  await app.loadBackup({ tasks: [RENT_TASK] });
  await app.preview.setDeliverySettings({ exactAlarmsAllowed: false });

  await expect(app.getText(/reminders may be late/)).toBeVisible();
});
