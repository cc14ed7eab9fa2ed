import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    option: {
      minHeight: 48,
      paddingHorizontal: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.field,
    },
    selected: { backgroundColor: colors.primary },
  });
