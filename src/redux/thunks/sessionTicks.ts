import { SECOND_MS } from '../../domain/time/units';
import type { CancelTimer } from '../../services/clock/Clock';
import {
  selectActiveSession,
  sessionTimeObserved,
} from '../slices/sessionsSlice';
import type { AppThunk } from '../types';
import { syncWithClock } from './lifecycle';

/**
 * Calls `onTick` whenever the active run's countdown reaches a whole second.
 * A tick dispatches nothing unless it finds that the clock was set back.
 */
export const startSessionTicks =
  (onTick: () => void): AppThunk<CancelTimer> =>
  (dispatch, getState, { services: { clock } }) => {
    let cancelTimer: CancelTimer;

    const scheduleTick = () => {
      const session = selectActiveSession(getState());
      const scheduledAt = clock.getNow();
      const remainingMs = session ? session.phaseEndsAt - scheduledAt : 0;
      const delayMs = Math.max(0, remainingMs) % SECOND_MS || SECOND_MS;
      cancelTimer = clock.startTimer(() => {
        const isClockSetBack = clock.getNow() < scheduledAt;
        // A session stored since `scheduledAt` can already follow the new clock.
        if (isClockSetBack && selectActiveSession(getState()) === session) {
          dispatch(sessionTimeObserved(scheduledAt + delayMs));
          dispatch(syncWithClock());
        }
        scheduleTick();
        onTick();
      }, delayMs);
    };

    scheduleTick();
    return () => cancelTimer();
  };
