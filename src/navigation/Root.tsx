import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { PermissionPrompt } from '../components/Shell/PermissionPrompt';
import { ToastHost } from '../components/Toast/ToastHost';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { appStateChanged, selectLoadStatus } from '../redux/slices/appSlice';
import { LoadFailureScreen } from '../screens/Failure/LoadFailureScreen';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const NO_DOCUMENT_TITLE = { enabled: false };

const useNavigationTheme = () => {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, isDark]);
};

/** Waits for the stored data, then hosts navigation and the global notices. */
export const Root = () => {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();

  const storeRouteName = () => {
    const routeName = navigationRef.getCurrentRoute()?.name ?? null;
    dispatch(appStateChanged({ routeName }));
  };

  if (loadStatus === 'loading') {
    return null;
  }
  if (loadStatus !== 'ready') {
    return <LoadFailureScreen cause={loadStatus} />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={NO_DOCUMENT_TITLE}
      onReady={storeRouteName}
      onStateChange={storeRouteName}
    >
      <ToastHost>
        <RootNavigator />
        <PermissionPrompt />
      </ToastHost>
    </NavigationContainer>
  );
};
