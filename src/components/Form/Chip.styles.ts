import { StyleSheet } from 'react-native';
import { CONTROL_BORDER_WIDTH, RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderWidth: CONTROL_BORDER_WIDTH,
      borderRadius: RADIUS.chip,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    growing: {
      flexGrow: 1,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.field,
    },
    selected: {
      borderColor: colors.tones.primary.edge,
      backgroundColor: colors.primary,
    },
  });
