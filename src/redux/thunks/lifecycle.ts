import { advanceSession } from '../../domain/special/session';
import { appStateChanged } from '../slices/appSlice';
import { readClock } from '../slices/clockSlice';
import type { AppThunk } from '../types';
import { storeDeviceValue } from './deviceData';
import { refreshEntitlement } from './entitlement';
import { loadData } from './loadData';
import { refillReminders } from './refill';
import { updateSession } from './sessions';

/** Resolves once no storage operation or refill is queued. */
export const waitUntilIdle =
  (): AppThunk<Promise<void>> =>
  async (_, __, { storageQueue, refillQueue }) => {
    do {
      await storageQueue.waitForJobs();
      await refillQueue.waitForJobs();
    } while (!storageQueue.isIdle() || !refillQueue.isIdle());
  };

/** Brings the active run and the pending reminders up to the current time. */
export const syncWithClock = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(readClock());
  const advanced = await dispatch(updateSession(advanceSession));
  // A saved change has already queued its own refill.
  await dispatch(advanced.ok ? waitUntilIdle() : refillReminders());
  await dispatch(storeDeviceValue('deliveryLog'));
};

/** Runs at launch and on every move between foreground and background. */
export const handleLifecycleChange =
  (isForeground: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _, { services, reminderWriter }) => {
    const languageTags = services.device.getLanguageTags();
    dispatch(readClock());
    dispatch(appStateChanged({ isForeground, languageTags }));
    if (!(await dispatch(loadData()))) {
      return;
    }
    if (isForeground) {
      reminderWriter.invalidateSentState();
      dispatch(refreshEntitlement());
    }
    await dispatch(syncWithClock());
  };
