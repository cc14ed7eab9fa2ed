import { useNavigation } from '@react-navigation/native';
import { useIsWide } from '../../hooks/useAppWidth';

/** A tool page's back action; absent when the list of tools is beside it. */
export const useToolBack = (): (() => void) | undefined => {
  const navigation = useNavigation();
  return useIsWide() ? undefined : navigation.goBack;
};
