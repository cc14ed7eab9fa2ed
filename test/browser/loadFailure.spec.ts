import { expect, test } from './support/fixtures';
import { RENT_TASK } from './support/taskRecords';

test('a failed read at launch says so, and a retry opens the data', async ({
  app,
  page,
}) => {
  await app.openLink('/tasks');
  await app.loadBackup({ tasks: [RENT_TASK] });
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function (...args) {
      if (sessionStorage.getItem('isStorageReadable') === null) {
        throw new Error('Simulated read failure');
      }
      return getAllKeys.apply(this, args);
    };
  });
  await page.reload();
  await expect(app.getText('Your data could not be opened')).toBeVisible();

  await page.evaluate(() => sessionStorage.setItem('isStorageReadable', ''));
  await app.pressButton('Try again');

  await expect(app.getButton(/^Rent/)).toBeVisible();
});
