import * as v from 'valibot';
import type { Countdown } from '../../types/countdown';
import { toLunarDate } from '../calendar/lunar';
import { fromIsoDate } from '../time/dayNumber';
import { DAY_MS } from '../time/units';
import { validateWallTime } from '../validation/fields';
import { COUNTDOWN_NOTICE_DAYS, TEXT_LIMITS } from '../validation/limits';
import {
  createTitleSchema,
  IdSchema,
  type InstantSchema,
  IsoDateSchema,
} from './fieldSchemas';

export const createCountdownSchema = (
  instant: InstantSchema,
): v.GenericSchema<unknown, Countdown> =>
  v.pipe(
    v.object({
      id: IdSchema,
      title: createTitleSchema(TEXT_LIMITS.countdownTitle),
      targetDate: v.pipe(
        IsoDateSchema,
        v.check(date => !validateWallTime(fromIsoDate(date) * DAY_MS)),
      ),
      repeatYearly: v.boolean(),
      calendar: v.picklist(['gregorian', 'lunar']),
      noticeDays: v.pipe(
        v.array(v.picklist(COUNTDOWN_NOTICE_DAYS)),
        v.check(days => new Set(days).size === days.length),
      ),
      createdAt: instant,
    }),
    v.forward(
      v.check(
        ({ calendar, targetDate }) =>
          calendar === 'gregorian' ||
          toLunarDate(fromIsoDate(targetDate)) !== null,
      ),
      ['targetDate'],
    ),
  );
