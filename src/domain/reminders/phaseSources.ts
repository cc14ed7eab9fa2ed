import type { ReminderSource } from '../../types/reminder';
import type { SpecialSession } from '../../types/special';
import type { TimeZone } from '../../types/time';
import { endPhase, isRunning } from '../special/session';
import { createSingleSource } from './singleSource';

/** One reminder for each remaining phase change. A paused run has none. */
export const listPhaseSources = (
  activeSession: SpecialSession | null,
  zone: TimeZone,
): ReminderSource[] => {
  const sources: ReminderSource[] = [];
  let session = activeSession;
  while (session && isRunning(session)) {
    const fireAt = session.phaseEndsAt;
    session = endPhase(session, { now: fireAt, zone });
    sources.push(
      createSingleSource({
        kind: 'phase',
        fireAt,
        plan: session.plan,
        phase: isRunning(session) ? session.phase : 'finished',
        cycleIndex: session.cycleIndex,
      }),
    );
  }
  return sources;
};
