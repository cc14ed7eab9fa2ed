import type { MemoryItem } from '../../types/memoryItem';
import { getInstantAt, getLocalDay } from '../time/wallTime';
import { projectDueTimes } from './curve';
import { findExtraDueAt, type ReviewContext } from './extraReview';

const LOAD_DAY_COUNT = 14;

const listDueTimes = (item: MemoryItem, context: ReviewContext) => {
  const { now } = context;
  const dueTimes = projectDueTimes(item, now);
  const extraDueAt = findExtraDueAt(item, context);
  if (extraDueAt === null) {
    return dueTimes;
  }
  // One review settles both when a stage and the extra review are due together.
  const areBothDue = Math.max(extraDueAt, item.nextDueAt ?? Infinity) <= now;
  return areBothDue ? dueTimes : [...dueTimes, extraDueAt];
};

/** The number of reviews on each day from today, later stages included. Overdue ones count today. */
export const countDailyReviews = (
  items: MemoryItem[],
  context: ReviewContext,
): number[] => {
  const today = getLocalDay(context.now, context.zone);
  const dayEnds = Array.from({ length: LOAD_DAY_COUNT }, (_, index) =>
    getInstantAt(today + index + 1, 0, context.zone),
  );
  const counts = dayEnds.map(() => 0);
  for (const item of items) {
    for (const dueAt of listDueTimes(item, context)) {
      const dayIndex = dayEnds.findIndex(dayEnd => dueAt < dayEnd);
      if (dayIndex !== -1) {
        counts[dayIndex] += 1;
      }
    }
  }
  return counts;
};
