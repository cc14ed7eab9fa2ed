import * as v from 'valibot';
import type { Task } from '../../types/task';
import { getMinimumGapMs } from '../tasks/occurrences';
import { MIN_INTERVAL_MS } from '../tasks/scheduleDraft';
import { INTEGER_RANGES, LOG_LIMITS, TEXT_LIMITS } from '../validation/limits';
import {
  createIntegerSchema,
  createLogSchema,
  createTextSchema,
  createTitleSchema,
  DailyWindowSchema,
  IdSchema,
  type InstantSchema,
} from './fieldSchemas';

const OffsetMinutesSchema = createIntegerSchema({
  min: -18 * 60,
  max: 18 * 60,
});

const CalendarRuleSchema = v.variant('kind', [
  v.object({ kind: v.literal('workdays') }),
  v.object({ kind: v.literal('restDays') }),
  v.object({
    kind: v.literal('weekdays'),
    weekdays: v.pipe(
      v.array(createIntegerSchema({ min: 1, max: 7 })),
      v.nonEmpty(),
      v.maxLength(7),
    ),
  }),
  v.object({
    kind: v.literal('monthly'),
    dayOfMonth: createIntegerSchema(INTEGER_RANGES.dayOfMonth),
  }),
]);

export const createTaskSchema = (
  instant: InstantSchema,
): v.GenericSchema<unknown, Task> => {
  const commonFields = {
    id: IdSchema,
    title: createTitleSchema(TEXT_LIMITS.title),
    note: createTextSchema(TEXT_LIMITS.note),
    enabled: v.boolean(),
    state: v.picklist(['active', 'done']),
    keepReminding: v.boolean(),
    activatedAt: instant,
    occurrenceLog: createLogSchema(
      v.object({
        occurrenceAt: instant,
        outcome: v.picklist(['done', 'skipped', 'snoozed']),
        recordedAt: instant,
      }),
      LOG_LIMITS.occurrences,
    ),
  };
  const repeatFields = {
    ...commonFields,
    startAt: instant,
    startOffsetMin: OffsetMinutesSchema,
    endAt: v.nullable(instant),
    endOffsetMin: OffsetMinutesSchema,
  };
  return v.pipe(
    v.variant('mode', [
      v.object({ ...commonFields, mode: v.literal('once'), at: instant }),
      v.object({
        ...repeatFields,
        mode: v.literal('interval'),
        intervalValue: createIntegerSchema(INTEGER_RANGES.intervalValue),
        intervalUnit: v.picklist(['min', 'hour', 'day']),
        dailyWindow: v.nullable(DailyWindowSchema),
      }),
      v.object({
        ...repeatFields,
        mode: v.literal('calendar'),
        calendarRule: CalendarRuleSchema,
      }),
    ]),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed || dataset.value.mode === 'once') {
        return;
      }
      const task = dataset.value;
      const rejectField = (key: string) =>
        addIssue({
          path: [
            { type: 'object', origin: 'value', input: task, key, value: null },
          ],
        });
      if (getMinimumGapMs(task) < MIN_INTERVAL_MS) {
        rejectField('intervalValue');
      }
      if (task.endAt !== null && task.endAt < task.startAt) {
        rejectField('endAt');
      }
    }),
  );
};
