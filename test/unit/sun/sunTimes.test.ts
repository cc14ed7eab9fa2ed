import { listDays } from '../../../src/domain/calendar/dayRange';
import { calculateSunTimes } from '../../../src/domain/sun/sunTimes';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';
import { createTimeZone } from '../../../src/domain/time/timeZone';

const BEIJING = { lat: 39.904211, lng: 116.407395 };
const TROMSO = { lat: 69.65, lng: 18.96 };
const SHANGHAI_ZONE = createTimeZone('Asia/Shanghai');
const OSLO_ZONE = createTimeZone('Europe/Oslo');

/** Matches an instant within 50 seconds of `dateTime`. */
const matchInstant = (dateTime: string) =>
  expect.closeTo(Date.parse(dateTime), -5);

describe('calculateSunTimes', () => {
  it('gives sunrise and sunset in Beijing', () => {
    expect(
      calculateSunTimes(BEIJING, fromIsoDate('2027-01-07'), SHANGHAI_ZONE),
    ).toMatchObject({
      date: '2027-01-07',
      sunrise: matchInstant('2027-01-07T07:36:00+08:00'),
      sunset: matchInstant('2027-01-07T17:05:00+08:00'),
    });
  });

  it('keeps the position only to two decimals', () => {
    expect(
      calculateSunTimes(BEIJING, fromIsoDate('2027-01-07'), SHANGHAI_ZONE),
    ).toMatchObject({
      lat: 39.9,
      lng: 116.41,
    });
  });

  it.each([
    ['2027-06-21', 'polarDay'],
    ['2027-12-22', 'polarNight'],
  ])('reports %s in Tromsø as %s', (date, state) => {
    expect(calculateSunTimes(TROMSO, fromIsoDate(date), OSLO_ZONE).state).toBe(
      state,
    );
  });

  it('reports a sunrise without a sunset on the day that polar day begins', () => {
    const may = listDays({
      start: fromIsoDate('2027-05-01'),
      end: fromIsoDate('2027-05-31'),
    });
    const lastNormalDay = may
      .map(day => calculateSunTimes(TROMSO, day, OSLO_ZONE))
      .findLast(({ state }) => state === 'normal');
    expect(lastNormalDay).toMatchObject({
      sunrise: expect.any(Number),
      sunset: null,
    });
  });
});
