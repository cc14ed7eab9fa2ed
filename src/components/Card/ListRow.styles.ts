import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: RADIUS.row,
      backgroundColor: colors.card,
      boxShadow: SHADOW.row,
    },
    selected: { boxShadow: `0 0 0 2px ${colors.tones.primary.edge}` },
    edge: { width: SPACING.xs },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.lg,
    },
    lines: { flex: 1, gap: 2 },
    struckThrough: { textDecorationLine: 'line-through' },
    control: { justifyContent: 'center', paddingRight: SPACING.md },
  });
