import { calculateDateSpan } from '../../../src/domain/calculators/dateSpan';
import { PUBLISHED_RANGE } from '../../../src/domain/calendar/holidays';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';

const calculateSpan = (from: string, to: string, includesEnd = false) =>
  calculateDateSpan(fromIsoDate(from), fromIsoDate(to), includesEnd);

describe('calculateDateSpan', () => {
  it('gives days, weeks and working days', () => {
    expect(calculateSpan('2027-01-07', '2027-02-06')).toEqual({
      isSwapped: false,
      dayCount: 30,
      weekCount: 4,
      remainderDayCount: 2,
      duration: { years: 0, months: 0, days: 30 },
      workingDayCounts: { beforeData: null, published: 22, unpublished: null },
    });
  });

  it('does not subtract a holiday on a weekend twice', () => {
    expect(
      calculateSpan('2026-09-28', '2026-10-12').workingDayCounts.published,
    ).toBe(6);
  });

  it('counts the end date in both figures when asked to', () => {
    expect(calculateSpan('2026-09-28', '2026-10-12', true)).toMatchObject({
      dayCount: 15,
      workingDayCounts: { published: 7 },
    });
  });

  it('counts a 23-hour day as one day', () => {
    expect(calculateSpan('1988-04-17', '1988-04-18').dayCount).toBe(1);
  });

  it('gives zero days for equal dates', () => {
    expect(calculateSpan('2027-01-07', '2027-01-07').dayCount).toBe(0);
  });

  it('swaps reversed dates', () => {
    expect(calculateSpan('2027-02-06', '2027-01-07')).toEqual({
      ...calculateSpan('2027-01-07', '2027-02-06'),
      isSwapped: true,
    });
  });

  it('counts the weekdays of an unpublished year separately', () => {
    const span = calculateDateSpan(
      fromIsoDate('2027-01-07'),
      PUBLISHED_RANGE.end + 14,
      true,
    );
    expect(span.workingDayCounts.unpublished).toBe(10);
  });

  it('counts the weekdays before the data separately', () => {
    expect(calculateSpan('2007-12-24', '2008-01-07').workingDayCounts).toEqual({
      beforeData: 5,
      published: 4,
      unpublished: null,
    });
  });

  it.each([
    ['2027-01-31', '2027-02-28', { years: 0, months: 1, days: 0 }],
    ['2027-01-31', '2027-03-01', { years: 0, months: 1, days: 1 }],
    ['2000-01-20', '2027-01-07', { years: 26, months: 11, days: 18 }],
  ])('gives %s to %s the duration %j', (from, to, expected) => {
    expect(calculateSpan(from, to).duration).toEqual(expected);
  });
});
