import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../db/database';
import type { ReminderWriter } from '../services/reminders/ReminderWriter';
import type { Services } from '../services/Services';
import type { SerialQueue } from '../utils/serialQueue';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The argument that every thunk receives. */
export type ThunkContext = {
  services: Services;
  database: Database;
  reminderWriter: ReminderWriter;
  /** Orders every storage operation. A job must not await another job of this queue. */
  storageQueue: SerialQueue;
  /** Orders every scheduler write. Its jobs can await `storageQueue`, but not the reverse. */
  refillQueue: SerialQueue;
};

export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
