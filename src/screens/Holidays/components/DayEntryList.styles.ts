import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
