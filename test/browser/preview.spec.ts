import { expect, test } from './support/fixtures';
import { RENT_TASK } from './support/taskRecords';

test('the live clock delivers a reminder as a banner', async ({ app }) => {
  await app.openLink('/tasks', { now: '' });
  const at = new Date(Date.now() + 4000).toISOString();
  await app.loadBackup({
    tasks: [{ ...RENT_TASK, title: '<b>Rent</b> & gas', at }],
  });

  await expect(app.getSystemBanner()).toContainText('<b>Rent</b> & gas');
});

test('the panel loads sample data and lists what is pending', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.openLink('/tasks', { panel: 'on' });
  await app.pressButton('Load sample data');

  await expect(page.getByRole('listitem').first()).toHaveText(
    '01-07 08:45 Clock in',
  );
});

test('load rejects a bad file with the message that the app shows', async ({
  app,
}) => {
  await app.openLink('/tasks');
  await expect(app.loadBackup({ version: 2 })).rejects.toThrow(
    'update the app',
  );
});
