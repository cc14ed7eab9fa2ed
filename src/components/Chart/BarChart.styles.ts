import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const MAX_BAR_HEIGHT = 72;
export const MIN_BAR_HEIGHT = 3;

/** Wider than any column, so that a text overflows its column and never wraps. */
const TEXT_WIDTH = 72;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    bar: {
      width: '64%',
      maxWidth: SPACING.xxl,
      marginTop: 2,
      marginBottom: SPACING.xs,
      borderRadius: SPACING.xs,
    },
    emptyBar: { backgroundColor: colors.divider },
    text: { width: TEXT_WIDTH },
    hiddenText: { opacity: 0 },
  });
