import {
  parseDate,
  resolveLunarDate,
} from '../../../src/domain/calculators/dateInput';
import { LUNAR_RANGE } from '../../../src/domain/calendar/lunar';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';

describe('parseDate', () => {
  it.each([
    '1958-03-07',
    '1958/3/7',
    '1958.3.7',
    '19580307',
    '1958年3月7日',
    ' １９５８－０３－０７ ',
  ])('reads "%s"', text => {
    expect(parseDate(text, LUNAR_RANGE)).toEqual({
      ok: true,
      value: fromIsoDate('1958-03-07'),
    });
  });

  it.each([
    ['', 'invalidDate'],
    ['tomorrow', 'invalidDate'],
    ['2027-02-29', 'invalidDate'],
    ['1900-02-29', 'invalidDate'],
    ['2027-13-01', 'invalidDate'],
    ['2027-01-00', 'invalidDate'],
    ['1900-01-30', 'outOfRange'],
    ['2101-01-01', 'outOfRange'],
    ['0058-03-07', 'outOfRange'],
  ])('rejects "%s" with %s', (text, error) => {
    expect(parseDate(text, LUNAR_RANGE)).toEqual({ ok: false, error });
  });
});

describe('resolveLunarDate', () => {
  it('accepts the 30th of the 2nd month, which no Gregorian year has', () => {
    expect(
      resolveLunarDate({ year: 1990, month: 2, day: 30, isLeapMonth: false }),
    ).toEqual({
      ok: true,
      value: fromIsoDate('1990-03-26'),
    });
  });

  it.each([
    [2020, 4, 30, true, 'noSuchLunarDay'],
    [2021, 4, 1, true, 'noSuchLeapMonth'],
    [2021, 4, 31, false, 'invalidDate'],
    [1899, 12, 1, false, 'outOfRange'],
    [2100, 12, 2, false, 'outOfRange'],
  ])(
    'rejects %i/%i/%i (leap: %s) with %s',
    (year, month, day, isLeapMonth, error) => {
      expect(resolveLunarDate({ year, month, day, isLeapMonth })).toEqual({
        ok: false,
        error,
      });
    },
  );
});
