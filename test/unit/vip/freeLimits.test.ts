import { isEssayLocked } from '../../../src/domain/vip/freeLimits';
import { purchaseVip } from '../../../src/redux/thunks/entitlement';
import { saveDraft, undoChange } from '../../../src/redux/thunks/records';
import { restartMemoryItem } from '../../../src/redux/thunks/reviews';
import { completeTask, reactivateTask } from '../../../src/redux/thunks/tasks';
import { createSuccess } from '../../../src/utils/result';
import {
  createCountdown,
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
  createSpecialPlan,
} from '../../support/builders';
import { launchTestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

const BUILDERS = {
  countdowns: createCountdown,
  memoryItems: createMemoryItem,
  specialPlans: createSpecialPlan,
  tasks: createOneOffTask,
};

const YESTERDAY = parseLocalTime('2027-01-06 09:00');

const createRecords = (collection, count: number, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    BUILDERS[collection]({ id: `record-${index}`, ...fields }),
  );

const saveRecord = (collection, fields: object = { id: 'new' }) =>
  saveDraft(collection, BUILDERS[collection](fields), createSuccess);

describe.each([
  ['memoryItems', 5],
  ['tasks', 10],
  ['specialPlans', 1],
])('%s, limited to %i', (collection, limit) => {
  const launchWithRecords = (count: number) =>
    launchTestApp({ [collection]: createRecords(collection, count) });

  test('of two simultaneous saves only one takes the last free slot', async () => {
    const app = await launchWithRecords(limit - 1);

    const results = await Promise.all([
      app.dispatch(saveRecord(collection, { id: 'first' })),
      app.dispatch(saveRecord(collection, { id: 'second' })),
    ]);

    expect(results).toMatchObject([
      { ok: true },
      { ok: false, error: { code: 'limitReached', limit: collection } },
    ]);
  });

  test('VIP removes the limit', async () => {
    const app = await launchWithRecords(limit);
    await app.dispatch(purchaseVip());

    await app.dispatch(saveRecord(collection));

    expect(app.getState()[collection]).toHaveLength(limit + 1);
  });

  test('a record over the limit stays editable', async () => {
    const app = await launchWithRecords(limit + 2);

    const result = await app.dispatch(
      saveRecord(collection, { id: 'record-0' }),
    );

    expect(result.ok).toBe(true);
  });
});

test.each([
  ['disabled', false, { enabled: false }],
  ['overdue', false, { at: YESTERDAY }],
  ['completed', true, { state: 'done' }],
])(
  'with ten %s tasks, saving another gives ok = %s',
  async (_, expected, fields) => {
    const app = await launchTestApp({
      tasks: createRecords('tasks', 10, fields),
    });

    expect((await app.dispatch(saveRecord('tasks'))).ok).toBe(expected);
  },
);

test('a series past its last occurrence does not count', async () => {
  const series = createRepeatTask({ startAt: YESTERDAY, endAt: YESTERDAY });
  const app = await launchTestApp({
    tasks: [...createRecords('tasks', 9), series],
  });

  expect((await app.dispatch(saveRecord('tasks'))).ok).toBe(true);
});

test('re-activating a task counts as creating', async () => {
  const app = await launchTestApp({ tasks: createRecords('tasks', 11) });
  await app.dispatch(completeTask('record-0'));

  const { error } = await app.dispatch(reactivateTask('record-0'));

  expect(error).toEqual({ code: 'limitReached', limit: 'tasks' });
});

test('restarting a finished review item counts as creating', async () => {
  const finished = createMemoryItem({
    state: 'finished',
    stage: 8,
    nextDueAt: null,
  });
  const app = await launchTestApp({
    memoryItems: [...createRecords('memoryItems', 5), finished],
  });

  const { error } = await app.dispatch(restartMemoryItem(finished.id));

  expect(error).toEqual({ code: 'limitReached', limit: 'memoryItems' });
});

test('an immediate Undo is allowed over the limit', async () => {
  const tasks = createRecords('tasks', 11);
  const app = await launchTestApp({ tasks });
  const { value: change } = await app.dispatch(completeTask('record-0'));

  await app.dispatch(undoChange(change));

  expect(app.getState().tasks).toEqual(tasks);
});

test('a lapsed user is reminded of every task but cannot add one', async () => {
  const app = await launchTestApp({ tasks: createRecords('tasks', 12) });
  await app.dispatch(purchaseVip());
  await app.phone.store.deleteReceipt();

  await app.restartApp();

  expect(await app.listPending()).toHaveLength(12);
  expect((await app.dispatch(saveRecord('tasks'))).ok).toBe(false);
});

test('countdowns have no limit', async () => {
  const app = await launchTestApp({
    countdowns: createRecords('countdowns', 100),
  });

  expect((await app.dispatch(saveRecord('countdowns'))).ok).toBe(true);
});

test.each([
  [19, false, false],
  [20, false, true],
  [20, true, false],
])(
  'essay index %i with isVip = %s has locked = %s',
  (index, isVip, expected) => {
    expect(isEssayLocked(index, isVip)).toBe(expected);
  },
);
