import type { TimeContext, WallTime } from '../../types/time';
import { DAY_MS, floorToMinute, HOUR_MS, MINUTE_MS } from '../time/units';
import { getLocalDay, getWallDay, toWallTime } from '../time/wallTime';
import type { ScheduleDraft } from './scheduleDraft';

const SUGGESTED_SERIES_DAYS = 7;

export type TimePreset = {
  name: 'inHalfHour' | 'thisEvening' | 'tomorrowMorning';
  wallTime: WallTime;
};

/** The editor's one-tap times. A time that has passed is not offered. */
export const listTimePresets = ({ now, zone }: TimeContext): TimePreset[] => {
  const midnight = getLocalDay(now, zone) * DAY_MS;
  const presets: TimePreset[] = [
    {
      name: 'inHalfHour',
      wallTime: floorToMinute(toWallTime(now + 30 * MINUTE_MS, zone)),
    },
    { name: 'thisEvening', wallTime: midnight + 20 * HOUR_MS },
    { name: 'tomorrowMorning', wallTime: midnight + DAY_MS + 9 * HOUR_MS },
  ];
  return presets.filter(preset => preset.wallTime > toWallTime(now, zone));
};

/** The end of the first day for a repeat within the day, else the end of the first week. */
export const suggestEnd = (draft: ScheduleDraft): WallTime | null => {
  if (draft.start === null) {
    return null;
  }
  const isWithinDay =
    draft.repeatKind === 'interval' && draft.intervalUnit !== 'day';
  const dayCount = isWithinDay ? 1 : SUGGESTED_SERIES_DAYS;
  return (getWallDay(draft.start) + dayCount) * DAY_MS - MINUTE_MS;
};
