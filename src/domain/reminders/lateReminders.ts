import type { ReminderSource, ReminderSummary } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getReminderId, hasReminderKind } from './reminderId';

/** Android can deliver an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** With the app open, a reminder is reported as soon as it is this late. */
export const FOREGROUND_DELAY_MS = MINUTE_MS;

/** Reported reminders may be dead, so they keep at most half of the slots. */
const MAX_KEPT_UNDELIVERED_COUNT = 30;

/** What the system lists as pending at the start of a refill. */
export type PendingSnapshot = {
  listed: ReminderSummary[];
  now: Instant;
  isForeground: boolean;
};

/** Listed reminders that should have fired by now: the system dropped or delayed their alarms. */
export const listUndeliveredReminders = ({
  listed,
  now,
  isForeground,
}: PendingSnapshot): ReminderSummary[] => {
  const delayMs = isForeground ? FOREGROUND_DELAY_MS : MAX_DELIVERY_DELAY_MS;
  return listed.filter(({ fireAt }) => fireAt <= now - delayMs);
};

const collectDueIds = (
  sources: ReminderSource[],
  from: Instant,
  until: Instant,
): Set<string> => {
  const ids = new Set<string>();
  for (const source of sources) {
    let reminder = source(from - 1);
    while (reminder && reminder.fireAt <= until) {
      ids.add(getReminderId(reminder));
      reminder = source(reminder.fireAt);
    }
  }
  return ids;
};

/** The listed reminders whose time has just passed and that still apply. */
const listLateReminders = (
  { listed, now }: PendingSnapshot,
  sources: ReminderSource[],
): ReminderSummary[] => {
  const candidates = listed.filter(
    ({ fireAt }) => fireAt <= now && fireAt > now - MAX_DELIVERY_DELAY_MS,
  );
  if (candidates.length === 0) {
    return [];
  }
  const earliestAt = Math.min(...candidates.map(({ fireAt }) => fireAt));
  const dueIds = collectDueIds(sources, earliestAt, now);
  // No source yields these kinds once they are due: a run has left the phase by then.
  return candidates.filter(
    ({ id }) =>
      dueIds.has(id) ||
      hasReminderKind(id, ['actionFailed', 'coverageEnd', 'missed', 'phase']),
  );
};

/**
 * The ids of listed reminders that a refill must not cancel although they are
 * not in its plan: those that may only be late, and a pending missed notice.
 */
export const listKeptIds = (
  snapshot: PendingSnapshot,
  sources: ReminderSource[],
): string[] => {
  const late = listLateReminders(snapshot, sources);
  const undelivered = listUndeliveredReminders(snapshot);
  return [
    ...late.filter(reminder => !undelivered.includes(reminder)),
    ...late
      .filter(reminder => undelivered.includes(reminder))
      .sort((first, second) => second.fireAt - first.fireAt)
      .slice(0, MAX_KEPT_UNDELIVERED_COUNT),
    ...snapshot.listed.filter(
      ({ id, fireAt }) =>
        fireAt > snapshot.now && hasReminderKind(id, ['missed']),
    ),
  ].map(reminder => reminder.id);
};
