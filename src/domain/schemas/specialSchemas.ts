import * as v from 'valibot';
import type { SpecialPlan, SpecialSession } from '../../types/special';
import { INTEGER_RANGES, TEXT_LIMITS } from '../validation/limits';
import {
  CountSchema,
  createIntegerSchema,
  createTitleSchema,
  IdSchema,
  type InstantSchema,
  IsoDateSchema,
} from './fieldSchemas';

const PlanSettingsSchema = v.object({
  name: createTitleSchema(TEXT_LIMITS.planName),
  workMin: createIntegerSchema(INTEGER_RANGES.workMin),
  restMin: createIntegerSchema(INTEGER_RANGES.restMin),
  cycles: createIntegerSchema(INTEGER_RANGES.cycles),
});

const PhaseSecondsSchema = createIntegerSchema({
  min: 0,
  max: INTEGER_RANGES.workMin.max * 60,
});

export const SpecialPlanSchema: v.GenericSchema<unknown, SpecialPlan> =
  v.object({ id: IdSchema, ...PlanSettingsSchema.entries });

export const createSessionSchema = (
  instant: InstantSchema,
): v.GenericSchema<unknown, SpecialSession> =>
  v.pipe(
    v.object({
      id: IdSchema,
      planId: IdSchema,
      startedAt: instant,
      endedAt: v.nullable(instant),
      phase: v.picklist(['work', 'rest', 'paused', 'finished']),
      cycleIndex: createIntegerSchema({
        min: 0,
        max: INTEGER_RANGES.cycles.max,
      }),
      phaseEndsAt: instant,
      pausedRemainingSec: v.nullable(PhaseSecondsSchema),
      workedSec: CountSchema,
      plan: PlanSettingsSchema,
      pausedPhase: v.nullable(v.picklist(['work', 'rest'])),
      phaseCountedSec: PhaseSecondsSchema,
      dailyWork: v.array(
        v.object({ date: IsoDateSchema, workedSec: CountSchema }),
      ),
      stoppedEarly: v.boolean(),
    }),
    v.forward(
      v.check(
        ({ phase, pausedPhase }) =>
          (phase === 'paused') === (pausedPhase !== null),
      ),
      ['pausedPhase'],
    ),
    v.forward(
      v.check(run => run.phase !== 'paused' || run.pausedRemainingSec !== null),
      ['pausedRemainingSec'],
    ),
    v.forward(
      v.check(
        run => run.phase === 'finished' || run.cycleIndex < run.plan.cycles,
      ),
      ['cycleIndex'],
    ),
  );
