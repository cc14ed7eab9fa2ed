import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/**
 * Puts its children above the whole app. iOS gets an overlay because UIKit
 * drops a modal that is presented while another one is opening or closing.
 */
export const DialogWindow = ({ title, onDismiss, children }: Props) => {
  const isMotionReduced = useReducedMotion();
  const navigation = useContext(NavigationContext);

  useEffect(() => Keyboard.dismiss(), []);

  // A link or a notification can replace the screen that opened the dialog.
  useEffect(
    () => navigation?.addListener('blur', onDismiss),
    [navigation, onDismiss],
  );

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
};
