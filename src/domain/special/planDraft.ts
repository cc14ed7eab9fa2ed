import type { FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { SpecialPlan } from '../../types/special';
import { createFailure, createSuccess } from '../../utils/result';
import { parseInteger, validateRequiredText } from '../validation/fields';
import { INTEGER_RANGES, TEXT_LIMITS } from '../validation/limits';
import type { PlanTiming } from './phases';

/** A plan with its numbers as they were typed. */
export type PlanDraft = Record<keyof SpecialPlan, string>;

export const PLAN_PRESETS = [
  { workMin: '25', restMin: '5' },
  { workMin: '50', restMin: '10' },
  { workMin: '90', restMin: '20' },
];

export const createPlanDraft = (id: string): PlanDraft => ({
  id,
  name: '',
  ...PLAN_PRESETS[0],
  cycles: '4',
});

export const toPlanDraft = (plan: SpecialPlan): PlanDraft => ({
  ...plan,
  workMin: String(plan.workMin),
  restMin: String(plan.restMin),
  cycles: String(plan.cycles),
});

export const parsePlanTiming = (
  draft: PlanDraft,
): Result<PlanTiming, FieldErrors> => {
  const workMin = parseInteger(draft.workMin, INTEGER_RANGES.workMin);
  const restMin = parseInteger(draft.restMin, INTEGER_RANGES.restMin);
  const cycles = parseInteger(draft.cycles, INTEGER_RANGES.cycles);
  if (workMin.ok && restMin.ok && cycles.ok) {
    return createSuccess({
      workMin: workMin.value,
      restMin: restMin.value,
      cycles: cycles.value,
    });
  }
  return createFailure({
    workMin: workMin.ok ? undefined : workMin.error,
    restMin: restMin.ok ? undefined : restMin.error,
    cycles: cycles.ok ? undefined : cycles.error,
  });
};

export const buildPlan = (
  draft: PlanDraft,
): Result<SpecialPlan, FieldErrors> => {
  const name = draft.name.trim();
  const nameError = validateRequiredText(name, TEXT_LIMITS.planName);
  const timing = parsePlanTiming(draft);
  return timing.ok && !nameError
    ? createSuccess({ id: draft.id, name, ...timing.value })
    : createFailure({ name: nameError, ...(timing.ok ? {} : timing.error) });
};
