import type { MinuteOfDay } from '../../types/time';

export const padTwoDigits = (value: number): string =>
  String(value).padStart(2, '0');

/** Formats `minute` as `HH:mm`. */
export const formatMinute = (minute: MinuteOfDay): string =>
  `${padTwoDigits(Math.floor(minute / 60))}:${padTwoDigits(minute % 60)}`;
