import {
  type ParamListBase,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { readTextParam } from '../navigation/readTextParam';
import { useIsWide } from './useAppWidth';

/**
 * Keeps a master/detail screen's selection in the route's `id` parameter. A
 * narrow layout pushes the same route again, which keeps the native back
 * gesture and lets either layout show the result after a rotation.
 */
export const useDetailSelection = () => {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { name: routeName, params } = useRoute();
  const isWide = useIsWide();
  const selectedId = readTextParam(params, 'id');

  const selectDetail = useCallback(
    (id: string) =>
      isWide || selectedId !== undefined
        ? navigation.setParams({ id })
        : navigation.push(routeName, { id }),
    [isWide, navigation, routeName, selectedId],
  );

  const closeDetail = useCallback(() => {
    const { routes, index } = navigation.getState();
    if (routes[index - 1]?.name === routeName) {
      navigation.goBack();
    } else {
      navigation.setParams({ id: undefined });
    }
  }, [navigation, routeName]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || isWide || selectedId === undefined) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closeDetail();
          return true;
        },
      );
      return () => subscription.remove();
    }, [closeDetail, isWide, selectedId]),
  );

  return {
    selectedId,
    selectDetail,
    closeDetail,
    /** The detail page's back action; absent when the list is beside it. */
    onDetailBack: isWide ? undefined : closeDetail,
  };
};
