import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    occurrence: { borderTopWidth: 1, borderColor: colors.divider },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
    },
    actions: { paddingBottom: SPACING.md },
  });
