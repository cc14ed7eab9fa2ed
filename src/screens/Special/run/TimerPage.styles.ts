import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  dialCard: { padding: SPACING.xs },
  captions: { justifyContent: 'space-between' },
});
