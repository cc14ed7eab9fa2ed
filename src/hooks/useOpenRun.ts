import { useNavigation } from '@react-navigation/native';
import { RUN_ID } from '../navigation/specialDetailIds';

/** Returns a function that opens the Run screen from any tab. */
export const useOpenRun = (): (() => void) => {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', {
      screen: 'ToolsTab',
      params: { screen: 'Special', params: { id: RUN_ID }, initial: false },
    });
};
