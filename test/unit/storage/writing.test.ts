import { HOUR_MS } from '../../../src/domain/time/units';
import { logDiagnostic } from '../../../src/redux/thunks/deviceData';
import { deleteRecord, updateRecord } from '../../../src/redux/thunks/records';
import { recordReview } from '../../../src/redux/thunks/reviews';
import { saveTask, settleOccurrence } from '../../../src/redux/thunks/tasks';
import {
  createFilledTaskDraft,
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import { launchTestApp } from '../../support/TestApp';
import { createTime, parseWallTime } from '../../support/time';

const DRAFT = createFilledTaskDraft({
  start: parseWallTime('2027-01-07 10:00'),
});

const STORAGE_FAILURE = { ok: false, error: { code: 'storageFailed' } };

const createLongNotes = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createMemoryItem({ id: `item-${1000 + index}`, note: '记'.repeat(500) }),
  );

test('a save survives process death from the moment it is confirmed', async () => {
  const app = await launchTestApp();
  await app.store.dispatch(saveTask(DRAFT));
  await app.restartApp();
  expect(await app.listPending()).toEqual(['2027-01-07 10:00 Water']);
});

describe('a failed write', () => {
  const attemptFailingSave = async () => {
    const app = await launchTestApp();
    app.storage.failWrites();
    return { app, result: await app.dispatch(saveTask(DRAFT)) };
  };

  test('is returned to the screen', async () => {
    const { result } = await attemptFailingSave();
    expect(result).toEqual(STORAGE_FAILURE);
  });

  test('adds no record and no reminder', async () => {
    const { app } = await attemptFailingSave();
    expect(app.getState().tasks).toEqual([]);
    expect(await app.listPending()).toEqual([]);
  });

  test('can be repeated with the same draft', async () => {
    const { app } = await attemptFailingSave();
    app.storage.clearFailures();
    await app.dispatch(saveTask(DRAFT));
    await app.restartApp();
    expect(app.getState().tasks).toMatchObject([{ title: 'Water' }]);
  });
});

test('a record that would not load again is refused, not confirmed', async () => {
  const app = await launchTestApp({ tasks: [createOneOffTask()] });
  const result = await app.dispatch(
    updateRecord('tasks', 'one-off', task => ({ ...task, activatedAt: NaN })),
  );
  await app.restartApp();
  expect(result).toEqual(STORAGE_FAILURE);
  expect(app.getState().tasks).toEqual([createOneOffTask()]);
});

describe('full storage', () => {
  test('still lets a record be deleted', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    app.storage.capacity = 0;
    await app.dispatch(deleteRecord('tasks', 'one-off'));
    await app.restartApp();
    expect(app.getState().tasks).toEqual([]);
  });

  test('stops no reminder of a stored record', async () => {
    const app = await launchTestApp(
      { tasks: [createRepeatTask()] },
      { os: 'android' },
    );
    app.storage.capacity = 0;
    app.killProcess();
    await app.advanceBy(200 * HOUR_MS);
    expect(app.listFired()).toEqual(
      Array(100).fill(expect.stringContaining('Water')),
    );
  });

  test('gets back the space of an import that did not fit', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    app.storage.capacity = 800_000;
    const result = await app.loadData({ memoryItems: createLongNotes(1500) });
    expect(result).toEqual(STORAGE_FAILURE);
    expect(app.storage.measureSize()).toBeLessThan(2000);
  });
});

test('1,500 notes of 500 characters load after a restart', async () => {
  const memoryItems = createLongNotes(1500);
  const app = await launchTestApp({ memoryItems });
  await app.restartApp();
  expect(app.getState().memoryItems).toEqual(memoryItems);
});

describe('after 250 entries, storage holds 200 of', () => {
  const item = createMemoryItem();

  const readAfterRepeating = async (key: string, createThunk) => {
    const app = await launchTestApp({
      tasks: [createRepeatTask()],
      memoryItems: [item],
    });
    await Promise.all(
      Array.from({ length: 250 }, (_, index) =>
        app.dispatch(createThunk(index)),
      ),
    );
    return JSON.parse(app.storage.values.get(key));
  };

  test('an occurrence log', async () => {
    const task = await readAfterRepeating('v1:1:tasks:repeat', index =>
      settleOccurrence('repeat', createTime().now - index * HOUR_MS, 'done'),
    );
    expect(task.occurrenceLog).toHaveLength(200);
  });

  test('a review history', async () => {
    const stored = await readAfterRepeating('v1:1:memoryItems:item', () =>
      recordReview(item.id, item.nextDueAt, 'forgot'),
    );
    expect(stored.history).toHaveLength(200);
  });

  test('the diagnostics', async () => {
    const entries = await readAfterRepeating('v1:device:diagnostics', () =>
      logDiagnostic('locationFailed'),
    );
    expect(entries).toHaveLength(200);
  });
});
