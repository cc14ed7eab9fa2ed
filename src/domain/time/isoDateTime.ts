import type { Instant, TimeZone } from '../../types/time';
import { formatMinute } from './clockText';
import { isIsoDate } from './dayNumber';
import { MINUTE_MS, SECOND_MS } from './units';

const ISO_DATE_TIME_PATTERN =
  /^(\d{4}-\d{2}-\d{2})[T ]((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d(?:\.\d{1,9})?)?(?:Z|([+-][01]\d):?([0-5]\d)?)$/;

/** Parses ISO 8601 text with an offset. Returns null for any other text. */
export const parseIsoDateTime = (text: string): Instant | null => {
  const match = ISO_DATE_TIME_PATTERN.exec(text);
  if (!match || !isIsoDate(match[1])) {
    return null;
  }
  const [, date, time, seconds = ':00', hours = '+00', minutes = '00'] = match;
  return Date.parse(`${date}T${time}${seconds}${hours}:${minutes}`);
};

/** Formats `instant` as local ISO 8601 text, such as `2027-01-07T09:00:00+08:00`. */
export const toIsoDateTime = (instant: Instant, zone: TimeZone): string => {
  const offsetMs = zone.getOffsetMs(instant);
  const utcText = new Date(instant + offsetMs).toISOString();
  const omittedSuffix = instant % SECOND_MS === 0 ? '.000Z' : 'Z';
  const sign = offsetMs < 0 ? '-' : '+';
  const offset = formatMinute(Math.abs(offsetMs) / MINUTE_MS);
  return utcText.slice(0, -omittedSuffix.length) + sign + offset;
};
