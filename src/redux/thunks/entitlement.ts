import { withTimeout } from '../../services/clock/withTimeout';
import type { StoreEntitlement } from '../../types/entitlement';
import { readClock } from '../slices/clockSlice';
import { selectEntitlement } from '../slices/deviceSlice';
import type { AppThunk } from '../types';
import { logDiagnostic, saveDeviceValue } from './deviceData';

export const saveStoreAnswer =
  (answer: StoreEntitlement): AppThunk<Promise<void>> =>
  dispatch => {
    const lastCheckedAt = dispatch(readClock()).now;
    return dispatch(
      saveDeviceValue('entitlement', { ...answer, lastCheckedAt }),
    );
  };

/** Asks the store again. A failure leaves the saved entitlement untouched. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { entitlements, clock } }) => {
    const savedAtStart = selectEntitlement(getState());
    try {
      const answer = await withTimeout(entitlements.current(), clock);
      // A purchase that completed during the lookup is the newer answer.
      if (selectEntitlement(getState()) === savedAtStart) {
        await dispatch(saveStoreAnswer(answer));
      }
    } catch {
      dispatch(logDiagnostic('storeFailed'));
    }
  };
