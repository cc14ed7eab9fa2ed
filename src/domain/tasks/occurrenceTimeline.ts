import type { OccurrenceEntry, Task } from '../../types/task';
import type { Instant, TimeContext } from '../../types/time';
import {
  findNextOpenOccurrence,
  findOccurrenceEntry,
  isSettled,
  listPastOccurrences,
} from './occurrenceLog';

export type TimelineOccurrence = {
  occurrenceAt: Instant;
  entry: OccurrenceEntry | undefined;
  isPast: boolean;
};

/**
 * The next open occurrence, the logged ones and the recent unconfirmed ones,
 * newest first. A task that is switched off or completed lists only its log.
 */
export const listOccurrenceTimeline = (
  task: Task,
  maxCount: number,
  time: TimeContext,
): TimelineOccurrence[] => {
  const times = task.occurrenceLog.map(entry => entry.occurrenceAt);
  if (task.enabled && task.state === 'active') {
    const nextAt = findNextOpenOccurrence(task, time.now, time.zone);
    times.push(...listPastOccurrences(task, maxCount, time));
    if (nextAt !== null) {
      times.push(nextAt);
    }
  }
  const loggedTimes = times.map(
    occurrenceAt =>
      findOccurrenceEntry(task, occurrenceAt)?.occurrenceAt ?? occurrenceAt,
  );
  return Array.from(new Set(loggedTimes))
    .sort((first, second) => second - first)
    .slice(0, maxCount)
    .map(occurrenceAt => ({
      occurrenceAt,
      entry: findOccurrenceEntry(task, occurrenceAt),
      isPast: occurrenceAt <= time.now,
    }));
};

/** The occurrence to act on first: the latest past one until it is settled, then the next. */
export const findCurrentOccurrence = (
  timeline: TimelineOccurrence[],
): TimelineOccurrence | undefined => {
  const latestPast = timeline.find(({ isPast }) => isPast);
  return latestPast && !isSettled(latestPast.entry)
    ? latestPast
    : timeline.find(({ isPast, entry }) => !isPast && !isSettled(entry));
};
