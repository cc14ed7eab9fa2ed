import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaultSettings';
import { resolveLanguage } from '../../domain/settings/language';
import type { Settings } from '../../types/settings';
import { userDataLoaded } from '../actions';
import type { RootState } from '../types';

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

export const { settingsSaved } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const selectLanguage = (state: RootState) =>
  resolveLanguage(state.settings.language, state.app.languageTags);
