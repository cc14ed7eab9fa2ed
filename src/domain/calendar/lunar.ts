import type { DayRange } from '../../types/holiday';
import type { DayNumber, LunarDate } from '../../types/time';
import { toDayNumber } from '../time/dayNumber';
import { containsDay } from './dayRange';
import { LUNAR_YEARS } from './generated/lunarYears';

export const FIRST_TABLE_YEAR = 1900;
export const LAST_TABLE_YEAR = 2100;

/** The days that have a lunar date. The first is New Year's Day of 1900. */
export const LUNAR_RANGE: DayRange = {
  start: toDayNumber(FIRST_TABLE_YEAR, 1, 31),
  end: toDayNumber(LAST_TABLE_YEAR, 12, 31),
};

const MEAN_MONTH_LENGTH = 29.530588;

export type LunarMonth = Omit<LunarDate, 'day'> & {
  firstDay: DayNumber;
  length: number;
};

const decodeLunarYears = (): LunarMonth[][] => {
  let nextFirstDay = LUNAR_RANGE.start;
  return LUNAR_YEARS.map(([leapMonth, lengthFlags], yearIndex) =>
    lengthFlags.split('').map((lengthFlag, index) => {
      const firstDay = nextFirstDay;
      const length = lengthFlag === '1' ? 30 : 29;
      nextFirstDay += length;
      return {
        year: FIRST_TABLE_YEAR + yearIndex,
        month: leapMonth > 0 && index >= leapMonth ? index : index + 1,
        isLeapMonth: leapMonth > 0 && index === leapMonth,
        firstDay,
        length,
      };
    }),
  );
};

const MONTHS_BY_YEAR = decodeLunarYears();
const MONTHS = MONTHS_BY_YEAR.flat();

/** The 12 or 13 months of lunar `year`; empty outside the table. */
export const listLunarMonths = (year: number): LunarMonth[] =>
  MONTHS_BY_YEAR[year - FIRST_TABLE_YEAR] ?? [];

export const findLunarMonth = (
  year: number,
  month: number,
  isLeapMonth: boolean,
): LunarMonth | null =>
  listLunarMonths(year).find(
    candidate =>
      candidate.month === month && candidate.isLeapMonth === isLeapMonth,
  ) ?? null;

/** Null when `day` is outside `LUNAR_RANGE`. */
export const toLunarDate = (day: DayNumber): LunarDate | null => {
  if (!containsDay(LUNAR_RANGE, day)) {
    return null;
  }
  // The estimate is within one month, so the search starts one month past it.
  const estimate = Math.floor((day - LUNAR_RANGE.start) / MEAN_MONTH_LENGTH);
  let index = Math.min(estimate + 1, MONTHS.length - 1);
  while (MONTHS[index].firstDay > day) {
    index -= 1;
  }
  const { year, month, isLeapMonth, firstDay } = MONTHS[index];
  return { year, month, day: day - firstDay + 1, isLeapMonth };
};

/** Null when `date` never existed or is outside `LUNAR_RANGE`. */
export const fromLunarDate = (date: LunarDate): DayNumber | null => {
  const month = findLunarMonth(date.year, date.month, date.isLeapMonth);
  if (!month || date.day < 1 || date.day > month.length) {
    return null;
  }
  const day = month.firstDay + date.day - 1;
  return containsDay(LUNAR_RANGE, day) ? day : null;
};
