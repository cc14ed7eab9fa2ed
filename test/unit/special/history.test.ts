import {
  countStreakDays,
  listChartPeriods,
  listPlanTotals,
  sumWorkByDay,
} from '../../../src/domain/special/history';
import {
  advanceSession,
  pauseSession,
  resumeSession,
  startSession,
} from '../../../src/domain/special/session';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';
import { createSpecialPlan } from '../../support/builders';
import { createTime, parseLocalTime } from '../../support/time';

const TODAY = fromIsoDate('2027-01-07');
const AFTER_EVERY_RUN = createTime('2027-02-01 00:00');

const startRun = (startTime: string, planFields = {}) =>
  startSession(
    createSpecialPlan(planFields),
    startTime,
    parseLocalTime(startTime),
  );

/** 50 minutes of work in 55, unless `planFields` says otherwise. */
const createFinishedRun = (startTime: string, planFields = {}) =>
  advanceSession(startRun(startTime, planFields), AFTER_EVERY_RUN);

const sumRunsOn = (dates: string[]) =>
  sumWorkByDay(dates.map(date => createFinishedRun(`${date} 09:00`)));

const describePeriod = ({ firstDay, workedSec }) =>
  `${toIsoDate(firstDay)} ${workedSec / 60}`;

describe('work by day', () => {
  test('a run across midnight counts on both days', () => {
    expect(createFinishedRun('2027-01-06 23:50').dailyWork).toEqual([
      { date: '2027-01-06', workedSec: 10 * 60 },
      { date: '2027-01-07', workedSec: 40 * 60 },
    ]);
  });

  test('a run resumed days later counts nothing on the days between', () => {
    const started = startRun('2027-01-04 09:00');
    const paused = pauseSession(started, createTime('2027-01-04 09:20'));
    const resumed = resumeSession(paused, createTime('2027-01-07 09:00'));
    expect(advanceSession(resumed, AFTER_EVERY_RUN).dailyWork).toEqual([
      { date: '2027-01-04', workedSec: 20 * 60 },
      { date: '2027-01-07', workedSec: 30 * 60 },
    ]);
  });
});

describe('the chart', () => {
  const workByDay = sumRunsOn([
    '2027-01-03',
    '2027-01-04',
    '2027-01-07',
    '2027-01-07',
  ]);

  test('days end with today and add up their runs', () => {
    const periods = listChartPeriods(workByDay, 'day', TODAY, 0);
    expect(periods.map(describePeriod).slice(-2)).toEqual([
      '2027-01-06 0',
      '2027-01-07 100',
    ]);
  });

  test('weeks start on Monday', () => {
    const periods = listChartPeriods(workByDay, 'week', TODAY, 0);
    expect(periods.map(describePeriod).slice(-2)).toEqual([
      '2026-12-28 50',
      '2027-01-04 150',
    ]);
  });

  test.each(['day', 'week'] as const)('pages by %s leave no gap', unit => {
    const [firstPeriod] = listChartPeriods(workByDay, unit, TODAY, 0);
    const earlierPage = listChartPeriods(workByDay, unit, TODAY, 1);
    expect(earlierPage.at(-1).lastDay).toBe(firstPeriod.firstDay - 1);
  });
});

describe('the streak', () => {
  test.each([
    ['includes today', ['2027-01-06', '2027-01-07'], 2],
    ['holds while today has no work yet', ['2027-01-05', '2027-01-06'], 2],
    ['stops at a missed day', ['2027-01-05', '2027-01-07'], 1],
    ['is zero after a missed yesterday', ['2027-01-05'], 0],
  ])('%s', (_, dates, expectedDayCount) => {
    expect(countStreakDays(sumRunsOn(dates), TODAY)).toBe(expectedDayCount);
  });

  test('ignores a day with less than a minute of work', () => {
    expect(countStreakDays(new Map([[TODAY, 59]]), TODAY)).toBe(0);
  });
});

describe('totals for each plan', () => {
  const runs = [
    createFinishedRun('2027-01-07 09:00', { id: 'piano', name: 'Piano' }),
    createFinishedRun('2027-01-06 09:00'),
    createFinishedRun('2027-01-05 09:00'),
  ];

  test('put the most work first, deleted plans included', () => {
    expect(listPlanTotals(runs, [])).toEqual([
      { planId: 'plan', name: 'Focus', runCount: 2, workedSec: 6000 },
      { planId: 'piano', name: 'Piano', runCount: 1, workedSec: 3000 },
    ]);
  });

  test('use the current name of a renamed plan', () => {
    const [total] = listPlanTotals(runs, [
      createSpecialPlan({ name: 'Thesis' }),
    ]);
    expect(total.name).toBe('Thesis');
  });
});
