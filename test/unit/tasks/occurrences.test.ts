import fc from 'fast-check';
import {
  listFirstOccurrences,
  listLastOccurrences,
  usesUnpublishedYear,
} from '../../../src/domain/tasks/occurrences';
import {
  buildSchedule,
  EMPTY_SCHEDULE_DRAFT,
} from '../../../src/domain/tasks/scheduleDraft';
import { createTimeZone } from '../../../src/domain/time/timeZone';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { createOneOffTask, createRepeatTask } from '../../support/builders';
import {
  createTime,
  formatLocalTime,
  parseLocalTime,
  parseWallTime,
  SHANGHAI,
} from '../../support/time';

const BERLIN = createTimeZone('Europe/Berlin');
const LONDON = createTimeZone('Europe/London');

const createSchedule = (start: string, fields = {}, zone = SHANGHAI) =>
  buildSchedule(
    {
      ...EMPTY_SCHEDULE_DRAFT,
      isRepeating: true,
      start: parseWallTime(start),
      ...fields,
    },
    createTime('2020-01-01 00:00', zone),
  ).value;

const listTimes = (schedule, maxCount: number, zone = SHANGHAI) =>
  listFirstOccurrences(
    schedule,
    { after: 0, until: Infinity, maxCount },
    zone,
  ).map(instant => formatLocalTime(instant, zone).slice(5));

describe('interval repeats', () => {
  test('include the end time and stop there', () => {
    const schedule = createSchedule('2027-01-07 09:00', {
      intervalText: '2',
      end: parseWallTime('2027-01-07 15:00'),
    });
    expect(listTimes(schedule, 9)).toEqual([
      '01-07 09:00',
      '01-07 11:00',
      '01-07 13:00',
      '01-07 15:00',
    ]);
  });

  test('days keep the wall-clock time across a clock change', () => {
    const fields = { intervalText: '2', intervalUnit: 'day' };
    const schedule = createSchedule('2027-03-27 08:00', fields, BERLIN);
    expect(listTimes(schedule, 2, BERLIN)).toEqual([
      '03-27 08:00',
      '03-29 08:00',
    ]);
  });

  test('hours count elapsed time across a clock change', () => {
    const schedule = createSchedule(
      '2027-03-27 23:00',
      { intervalText: '8' },
      BERLIN,
    );
    expect(listTimes(schedule, 2, BERLIN)).toEqual([
      '03-27 23:00',
      '03-28 08:00',
    ]);
  });

  test('a skipped 02:30 fires once at 03:30 and then returns to 02:30', () => {
    const schedule = createSchedule(
      '2027-03-28 02:30',
      { intervalUnit: 'day' },
      BERLIN,
    );
    expect(listTimes(schedule, 2, BERLIN)).toEqual([
      '03-28 03:30',
      '03-29 02:30',
    ]);
  });

  test('a doubled 02:30 fires once', () => {
    const schedule = createSchedule(
      '2027-10-30 02:30',
      { intervalUnit: 'day' },
      BERLIN,
    );
    expect(listTimes(schedule, 3, BERLIN)).toEqual([
      '10-30 02:30',
      '10-31 02:30',
      '11-01 02:30',
    ]);
  });
});

describe('after travel from Shanghai to London', () => {
  test('a daily repeat keeps its wall-clock time up to its last day', () => {
    const schedule = createSchedule('2027-01-07 09:00', {
      intervalUnit: 'day',
      end: parseWallTime('2027-01-08 09:00'),
    });
    expect(listTimes(schedule, 9, LONDON)).toEqual([
      '01-07 09:00',
      '01-08 09:00',
    ]);
  });

  test('a one-off keeps its instant', () => {
    expect(listTimes(createOneOffTask(), 9, LONDON)).toEqual(['01-07 07:00']);
  });

  test('an hourly repeat keeps its instants', () => {
    expect(listTimes(createRepeatTask(), 2, LONDON)).toEqual([
      '01-07 01:00',
      '01-07 03:00',
    ]);
  });
});

describe('daily hours', () => {
  test('include both ends and omit the night', () => {
    const schedule = createSchedule('2027-01-07 17:30', {
      intervalText: '30',
      intervalUnit: 'min',
      dailyWindow: { startMinute: 9 * 60, endMinute: 18 * 60 },
    });
    expect(listTimes(schedule, 3)).toEqual([
      '01-07 17:30',
      '01-07 18:00',
      '01-08 09:00',
    ]);
  });

  test('can cross midnight', () => {
    const schedule = createSchedule('2027-01-07 12:00', {
      dailyWindow: { startMinute: 23 * 60, endMinute: 60 },
    });
    expect(listTimes(schedule, 4)).toEqual([
      '01-07 23:00',
      '01-08 00:00',
      '01-08 01:00',
      '01-08 23:00',
    ]);
  });
});

describe('calendar repeats', () => {
  const listDates = (schedule, maxCount: number) =>
    listTimes(schedule, maxCount)
      .map(time => time.slice(0, 5))
      .join(' ');

  test('workdays ring on make-up Sundays and not through Spring Festival', () => {
    const schedule = createSchedule('2027-01-29 07:30', {
      repeatKind: 'workdays',
    });
    expect(listDates(schedule, 8)).toBe(
      '01-29 01-31 02-01 02-02 02-03 02-04 02-14 02-15',
    );
  });

  test('rest days omit a make-up Sunday and include the holiday', () => {
    const schedule = createSchedule('2027-01-29 07:30', {
      repeatKind: 'restDays',
    });
    expect(listDates(schedule, 3)).toBe('01-30 02-05 02-06');
  });

  test('chosen weekdays ignore holidays', () => {
    const schedule = createSchedule('2027-02-04 07:30', {
      repeatKind: 'weekdays',
      weekdays: [1, 7],
    });
    expect(listDates(schedule, 3)).toBe('02-07 02-08 02-14');
  });

  test('the 31st falls on the last day of a short month', () => {
    const schedule = createSchedule('2027-11-30 07:30', {
      repeatKind: 'monthly',
      dayOfMonthText: '31',
    });
    expect(listDates(schedule, 5)).toBe('11-30 12-31 01-31 02-29 03-31');
  });

  test('workdays are Monday to Friday in an unpublished year', () => {
    const schedule = createSchedule('2099-10-01 07:30', {
      repeatKind: 'workdays',
    });
    expect(listDates(schedule, 3)).toBe('10-01 10-02 10-05');
  });

  test.each([
    ['workdays', '2099-10-01 07:30', true],
    ['workdays', '2027-10-08 07:30', false],
    ['monthly', '2099-10-01 07:30', false],
  ])(
    '%s at %s depends on an unpublished year: %s',
    (repeatKind, time, expected) => {
      const schedule = createSchedule('2027-01-07 07:30', { repeatKind });
      expect(
        usesUnpublishedYear(schedule, parseLocalTime(time), SHANGHAI),
      ).toBe(expected);
    },
  );
});

test('the last occurrences equal the tail of all occurrences', () => {
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  const fields = fc.record({
    intervalValue: fc.integer({ min: 5, max: 50 }),
    intervalUnit: fc.constantFrom('min', 'hour', 'day'),
    dailyWindow: fc.option(
      fc.record({ startMinute: minuteOfDay, endMinute: minuteOfDay }),
    ),
  });
  const elapsedMinutes = fc.integer({ min: 0, max: (20 * DAY_MS) / MINUTE_MS });
  fc.assert(
    fc.property(fields, elapsedMinutes, (scheduleFields, minutes) => {
      const schedule = createRepeatTask(scheduleFields);
      const query = { after: 0, until: schedule.startAt + minutes * MINUTE_MS };
      const all = listFirstOccurrences(
        schedule,
        { ...query, maxCount: Infinity },
        SHANGHAI,
      );
      expect(
        listLastOccurrences(schedule, { ...query, maxCount: 4 }, SHANGHAI),
      ).toEqual(all.slice(-4));
    }),
    { seed: 20270107 },
  );
});
