import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton } from '../../../components/Button/IconButton';
import { Touchable } from '../../../components/Button/Touchable';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { containsDay } from '../../../domain/calendar/dayRange';
import { GRID_RANGE, type YearMonth } from '../../../domain/calendar/monthGrid';
import { toDateParts } from '../../../domain/time/dayNumber';
import { addMonths } from '../../../domain/time/months';
import { useAppWidth } from '../../../hooks/useAppWidth';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { useTheme } from '../../../hooks/useTheme';
import type { DayNumber } from '../../../types/time';
import { MonthPickerDialog } from './MonthPickerDialog';
import { createStyles } from './MonthStepper.styles';

/** At text size M. Below it, a large title would wrap beside the buttons. */
const LARGE_TITLE_MIN_WIDTH = 340;

type Props = {
  selectedDay: DayNumber;
  onStep: (monthCount: number) => void;
  onSelectMonth: (month: YearMonth) => void;
  onSelectDay: (day: DayNumber) => void;
};

export const MonthStepper = ({
  selectedDay,
  onStep,
  onSelectMonth,
  onSelectDay,
}: Props) => {
  const styles = useStyles(createStyles);
  const { t, today, formatDay } = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useAppWidth() / useTheme().textScale < LARGE_TITLE_MIN_WIDTH;
  const date = toDateParts(selectedDay);
  const title = t('calendar.grid.monthTitle', {
    year: date.year,
    month: formatDay(selectedDay, 'monthShort'),
  });

  const getStepProps = (monthCount: number) => ({
    disabled: !containsDay(GRID_RANGE, addMonths(selectedDay, monthCount)),
    onPress: () => onStep(monthCount),
  });

  return (
    <Row gap="xs">
      <Touchable
        aria-label={`${t('calendar.grid.chooseMonth')}: ${title}`}
        style={styles.monthButton}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText
          aria-live="polite"
          variant={isNarrow ? 'row' : 'figure'}
          color="onFill"
        >
          {title}
        </AppText>
        <Icon icon={ChevronDown} color="onFill" />
      </Touchable>
      {selectedDay !== today && (
        <Touchable
          aria-label={t('calendar.grid.backToToday')}
          style={styles.todayButton}
          onPress={() => onSelectDay(today)}
        >
          <AppText variant="label" color="onFill" isCentered>
            {t('common.today')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.grid.previousMonth')}
        variant="hero"
        {...getStepProps(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('calendar.grid.nextMonth')}
        variant="hero"
        {...getStepProps(1)}
      />
      {isPickerOpen && (
        <MonthPickerDialog
          value={date}
          onConfirm={month => {
            setIsPickerOpen(false);
            onSelectMonth(month);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
};
