import { listDays } from '../../../src/domain/calendar/dayRange';
import {
  fromLunarDate,
  LUNAR_RANGE,
  toLunarDate,
} from '../../../src/domain/calendar/lunar';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';

describe('toLunarDate', () => {
  it.each([
    ['1900-01-31', 1900, 1, 1, false],
    ['1990-03-26', 1990, 2, 30, false],
    ['2000-01-20', 1999, 12, 14, false],
    ['2020-06-01', 2020, 4, 10, true],
    ['2027-02-06', 2027, 1, 1, false],
    ['2033-12-22', 2033, 11, 1, true],
    ['2057-09-28', 2057, 9, 1, false],
    ['2100-12-31', 2100, 12, 1, false],
  ])(
    'converts %s to %i/%i/%i (leap: %s)',
    (date, year, month, day, isLeapMonth) => {
      expect(toLunarDate(fromIsoDate(date))).toEqual({
        year,
        month,
        day,
        isLeapMonth,
      });
    },
  );

  it.each(['1900-01-30', '2101-01-01'])('returns null for %s', date => {
    expect(toLunarDate(fromIsoDate(date))).toBeNull();
  });
});

describe('fromLunarDate', () => {
  it('inverts toLunarDate on every supported day', () => {
    const mismatches = listDays(LUNAR_RANGE).filter(
      day => fromLunarDate(toLunarDate(day)!) !== day,
    );
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['the 30th of a short month', 2020, 4, 30, true],
    ['a leap month that the year lacks', 2021, 4, 1, true],
    ['day 0', 2021, 4, 0, false],
    ['a year before the table', 1899, 12, 1, false],
    ['a day after 2100-12-31', 2100, 12, 2, false],
  ])('returns null for %s', (_name, year, month, day, isLeapMonth) => {
    expect(fromLunarDate({ year, month, day, isLeapMonth })).toBeNull();
  });
});
