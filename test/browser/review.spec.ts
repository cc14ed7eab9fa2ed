import { MINUTE_MS } from '../../src/domain/time/units';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

/** At stage 3, and due at 09:00 on 2027-01-07. */
const createItem = (fields = {}) => ({
  id: 'item',
  title: 'Vocab list 3',
  startAt: '2027-01-05T09:00:00+08:00',
  stage: 3,
  ...fields,
});

const createActiveItems = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createItem({ id: `active-${index}`, title: `Unit ${index}` }),
  );

const openWithItems = async (app, memoryItems, link = 'review') => {
  await app.openLink(link);
  await app.loadBackup({ memoryItems });
};

const addItem = async (app, title: string) => {
  await app.pressButton('Add item');
  await app.fillField('Title', title);
  await app.pressButton('Save');
};

const readItems = async app => (await app.readBackup()).memoryItems;

const getRow = app => app.getButton(/^Vocab list 3/);

test('acceptance check 2: a new item is upcoming and notified 30 minutes later', async ({
  app,
  page,
}) => {
  await app.openLink('review');
  await expect(app.getText('Add something to memorise')).toBeVisible();
  await addItem(app, 'Vocab list 3');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(getRow(app)).toContainText('Today 08:30');

  await app.preview.advance(30 * MINUTE_MS);

  expect(await app.preview.fired()).toMatchObject([
    { title: 'Vocab list 3', fireAt: Date.parse('2027-01-07T08:30:00+08:00') },
  ]);
  await expect(page.getByRole('heading', { name: 'Due now' })).toBeVisible();
});

test('acceptance check 3: Forgot at stage 3 returns to stage 0, due in 30 minutes', async ({
  app,
}) => {
  await openWithItems(app, [createItem()]);
  await getRow(app).click();
  await expect(app.getText('Next: Today 08:30')).toBeVisible();

  await app.pressButton('Forgot');

  await expect(app.getText('Review 1 of 8 is next')).toBeVisible();
  const [item] = await readItems(app);
  expect(item.stage).toBe(0);
  expect(Date.parse(item.nextDueAt)).toBe(
    Date.parse('2027-01-07T08:30:00+08:00'),
  );
});

test('a double tap on Reviewed acts once and can be undone', async ({
  app,
}) => {
  await openWithItems(app, [createItem()], 'review?id=item');

  await app.getButton('Reviewed').dblclick({ delay: 40 });
  await expect(app.getText('Review 5 of 8 is next')).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.getText('Review 4 of 8 is next')).toBeVisible();
});

test('an item is still there, and overdue, after a restart', async ({
  app,
}) => {
  await app.openLink('review');
  await addItem(app, 'Vocab list 3');
  await expect(getRow(app)).toBeVisible();
  await app.preview.advance(75 * MINUTE_MS);

  await app.restartApp();

  await expect(getRow(app)).toContainText('Overdue by 45 min');
});

test('a sixth item opens the paywall and saves after a purchase', async ({
  app,
}) => {
  await openWithItems(app, createActiveItems(5));
  await addItem(app, 'Vocab list 3');

  await app.pressButton('Subscribe');

  await expect(getRow(app)).toBeVisible();
  expect(await readItems(app)).toHaveLength(6);
});

test('a finished item can be started again', async ({ app }) => {
  await openWithItems(app, [createItem({ stage: 8 })], 'review?id=item');
  await app.pressButton('Start again');
  await expect(app.getText('Review 1 of 8 is next')).toBeVisible();
});

test('starting again at the free limit opens the paywall', async ({ app }) => {
  await openWithItems(
    app,
    [createItem({ stage: 8 }), ...createActiveItems(5)],
    'review?id=item',
  );
  await app.pressButton('Start again');
  await app.pressButton('Not now');
  await expect(app.getText('All 8 reviews done')).toBeVisible();
});

test('a swipe to the right records a review', async ({ app }) => {
  await openWithItems(app, [createItem()]);
  await app.swipeHorizontally(getRow(app), 150);
  await expect(getRow(app)).toContainText('4/8');
});

test('a swipe to the left deletes, with Undo', async ({ app }) => {
  await openWithItems(app, [createItem()]);
  await app.swipeHorizontally(getRow(app), -150);
  await expect(app.getText('Add something to memorise')).toBeVisible();

  await app.pressButton('Undo');
  await expect(getRow(app)).toContainText('3/8');
});

test('the editor warns that a new start time returns to review 1', async ({
  app,
}) => {
  await openWithItems(app, [createItem()]);
  await getRow(app).click({ delay: 700 });

  await app.pickValue('Start date', '2027-01-08');
  await expect(app.getText(/goes back to review 1/)).toBeVisible();

  await app.pressButton('Save');
  await expect(getRow(app)).toContainText('Tomorrow 09:30');
});

test('an item is tied to one of 500 countdowns by search', async ({ app }) => {
  await app.openLink('review');
  await app.loadBackup({
    countdowns: Array.from({ length: 500 }, (_, index) => ({
      id: `exam-${index}`,
      title: `Exam ${index}`,
      targetDate: '2027-01-17',
    })),
  });
  await app.pressButton('Add item');
  await app.fillField('Title', 'Vocab list 3');

  await app.pressButton('More');
  await app.fillField('Search countdowns', '487');
  await app.chooseOption('Exam 487 · Sun, Jan 17');
  await app.pressButton('Save');

  await expect(getRow(app)).toContainText('Extra review: Sat, Jan 16 20:00');
  expect(await readItems(app)).toMatchObject([{ countdownId: 'exam-487' }]);
});

test('an item whose countdown was deleted can be edited', async ({ app }) => {
  await openWithItems(
    app,
    [createItem({ countdownId: 'deleted' })],
    'review?id=item',
  );
  await app.pressButton('Edit');
  await app.fillField('Title', 'Renamed');
  await app.pressButton('Save');
  await expect(app.getText('Renamed')).toBeVisible();
});

test('an item links back to its essay', async ({ app }) => {
  await openWithItems(
    app,
    [createItem({ articleId: 'loushi-ming' })],
    'review?id=item',
  );
  await app.pressButton('Read the essay');
  await expect(app.getText(/山不在高/).first()).toBeVisible();
});

test('a tablet shows the list beside the stage timeline', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openWithItems(app, [createItem()]);
  await getRow(app).click();
  await expect(page.getByRole('listitem')).toHaveCount(8);
  await expect(getRow(app)).toBeVisible();
});
