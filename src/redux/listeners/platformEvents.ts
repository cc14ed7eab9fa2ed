import type { Services } from '../../services/Services';
import { logDiagnostic } from '../thunks/deviceData';
import { saveStoreAnswer } from '../thunks/entitlement';
import { handleLifecycleChange } from '../thunks/lifecycle';
import { loadData } from '../thunks/loadData';
import { handleReminderEvent } from '../thunks/reminderEvents';
import type { AppDispatch } from '../types';

/** Subscribes for the life of the process and starts the first load. */
export const listenToPlatformEvents = (
  dispatch: AppDispatch,
  { entitlements, files, lifecycle, scheduler }: Services,
): void => {
  let hasBeenInForeground = false;

  const handleActiveChange = (isActive: boolean) => {
    // Only once per process: a share target can still be reading a newer export.
    if (isActive && !hasBeenInForeground) {
      hasBeenInForeground = true;
      files
        .deleteTemporaryFiles()
        .catch(() => dispatch(logDiagnostic('systemCallFailed')));
    }
    dispatch(handleLifecycleChange(isActive));
  };

  handleActiveChange(lifecycle.isActive());
  lifecycle.subscribe(handleActiveChange);
  scheduler.subscribe(event => dispatch(handleReminderEvent(event)));
  entitlements.subscribe(async answer => {
    await dispatch(loadData());
    await dispatch(saveStoreAnswer(answer));
  });
};
