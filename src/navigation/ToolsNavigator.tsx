import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsWide } from '../hooks/useAppWidth';
import { AgeScreen } from '../screens/Calculators/AgeScreen';
import { OffsetScreen } from '../screens/Calculators/OffsetScreen';
import { SpanScreen } from '../screens/Calculators/SpanScreen';
import { HolidaysScreen } from '../screens/Holidays/HolidaysScreen';
import { LeavePlannerScreen } from '../screens/LeavePlanner/LeavePlannerScreen';
import { OtherScreen } from '../screens/Other/OtherScreen';
import { SpecialScreen } from '../screens/Special/SpecialScreen';
import { renderToolLayout, ToolsScreen } from '../screens/Tools/ToolsScreen';
import type { ToolsStackParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ToolsStackParams>();

export const ToolsNavigator = () => {
  const stackOptions = useStackOptions();
  const isWide = useIsWide();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tools" component={ToolsScreen} />
      <Stack.Screen name="Special" component={SpecialScreen} />
      <Stack.Screen name="Other" component={OtherScreen} />
      <Stack.Group
        screenLayout={renderToolLayout}
        screenOptions={isWide ? { animation: 'none' } : undefined}
      >
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
        <Stack.Screen name="LeavePlanner" component={LeavePlannerScreen} />
        <Stack.Screen name="Span" component={SpanScreen} />
        <Stack.Screen name="Offset" component={OffsetScreen} />
        <Stack.Screen name="Age" component={AgeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
