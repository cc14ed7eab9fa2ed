import type { DayRange } from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import { listIntegers } from '../../utils/numbers';
import { containsDay, countDays, listDays } from '../calendar/dayRange';
import { isWorkingDay, PUBLISHED_RANGE } from '../calendar/holidays';

export const MAX_LEAVE_DAY_COUNT = 20;

/** Consecutive days without work, given leave on `leaveDays`. */
export type LeavePlan = DayRange & { leaveDays: DayNumber[] };

/** The farthest day from `boundary` that `leaveDayCount` leave days reach. */
const extendBreak = (
  boundary: DayNumber,
  direction: 1 | -1,
  leaveDayCount: number,
  today: DayNumber,
): DayNumber => {
  let remainingCount = leaveDayCount;
  let day = boundary + direction;
  while (containsDay(PUBLISHED_RANGE, day)) {
    if (isWorkingDay(day)) {
      if (remainingCount === 0 || day < today) {
        break;
      }
      remainingCount -= 1;
    }
    day += direction;
  }
  return day - direction;
};

/**
 * Every longest break that contains `period` and uses at most `leaveDayCount`
 * leave days, earliest first. No leave day precedes `today`, and no break
 * extends into a year whose schedule is unpublished.
 */
export const findLongestBreaks = (
  period: DayRange,
  leaveDayCount: number,
  today: DayNumber,
): LeavePlan[] => {
  const breaks = listIntegers(0, leaveDayCount).map(afterCount => ({
    start: extendBreak(period.start, -1, leaveDayCount - afterCount, today),
    end: extendBreak(period.end, 1, afterCount, today),
  }));
  const maxLength = Math.max(...breaks.map(countDays));
  const starts = breaks
    .filter(range => countDays(range) === maxLength)
    .map(range => range.start);
  return [...new Set(starts)].map(start => {
    const range = { start, end: start + maxLength - 1 };
    return { ...range, leaveDays: listDays(range).filter(isWorkingDay) };
  });
};
