import {
  parseIsoDateTime,
  toIsoDateTime,
} from '../../../src/domain/time/isoDateTime';
import { createTimeZone } from '../../../src/domain/time/timeZone';
import { HOUR_MS } from '../../../src/domain/time/units';
import { toInstant } from '../../../src/domain/time/wallTime';
import { parseWallTime } from '../../support/time';

const BERLIN = createTimeZone('Europe/Berlin');

describe('createTimeZone', () => {
  test.each([
    ['Asia/Shanghai', '2027-01-07T16:00:00Z', 8],
    ['Asia/Shanghai', '1988-07-01T00:00:00Z', 9],
    ['Asia/Kathmandu', '2027-01-07T00:00:00Z', 5.75],
    ['America/New_York', '2027-07-01T00:00:00Z', -4],
    ['Pacific/Kiritimati', '2027-01-07T00:00:00Z', 14],
    ['GMT+08:00', '2027-01-07T00:00:00Z', 8],
    ['GMT-03:30', '2027-01-07T00:00:00Z', -3.5],
  ])('%s at %s is %d hours from UTC', (id, time, hours) => {
    expect(createTimeZone(id).getOffsetMs(Date.parse(time))).toBe(
      hours * HOUR_MS,
    );
  });

  test('changes the offset at the exact instant of a transition', () => {
    const transitionAt = Date.parse('2027-03-28T01:00:00Z');
    expect(BERLIN.getOffsetMs(transitionAt - 1)).toBe(HOUR_MS);
    expect(BERLIN.getOffsetMs(transitionAt)).toBe(2 * HOUR_MS);
  });
});

describe('toInstant', () => {
  test.each([
    [
      'a skipped time moves forward',
      '2027-03-28 02:30',
      '2027-03-28T03:30:00+02:00',
    ],
    [
      'a doubled time is the first',
      '2027-10-31 02:30',
      '2027-10-31T02:30:00+02:00',
    ],
    [
      'a time after the change has the new offset',
      '2027-10-31 03:00',
      '2027-10-31T03:00:00+01:00',
    ],
  ])('%s', (_, wallTime, expected) => {
    expect(
      toIsoDateTime(toInstant(parseWallTime(wallTime), BERLIN), BERLIN),
    ).toBe(expected);
  });
});

describe('parseIsoDateTime', () => {
  test.each([
    '2027-01-07T09:00:00+08:00',
    '2027-01-07T09:00+0800',
    '2027-01-07T01:00:00.000Z',
  ])('reads %s', text => {
    expect(parseIsoDateTime(text)).toBe(Date.UTC(2027, 0, 7, 1));
  });

  test.each(['2027-01-07T09:00:00', '2027-02-30T09:00:00Z', '2027-01-07'])(
    'rejects %s',
    text => {
      expect(parseIsoDateTime(text)).toBeNull();
    },
  );
});
