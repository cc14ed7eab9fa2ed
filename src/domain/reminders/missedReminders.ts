import type {
  DeliveryLog,
  ReminderSource,
  ReminderSummary,
  SourceReminder,
} from '../../types/reminder';
import type { Instant, TimeContext } from '../../types/time';
import { followsWallClock } from '../tasks/occurrences';
import { LOG_LIMITS } from '../validation/limits';
import { getReminderId, hasReminderKind } from './reminderId';

/** False for the app's own notices, which nobody misses. */
export const isReportable = ({ id }: ReminderSummary): boolean =>
  !hasReminderKind(id, [
    'actionFailed',
    'coverageEnd',
    'missed',
    'overdueReviews',
  ]);

/** True when a later refill moved the coverage notice but could not store the log. */
const isOutdated = (
  { coveredUntil, failed }: DeliveryLog,
  listed: ReminderSummary[],
): boolean =>
  failed.length === 0 &&
  listed.some(
    ({ id, fireAt }) =>
      fireAt > (coveredUntil ?? Infinity) &&
      hasReminderKind(id, ['coverageEnd']),
  );

/** The first reminder of each source that fell due without a slot. */
export const listUncoveredReminders = (
  sources: ReminderSource[],
  listed: ReminderSummary[],
  log: DeliveryLog,
  now: Instant,
): SourceReminder[] => {
  const { coveredUntil, idsPastCoverage } = log;
  if (coveredUntil === null || coveredUntil > now || isOutdated(log, listed)) {
    return [];
  }
  return sources.flatMap(source => {
    let reminder = source(coveredUntil - 1);
    while (reminder && idsPastCoverage.includes(getReminderId(reminder))) {
      reminder = source(reminder.fireAt);
    }
    return reminder && reminder.fireAt <= now ? reminder : [];
  });
};

const followsZone = (reminder: SourceReminder): boolean => {
  if (reminder.kind !== 'task') {
    return 'countdown' in reminder || 'day' in reminder;
  }
  const { task, cause } = reminder;
  return cause === 'due' && task.mode !== 'once' && followsWallClock(task);
};

/** Wall-clock reminders that were pending until eastward travel put their time in the past. */
export const listSkippedReminders = (
  sources: ReminderSource[],
  listed: ReminderSummary[],
  previousZone: DeliveryLog['zone'],
  { now, zone }: TimeContext,
): SourceReminder[] => {
  if (previousZone === null || previousZone.id === zone.id) {
    return [];
  }
  const skippedMs = zone.getOffsetMs(now) - previousZone.offsetMs;
  const skippedTimes = new Set(
    listed
      .filter(({ fireAt }) => fireAt > now && fireAt <= now + skippedMs)
      .map(({ fireAt }) => fireAt - skippedMs),
  );
  return sources
    .flatMap(source => source(now - skippedMs) ?? [])
    .filter(
      reminder => skippedTimes.has(reminder.fireAt) && followsZone(reminder),
    );
};

const getRetentionRank = ({ id }: ReminderSummary): number =>
  hasReminderKind(id, ['review']) ? 1 : 0;

const compareNewestFirst = (first: ReminderSummary, second: ReminderSummary) =>
  second.fireAt - first.fireAt;

/**
 * Adds to the missed list. It keeps the earliest entry per title and drops
 * reviews first, so neither a frequent repeat nor a backlog displaces a task.
 * Times after `now` were recorded before the clock was set back.
 */
export const addMissedReminders = (
  log: DeliveryLog,
  additions: ReminderSummary[],
  now: Instant,
): DeliveryLog => {
  const dismissedUntil = Math.min(log.dismissedUntil, now);
  const newestFirst = [...log.missed, ...additions]
    .filter(({ fireAt }) => fireAt > dismissedUntil && fireAt <= now)
    .sort(compareNewestFirst);
  const earliestByTitle = new Map(
    newestFirst.map(({ id, title, fireAt }) => [title, { id, title, fireAt }]),
  );
  const missed = Array.from(earliestByTitle.values())
    .sort(
      (first, second) =>
        getRetentionRank(first) - getRetentionRank(second) ||
        compareNewestFirst(first, second),
    )
    .slice(0, LOG_LIMITS.missedReminders)
    .sort(compareNewestFirst);
  return { ...log, missed, dismissedUntil };
};
