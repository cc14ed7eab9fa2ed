import { MINUTES_PER_DAY } from './durations';
import { regex } from './patterns';
import { collectFactsByRole, filterFacts, findFact } from './phrase';
import type { ClockTime, DayPeriod, Fact, PhraseWithRole } from './phrase';

/** The time of a day that is stated without one. */
const DEFAULT_MINUTE = 9 * 60;

/** Excludes 问一下班主任 and 下班车. */
const END_OF_WORK = '下班(?![车主级长群费])';

/** Daily routines that replace `DEFAULT_MINUTE`. The first match applies. */
const ROUTINE_HOURS = [
  { pattern: /(?<!午)睡觉?前|\b(?:before bed|bedtime)\b/, hour: 21 },
  { pattern: /晚[饭餐]后|\bafter (?:dinner|supper)\b/, hour: 19 },
  { pattern: /下班之?前/, hour: 16 },
  {
    pattern: regex`${END_OF_WORK}|吃(?:晚|年夜)饭|晚饭前|\b(?:after work|before dinner|^dinner (?:with|on|tomorrow))\b`,
    hour: 18,
  },
  { pattern: /(?<![发播])放学|\bafter school\b/, hour: 16 },
  { pattern: /午[饭餐]后|\bafter lunch\b/, hour: 13 },
  { pattern: /吃午饭|午[休睡]|^lunch (?:with|on|tomorrow)\b/, hour: 12 },
];

/** Hours of 24 and above belong to the night after the stated day. */
const PERIOD_HOURS: Record<
  DayPeriod,
  { first: number; last: number; usual: number }
> = {
  smallHours: { first: 0, last: 8, usual: 5 },
  earlyMorning: { first: 0, last: 11, usual: 8 },
  morning: { first: 1, last: 12, usual: 9 },
  noon: { first: 10, last: 15, usual: 12 },
  afternoon: { first: 12, last: 23, usual: 15 },
  dusk: { first: 15, last: 21, usual: 18 },
  evening: { first: 17, last: 28, usual: 20 },
  lateNight: { first: 20, last: 29, usual: 24 },
};

/** Without am or pm, hours up to this one mean the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

/** Activities that settle am or pm for the hours in which they are usual. */
const ACTIVITY_HOURS = [
  {
    pattern:
      /起床|叫醒|叫我$|闹钟|早[起餐饭会读操班市]|早自习|晨|日出|\b(?:wake|get up|alarm|breakfast|sunrise|morning)\b/,
    first: 4,
    last: 11,
  },
  {
    pattern: /睡[觉前]|就寝|上床|熄灯|夜宵|宵夜|\b(?:bed|bedtime|sleep)\b/,
    first: 20,
    last: 24,
  },
  {
    pattern: regex`晚[餐饭会宴]|晚自习|夜跑|平安夜|${END_OF_WORK}|\b(?:dinner|supper|drinks|party|night|evening)\b`,
    first: 17,
    last: 22,
  },
];

const findHourBetween = (
  { hour, notation }: ClockTime,
  { first, last }: { first: number; last: number },
): number | undefined => {
  const isTwelveHour = notation !== 'exact' && hour <= 12;
  const hours = isTwelveHour
    ? [0, 12, 24].map(offset => (hour % 12) + offset)
    : [hour, hour + 24];
  return hours.find(candidate => candidate >= first && candidate <= last);
};

const listHours = (
  clock: ClockTime,
  period: DayPeriod | undefined,
  text: string,
): number[] => {
  const { hour, notation } = clock;
  if (period) {
    const hourInPeriod = findHourBetween(clock, PERIOD_HOURS[period]);
    return hourInPeriod === undefined ? [] : [hourInPeriod];
  }
  if (notation !== 'plain' || hour === 0 || hour > 12) {
    return [hour];
  }
  const activity = ACTIVITY_HOURS.find(({ pattern }) => pattern.test(text));
  const activityHour = activity && findHourBetween(clock, activity);
  if (activityHour !== undefined) {
    return [activityHour];
  }
  if (hour === 12) {
    return [hour];
  }
  return hour <= LAST_AFTERNOON_HOUR ? [hour + 12] : [hour, hour + 12];
};

/**
 * The minutes since midnight that `facts` can mean, earliest first. Empty when
 * they contradict each other or state several times. `text` is searched for an
 * activity that settles am or pm, or that implies an unstated time.
 */
export const listMinutes = (facts: Fact[], text = ''): number[] => {
  const clocks = filterFacts(facts, 'clock');
  const periods = filterFacts(facts, 'period').map(({ period }) => period);
  if (clocks.length > 1 || (clocks.length === 0 && new Set(periods).size > 1)) {
    return [];
  }
  if (clocks.length === 0) {
    const hour =
      periods.length > 0
        ? PERIOD_HOURS[periods[0]].usual
        : ROUTINE_HOURS.find(({ pattern }) => pattern.test(text))?.hour;
    return [hour === undefined ? DEFAULT_MINUTE : hour * 60];
  }
  const [{ clock }] = clocks;
  return listHours(clock, periods[0], text).map(
    hour => hour * 60 + clock.minute,
  );
};

export const toMinuteOfDay = (minute: number): number =>
  (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/** Like `listMinutes` for the start of a sentence; "7-9pm" takes pm from its end. */
export const listStartMinutes = (
  phrases: PhraseWithRole[],
  text: string,
): number[] => {
  const startFacts = collectFactsByRole(phrases, 'at', 'from');
  const startClock = findFact(startFacts, 'clock')?.clock;
  const endClock = findFact(
    collectFactsByRole(phrases, 'rangeEnd'),
    'clock',
  )?.clock;
  if (startClock?.notation === 'plain' && endClock?.notation === 'exact') {
    const hour = findHourBetween(startClock, {
      first: endClock.hour - 12,
      last: endClock.hour,
    });
    if (hour !== undefined) {
      return [hour * 60 + startClock.minute];
    }
  }
  return listMinutes(startFacts, text);
};

/** A period lasts this long after its usual hour: 下午 still applies at 17:30. */
const PERIOD_GRACE_MINUTES = 3 * 60;

export const hasPeriodEnded = (facts: Fact[], currentMinute: number): boolean =>
  filterFacts(facts, 'period').some(
    ({ period }) =>
      period !== 'evening' &&
      currentMinute >= PERIOD_HOURS[period].usual * 60 + PERIOD_GRACE_MINUTES,
  );
