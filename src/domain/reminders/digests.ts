import type { DigestReminder, SourceReminder } from '../../types/reminder';
import type { TimeZone } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { getMinimumGapMs } from '../tasks/occurrences';
import { HOUR_MS } from '../time/units';
import { getLocalDay } from '../time/wallTime';
import { compareReminders, isOneOffReminder } from './reminderOrder';

export const DIGEST_COUNT = 3;

const MIN_DIGEST_GAP_MS = 8 * HOUR_MS;

const belongsInDigest = (reminder: SourceReminder): boolean => {
  switch (reminder.kind) {
    case 'task':
      return (
        reminder.cause !== 'followUp' &&
        getMinimumGapMs(reminder.task) >= MIN_DIGEST_GAP_MS
      );
    case 'actionFailed':
    case 'missed':
    case 'overdueReviews':
    case 'phase':
    case 'test':
      return false;
    default:
      return true;
  }
};

/** Covers up to three days of omitted reminders: days with a one-off first, then the nearest. */
export const planDigests = (
  omitted: SourceReminder[],
  zone: TimeZone,
): DigestReminder[] => {
  const remindersByDay = groupBy(omitted.filter(belongsInDigest), reminder =>
    getLocalDay(reminder.fireAt, zone),
  );
  return Array.from(remindersByDay, ([day, reminders]) => ({
    day,
    reminders,
    rank: reminders.some(isOneOffReminder) ? 0 : 1,
  }))
    .sort((first, second) => first.rank - second.rank || first.day - second.day)
    .slice(0, DIGEST_COUNT)
    .sort((first, second) => first.day - second.day)
    .map(({ reminders }) => {
      reminders.sort(compareReminders);
      return { kind: 'digest', fireAt: reminders[0].fireAt, reminders };
    });
};
