import { Platform } from 'react-native';
import { NativeBilling } from '../specs/NativeBilling';
import { createStoreEntitlementService } from './billing/createStoreEntitlementService';
import { systemClock } from './clock/systemClock';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { systemDevice } from './device/systemDevice';
import { systemFiles } from './files/systemFiles';
import { systemLifecycle } from './lifecycle/systemLifecycle';
import { systemLocation } from './location/systemLocation';
import { createNetInfoService } from './network/createNetInfoService';
import { createNotifeeScheduler } from './reminders/createNotifeeScheduler';
import type { Services } from './Services';
import { createDeviceStorage } from './storage/createDeviceStorage';

export const createDeviceServices = (): Services => ({
  clock: systemClock,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  device: systemDevice,
  entitlements: createStoreEntitlementService(NativeBilling, systemClock),
  files: systemFiles,
  lifecycle: systemLifecycle,
  location: systemLocation,
  network: createNetInfoService(),
  scheduler: createNotifeeScheduler(systemClock),
  storage: createDeviceStorage(),
});
