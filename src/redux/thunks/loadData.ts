import { NewerStorageVersionError } from '../../db/storageClient';
import { userDataLoaded } from '../actions';
import { appStateChanged, selectLoadStatus } from '../slices/appSlice';
import {
  deviceDataChanged,
  selectUnreportedDamageCount,
} from '../slices/deviceSlice';
import { unseenSummaryLoaded } from '../slices/sessionsSlice';
import type { AppThunk } from '../types';
import { logDiagnostic } from './deviceData';

/** A failure is harmless: the next launch repeats the clean-up. */
export const cleanUpStorage =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { database, storageQueue }) =>
    storageQueue
      .runJob(database.cleanUpStore)
      .catch(() => dispatch(logDiagnostic('storageWriteFailed')));

/** Reads storage unless it is already loaded, and resolves to whether the data is available. */
export const loadData =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { database, storageQueue }) =>
    storageQueue.runJob(async () => {
      if (selectLoadStatus(getState()) === 'ready') {
        return true;
      }
      try {
        const { launchData, deviceData, summarySession } =
          await database.readLaunchData();
        dispatch(userDataLoaded(launchData));
        dispatch(deviceDataChanged(deviceData));
        dispatch(unseenSummaryLoaded(summarySession));
      } catch (error) {
        const isNewer = error instanceof NewerStorageVersionError;
        const loadStatus = isNewer ? 'newerVersion' : 'readFailed';
        dispatch(appStateChanged({ loadStatus }));
        return false;
      }
      const damagedCount = database.getDamagedCount();
      dispatch(appStateChanged({ loadStatus: 'ready', damagedCount }));
      if (selectUnreportedDamageCount(getState()) > 0) {
        dispatch(logDiagnostic('recordDamaged'));
      }
      // Queued ahead of the first refill, which lets Today paint before it.
      dispatch(cleanUpStorage());
      return true;
    });
