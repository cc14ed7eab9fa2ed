import type { SpecialPlan, SpecialSession } from '../../types/special';
import type { DayNumber, IsoDate } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { fromIsoDate, getWeekStart } from '../time/dayNumber';

/** Seconds of work on each local day that has any. */
export type WorkByDay = Map<DayNumber, number>;

export type PeriodUnit = 'day' | 'week';

export type PeriodWork = {
  firstDay: DayNumber;
  lastDay: DayNumber;
  workedSec: number;
};

export type PlanTotal = {
  planId: string;
  name: string;
  runCount: number;
  workedSec: number;
};

const DAYS_PER_PERIOD: Record<PeriodUnit, number> = { day: 1, week: 7 };

/** A day that shows as "0 min" does not extend a streak. */
const STREAK_MIN_WORK_SEC = 60;

const CHART_PERIOD_COUNT = 7;

export const sumWorkedSec = (items: { workedSec: number }[]): number =>
  items.reduce((total, { workedSec }) => total + workedSec, 0);

export const toWholeMinutes = (seconds: number): number =>
  Math.floor(seconds / 60);

export const sortNewestFirst = (sessions: SpecialSession[]): SpecialSession[] =>
  [...sessions].sort((first, second) => second.startedAt - first.startedAt);

export const sumWorkByDay = (sessions: SpecialSession[]): WorkByDay => {
  const workByDate = new Map<IsoDate, number>();
  for (const session of sessions) {
    for (const { date, workedSec } of session.dailyWork) {
      workByDate.set(date, (workByDate.get(date) ?? 0) + workedSec);
    }
  }
  return new Map(
    Array.from(workByDate, ([date, seconds]) => [fromIsoDate(date), seconds]),
  );
};

/** The day, or the week from Monday, that is `periodsAgo` before the one containing `today`. */
export const getPeriodWork = (
  workByDay: WorkByDay,
  unit: PeriodUnit,
  today: DayNumber,
  periodsAgo = 0,
): PeriodWork => {
  const dayCount = DAYS_PER_PERIOD[unit];
  const currentFirstDay = unit === 'week' ? getWeekStart(today) : today;
  const firstDay = currentFirstDay - periodsAgo * dayCount;
  const lastDay = firstDay + dayCount - 1;
  let workedSec = 0;
  for (let day = firstDay; day <= lastDay; day += 1) {
    workedSec += workByDay.get(day) ?? 0;
  }
  return { firstDay, lastDay, workedSec };
};

/** One page of the chart, oldest first. Page 0 ends with the current period. */
export const listChartPeriods = (
  workByDay: WorkByDay,
  unit: PeriodUnit,
  today: DayNumber,
  pageIndex: number,
): PeriodWork[] =>
  Array.from({ length: CHART_PERIOD_COUNT }, (_, index) =>
    getPeriodWork(
      workByDay,
      unit,
      today,
      pageIndex * CHART_PERIOD_COUNT + index,
    ),
  ).reverse();

/** Consecutive days of work up to today. A today with no work yet does not break it. */
export const countStreakDays = (
  workByDay: WorkByDay,
  today: DayNumber,
): number => {
  const hasWork = (day: DayNumber) =>
    (workByDay.get(day) ?? 0) >= STREAK_MIN_WORK_SEC;
  const lastDay = hasWork(today) ? today : today - 1;
  let dayCount = 0;
  while (hasWork(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
};

/** Most work first. A deleted plan keeps the name of its newest run. */
export const listPlanTotals = (
  sessionsNewestFirst: SpecialSession[],
  plans: SpecialPlan[],
): PlanTotal[] => {
  const namesById = new Map(plans.map(({ id, name }) => [id, name]));
  return Array.from(
    groupBy(sessionsNewestFirst, session => session.planId),
    ([planId, sessions]) => ({
      planId,
      name: namesById.get(planId) ?? sessions[0].plan.name,
      runCount: sessions.length,
      workedSec: sumWorkedSec(sessions),
    }),
  ).sort((first, second) => second.workedSec - first.workedSec);
};
