import type { DayNumber } from './time';

export const HOLIDAY_IDS = [
  'newYear',
  'springFestival',
  'qingming',
  'labourDay',
  'dragonBoat',
  'midAutumn',
  'nationalDay',
  'victoryDay',
] as const;

export type HolidayId = (typeof HOLIDAY_IDS)[number];

/** Both ends are inclusive. */
export type DayRange = { start: DayNumber; end: DayNumber };

/** Consecutive days off (休) and the weekend days worked in exchange (班). */
export type HolidayPeriod = DayRange & {
  holidays: HolidayId[];
  makeUpDays: DayNumber[];
  /** The year of the State Council notice; a period can start before it. */
  noticeYear: number;
  noticeNumber: string | null;
};

/**
 * `rule`: follows from the standing national rule and the published days off.
 * `reported`: the dates were announced. `epidemic`: the 2020 waiver, which
 * covered all vehicles and belongs to no holiday.
 */
export const TOLL_FREE_BASES = ['rule', 'reported', 'epidemic'] as const;

export type TollFreePeriod = DayRange & {
  holidays: HolidayId[];
  basis: (typeof TOLL_FREE_BASES)[number];
};

export const MISSING_SCHEDULES = ['beforeData', 'unpublished'] as const;

export type MissingSchedule = (typeof MISSING_SCHEDULES)[number];

export type ScheduleCoverage = 'published' | MissingSchedule;

/** `normal` is a published day that is neither 休 nor 班, weekends included. */
export type DayStatus = 'off' | 'makeUp' | 'normal' | MissingSchedule;
