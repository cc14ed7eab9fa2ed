import type { FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type {
  CalendarRule,
  IntervalUnit,
  RepeatRange,
  TaskSchedule,
} from '../../types/task';
import type {
  DailyWindow,
  TimeContext,
  TimeZone,
  WallTime,
  Weekday,
} from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { floorToMinute, MINUTE_MS } from '../time/units';
import { toInstant, toWallTime } from '../time/wallTime';
import {
  hasFieldErrors,
  parseInteger,
  validateWallTime,
} from '../validation/fields';
import { INTEGER_RANGES } from '../validation/limits';
import {
  findNextOccurrence,
  followsWallClock,
  getWallEnd,
  getWallStart,
  INTERVAL_UNIT_MS,
} from './occurrences';

export const MIN_INTERVAL_MS = 5 * MINUTE_MS;

export type RepeatKind = 'interval' | CalendarRule['kind'];

/** A schedule as the editor holds it. Fields of other modes keep their values. */
export type ScheduleDraft = {
  isRepeating: boolean;
  repeatKind: RepeatKind;
  /** The time of a one-off, or the start of a repeat. */
  start: WallTime | null;
  end: WallTime | null;
  intervalText: string;
  intervalUnit: IntervalUnit;
  dailyWindow: DailyWindow | null;
  weekdays: Weekday[];
  dayOfMonthText: string;
};

type ScheduleResult = Result<TaskSchedule, FieldErrors>;

export const EMPTY_SCHEDULE_DRAFT: ScheduleDraft = {
  isRepeating: false,
  repeatKind: 'interval',
  start: null,
  end: null,
  intervalText: '1',
  intervalUnit: 'hour',
  dailyWindow: null,
  weekdays: [],
  dayOfMonthText: '1',
};

export const toScheduleDraft = (
  schedule: TaskSchedule,
  zone: TimeZone,
): ScheduleDraft => {
  const draft = { ...EMPTY_SCHEDULE_DRAFT };
  if (schedule.mode === 'once') {
    return { ...draft, start: toWallTime(schedule.at, zone) };
  }
  draft.isRepeating = true;
  if (followsWallClock(schedule)) {
    draft.start = getWallStart(schedule);
    draft.end = getWallEnd(schedule);
  } else {
    const { startAt, endAt } = schedule;
    draft.start = toWallTime(startAt, zone);
    draft.end = endAt === null ? null : toWallTime(endAt, zone);
  }
  if (schedule.mode === 'interval') {
    const { intervalValue, intervalUnit, dailyWindow } = schedule;
    const intervalText = String(intervalValue);
    return { ...draft, intervalText, intervalUnit, dailyWindow };
  }
  const rule = schedule.calendarRule;
  draft.repeatKind = rule.kind;
  if (rule.kind === 'weekdays') {
    draft.weekdays = rule.weekdays;
  } else if (rule.kind === 'monthly') {
    draft.dayOfMonthText = String(rule.dayOfMonth);
  }
  return draft;
};

const buildRepeatRange = (
  start: WallTime,
  end: WallTime | null,
  zone: TimeZone,
): RepeatRange => {
  const getOffsetMin = (wallTime: WallTime) =>
    (wallTime - toInstant(wallTime, zone)) / MINUTE_MS;
  return {
    startAt: toInstant(start, zone),
    startOffsetMin: getOffsetMin(start),
    endAt: end === null ? null : toInstant(end, zone),
    endOffsetMin: end === null ? 0 : getOffsetMin(end),
  };
};

const buildIntervalSchedule = (
  { intervalText, intervalUnit, dailyWindow }: ScheduleDraft,
  range: RepeatRange,
): ScheduleResult => {
  const interval = parseInteger(intervalText, INTEGER_RANGES.intervalValue);
  if (!interval.ok) {
    return createFailure({ interval: interval.error });
  }
  if (interval.value * INTERVAL_UNIT_MS[intervalUnit] < MIN_INTERVAL_MS) {
    return createFailure({ interval: { code: 'intervalTooShort' } });
  }
  return createSuccess({
    mode: 'interval',
    ...range,
    intervalValue: interval.value,
    intervalUnit,
    dailyWindow: intervalUnit === 'day' ? null : dailyWindow,
  });
};

const buildRepeatSchedule = (
  draft: ScheduleDraft,
  range: RepeatRange,
): ScheduleResult => {
  const acceptRule = (calendarRule: CalendarRule): ScheduleResult =>
    createSuccess({ mode: 'calendar', ...range, calendarRule });
  const kind = draft.repeatKind;
  switch (kind) {
    case 'interval':
      return buildIntervalSchedule(draft, range);
    case 'weekdays':
      return draft.weekdays.length > 0
        ? acceptRule({ kind, weekdays: draft.weekdays })
        : createFailure({ weekdays: { code: 'weekdayRequired' } });
    case 'monthly': {
      const day = parseInteger(draft.dayOfMonthText, INTEGER_RANGES.dayOfMonth);
      return day.ok
        ? acceptRule({ kind, dayOfMonth: day.value })
        : createFailure({ dayOfMonth: day.error });
    }
    default:
      return acceptRule({ kind });
  }
};

const requireFutureOccurrence = (
  schedule: TaskSchedule,
  { now, zone }: TimeContext,
): ScheduleResult => {
  if (findNextOccurrence(schedule, now, zone) !== null) {
    return createSuccess(schedule);
  }
  const isCausedByWindow =
    schedule.mode === 'interval' &&
    findNextOccurrence({ ...schedule, dailyWindow: null }, now, zone) !== null;
  return isCausedByWindow
    ? createFailure({ dailyWindow: { code: 'noOccurrenceInWindow' } })
    : createFailure({ start: { code: 'pastTime' } });
};

/** Validates a new or changed schedule, which must have a future occurrence. */
export const buildSchedule = (
  draft: ScheduleDraft,
  time: TimeContext,
): ScheduleResult => {
  if (draft.start === null) {
    return createFailure({ start: { code: 'timeRequired' } });
  }
  const start = floorToMinute(draft.start);
  const end =
    draft.isRepeating && draft.end !== null ? floorToMinute(draft.end) : null;
  const errors: FieldErrors = { start: validateWallTime(start) };
  if (end !== null) {
    errors.end =
      end < start ? { code: 'endBeforeStart' } : validateWallTime(end);
  }
  if (hasFieldErrors(errors)) {
    return createFailure(errors);
  }
  const schedule: ScheduleResult = draft.isRepeating
    ? buildRepeatSchedule(draft, buildRepeatRange(start, end, time.zone))
    : createSuccess({ mode: 'once', at: toInstant(start, time.zone) });
  return schedule.ok ? requireFutureOccurrence(schedule.value, time) : schedule;
};
