import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/metrics';

const SIDE_PADDING = SPACING.xs;

export const styles = StyleSheet.create({
  // On a narrow phone the card takes part of the gutters to fit seven targets.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * MIN_TOUCH_SIZE + 2 * SIDE_PADDING,
    gap: SPACING.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: SPACING.md,
  },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
