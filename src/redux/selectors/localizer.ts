import { createSelector } from '@reduxjs/toolkit';
import { createLocalizer } from '../../i18n/localizer';
import { selectToday, selectZone } from '../slices/clockSlice';
import { selectLanguage } from '../slices/settingsSlice';

export const selectLocalizer = createSelector(
  [selectLanguage, selectToday, selectZone],
  createLocalizer,
);
