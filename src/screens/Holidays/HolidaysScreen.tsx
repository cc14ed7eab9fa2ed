import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { CoverageNote } from '../../components/Calendar/CoverageNote';
import { Card } from '../../components/Card/Card';
import { Page } from '../../components/Page/Page';
import { SettingSwitch } from '../../components/Settings/SettingSwitch';
import { Callout } from '../../components/Status/Callout';
import { groupEntriesByDay } from '../../domain/calendar/dayEntries';
import { getMonthGridRange, GRID_RANGE } from '../../domain/calendar/monthGrid';
import { toDateParts, toDayNumber } from '../../domain/time/dayNumber';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatDateError } from '../../i18n/describeCalendar';
import { selectCountdowns, selectTasks } from '../../redux/slices/recordSlices';
import { useToolBack } from '../Tools/useToolBack';
import { DayDetail } from './components/DayDetail';
import { MonthGrid } from './components/MonthGrid';
import { MonthStepper } from './components/MonthStepper';
import { useDaySelection } from './useDaySelection';

export const HolidaysScreen = () => {
  const localizer = useLocalizer();
  const { t, zone } = localizer;
  const { selectedDay, linkError, selectDay, selectMonth, stepMonth } =
    useDaySelection();
  const { year, month } = toDateParts(selectedDay);
  const countdowns = useAppSelector(selectCountdowns);
  const tasks = useAppSelector(selectTasks);
  const entriesByDay = useMemo(
    () =>
      groupEntriesByDay(
        countdowns,
        tasks,
        getMonthGridRange({ year, month }),
        zone,
      ),
    [countdowns, month, tasks, year, zone],
  );

  return (
    <Page
      title={t('tools.Holidays.title')}
      onBack={useToolBack()}
      heroContent={
        <MonthStepper
          selectedDay={selectedDay}
          onStep={stepMonth}
          onSelectMonth={selectMonth}
          onSelectDay={selectDay}
        />
      }
    >
      {linkError && (
        <Callout
          icon={Info}
          tone="danger"
          message={formatDateError(linkError, GRID_RANGE, localizer)}
        />
      )}
      <CoverageNote day={toDayNumber(year, month, 1)} />
      <MonthGrid
        selectedDay={selectedDay}
        entriesByDay={entriesByDay}
        onSelect={selectDay}
        onSwipe={stepMonth}
      />
      <DayDetail
        day={selectedDay}
        entries={entriesByDay.get(selectedDay) ?? []}
      />
      <Card label={t('calendar.notices')}>
        <SettingSwitch name="makeUpDayNoticeOn" />
        <SettingSwitch name="tollFreeNoticeOn" />
      </Card>
    </Page>
  );
};
