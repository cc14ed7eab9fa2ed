import type {
  PlanSettings,
  SpecialPlan,
  SpecialSession,
  TimedPhase,
} from '../../types/special';
import type { Instant, TimeContext } from '../../types/time';
import { SECOND_MS } from '../time/units';
import { addDailyWork } from './dailyWork';

export type RunningSession = SpecialSession & { phase: TimedPhase };

export const isRunning = (session: SpecialSession): session is RunningSession =>
  session.phase === 'work' || session.phase === 'rest';

export const getPhaseDurationSec = (
  plan: PlanSettings,
  phase: TimedPhase,
): number => (phase === 'work' ? plan.workMin : plan.restMin) * 60;

const getUncountedSec = (session: RunningSession): number =>
  Math.max(
    0,
    getPhaseDurationSec(session.plan, session.phase) - session.phaseCountedSec,
  );

/** Never negative, and never more than the phase has left if the clock is set back. */
export const getRemainingSec = (
  session: SpecialSession,
  now: Instant,
): number => {
  if (!isRunning(session)) {
    return session.pausedRemainingSec ?? 0;
  }
  const remainingSec = Math.ceil((session.phaseEndsAt - now) / SECOND_MS);
  return Math.max(0, Math.min(remainingSec, getUncountedSec(session)));
};

const beginPhase = (plan: PlanSettings, phase: TimedPhase, now: Instant) => ({
  phase,
  pausedPhase: null,
  phaseEndsAt: now + getPhaseDurationSec(plan, phase) * SECOND_MS,
  pausedRemainingSec: null,
  phaseCountedSec: 0,
});

export const startSession = (
  { id: planId, ...plan }: SpecialPlan,
  id: string,
  now: Instant,
): SpecialSession => ({
  id,
  planId,
  plan,
  startedAt: now,
  endedAt: null,
  cycleIndex: 0,
  ...beginPhase(plan, 'work', now),
  workedSec: 0,
  dailyWork: [],
  stoppedEarly: false,
});

/** Moves the part of the phase that has elapsed into the worked totals. */
const countElapsedTime = (
  session: RunningSession,
  { now, zone }: TimeContext,
): RunningSession => {
  const uncountedSec = getUncountedSec(session);
  const elapsedSec = uncountedSec - getRemainingSec(session, now);
  if (elapsedSec === 0) {
    return session;
  }
  const workedSec = session.phase === 'work' ? elapsedSec : 0;
  const startAt = session.phaseEndsAt - uncountedSec * SECOND_MS;
  return {
    ...session,
    phaseCountedSec: session.phaseCountedSec + elapsedSec,
    workedSec: session.workedSec + workedSec,
    dailyWork: addDailyWork(session.dailyWork, startAt, workedSec, zone),
  };
};

/** Records the progress so far, which a clock set back afterwards cannot undo. */
export const checkpointSession = (
  session: SpecialSession,
  time: TimeContext,
): SpecialSession =>
  isRunning(session) ? countElapsedTime(session, time) : session;

const finishSession = (
  session: SpecialSession,
  now: Instant,
): SpecialSession => {
  const endedAt = Math.max(now, session.startedAt);
  return { ...session, phase: 'finished', endedAt, phaseEndsAt: endedAt };
};

/** Ends the current phase at `time.now`. The last cycle has no rest. */
export const endPhase = (
  running: RunningSession,
  time: TimeContext,
): SpecialSession => {
  const session = countElapsedTime(running, time);
  const { plan, cycleIndex } = session;
  if (session.phase === 'rest') {
    const work = beginPhase(plan, 'work', time.now);
    return { ...session, ...work, cycleIndex: cycleIndex + 1 };
  }
  return cycleIndex + 1 < plan.cycles
    ? { ...session, ...beginPhase(plan, 'rest', time.now) }
    : finishSession(session, time.now);
};

/**
 * Rolls forward through every phase that has ended, and re-anchors the phase
 * after the clock is set back. Returns `stored` itself when nothing changed.
 */
export const advanceSession = (
  stored: SpecialSession,
  { now, zone }: TimeContext,
): SpecialSession => {
  let session = stored;
  while (isRunning(session) && session.phaseEndsAt <= now) {
    session = endPhase(session, { now: session.phaseEndsAt, zone });
  }
  if (!isRunning(session)) {
    return session;
  }
  const latestEndAt = now + getUncountedSec(session) * SECOND_MS;
  return session.phaseEndsAt > latestEndAt
    ? { ...session, phaseEndsAt: latestEndAt }
    : session;
};

export const pauseSession = (
  stored: SpecialSession,
  time: TimeContext,
): SpecialSession => {
  const session = advanceSession(stored, time);
  if (!isRunning(session)) {
    return session;
  }
  return {
    ...countElapsedTime(session, time),
    phase: 'paused',
    pausedPhase: session.phase,
    pausedRemainingSec: getRemainingSec(session, time.now),
  };
};

export const resumeSession = (
  session: SpecialSession,
  time: TimeContext,
): SpecialSession =>
  session.pausedPhase === null
    ? advanceSession(session, time)
    : {
        ...session,
        phase: session.pausedPhase,
        pausedPhase: null,
        phaseEndsAt: time.now + getRemainingSec(session, time.now) * SECOND_MS,
        pausedRemainingSec: null,
      };

/**
 * `observedAt` is the latest instant that the run is known to have reached. If
 * the clock now reads earlier, the run continues from where it was then.
 */
export const correctClockSetBack = (
  session: SpecialSession,
  observedAt: Instant,
  time: TimeContext,
): SpecialSession =>
  isRunning(session) && time.now < observedAt
    ? resumeSession(pauseSession(session, { ...time, now: observedAt }), time)
    : session;

export const skipPhase = (
  stored: SpecialSession,
  time: TimeContext,
): SpecialSession => {
  const session = resumeSession(stored, time);
  return isRunning(session) ? endPhase(session, time) : session;
};

export const stopSession = (
  stored: SpecialSession,
  time: TimeContext,
): SpecialSession => {
  const session = resumeSession(stored, time);
  if (!isRunning(session)) {
    return session;
  }
  const counted = countElapsedTime(session, time);
  return { ...finishSession(counted, time.now), stoppedEarly: true };
};
