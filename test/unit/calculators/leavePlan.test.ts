import {
  findLongestBreaks,
  MAX_LEAVE_DAY_COUNT,
} from '../../../src/domain/calculators/leavePlan';
import {
  findHolidayPeriod,
  isWorkingDay,
  listHolidayPeriods,
  PUBLISHED_RANGE,
} from '../../../src/domain/calendar/holidays';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';
import type { DayRange } from '../../../src/types/holiday';

const SEARCH_DISTANCE = 60;

const findBreakDates = (
  holidayDate: string,
  leaveDayCount: number,
  today = '2027-01-07',
) =>
  findLongestBreaks(
    findHolidayPeriod(fromIsoDate(holidayDate))!,
    leaveDayCount,
    fromIsoDate(today),
  ).map(({ start, end, leaveDays }) => ({
    start: toIsoDate(start),
    end: toIsoDate(end),
    leaveDates: leaveDays.map(toIsoDate),
  }));

/** Every range that contains `period`, with the leave days that it needs. */
const enumerateRanges = (period: DayRange) => {
  const ranges = [];
  const firstStart = Math.max(
    period.start - SEARCH_DISTANCE,
    PUBLISHED_RANGE.start,
  );
  for (let start = firstStart; start <= period.start; start += 1) {
    let leaveDayCount = 0;
    for (let end = start; end <= period.end + SEARCH_DISTANCE; end += 1) {
      leaveDayCount += isWorkingDay(end) ? 1 : 0;
      if (end >= period.end) {
        ranges.push({ start, end, leaveDayCount });
      }
    }
  }
  return ranges;
};

describe('findLongestBreaks', () => {
  it('gives 15 days for 5 leave days at Spring Festival 2027', () => {
    expect(findBreakDates('2027-02-06', 5)).toEqual([
      {
        start: '2027-01-30',
        end: '2027-02-13',
        leaveDates: [
          '2027-01-31',
          '2027-02-01',
          '2027-02-02',
          '2027-02-03',
          '2027-02-04',
        ],
      },
    ]);
  });

  it('gives 10 days for 2 leave days at National Day 2027', () => {
    expect(findBreakDates('2027-10-01', 2)).toEqual([
      {
        start: '2027-10-01',
        end: '2027-10-10',
        leaveDates: ['2027-10-08', '2027-10-09'],
      },
    ]);
  });

  it('returns equally long breaks in date order', () => {
    expect(findBreakDates('2027-06-09', 2)).toMatchObject([
      { start: '2027-06-05', end: '2027-06-09' },
      { start: '2027-06-09', end: '2027-06-13' },
    ]);
  });

  it('takes no leave in the past', () => {
    const leaveDates = findBreakDates('2027-02-06', 5, '2027-02-03').flatMap(
      plan => plan.leaveDates,
    );
    expect(leaveDates.sort()[0]).toBe('2027-02-03');
  });

  it('stops at the last published day', () => {
    const period = { start: PUBLISHED_RANGE.end, end: PUBLISHED_RANGE.end };
    expect(findLongestBreaks(period, 5, period.start)).toMatchObject([
      { end: period.end },
    ]);
  });

  it('equals brute force for every holiday and leave day count', () => {
    for (const period of listHolidayPeriods()) {
      const ranges = enumerateRanges(period);
      for (let count = 0; count <= MAX_LEAVE_DAY_COUNT; count += 1) {
        const feasibleRanges = ranges.filter(
          range => range.leaveDayCount <= count,
        );
        const maxDistance = Math.max(
          ...feasibleRanges.map(({ start, end }) => end - start),
        );
        const expected = feasibleRanges
          .filter(({ start, end }) => end - start === maxDistance)
          .map(({ start, end }) => ({ start, end }));
        expect(
          findLongestBreaks(period, count, PUBLISHED_RANGE.start),
        ).toMatchObject(expected);
      }
    }
  });
});
