import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  // The iOS 26 default competes with swipes on rows and on the month grid.
  fullScreenGestureEnabled: false,
  animation: useReducedMotion() ? 'none' : 'default',
});
