import Car from 'lucide-react-native/icons/car';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import { useLocalizer } from '../../hooks/useLocalizer';
import { listOccasionNames } from '../../i18n/describeCalendar';
import { Pill } from '../Status/Pill';

/** The day's festivals, solar term and toll-free flag, for a wrapping row. */
export const OccasionPills = ({
  calendarDay,
}: {
  calendarDay: CalendarDay;
}) => {
  const localizer = useLocalizer();
  return (
    <>
      {listOccasionNames(calendarDay, localizer).map(name => (
        <Pill key={name} label={name} tone="warning" />
      ))}
      {calendarDay.tollFreePeriod && (
        <Pill
          icon={Car}
          label={localizer.t('calendar.tollFree.flag')}
          tone="primary"
        />
      )}
    </>
  );
};
