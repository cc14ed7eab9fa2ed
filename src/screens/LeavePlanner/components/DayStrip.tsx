import { memo } from 'react';
import { View } from 'react-native';
import { DayBadge, TollFreeBadge } from '../../../components/Calendar/DayBadge';
import { AppText } from '../../../components/Text/AppText';
import type { LeavePlan } from '../../../domain/calculators/leavePlan';
import { getCalendarDay } from '../../../domain/calendar/calendarDay';
import { listDays } from '../../../domain/calendar/dayRange';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { useTheme } from '../../../hooks/useTheme';
import { formatDayStatus } from '../../../i18n/describeCalendar';
import type { DayNumber } from '../../../types/time';
import { createStyles } from './DayStrip.styles';

const StripDay = memo(
  ({ day, isLeave }: { day: DayNumber; isLeave: boolean }) => {
    const styles = useStyles(createStyles);
    const localizer = useLocalizer();
    const { t, formatDay } = localizer;
    const calendarDay = getCalendarDay(day);
    const { date, status, tollFreePeriod } = calendarDay;
    const restTone = status === 'off' ? 'success' : 'neutral';
    const tone = isLeave ? 'warning' : restTone;
    const backgroundColor = useTheme().colors.tones[tone].tint;
    const phrases = [
      formatDay(day, 'monthDayWithWeekday'),
      isLeave
        ? t('calculators.leave.leaveDay')
        : formatDayStatus(calendarDay, localizer),
      tollFreePeriod && t('calendar.tollFree.dayLabel'),
    ];

    return (
      <View
        accessible
        role="img"
        aria-label={phrases.filter(Boolean).join(', ')}
        style={[styles.day, { backgroundColor }]}
      >
        <AppText variant="micro" color={tone}>
          {formatDay(day, 'weekdayNarrow')}
        </AppText>
        <AppText variant="row" color={tone}>
          {date.day}
        </AppText>
        <View style={styles.marks}>
          {isLeave && (
            <AppText variant="micro" color={tone}>
              {t('calculators.leave.leaveDay')}
            </AppText>
          )}
          {status === 'off' && <DayBadge status="off" />}
          {tollFreePeriod && <TollFreeBadge />}
        </View>
      </View>
    );
  },
);

export const DayStrip = ({ plan }: { plan: LeavePlan }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.strip}>
      {listDays(plan).map(day => (
        <StripDay key={day} day={day} isLeave={plan.leaveDays.includes(day)} />
      ))}
    </View>
  );
};
