import { recordOccurrence } from '../../../src/domain/tasks/occurrenceLog';
import { listOccurrenceTimeline } from '../../../src/domain/tasks/occurrenceTimeline';
import {
  findUnconfirmedOccurrence,
  getTaskStatus,
  isTaskDone,
  listTasksByDueTime,
  listTasksDueToday,
} from '../../../src/domain/tasks/taskStatus';
import { createTimeZone } from '../../../src/domain/time/timeZone';
import { HOUR_MS } from '../../../src/domain/time/units';
import { createOneOffTask, createRepeatTask } from '../../support/builders';
import {
  createTime,
  formatLocalTime,
  parseLocalTime,
} from '../../support/time';

const TIME = createTime('2027-01-07 10:15');
const NINE = parseLocalTime('2027-01-07 09:00');
const ELEVEN = parseLocalTime('2027-01-07 11:00');

test('tasks sort overdue first, then by next reminder, then disabled', () => {
  const tasks = [
    createOneOffTask({ id: 'disabled', enabled: false, at: NINE }),
    createOneOffTask({ id: 'afternoon' }),
    createRepeatTask({ id: 'eleven' }),
    createOneOffTask({ id: 'overdue', at: NINE }),
  ];
  expect(listTasksByDueTime(tasks, TIME).map(({ task }) => task.id)).toEqual([
    'overdue',
    'eleven',
    'afternoon',
    'disabled',
  ]);
});

test('a series is done from its last occurrence', () => {
  const task = createRepeatTask({ endAt: ELEVEN });
  expect(isTaskDone(task, { ...TIME, now: ELEVEN - 1 })).toBe(false);
  expect(isTaskDone(task, { ...TIME, now: ELEVEN })).toBe(true);
});

test('a series stays active while its last occurrence is snoozed', () => {
  const task = recordOccurrence(
    createRepeatTask({ endAt: NINE }),
    NINE,
    'snoozed',
    TIME.now,
  );
  expect(getTaskStatus(task, TIME)).toEqual({
    kind: 'snoozed',
    dueAt: parseLocalTime('2027-01-07 10:25'),
  });
});

test('skipping the next occurrence moves on to the one after it', () => {
  const task = recordOccurrence(
    createRepeatTask(),
    ELEVEN,
    'skipped',
    TIME.now,
  );
  expect(getTaskStatus(task, TIME).dueAt).toBe(
    parseLocalTime('2027-01-07 13:00'),
  );
});

test('settling the occurrence of a one-off completes it', () => {
  const task = createOneOffTask();
  expect(recordOccurrence(task, task.at, 'done', TIME.now).state).toBe('done');
});

test('the latest occurrence is unconfirmed until it is settled', () => {
  const task = createRepeatTask();
  expect(findUnconfirmedOccurrence(task, TIME)).toBe(NINE);
  expect(
    findUnconfirmedOccurrence(recordOccurrence(task, NINE, 'done', NINE), TIME),
  ).toBeNull();
});

test('an occurrence from before the task was saved is not unconfirmed', () => {
  expect(
    findUnconfirmedOccurrence(
      createRepeatTask({ activatedAt: TIME.now }),
      TIME,
    ),
  ).toBeNull();
});

test('the timeline gives the outcome of each occurrence, newest first', () => {
  const task = recordOccurrence(createRepeatTask(), NINE, 'done', NINE);
  const timeline = listOccurrenceTimeline(
    task,
    5,
    createTime('2027-01-07 12:00'),
  );
  expect(
    timeline.map(({ occurrenceAt, entry }) => [
      formatLocalTime(occurrenceAt),
      entry?.outcome,
    ]),
  ).toEqual([
    ['2027-01-07 13:00', undefined],
    ['2027-01-07 11:00', undefined],
    ['2027-01-07 09:00', 'done'],
  ]);
});

test('the occurrence log keeps its newest 200 entries', () => {
  let task = createRepeatTask();
  for (let index = 0; index < 250; index += 1) {
    const occurrenceAt = NINE + index * 2 * HOUR_MS;
    task = recordOccurrence(task, occurrenceAt, 'done', occurrenceAt);
  }
  expect(task.occurrenceLog).toHaveLength(200);
  expect(task.occurrenceLog[0].occurrenceAt).toBe(NINE + 100 * HOUR_MS);
});

test('a daily occurrence that is done does not fall due again after westward travel', () => {
  const daily = createRepeatTask({ intervalValue: 1, intervalUnit: 'day' });
  const london = createTimeZone('Europe/London');
  const status = getTaskStatus(
    recordOccurrence(daily, NINE, 'done', NINE),
    createTime('2027-01-07 08:00', london),
  );
  expect(formatLocalTime(status.dueAt, london)).toBe('2027-01-08 09:00');
});

test('a daily occurrence that is done does not settle a later time chosen afterwards', () => {
  const moved = createRepeatTask({
    intervalValue: 1,
    intervalUnit: 'day',
    startAt: ELEVEN,
    activatedAt: TIME.now,
  });
  expect(
    getTaskStatus(recordOccurrence(moved, NINE, 'done', NINE), TIME).dueAt,
  ).toBe(ELEVEN);
});

describe('listTasksDueToday', () => {
  const weeklyTask = createRepeatTask({
    intervalValue: 7,
    intervalUnit: 'day',
  });
  const listIds = (tasks, time = TIME) =>
    listTasksDueToday(listTasksByDueTime(tasks, time), time).map(
      ({ task }) => task.id,
    );

  test('puts an unconfirmed repeat before an upcoming task', () => {
    expect(listIds([createOneOffTask(), weeklyTask])).toEqual([
      'repeat',
      'one-off',
    ]);
  });

  test('omits a repeat once its occurrence is done', () => {
    expect(
      listIds([recordOccurrence(weeklyTask, NINE, 'done', TIME.now)]),
    ).toEqual([]);
  });

  test('omits a repeat that was left unconfirmed yesterday', () => {
    expect(listIds([weeklyTask], createTime('2027-01-08 00:00'))).toEqual([]);
  });
});
