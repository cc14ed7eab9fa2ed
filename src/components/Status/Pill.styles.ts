import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
