import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  type ParamListBase,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { readTextParam } from '../navigation/readTextParam';
import { useIsWide } from './useAppWidth';
import { useBackAction } from './useBackAction';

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
        ? navigation.replaceParams({ id })
        : navigation.push(routeName, { id }),
    [isWide, navigation, routeName, selectedId],
  );

  const closeDetail = useCallback(() => {
    const { routes, index } = navigation.getState();
    if (routes[index - 1]?.name === routeName) {
      navigation.goBack();
    } else {
      navigation.replaceParams({});
    }
  }, [navigation, routeName]);

  // A press on the selected tab pops its stack, which leaves a first route's detail open.
  useFocusEffect(
    useCallback(
      () =>
        navigation
          .getParent<BottomTabNavigationProp<ParamListBase>>()
          .addListener('tabPress', () => {
            if (navigation.getState().index === 0) {
              closeDetail();
            }
          }),
      [closeDetail, navigation],
    ),
  );

  const onDetailBack = useBackAction(
    selectedId === undefined ? undefined : closeDetail,
  );

  return {
    selectedId,
    selectDetail,
    closeDetail: onDetailBack ?? closeDetail,
    /** The detail page's back action; absent when the list is beside it. */
    onDetailBack,
  };
};
