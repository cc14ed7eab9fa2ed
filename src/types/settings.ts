import type { DailyWindow } from './time';

export type Language = 'zh' | 'en';

export type TextSize = 'S' | 'M' | 'L';

export type Settings = {
  theme: 'light' | 'dark' | 'system';
  textSize: TextSize;
  language: Language | 'system';
  soundOn: boolean;
  diagnosticsOn: boolean;
  locationAsked: boolean;
  quietHoursOn: boolean;
  /** Reviews due from the start up to, but excluding, the end are silent. */
  quietHours: DailyWindow;
  makeUpDayNoticeOn: boolean;
  tollFreeNoticeOn: boolean;
};
