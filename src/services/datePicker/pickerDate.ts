import { toDayNumber } from '../../domain/time/dayNumber';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import { getWallDay, getWallMinute } from '../../domain/time/wallTime';
import type { DayNumber } from '../../types/time';
import { clampNumber } from '../../utils/numbers';
import type { DatePickerProps } from './DatePicker';

type PickerMode = DatePickerProps['mode'];

/**
 * The picker runs in a zone with a constant zero offset, so neither the device's
 * zone, nor the zone that Hermes has cached, nor a clock change affects a value.
 */
const PICKER_TIME_ZONE = 'GMT';

const FIRST_DAY = toDayNumber(1900, 1, 1);
const LAST_DAY = toDayNumber(2100, 12, 31);

/** The date part of a time-mode value. It is not day 0, so no timestamp is 0. */
const TIME_MODE_DAY = toDayNumber(2000, 1, 1);

const toNoon = (day: DayNumber): Date => new Date(day * DAY_MS + 12 * HOUR_MS);

/** The props that make the native picker show `value`. */
export const getPickerOptions = (mode: PickerMode, value: number) =>
  mode === 'date'
    ? {
        mode,
        timeZoneName: PICKER_TIME_ZONE,
        value: toNoon(clampNumber(value, FIRST_DAY, LAST_DAY)),
        minimumDate: toNoon(FIRST_DAY),
        maximumDate: toNoon(LAST_DAY),
      }
    : {
        mode,
        timeZoneName: PICKER_TIME_ZONE,
        value: new Date(TIME_MODE_DAY * DAY_MS + value * MINUTE_MS),
      };

export const fromPickerDate = (mode: PickerMode, date: Date): number => {
  const wallTime = date.getTime();
  return mode === 'date' ? getWallDay(wallTime) : getWallMinute(wallTime);
};
