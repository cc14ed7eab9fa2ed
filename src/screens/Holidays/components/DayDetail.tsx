import { OccasionPills } from '../../../components/Calendar/OccasionPills';
import { Card } from '../../../components/Card/Card';
import { AddCountdownButton } from '../../../components/Countdown/AddCountdownButton';
import { Column, Row } from '../../../components/Layout/Flex';
import { Pill } from '../../../components/Status/Pill';
import { AppText } from '../../../components/Text/AppText';
import type { Tone } from '../../../constants/palette';
import { getCalendarDay } from '../../../domain/calendar/calendarDay';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import { findLunarFestival } from '../../../domain/calendar/festivals';
import { toIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDayDistance,
  formatDayStatus,
  formatHolidayNames,
  formatLabelledLunarDate,
  formatLunarYearName,
  listOccasionNames,
} from '../../../i18n/describeCalendar';
import type { DayStatus } from '../../../types/holiday';
import type { DayNumber } from '../../../types/time';
import { DayEntryList } from './DayEntryList';
import { HolidayPeriodCard } from './HolidayPeriodCard';
import { TollFreeCard } from './TollFreeCard';

const STATUS_TONES: Partial<Record<DayStatus, Tone>> = {
  off: 'success',
  makeUp: 'danger',
};

type Props = { day: DayNumber; entries: DayEntry[] };

export const DayDetail = ({ day, entries }: Props) => {
  const localizer = useLocalizer();
  const calendarDay = getCalendarDay(day);
  const { lunarDate, status, holidayPeriod, tollFreePeriod } = calendarDay;
  const occasionNames = listOccasionNames(calendarDay, localizer);
  const holidayName = formatHolidayNames(
    holidayPeriod?.holidays ?? [],
    localizer,
  );
  const statusPhrases = [
    !occasionNames.includes(holidayName) && holidayName,
    formatDayStatus(calendarDay, localizer),
  ];

  return (
    <>
      <Card>
        <Column gap="none">
          <Row wraps>
            <AppText role="heading" variant="section">
              {localizer.formatDay(day, 'dateWithWeekday')}
            </AppText>
            <AppText variant="label" color="primary">
              {formatDayDistance(day, localizer)}
            </AppText>
          </Row>
          {lunarDate && (
            <AppText color="muted">
              {`${formatLabelledLunarDate(lunarDate, localizer)} · ${formatLunarYearName(lunarDate.year, localizer)}`}
            </AppText>
          )}
        </Column>
        <Row wraps>
          <Pill
            label={statusPhrases.filter(Boolean).join(' · ')}
            tone={STATUS_TONES[status] ?? 'neutral'}
          />
          <OccasionPills calendarDay={calendarDay} />
        </Row>
        {entries.length > 0 && <DayEntryList entries={entries} />}
        <AddCountdownButton
          prefill={{
            title: occasionNames[0] ?? '',
            targetDate: toIsoDate(day),
            calendar:
              lunarDate && findLunarFestival(lunarDate) ? 'lunar' : 'gregorian',
          }}
        />
      </Card>
      {holidayPeriod && <HolidayPeriodCard period={holidayPeriod} />}
      {tollFreePeriod && <TollFreeCard period={tollFreePeriod} />}
    </>
  );
};
