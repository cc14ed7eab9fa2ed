import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_TOAST_MS = 3000;
const LONG_TOAST_MS = 7000;

export type ToastAction = { label: string; onPress: () => void };

const openToast = (
  type: 'info' | 'error',
  message: string,
  action?: ToastAction,
) => {
  const isLong = type === 'error' || action !== undefined;
  const visibilityTime = isLong ? LONG_TOAST_MS : SHORT_TOAST_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showToast = (message: string, action?: ToastAction): void =>
  openToast('info', message, action);

export const showErrorToast = (message: string): void =>
  openToast('error', message);
