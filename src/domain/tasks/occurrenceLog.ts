import type {
  OccurrenceEntry,
  OccurrenceOutcome,
  Task,
} from '../../types/task';
import type { Instant, TimeContext, TimeZone } from '../../types/time';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { LOG_LIMITS } from '../validation/limits';
import {
  findNextOccurrence,
  followsWallClock,
  listLastOccurrences,
} from './occurrences';

const SNOOZE_MINUTES = 10;

/** Half of the shortest day, so an entry matches at most one. */
const MAX_TRAVEL_SHIFT_MS = 11.5 * HOUR_MS;

/** Travel moves the occurrences of a wall-clock repeat, and their entries still apply. */
const isEntryFor = (
  task: Task,
  entry: OccurrenceEntry,
  occurrenceAt: Instant,
): boolean =>
  entry.occurrenceAt === occurrenceAt ||
  (Math.abs(entry.occurrenceAt - occurrenceAt) < MAX_TRAVEL_SHIFT_MS &&
    entry.occurrenceAt > task.activatedAt &&
    task.mode !== 'once' &&
    followsWallClock(task));

export const findOccurrenceEntry = (
  task: Task,
  occurrenceAt: Instant,
): OccurrenceEntry | undefined =>
  task.occurrenceLog.find(entry => isEntryFor(task, entry, occurrenceAt));

export const isSettled = (entry: OccurrenceEntry | undefined): boolean =>
  entry !== undefined && entry.outcome !== 'snoozed';

export const listSnoozes = (task: Task): OccurrenceEntry[] =>
  task.occurrenceLog.filter(entry => entry.outcome === 'snoozed');

export const getSnoozeEnd = (entry: OccurrenceEntry): Instant =>
  Math.max(entry.recordedAt, entry.occurrenceAt) + SNOOZE_MINUTES * MINUTE_MS;

/** The first occurrence after `after` that is not done, skipped or snoozed. */
export const findNextOpenOccurrence = (
  task: Task,
  after: Instant,
  zone: TimeZone,
): Instant | null => {
  let occurrenceAt = findNextOccurrence(task, after, zone);
  while (occurrenceAt !== null && findOccurrenceEntry(task, occurrenceAt)) {
    occurrenceAt = findNextOccurrence(task, occurrenceAt, zone);
  }
  return occurrenceAt;
};

/** The latest occurrences that have fallen due since the schedule took effect, oldest first. */
export const listPastOccurrences = (
  task: Task,
  maxCount: number,
  { now, zone }: TimeContext,
): Instant[] => {
  if (task.mode === 'once') {
    return task.at <= now ? [task.at] : [];
  }
  const query = { after: task.activatedAt, until: now, maxCount };
  return listLastOccurrences(task, query, zone);
};

/** Logs an outcome. Settling the only occurrence of a one-off completes the task. */
export const recordOccurrence = (
  task: Task,
  occurrenceAt: Instant,
  outcome: OccurrenceOutcome,
  now: Instant,
): Task => {
  const entry = { occurrenceAt, outcome, recordedAt: now };
  const otherEntries = task.occurrenceLog.filter(
    other => !isEntryFor(task, other, occurrenceAt),
  );
  return {
    ...task,
    state: task.mode === 'once' && isSettled(entry) ? 'done' : task.state,
    occurrenceLog: [...otherEntries, entry].slice(-LOG_LIMITS.occurrences),
  };
};

/**
 * False when a button on the notification that fired at `notifiedAt` no longer
 * applies: it was already pressed, or the task has changed since.
 */
export const acceptsNotificationAction = (
  task: Task,
  occurrenceAt: Instant,
  notifiedAt: Instant,
): boolean => {
  const entry = findOccurrenceEntry(task, occurrenceAt);
  const isRescheduled = task.mode === 'once' && task.at !== occurrenceAt;
  if (task.state === 'done' || isRescheduled || isSettled(entry)) {
    return false;
  }
  return entry === undefined || notifiedAt >= getSnoozeEnd(entry);
};
