import type {
  PlanSettings,
  SpecialSession,
  TimedPhase,
} from '../../types/special';
import type { Instant } from '../../types/time';
import { MINUTE_MS } from '../time/units';

export type PlanTiming = Omit<PlanSettings, 'name'>;

type PlannedPhase = { phase: TimedPhase; minutes: number };

/** Work and rest alternate, and the last cycle has no rest. */
export const listPhases = (timing: PlanTiming): PlannedPhase[] =>
  Array.from({ length: timing.cycles * 2 - 1 }, (_, index) =>
    index % 2 === 0
      ? { phase: 'work', minutes: timing.workMin }
      : { phase: 'rest', minutes: timing.restMin },
  );

const sumDurationMs = (phases: PlannedPhase[]): number =>
  phases.reduce((totalMs, { minutes }) => totalMs + minutes * MINUTE_MS, 0);

export const getPlanDurationMs = (timing: PlanTiming): number =>
  sumDurationMs(listPhases(timing));

/** The phase that is running or paused. */
export const getTimedPhase = (session: SpecialSession): TimedPhase =>
  session.pausedPhase ?? (session.phase === 'rest' ? 'rest' : 'work');

/** The index of the running or paused phase in `listPhases`. */
export const getPhaseIndex = (session: SpecialSession): number =>
  session.cycleIndex * 2 + (getTimedPhase(session) === 'rest' ? 1 : 0);

export const listLaterPhases = (session: SpecialSession): PlannedPhase[] =>
  listPhases(session.plan).slice(getPhaseIndex(session) + 1);

/** When a running session ends if nothing is paused or skipped. */
export const getFinishAt = (session: SpecialSession): Instant =>
  session.phaseEndsAt + sumDurationMs(listLaterPhases(session));
