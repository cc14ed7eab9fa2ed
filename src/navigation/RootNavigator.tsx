import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { usePendingLink } from '../hooks/root/usePendingLink';
import { CountdownEditorScreen } from '../screens/Countdowns/CountdownEditorScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ReviewEditorScreen } from '../screens/Review/ReviewEditorScreen';
import { PlanEditorScreen } from '../screens/Special/PlanEditorScreen';
import { TaskEditorScreen } from '../screens/Tasks/TaskEditorScreen';
import type { RootStackParams } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Contained presentations stay inside the root view, so toasts appear above them. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  gestureEnabled: false,
};

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedModal',
};

export const RootNavigator = () => {
  const stackOptions = useStackOptions();
  usePendingLink();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={renderScreenBoundary}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen
          name="CountdownEditor"
          component={CountdownEditorScreen}
        />
        <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
        <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
        <Stack.Screen
          name="TaskEditor"
          component={TaskEditorScreen}
          getId={({ params }) => JSON.stringify(params ?? {})}
        />
      </Stack.Group>
      <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
