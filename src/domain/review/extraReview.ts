import type { Countdown } from '../../types/countdown';
import type { MemoryItem } from '../../types/memoryItem';
import type {
  Instant,
  MinuteOfDay,
  TimeContext,
  TimeZone,
} from '../../types/time';
import { findNextCountdownDay } from '../countdown/countdownDate';
import { findNextNotice } from '../reminders/dateSources';
import { MINUTE_MS } from '../time/units';
import { getInstantAt, getLocalDay } from '../time/wallTime';
import { findLastReviewAt } from './curve';

/** When the extra review falls due on the eve of a countdown's date. */
export const EXTRA_REVIEW_MINUTE: MinuteOfDay = 20 * 60;

export type ReviewContext = TimeContext & {
  countdownsById: ReadonlyMap<string, Countdown>;
};

/** The extra review that is due at `dueAt` can be done early, from this instant. */
export const getEveStart = (dueAt: Instant): Instant =>
  dueAt - EXTRA_REVIEW_MINUTE * MINUTE_MS;

/** Starting or reviewing an item after `dueAt` replaces its extra review. */
const needsExtraReview = (item: MemoryItem, dueAt: Instant): boolean =>
  item.startAt < dueAt &&
  (findLastReviewAt(item) ?? -Infinity) < dueAt &&
  (item.extraReviewedAt ?? -Infinity) < getEveStart(dueAt);

/** The first extra review due after `after`, with those of `tiedItems` that need it. */
export const findNextExtraReview = (
  countdown: Countdown,
  tiedItems: MemoryItem[],
  after: Instant,
  zone: TimeZone,
): { dueAt: Instant; items: MemoryItem[] } | null => {
  const notice = findNextNotice(
    fromDay => findNextCountdownDay(countdown, fromDay),
    { daysBefore: 1, minute: EXTRA_REVIEW_MINUTE, zone },
    after,
  );
  if (!notice) {
    return null;
  }
  const dueAt = notice.fireAt;
  const items = tiedItems.filter(item => needsExtraReview(item, dueAt));
  return items.length > 0
    ? { dueAt, items }
    : findNextExtraReview(countdown, tiedItems, dueAt, zone);
};

/** Undefined when `item` has no countdown or its countdown was deleted. */
export const findTiedCountdown = (
  { countdownId }: Pick<MemoryItem, 'countdownId'>,
  { countdownsById }: ReviewContext,
): Countdown | undefined =>
  countdownId === null ? undefined : countdownsById.get(countdownId);

/** A missed extra review stays due until the countdown's day ends. */
export const findExtraDueAt = (
  item: MemoryItem,
  context: ReviewContext,
): Instant | null => {
  const countdown = findTiedCountdown(item, context);
  if (!countdown) {
    return null;
  }
  const { now, zone } = context;
  const yesterdayStart = getInstantAt(getLocalDay(now, zone) - 1, 0, zone);
  const review = findNextExtraReview(countdown, [item], yesterdayStart, zone);
  return review?.dueAt ?? null;
};
