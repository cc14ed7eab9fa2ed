import { LunarMonth, LunarYear, SolarTerm } from 'tyme4ts';
import { fromIsoDate, toDayNumber } from '../../src/domain/time/dayNumber';
import type { DayNumber, IsoDate } from '../../src/types/time';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;
const SOLAR_TERM_COUNT = 24;
const SHORT_MONTH_LENGTH = 29;

const YEARS = Array.from(
  { length: LAST_YEAR - FIRST_YEAR + 1 },
  (_, index) => FIRST_YEAR + index,
);

// Both events fall within a minute of midnight. The Hong Kong Observatory's
// published dates override the ones that tyme4ts computes.
const MONTH_START_CORRECTIONS: Record<string, IsoDate> = {
  '2057/9': '2057-09-28',
};
const TERM_DAY_CORRECTIONS: Record<string, number> = { '1979/大寒': 21 };

const getMonthStart = (month: LunarMonth): DayNumber => {
  const correction =
    MONTH_START_CORRECTIONS[`${month.getYear()}/${month.getMonthWithLeap()}`];
  if (correction) {
    return fromIsoDate(correction);
  }
  const date = month.getFirstJulianDay().getSolarDay();
  return toDayNumber(date.getYear(), date.getMonth(), date.getDay());
};

const getMonthLength = (month: LunarMonth): number =>
  getMonthStart(month.next(1)) - getMonthStart(month);

export const buildLunarTable = (): [number, string][] =>
  YEARS.map(year => {
    const lunarYear = LunarYear.fromYear(year);
    const lengthFlags = lunarYear
      .getMonths()
      .map(month => getMonthLength(month) - SHORT_MONTH_LENGTH);
    return [lunarYear.getLeapMonth(), lengthFlags.join('')];
  });

const getTermDayOfMonth = (year: number, termIndex: number): number => {
  // tyme4ts gives index 0 to the previous December's 冬至.
  const term = SolarTerm.fromIndex(year, termIndex + 1);
  return (
    TERM_DAY_CORRECTIONS[`${year}/${term.getName()}`] ??
    term.getSolarDay().getDay()
  );
};

export const buildSolarTermTable = (): string[] =>
  YEARS.map(year =>
    Array.from({ length: SOLAR_TERM_COUNT }, (_, termIndex) =>
      getTermDayOfMonth(year, termIndex).toString(36),
    ).join(''),
  );
