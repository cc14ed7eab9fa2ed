import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Theme } from '../constants/theme';
import { useTheme } from './useTheme';

const getStyles = weakMapMemoize(
  <Styles>(createStyles: (theme: Theme) => Styles, theme: Theme) =>
    createStyles(theme),
);

/** Builds a style sheet once per theme, however many components use it. */
export const useStyles = <Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles => getStyles(createStyles, useTheme());
