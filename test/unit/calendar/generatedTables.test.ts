import validFile from '../../../content/holidays/2027.json';
import {
  buildLunarTable,
  buildSolarTermTable,
} from '../../../scripts/calendar/astronomicalTables';
import { parseHolidayFile } from '../../../scripts/calendar/holidayFile';
import {
  buildHolidayTable,
  readHolidayFiles,
} from '../../../scripts/calendar/holidayTable';
import { HOLIDAY_PERIODS } from '../../../src/domain/calendar/generated/holidayPeriods';
import { LUNAR_YEARS } from '../../../src/domain/calendar/generated/lunarYears';
import { SOLAR_TERM_DAYS } from '../../../src/domain/calendar/generated/solarTermDays';
import { TOLL_FREE_PERIODS } from '../../../src/domain/calendar/generated/tollFreePeriods';

describe('the output of `npm run generate:calendar`', () => {
  it('is current for the holiday files', () => {
    expect(buildHolidayTable(readHolidayFiles())).toEqual({
      holidayPeriods: HOLIDAY_PERIODS,
      tollFreePeriods: TOLL_FREE_PERIODS,
    });
  });

  it('is current for lunar months', () => {
    expect(buildLunarTable()).toEqual(LUNAR_YEARS);
  });

  it('is current for solar terms', () => {
    expect(buildSolarTermTable()).toEqual(SOLAR_TERM_DAYS);
  });
});

describe('holiday file validation', () => {
  const changeSpringFestival = (changes: object) => ({
    ...validFile,
    periods: validFile.periods.map(period =>
      period.holidays.includes('springFestival')
        ? { ...period, ...changes }
        : period,
    ),
  });

  it.each([
    [{ end: '2027-02-30' }, '"2027-02-30" is not a valid YYYY-MM-DD date'],
    [{ end: '2027-02-04' }, 'ends before it starts'],
    [{ end: '2028-02-13' }, 'does not end in 2027'],
    [{ end: '2027-03-13' }, 'exceeds 14 days'],
    [{ start: '2027-01-03' }, 'does not start after the previous period'],
    [{ end: '2027-02-12' }, 'matches no eligible holiday period'],
    [
      { holidays: ['qingming'] },
      'springFestival must appear in exactly one period',
    ],
    [{ makeUpDays: ['2027-02-15'] }, 'is not a Saturday or Sunday'],
    [{ makeUpDays: ['2027-02-06'] }, 'is also a day off'],
    [{ makeUpDays: ['2027-03-14'] }, 'is over 14 days from its period'],
    [{ makeupDays: [] }, 'makeupDays'],
  ])('rejects the period change %j', (changes, message) => {
    expect(() =>
      parseHolidayFile('2027.json', changeSpringFestival(changes)),
    ).toThrow(message);
  });

  it('rejects an omitted toll-free period', () => {
    const file = { ...validFile, tollFree: validFile.tollFree.slice(1) };
    expect(() => parseHolidayFile('2027.json', file)).toThrow(
      '2027-02-05..2027-02-13 is missing from tollFree',
    );
  });

  it('rejects a year that differs from the file name', () => {
    expect(() => parseHolidayFile('2028.json', validFile)).toThrow(
      '2028.json: year 2027 does not match the file name',
    );
  });

  it('rejects a gap between years', () => {
    const files = readHolidayFiles().filter(({ year }) => year !== 2020);
    expect(() => buildHolidayTable(files)).toThrow(
      'Missing holiday file 2020.json',
    );
  });
});
