import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaultSettings';
import { resolveLanguage } from '../../domain/settings/language';
import type { Settings } from '../../types/settings';
import { userDataLoaded } from '../actions';
import type { appSlice } from './appSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(userDataLoaded, (_, action) => action.payload.settings),
  selectors: { selectSettings: state => state },
});

type SelectorState = WithSlice<typeof settingsSlice> &
  WithSlice<typeof appSlice>;

export const { settingsSaved } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const selectLanguage = (state: SelectorState) =>
  resolveLanguage(state.settings.language, state.app.languageTags);
