export type DeviceInfo = {
  os: 'ios' | 'android';
  osVersion: string;
  appVersion: string;
  buildNumber: string;
};

export interface DeviceService {
  getInfo(): DeviceInfo;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
