import type { DeviceInfo } from '../../src/services/device/DeviceService';
import type { LocationPermission } from '../../src/services/location/LocationService';
import type { NotificationPermission } from '../../src/services/reminders/ReminderScheduler';
import type { StoreOutcome } from '../standIns/SandboxStore';

const SESSION_KEY = 'previewOptions';

/** The simulated phone's switches. Each can also be given in the URL's query. */
export type PreviewOptions = {
  /** An ISO date-time at which the clock stands still; empty for a live clock. */
  now: string;
  zone: string;
  panel: 'on' | 'off';
  size: 'phone' | 'small' | 'tablet' | 'landscape';
  os: DeviceInfo['os'];
  network: 'online' | 'offline';
  notifications: NotificationPermission;
  location: LocationPermission;
  store: StoreOutcome;
};

const DEFAULT_OPTIONS: PreviewOptions = {
  now: '',
  zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  panel: 'on',
  size: 'phone',
  os: 'ios',
  network: 'online',
  notifications: 'granted',
  location: 'denied',
  store: 'success',
};

const isReload = (): boolean =>
  performance
    .getEntriesByType('navigation')
    .some(entry => (entry as PerformanceNavigationTiming).type === 'reload');

export const savePreviewOptions = (options: PreviewOptions): void =>
  sessionStorage.setItem(SESSION_KEY, JSON.stringify(options));

/** Moves the options out of the URL, so the app sees only its own link. A reload keeps them. */
export const takePreviewOptions = (): PreviewOptions => {
  const url = new URL(window.location.href);
  const saved = isReload() ? sessionStorage.getItem(SESSION_KEY) : null;
  const options = { ...DEFAULT_OPTIONS, ...JSON.parse(saved ?? '{}') };
  for (const name of Object.keys(DEFAULT_OPTIONS)) {
    const value = url.searchParams.get(name);
    if (value !== null) {
      // An unescaped "+" in a UTC offset is decoded as a space.
      options[name] = value.replace(' ', '+');
      url.searchParams.delete(name);
    }
  }
  window.history.replaceState(null, '', url);
  return options;
};
