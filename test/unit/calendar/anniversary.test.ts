import {
  findNextAnniversary,
  findNextLunarAnniversary,
} from '../../../src/domain/calendar/anniversary';
import { toLunarDate } from '../../../src/domain/calendar/lunar';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';

describe('findNextAnniversary', () => {
  it.each([
    ['includes fromDay', 1, 7, '2027-01-07', '2027-01-07'],
    ['rolls a passed date to next year', 1, 6, '2027-01-07', '2028-01-06'],
    [
      'moves February 29 to the 28th in a common year',
      2,
      29,
      '2027-01-07',
      '2027-02-28',
    ],
    ['keeps February 29 in a leap year', 2, 29, '2027-03-01', '2028-02-29'],
  ])('%s', (_name, month, day, fromDate, expected) => {
    expect(
      toIsoDate(findNextAnniversary({ month, day }, fromIsoDate(fromDate))),
    ).toBe(expected);
  });
});

describe('findNextLunarAnniversary', () => {
  it.each([
    [
      'uses the current lunar year in January',
      '2000-01-20',
      '2027-01-07',
      '2027-01-21',
    ],
    ['includes fromDay', '2000-01-20', '2027-01-21', '2027-01-21'],
    [
      'rolls a passed date to the next lunar year',
      '2026-02-17',
      '2027-01-07',
      '2027-02-06',
    ],
    [
      'moves a leap month to the ordinary month',
      '2020-06-01',
      '2027-01-07',
      '2027-05-15',
    ],
    [
      'keeps a leap month that the year also has',
      '2012-05-30',
      '2020-02-01',
      '2020-06-01',
    ],
    [
      'ignores the leap month for an ordinary date',
      '2020-05-02',
      '2020-05-03',
      '2021-05-21',
    ],
    [
      'moves a 30th to the 29th of a short month',
      '2024-02-09',
      '2027-01-07',
      '2027-02-05',
    ],
    [
      'returns null after the last lunar year',
      '2026-02-17',
      '2100-06-01',
      null,
    ],
    ['returns null after 2100-12-31', '2000-01-20', '2100-06-01', null],
  ])('%s', (_name, originalDate, fromDate, expected) => {
    const anniversary = findNextLunarAnniversary(
      toLunarDate(fromIsoDate(originalDate))!,
      fromIsoDate(fromDate),
    );
    expect(anniversary === null ? null : toIsoDate(anniversary)).toBe(expected);
  });
});
