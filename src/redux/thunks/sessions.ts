import { getPhaseIndex } from '../../domain/special/phases';
import {
  advanceSession,
  checkpointSession,
  correctClockSetBack,
  skipPhase,
  startSession,
} from '../../domain/special/session';
import type { SpecialPlan, SpecialSession } from '../../types/special';
import type { TimeContext } from '../../types/time';
import { createId } from '../../utils/createId';
import { createFailure, createSuccess } from '../../utils/result';
import { appStateChanged, selectIsForeground } from '../slices/appSlice';
import {
  finishedSessionsLoaded,
  selectActiveSession,
  selectFinishedSessions,
  selectSessionObservedAt,
  sessionSaved,
  summarySeen,
} from '../slices/sessionsSlice';
import type { AppThunk } from '../types';
import { commitChange, type SaveThunk } from './commitChange';
import { logDiagnostic } from './deviceData';

const writeSession =
  (session: SpecialSession): SaveThunk<SpecialSession> =>
  async (dispatch, _, { database }) => {
    await database.saveSession(session);
    dispatch(sessionSaved(session));
    return createSuccess(session);
  };

/** Fails as `stale` while another run is active. */
export const startPlan = (plan: SpecialPlan): SaveThunk<SpecialSession> =>
  commitChange(
    ({ now }) =>
      async (dispatch, getState) =>
        selectActiveSession(getState())
          ? createFailure({ code: 'stale' })
          : dispatch(writeSession(startSession(plan, createId(), now))),
  );

/** Applies a rule such as `pauseSession` to the active run and stores the result. */
export const updateSession = (
  update: (session: SpecialSession, time: TimeContext) => SpecialSession,
): SaveThunk<SpecialSession> =>
  commitChange(time => async (dispatch, getState) => {
    const state = getState();
    const before = selectActiveSession(state);
    if (!before) {
      return createFailure({ code: 'stale' });
    }
    const observedAt = selectSessionObservedAt(state);
    const updated = update(correctClockSetBack(before, observedAt, time), time);
    // A background process can be killed at any time, which loses `observedAt`.
    const after = selectIsForeground(state)
      ? updated
      : checkpointSession(updated, time);
    return after === before
      ? createFailure({ code: 'stale' })
      : dispatch(writeSession(after));
  });

/** A press that arrives after the phase at `phaseIndex` has ended leaves the next phase alone. */
export const skipSessionPhase = (
  phaseIndex: number,
): SaveThunk<SpecialSession> =>
  updateSession((stored, time) => {
    const session = advanceSession(stored, time);
    return getPhaseIndex(session) === phaseIndex
      ? skipPhase(session, time)
      : session;
  });

/** A failure is harmless: the next launch offers the summary again. */
export const markSummarySeen =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { database, storageQueue }) => {
    dispatch(summarySeen());
    return storageQueue
      .runJob(database.clearUnseenSummary)
      .catch(() => dispatch(logDiagnostic('storageWriteFailed')));
  };

/** Reads the history on first use, so its size does not slow the launch. */
export const loadFinishedSessions =
  (): SaveThunk<SpecialSession[]> =>
  (dispatch, getState, { database, storageQueue }) =>
    storageQueue.runJob(async () => {
      const loaded = selectFinishedSessions(getState());
      if (loaded) {
        return createSuccess(loaded);
      }
      try {
        const sessions = await database.readFinishedSessions();
        dispatch(finishedSessionsLoaded(sessions));
        dispatch(appStateChanged({ damagedCount: database.getDamagedCount() }));
        return createSuccess(sessions);
      } catch {
        dispatch(logDiagnostic('storageReadFailed'));
        return createFailure({ code: 'storageFailed' });
      }
    });
