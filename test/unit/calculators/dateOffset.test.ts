import fc from 'fast-check';
import { calculateDateOffset } from '../../../src/domain/calculators/dateOffset';
import { isWorkingDay } from '../../../src/domain/calendar/holidays';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';

const stepWorkingDays = (start: number, amount: number) => {
  let day = start;
  for (let remaining = Math.abs(amount); remaining > 0;) {
    day += Math.sign(amount);
    remaining -= Number(isWorkingDay(day));
  }
  return day;
};

describe('calculateDateOffset', () => {
  it.each([
    ['2027-01-07', -30, 'days', '2026-12-08', []],
    ['2096-02-28', 1, 'days', '2096-02-29', []],
    ['2027-02-06', 0, 'workingDays', '2027-02-06', []],
    ['2027-02-04', 1, 'workingDays', '2027-02-14', []],
    ['2027-02-01', -1, 'workingDays', '2027-01-31', []],
    ['2090-01-06', 1, 'workingDays', '2090-01-09', ['unpublished']],
    ['2008-01-02', -2, 'workingDays', '2007-12-28', ['beforeData']],
  ] as const)(
    'moves %s by %i %s to %s',
    (start, amount, unit, date, missingSchedules) => {
      expect(calculateDateOffset(fromIsoDate(start), amount, unit)).toEqual({
        ok: true,
        value: { day: fromIsoDate(date), missingSchedules },
      });
    },
  );

  it.each([
    [1e15, 'days'],
    [-200000, 'days'],
    [1e15, 'workingDays'],
    [-1e15, 'workingDays'],
  ] as const)('rejects %d %s as out of range', (amount, unit) => {
    expect(
      calculateDateOffset(fromIsoDate('2027-01-07'), amount, unit),
    ).toEqual({
      ok: false,
      error: 'outOfRange',
    });
  });

  it('equals stepping one working day at a time', () => {
    fc.assert(
      fc.property(
        fc.integer({
          min: fromIsoDate('2006-01-01'),
          max: fromIsoDate('2030-01-01'),
        }),
        fc.integer({ min: -400, max: 400 }),
        (start, amount) => {
          expect(
            calculateDateOffset(start, amount, 'workingDays'),
          ).toMatchObject({
            value: { day: stepWorkingDays(start, amount) },
          });
        },
      ),
      { seed: 1 },
    );
  });
});
