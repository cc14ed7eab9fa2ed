import type { Countdown } from '../../types/countdown';
import type { DayRange } from '../../types/holiday';
import type { Task } from '../../types/task';
import type { DayNumber, Instant, TimeZone } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { listCountdownDays } from '../countdown/countdownDate';
import { getInstantAt, getLocalDay } from '../time/wallTime';

/** One of the user's records on a calendar day. */
export type DayEntry = { id: string; title: string; day: DayNumber } & (
  { kind: 'countdown' } | { kind: 'task'; at: Instant }
);

const listCountdownEntries = (
  countdowns: Countdown[],
  range: DayRange,
): DayEntry[] =>
  countdowns.flatMap(countdown =>
    listCountdownDays(countdown, range).map(day => ({
      kind: 'countdown',
      id: countdown.id,
      title: countdown.title,
      day,
    })),
  );

const listOneOffEntries = (
  tasks: Task[],
  range: DayRange,
  zone: TimeZone,
): DayEntry[] => {
  const startAt = getInstantAt(range.start, 0, zone);
  const endAt = getInstantAt(range.end + 1, 0, zone);
  return tasks
    .filter(task => task.mode === 'once')
    .filter(
      ({ state, at }) => state === 'active' && at >= startAt && at < endAt,
    )
    .sort((first, second) => first.at - second.at)
    .map(({ id, title, at }) => ({
      kind: 'task',
      id,
      title,
      at,
      day: getLocalDay(at, zone),
    }));
};

/** Each day's countdowns, then its active one-off tasks in time order. */
export const groupEntriesByDay = (
  countdowns: Countdown[],
  tasks: Task[],
  range: DayRange,
  zone: TimeZone,
): Map<DayNumber, DayEntry[]> =>
  groupBy(
    [
      ...listCountdownEntries(countdowns, range),
      ...listOneOffEntries(tasks, range, zone),
    ],
    entry => entry.day,
  );
