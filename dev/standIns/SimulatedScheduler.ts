import type { Clock } from '../../src/services/clock/Clock';
import type {
  DeliverySettings,
  LiveCountdown,
  NotificationPermission,
  PendingReminder,
  ReminderEvent,
  ReminderRequest,
  ReminderScheduler,
  SchedulerLabels,
  SystemSettingsPage,
} from '../../src/services/reminders/ReminderScheduler';
import type { Instant } from '../../src/types/time';
import { Listeners } from './Listeners';

const SYSTEM_CAP = 64;

const DELIVERY_SETTINGS: Record<'ios' | 'android', DeliverySettings> = {
  ios: {
    blockedAlertStyles: null,
    exactAlarmsAllowed: null,
    batteryOptimizationOn: null,
    manufacturer: null,
  },
  android: {
    blockedAlertStyles: [],
    exactAlarmsAllowed: true,
    batteryOptimizationOn: true,
    manufacturer: 'xiaomi',
  },
};

export const toPendingReminder = ({
  id,
  fireAt,
  title,
  body,
}: PendingReminder): PendingReminder => ({ id, fireAt, title, body });

/** As strict as a phone: it caps at 64, rejects past times and can list dead alarms. */
export class SimulatedScheduler implements ReminderScheduler {
  permissionStatus: NotificationPermission = 'granted';
  /** What the user answers when the system prompts. */
  promptAnswer: NotificationPermission = 'granted';
  deliverySettings: DeliverySettings;
  labels: SchedulerLabels | null = null;
  liveCountdown: LiveCountdown | null = null;
  shouldRejectRequest: (request: ReminderRequest) => boolean = () => false;
  shouldRejectCancel: (id: string) => boolean = () => false;
  /** How long after its time a request that is scheduled now will fire. */
  getDeliveryDelayMs: () => number = () => 0;
  overCapRequestCount = 0;
  readonly requests = new Map<string, ReminderRequest>();
  readonly fired: ReminderRequest[] = [];
  readonly events = new Listeners<ReminderEvent>();
  readonly openedSettings = new Listeners<SystemSettingsPage>();
  /** When each live alarm fires. A listed request with no entry is dead. */
  readonly alarmTimes = new Map<string, Instant>();
  private readonly clock: Clock;

  constructor(clock: Clock, os: 'ios' | 'android') {
    this.clock = clock;
    this.deliverySettings = DELIVERY_SETTINGS[os];
  }

  subscribe = this.events.subscribe;

  async configure(labels: SchedulerLabels) {
    this.labels = labels;
  }

  async schedule(request: ReminderRequest) {
    const { id, fireAt } = request;
    if (fireAt <= this.clock.getNow()) {
      throw new Error(`fireAt ${fireAt} of reminder "${id}" is in the past`);
    }
    if (!this.requests.has(id) && this.requests.size >= SYSTEM_CAP) {
      this.overCapRequestCount += 1;
      throw new Error(`Reminder "${id}" exceeds the cap of ${SYSTEM_CAP}`);
    }
    if (this.shouldRejectRequest(request)) {
      throw new Error(`Injected failure for reminder "${id}"`);
    }
    this.requests.set(id, request);
    this.alarmTimes.set(id, fireAt + this.getDeliveryDelayMs());
  }

  async cancel(id: string) {
    if (this.shouldRejectCancel(id)) {
      throw new Error(`Injected failure for cancelling reminder "${id}"`);
    }
    this.requests.delete(id);
    this.alarmTimes.delete(id);
  }

  async cancelAll() {
    this.requests.clear();
    this.alarmTimes.clear();
    this.liveCountdown = null;
  }

  async pending() {
    return Array.from(this.requests.values(), toPendingReminder).sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  async permission() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.promptAnswer;
    }
    return this.permissionStatus;
  }

  async getDeliverySettings() {
    return this.deliverySettings;
  }

  openSettings(page: SystemSettingsPage) {
    return this.openedSettings.emit(page);
  }

  async setLiveCountdown(countdown: LiveCountdown | null) {
    this.liveCountdown = countdown;
  }

  /** Keeps every reminder listed but stops it firing, as a force-stop does on Android. */
  dropAlarms(): void {
    this.alarmTimes.clear();
  }

  /** Re-arms every listed reminder, as a reboot does on Android. */
  restoreAlarms(): void {
    this.requests.forEach(({ id, fireAt }) => this.alarmTimes.set(id, fireAt));
  }

  /** Infinite for a dead alarm. */
  getAlarmTime(request: ReminderRequest): Instant {
    return this.alarmTimes.get(request.id) ?? Infinity;
  }

  findNextAlarm(): ReminderRequest | undefined {
    let nextId = '';
    let nextTime = Infinity;
    this.alarmTimes.forEach((alarmTime, id) => {
      if (alarmTime < nextTime) {
        nextId = id;
        nextTime = alarmTime;
      }
    });
    return this.requests.get(nextId);
  }

  /** Consumes an alarm and returns whether its notification was shown. */
  fireAlarm(request: ReminderRequest): boolean {
    this.requests.delete(request.id);
    this.alarmTimes.delete(request.id);
    if (this.permissionStatus !== 'granted') {
      return false;
    }
    this.fired.push(request);
    return true;
  }
}
