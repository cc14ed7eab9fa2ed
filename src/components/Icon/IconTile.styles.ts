import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/metrics';

export const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 40, height: 40, borderRadius: RADIUS.chip },
  lg: { width: 48, height: 48, borderRadius: RADIUS.field },
  xl: { width: 64, height: 64, borderRadius: RADIUS.card },
});
