import type { SpecialSession } from '../../types/special';
import type { TimeContext } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { appStateChanged } from '../slices/appSlice';
import {
  finishedSessionsLoaded,
  selectActiveSession,
  selectFinishedSessions,
  sessionSaved,
} from '../slices/sessionsSlice';
import { commitChange, type SaveThunk } from './commitChange';
import { logDiagnostic } from './deviceData';

/** Applies a rule such as `pauseSession` to the active run and stores the result. */
export const updateSession = (
  update: (session: SpecialSession, time: TimeContext) => SpecialSession,
): SaveThunk<SpecialSession> =>
  commitChange(time => async (dispatch, getState, { database }) => {
    const before = selectActiveSession(getState());
    const after = before && update(before, time);
    if (!after || after === before) {
      return createFailure({ code: 'stale' });
    }
    await database.saveSession(after);
    dispatch(sessionSaved(after));
    return createSuccess(after);
  });

/** Reads the history on first use, so its size does not slow the launch. */
export const loadFinishedSessions =
  (): SaveThunk<SpecialSession[]> =>
  (dispatch, getState, { database, storageQueue }) =>
    storageQueue.run(async () => {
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
