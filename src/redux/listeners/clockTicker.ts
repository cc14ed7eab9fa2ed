import { isRunning } from '../../domain/special/session';
import { floorToMinute, MINUTE_MS } from '../../domain/time/units';
import type { CancelTimer, Clock } from '../../services/clock/Clock';
import type { Instant } from '../../types/time';
import { selectIsForeground } from '../slices/appSlice';
import { selectNow } from '../slices/clockSlice';
import { selectActiveSession } from '../slices/sessionsSlice';
import { syncWithClock } from '../thunks/lifecycle';
import type { AppStore, RootState } from '../types';

/** The next minute boundary or phase end. Null in the background, where nothing ticks. */
const selectNextTickAt = (state: RootState): Instant | null => {
  if (!selectIsForeground(state)) {
    return null;
  }
  const now = selectNow(state);
  const nextMinuteAt = floorToMinute(now) + MINUTE_MS;
  const session = selectActiveSession(state);
  return session && isRunning(session) && session.phaseEndsAt > now
    ? Math.min(nextMinuteAt, session.phaseEndsAt)
    : nextMinuteAt;
};

export const startClockTicker = (store: AppStore, clock: Clock): void => {
  let scheduledTickAt: Instant | null = null;
  let cancelTimer: CancelTimer | undefined;

  const handleTick = () => {
    scheduledTickAt = null;
    store.dispatch(syncWithClock());
  };

  store.subscribe(() => {
    const tickAt = selectNextTickAt(store.getState());
    if (tickAt === scheduledTickAt) {
      return;
    }
    cancelTimer?.();
    scheduledTickAt = tickAt;
    if (tickAt !== null) {
      cancelTimer = clock.startTimer(handleTick, tickAt - clock.getNow());
    }
  });
};
