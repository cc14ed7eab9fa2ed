import type { Task } from '../../types/task';
import type { Instant, TimeContext } from '../../types/time';
import { getInstantAt, getLocalDay } from '../time/wallTime';
import {
  findNextOpenOccurrence,
  findOccurrenceEntry,
  getSnoozeEnd,
  listPastOccurrences,
  listSnoozes,
} from './occurrenceLog';
import { listTaskSources } from './taskReminders';

export type TaskStatus =
  | { kind: 'overdue' | 'upcoming' | 'snoozed'; dueAt: Instant }
  | { kind: 'disabled' | 'done'; dueAt: null };

export type TaskWithStatus = { task: Task; status: TaskStatus };

const hasFutureOccurrence = (task: Task, { now, zone }: TimeContext): boolean =>
  findNextOpenOccurrence(task, now, zone) !== null;

/**
 * A series is done once its last reminder has fired. This is derived and not
 * stored, so a clock that is briefly wrong cannot end a series for good.
 */
export const isTaskDone = (task: Task, time: TimeContext): boolean =>
  task.state === 'done' ||
  (task.mode !== 'once' &&
    !hasFutureOccurrence(task, time) &&
    listTaskSources(task, time.zone).every(source => !source(time.now)));

const findNextSnoozeEnd = (task: Task, now: Instant): Instant =>
  Math.min(
    ...listSnoozes(task)
      .map(getSnoozeEnd)
      .filter(snoozeEnd => snoozeEnd > now),
  );

/** The most recent occurrence that fell due, if the user has not responded to it. */
export const findUnconfirmedOccurrence = (
  task: Task,
  time: TimeContext,
): Instant | null => {
  const [occurrenceAt] = listPastOccurrences(task, 1, time);
  return occurrenceAt === undefined || findOccurrenceEntry(task, occurrenceAt)
    ? null
    : occurrenceAt;
};

export const getTaskStatus = (task: Task, time: TimeContext): TaskStatus => {
  if (isTaskDone(task, time)) {
    return { kind: 'done', dueAt: null };
  }
  if (!task.enabled) {
    return { kind: 'disabled', dueAt: null };
  }
  const nextAt = findNextOpenOccurrence(task, time.now, time.zone) ?? Infinity;
  const snoozeEnd = findNextSnoozeEnd(task, time.now);
  if (snoozeEnd < nextAt) {
    return { kind: 'snoozed', dueAt: snoozeEnd };
  }
  if (nextAt !== Infinity) {
    return { kind: 'upcoming', dueAt: nextAt };
  }
  const [lastAt = time.now] = listPastOccurrences(task, 1, time);
  return { kind: 'overdue', dueAt: lastAt };
};

/** Orders by due time, which puts overdue tasks first and disabled ones last. */
export const listTasksByDueTime = (
  tasks: Task[],
  time: TimeContext,
): TaskWithStatus[] =>
  tasks
    .map(task => ({ task, status: getTaskStatus(task, time) }))
    .sort(
      (first, second) =>
        (first.status.dueAt ?? Number.MAX_SAFE_INTEGER) -
          (second.status.dueAt ?? Number.MAX_SAFE_INTEGER) ||
        second.task.activatedAt - first.task.activatedAt,
    );

/**
 * The overdue tasks, the repeats whose last reminder today is unconfirmed and
 * the tasks that fall due before midnight, earliest first.
 */
export const listTasksDueToday = (
  entries: TaskWithStatus[],
  time: TimeContext,
): TaskWithStatus[] => {
  const today = getLocalDay(time.now, time.zone);
  const dayStart = getInstantAt(today, 0, time.zone);
  const dayEnd = getInstantAt(today + 1, 0, time.zone);

  const getDueTime = ({ task, status: { dueAt } }: TaskWithStatus) => {
    if (dueAt === null || dueAt < dayEnd) {
      return dueAt ?? Infinity;
    }
    const unconfirmedAt = findUnconfirmedOccurrence(task, time) ?? -Infinity;
    return unconfirmedAt >= dayStart ? unconfirmedAt : dueAt;
  };

  return entries
    .map(entry => ({ entry, dueAt: getDueTime(entry) }))
    .filter(({ dueAt }) => dueAt < dayEnd)
    .sort((first, second) => first.dueAt - second.dueAt)
    .map(({ entry }) => entry);
};

/** Makes a completed task active again. A one-off forgets that it was settled. */
export const reopenTask = (task: Task, now: Instant): Task => ({
  ...task,
  state: 'active',
  activatedAt: now,
  occurrenceLog: task.mode === 'once' ? [] : task.occurrenceLog,
});
