import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { EmptyState } from '../../../components/Card/EmptyState';
import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { ListPage } from '../../../components/Page/ListPage';
import { TaskRow } from '../../../components/Task/TaskRow';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  selectTaskLists,
  selectTasksDueToday,
} from '../../../redux/selectors/tasks';
import { DeliveryWarnings } from './DeliveryWarnings';
import { QuickAddField, type QuickAddProps } from './QuickAddField';

const FILTERS = ['active', 'completed'] as const;

type Props = {
  quickAdd: QuickAddProps;
  selectedId?: string;
  onSelect: (id: string) => void;
};

export const TaskList = ({ quickAdd, selectedId, onSelect }: Props) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const lists = useAppSelector(selectTaskLists);
  const dueToday = useAppSelector(selectTasksDueToday);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const overdueCount = dueToday.filter(
    ({ status }) => status.kind === 'overdue',
  ).length;

  const emptyKind =
    filter === 'active' && lists.completed.length > 0 ? 'allCompleted' : filter;

  /** The new task will appear under Active. */
  const openEditor = (text?: string) => {
    setFilter('active');
    navigation.navigate('TaskEditor', { text });
  };

  return (
    <ListPage
      title={t('shell.tabs.TasksTab')}
      figures={[
        { label: t('tasks.overdue'), value: overdueCount },
        { label: t('tasks.dueToday'), value: dueToday.length - overdueCount },
        {
          label: t('tasks.later'),
          value: lists.active.length - dueToday.length,
        },
      ]}
      overlap={<QuickAddField {...quickAdd} onSubmit={openEditor} />}
      addAction={{
        label: t('tasks.add'),
        onPress: () => openEditor(),
      }}
      header={
        <>
          <DeliveryWarnings />
          <ChoiceChips
            label={t('tasks.filter')}
            options={FILTERS}
            getLabel={option => t(`tasks.${option}`)}
            selected={filter}
            onSelect={setFilter}
          />
        </>
      }
      items={lists[filter]}
      getKey={({ task }) => task.id}
      renderItem={({ task }) => (
        <TaskRow
          task={task}
          isSelected={task.id === selectedId}
          onSelect={onSelect}
        />
      )}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title={t(`tasks.empty.${emptyKind}.title`)}
          hint={t(`tasks.empty.${emptyKind}.hint`)}
        />
      }
    />
  );
};
