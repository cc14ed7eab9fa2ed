import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { OccasionPills } from '../../components/Calendar/OccasionPills';
import { Row } from '../../components/Layout/Flex';
import type { HeroProps } from '../../components/Page/Hero';
import type { PageFrameProps } from '../../components/Page/PageFrame';
import { getCalendarDay } from '../../domain/calendar/calendarDay';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  formatDayStatus,
  formatLunarDate,
  formatLunarYearName,
} from '../../i18n/describeCalendar';
import { NextHolidayRow } from './components/NextHolidayRow';
import { SunRow } from './components/SunRow';
import { useOpenCalendar } from './useOpenCalendar';

export const useTodayHeader = (): PageFrameProps & HeroProps => {
  const localizer = useLocalizer();
  const { t, today, formatDay } = localizer;
  const openCalendar = useOpenCalendar();
  const calendarDay = getCalendarDay(today);
  const { lunarDate, festivals, solarTerm, tollFreePeriod } = calendarDay;
  const hasPills =
    festivals.length > 0 || solarTerm !== null || tollFreePeriod !== null;
  const lunarFigures = lunarDate
    ? [
        {
          label: t('calendar.lunar.label'),
          value: formatLunarDate(lunarDate, localizer),
        },
        {
          label: t('today.lunarYear'),
          value: formatLunarYearName(lunarDate.year, localizer),
        },
      ]
    : [
        {
          label: t('calendar.lunar.label'),
          value: t('common.errors.unsupportedDate'),
        },
      ];

  return {
    title: formatDay(today),
    subtitle: formatDay(today, 'weekday'),
    action: {
      icon: CalendarDays,
      label: t('today.openCalendar'),
      onPress: () => openCalendar(today),
    },
    heroContent: hasPills && (
      <Row wraps>
        <OccasionPills calendarDay={calendarDay} />
      </Row>
    ),
    figures: [
      ...lunarFigures,
      {
        label: t('today.status'),
        value: formatDayStatus(calendarDay, localizer),
      },
    ],
    overlap: (
      <>
        <NextHolidayRow />
        <SunRow />
      </>
    ),
  };
};
