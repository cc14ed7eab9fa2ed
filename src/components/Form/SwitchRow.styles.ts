import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    track: {
      width: 50,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tones.neutral.edge,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.tones.primary.edge,
    },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onFill,
    },
  });
