import type { Instant, IsoDate } from './time';

export type CalendarSystem = 'gregorian' | 'lunar';

export type Countdown = {
  id: string;
  title: string;
  /** Always Gregorian. A lunar countdown repeats on this day's lunar date. */
  targetDate: IsoDate;
  repeatYearly: boolean;
  calendar: CalendarSystem;
  /** Days before the date on which a notice fires; 0 is the day itself. */
  noticeDays: number[];
  createdAt: Instant;
};
