import { getCalendarDay } from '../../../src/domain/calendar/calendarDay';
import {
  buildMonthGrid,
  getDefaultDayOfMonth,
} from '../../../src/domain/calendar/monthGrid';
import {
  getStarSign,
  getStemBranch,
} from '../../../src/domain/calendar/zodiac';
import {
  fromIsoDate,
  toDateParts,
  toIsoDate,
} from '../../../src/domain/time/dayNumber';

describe('getCalendarDay', () => {
  it.each([
    ['1900-01-06', 'minorCold'],
    ['1979-01-20', null],
    ['1979-01-21', 'majorCold'],
    ['2027-04-05', 'pureBrightness'],
    ['2100-12-22', 'winterSolstice'],
    ['2101-01-05', null],
  ])('gives %s the solar term %s', (date, expected) => {
    expect(getCalendarDay(fromIsoDate(date)).solarTerm).toBe(expected);
  });

  it.each([
    ["New Year's Eve on the 29th", '2027-02-05', ['lunarNewYearsEve']],
    ["New Year's Eve on the 30th", '2024-02-09', ['lunarNewYearsEve']],
    ['nothing on the 29th of a long 12th month', '2024-02-08', []],
    ['Spring Festival', '2027-02-06', ['springFestival']],
    ['two festivals on one day', '2020-10-01', ['midAutumn', 'nationalDay']],
    ['nothing on the 5th of a leap 5th month', '2009-06-27', []],
    ['nothing before a festival was instituted', '1930-10-01', []],
    ['the second Sunday of May', '2027-05-09', ['mothersDay']],
  ])('lists %s', (_name, date, expected) => {
    expect(getCalendarDay(fromIsoDate(date)).festivals).toEqual(expected);
  });
});

describe('buildMonthGrid', () => {
  it.each([
    [2027, 10, '2027-09-27', '2027-11-07'],
    [2027, 2, '2027-02-01', '2027-03-14'],
    [2027, 8, '2027-07-26', '2027-09-05'],
    [1900, 1, '1900-01-01', '1900-02-11'],
  ])('lays out %i-%i as six weeks from Monday', (year, month, first, last) => {
    const dates = buildMonthGrid({ year, month }).map(({ day }) =>
      toIsoDate(day),
    );
    expect([dates.length, dates[0], dates[41]]).toEqual([42, first, last]);
  });

  it('acceptance check 7: marks days off, make-up days and toll-free days', () => {
    const october = buildMonthGrid({ year: 2027, month: 10 }).filter(
      ({ date }) => date.month === 10,
    );
    const listDaysOfMonth = (
      predicate: (cell: (typeof october)[number]) => boolean,
    ) => october.filter(predicate).map(({ date }) => date.day);

    expect(listDaysOfMonth(cell => cell.status === 'off')).toEqual([
      1, 2, 3, 4, 5, 6, 7,
    ]);
    expect(listDaysOfMonth(cell => cell.status === 'makeUp')).toEqual([9]);
    expect(listDaysOfMonth(cell => cell.tollFreePeriod !== null)).toEqual([
      1, 2, 3, 4, 5, 6, 7,
    ]);
  });
});

describe('getDefaultDayOfMonth', () => {
  it.each([
    [2027, 1, '2027-01-31'],
    [2027, 2, '2027-02-01'],
    [2026, 1, '2026-01-01'],
  ])('opens %i-%i on %s when today is 2027-01-31', (year, month, expected) => {
    expect(
      toIsoDate(
        getDefaultDayOfMonth({ year, month }, fromIsoDate('2027-01-31')),
      ),
    ).toBe(expected);
  });
});

describe('getStemBranch', () => {
  it.each([
    [1900, 'geng', 'rat'],
    [1999, 'ji', 'rabbit'],
    [2026, 'bing', 'horse'],
    [2027, 'ding', 'goat'],
  ])('gives %i the stem %s and the animal %s', (year, stem, animal) => {
    expect(getStemBranch(year)).toEqual({ stem, animal });
  });
});

describe('getStarSign', () => {
  it.each([
    ['01-20', 'capricorn', 'aquarius'],
    ['02-19', 'aquarius', 'pisces'],
    ['03-21', 'pisces', 'aries'],
    ['04-20', 'aries', 'taurus'],
    ['05-21', 'taurus', 'gemini'],
    ['06-22', 'gemini', 'cancer'],
    ['07-23', 'cancer', 'leo'],
    ['08-23', 'leo', 'virgo'],
    ['09-23', 'virgo', 'libra'],
    ['10-24', 'libra', 'scorpio'],
    ['11-23', 'scorpio', 'sagittarius'],
    ['12-22', 'sagittarius', 'capricorn'],
  ])('changes on %s from %s to %s', (monthAndDay, before, after) => {
    const boundary = fromIsoDate(`2000-${monthAndDay}`);
    expect([boundary - 1, boundary].map(toDateParts).map(getStarSign)).toEqual([
      before,
      after,
    ]);
  });
});
