import type { Settings } from '../../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  textSize: 'M',
  language: 'system',
  soundOn: true,
  diagnosticsOn: true,
  locationAsked: false,
  quietHoursOn: true,
  quietHours: { startMinute: 23 * 60, endMinute: 7 * 60 },
  makeUpDayNoticeOn: false,
  tollFreeNoticeOn: false,
};
