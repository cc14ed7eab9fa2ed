import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { EmptyState } from '../../components/Card/EmptyState';
import { MasterDetail } from '../../components/Layout/MasterDetail';
import { Page } from '../../components/Page/Page';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectTasks } from '../../redux/slices/recordSlices';
import { findById } from '../../utils/collections';
import { TaskDetail } from './components/TaskDetail';
import { TaskList } from './components/TaskList';

export const TasksScreen = () => {
  const { t } = useLocalizer();
  const { selectedId, selectDetail, closeDetail, onDetailBack } =
    useDetailSelection();
  const task = useAppSelector(state =>
    findById(selectTasks(state), selectedId),
  );
  // A narrow layout unmounts the list while a linked detail is open.
  const [text, setText] = useState('');

  return (
    <MasterDetail
      master={
        <TaskList
          quickAdd={{ text, onChangeText: setText }}
          selectedId={selectedId}
          onSelect={selectDetail}
        />
      }
      detail={
        task && (
          <TaskDetail
            key={task.id}
            task={task}
            onBack={onDetailBack}
            onDeleted={closeDetail}
          />
        )
      }
      defaultDetail={
        <Page title={t('tasks.detail.title')}>
          <EmptyState
            icon={ListChecks}
            title={t('tasks.empty.selection.title')}
            hint={t('tasks.empty.selection.hint')}
          />
        </Page>
      }
    />
  );
};
