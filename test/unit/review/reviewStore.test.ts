import { encodeActionTarget } from '../../../src/domain/reminders/actionTarget';
import { createItemDraft } from '../../../src/domain/review/itemDraft';
import { selectReviewAgenda } from '../../../src/redux/selectors/reviews';
import { deleteRecord, undoChange } from '../../../src/redux/thunks/records';
import { handleReminderEvent } from '../../../src/redux/thunks/reminderEvents';
import {
  recordReview,
  restartMemoryItem,
  saveMemoryItem,
} from '../../../src/redux/thunks/reviews';
import { createMemoryItem } from '../../support/builders';
import { launchTestApp } from '../../support/TestApp';
import { parseLocalTime, parseWallTime } from '../../support/time';
import { createFinishedItem, createItemDueAt } from './reviewFixtures';

const ITEM = createMemoryItem();
const NEW_DRAFT = createItemDraft({ id: 'new', title: 'Vocab list 3' });
const LIMIT_FAILURE = {
  ok: false,
  error: { code: 'limitReached', limit: 'memoryItems' },
};

const createActiveItems = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createMemoryItem({ id: `active-${index}` }),
  );

const undoResult = (app, result) => app.dispatch(undoChange(result.value));

test('acceptance check 2: a new item is notified 30 minutes later', async () => {
  const app = await launchTestApp();
  await app.dispatch(saveMemoryItem(NEW_DRAFT));
  await app.advanceTo('2027-01-07 12:00');
  expect(app.listFired()).toEqual(['2027-01-07 08:30 Vocab list 3']);
});

test('acceptance check 3: Forgot at stage 3 moves the notification to 30 minutes from now', async () => {
  const item = createItemDueAt('2027-01-07 11:00', { stage: 3 });
  const app = await launchTestApp({ memoryItems: [item] });
  await app.dispatch(recordReview(item.id, item.nextDueAt, 'forgot'));
  await app.advanceTo('2027-01-07 12:00');
  expect(app.listFired()).toEqual(['2027-01-07 08:30 Vocab list 3']);
});

test('a start in the past is due at once and sends no catch-up alerts', async () => {
  const app = await launchTestApp();
  await app.dispatch(
    saveMemoryItem({ ...NEW_DRAFT, start: parseWallTime('2027-01-04 09:00') }),
  );
  await app.advanceTo('2027-01-07 23:00');
  expect(selectReviewAgenda(app.getState())).toMatchObject([{ group: 'due' }]);
  expect(app.listFired()).toEqual([]);
});

test('an ignored review stays due at its stage', async () => {
  const app = await launchTestApp({ memoryItems: [ITEM] });
  app.killProcess();
  await app.advanceTo('2027-03-01 08:00');
  await app.openApp();
  expect(selectReviewAgenda(app.getState())).toMatchObject([
    { group: 'due', item: ITEM },
  ]);
});

test('the agenda ends at midnight', async () => {
  const dueTimes = ['2027-01-08 00:00', '2027-01-07 23:59', '2027-01-06 09:00'];
  const app = await launchTestApp({
    memoryItems: dueTimes.map(dueTime =>
      createItemDueAt(dueTime, { id: dueTime }),
    ),
  });
  expect(selectReviewAgenda(app.getState()).map(({ item }) => item.id)).toEqual(
    ['2027-01-06 09:00', '2027-01-07 23:59'],
  );
});

describe.each(['reviewed', 'forgot'] as const)('the answer "%s"', result => {
  const launchWhenDue = () =>
    launchTestApp({ memoryItems: [ITEM] }, { stoppedAt: ITEM.nextDueAt });

  test('acts once on a double tap', async () => {
    const app = await launchWhenDue();
    const answer = recordReview(ITEM.id, ITEM.nextDueAt, result);
    await Promise.all([app.dispatch(answer), app.dispatch(answer)]);
    expect(app.getState().memoryItems[0].history).toMatchObject([{ result }]);
  });

  test('acts once when its notification button is pressed again later', async () => {
    const app = await launchWhenDue();
    const pressButton = handleReminderEvent({
      type: 'action',
      action: result,
      actionTarget: encodeActionTarget({
        recordId: ITEM.id,
        dueAt: ITEM.nextDueAt,
        notifiedAt: ITEM.nextDueAt,
      }),
    });
    await app.dispatch(pressButton);
    await app.advanceTo('2027-01-07 22:00');
    await app.dispatch(pressButton);
    expect(app.getState().memoryItems[0].history).toMatchObject([{ result }]);
  });
});

test.each([
  ['Reviewed', recordReview(ITEM.id, ITEM.nextDueAt, 'reviewed')],
  ['Forgot', recordReview(ITEM.id, ITEM.nextDueAt, 'forgot')],
  ['Delete', deleteRecord('memoryItems', ITEM.id)],
])('undoing %s restores the item and its notifications', async (_, change) => {
  const app = await launchTestApp({ memoryItems: [ITEM] });
  await app.advanceTo('2027-01-07 08:10');
  const expectedPending = await app.listPending();
  await undoResult(app, await app.dispatch(change));
  expect(app.getState().memoryItems).toEqual([ITEM]);
  expect(await app.listPending()).toEqual(expectedPending);
});

describe('Start again', () => {
  test('returns a finished item to review 1 with its history', async () => {
    const history = [{ at: ITEM.startAt, result: 'reviewed', stageAfter: 8 }];
    const app = await launchTestApp({
      memoryItems: [createFinishedItem({ history })],
    });
    await app.advanceTo('2027-01-07 09:00');
    await app.dispatch(restartMemoryItem('item'));
    expect(app.getState().memoryItems).toMatchObject([
      {
        state: 'active',
        stage: 0,
        nextDueAt: parseLocalTime('2027-01-07 09:30'),
        history,
      },
    ]);
  });

  test('leaves an active item alone', async () => {
    const app = await launchTestApp({ memoryItems: [ITEM] });
    expect(await app.dispatch(restartMemoryItem(ITEM.id))).toMatchObject({
      error: { code: 'stale' },
    });
  });
});

describe('the free limit', () => {
  test('refuses a sixth active item', async () => {
    const app = await launchTestApp({ memoryItems: createActiveItems(5) });
    expect(await app.dispatch(saveMemoryItem(NEW_DRAFT))).toEqual(
      LIMIT_FAILURE,
    );
  });

  test('counts overdue items', async () => {
    const app = await launchTestApp({ memoryItems: createActiveItems(5) });
    await app.advanceTo('2027-01-07 12:00');
    expect(await app.dispatch(saveMemoryItem(NEW_DRAFT))).toEqual(
      LIMIT_FAILURE,
    );
  });

  test('does not count finished items', async () => {
    const app = await launchTestApp({
      memoryItems: [...createActiveItems(4), createFinishedItem()],
    });
    expect(await app.dispatch(saveMemoryItem(NEW_DRAFT))).toMatchObject({
      ok: true,
    });
  });

  test.each([
    ['Start again', restartMemoryItem('item')],
    [
      'a new start time',
      saveMemoryItem({
        ...createItemDraft(ITEM),
        start: parseWallTime('2027-01-08 09:00'),
      }),
    ],
  ])(
    'counts re-activating a finished item by %s as creating',
    async (_, change) => {
      const app = await launchTestApp({
        memoryItems: [...createActiveItems(5), createFinishedItem()],
      });
      expect(await app.dispatch(change)).toEqual(LIMIT_FAILURE);
    },
  );

  test('allows Undo to re-activate an item that was just finished', async () => {
    const item = createMemoryItem({ stage: 7 });
    const app = await launchTestApp({
      memoryItems: [item, ...createActiveItems(5)],
    });
    await undoResult(
      app,
      await app.dispatch(recordReview(item.id, item.nextDueAt, 'reviewed')),
    );
    expect(app.getState().memoryItems).toContainEqual(item);
  });

  test('lets a lapsed user edit items over it', async () => {
    const app = await launchTestApp({
      memoryItems: [...createActiveItems(7), ITEM],
    });
    const draft = { ...createItemDraft(ITEM), title: 'Renamed' };
    expect(await app.dispatch(saveMemoryItem(draft))).toMatchObject({
      ok: true,
    });
  });

  test('still reminds a lapsed user of every item', async () => {
    const app = await launchTestApp({ memoryItems: createActiveItems(8) });
    await app.advanceTo('2027-01-07 09:00');
    expect(app.listFired()).toEqual(['2027-01-07 08:30 8 reviews are due']);
  });
});
