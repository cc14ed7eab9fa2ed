import * as v from 'valibot';
import type { Settings } from '../../types/settings';
import { DailyWindowSchema } from './fieldSchemas';

export const SettingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  theme: v.picklist(['light', 'dark', 'system']),
  textSize: v.picklist(['S', 'M', 'L']),
  language: v.picklist(['zh', 'en', 'system']),
  soundOn: v.boolean(),
  diagnosticsOn: v.boolean(),
  locationAsked: v.boolean(),
  quietHoursOn: v.boolean(),
  quietHours: DailyWindowSchema,
  makeUpDayNoticeOn: v.boolean(),
  tollFreeNoticeOn: v.boolean(),
});
