import { selectTime } from '../../src/redux/slices/clockSlice';
import { selectLanguage } from '../../src/redux/slices/settingsSlice';
import type { DeliverySettings } from '../../src/services/reminders/ReminderScheduler';
import { createSampleBackup } from '../sampleData';
import { toPendingReminder } from '../standIns/SimulatedScheduler';
import type { PreviewController } from './PreviewController';
import type { PreviewOptions } from './previewOptions';

export type PreviewHandle = ReturnType<typeof createPreviewHandle>;

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

/** `window.preview`. Each call settles once the app has finished reacting. */
export const createPreviewHandle = (controller: PreviewController) => {
  const { phone, store } = controller;
  const { scheduler } = phone;
  return {
    advance: (durationMs: number) => controller.advanceBy(durationMs),
    setActive: (isActive: boolean) =>
      controller.runCommand(() => phone.setActive(isActive)),
    pending: () => controller.runCommand(() => scheduler.pending()),
    fired: () =>
      controller.runCommand(() => scheduler.fired.map(toPendingReminder)),
    load: (text: string) => controller.importBackup(text),
    dump: () => controller.exportBackup(),
    loadSample: () => {
      const state = store.getState();
      return controller.importBackup(
        createSampleBackup(
          selectTime(state),
          selectLanguage(state),
          state.settings,
        ),
      );
    },
    setOptions: (changes: Partial<PreviewOptions>) =>
      controller.setOptions(changes),
    setDeliverySettings: (changes: Partial<DeliverySettings>) =>
      controller.changeSystemSettings(() => {
        scheduler.deliverySettings = {
          ...scheduler.deliverySettings,
          ...changes,
        };
      }),
    dropAlarms: () => controller.runCommand(() => scheduler.dropAlarms()),
    approvePurchase: () =>
      controller.runCommand(() => phone.store.approvePendingPurchase()),
    uninstall: () => controller.uninstallApp(),
  };
};
