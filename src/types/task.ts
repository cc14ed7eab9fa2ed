import type { DailyWindow, Instant, Weekday } from './time';

export type IntervalUnit = 'min' | 'hour' | 'day';

export type CalendarRule =
  | { kind: 'workdays' }
  | { kind: 'restDays' }
  | { kind: 'weekdays'; weekdays: Weekday[] }
  | { kind: 'monthly'; dayOfMonth: number };

export type OnceSchedule = { mode: 'once'; at: Instant };

/**
 * The UTC offsets are those in force where the start and end were chosen.
 * They recover the wall-clock times that day and calendar repeats keep.
 */
export type RepeatRange = {
  startAt: Instant;
  startOffsetMin: number;
  endAt: Instant | null;
  endOffsetMin: number;
};

export type IntervalSchedule = RepeatRange & {
  mode: 'interval';
  intervalValue: number;
  intervalUnit: IntervalUnit;
  /** Occurrences outside these hours are omitted. Both ends are inclusive. */
  dailyWindow: DailyWindow | null;
};

export type CalendarSchedule = RepeatRange & {
  mode: 'calendar';
  calendarRule: CalendarRule;
};

export type RepeatSchedule = IntervalSchedule | CalendarSchedule;

export type TaskSchedule = OnceSchedule | RepeatSchedule;

export type OccurrenceOutcome = 'done' | 'skipped' | 'snoozed';

export type OccurrenceEntry = {
  occurrenceAt: Instant;
  outcome: OccurrenceOutcome;
  recordedAt: Instant;
};

export type Task = TaskSchedule & {
  id: string;
  title: string;
  note: string;
  enabled: boolean;
  state: 'active' | 'done';
  keepReminding: boolean;
  /** When the schedule took effect. Earlier occurrences were never due. */
  activatedAt: Instant;
  /** One entry per occurrence, ordered by `recordedAt`, bounded in length. */
  occurrenceLog: OccurrenceEntry[];
};
