import type { LimitName } from '../../domain/vip/freeLimits';
import type { FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { TimeContext } from '../../types/time';
import { createFailure } from '../../utils/result';
import { selectLoadStatus } from '../slices/appSlice';
import { readClock } from '../slices/clockSlice';
import type { AppThunk } from '../types';
import { logDiagnostic } from './deviceData';
import { refillReminders } from './refill';

/** `stale` means that the request no longer applies, as after a double tap. */
export type SaveError =
  | { code: 'invalid'; fields: FieldErrors }
  | { code: 'limitReached'; limit: LimitName }
  | { code: 'stale' }
  | { code: 'storageFailed' };

export type SaveResult<Value> = Result<Value, SaveError>;

export type SaveThunk<Value> = AppThunk<Promise<SaveResult<Value>>>;

/**
 * The one path for changing user data, from screens and from notification
 * buttons alike. Changes run one at a time, so each sees the previous one's
 * result. `createChange` must write to storage before it dispatches. A refill
 * follows without delaying the result.
 */
export const commitChange =
  <Value>(
    createChange: (time: TimeContext) => SaveThunk<Value>,
  ): SaveThunk<Value> =>
  (dispatch, getState, { storageQueue }) =>
    storageQueue.runJob(async () => {
      if (selectLoadStatus(getState()) !== 'ready') {
        return createFailure({ code: 'storageFailed' });
      }
      try {
        const result = await dispatch(createChange(dispatch(readClock())));
        if (result.ok) {
          dispatch(refillReminders());
        }
        return result;
      } catch {
        dispatch(logDiagnostic('storageWriteFailed'));
        return createFailure({ code: 'storageFailed' });
      }
    });
