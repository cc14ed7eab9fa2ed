import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.lg,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 420,
      maxHeight: '88%',
      gap: SPACING.lg,
      padding: SPACING.xl,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    title: { flexShrink: 0 },
    content: { gap: SPACING.md },
    actions: { justifyContent: 'flex-end' },
  });
