import type { Countdown } from './countdown';
import type { MemoryItem } from './memoryItem';
import type { PlanSettings, TimedPhase } from './special';
import type { Task } from './task';
import type { DayNumber, Instant } from './time';

export type TaskReminder = {
  kind: 'task';
  fireAt: Instant;
  task: Task;
  occurrenceAt: Instant;
  cause: 'due' | 'snooze' | 'followUp';
};

export type ReviewReminder = {
  kind: 'review';
  fireAt: Instant;
  items: MemoryItem[];
};

export type ExtraReviewReminder = {
  kind: 'extraReview';
  fireAt: Instant;
  countdown: Countdown;
  items: MemoryItem[];
};

export type OverdueReviewsReminder = {
  kind: 'overdueReviews';
  fireAt: Instant;
  itemCount: number;
  /** True for the last morning notice that is scheduled ahead. */
  isLast: boolean;
};

export type PhaseReminder = {
  kind: 'phase';
  fireAt: Instant;
  plan: PlanSettings;
  /** The phase that begins at `fireAt`. */
  phase: TimedPhase | 'finished';
  cycleIndex: number;
};

export type CountdownReminder = {
  kind: 'countdown';
  fireAt: Instant;
  countdown: Countdown;
  daysLeft: number;
};

export type HolidayReminder = {
  kind: 'makeUpDay' | 'tollFreeStart' | 'tollFreeEnd';
  fireAt: Instant;
  day: DayNumber;
};

/** A notification that no stored record backs. */
export type TransientReminder = {
  kind: 'test' | 'actionFailed';
  fireAt: Instant;
};

/** Names the reminders that a refill in the background found to be missed. */
export type MissedNotice = {
  kind: 'missed';
  fireAt: Instant;
  titles: string[];
};

/** A reminder that follows directly from a record or a setting. */
export type SourceReminder =
  | TaskReminder
  | ReviewReminder
  | ExtraReviewReminder
  | OverdueReviewsReminder
  | PhaseReminder
  | CountdownReminder
  | HolidayReminder
  | TransientReminder
  | MissedNotice;

/** One notification that names a day's unscheduled reminders. */
export type DigestReminder = {
  kind: 'digest';
  fireAt: Instant;
  reminders: SourceReminder[];
};

export type PlannedReminder =
  SourceReminder | DigestReminder | { kind: 'coverageEnd'; fireAt: Instant };

/** Returns the first reminder of a series that fires strictly after `after`. */
export type ReminderSource = (after: Instant) => SourceReminder | null;

export type ReminderSummary = { id: string; title: string; fireAt: Instant };

/** What a later launch needs in order to tell which reminders did not arrive. */
export type DeliveryLog = {
  /** The time of the first reminder that did not fit under the system's cap. */
  coveredUntil: Instant | null;
  /** The reminders at or after `coveredUntil` that are scheduled nevertheless. */
  idsPastCoverage: string[];
  /** The zone that the pending reminders were planned in. Null when there are none. */
  zone: { id: string; offsetMs: number } | null;
  /** Reminders that the system refused to schedule. */
  failed: ReminderSummary[];
  missed: ReminderSummary[];
  /** Reminders up to this time were already shown as missed and dismissed. */
  dismissedUntil: Instant;
};
