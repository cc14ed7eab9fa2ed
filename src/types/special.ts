import type { Instant, IsoDate } from './time';

export type PlanSettings = {
  name: string;
  workMin: number;
  restMin: number;
  cycles: number;
};

export type SpecialPlan = PlanSettings & { id: string };

export type TimedPhase = 'work' | 'rest';

/** Work done on one local day. */
export type DailyWork = { date: IsoDate; workedSec: number };

export type SpecialSession = {
  id: string;
  planId: string;
  /** The plan as it was at the start; later edits do not affect the run. */
  plan: PlanSettings;
  startedAt: Instant;
  endedAt: Instant | null;
  phase: TimedPhase | 'paused' | 'finished';
  pausedPhase: TimedPhase | null;
  /** Zero-based. */
  cycleIndex: number;
  phaseEndsAt: Instant;
  pausedRemainingSec: number | null;
  /** How much of the current phase `workedSec` and `dailyWork` account for. */
  phaseCountedSec: number;
  workedSec: number;
  dailyWork: DailyWork[];
  /** True when the user stopped the run before its last phase ended. */
  stoppedEarly: boolean;
};
