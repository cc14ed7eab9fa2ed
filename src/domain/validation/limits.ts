export type IntegerRange = { min: number; max: number };

/** Maximum lengths, in code points after trimming. */
export const TEXT_LIMITS = {
  countdownTitle: 40,
  note: 500,
  planName: 40,
  title: 60,
} as const;

export const INTEGER_RANGES = {
  cycles: { min: 1, max: 12 },
  dayOfMonth: { min: 1, max: 31 },
  intervalValue: { min: 1, max: 99999 },
  restMin: { min: 1, max: 60 },
  workMin: { min: 1, max: 180 },
} as const satisfies Record<string, IntegerRange>;

/** Stored lists keep only this many of their newest entries. */
export const LOG_LIMITS = {
  diagnostics: 200,
  missedReminders: 100,
  occurrences: 200,
  reviewHistory: 200,
} as const;

/** Times that a user can choose: the years 1900 to 2100. */
export const INPUT_TIME_RANGE: IntegerRange = {
  min: Date.UTC(1900, 0, 1),
  max: Date.UTC(2101, 0, 1) - 1,
};

export const COUNTDOWN_NOTICE_DAYS = [0, 1, 3, 7];
