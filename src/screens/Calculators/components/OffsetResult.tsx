import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { AddCountdownButton } from '../../../components/Countdown/AddCountdownButton';
import { AppText } from '../../../components/Text/AppText';
import type { DateOffset } from '../../../domain/calculators/dateOffset';
import { getCalendarDay } from '../../../domain/calendar/calendarDay';
import { containsDay } from '../../../domain/calendar/dayRange';
import { GRID_RANGE } from '../../../domain/calendar/monthGrid';
import { toIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDayStatus,
  formatLunarDate,
} from '../../../i18n/describeCalendar';
import { MissingScheduleNote } from './MissingScheduleNote';

export const OffsetResult = ({ day, missingSchedules }: DateOffset) => {
  const localizer = useLocalizer();
  const { t, formatDay } = localizer;
  const calendarDay = getCalendarDay(day);
  const { lunarDate } = calendarDay;
  return (
    <Card aria-live="polite" collapsable={false}>
      <AppText variant="hero" color="primary" isCentered>
        {formatDay(day)}
      </AppText>
      <InfoRow
        label={t('calculators.offset.weekday')}
        value={formatDay(day, 'weekday')}
      />
      {lunarDate && (
        <InfoRow
          label={t('calendar.lunar.label')}
          value={formatLunarDate(lunarDate, localizer)}
        />
      )}
      <InfoRow
        label={t('calculators.offset.status')}
        value={formatDayStatus(calendarDay, localizer)}
      />
      {missingSchedules.map(coverage => (
        <MissingScheduleNote key={coverage} coverage={coverage} />
      ))}
      {containsDay(GRID_RANGE, day) && (
        <AddCountdownButton prefill={{ targetDate: toIsoDate(day) }} />
      )}
    </Card>
  );
};
