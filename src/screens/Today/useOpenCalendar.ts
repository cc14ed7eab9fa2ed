import { useNavigation } from '@react-navigation/native';
import { toIsoDate } from '../../domain/time/dayNumber';
import type { DayNumber } from '../../types/time';

/** Returns a function that opens the holiday calendar with a day selected. */
export const useOpenCalendar = () => {
  const navigation = useNavigation();
  return (selectedDay: DayNumber) => {
    const [year, month, day] = toIsoDate(selectedDay).split('-');
    navigation.navigate('Tabs', {
      screen: 'ToolsTab',
      params: {
        screen: 'Holidays',
        params: { month: `${year}-${month}`, day },
        initial: false,
        pop: true,
      },
    });
  };
};
