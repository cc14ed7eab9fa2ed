import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { IconButton } from '../../../components/Button/IconButton';
import { BarChart, type ChartBar } from '../../../components/Chart/BarChart';
import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import {
  listChartPeriods,
  type PeriodUnit,
  type PeriodWork,
  sumWorkedSec,
  toWholeMinutes,
  type WorkByDay,
} from '../../../domain/special/history';
import { toDateParts } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatShortWorkedTime,
  formatWorkedTime,
} from '../../../i18n/describeSession';
import type { DayNumber } from '../../../types/time';

const PERIOD_UNITS: PeriodUnit[] = ['day', 'week'];

export const WorkChart = ({ workByDay }: { workByDay: WorkByDay }) => {
  const localizer = useLocalizer();
  const { t, today, formatDay } = localizer;
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [pageIndex, setPageIndex] = useState(0);
  const earliestDay = useMemo(() => Math.min(...workByDay.keys()), [workByDay]);
  const periods = listChartPeriods(workByDay, unit, today, pageIndex);
  const chartFirstDay = periods[0].firstDay;
  const chartLastDay = periods[periods.length - 1].lastDay;

  const formatRange = (firstDay: DayNumber, lastDay: DayNumber) => {
    const isPastYear = toDateParts(lastDay).year < toDateParts(today).year;
    const style = isPastYear ? 'date' : 'monthDay';
    return `${formatDay(firstDay, style)} – ${formatDay(lastDay, style)}`;
  };

  const toBar = ({ firstDay, lastDay, workedSec }: PeriodWork): ChartBar => {
    const { month, day } = toDateParts(firstDay);
    const isDay = unit === 'day';
    const periodName = isDay
      ? formatDay(firstDay, 'monthDayWithWeekday')
      : formatRange(firstDay, lastDay);
    return {
      key: firstDay,
      value: toWholeMinutes(workedSec),
      label: isDay ? formatDay(firstDay, 'weekdayShort') : `${month}/${day}`,
      description: `${periodName}: ${formatWorkedTime(workedSec, localizer)}`,
      tone: lastDay >= today ? 'violet' : undefined,
    };
  };

  const handleUnitSelect = (selectedUnit: PeriodUnit) => {
    setUnit(selectedUnit);
    setPageIndex(0);
  };

  return (
    <>
      <ChoiceChips
        label={t('special.history.period')}
        options={PERIOD_UNITS}
        getLabel={option => t(`special.history.unit.${option}`)}
        selected={unit}
        onSelect={handleUnitSelect}
      />
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label={t('special.history.earlier')}
          disabled={chartFirstDay <= earliestDay}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Column gap="none" fills>
          <AppText variant="row" isCentered>
            {formatRange(chartFirstDay, chartLastDay)}
          </AppText>
          <AppText variant="detail" color="muted" isCentered>
            {t('special.total', {
              duration: formatWorkedTime(sumWorkedSec(periods), localizer),
            })}
          </AppText>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('special.history.later')}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      <BarChart
        label={t(`special.history.chart.${unit}`)}
        bars={periods.map(toBar)}
        formatValue={minutes =>
          formatShortWorkedTime(minutes, 'special.history.bar', localizer)
        }
      />
    </>
  );
};
