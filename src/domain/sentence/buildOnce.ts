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
import type { Duration, PhraseWithRole } from './phrase';
import { resolveStart } from './resolveStart';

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
  const start = resolveStart(facts, minutes, time);
  if (start === null) {
    return null;
  }
  return {
    mode: 'once',
    at: advance ? subtractDuration(start, advance.duration, time.zone) : start,
  };
};
