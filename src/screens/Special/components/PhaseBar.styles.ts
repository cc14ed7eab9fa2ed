import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 2, height: SPACING.sm, borderRadius: RADIUS.pill },
});
