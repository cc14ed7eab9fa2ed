import {
  StoreError,
  type StoreErrorCode,
  type StoreProduct,
} from '../../services/billing/EntitlementService';
import { withTimeout } from '../../services/clock/withTimeout';
import type { Services } from '../../services/Services';
import type { StoreEntitlement } from '../../types/entitlement';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { readClock } from '../slices/clockSlice';
import { selectEntitlement } from '../slices/deviceSlice';
import type { AppThunk } from '../types';
import { logDiagnostic, saveDeviceValue } from './deviceData';

export type StoreResult<Value> = Result<Value, StoreErrorCode>;

export type StoreThunk<Value> = AppThunk<Promise<StoreResult<Value>>>;

export const saveStoreAnswer =
  (answer: StoreEntitlement): AppThunk<Promise<void>> =>
  dispatch => {
    const lastCheckedAt = dispatch(readClock()).now;
    return dispatch(
      saveDeviceValue('entitlement', { ...answer, lastCheckedAt }),
    );
  };

/** Converts a rejection or a timeout to a failed `Result`. */
const callStore =
  <Value>(request: (services: Services) => Promise<Value>): StoreThunk<Value> =>
  async (dispatch, _, { services }) => {
    try {
      return createSuccess(await request(services));
    } catch (error) {
      const code = error instanceof StoreError ? error.code : 'failed';
      if (code === 'failed') {
        dispatch(logDiagnostic('storeFailed'));
      }
      return createFailure(code);
    }
  };

/** Has no timeout, because payment and sign-in sheets wait for a person. */
const requestEntitlement =
  (method: 'purchase' | 'restore'): StoreThunk<StoreEntitlement> =>
  async dispatch => {
    const result = await dispatch(
      callStore(({ entitlements }) => entitlements[method]()),
    );
    if (result.ok) {
      await dispatch(saveStoreAnswer(result.value));
    }
    return result;
  };

export const purchaseVip = () => requestEntitlement('purchase');

export const restoreVip = () => requestEntitlement('restore');

export const loadVipProduct = (): StoreThunk<StoreProduct> =>
  callStore(({ entitlements, clock }) =>
    withTimeout(entitlements.getProduct(), clock),
  );

/** Asks the store again. A failure leaves the saved entitlement untouched. */
export const refreshEntitlement =
  (): StoreThunk<StoreEntitlement> => async (dispatch, getState) => {
    const savedAtStart = selectEntitlement(getState());
    const result = await dispatch(
      callStore(({ entitlements, clock }) =>
        withTimeout(entitlements.current(), clock),
      ),
    );
    // A purchase that completed during the lookup is the newer answer.
    if (result.ok && selectEntitlement(getState()) === savedAtStart) {
      await dispatch(saveStoreAnswer(result.value));
    }
    return result;
  };

export const manageSubscription = (): StoreThunk<void> => async dispatch => {
  const result = await dispatch(
    callStore(({ entitlements }) => entitlements.openManagement()),
  );
  // The iOS sheet opens inside the app, so closing it is no foreground event.
  if (result.ok) {
    dispatch(refreshEntitlement());
  }
  return result;
};
