import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CrashBoundary } from '../components/Shell/CrashBoundary';
import { CrashScreen } from '../screens/Failure/CrashScreen';

type Props = { children: ReactElement };

const ScreenBoundary = ({ children }: Props) => {
  const navigation = useNavigation();
  const resetNavigation = () =>
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  return (
    <CrashBoundary fallback={<CrashScreen onRecover={resetNavigation} />}>
      {children}
    </CrashBoundary>
  );
};

/** Wraps each root route, so that a crash in any screen offers a way back to Today. */
export const renderScreenBoundary = ({ children }: Props) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
