import { LOG_LIMITS } from '../../domain/validation/limits';
import type {
  DeviceData,
  DeviceFlags,
  DiagnosticCode,
} from '../../types/deviceData';
import { selectLoadStatus } from '../slices/appSlice';
import {
  deviceDataChanged,
  selectDeviceFlags,
  selectDiagnostics,
} from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** Writes the current value of `name` unless storage already holds it. It never rejects. */
export const storeDeviceValue =
  (name: keyof DeviceData): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, storageQueue }) => {
    if (selectLoadStatus(getState()) !== 'ready') {
      return;
    }
    try {
      await storageQueue.runJob(() =>
        database.saveDeviceValue(name, getState().device[name]),
      );
    } catch {
      if (name !== 'diagnostics') {
        dispatch(logDiagnostic('storageWriteFailed'));
      }
    }
  };

/**
 * Applies a device value at once and then stores it. It never rejects: the
 * value stays in force for this process even when storage is full.
 */
export const saveDeviceValue =
  <Name extends keyof DeviceData>(
    name: Name,
    value: DeviceData[Name],
  ): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(deviceDataChanged({ [name]: value }));
    return dispatch(storeDeviceValue(name));
  };

export const updateDeviceFlags =
  (changes: Partial<DeviceFlags>): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      saveDeviceValue('flags', {
        ...selectDeviceFlags(getState()),
        ...changes,
      }),
    );

export const logDiagnostic =
  (code: DiagnosticCode): AppThunk =>
  (dispatch, getState, { services }) => {
    const state = getState();
    if (!selectSettings(state).diagnosticsOn) {
      return;
    }
    const { routeName } = state.app;
    const entry = { at: services.clock.getNow(), code, routeName };
    const entries = [...selectDiagnostics(state), entry];
    dispatch(
      saveDeviceValue('diagnostics', entries.slice(-LOG_LIMITS.diagnostics)),
    );
  };

export const acknowledgeDamage =
  (): AppThunk<Promise<void>> => (dispatch, getState) =>
    dispatch(
      updateDeviceFlags({
        acknowledgedDamageCount: getState().app.damagedCount,
      }),
    );
