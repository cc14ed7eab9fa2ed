import { HOUR_MS } from '../../src/domain/time/units';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';
import { MEDICINE_TASK, RENT_TASK } from './support/taskRecords';

const loadManyTasks = async app => {
  const tasks = Array.from({ length: 2000 }, (_, index) => ({
    ...RENT_TASK,
    id: `task-${index}`,
  }));
  await app.loadBackup({ tasks });
};

test.beforeEach(async ({ app }) => {
  await app.openLink('/tasks');
  await app.loadBackup({ tasks: [RENT_TASK, MEDICINE_TASK] });
});

test('a swipe to the right completes a task', async ({ app }) => {
  await app.swipeHorizontally(app.getButton(/^Rent/), 130);
  await expect(app.getButton(/^Rent/)).toBeHidden();

  await app.chooseOption('Completed');
  await expect(app.getButton('Reopen Rent')).toBeVisible();
});

test('a swipe to the left deletes a task, and Undo restores it', async ({
  app,
}) => {
  await app.swipeHorizontally(app.getButton(/^Rent/), -130);
  await expect(app.getButton(/^Rent/)).toBeHidden();

  await app.pressButton('Undo');
  await expect(app.getButton(/^Rent/)).toBeVisible();
  expect((await app.preview.pending())[0].title).toBe('Rent');
});

test('a long press opens the editor', async ({ app }) => {
  await app.getButton(/^Rent/).click({ delay: 900 });
  await expect(app.getField('Title')).toHaveValue('Rent');
});

test('Done on a notification shows in the log and leaves the series running', async ({
  app,
}) => {
  await app.preview.advance(6 * HOUR_MS);
  await app.getSystemBanner().getByRole('button', { name: 'Done' }).click();
  await app.pressButton(/^Medicine/);

  await expect(app.getButton('Today 14:00 Done at 14:00')).toBeVisible();
  await expect(app.getButton('Today 22:00 Upcoming')).toBeVisible();
});

test('skipping one occurrence cancels only its reminder', async ({ app }) => {
  await app.pressButton(/^Medicine/);
  await app.pressButton('Skip');
  await expect(app.getButton('Today 14:00 Skipped')).toBeVisible();

  const next = (await app.preview.pending()).find(
    ({ title }) => title === 'Medicine',
  );
  expect(next.fireAt).toBe(Date.parse('2027-01-07T22:00:00+08:00'));
});

test('tapping a notification opens its task from another tab', async ({
  app,
}) => {
  await app.openTab('Tools');
  await app.preview.advance(HOUR_MS);
  await app.pressNotification(/^Rent/);

  await expect(app.getButton('Today 09:00 Not confirmed')).toBeVisible();
});

test('the list appears beside the detail after a rotation', async ({
  app,
  page,
}) => {
  await app.pressButton(/^Medicine/);
  await expect(app.getButton('Add task')).toBeHidden();

  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(app.getButton('Add task')).toBeVisible();
  await expect(app.getButton('End series')).toBeVisible();
});

test('a list of 2,000 tasks mounts about a screenful', async ({ app }) => {
  await loadManyTasks(app);

  await expect(app.getButton(/^Rent/).nth(3)).toBeVisible();
  expect(await app.getButton(/^Rent/).count()).toBeLessThan(25);
});

test('a list mounts no further rows while another tab covers it', async ({
  app,
  page,
}) => {
  await loadManyTasks(app);
  await app.openTab('Tools');
  await app.preview.advance(HOUR_MS / 2);

  expect(await page.getByText('Rent').count()).toBeLessThan(25);
});

test('a task added while Completed is shown appears under Active', async ({
  app,
}) => {
  await app.chooseOption('Completed');
  await app.fillField('Quick add', 'Dentist tomorrow at 3pm');
  await app.pressButton('Read this sentence');
  await app.pressButton('Save');

  await expect(app.getButton('Complete Dentist')).toBeVisible();
});

test('a task reopened at the free limit is active after a purchase', async ({
  app,
}) => {
  const tasks = Array.from({ length: 10 }, (_, index) => ({
    ...MEDICINE_TASK,
    id: `task-${index}`,
  }));
  await app.loadBackup({ tasks: [...tasks, { ...RENT_TASK, state: 'done' }] });
  await app.chooseOption('Completed');
  await app.pressButton('Reopen Rent');
  await app.pressButton('Subscribe');

  await expect(app.getText('Nothing completed yet')).toBeVisible();
});

test('a list with only completed tasks says where they are', async ({
  app,
}) => {
  await app.loadBackup({ tasks: [{ ...RENT_TASK, state: 'done' }] });

  await expect(
    app.getText(/^Finished tasks are under Completed/),
  ).toBeVisible();
});
