import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { AppText } from '../../../components/Text/AppText';
import { countDays } from '../../../domain/calendar/dayRange';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDayLines,
  formatDayRange,
  formatHolidayNames,
} from '../../../i18n/describeCalendar';
import type { HolidayPeriod } from '../../../types/holiday';

export const HolidayPeriodCard = ({ period }: { period: HolidayPeriod }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Card label={formatHolidayNames(period.holidays, localizer)}>
      <InfoRow
        label={t('calendar.detail.daysOff')}
        value={formatDayRange(period, localizer)}
      />
      <InfoRow
        label={t('calendar.detail.length')}
        value={t('calendar.days', { count: countDays(period) })}
      />
      <InfoRow
        label={t('calendar.detail.makeUpDays')}
        value={
          formatDayLines(period.makeUpDays, localizer) ||
          t('calendar.detail.none')
        }
      />
      {period.noticeNumber !== null && (
        <AppText variant="detail" color="muted">
          {t('calendar.detail.notice', { number: period.noticeNumber })}
        </AppText>
      )}
    </Card>
  );
};
