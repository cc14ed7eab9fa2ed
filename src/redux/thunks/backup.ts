import { EMPTY_USER_DATA } from '../../db/database';
import { DEFAULT_DEVICE_DATA } from '../../db/deviceSchemas';
import {
  type Backup,
  BACKUP_APP,
  type BackupError,
  exceedsBackupSize,
  MAX_BACKUP_BYTES,
} from '../../domain/backup/backupFormat';
import { parseBackup } from '../../domain/backup/parseBackup';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { toIsoDate } from '../../domain/time/dayNumber';
import type { Result } from '../../types/result';
import type { UserData } from '../../types/userData';
import { createFailure, createSuccess } from '../../utils/result';
import { userDataLoaded } from '../actions';
import { selectLaunchData } from '../selectors/launchData';
import { appStateChanged } from '../slices/appSlice';
import { readClock, selectToday } from '../slices/clockSlice';
import { deviceDataChanged, selectEntitlement } from '../slices/deviceSlice';
import { reminderStateChanged } from '../slices/remindersSlice';
import type { AppThunk } from '../types';
import { commitChange, type SaveThunk } from './commitChange';
import { logDiagnostic } from './deviceData';
import { cleanUpStorage } from './loadData';
import { loadFinishedSessions } from './sessions';
import { clearDiagnosticsIfOff } from './settings';

export const createBackupText =
  (): SaveThunk<string> => async (dispatch, getState) => {
    const sessions = await dispatch(loadFinishedSessions());
    if (!sessions.ok) {
      return sessions;
    }
    const data = {
      ...selectLaunchData(getState()),
      finishedSessions: sessions.value,
    };
    return createSuccess(serializeBackup(data, dispatch(readClock())));
  };

/** An `oversized` backup is shared too, but an import would refuse it. */
export const exportBackup =
  (): AppThunk<Promise<'failed' | 'oversized' | 'shared'>> =>
  async (dispatch, getState, { services }) => {
    try {
      const text = await dispatch(createBackupText());
      if (!text.ok) {
        return 'failed';
      }
      const fileName = `${BACKUP_APP}-backup-${toIsoDate(selectToday(getState()))}.json`;
      await services.files.shareJsonFile(fileName, text.value);
      return exceedsBackupSize(text.value) ? 'oversized' : 'shared';
    } catch {
      dispatch(logDiagnostic('exportFailed'));
      return 'failed';
    }
  };

export const readBackupText =
  (text: string): AppThunk<Result<Backup, BackupError>> =>
  dispatch =>
    parseBackup(text, dispatch(readClock()));

/** Reads and validates a file without changing anything. Null means that none was picked. */
export const pickBackup =
  (): AppThunk<Promise<Result<Backup | null, BackupError>>> =>
  async (dispatch, _, { services }) => {
    try {
      const file = await services.files.pickFile();
      if (file === null) {
        return createSuccess(null);
      }
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        return createFailure({ code: 'tooLarge' });
      }
      const text = await file.readText();
      return text === null
        ? createFailure({ code: 'notUtf8' })
        : dispatch(readBackupText(text));
    } catch {
      dispatch(logDiagnostic('importFailed'));
      return createFailure({ code: 'unreadable' });
    }
  };

/** Replaces all user data or none. Records over the free limits are kept. */
export const replaceUserData = (data: UserData): SaveThunk<void> =>
  commitChange(() => async (dispatch, _, { database }) => {
    await database.replaceUserData(data);
    dispatch(userDataLoaded(data));
    dispatch(clearDiagnosticsIfOff());
    dispatch(cleanUpStorage());
    return createSuccess(undefined);
  });

const wipeDeviceData =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { database, storageQueue }) =>
    storageQueue.runJob(async () => {
      await database.cleanUpStore();
      await database.wipeDeviceData();
      const entitlement = selectEntitlement(getState());
      dispatch(deviceDataChanged({ ...DEFAULT_DEVICE_DATA, entitlement }));
      dispatch(appStateChanged({ damagedCount: 0 }));
    });

/** Removes everything except the entitlement. */
export const wipeAllData =
  (): SaveThunk<void> =>
  async (dispatch, _, { services: { files, scheduler }, refillQueue }) => {
    dispatch(reminderStateChanged({ transientReminder: null }));
    let result = await dispatch(replaceUserData(EMPTY_USER_DATA));
    if (!result.ok) {
      return result;
    }
    // A failed step must not leave the data of the later steps on the device.
    for (const runStep of [
      () => refillQueue.runJob(() => scheduler.cancelAll()),
      () => dispatch(wipeDeviceData()),
      () => files.deleteTemporaryFiles(),
    ]) {
      try {
        await runStep();
      } catch {
        result = createFailure({ code: 'storageFailed' });
      }
    }
    if (!result.ok) {
      dispatch(logDiagnostic('storageWriteFailed'));
    }
    return result;
  };
