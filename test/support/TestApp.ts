import {
  type PhoneOptions,
  SimulatedPhone,
} from '../../dev/standIns/SimulatedPhone';
import { EMPTY_USER_DATA } from '../../src/db/database';
import { getAppStore } from '../../src/redux/store';
import { replaceUserData } from '../../src/redux/thunks/backup';
import { waitUntilIdle } from '../../src/redux/thunks/lifecycle';
import type { AppStore, AppThunk } from '../../src/redux/types';
import type { UserData } from '../../src/types/userData';
import { createAppProcess } from './appProcess';
import { MemoryFiles } from './MemoryFiles';
import { MemoryStorage } from './MemoryStorage';
import { createTime, formatLocalTime, parseLocalTime } from './time';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const describeReminder = ({ fireAt, title }) =>
  `${formatLocalTime(fireAt)} ${title}`;

/** The app's real store on a simulated phone, stopped at 08:00 on 2027-01-07 in Shanghai. */
export class TestApp {
  readonly storage = new MemoryStorage();
  readonly files = new MemoryFiles();
  readonly phone: SimulatedPhone;
  /** Null while the app is not running. */
  store: AppStore | null = null;
  private disconnectServices = () => {};

  constructor(options: Partial<PhoneOptions> = {}) {
    this.phone = new SimulatedPhone({
      os: 'ios',
      languageTags: ['en-US'],
      timeZoneId: 'Asia/Shanghai',
      stoppedAt: createTime().now,
      DatePicker: () => null,
      files: this.files,
      storage: this.storage,
      storeStorage: new MemoryStorage(),
      ...options,
    });
    this.phone.wakeApp = () => this.startProcess();
  }

  getState() {
    return this.store.getState();
  }

  /** Brings the app to the foreground, starting it if needed. */
  async openApp() {
    await this.phone.setActive(true);
    this.startProcess();
    await this.waitUntilIdle();
  }

  async sendToBackground() {
    await this.phone.setActive(false);
    await this.waitUntilIdle();
  }

  /** Ends the process at once. Its unfinished service calls never complete. */
  killProcess() {
    this.disconnectServices();
    this.store = null;
    this.phone.isActive = false;
  }

  async restartApp() {
    this.killProcess();
    await this.openApp();
  }

  /** Dispatches a thunk and waits for the refill that follows. */
  async dispatch<Value>(thunk: AppThunk<Value>): Promise<Awaited<Value>> {
    const result = await this.store.dispatch(thunk);
    await this.waitUntilIdle();
    return result;
  }

  loadData(data: Partial<UserData>) {
    return this.dispatch(replaceUserData({ ...EMPTY_USER_DATA, ...data }));
  }

  async advanceBy(durationMs: number) {
    await this.phone.advanceBy(durationMs);
    await this.waitUntilIdle();
  }

  advanceTo(localTime: string) {
    return this.advanceBy(
      parseLocalTime(localTime) - this.phone.clock.getNow(),
    );
  }

  /** Each pending reminder as `YYYY-MM-DD HH:mm title`, in Shanghai time. */
  async listPending() {
    return (await this.phone.scheduler.pending()).map(describeReminder);
  }

  listFired() {
    return this.phone.scheduler.fired.map(describeReminder);
  }

  async waitUntilIdle() {
    await flushPromises();
    await this.store?.dispatch(waitUntilIdle());
  }

  private startProcess() {
    if (!this.store) {
      const { services, killProcess } = createAppProcess(this.phone.services);
      this.disconnectServices = killProcess;
      this.store = getAppStore(services);
    }
  }
}

export const launchTestApp = async (
  data?: Partial<UserData>,
  options?: Partial<PhoneOptions>,
) => {
  const app = new TestApp(options);
  await app.openApp();
  if (data) {
    await app.loadData(data);
  }
  return app;
};
