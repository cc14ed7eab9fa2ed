import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { MineNavigator, ReviewNavigator, TasksNavigator } from './tabStacks';
import { ToolsNavigator } from './ToolsNavigator';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="ReviewTab" component={ReviewNavigator} />
    <Tab.Screen name="TasksTab" component={TasksNavigator} />
    <Tab.Screen name="ToolsTab" component={ToolsNavigator} />
    <Tab.Screen name="MineTab" component={MineNavigator} />
  </Tab.Navigator>
);
