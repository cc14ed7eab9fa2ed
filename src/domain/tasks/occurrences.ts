import type {
  IntervalSchedule,
  IntervalUnit,
  RepeatRange,
  RepeatSchedule,
  TaskSchedule,
} from '../../types/task';
import type { DayNumber, Instant, TimeZone, WallTime } from '../../types/time';
import { getScheduleCoverage } from '../calendar/holidays';
import { findNextTimeOfDay, isWithinWindow } from '../time/dailyWindow';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import {
  getLocalDay,
  getLocalMinute,
  getWallDay,
  toInstant,
} from '../time/wallTime';
import { findNextRuleDay } from './calendarRule';

export const INTERVAL_UNIT_MS: Record<IntervalUnit, number> = {
  min: MINUTE_MS,
  hour: HOUR_MS,
  day: DAY_MS,
};

/** A grid can miss its daily window forever, so the search stops after this many windows. */
const MAX_WINDOW_SEARCH_COUNT = 400;

/** The least nominal time between two occurrences; infinite for a one-off. */
export const getMinimumGapMs = (schedule: TaskSchedule): number => {
  switch (schedule.mode) {
    case 'once':
      return Infinity;
    case 'interval':
      return schedule.intervalValue * INTERVAL_UNIT_MS[schedule.intervalUnit];
    case 'calendar':
      return DAY_MS;
  }
};

/** Day and calendar repeats follow the wall clock; shorter ones count elapsed time. */
export const followsWallClock = (schedule: RepeatSchedule): boolean =>
  schedule.mode === 'calendar' || schedule.intervalUnit === 'day';

export const getWallStart = (range: RepeatRange): WallTime =>
  range.startAt + range.startOffsetMin * MINUTE_MS;

export const getWallEnd = (range: RepeatRange): WallTime | null =>
  range.endAt === null ? null : range.endAt + range.endOffsetMin * MINUTE_MS;

const findNextElapsedOccurrence = (
  schedule: IntervalSchedule,
  after: Instant,
  zone: TimeZone,
): Instant | null => {
  const { startAt, endAt, dailyWindow } = schedule;
  const stepMs = getMinimumGapMs(schedule);
  let searchAfter = after;
  for (let count = 0; count < MAX_WINDOW_SEARCH_COUNT; count += 1) {
    const index = Math.max(0, Math.floor((searchAfter - startAt) / stepMs) + 1);
    const occurrenceAt = startAt + index * stepMs;
    if (endAt !== null && occurrenceAt > endAt) {
      return null;
    }
    if (
      dailyWindow === null ||
      isWithinWindow(getLocalMinute(occurrenceAt, zone), dailyWindow)
    ) {
      return occurrenceAt;
    }
    searchAfter =
      findNextTimeOfDay(dailyWindow.startMinute, occurrenceAt, zone) - 1;
  }
  return null;
};

const findNextRepeatDay = (
  schedule: RepeatSchedule,
  startDay: DayNumber,
  fromDay: DayNumber,
): DayNumber => {
  if (schedule.mode === 'calendar') {
    return findNextRuleDay(schedule.calendarRule, fromDay);
  }
  const stepDays = schedule.intervalValue;
  return startDay + Math.ceil((fromDay - startDay) / stepDays) * stepDays;
};

const findNextWallClockOccurrence = (
  schedule: RepeatSchedule,
  after: Instant,
  zone: TimeZone,
): Instant | null => {
  const wallStart = getWallStart(schedule);
  const wallEnd = getWallEnd(schedule) ?? Infinity;
  const startDay = getWallDay(wallStart);
  let fromDay = Math.max(startDay, getLocalDay(after, zone));
  for (;;) {
    const day = findNextRepeatDay(schedule, startDay, fromDay);
    const wallTime = wallStart + (day - startDay) * DAY_MS;
    if (wallTime > wallEnd) {
      return null;
    }
    const occurrenceAt = toInstant(wallTime, zone);
    if (occurrenceAt > after) {
      return occurrenceAt;
    }
    fromDay = day + 1;
  }
};

/** The first occurrence strictly after `after`. The end time is inclusive. */
export const findNextOccurrence = (
  schedule: TaskSchedule,
  after: Instant,
  zone: TimeZone,
): Instant | null => {
  if (schedule.mode === 'once') {
    return schedule.at > after ? schedule.at : null;
  }
  return schedule.mode === 'interval' && !followsWallClock(schedule)
    ? findNextElapsedOccurrence(schedule, after, zone)
    : findNextWallClockOccurrence(schedule, after, zone);
};

type OccurrenceQuery = { after: Instant; until: Instant; maxCount: number };

/** The first `maxCount` occurrences in the range (`after`, `until`]. */
export const listFirstOccurrences = (
  schedule: TaskSchedule,
  { after, until, maxCount }: OccurrenceQuery,
  zone: TimeZone,
): Instant[] => {
  const occurrences: Instant[] = [];
  let next = findNextOccurrence(schedule, after, zone);
  while (next !== null && next <= until && occurrences.length < maxCount) {
    occurrences.push(next);
    next = findNextOccurrence(schedule, next, zone);
  }
  return occurrences;
};

/** The last `maxCount` occurrences in the range (`after`, `until`], oldest first. */
export const listLastOccurrences = (
  schedule: RepeatSchedule,
  query: OccurrenceQuery,
  zone: TimeZone,
): Instant[] => {
  // Travel moves a wall-clock end by at most two days.
  const until = Math.min(
    query.until,
    (schedule.endAt ?? Infinity) + 2 * DAY_MS,
  );
  for (let spanMs = getMinimumGapMs(schedule); ; spanMs *= 2) {
    const after = Math.max(query.after, until - spanMs * query.maxCount);
    const range = { after, until, maxCount: Infinity };
    const occurrences = listFirstOccurrences(schedule, range, zone);
    if (occurrences.length >= query.maxCount || after === query.after) {
      return occurrences.slice(-query.maxCount);
    }
  }
};

/** True when an occurrence assumes a plain week because its year's holidays are not published. */
export const usesUnpublishedYear = (
  schedule: TaskSchedule,
  occurrenceAt: Instant,
  zone: TimeZone,
): boolean =>
  schedule.mode === 'calendar' &&
  ['workdays', 'restDays'].includes(schedule.calendarRule.kind) &&
  getScheduleCoverage(getLocalDay(occurrenceAt, zone)) !== 'published';
