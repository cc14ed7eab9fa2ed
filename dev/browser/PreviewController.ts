import { describeBackupError } from '../../src/i18n/describeBackupError';
import { selectLocalizer } from '../../src/redux/selectors/localizer';
import { getAppStore } from '../../src/redux/store';
import {
  createBackupText,
  readBackupText,
  replaceUserData,
} from '../../src/redux/thunks/backup';
import { syncWithClock, waitUntilIdle } from '../../src/redux/thunks/lifecycle';
import type { AppStore } from '../../src/redux/types';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { SimulatedPhone } from '../standIns/SimulatedPhone';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import { type PreviewOptions, savePreviewOptions } from './previewOptions';

const LIVE_CLOCK_POLL_MS = 100;

const parseStoppedTime = (text: string): number | null => {
  const instant = Date.parse(text);
  return Number.isNaN(instant) ? null : instant;
};

/** Drives the simulated phone for the side panel and for `window.preview`. */
export class PreviewController {
  options: PreviewOptions;
  readonly phone: SimulatedPhone;
  readonly store: AppStore;
  private readonly commandQueue = createSerialQueue();

  constructor(options: PreviewOptions) {
    const stoppedAt = parseStoppedTime(options.now);
    this.options = options;
    this.phone = new SimulatedPhone({
      os: options.os,
      languageTags: [...navigator.languages],
      timeZoneId: options.zone,
      stoppedAt,
      DatePicker: BrowserDatePicker,
      files: browserFiles,
      storage: createBrowserStorage('cungui-preview'),
      storeStorage: createBrowserStorage('cungui-sandbox-store'),
    });
    this.applyOptions();
    this.store = getAppStore(this.phone.services);

    if (stoppedAt === null) {
      setInterval(() => this.pollLiveClock(), LIVE_CLOCK_POLL_MS);
    }
    window.addEventListener('online', () => this.setOptions({}));
    window.addEventListener('offline', () => this.setOptions({}));
    window.addEventListener('pagehide', () => {
      const now = new Date(this.phone.clock.getNow()).toISOString();
      savePreviewOptions({
        ...this.readOptions(),
        now: stoppedAt === null ? '' : now,
      });
    });
  }

  /** The options, with the permissions as the app's own requests have left them. */
  readOptions(): PreviewOptions {
    return {
      ...this.options,
      notifications: this.phone.scheduler.permissionStatus,
      location: this.phone.location.permissionStatus,
    };
  }

  /** Runs `command` alone, and resolves once the app has finished reacting to it. */
  runCommand<Value>(command: () => Value | Promise<Value>): Promise<Value> {
    return this.commandQueue.runJob(async () => {
      await this.store.dispatch(waitUntilIdle());
      const value = await command();
      await this.store.dispatch(waitUntilIdle());
      // React renders, and runs effects that can dispatch, in a later task.
      await new Promise(resolve => setTimeout(resolve, 0));
      await this.store.dispatch(waitUntilIdle());
      return value;
    });
  }

  /** Makes a change in the system's settings, which a user leaves the app to do. */
  changeSystemSettings(applyChange: () => void): Promise<void> {
    return this.runCommand(async () => {
      const wasActive = this.phone.isActive;
      await this.phone.setActive(false);
      await this.store.dispatch(waitUntilIdle());
      applyChange();
      await this.phone.setActive(wasActive);
    });
  }

  setOptions(changes: Partial<PreviewOptions>): Promise<void> {
    return this.changeSystemSettings(() => {
      this.options = { ...this.readOptions(), ...changes };
      this.applyOptions();
    });
  }

  /** A negative `durationMs` sets the clock back. */
  advanceBy(durationMs: number): Promise<void> {
    return this.runCommand(async () => {
      if (durationMs >= 0) {
        await this.phone.advanceBy(durationMs);
      } else {
        this.phone.clock.adjustBy(durationMs);
      }
      if (this.phone.isActive) {
        await this.store.dispatch(syncWithClock());
      }
    });
  }

  importBackup(text: string): Promise<void> {
    return this.runCommand(async () => {
      const { t } = selectLocalizer(this.store.getState());
      const data = this.store.dispatch(readBackupText(text));
      if (!data.ok) {
        throw new Error(describeBackupError(data.error, t));
      }
      if (!(await this.store.dispatch(replaceUserData(data.value))).ok) {
        throw new Error(t('common.saveFailed'));
      }
    });
  }

  exportBackup(): Promise<string> {
    return this.runCommand(async () => {
      const text = await this.store.dispatch(createBackupText());
      if (!text.ok) {
        throw new Error(`Export failed with code "${text.error.code}"`);
      }
      return text.value;
    });
  }

  /** Deletes the app's data and its receipt. The store account keeps its purchase. */
  uninstallApp(): Promise<void> {
    return this.runCommand(async () => {
      const { storage } = this.phone.services;
      await storage.removeMany(await storage.getAllKeys());
      await this.phone.store.deleteReceipt();
    });
  }

  private applyOptions() {
    const { phone, options } = this;
    phone.isOnline = options.network === 'online' && navigator.onLine;
    phone.clock.timeZoneId = options.zone;
    phone.scheduler.permissionStatus = options.notifications;
    phone.location.permissionStatus = options.location;
    phone.store.outcome = options.store;
    Object.assign(document.documentElement.dataset, {
      panel: options.panel,
      size: options.size,
    });
  }

  private pollLiveClock() {
    if (this.commandQueue.isIdle()) {
      this.runCommand(() => this.phone.advanceBy(0));
    }
  }
}
