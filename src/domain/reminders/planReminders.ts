import TinyQueue from 'tinyqueue';
import type {
  PlannedReminder,
  ReminderSource,
  SourceReminder,
} from '../../types/reminder';
import type { Instant, TimeContext } from '../../types/time';
import { DIGEST_COUNT, planDigests } from './digests';
import { compareReminders } from './reminderOrder';

/** The most pending notifications that the system keeps. */
export const SYSTEM_SLOT_COUNT = 64;

/** One slot announces the end of coverage, and the others hold digests. */
const RESERVED_SLOT_COUNT = 1 + DIGEST_COUNT;

export type ReminderPlan = {
  /** Nearest first. */
  reminders: PlannedReminder[];
  /** Null when every reminder fits. */
  firstOmitted: SourceReminder | null;
};

type Cursor = { source: ReminderSource; reminder: SourceReminder };

/**
 * Picks the nearest reminders for `slotCount` slots. When any is omitted, it
 * adds digests of those that matter most and leaves one slot for the notice.
 */
export const planReminders = (
  sources: ReminderSource[],
  { now, zone }: TimeContext,
  slotCount = SYSTEM_SLOT_COUNT,
): ReminderPlan => {
  const queue = new TinyQueue<Cursor>([], (first, second) =>
    compareReminders(first.reminder, second.reminder),
  );
  const enqueueNext = (source: ReminderSource, after: Instant) => {
    const reminder = source(after);
    if (reminder) {
      queue.push({ source, reminder });
    }
  };
  sources.forEach(source => enqueueNext(source, now));

  const nearest: PlannedReminder[] = [];
  while (nearest.length < slotCount - RESERVED_SLOT_COUNT) {
    const cursor = queue.pop();
    if (!cursor) {
      break;
    }
    nearest.push(cursor.reminder);
    enqueueNext(cursor.source, cursor.reminder.fireAt);
  }

  const omitted = queue.data.map(cursor => cursor.reminder);
  return {
    reminders: nearest
      .concat(planDigests(omitted, zone))
      .slice(0, Math.max(0, slotCount - 1)),
    firstOmitted: queue.peek()?.reminder ?? null,
  };
};
