import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  findUnconfirmedOccurrence,
  getTaskStatus,
} from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useTaskActions } from '../../hooks/useTaskActions';
import { describeSchedule, describeTaskStatus } from '../../i18n/describeTask';
import { selectTime } from '../../redux/slices/clockSlice';
import type { Task } from '../../types/task';
import { IconButton, type IconButtonProps } from '../Button/IconButton';
import { ListRow } from '../Card/ListRow';
import { SwipeRow } from '../Card/SwipeRow';
import { IconTile } from '../Icon/IconTile';
import { AppText } from '../Text/AppText';
import { TASK_TONES } from './taskTones';

type Props = {
  task: Task;
  isSelected?: boolean;
  onSelect: (id: string) => void;
};

export const TaskRow = memo(({ task, isSelected, onSelect }: Props) => {
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const actions = useTaskActions(task);
  const status = useAppSelector(
    state => getTaskStatus(task, selectTime(state)),
    shallowEqual,
  );
  const isRepeat = task.mode !== 'once';
  const unconfirmedAt = useAppSelector(state =>
    isRepeat && status.dueAt !== null
      ? findUnconfirmedOccurrence(task, selectTime(state))
      : null,
  );
  const { title } = task;
  const isDone = status.kind === 'done';
  const tone = TASK_TONES[status.kind];

  const confirmAction = {
    icon: isDone ? RotateCcw : Check,
    label: t(isDone ? 'tasks.actions.reopen' : 'tasks.actions.complete'),
    onPress: isDone ? actions.reopenTask : actions.completeTask,
  };
  const deleteAction = {
    icon: Trash,
    label: t('common.delete'),
    onPress: actions.deleteTask,
  };

  /** The circle settles one reminder. It never ends a series. */
  const getCheckButton = (): IconButtonProps | null => {
    if (isDone) {
      const label = t('tasks.actions.reopenNamed', { title });
      return {
        icon: CircleCheck,
        color: tone,
        label,
        onPress: actions.reopenTask,
      };
    }
    if (!isRepeat) {
      const label = t('tasks.actions.completeNamed', { title });
      return { icon: Circle, label, onPress: actions.completeTask };
    }
    if (unconfirmedAt === null) {
      return null;
    }
    const time = formatDateTime(unconfirmedAt);
    return {
      icon: Circle,
      label: t('tasks.actions.confirmNamed', { time, title }),
      onPress: () => actions.settleOccurrence(unconfirmedAt, 'done'),
    };
  };
  const checkButton = getCheckButton();

  return (
    <SwipeRow confirmAction={confirmAction} deleteAction={deleteAction}>
      <ListRow
        title={title}
        detail={
          isRepeat || status.dueAt === null
            ? describeSchedule(task, localizer)
            : undefined
        }
        tone={tone}
        isSelected={isSelected}
        isStruckThrough={isDone}
        leading={<IconTile icon={isRepeat ? Repeat : Bell} tone={tone} />}
        control={
          checkButton && <IconButton {...checkButton} ignoresDoubleTap />
        }
        gestureActions={[confirmAction, deleteAction]}
        onPress={() => onSelect(task.id)}
        onLongPress={actions.openEditor}
      >
        {!isDone && (
          <AppText variant="label" color={tone}>
            {describeTaskStatus(status, localizer)}
          </AppText>
        )}
        {unconfirmedAt !== null && (
          <AppText variant="detail" color="warning">
            {t('tasks.detail.unconfirmedAt', {
              time: formatDateTime(unconfirmedAt),
            })}
          </AppText>
        )}
      </ListRow>
    </SwipeRow>
  );
});
