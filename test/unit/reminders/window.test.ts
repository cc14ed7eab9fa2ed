import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { selectScheduledUntil } from '../../../src/redux/slices/remindersSlice';
import { deleteRecord } from '../../../src/redux/thunks/records';
import {
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import {
  closeApp,
  COVERAGE_NOTICE,
  createDailyTask,
  createFiveMinuteTask,
  createTaskAt,
  findRequest,
  getStartForDueTime,
  listRequests,
} from '../../support/reminderHelpers';
import { launchTestApp } from '../../support/TestApp';
import { formatLocalTime, parseLocalTime } from '../../support/time';

const createItemDueAt = (localTime: string, title: string) =>
  createMemoryItem({
    id: title,
    title,
    startAt: getStartForDueTime(localTime),
  });

const launchWithFullWindow = (tasks = [], memoryItems = []) =>
  launchTestApp({ tasks: [createFiveMinuteTask(), ...tasks], memoryItems });

describe('the nearest 60 reminders', () => {
  test.each(['ios', 'android'] as const)('are pending on %s', async os => {
    const app = await launchTestApp(
      { tasks: [createFiveMinuteTask()] },
      { os },
    );
    const pending = await app.listPending();
    expect([pending[0], pending[59]]).toEqual([
      '2027-01-07 08:05 Stretch',
      '2027-01-07 13:00 Stretch',
    ]);
  });

  test('are scheduled nearest first', async () => {
    const app = await launchTestApp();
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    await app.loadData({ tasks: [createRepeatTask(), createFiveMinuteTask()] });
    const times = schedule.mock.calls.map(([request]) => request.fireAt);
    expect(times).toEqual([...times].sort((first, second) => first - second));
  });

  test('keep their ids across a restart', async () => {
    const app = await launchWithFullWindow([createOneOffTask()]);
    const ids = listRequests(app).map(({ id }) => id);
    await app.restartApp();
    expect(listRequests(app).map(({ id }) => id)).toEqual(ids);
  });

  test('do not depend on the order of the records', async () => {
    const tasks = Array.from({ length: 70 }, (_, index) =>
      createTaskAt('2027-01-07 09:00', `Task ${index}`),
    );
    const app = await launchTestApp({ tasks });
    const reversedApp = await launchTestApp({ tasks: [...tasks].reverse() });
    expect(listRequests(reversedApp)).toEqual(listRequests(app));
  });

  test('leave out disabled and completed tasks', async () => {
    const app = await launchTestApp({
      tasks: [
        createRepeatTask({ enabled: false }),
        createOneOffTask({ state: 'done' }),
      ],
    });
    expect(await app.listPending()).toEqual([]);
  });

  test('hold one notification for reviews due in the same minute', async () => {
    const app = await launchTestApp({
      memoryItems: [
        createItemDueAt('2027-01-07 08:20:10', 'Verbs'),
        createItemDueAt('2027-01-07 08:20:50', 'Nouns'),
        createItemDueAt('2027-01-07 08:21:00', 'Idioms'),
      ],
    });
    await app.advanceBy(HOUR_MS);
    expect(app.phone.scheduler.fired).toMatchObject([
      { title: '2 reviews are due', body: 'Verbs, Nouns' },
      { title: 'Idioms' },
    ]);
  });

  test('hold one notification for each task of the same minute', async () => {
    const app = await launchTestApp({
      tasks: ['Call', 'Rent'].map(title =>
        createTaskAt('2027-01-07 09:00', title),
      ),
    });
    expect(await app.listPending()).toEqual([
      '2027-01-07 09:00 Call',
      '2027-01-07 09:00 Rent',
    ]);
  });
});

describe('the coverage notice', () => {
  test('takes slot 61, at the time of the first omitted reminder', async () => {
    const app = await launchWithFullWindow();
    expect((await app.listPending()).slice(60)).toEqual([
      `2027-01-07 13:05 ${COVERAGE_NOTICE}`,
    ]);
  });

  test('is absent when exactly 60 reminders remain', async () => {
    const endAt = parseLocalTime('2027-01-07 13:00');
    const app = await launchTestApp({
      tasks: [createFiveMinuteTask({ endAt })],
    });
    expect(await app.listPending()).toHaveLength(60);
  });

  test('moves forward with each refill', async () => {
    const app = await launchWithFullWindow();
    await app.advanceBy(HOUR_MS);
    expect((await app.listPending()).slice(60)).toEqual([
      `2027-01-07 14:05 ${COVERAGE_NOTICE}`,
    ]);
  });

  test('is cancelled once every reminder fits', async () => {
    const app = await launchWithFullWindow([createOneOffTask()]);
    await app.dispatch(deleteRecord('tasks', 'five-minute'));
    expect(await app.listPending()).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('has the time that the app shows as the end of coverage', async () => {
    const app = await launchWithFullWindow();
    const scheduledUntil = selectScheduledUntil(app.getState());
    expect(formatLocalTime(scheduledUntil)).toBe('2027-01-07 13:05');
  });
});

describe('digests', () => {
  test('deliver rent in 9 days on an unopened iPhone with a 5-minute task', async () => {
    const app = await launchWithFullWindow([
      createTaskAt('2027-01-16 10:00', 'Rent'),
    ]);
    await closeApp(app);
    await app.advanceBy(14 * DAY_MS);
    expect(app.listFired().at(-1)).toBe('2027-01-16 10:00 Rent');
  });

  test('cover days with a one-off first, then the nearest', async () => {
    const app = await launchWithFullWindow(
      [createTaskAt('2027-01-16 10:00', 'Rent')],
      [
        createItemDueAt('2027-01-08 10:00', 'Verbs'),
        createItemDueAt('2027-01-09 10:00', 'Nouns'),
        createItemDueAt('2027-01-10 10:00', 'Idioms'),
      ],
    );
    expect((await app.listPending()).slice(61)).toEqual([
      '2027-01-08 10:00 Verbs',
      '2027-01-09 10:00 Nouns',
      '2027-01-16 10:00 Rent',
    ]);
  });

  test('fire at the first reminder of the day and name the rest', async () => {
    const app = await launchWithFullWindow(
      [
        createTaskAt('2027-01-16 18:00', 'Rent'),
        createTaskAt('2027-01-16 09:00', 'Call'),
      ],
      [createItemDueAt('2027-01-16 12:00', 'Verbs')],
    );
    expect(listRequests(app).at(-1)).toMatchObject({
      fireAt: parseLocalTime('2027-01-16 09:00'),
      title: 'Call',
      body: 'Also today: 18:00 Rent, 12:00 Verbs',
    });
  });

  test('name a one-off before the reviews when not every name fits', async () => {
    const items = Array.from({ length: 40 }, (_, index) =>
      createItemDueAt(`2027-01-16 09:${index + 10}`, `Item ${index}`),
    );
    const app = await launchWithFullWindow(
      [createTaskAt('2027-01-16 18:00', 'Rent')],
      items,
    );
    expect(findRequest(app, 'Item 0').body).toMatch(
      /^Also today: 18:00 Rent, 09:11 Item 1, .* and 20 more$/,
    );
  });

  test('name every review of their own minute before later repeats', async () => {
    const startAt = parseLocalTime('2027-01-16 18:00');
    const app = await launchWithFullWindow(
      Array.from({ length: 30 }, (_, index) =>
        createDailyTask({ id: `daily-${index}`, startAt }),
      ),
      ['Nouns', 'Verbs'].map(title =>
        createItemDueAt('2027-01-16 09:00', title),
      ),
    );
    expect(findRequest(app, 'Nouns').body).toMatch(
      /^Also today: 09:00 Verbs, /,
    );
  });

  test.each([
    [8, ['2027-01-08 09:00 Water']],
    [7, []],
  ])('cover a repeat of %i hours with %j', async (intervalValue, expected) => {
    const startAt = parseLocalTime('2027-01-08 09:00');
    const app = await launchWithFullWindow([
      createRepeatTask({ intervalValue, startAt }),
    ]);
    expect((await app.listPending()).slice(61)).toEqual(expected);
  });

  test('of one reminder keep its buttons and link', async () => {
    const app = await launchWithFullWindow([createOneOffTask()]);
    expect(findRequest(app, 'Rent')).toMatchObject({
      actionCategory: 'task',
      link: 'tasks?id=one-off',
    });
  });

  test('never take the total over 64 while the window moves', async () => {
    const app = await launchWithFullWindow(
      [8, 9, 10, 11, 12].map(day =>
        createTaskAt(
          `2027-01-${String(day).padStart(2, '0')} 10:00`,
          `Day ${day}`,
        ),
      ),
    );
    await app.advanceBy(DAY_MS);
    expect(await app.listPending()).toHaveLength(64);
    expect(app.phone.scheduler.overCapRequestCount).toBe(0);
  });
});
