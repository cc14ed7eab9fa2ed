import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { SwitchRow } from '../../../components/Form/SwitchRow';
import { Row } from '../../../components/Layout/Flex';
import { RecordPage } from '../../../components/Page/RecordPage';
import { Pill } from '../../../components/Status/Pill';
import { TASK_TONES } from '../../../components/Task/taskTones';
import { AppText } from '../../../components/Text/AppText';
import { getTaskStatus } from '../../../domain/tasks/taskStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useTaskActions } from '../../../hooks/useTaskActions';
import {
  describeSchedule,
  describeTaskStatus,
} from '../../../i18n/describeTask';
import { selectTime } from '../../../redux/slices/clockSlice';
import type { Task } from '../../../types/task';
import { OccurrenceCard } from './OccurrenceCard';
import { UnpublishedYearNote } from './UnpublishedYearNote';

type Props = { task: Task; onBack?: () => void; onDeleted: () => void };

export const TaskDetail = ({ task, onBack, onDeleted }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const actions = useTaskActions(task);
  const status = getTaskStatus(task, useAppSelector(selectTime));
  const isDone = status.kind === 'done';
  const isRepeat = task.mode !== 'once';

  return (
    <RecordPage
      title={t('tasks.detail.title')}
      onBack={onBack}
      onEdit={actions.openEditor}
      onDelete={actions.deleteTask}
      onDeleted={onDeleted}
    >
      <Card>
        <AppText variant="title" selectable>
          {task.title}
        </AppText>
        <Row wraps>
          <Pill
            label={describeTaskStatus(status, localizer)}
            tone={TASK_TONES[status.kind]}
          />
          {(isRepeat || status.dueAt === null) && (
            <Pill label={describeSchedule(task, localizer)} tone="neutral" />
          )}
          {task.keepReminding && (
            <Pill label={t('tasks.editor.keepReminding')} tone="violet" />
          )}
        </Row>
        {task.note !== '' && <AppText selectable>{task.note}</AppText>}
        {!isDone && (
          <SwitchRow
            label={t('tasks.editor.enabled')}
            value={task.enabled}
            onChange={actions.setEnabled}
          />
        )}
      </Card>
      <UnpublishedYearNote schedule={task} occurrenceAt={status.dueAt} />
      <OccurrenceCard task={task} />
      {isDone ? (
        <Button
          label={t('tasks.actions.reopen')}
          icon={RotateCcw}
          variant="outlined"
          ignoresDoubleTap
          onPress={actions.reopenTask}
        />
      ) : (
        <Button
          label={t(
            isRepeat ? 'tasks.actions.endSeries' : 'tasks.actions.complete',
          )}
          icon={Check}
          variant={isRepeat ? 'outlined' : 'filled'}
          ignoresDoubleTap
          onPress={actions.completeTask}
        />
      )}
    </RecordPage>
  );
};
