import type { DayRange, ScheduleCoverage } from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import { containsDay, countDays, intersectRanges } from './dayRange';
import {
  listHolidayPeriods,
  listMakeUpDays,
  PUBLISHED_RANGE,
} from './holidays';

/** 1970-01-05, the Monday from which weekdays are counted. */
const ORIGIN_MONDAY = 4;

const countWeekdaysBefore = (day: DayNumber): number => {
  const weekCount = Math.floor((day - ORIGIN_MONDAY) / 7);
  return weekCount * 5 + Math.min(day - ORIGIN_MONDAY - weekCount * 7, 5);
};

const countWeekdays = (range: DayRange): number =>
  countDays(range) === 0
    ? 0
    : countWeekdaysBefore(range.end + 1) - countWeekdaysBefore(range.start);

/** The number of days in `range` for which `isWorkingDay` is true. */
export const countWorkingDays = (range: DayRange): number => {
  const weekdayOffCount = listHolidayPeriods().reduce(
    (sum, period) => sum + countWeekdays(intersectRanges(period, range)),
    0,
  );
  const makeUpDayCount = listMakeUpDays().filter(({ day }) =>
    containsDay(range, day),
  ).length;
  return countWeekdays(range) - weekdayOffCount + makeUpDayCount;
};

/** The parts of `range` with each coverage; a part can be empty. */
export const splitByCoverage = (
  range: DayRange,
): Record<ScheduleCoverage, DayRange> => ({
  beforeData: { ...range, end: Math.min(range.end, PUBLISHED_RANGE.start - 1) },
  published: intersectRanges(range, PUBLISHED_RANGE),
  unpublished: {
    ...range,
    start: Math.max(range.start, PUBLISHED_RANGE.end + 1),
  },
});
