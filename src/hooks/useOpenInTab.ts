import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type {
  ReviewStackParams,
  TabParams,
  TasksStackParams,
  ToolsStackParams,
} from '../navigation/routes';

type RouteParams = ReviewStackParams & TasksStackParams & ToolsStackParams;

const TABS_BY_ROUTE = {
  Review: 'ReviewTab',
  Tasks: 'TasksTab',
  Holidays: 'ToolsTab',
  Other: 'ToolsTab',
  Special: 'ToolsTab',
} satisfies Partial<Record<keyof RouteParams, keyof TabParams>>;

/** Returns a function that opens a route in its own tab, from any tab. */
export const useOpenInTab = () => {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof typeof TABS_BY_ROUTE>(
      screen: Name,
      params: RouteParams[Name],
    ) =>
      navigation.dispatch(
        CommonActions.navigate(
          'Tabs',
          {
            screen: TABS_BY_ROUTE[screen],
            // Only the Tools stack has a first screen to keep below the route.
            params: {
              screen,
              params,
              initial: TABS_BY_ROUTE[screen] !== 'ToolsTab',
              pop: true,
            },
          },
          { pop: true },
        ),
      ),
    [navigation],
  );
};
