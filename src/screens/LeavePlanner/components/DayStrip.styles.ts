import { StyleSheet } from 'react-native';
import { BADGE_SIZE } from '../../../components/Calendar/DayBadge.styles';
import { RADIUS, SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ textScale }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    day: {
      minWidth: 36 * Math.max(textScale, 1),
      alignItems: 'center',
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.badge,
    },
    marks: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 1,
      minHeight: BADGE_SIZE,
    },
  });
