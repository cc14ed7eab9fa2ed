import { HOUR_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const EXAM = {
  id: 'exam',
  title: 'Exam',
  targetDate: '2027-01-17',
  repeatYearly: false,
  createdAt: '2027-01-01T08:00:00+08:00',
};

test('acceptance check 1: a new countdown drops by one at midnight', async ({
  app,
}) => {
  await app.openLink('/today');
  await app.pressButton('Add countdown');
  await app.fillField('Title', 'Exam');
  await app.pickValue('Target date', '2027-01-17');
  await app.pressButton('Save');
  await expect(app.getText('Exam – 10 days')).toBeVisible();

  await app.restartApp();
  await app.preview.advance(16 * HOUR_MS);
  await expect(app.getText('Exam – 9 days')).toBeVisible();
});

test('an empty editor saves nothing and marks both fields', async ({ app }) => {
  await app.openLink('/today');
  await app.pressButton('Add your first');
  await app.pressButton('Save');
  await expect(app.getText('This is required')).toHaveCount(2);
  expect((await app.readBackup()).countdowns).toEqual([]);
});

test('"Repeat yearly" rolls a passed countdown to next year', async ({
  app,
}) => {
  await app.openLink('/today');
  await app.loadBackup({ countdowns: [{ ...EXAM, targetDate: '2027-01-05' }] });
  await app.getText('Exam – 2 days ago').click();
  await app.toggleSwitch('Repeat yearly');
  await app.pressButton('Save');
  await expect(app.getText('Exam – 363 days')).toBeVisible();
});

test('a long press deletes after a confirmation, with Undo', async ({
  app,
}) => {
  await app.openLink('/today');
  await app.loadBackup({ countdowns: [EXAM] });
  await app.getText('Exam – 10 days').click({ delay: 900 });
  await app.pressDialogButton('Delete');
  await expect(app.getText('No countdowns yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getText('Exam – 10 days')).toBeVisible();
});

test('deleting from an edited draft closes the editor', async ({ app }) => {
  await app.openLink('/today');
  await app.loadBackup({ countdowns: [EXAM] });
  await app.getText('Exam – 10 days').click();
  await app.fillField('Title', 'Changed');
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getButton('Save')).toHaveCount(0);
  await expect(app.getText('No countdowns yet')).toBeVisible();
});
