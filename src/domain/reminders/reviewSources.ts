import type { Countdown } from '../../types/countdown';
import type { MemoryItem } from '../../types/memoryItem';
import type { ReminderSource } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import type {
  Instant,
  MinuteOfDay,
  TimeContext,
  TimeZone,
} from '../../types/time';
import { groupBy } from '../../utils/collections';
import { type ActiveMemoryItem, isActiveItem } from '../review/curve';
import { findNextExtraReview } from '../review/extraReview';
import { isQuietMinute } from '../settings/quietHours';
import { findNextTimeOfDay } from '../time/dailyWindow';
import { MINUTE_MS } from '../time/units';
import { getLocalDay } from '../time/wallTime';
import { createSingleSource } from './singleSource';

const OVERDUE_NOTICE_MINUTE: MinuteOfDay = 8 * 60;

/** Morning notices are scheduled this many days ahead, so they cannot fill every slot. */
const OVERDUE_NOTICE_DAY_COUNT = 7;

const compareIds = (first: MemoryItem, second: MemoryItem) =>
  first.id < second.id ? -1 : 1;

const compareDueTimes = (first: ActiveMemoryItem, second: ActiveMemoryItem) =>
  first.nextDueAt - second.nextDueAt || compareIds(first, second);

/** One reminder per minute. It fires at the latest due time, so every item is due when it arrives. */
export const listReviewSources = (items: MemoryItem[]): ReminderSource[] => {
  const groups = groupBy(items.filter(isActiveItem), item =>
    Math.floor(item.nextDueAt / MINUTE_MS),
  );
  return Array.from(groups.values(), group => {
    group.sort(compareDueTimes);
    const fireAt = group[group.length - 1].nextDueAt;
    return createSingleSource({ kind: 'review', fireAt, items: group });
  });
};

export const listDueTimes = (items: MemoryItem[]): Instant[] =>
  items.filter(isActiveItem).map(item => item.nextDueAt);

const countTimesBefore = (times: Instant[], limit: Instant): number => {
  let count = 0;
  for (const time of times) {
    count += time < limit ? 1 : 0;
  }
  return count;
};

/** The morning notices, which count the `dueTimes` that have passed by then. */
export const listOverdueSources = (
  dueTimes: Instant[],
  settings: Settings,
  { now, zone }: TimeContext,
): ReminderSource[] => {
  if (dueTimes.length === 0) {
    return [];
  }
  const minute = isQuietMinute(OVERDUE_NOTICE_MINUTE, settings)
    ? settings.quietHours.endMinute
    : OVERDUE_NOTICE_MINUTE;
  const firstDueAt = dueTimes.reduce((first, second) =>
    Math.min(first, second),
  );
  const findNextMorning = (after: Instant) =>
    findNextTimeOfDay(minute, Math.max(after, firstDueAt), zone);
  const lastDay =
    getLocalDay(findNextMorning(now), zone) + OVERDUE_NOTICE_DAY_COUNT - 1;
  const findNextNotice: ReminderSource = after => {
    const fireAt = findNextMorning(after);
    const day = getLocalDay(fireAt, zone);
    if (day > lastDay) {
      return null;
    }
    const itemCount = countTimesBefore(dueTimes, fireAt);
    const isLast = day === lastDay;
    return { kind: 'overdueReviews', fireAt, itemCount, isLast };
  };
  return [findNextNotice];
};

const createExtraReviewSource =
  (countdown: Countdown, items: MemoryItem[], zone: TimeZone): ReminderSource =>
  after => {
    const review = findNextExtraReview(countdown, items, after, zone);
    return (
      review && {
        kind: 'extraReview',
        fireAt: review.dueAt,
        countdown,
        items: review.items,
      }
    );
  };

export const listExtraReviewSources = (
  memoryItems: MemoryItem[],
  countdowns: Countdown[],
  zone: TimeZone,
): ReminderSource[] => {
  const itemsByCountdownId = groupBy(
    memoryItems.filter(item => item.countdownId !== null).sort(compareIds),
    item => item.countdownId,
  );
  return countdowns.flatMap(countdown => {
    const items = itemsByCountdownId.get(countdown.id);
    return items ? createExtraReviewSource(countdown, items, zone) : [];
  });
};
