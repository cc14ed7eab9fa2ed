import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { DEFAULT_DEVICE_DATA } from '../../db/deviceSchemas';
import { getVipStatus } from '../../domain/vip/vipStatus';
import type { DeviceData } from '../../types/deviceData';
import type { appSlice } from './appSlice';
import { type clockSlice, selectNow } from './clockSlice';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: DEFAULT_DEVICE_DATA,
  reducers: {
    deviceDataChanged: (state, action: PayloadAction<Partial<DeviceData>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectDeliveryLog: state => state.deliveryLog,
    selectDeviceFlags: state => state.flags,
    selectDiagnostics: state => state.diagnostics,
    selectEntitlement: state => state.entitlement,
    selectSunTimes: state => state.sunTimes,
  },
});

type SelectorState = WithSlice<typeof deviceSlice> &
  WithSlice<typeof appSlice> &
  WithSlice<typeof clockSlice>;

export const { deviceDataChanged } = deviceSlice.actions;
export const {
  selectDeliveryLog,
  selectDeviceFlags,
  selectDiagnostics,
  selectEntitlement,
  selectSunTimes,
} = deviceSlice.selectors;

export const selectVipStatus = (state: SelectorState) =>
  getVipStatus(selectEntitlement(state), selectNow(state));

export const selectIsVip = (state: SelectorState) =>
  selectVipStatus(state) === 'vip';

export const selectUnreportedDamageCount = (state: SelectorState) =>
  state.app.damagedCount - selectDeviceFlags(state).acknowledgedDamageCount;
