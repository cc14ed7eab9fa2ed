import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootStackParams } from './routes';

/** A link only opens and fills a screen. It never saves, deletes or unlocks anything. */
export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['cungui://'],
  // The default gives up after 150 ms, which drops a launch link on a slow phone.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          ReviewTab: {
            initialRouteName: 'Review',
            screens: { Review: 'review', ReviewSession: 'review/due' },
          },
          TasksTab: { screens: { Tasks: 'tasks' } },
          ToolsTab: {
            initialRouteName: 'Tools',
            screens: {
              Tools: 'tools',
              Special: 'tools/special/:id?',
              Holidays: 'tools/holidays/:month?',
              LeavePlanner: 'tools/leave',
              Span: 'tools/span',
              Offset: 'tools/offset',
              Age: 'tools/age',
              Other: 'tools/other/:id?',
            },
          },
          MineTab: { screens: { Mine: 'mine/:id?' } },
        },
      },
      TaskEditor: 'tasks/new',
    },
  },
  getStateFromPath: (path, config) => {
    try {
      const state = getStateFromPath(path, config);
      const editorRoute = state?.routes.find(
        ({ name }) => name === 'TaskEditor',
      );
      if (!editorRoute) {
        return state;
      }
      // The editor opens over the task list, where the saved task will appear.
      const listRoutes = getStateFromPath('tasks', config)?.routes ?? [];
      return { index: listRoutes.length, routes: [...listRoutes, editorRoute] };
    } catch {
      // Malformed percent-encoding throws; such a link matches no route.
      return undefined;
    }
  },
};
