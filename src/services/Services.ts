import type { EntitlementService } from './billing/EntitlementService';
import type { Clock } from './clock/Clock';
import type { DatePicker } from './datePicker/DatePicker';
import type { DeviceService } from './device/DeviceService';
import type { FileService } from './files/FileService';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { LocationService } from './location/LocationService';
import type { NetworkService } from './network/NetworkService';
import type { ReminderScheduler } from './reminders/ReminderScheduler';
import type { KeyValueStore } from './storage/KeyValueStore';

/** Everything that the app needs from the platform. The entry point supplies it. */
export type Services = {
  clock: Clock;
  DatePicker: DatePicker;
  device: DeviceService;
  entitlements: EntitlementService;
  files: FileService;
  lifecycle: AppLifecycle;
  location: LocationService;
  network: NetworkService;
  scheduler: ReminderScheduler;
  storage: KeyValueStore;
};
