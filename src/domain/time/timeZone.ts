import type { Instant, TimeZone } from '../../types/time';
import { DAY_MS, floorToMinute, MINUTE_MS } from './units';

/** Offsets are cached per span; no zone changes its offset twice within one. */
const CACHE_SPAN_MS = 4 * DAY_MS;

type SpanOffsets = { before: number; after: number; transitionAt: Instant };

/** Android can report a custom zone such as `GMT+08:00`, which `Intl` rejects. */
const CUSTOM_ZONE_PATTERN = /^GMT([+-]\d{2}:\d{2})$/;

const createOffsetReader = (id: string): TimeZone['getOffsetMs'] => {
  const fixedOffset = CUSTOM_ZONE_PATTERN.exec(id)?.[1];
  if (fixedOffset) {
    return () => -Date.parse(`1970-01-01T00:00:00${fixedOffset}`);
  }
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: id,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant: Instant): number => {
    const [month, day, year, hour, minute] = formatter
      .format(instant)
      .split(/\D+/)
      .map(Number);
    // With hour12 off, some engines print midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };
};

/**
 * Creates the zone named by an IANA `id`. It never reads the local fields of
 * `Date`, because Hermes keeps the launch-time zone after the device changes it.
 */
export const createTimeZone = (id: string): TimeZone => {
  const readOffset = createOffsetReader(id);
  const offsetsBySpan = new Map<number, SpanOffsets>();

  const readSpanOffsets = (spanIndex: number): SpanOffsets => {
    let low = spanIndex * CACHE_SPAN_MS;
    let high = low + CACHE_SPAN_MS;
    const before = readOffset(low);
    const after = readOffset(high);
    while (before !== after && high - low > MINUTE_MS) {
      const middle = floorToMinute((low + high) / 2);
      if (readOffset(middle) === before) {
        low = middle;
      } else {
        high = middle;
      }
    }
    return { before, after, transitionAt: high };
  };

  const getOffsetMs = (instant: Instant): number => {
    const spanIndex = Math.floor(instant / CACHE_SPAN_MS);
    let offsets = offsetsBySpan.get(spanIndex);
    if (!offsets) {
      offsets = readSpanOffsets(spanIndex);
      offsetsBySpan.set(spanIndex, offsets);
    }
    return instant < offsets.transitionAt ? offsets.before : offsets.after;
  };

  return { id, getOffsetMs };
};
