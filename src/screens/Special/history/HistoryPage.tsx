import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo } from 'react';
import { EmptyState } from '../../../components/Card/EmptyState';
import { ListPage } from '../../../components/Page/ListPage';
import { SectionHeading } from '../../../components/Text/SectionHeading';
import {
  countStreakDays,
  getPeriodWork,
  type PeriodUnit,
  type PlanTotal,
  toWholeMinutes,
} from '../../../domain/special/history';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatShortWorkedTime } from '../../../i18n/describeSession';
import {
  selectPastSessions,
  selectPlanTotals,
  selectWorkByDay,
} from '../../../redux/selectors/sessions';
import { selectIsHistoryLoaded } from '../../../redux/slices/sessionsSlice';
import type { SpecialSession } from '../../../types/special';
import { HistoryLoader } from '../components/HistoryLoader';
import { PastRunRow } from './PastRunRow';
import { PlanTotalRow } from './PlanTotalRow';
import { WorkChart } from './WorkChart';

type HistoryItem = 'planTotals' | 'pastRuns' | PlanTotal | SpecialSession;

/** An unread history must not look like an empty one. */
const UNKNOWN_FIGURE = '–';

const getItemType = (item: HistoryItem): string => {
  if (typeof item === 'string') {
    return 'heading';
  }
  return 'id' in item ? 'run' : 'planTotal';
};

const getItemKey = (item: HistoryItem): string => {
  if (typeof item === 'string') {
    return item;
  }
  return 'id' in item ? `run:${item.id}` : `plan:${item.planId}`;
};

export const HistoryPage = ({ onBack }: { onBack?: () => void }) => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const isLoaded = useAppSelector(selectIsHistoryLoaded);
  const sessions = useAppSelector(selectPastSessions);
  const planTotals = useAppSelector(selectPlanTotals);
  const workByDay = useAppSelector(selectWorkByDay);
  const items = useMemo<HistoryItem[]>(
    () =>
      sessions.length === 0
        ? []
        : ['planTotals', ...planTotals, 'pastRuns', ...sessions],
    [planTotals, sessions],
  );

  const formatCurrentWork = (unit: PeriodUnit) =>
    formatShortWorkedTime(
      toWholeMinutes(getPeriodWork(workByDay, unit, today).workedSec),
      'common.duration',
      localizer,
    );
  const figures = [
    { label: t('common.today'), value: formatCurrentWork('day') },
    { label: t('special.history.thisWeek'), value: formatCurrentWork('week') },
    {
      label: t('special.history.streak'),
      value: t('special.history.days', {
        count: countStreakDays(workByDay, today),
      }),
    },
  ].map(figure => (isLoaded ? figure : { ...figure, value: UNKNOWN_FIGURE }));

  const renderItem = (item: HistoryItem) => {
    if (typeof item === 'string') {
      return <SectionHeading title={t(`special.history.${item}`)} />;
    }
    return 'id' in item ? (
      <PastRunRow session={item} />
    ) : (
      <PlanTotalRow total={item} maxWorkedSec={planTotals[0].workedSec} />
    );
  };

  return (
    <ListPage
      title={t('special.history.title')}
      onBack={onBack}
      figures={figures}
      overlap={sessions.length > 0 && <WorkChart workByDay={workByDay} />}
      items={items}
      getKey={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      emptyState={
        <HistoryLoader>
          <EmptyState
            icon={ChartColumn}
            title={t('special.history.emptyTitle')}
            hint={t('special.history.emptyHint')}
          />
        </HistoryLoader>
      }
    />
  );
};
