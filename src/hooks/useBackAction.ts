import {
  TabActions,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { readTextParam } from '../navigation/readTextParam';
import { ORIGIN_TABS } from '../navigation/routes';
import { useIsWide } from './useAppWidth';

/**
 * The action of a page's Back button and of Android's. It closes the page and
 * returns to the route's `originTab`. It is absent beside the page's list.
 */
export const useBackAction = (
  closePage: (() => void) | undefined,
): (() => void) | undefined => {
  const navigation = useNavigation();
  const isEnabled = !useIsWide() && closePage !== undefined;
  const originParam = readTextParam(useRoute().params, 'originTab');
  const originTab = ORIGIN_TABS.find(name => name === originParam);

  const goBack = useCallback(() => {
    closePage?.();
    if (originTab) {
      navigation.dispatch(TabActions.jumpTo(originTab));
    }
  }, [closePage, navigation, originTab]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          goBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [goBack, isEnabled]),
  );

  return isEnabled ? goBack : undefined;
};
