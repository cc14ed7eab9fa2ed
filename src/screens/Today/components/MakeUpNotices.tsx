import Briefcase from 'lucide-react-native/icons/briefcase';
import { Callout } from '../../../components/Status/Callout';
import { listNearMakeUpDays } from '../../../domain/calendar/holidays';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatHolidayNames } from '../../../i18n/describeCalendar';

export const MakeUpNotices = () => {
  const localizer = useLocalizer();
  const { t, today, formatRelativeDay } = localizer;
  return listNearMakeUpDays(today).map(({ day, holidays }) => (
    <Callout
      key={day}
      icon={Briefcase}
      message={t('today.makeUpNotice', {
        date: formatRelativeDay(day),
        name: formatHolidayNames(holidays, localizer),
      })}
    />
  ));
};
