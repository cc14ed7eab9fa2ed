import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  listPlanTotals,
  sortNewestFirst,
  sumWorkByDay,
} from '../../domain/special/history';
import {
  advanceSession,
  correctClockSetBack,
} from '../../domain/special/session';
import type { SpecialSession } from '../../types/special';
import { selectTime } from '../slices/clockSlice';
import { selectSpecialPlans } from '../slices/recordSlices';
import {
  selectActiveSession,
  selectFinishedSessions,
  selectLastFinishedSession,
  selectSessionObservedAt,
} from '../slices/sessionsSlice';
import type { RootState } from '../types';

export const selectSortedPlans = createSelector([selectSpecialPlans], plans =>
  [...plans].sort((first, second) => first.name.localeCompare(second.name)),
);

/**
 * The active run at the latest clock reading, else the one that last finished.
 * It does not wait for storage, so a slow or failed write cannot stall the timer.
 */
export const selectCurrentSession = createSelector(
  [
    selectActiveSession,
    selectLastFinishedSession,
    selectSessionObservedAt,
    selectTime,
  ],
  (active, lastFinished, observedAt, time) =>
    active
      ? advanceSession(correctClockSetBack(active, observedAt, time), time)
      : lastFinished,
  // The default cache would keep one entry for every clock reading.
  { memoize: lruMemoize },
);

/** Newest first, and empty until the history is loaded. */
export const selectPastSessions = createSelector(
  [selectFinishedSessions],
  sessions => sortNewestFirst(sessions ?? []),
);

/** An old notification can reopen a summary seen in an earlier process; the history holds that run. */
export const selectRunPageSession = (
  state: RootState,
): SpecialSession | undefined =>
  selectCurrentSession(state) ?? selectPastSessions(state)[0];

export const selectWorkByDay = createSelector(
  [selectPastSessions],
  sumWorkByDay,
);

export const selectPlanTotals = createSelector(
  [selectPastSessions, selectSpecialPlans],
  listPlanTotals,
);
