import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  figure: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.row,
  },
});
