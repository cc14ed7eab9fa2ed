import type { Countdown } from '../../types/countdown';
import type { DayNumber } from '../../types/time';
import { getCountedDay } from './countdownDate';

export type CountdownStatus = {
  countdown: Countdown;
  day: DayNumber;
  /** Negative once `day` has passed. */
  daysLeft: number;
};

const getCountdownStatus = (
  countdown: Countdown,
  today: DayNumber,
): CountdownStatus => {
  const day = getCountedDay(countdown, today);
  return { countdown, day, daysLeft: day - today };
};

const compareStatuses = (first: CountdownStatus, second: CountdownStatus) =>
  Number(first.daysLeft < 0) - Number(second.daysLeft < 0) ||
  Math.abs(first.daysLeft) - Math.abs(second.daysLeft) ||
  first.countdown.createdAt - second.countdown.createdAt;

/** Today's first, then upcoming ones, then passed ones; each nearest first. */
export const listCountdownStatuses = (
  countdowns: Countdown[],
  today: DayNumber,
): CountdownStatus[] =>
  countdowns
    .map(countdown => getCountdownStatus(countdown, today))
    .sort(compareStatuses);
