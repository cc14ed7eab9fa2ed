import { combineReducers } from '@reduxjs/toolkit';
import { appSlice } from './slices/appSlice';
import { clockSlice } from './slices/clockSlice';
import { deviceSlice } from './slices/deviceSlice';
import { RECORD_SLICES } from './slices/recordSlices';
import { remindersSlice } from './slices/remindersSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { settingsSlice } from './slices/settingsSlice';

export const rootReducer = combineReducers({
  app: appSlice.reducer,
  clock: clockSlice.reducer,
  countdowns: RECORD_SLICES.countdowns.reducer,
  device: deviceSlice.reducer,
  memoryItems: RECORD_SLICES.memoryItems.reducer,
  reminders: remindersSlice.reducer,
  sessions: sessionsSlice.reducer,
  settings: settingsSlice.reducer,
  specialPlans: RECORD_SLICES.specialPlans.reducer,
  tasks: RECORD_SLICES.tasks.reducer,
});
