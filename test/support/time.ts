import { toIsoDateTime } from '../../src/domain/time/isoDateTime';
import { createTimeZone } from '../../src/domain/time/timeZone';
import { toInstant } from '../../src/domain/time/wallTime';

export const SHANGHAI = createTimeZone('Asia/Shanghai');

/** `text` is `YYYY-MM-DD HH:mm`, with optional seconds. */
export const parseWallTime = (text: string) =>
  Date.parse(`${text.replace(' ', 'T')}Z`);

export const parseLocalTime = (text: string, zone = SHANGHAI) =>
  toInstant(parseWallTime(text), zone);

export const formatLocalTime = (instant: number, zone = SHANGHAI) =>
  toIsoDateTime(instant, zone).slice(0, 16).replace('T', ' ');

export const createTime = (text = '2027-01-07 08:00', zone = SHANGHAI) => ({
  now: parseLocalTime(text, zone),
  zone,
});
