import { readFileSync } from 'node:fs';
import { FORMAT_1_TEXT, toBackupText } from '../support/backups';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const pickImportFile = async (app: AppDriver, text: string) => {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import data');
  const file = {
    name: 'backup.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
};

let originalText: string;

test.beforeEach(async ({ app }) => {
  await app.openLink('mine');
  await app.preview.load(FORMAT_1_TEXT);
  originalText = await app.preview.dump();
});

test('an export restores records and reminders after a wipe', async ({
  app,
  page,
}) => {
  const expectedReminders = await app.preview.pending();
  const download = page.waitForEvent('download');
  await app.pressButton('Export data');
  const exportedText = readFileSync(await (await download).path(), 'utf8');

  await app.pressButton('Wipe all data');
  await app.pressDialogButton('Continue');
  await app.pressDialogButton('Wipe everything');
  await expect(app.getText('All data was wiped')).toBeVisible();
  expect(await app.preview.pending()).toEqual([]);

  await pickImportFile(app, `\ufeff${exportedText}\r\n`);
  await app.pressDialogButton('Replace my data');
  await expect(app.getText('Backup imported')).toBeVisible();
  expect(await app.readBackup()).toEqual(JSON.parse(originalText));
  expect(await app.preview.pending()).toEqual(expectedReminders);
});

test('cancelling the preview of an import changes nothing', async ({
  app,
  page,
}) => {
  const { tasks } = JSON.parse(FORMAT_1_TEXT);
  await pickImportFile(app, toBackupText({ tasks: tasks.slice(0, 3) }));
  await expect(page.getByRole('dialog')).toContainText('Review items0Tasks3');

  await app.pressDialogButton('Cancel');

  expect(await app.preview.dump()).toBe(originalText);
});

test('a bad file names the record and the field and changes nothing', async ({
  app,
  page,
}) => {
  await pickImportFile(app, FORMAT_1_TEXT.replace('2027-01-17', '2027/1/17'));

  await expect(page.getByRole('dialog')).toContainText(
    'targetDate is missing or not valid in record 1 of countdowns: “期末考试”. It must look like 2027-01-07',
  );
  expect(await app.preview.dump()).toBe(originalText);
});

test('a double tap does not answer both questions of a wipe', async ({
  app,
}) => {
  await app.pressButton('Wipe all data');
  await expect(app.getText(/does not cancel a subscription/)).toBeVisible();

  await app.getButton('Continue').dblclick();
  await expect(app.getText('This cannot be undone')).toBeVisible();
  await app.pressDialogButton('Cancel');

  expect(await app.preview.dump()).toBe(originalText);
});
