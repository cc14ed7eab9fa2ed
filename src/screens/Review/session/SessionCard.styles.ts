import { StyleSheet } from 'react-native';
import {
  CONTROL_BORDER_WIDTH,
  RADIUS,
  SPACING,
} from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.lg, padding: SPACING.xs },
    noteArea: {
      minHeight: 140,
      padding: SPACING.lg,
      borderRadius: RADIUS.field,
      backgroundColor: colors.page,
    },
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderWidth: CONTROL_BORDER_WIDTH,
      borderStyle: 'dashed',
      borderColor: colors.tones.primary.edge,
    },
  });
