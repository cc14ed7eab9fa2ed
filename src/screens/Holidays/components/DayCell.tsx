import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/Button/Touchable';
import { DayBadge, TollFreeBadge } from '../../../components/Calendar/DayBadge';
import { AppText, type TextColor } from '../../../components/Text/AppText';
import type { CalendarDay } from '../../../domain/calendar/calendarDay';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import { toIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { listOccasionNames } from '../../../i18n/describeCalendar';
import type { DayNumber } from '../../../types/time';
import { createStyles } from './DayCell.styles';
import { describeDayCell, formatLunarCaption } from './describeDayCell';
import { EntryMark } from './EntryMark';

/** Seven cells share the screen's width, so system font scaling is limited. */
const MAX_FONT_SCALE = 1.15;

type Props = {
  calendarDay: CalendarDay;
  entries: DayEntry[] | undefined;
  isInMonth: boolean;
  isSelected: boolean;
  onSelect: (day: DayNumber) => void;
};

export const DayCell = memo(
  ({ calendarDay, entries = [], isInMonth, isSelected, onSelect }: Props) => {
    const styles = useStyles(createStyles);
    const localizer = useLocalizer();
    const { day, date, lunarDate, status, tollFreePeriod } = calendarDay;
    const hasBadge = status === 'off' || status === 'makeUp';
    const isTinted = hasBadge && isInMonth;
    const entryKinds = [...new Set(entries.map(entry => entry.kind))];
    const [occasionName] = listOccasionNames(calendarDay, localizer, 'short');
    const plainCaptionColor = isTinted ? 'neutral' : 'muted';
    const getColor = (color: TextColor): TextColor =>
      isSelected ? 'onFill' : color;

    return (
      <Touchable
        testID={`day-${toIsoDate(day)}`}
        aria-label={describeDayCell(calendarDay, entryKinds, localizer)}
        accessibilityState={{ selected: isSelected }}
        style={styles.cell}
        onPress={() => onSelect(day)}
      >
        <View
          // Android drops the radius of a flattened view that later gains a colour.
          collapsable={false}
          style={[
            styles.background,
            isTinted && styles[status],
            day === localizer.today && styles.today,
            isSelected && styles.selected,
          ]}
        />
        <AppText
          variant={isInMonth ? 'button' : 'input'}
          color={getColor(isInMonth ? 'text' : 'muted')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
        <AppText
          variant="micro"
          color={getColor(
            occasionName && isInMonth ? 'primary' : plainCaptionColor,
          )}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={localizer.language === 'en' && styles.narrowCaption}
        >
          {occasionName ??
            (lunarDate && formatLunarCaption(lunarDate, localizer))}
        </AppText>
        <View style={styles.marks}>
          {entryKinds.map(kind => (
            <EntryMark key={kind} kind={kind} isOnFill={isSelected} />
          ))}
        </View>
        {tollFreePeriod && (
          <View style={styles.tollFreeBadge}>
            <TollFreeBadge color={getColor('primary')} />
          </View>
        )}
        {hasBadge && (
          <View style={styles.statusBadge}>
            <DayBadge status={status} />
          </View>
        )}
      </Touchable>
    );
  },
);
