import { groupEntriesByDay } from '../../../src/domain/calendar/dayEntries';
import { getMonthGridRange } from '../../../src/domain/calendar/monthGrid';
import { toIsoDate } from '../../../src/domain/time/dayNumber';
import type { Countdown } from '../../../src/types/countdown';
import type { Task } from '../../../src/types/task';
import {
  createCountdown,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import { parseLocalTime, SHANGHAI } from '../../support/time';

const JANUARY_GRID = getMonthGridRange({ year: 2027, month: 1 });

const listMarkedDates = (countdowns: Countdown[], tasks: Task[]) =>
  [...groupEntriesByDay(countdowns, tasks, JANUARY_GRID, SHANGHAI).keys()].map(
    toIsoDate,
  );

describe('groupEntriesByDay', () => {
  it("marks a lunar countdown on this year's date", () => {
    const birthday = createCountdown({
      targetDate: '2000-01-20',
      repeatYearly: true,
      calendar: 'lunar',
    });
    expect(listMarkedDates([birthday], [])).toEqual(['2027-01-21']);
  });

  it('marks a one-off on its local day', () => {
    const task = createOneOffTask({ at: parseLocalTime('2027-01-10 00:30') });
    expect(listMarkedDates([], [task])).toEqual(['2027-01-10']);
  });

  it.each([
    ['a repeat', createRepeatTask()],
    ['a completed one-off', createOneOffTask({ state: 'done' })],
    [
      'a one-off after the range',
      createOneOffTask({ at: parseLocalTime('2027-02-08 00:00') }),
    ],
  ])('omits %s', (_name, task) => {
    expect(listMarkedDates([], [task])).toEqual([]);
  });
});
