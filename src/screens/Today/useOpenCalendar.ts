import { toIsoDate } from '../../domain/time/dayNumber';
import { useOpenInTab } from '../../hooks/useOpenInTab';
import type { DayNumber } from '../../types/time';

/** Returns a function that opens the holiday calendar with a day selected. */
export const useOpenCalendar = () => {
  const openInTab = useOpenInTab();
  return (selectedDay: DayNumber) => {
    const [year, month, day] = toIsoDate(selectedDay).split('-');
    openInTab('Holidays', {
      month: `${year}-${month}`,
      day,
      originTab: 'Today',
    });
  };
};
