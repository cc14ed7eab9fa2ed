import type { DailyWork } from '../../types/special';
import type { Instant, TimeZone } from '../../types/time';
import { toIsoDate } from '../time/dayNumber';
import { SECOND_MS } from '../time/units';
import { getInstantAt, getLocalDay } from '../time/wallTime';

const addWorkOnDate = (
  dailyWork: DailyWork[],
  { date, workedSec }: DailyWork,
): DailyWork[] => {
  if (workedSec === 0) {
    return dailyWork;
  }
  const earlierSec = dailyWork.find(work => work.date === date)?.workedSec ?? 0;
  return [
    ...dailyWork.filter(work => work.date !== date),
    { date, workedSec: earlierSec + workedSec },
  ];
};

/** Adds work that began at `startAt`, split at the following local midnight. */
export const addDailyWork = (
  dailyWork: DailyWork[],
  startAt: Instant,
  durationSec: number,
  zone: TimeZone,
): DailyWork[] => {
  const day = getLocalDay(startAt, zone);
  const secondsToMidnight = Math.round(
    (getInstantAt(day + 1, 0, zone) - startAt) / SECOND_MS,
  );
  const firstDaySec = Math.min(durationSec, secondsToMidnight);
  return [
    { date: toIsoDate(day), workedSec: firstDaySec },
    { date: toIsoDate(day + 1), workedSec: durationSec - firstDaySec },
  ].reduce(addWorkOnDate, dailyWork);
};
