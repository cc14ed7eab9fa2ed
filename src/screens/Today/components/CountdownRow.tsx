import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/Card/ListRow';
import { Icon } from '../../../components/Icon/Icon';
import { AppText } from '../../../components/Text/AppText';
import type { Tone } from '../../../constants/palette';
import { toLunarDate } from '../../../domain/calendar/lunar';
import type { CountdownStatus } from '../../../domain/countdown/countdownOrder';
import { fromIsoDate, toDateParts } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useTheme } from '../../../hooks/useTheme';
import {
  formatDayDistance,
  formatLabelledLunarDate,
} from '../../../i18n/describeCalendar';
import type { Countdown } from '../../../types/countdown';
import { styles } from './CountdownRow.styles';

const NEAR_DAY_COUNT = 7;

type Props = CountdownStatus & { onDelete: (countdown: Countdown) => void };

const getTone = (daysLeft: number): Tone => {
  if (daysLeft < 0) {
    return 'neutral';
  }
  if (daysLeft === 0) {
    return 'pink';
  }
  return daysLeft <= NEAR_DAY_COUNT ? 'warning' : 'primary';
};

export const CountdownRow = memo(
  ({ countdown, day, daysLeft, onDelete }: Props) => {
    const localizer = useLocalizer();
    const { t, formatDay } = localizer;
    const navigation = useNavigation();
    const tone = getTone(daysLeft);
    const backgroundColor = useTheme().colors.tones[tone].tint;
    const lunarDate =
      countdown.calendar === 'lunar'
        ? toLunarDate(fromIsoDate(countdown.targetDate))
        : null;
    const details = [
      formatDay(day, 'dateWithWeekday'),
      countdown.repeatYearly && t('countdowns.yearly'),
      lunarDate && formatLabelledLunarDate(lunarDate, localizer),
    ];
    const requestDelete = () => onDelete(countdown);

    return (
      <ListRow
        title={
          <>
            {`${countdown.title} – `}
            <AppText variant={daysLeft < 0 ? 'row' : 'title'} color={tone}>
              {daysLeft > 0
                ? t('countdowns.daysLeft', { count: daysLeft })
                : formatDayDistance(day, localizer)}
            </AppText>
          </>
        }
        detail={details.filter(Boolean).join(' · ')}
        tone={tone}
        leading={
          <View aria-hidden style={[styles.dateTile, { backgroundColor }]}>
            <AppText variant="tag" color={tone}>
              {formatDay(day, 'monthShort')}
            </AppText>
            <AppText variant="section" color={tone}>
              {toDateParts(day).day}
            </AppText>
          </View>
        }
        trailing={
          countdown.noticeDays.length > 0 && <Icon icon={Bell} size="sm" />
        }
        gestureActions={[{ label: t('common.delete'), onPress: requestDelete }]}
        onPress={() =>
          navigation.navigate('CountdownEditor', { id: countdown.id })
        }
        onLongPress={requestDelete}
      />
    );
  },
);
