import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xxl },
});
