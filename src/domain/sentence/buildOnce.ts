import type { OnceSchedule } from '../../types/task';
import type { Instant, TimeContext, TimeZone } from '../../types/time';
import { floorToMinute, MINUTE_MS } from '../time/units';
import { getInstantAt, getLocalDay, getLocalMinute } from '../time/wallTime';
import {
  addDuration,
  isShorterUnitThanDay,
  multiplyDuration,
  toMinutes,
} from './durations';
import { collectFactsByRole, DAY_KINDS, findFact, hasFact } from './phrase';
import type { Duration, Fact, PhraseWithRole } from './phrase';
import { toMinuteOfDay } from './resolveMinutes';
import { resolveStart } from './resolveStart';

/** How far ahead an hour without am or pm is read as one in the current night. */
const NIGHT_LOOKAHEAD_MINUTES = 3 * 60;
const LAST_NIGHT_HOUR = 2;
const DAYTIME_ACTIVITY =
  /[开例组]会|会议|上[课班]|[面考]试|午饭|吃饭|\b(?:meeting|seminar|lecture|class|interview|exam|appointment|lunch)\b/;

/** At 23:00, 12点 and 1点 are in the coming hours, not at noon the next day. */
const preferCurrentNight = (
  facts: Fact[],
  minutes: number[],
  text: string,
  { now, zone }: TimeContext,
): number[] => {
  const clock = findFact(facts, 'clock')?.clock;
  if (
    clock?.notation !== 'plain' ||
    clock.hour > 12 ||
    DAYTIME_ACTIVITY.test(text) ||
    hasFact(facts, ...DAY_KINDS, 'period')
  ) {
    return minutes;
  }
  const amMinute = (clock.hour % 12) * 60 + clock.minute;
  const minutesAhead = toMinuteOfDay(amMinute - getLocalMinute(now, zone));
  return minutesAhead > 0 &&
    minutesAhead <= NIGHT_LOOKAHEAD_MINUTES &&
    clock.hour % 12 <= LAST_NIGHT_HOUR
    ? [amMinute]
    : minutes;
};

const subtractDuration = (
  instant: Instant,
  duration: Duration,
  zone: TimeZone,
): Instant =>
  isShorterUnitThanDay(duration)
    ? floorToMinute(instant - toMinutes(duration) * MINUTE_MS)
    : getInstantAt(
        addDuration(getLocalDay(instant, zone), multiplyDuration(duration, -1)),
        getLocalMinute(instant, zone),
        zone,
      );

export const buildOnce = (
  phrases: PhraseWithRole[],
  minutes: number[],
  text: string,
  time: TimeContext,
): OnceSchedule | null => {
  const facts = collectFactsByRole(phrases, 'at');
  const advance = findFact(facts, 'advance');
  const lacksEventTime =
    advance &&
    !(isShorterUnitThanDay(advance.duration)
      ? hasFact(facts, 'clock', 'delay')
      : hasFact(facts, ...DAY_KINDS));
  if (
    lacksEventTime ||
    !hasFact(facts, ...DAY_KINDS, 'clock', 'period', 'delay')
  ) {
    return null;
  }
  const start = resolveStart(
    facts,
    preferCurrentNight(facts, minutes, text, time),
    time,
  );
  // A past day dates something else, as in 订单号2024-01-15.
  if (
    start === null ||
    getLocalDay(start, time.zone) < getLocalDay(time.now, time.zone)
  ) {
    return null;
  }
  return {
    mode: 'once',
    at: advance ? subtractDuration(start, advance.duration, time.zone) : start,
  };
};
