import type { DeviceInfo } from '../../src/services/device/DeviceService';
import type {
  ReminderAction,
  ReminderEvent,
  ReminderRequest,
} from '../../src/services/reminders/ReminderScheduler';
import type { Services } from '../../src/services/Services';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import type { Instant } from '../../src/types/time';
import { Listeners } from './Listeners';
import { SandboxStore } from './SandboxStore';
import { SimulatedClock } from './SimulatedClock';
import { SimulatedLocation } from './SimulatedLocation';
import { SimulatedScheduler } from './SimulatedScheduler';

export type PhoneOptions = Pick<
  Services,
  'DatePicker' | 'files' | 'storage'
> & {
  os: DeviceInfo['os'];
  languageTags: string[];
  timeZoneId: string;
  /** Null runs the clock with the system's. */
  stoppedAt: Instant | null;
  storeStorage: KeyValueStore;
};

/** The stand-in services, wired together as one phone. The preview and the tests share it. */
export class SimulatedPhone {
  isOnline = true;
  isActive = true;
  /** Runs before an event is sent, so that a test can start a killed app. */
  wakeApp: () => void = () => {};
  readonly os: DeviceInfo['os'];
  readonly clock: SimulatedClock;
  readonly scheduler: SimulatedScheduler;
  readonly store: SandboxStore;
  readonly location = new SimulatedLocation(() => this.isOnline);
  readonly deliveries = new Listeners<ReminderRequest>();
  readonly openedAppSettings = new Listeners();
  readonly services: Services;
  private readonly activeChanges = new Listeners<boolean>();

  constructor(options: PhoneOptions) {
    const { os, DatePicker, files, storage } = options;
    this.os = os;
    this.clock = new SimulatedClock(options.timeZoneId, options.stoppedAt);
    this.scheduler = new SimulatedScheduler(this.clock, os);
    this.store = new SandboxStore(
      this.clock,
      options.storeStorage,
      () => this.isOnline,
    );
    this.services = {
      DatePicker,
      files,
      storage,
      clock: this.clock,
      entitlements: this.store,
      location: this.location,
      scheduler: this.scheduler,
      device: {
        getInfo: () => ({
          os,
          osVersion: 'simulated',
          appVersion: '1.0.0',
          buildNumber: '1',
        }),
        getLanguageTags: () => options.languageTags,
        openAppSettings: () => this.openedAppSettings.emit(),
      },
      lifecycle: {
        isActive: () => this.isActive,
        subscribe: this.activeChanges.subscribe,
      },
      network: { isConnected: async () => this.isOnline },
    };
  }

  async setActive(isActive: boolean): Promise<void> {
    if (isActive !== this.isActive) {
      this.isActive = isActive;
      await this.activeChanges.emit(isActive);
    }
  }

  /** Lets time pass, delivering each reminder at its time. In the background only Android wakes the app. */
  async advanceBy(durationMs: number): Promise<void> {
    const endAt = this.clock.getNow() + durationMs;
    let alarm = this.scheduler.findNextAlarm();
    while (alarm && this.scheduler.getAlarmTime(alarm) <= endAt) {
      this.clock.advanceTo(this.scheduler.getAlarmTime(alarm));
      await this.deliverAlarm(alarm);
      alarm = this.scheduler.findNextAlarm();
    }
    this.clock.advanceTo(endAt);
    this.clock.runDueTimers();
  }

  async tapNotification({ id, link }: ReminderRequest): Promise<void> {
    await this.setActive(true);
    await this.sendEvent({ type: 'press', id, link });
  }

  pressNotificationButton(
    { id, actionTarget }: ReminderRequest,
    action: ReminderAction,
  ): Promise<void> {
    return this.sendEvent({ type: 'action', id, action, actionTarget });
  }

  private async deliverAlarm(alarm: ReminderRequest) {
    if (!this.scheduler.fireAlarm(alarm)) {
      return;
    }
    await this.deliveries.emit(alarm);
    if (this.isActive || this.os === 'android') {
      await this.sendEvent({ type: 'delivered', id: alarm.id });
    }
  }

  private sendEvent(event: ReminderEvent) {
    this.wakeApp();
    return this.scheduler.events.emit(event);
  }
}
