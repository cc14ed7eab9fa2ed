import { buildTask, toTaskDraft } from '../../../src/domain/tasks/taskDraft';
import { listTimePresets } from '../../../src/domain/tasks/timePresets';
import {
  createFilledTaskDraft,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import {
  createTime,
  parseLocalTime,
  parseWallTime,
  SHANGHAI,
} from '../../support/time';

const TIME = createTime('2027-01-07 10:15');
const NINE_TODAY = parseWallTime('2027-01-07 09:00');
const NOON_TODAY = parseWallTime('2027-01-07 12:00');

const buildOneOff = (schedule, fields = {}) =>
  buildTask(
    createFilledTaskDraft({ start: NOON_TODAY, ...schedule }, fields),
    undefined,
    TIME,
  );

const buildRepeat = schedule => buildOneOff({ isRepeating: true, ...schedule });

describe('a new task', () => {
  test.each([
    ['no time', null, 'timeRequired'],
    ['a past time', NINE_TODAY, 'pastTime'],
    ['the current minute', parseWallTime('2027-01-07 10:15:40'), 'pastTime'],
    ['a year after 2100', parseWallTime('2101-01-01 00:00'), 'unsupportedDate'],
  ])('with %s is rejected', (_, start, code) => {
    expect(buildOneOff({ start }).error).toEqual({ start: { code } });
  });

  test('has the seconds of its time zeroed', () => {
    const task = buildOneOff({
      start: parseWallTime('2027-01-07 12:00:37'),
    }).value;
    expect(task.at).toBe(parseLocalTime('2027-01-07 12:00'));
  });

  test('needs a title that is more than spaces', () => {
    expect(buildOneOff({}, { title: ' \u3000' }).error).toEqual({
      title: { code: 'required' },
    });
  });

  test('counts its title in code points after trimming', () => {
    const title = '💊'.repeat(60);
    expect(buildOneOff({}, { title: ` ${title} ` }).value.title).toBe(title);
  });

  test('rejects a title of 61 characters', () => {
    expect(buildOneOff({}, { title: '字'.repeat(61) }).error).toEqual({
      title: { code: 'tooLong', max: 60 },
    });
  });
});

describe('a new repeat', () => {
  test.each([
    [{ intervalText: '1.5' }, 'interval', 'fractional'],
    [{ intervalText: 'two' }, 'interval', 'notNumber'],
    [{ intervalText: '0' }, 'interval', 'outOfRange'],
    [
      { intervalText: '4', intervalUnit: 'min' },
      'interval',
      'intervalTooShort',
    ],
    [{ end: NINE_TODAY }, 'end', 'endBeforeStart'],
    [{ start: NINE_TODAY, end: NINE_TODAY }, 'start', 'pastTime'],
    [{ repeatKind: 'weekdays' }, 'weekdays', 'weekdayRequired'],
    [
      { repeatKind: 'monthly', dayOfMonthText: '32' },
      'dayOfMonth',
      'outOfRange',
    ],
    [
      { intervalText: '24', dailyWindow: { startMinute: 60, endMinute: 120 } },
      'dailyWindow',
      'noOccurrenceInWindow',
    ],
  ])('with %j is rejected at %s as %s', (schedule, field, code) => {
    expect(buildRepeat(schedule).error[field].code).toBe(code);
  });

  test.each([
    ['５', 5],
    [' 3 0 ', 30],
    ['1,440', 1440],
  ])('reads the interval %j as %d', (intervalText, expected) => {
    expect(
      buildRepeat({ intervalText, intervalUnit: 'min' }).value.intervalValue,
    ).toBe(expected);
  });

  test('can start in the past', () => {
    expect(buildRepeat({ start: NINE_TODAY }).value.startAt).toBe(
      parseLocalTime('2027-01-07 09:00'),
    );
  });
});

describe('an edited task', () => {
  const overdueTask = createOneOffTask({
    at: parseLocalTime('2027-01-06 09:00'),
  });

  const editTask = (task, fields, schedule = {}) => {
    const draft = toTaskDraft(task, SHANGHAI);
    return buildTask(
      { ...draft, ...fields, schedule: { ...draft.schedule, ...schedule } },
      task,
      TIME,
    );
  };

  test('can be renamed although its time has passed', () => {
    expect(editTask(overdueTask, { title: 'Renamed' }).value).toEqual({
      ...overdueTask,
      title: 'Renamed',
    });
  });

  test('cannot move to another past time', () => {
    expect(editTask(overdueTask, {}, { start: NINE_TODAY }).error).toEqual({
      start: { code: 'pastTime' },
    });
  });

  test('becomes active again with a new future time', () => {
    const doneTask = { ...overdueTask, state: 'done' };
    expect(editTask(doneTask, {}, { start: NOON_TODAY }).value.state).toBe(
      'active',
    );
  });

  test('keeps the log of past occurrences when its schedule changes', () => {
    const occurrenceAt = parseLocalTime('2027-01-07 09:00');
    const occurrenceLog = [
      { occurrenceAt, outcome: 'done', recordedAt: occurrenceAt },
    ];
    const edited = editTask(
      createRepeatTask({ occurrenceLog }),
      {},
      { intervalText: '3' },
    );
    expect(edited.value.occurrenceLog).toEqual(occurrenceLog);
  });
});

test('the evening preset is not offered once it has passed', () => {
  const names = listTimePresets(createTime('2027-01-07 21:00')).map(
    ({ name }) => name,
  );
  expect(names).toEqual(['inHalfHour', 'tomorrowMorning']);
});
