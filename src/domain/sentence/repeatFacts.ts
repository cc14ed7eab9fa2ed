import type { Weekday } from '../../types/time';
import { SATURDAY, SUNDAY, WEEKDAYS } from '../time/dayNumber';
import type { Duration, Fact } from './phrase';

export const createInterval = (duration: Duration): Fact => ({
  kind: 'interval',
  duration,
});

export const sortWeekdays = (weekdays: Weekday[]): Weekday[] =>
  WEEKDAYS.filter(weekday => weekdays.includes(weekday));

export const createWeekdayRepeat = (weekdays: Weekday[]): Fact => ({
  kind: 'calendar',
  rule: { kind: 'weekdays', weekdays: sortWeekdays(weekdays) },
});

export const createRepeatExcluding = (weekdays: Weekday[]): Fact =>
  createWeekdayRepeat(WEEKDAYS.filter(weekday => !weekdays.includes(weekday)));

/** Expands each `range` token to the weekdays between its neighbours. */
export const expandWeekdayRanges = (tokens: (Weekday | 'range')[]): Weekday[] =>
  tokens.flatMap((token, index) => {
    if (token !== 'range') {
      return [token];
    }
    const first = Number(tokens[index - 1]);
    const dayCount = (Number(tokens[index + 1]) - first + 7) % 7;
    return WEEKDAYS.filter(weekday => (weekday - first + 7) % 7 < dayCount);
  });

export const HOURLY = createInterval({ value: 1, unit: 'hour' });
export const DAILY = createInterval({ value: 1, unit: 'day' });
export const WEEKLY = createInterval({ value: 7, unit: 'day' });
export const FORTNIGHTLY = createInterval({ value: 14, unit: 'day' });
export const MONTHLY = createInterval({ value: 1, unit: 'month' });
export const WEEKENDS = createWeekdayRepeat([SATURDAY, SUNDAY]);
export const WORKDAYS: Fact = { kind: 'calendar', rule: { kind: 'workdays' } };
export const REST_DAYS: Fact = { kind: 'calendar', rule: { kind: 'restDays' } };
