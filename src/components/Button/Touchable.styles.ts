import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/metrics';

export const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
