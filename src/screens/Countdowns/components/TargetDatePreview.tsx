import Hourglass from 'lucide-react-native/icons/hourglass';
import { Column } from '../../../components/Layout/Flex';
import { Callout } from '../../../components/Status/Callout';
import { AppText } from '../../../components/Text/AppText';
import { occursEveryLunarYear } from '../../../domain/calendar/anniversary';
import { toLunarDate } from '../../../domain/calendar/lunar';
import { getCountedDay } from '../../../domain/countdown/countdownDate';
import type { CountdownDraft } from '../../../domain/countdown/countdownDraft';
import { fromIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatDayDistance } from '../../../i18n/describeCalendar';

/** The day that the countdown's card will count to. */
export const TargetDatePreview = ({ draft }: { draft: CountdownDraft }) => {
  const localizer = useLocalizer();
  const { t, today, formatDay } = localizer;
  const { targetDate, calendar, repeatYearly } = draft;
  if (targetDate === null) {
    return null;
  }
  const day = getCountedDay({ ...draft, targetDate }, today);
  const repeatedLunarDate =
    calendar === 'lunar' && repeatYearly
      ? toLunarDate(fromIsoDate(targetDate))
      : null;
  return (
    <Column gap="sm">
      <Callout
        icon={Hourglass}
        tone="primary"
        message={`${formatDay(day, 'dateWithWeekday')} · ${formatDayDistance(day, localizer)}`}
      />
      {repeatedLunarDate && !occursEveryLunarYear(repeatedLunarDate) && (
        <AppText variant="detail" color="muted">
          {t('countdowns.editor.lunarRule')}
        </AppText>
      )}
    </Column>
  );
};
