import type { Settings } from '../../types/settings';
import type { MinuteOfDay } from '../../types/time';
import { isWithinWindow } from '../time/dailyWindow';

export const isQuietMinute = (
  minute: MinuteOfDay,
  { quietHoursOn, quietHours }: Settings,
): boolean =>
  quietHoursOn &&
  minute !== quietHours.endMinute &&
  isWithinWindow(minute, quietHours);
