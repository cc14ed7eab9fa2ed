/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A local date and time, encoded as the epoch milliseconds of the same fields in UTC. */
export type WallTime = number;

/** Days since 1970-01-01. */
export type DayNumber = number;

/** A Gregorian date as `YYYY-MM-DD`. */
export type IsoDate = string;

/** Minutes since local midnight, 0 to 1439. */
export type MinuteOfDay = number;

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Gregorian date fields; `month` is 1 to 12. */
export type DateParts = { year: number; month: number; day: number };

export type LunarDate = DateParts & { isLeapMonth: boolean };

/** Hours of a day. An `endMinute` before `startMinute` crosses midnight. */
export type DailyWindow = { startMinute: MinuteOfDay; endMinute: MinuteOfDay };

export type TimeZone = {
  /** IANA name, such as `Asia/Shanghai`. */
  id: string;
  /** Local time minus UTC at `instant`. */
  getOffsetMs: (instant: Instant) => number;
};

/** The clock reading that a rule takes as an argument. */
export type TimeContext = { now: Instant; zone: TimeZone };
