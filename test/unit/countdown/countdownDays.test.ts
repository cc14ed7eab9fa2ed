import {
  findNextCountdownDay,
  listCountdownDays,
} from '../../../src/domain/countdown/countdownDate';
import { listCountdownStatuses } from '../../../src/domain/countdown/countdownOrder';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';
import { createCountdown } from '../../support/builders';

const TODAY = fromIsoDate('2027-01-07');

describe('findNextCountdownDay', () => {
  it.each([
    [
      'returns a date that is today',
      '2027-01-07',
      false,
      'gregorian',
      '2027-01-07',
    ],
    [
      'returns null for a passed one-off',
      '2027-01-06',
      false,
      'gregorian',
      null,
    ],
    [
      'rolls a passed yearly date forward',
      '2027-01-06',
      true,
      'gregorian',
      '2028-01-06',
    ],
    [
      'does not repeat before the target date',
      '2030-05-01',
      true,
      'gregorian',
      '2030-05-01',
    ],
    [
      'moves February 29 to the 28th',
      '2024-02-29',
      true,
      'gregorian',
      '2027-02-28',
    ],
    ['repeats on the lunar date', '2020-06-01', true, 'lunar', '2027-05-15'],
  ] as const)('%s', (_name, targetDate, repeatYearly, calendar, expected) => {
    const day = findNextCountdownDay(
      { targetDate, repeatYearly, calendar },
      TODAY,
    );
    expect(day === null ? null : toIsoDate(day)).toBe(expected);
  });
});

describe('listCountdownDays', () => {
  it('lists a lunar date twice when one Gregorian year holds it twice', () => {
    const laba = createCountdown({
      targetDate: '2021-01-20',
      repeatYearly: true,
      calendar: 'lunar',
    });
    const range = {
      start: fromIsoDate('2022-01-01'),
      end: fromIsoDate('2022-12-31'),
    };
    expect(listCountdownDays(laba, range).map(toIsoDate)).toEqual([
      '2022-01-10',
      '2022-12-30',
    ]);
  });
});

describe('listCountdownStatuses', () => {
  it('acceptance check 1: counts 10 days, then 9 on the next day', () => {
    const countdowns = [createCountdown({ targetDate: '2027-01-17' })];
    expect(listCountdownStatuses(countdowns, TODAY)[0].daysLeft).toBe(10);
    expect(listCountdownStatuses(countdowns, TODAY + 1)[0].daysLeft).toBe(9);
  });

  it('orders today, then upcoming, then passed', () => {
    const countdowns = [-40, 10, -2, 0, 3].map(offset =>
      createCountdown({ targetDate: toIsoDate(TODAY + offset) }),
    );
    expect(
      listCountdownStatuses(countdowns, TODAY).map(status => status.daysLeft),
    ).toEqual([0, 3, 10, -2, -40]);
  });
});
