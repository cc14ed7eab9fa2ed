import type { Settings } from '../../types/settings';
import { createSuccess } from '../../utils/result';
import { selectDiagnostics } from '../slices/deviceSlice';
import { selectSettings, settingsSaved } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { commitChange, type SaveThunk } from './commitChange';
import { saveDeviceValue } from './deviceData';

export const clearDiagnosticsIfOff = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (!selectSettings(state).diagnosticsOn && selectDiagnostics(state).length) {
    dispatch(saveDeviceValue('diagnostics', []));
  }
};

export const updateSettings = (changes: Partial<Settings>): SaveThunk<void> =>
  commitChange(() => async (dispatch, getState, { database }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await database.settings.saveValue(settings);
    dispatch(settingsSaved(settings));
    dispatch(clearDiagnosticsIfOff());
    return createSuccess(undefined);
  });
