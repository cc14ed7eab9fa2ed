import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { CoverageNote } from '../../../components/Calendar/CoverageNote';
import { TileLink } from '../../../components/Card/TileLink';
import { Callout } from '../../../components/Status/Callout';
import { countDays } from '../../../domain/calendar/dayRange';
import {
  getScheduleCoverage,
  LAST_PUBLISHED_YEAR,
  listComingHolidayPeriods,
} from '../../../domain/calendar/holidays';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDayDistance,
  formatDayRange,
  formatHolidayNames,
} from '../../../i18n/describeCalendar';
import { useOpenCalendar } from '../useOpenCalendar';

export const NextHolidayRow = () => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const openCalendar = useOpenCalendar();
  if (getScheduleCoverage(today) !== 'published') {
    return <CoverageNote day={today} />;
  }
  const [period] = listComingHolidayPeriods(today);
  if (!period) {
    return (
      <Callout
        icon={Info}
        tone="neutral"
        message={t('calendar.coverage.nextYear', {
          year: LAST_PUBLISHED_YEAR + 1,
        })}
      />
    );
  }

  const name = formatHolidayNames(period.holidays, localizer);
  const dayCount = countDays(period);
  const title =
    period.start > today
      ? t('today.nextHoliday', {
          name,
          distance: formatDayDistance(period.start, localizer),
        })
      : t('today.currentHoliday', {
          name,
          position: today - period.start + 1,
          total: dayCount,
        });
  return (
    <TileLink
      icon={PartyPopper}
      tone="success"
      title={title}
      detail={`${formatDayRange(period, localizer)} · ${t('today.holidayLength', { count: dayCount })}`}
      onPress={() => openCalendar(Math.max(today, period.start))}
    />
  );
};
