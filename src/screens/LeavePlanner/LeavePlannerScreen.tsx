import Luggage from 'lucide-react-native/icons/luggage';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { EmptyState } from '../../components/Card/EmptyState';
import { Stepper } from '../../components/Form/Stepper';
import { Page } from '../../components/Page/Page';
import { AppText } from '../../components/Text/AppText';
import { MAX_LEAVE_DAY_COUNT } from '../../domain/calculators/leavePlan';
import {
  LAST_PUBLISHED_YEAR,
  listComingHolidayPeriods,
} from '../../domain/calendar/holidays';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useToolBack } from '../Tools/useToolBack';
import { LeavePlanCard } from './components/LeavePlanCard';

const DEFAULT_LEAVE_DAY_COUNT = 3;

/** Two years of holidays. Only a device with a wrong clock has more ahead. */
const MAX_PERIOD_COUNT = 14;

export const LeavePlannerScreen = () => {
  const { t, today } = useLocalizer();
  const [count, setCount] = useState(DEFAULT_LEAVE_DAY_COUNT);
  const periods = listComingHolidayPeriods(today).slice(0, MAX_PERIOD_COUNT);
  return (
    <Page
      title={t('tools.LeavePlanner.title')}
      onBack={useToolBack()}
      overlap={
        periods.length > 0 && (
          <Stepper
            previous={{
              icon: Minus,
              label: t('calculators.leave.fewer'),
              disabled: count === 0,
              onPress: () => setCount(count - 1),
            }}
            next={{
              icon: Plus,
              label: t('calculators.leave.more'),
              disabled: count === MAX_LEAVE_DAY_COUNT,
              onPress: () => setCount(count + 1),
            }}
          >
            <AppText variant="title" isCentered>
              {t('calculators.leave.count', { count })}
            </AppText>
          </Stepper>
        )
      }
    >
      {periods.map(period => (
        <LeavePlanCard
          key={period.start}
          period={period}
          leaveDayCount={count}
        />
      ))}
      <EmptyState
        icon={Luggage}
        title={t('calendar.coverage.nextYear', {
          year: LAST_PUBLISHED_YEAR + 1,
        })}
        hint={t('calculators.leave.emptyHint')}
      />
    </Page>
  );
};
