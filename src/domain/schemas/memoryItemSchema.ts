import * as v from 'valibot';
import type { MemoryItem } from '../../types/memoryItem';
import { STAGE_COUNT } from '../review/curve';
import { LOG_LIMITS, TEXT_LIMITS } from '../validation/limits';
import {
  createIntegerSchema,
  createLogSchema,
  createTextSchema,
  createTitleSchema,
  IdSchema,
  type InstantSchema,
} from './fieldSchemas';

const StageSchema = createIntegerSchema({ min: 0, max: STAGE_COUNT });

export const createMemoryItemSchema = (
  instant: InstantSchema,
): v.GenericSchema<unknown, MemoryItem> =>
  v.pipe(
    v.object({
      id: IdSchema,
      title: createTitleSchema(TEXT_LIMITS.title),
      note: createTextSchema(TEXT_LIMITS.note),
      startAt: instant,
      stage: StageSchema,
      nextDueAt: v.nullable(instant),
      state: v.picklist(['active', 'finished']),
      history: createLogSchema(
        v.object({
          at: instant,
          result: v.picklist(['reviewed', 'forgot']),
          stageAfter: StageSchema,
        }),
        LOG_LIMITS.reviewHistory,
      ),
      articleId: v.nullable(IdSchema),
      countdownId: v.nullable(IdSchema),
      extraReviewedAt: v.nullable(instant),
    }),
    v.forward(
      v.check(item => item.state === 'finished' || item.stage < STAGE_COUNT),
      ['stage'],
    ),
    v.forward(
      v.check(item => (item.state === 'active') === (item.nextDueAt !== null)),
      ['nextDueAt'],
    ),
  );
