import { useNavigation } from '@react-navigation/native';
import { isTaskDone, reopenTask } from '../domain/tasks/taskStatus';
import { readClock } from '../redux/slices/clockSlice';
import { deleteRecord } from '../redux/thunks/records';
import {
  completeTask,
  reactivateTask,
  settleOccurrence,
  switchTask,
} from '../redux/thunks/tasks';
import type { OccurrenceOutcome, Task } from '../types/task';
import type { Instant } from '../types/time';
import { useAppDispatch } from './useAppStore';
import { useChangeRunner } from './useChangeRunner';
import { useLocalizer } from './useLocalizer';

export const useTaskActions = (task: Task) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runChange, runUndoableChange } = useChangeRunner();
  const { id } = task;

  const openEditor = () => navigation.navigate('TaskEditor', { id });

  return {
    openEditor,
    completeTask: () =>
      runUndoableChange(
        completeTask(id),
        t(
          `tasks.notices.${task.mode === 'once' ? 'completed' : 'seriesEnded'}`,
        ),
      ),
    /** A series with no occurrence left needs a new schedule, so it opens in the editor. */
    reopenTask: () => {
      const time = dispatch(readClock());
      return isTaskDone(reopenTask(task, time.now), time)
        ? openEditor()
        : runUndoableChange(reactivateTask(id), t('tasks.notices.reopened'));
    },
    deleteTask: () =>
      runUndoableChange(deleteRecord('tasks', id), t('common.deleted')),
    setEnabled: (enabled: boolean) => runChange(switchTask(id, enabled)),
    settleOccurrence: (occurrenceAt: Instant, outcome: OccurrenceOutcome) =>
      runUndoableChange(
        settleOccurrence(id, occurrenceAt, outcome),
        t(`tasks.notices.${outcome}`),
      ),
  };
};
