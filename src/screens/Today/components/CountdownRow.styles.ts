import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  dateTile: {
    minWidth: 48,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
