import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/Card/Card';
import { AppText } from '../../../components/Text/AppText';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import { buildMonthGrid } from '../../../domain/calendar/monthGrid';
import { toDateParts } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { DayNumber } from '../../../types/time';
import { splitIntoChunks } from '../../../utils/collections';
import { DayCell } from './DayCell';
import { GridLegend } from './GridLegend';
import { styles } from './MonthGrid.styles';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

type Props = {
  selectedDay: DayNumber;
  entriesByDay: Map<DayNumber, DayEntry[]>;
  onSelect: (day: DayNumber) => void;
  onSwipe: (monthCount: number) => void;
};

export const MonthGrid = ({
  selectedDay,
  entriesByDay,
  onSelect,
  onSwipe,
}: Props) => {
  const { formatDay } = useLocalizer();
  const { year, month } = toDateParts(selectedDay);
  const weeks = useMemo(
    () => splitIntoChunks(buildMonthGrid({ year, month }), 7),
    [month, year],
  );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ day }) => (
          <AppText
            key={day}
            variant="tag"
            color="muted"
            isCentered
            style={styles.weekday}
          >
            {formatDay(day, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          {weeks.map(week => (
            <View key={week[0].day} style={styles.week}>
              {week.map(calendarDay => (
                <DayCell
                  key={calendarDay.day}
                  calendarDay={calendarDay}
                  entries={entriesByDay.get(calendarDay.day)}
                  isInMonth={calendarDay.date.month === month}
                  isSelected={calendarDay.day === selectedDay}
                  onSelect={onSelect}
                />
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
      <GridLegend />
    </Card>
  );
};
