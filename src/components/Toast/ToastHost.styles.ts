import { StyleSheet } from 'react-native';
import { FAB_SIZE, RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

/** Clears the tab bar and an editor's Save button. */
export const TOAST_BOTTOM_OFFSET = 96;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Leaves the add button uncovered.
    area: {
      width: '100%',
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.xl + FAB_SIZE + SPACING.md,
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: 420,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.field,
      backgroundColor: colors.toast,
      boxShadow: SHADOW.raised,
    },
    error: { backgroundColor: colors.danger },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: { alignItems: 'flex-end', justifyContent: 'center' },
    actionLabel: { color: colors.toastAction },
  });
