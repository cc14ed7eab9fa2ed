import { createAction } from '@reduxjs/toolkit';
import type { LaunchData, UserData } from '../types/userData';

/** Launch, import and wipe replace every record at once. */
export const userDataLoaded = createAction<LaunchData | UserData>(
  'userData/loaded',
);
