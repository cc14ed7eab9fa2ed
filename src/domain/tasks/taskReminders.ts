import type { ReminderSource, TaskReminder } from '../../types/reminder';
import type { Task } from '../../types/task';
import type { TimeZone } from '../../types/time';
import { createSingleSource } from '../reminders/singleSource';
import { MINUTE_MS } from '../time/units';
import {
  findNextOpenOccurrence,
  getSnoozeEnd,
  listSnoozes,
} from './occurrenceLog';
import { getMinimumGapMs } from './occurrences';

const FOLLOW_UP_DELAYS_MS = [10, 20, 30].map(minutes => minutes * MINUTE_MS);

/** Delay 0 is the reminder itself. Follow-ups stop short of the next occurrence. */
const listDelays = (task: Task): number[] =>
  task.keepReminding
    ? [0, ...FOLLOW_UP_DELAYS_MS.filter(delay => delay < getMinimumGapMs(task))]
    : [0];

const createOccurrenceSource =
  (task: Task, delayMs: number, zone: TimeZone): ReminderSource =>
  after => {
    const isFollowUp = delayMs > 0;
    const searchAfter = isFollowUp
      ? Math.max(after - delayMs, task.activatedAt)
      : after;
    const occurrenceAt = findNextOpenOccurrence(task, searchAfter, zone);
    if (occurrenceAt === null) {
      return null;
    }
    return {
      kind: 'task',
      fireAt: occurrenceAt + delayMs,
      task,
      occurrenceAt,
      cause: isFollowUp ? 'followUp' : 'due',
    };
  };

const listSnoozeReminders = (task: Task, delayMs: number): TaskReminder[] =>
  listSnoozes(task).map(entry => ({
    kind: 'task',
    fireAt: getSnoozeEnd(entry) + delayMs,
    task,
    occurrenceAt: entry.occurrenceAt,
    cause: delayMs > 0 ? 'followUp' : 'snooze',
  }));

export const listTaskSources = (
  task: Task,
  zone: TimeZone,
): ReminderSource[] => {
  const sources: ReminderSource[] = [];
  if (task.enabled && task.state === 'active') {
    for (const delayMs of listDelays(task)) {
      sources.push(
        createOccurrenceSource(task, delayMs, zone),
        ...listSnoozeReminders(task, delayMs).map(createSingleSource),
      );
    }
  }
  return sources;
};
