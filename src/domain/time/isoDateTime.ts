import type { Instant, TimeZone } from '../../types/time';
import { isIsoDate } from './dayNumber';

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
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return new Date(instant + offsetMs)
    .toISOString()
    .replace(/(\.000)?Z$/, `${offsetMs < 0 ? '-' : '+'}${offset}`);
};
