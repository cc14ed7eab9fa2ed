import { toWholeMinutes } from '../domain/special/history';
import { padTwoDigits } from '../domain/time/clockText';
import type { PlanTiming } from '../domain/special/phases';
import { SECOND_MS } from '../domain/time/units';
import { getLocalDay } from '../domain/time/wallTime';
import type { SpecialSession } from '../types/special';
import type { Instant } from '../types/time';
import type { Localizer } from './localizer';

/** Minutes and seconds, such as "04:30" or "90:00". */
export const formatCountdown = (seconds: number): string =>
  `${padTwoDigits(toWholeMinutes(seconds))}:${padTwoDigits(seconds % 60)}`;

/** Such as "2/4". An imported run can have a `cycleIndex` beyond its plan. */
export const formatCycle = ({ cycleIndex, plan }: SpecialSession): string =>
  `${Math.min(cycleIndex + 1, plan.cycles)}/${plan.cycles}`;

export const formatWorkedTime = (
  workedSec: number,
  { formatDuration }: Localizer,
): string => formatDuration(workedSec * SECOND_MS, 'hours');

/** One unit, such as "45 min" or "1.5 h". `unitsKey` names the catalogue's unit templates. */
export const formatShortWorkedTime = (
  minutes: number,
  unitsKey: 'common.duration' | 'special.history.bar',
  { t }: Localizer,
): string =>
  minutes < 60
    ? t(`${unitsKey}.minutes`, { value: minutes })
    : t(`${unitsKey}.hours`, { value: Number((minutes / 60).toFixed(1)) });

/** The time alone when it falls today. */
export const formatFinishTime = (
  finishAt: Instant,
  { today, zone, formatTime, formatDateTime }: Localizer,
): string =>
  getLocalDay(finishAt, zone) === today
    ? formatTime(finishAt)
    : formatDateTime(finishAt);

export const describeTiming = (
  { workMin, restMin, cycles }: PlanTiming,
  { t }: Localizer,
): string => t('special.timing', { workMin, restMin, count: cycles });
