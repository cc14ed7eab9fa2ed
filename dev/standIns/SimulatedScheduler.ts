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
  readonly requests = new Map<string, ReminderRequest>();
  readonly fired: ReminderRequest[] = [];
  readonly events = new Listeners<ReminderEvent>();
  readonly openedSettings = new Listeners<SystemSettingsPage>();
  private readonly deadIds = new Set<string>();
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
      throw new Error(`Reminder "${id}" exceeds the cap of ${SYSTEM_CAP}`);
    }
    if (this.shouldRejectRequest(request)) {
      throw new Error(`Injected failure for reminder "${id}"`);
    }
    this.requests.set(id, request);
    this.deadIds.delete(id);
  }

  async cancel(id: string) {
    this.requests.delete(id);
    this.deadIds.delete(id);
  }

  async cancelAll() {
    this.requests.clear();
    this.deadIds.clear();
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
    this.requests.forEach(({ id }) => this.deadIds.add(id));
  }

  /** Re-arms every listed reminder, as a reboot does on Android. */
  restoreAlarms(): void {
    this.deadIds.clear();
  }

  findNextAlarm(): ReminderRequest | undefined {
    let next: ReminderRequest | undefined;
    for (const request of this.requests.values()) {
      const isEarlier = !next || request.fireAt < next.fireAt;
      if (isEarlier && !this.deadIds.has(request.id)) {
        next = request;
      }
    }
    return next;
  }

  /** Consumes an alarm and returns whether its notification was shown. */
  fireAlarm(request: ReminderRequest): boolean {
    this.requests.delete(request.id);
    if (this.permissionStatus !== 'granted') {
      return false;
    }
    this.fired.push(request);
    return true;
  }
}
