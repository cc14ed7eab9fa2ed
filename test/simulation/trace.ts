import type { PendingReminder } from '../../src/services/reminders/ReminderScheduler';
import type { ExpectedReminder } from './Oracle';

/** Without the exact-alarm permission, the stand-in delivers up to this late. */
export const MAX_INEXACT_DELAY_MS = 15 * 60_000;

export type Opening = {
  openedAt: number;
  closedAt: number;
  /** What the app listed under "Missed reminders". */
  missed: { title: string; fireAt: number }[];
  showedSchedulingBanner: boolean;
  /** True when the window was full and every future alarm was live on leaving. */
  isRestored: boolean;
  isDuringOutage: boolean;
};

/** A period in which the phone had no alarms, or accepted no new ones. */
export type FaultPeriod = {
  kind: 'noAlarms' | 'outage';
  from: number;
  until: number;
};

/** Everything that the user of one run was due and saw. */
export type Trace = {
  startedAt: number;
  endedAt: number;
  expected: ExpectedReminder[];
  /** When each deleted record was deleted, by title. */
  deletionTimes: Map<string, number>;
  notifications: PendingReminder[];
  openings: Opening[];
  faultPeriods: FaultPeriod[];
  /** Alarms are inexact from this time on. */
  inexactFrom: number;
  overCapRequestCount: number;
};
