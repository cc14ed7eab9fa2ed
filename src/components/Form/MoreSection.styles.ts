import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
