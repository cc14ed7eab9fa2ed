import fc from 'fast-check';
import { listDays } from '../../../src/domain/calendar/dayRange';
import {
  findHolidayPeriod,
  findTollFreePeriod,
  getDayStatus,
  isWorkingDay,
  listComingHolidayPeriods,
  listNearMakeUpDays,
} from '../../../src/domain/calendar/holidays';
import { countWorkingDays } from '../../../src/domain/calendar/workingDays';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';

describe('day status', () => {
  it.each([
    ['2027-01-07', 'normal', true],
    ['2027-01-09', 'normal', false],
    ['2027-01-31', 'makeUp', true],
    ['2027-02-05', 'off', false],
    ['2013-04-07', 'makeUp', true],
    ['2024-02-09', 'normal', true],
    ['2007-12-31', 'off', false],
    ['2090-10-02', 'unpublished', true],
    ['2090-01-01', 'unpublished', false],
    ['2007-10-01', 'beforeData', true],
  ])('%s is %s (working: %s)', (date, status, isWorking) => {
    expect(getDayStatus(fromIsoDate(date))).toBe(status);
    expect(isWorkingDay(fromIsoDate(date))).toBe(isWorking);
  });

  it("finds a December make-up day in the next year's notice", () => {
    expect(findHolidayPeriod(fromIsoDate('2018-12-29'))).toMatchObject({
      holidays: ['newYear'],
      noticeYear: 2019,
    });
  });
});

describe('findTollFreePeriod', () => {
  it.each([
    ['2027-10-07', 'rule'],
    ['2024-02-09', 'reported'],
    ['2020-03-15', 'epidemic'],
  ])('gives %s the basis %s', (date, basis) => {
    expect(findTollFreePeriod(fromIsoDate(date))?.basis).toBe(basis);
  });

  it.each([
    ['Dragon Boat Festival', '2027-06-09'],
    ['a holiday before the rule took effect', '2012-05-01'],
    ['the day after a period', '2027-10-08'],
  ])('returns null for %s', (_name, date) => {
    expect(findTollFreePeriod(fromIsoDate(date))).toBeNull();
  });
});

describe('listComingHolidayPeriods', () => {
  it.each([
    ['2027-01-07', ['springFestival']],
    ['2027-02-13', ['springFestival']],
    ['2027-02-14', ['qingming']],
  ])('starts on %s with %s', (date, holidays) => {
    expect(listComingHolidayPeriods(fromIsoDate(date))[0].holidays).toEqual(
      holidays,
    );
  });

  it('guesses nothing for an unpublished year', () => {
    expect(listComingHolidayPeriods(fromIsoDate('2090-01-01'))).toEqual([]);
  });
});

describe('listNearMakeUpDays', () => {
  it.each([
    ['2027-01-23', []],
    ['2027-01-24', ['2027-01-31']],
    ['2027-01-31', ['2027-01-31']],
    ['2027-02-01', []],
  ])('on %s returns %j', (date, expected) => {
    const makeUpDays = listNearMakeUpDays(fromIsoDate(date));
    expect(makeUpDays.map(({ day }) => toIsoDate(day))).toEqual(expected);
  });
});

describe('countWorkingDays', () => {
  it('equals a day-by-day count', () => {
    fc.assert(
      fc.property(
        fc.integer({
          min: fromIsoDate('1965-01-01'),
          max: fromIsoDate('2030-01-01'),
        }),
        fc.integer({ min: -3, max: 800 }),
        (start, distance) => {
          const range = { start, end: start + distance };
          expect(countWorkingDays(range)).toBe(
            listDays(range).filter(isWorkingDay).length,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
