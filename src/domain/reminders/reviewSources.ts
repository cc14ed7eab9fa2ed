import type { Countdown } from '../../types/countdown';
import type { MemoryItem } from '../../types/memoryItem';
import type { ReminderSource } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import type { MinuteOfDay, TimeContext, TimeZone } from '../../types/time';
import type { LaunchData } from '../../types/userData';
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

const compareDueTimes = (first: ActiveMemoryItem, second: ActiveMemoryItem) =>
  first.nextDueAt - second.nextDueAt || (first.id < second.id ? -1 : 1);

/** A group fires at its latest due time, so every item is due when it arrives. */
const listDueSources = (items: ActiveMemoryItem[]): ReminderSource[] => {
  const groups = groupBy(items, item => Math.floor(item.nextDueAt / MINUTE_MS));
  return Array.from(groups.values(), group => {
    group.sort(compareDueTimes);
    const fireAt = group[group.length - 1].nextDueAt;
    return createSingleSource({ kind: 'review', fireAt, items: group });
  });
};

const createOverdueSource = (
  items: ActiveMemoryItem[],
  settings: Settings,
  { now, zone }: TimeContext,
): ReminderSource => {
  const minute = isQuietMinute(OVERDUE_NOTICE_MINUTE, settings)
    ? settings.quietHours.endMinute
    : OVERDUE_NOTICE_MINUTE;
  const firstDueAt = items.reduce(
    (earliest, item) => Math.min(earliest, item.nextDueAt),
    Infinity,
  );
  const findNextMorning = (after: number) =>
    findNextTimeOfDay(minute, Math.max(after, firstDueAt), zone);
  const lastDay =
    getLocalDay(findNextMorning(now), zone) + OVERDUE_NOTICE_DAY_COUNT - 1;
  return after => {
    const fireAt = findNextMorning(after);
    const day = getLocalDay(fireAt, zone);
    if (day > lastDay) {
      return null;
    }
    const itemCount = items.filter(item => item.nextDueAt < fireAt).length;
    const isLast = day === lastDay;
    return { kind: 'overdueReviews', fireAt, itemCount, isLast };
  };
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

const listExtraReviewSources = (
  { memoryItems, countdowns }: LaunchData,
  zone: TimeZone,
): ReminderSource[] => {
  const itemsByCountdownId = groupBy(
    memoryItems.filter(item => item.countdownId !== null),
    item => item.countdownId,
  );
  return countdowns.flatMap(countdown => {
    const items = itemsByCountdownId.get(countdown.id);
    return items ? createExtraReviewSource(countdown, items, zone) : [];
  });
};

export const listReviewSources = (
  data: LaunchData,
  time: TimeContext,
): ReminderSource[] => {
  const activeItems = data.memoryItems.filter(isActiveItem);
  const sources = listDueSources(activeItems).concat(
    listExtraReviewSources(data, time.zone),
  );
  if (activeItems.length > 0) {
    sources.push(createOverdueSource(activeItems, data.settings, time));
  }
  return sources;
};
