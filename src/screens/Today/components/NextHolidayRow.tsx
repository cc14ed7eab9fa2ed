import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { Touchable } from '../../../components/Button/Touchable';
import { CoverageNote } from '../../../components/Calendar/CoverageNote';
import { Icon } from '../../../components/Icon/Icon';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { Callout } from '../../../components/Status/Callout';
import { AppText } from '../../../components/Text/AppText';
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
    <Touchable onPress={() => openCalendar(Math.max(today, period.start))}>
      <Row gap="md">
        <IconTile icon={PartyPopper} tone="success" size="lg" />
        <Column gap="none" fills>
          <AppText variant="row">{title}</AppText>
          <AppText variant="detail" color="muted">
            {`${formatDayRange(period, localizer)} · ${t('today.holidayLength', { count: dayCount })}`}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Touchable>
  );
};
