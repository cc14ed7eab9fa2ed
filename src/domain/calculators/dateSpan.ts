import type { ScheduleCoverage } from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import { countDays } from '../calendar/dayRange';
import { countWorkingDays, splitByCoverage } from '../calendar/workingDays';
import { getCalendarDuration, type CalendarDuration } from '../time/months';

export type DateSpan = {
  /** True when the dates were given latest first. */
  isSwapped: boolean;
  dayCount: number;
  weekCount: number;
  remainderDayCount: number;
  duration: CalendarDuration;
  /**
   * Statutory working days under `published`, and plain weekdays under the
   * other keys. Null where the span has no day with that coverage.
   */
  workingDayCounts: Record<ScheduleCoverage, number | null>;
};

export const calculateDateSpan = (
  from: DayNumber,
  to: DayNumber,
  includesEnd: boolean,
): DateSpan => {
  const range = {
    start: Math.min(from, to),
    end: Math.max(from, to) - (includesEnd ? 0 : 1),
  };
  const dayCount = countDays(range);
  const parts = splitByCoverage(range);
  const countPart = (coverage: ScheduleCoverage) =>
    countDays(parts[coverage]) > 0 ? countWorkingDays(parts[coverage]) : null;
  return {
    isSwapped: from > to,
    dayCount,
    weekCount: Math.floor(dayCount / 7),
    remainderDayCount: dayCount % 7,
    duration: getCalendarDuration(range.start, range.end + 1),
    workingDayCounts: {
      beforeData: countPart('beforeData'),
      published: countPart('published'),
      unpublished: countPart('unpublished'),
    },
  };
};
