import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heading: {
      paddingHorizontal: SPACING.xs,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    footnote: { paddingHorizontal: SPACING.xs },
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.button,
      backgroundColor: colors.card,
      boxShadow: SHADOW.row,
    },
    divided: { borderTopWidth: 1, borderColor: colors.divider },
    cell: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 52,
    },
    selected: { backgroundColor: colors.tones.primary.tint },
  });
