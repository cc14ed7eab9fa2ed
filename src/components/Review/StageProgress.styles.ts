import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', gap: 3, maxWidth: 140 },
  segment: { flex: 1, height: SPACING.xs, borderRadius: RADIUS.pill },
});
