import type { Entitlement } from './entitlement';
import type { DeliveryLog } from './reminder';
import type { SunTimes } from './sunTimes';
import type { Instant } from './time';

export const DIAGNOSTIC_CODES = [
  'exportFailed',
  'importFailed',
  'locationFailed',
  'recordDamaged',
  'refillFailed',
  'scheduleFailed',
  'screenCrashed',
  'storageReadFailed',
  'storageWriteFailed',
  'storeFailed',
  'systemCallFailed',
] as const;

export type DiagnosticCode = (typeof DIAGNOSTIC_CODES)[number];

/** Holds no free text, so record contents cannot reach the log. */
export type DiagnosticEntry = {
  at: Instant;
  code: DiagnosticCode;
  routeName: string | null;
};

export type DeviceFlags = {
  notificationAsked: boolean;
  /** How many quarantined records the user has been told about. */
  acknowledgedDamageCount: number;
};

/** State that belongs to this device and never enters a backup. */
export type DeviceData = {
  deliveryLog: DeliveryLog;
  diagnostics: DiagnosticEntry[];
  entitlement: Entitlement | null;
  flags: DeviceFlags;
  sunTimes: SunTimes | null;
};
