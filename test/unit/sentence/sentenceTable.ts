import { parseSentence } from '../../../src/domain/sentence/parseSentence';
import { createTimeZone } from '../../../src/domain/time/timeZone';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { toInstant, toWallTime } from '../../../src/domain/time/wallTime';
import type { CalendarRule, TaskSchedule } from '../../../src/types/task';
import type { TimeContext, TimeZone } from '../../../src/types/time';

export const createTimeAt = (
  localTime: string,
  zoneId = 'Asia/Shanghai',
): TimeContext => {
  const zone = createTimeZone(zoneId);
  return { now: toInstant(Date.parse(`${localTime}Z`), zone), zone };
};

export const THURSDAY_MORNING = createTimeAt('2027-01-07T10:20:30');

const formatMinute = (minute: number) =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

/** Omits the year 2027 and zero seconds. */
const formatInstant = (instant: number, zone: TimeZone) =>
  new Date(toWallTime(instant, zone))
    .toISOString()
    .replace(/^2027-|:00\.000Z$/g, '')
    .replace('T', ' ');

const formatRule = (rule: CalendarRule) => {
  if (rule.kind === 'weekdays') {
    return `weekdays ${rule.weekdays.join('')}`;
  }
  return rule.kind === 'monthly' ? `monthly ${rule.dayOfMonth}` : rule.kind;
};

const formatSchedule = (schedule: TaskSchedule | null, zone: TimeZone) => {
  if (!schedule) {
    return 'none';
  }
  if (schedule.mode === 'once') {
    return formatInstant(schedule.at, zone);
  }
  const dailyWindow = schedule.mode === 'interval' && schedule.dailyWindow;
  return [
    schedule.mode === 'interval'
      ? `${schedule.intervalValue} ${schedule.intervalUnit}`
      : formatRule(schedule.calendarRule),
    `from ${formatInstant(schedule.startAt, zone)}`,
    schedule.endAt !== null && `to ${formatInstant(schedule.endAt, zone)}`,
    dailyWindow &&
      `within ${formatMinute(dailyWindow.startMinute)}-${formatMinute(dailyWindow.endMinute)}`,
  ]
    .filter(Boolean)
    .join(' ');
};

const parseToLabel = (sentence: string, time = THURSDAY_MORNING) => {
  const { title, schedule } = parseSentence(sentence, time);
  return { title, schedule: formatSchedule(schedule, time.zone) };
};

/**
 * Each line is `sentence | title | schedule`. A sentence alone expects no
 * schedule and its whole text as the title. All rows are model-labelled.
 */
const readTable = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(line => {
      const [sentence, title = sentence, schedule = 'none'] = line
        .split('|')
        .map(cell => cell.trim());
      return { sentence, title, schedule };
    });

export const testSentences = (table: string, time = THURSDAY_MORNING) =>
  test.each(readTable(table))('$sentence', ({ sentence, title, schedule }) => {
    expect(parseToLabel(sentence, time)).toEqual({ title, schedule });
  });
