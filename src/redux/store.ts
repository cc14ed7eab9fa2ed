import { configureStore } from '@reduxjs/toolkit';
import { createDatabase } from '../db/database';
import { ReminderWriter } from '../services/reminders/ReminderWriter';
import type { Services } from '../services/Services';
import { createSerialQueue } from '../utils/serialQueue';
import { startClockTicker } from './listeners/clockTicker';
import { listenToPlatformEvents } from './listeners/platformEvents';
import { rootReducer } from './rootReducer';
import type { AppStore, ThunkContext } from './types';

const createAppStore = (services: Services): AppStore => {
  const extraArgument: ThunkContext = {
    services,
    database: createDatabase(services.storage),
    reminderWriter: new ReminderWriter(services.scheduler, services.clock),
    storageQueue: createSerialQueue(),
    refillQueue: createSerialQueue(),
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    // The development checks walk every record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  startClockTicker(store, services.clock);
  listenToPlatformEvents(store.dispatch, services);
  return store;
};

const storesByServices = new WeakMap<Services, AppStore>();

/**
 * Returns the running store for `services`, starting it on first use. The
 * background handler and the screens share it, so neither overwrites the other.
 */
export const getAppStore = (services: Services): AppStore => {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
};
