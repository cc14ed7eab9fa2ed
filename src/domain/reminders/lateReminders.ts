import type {
  DeliveryLog,
  ReminderSource,
  ReminderSummary,
  SourceReminder,
} from '../../types/reminder';
import type { Instant } from '../../types/time';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { LOG_LIMITS } from '../validation/limits';
import { getReminderId, hasReminderKind } from './reminderId';

/** Android can deliver an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** With the app open, a reminder is reported as soon as it is this late. */
const FOREGROUND_DELAY_MS = MINUTE_MS;

type ListedReminder = ReminderSummary & { id: string };

/**
 * The listed reminders whose time has just passed and that the records still
 * call for. The system may only be late with them, so a refill keeps them.
 */
export const listLateReminders = (
  listed: ListedReminder[],
  sources: ReminderSource[],
  now: Instant,
): ListedReminder[] => {
  const candidates = listed.filter(
    ({ fireAt }) => fireAt <= now && fireAt > now - MAX_DELIVERY_DELAY_MS,
  );
  if (candidates.length === 0) {
    return [];
  }
  const earliestAt = Math.min(...candidates.map(({ fireAt }) => fireAt));
  const expectedIds = new Set<string>();
  for (const source of sources) {
    let reminder = source(earliestAt - 1);
    while (reminder && reminder.fireAt <= now) {
      expectedIds.add(getReminderId(reminder));
      reminder = source(reminder.fireAt);
    }
  }
  return candidates.filter(
    ({ id }) =>
      expectedIds.has(id) || hasReminderKind(id, ['coverageEnd', 'digest']),
  );
};

/** Listed reminders that should have fired by now: the system dropped or delayed their alarms. */
export const listUndeliveredReminders = (
  listed: ListedReminder[],
  now: Instant,
  isForeground: boolean,
): ListedReminder[] => {
  const delayMs = isForeground ? FOREGROUND_DELAY_MS : MAX_DELIVERY_DELAY_MS;
  return listed.filter(
    ({ id, fireAt }) =>
      fireAt <= now - delayMs &&
      !hasReminderKind(id, ['coverageEnd', 'digest', 'overdueReviews']),
  );
};

/** The first reminder of each source that fell due after the scheduled ones ran out. */
export const listUncoveredReminders = (
  sources: ReminderSource[],
  coveredUntil: Instant | null,
  now: Instant,
): SourceReminder[] => {
  if (coveredUntil === null || coveredUntil > now) {
    return [];
  }
  return sources
    .flatMap(source => source(coveredUntil - 1) ?? [])
    .filter(({ kind, fireAt }) => fireAt <= now && kind !== 'overdueReviews');
};

/** Keeps the latest entry per title, so a frequent repeat cannot displace the others. */
export const mergeMissedReminders = (
  log: DeliveryLog,
  additions: ReminderSummary[],
): ReminderSummary[] => {
  const oldestFirst = [...log.missed, ...additions]
    .filter(({ fireAt }) => fireAt > log.dismissedUntil)
    .sort((first, second) => first.fireAt - second.fireAt);
  const latestByTitle = new Map(
    oldestFirst.map(({ title, fireAt }) => [title, { title, fireAt }]),
  );
  return Array.from(latestByTitle.values())
    .sort((first, second) => second.fireAt - first.fireAt)
    .slice(0, LOG_LIMITS.missedReminders);
};
