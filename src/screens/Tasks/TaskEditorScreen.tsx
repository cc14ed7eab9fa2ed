import { EditorSheet } from '../../components/Editor/EditorSheet';
import { MoreSection } from '../../components/Form/MoreSection';
import { SwitchRow } from '../../components/Form/SwitchRow';
import { TextField } from '../../components/Form/TextField';
import type { ScheduleDraft } from '../../domain/tasks/scheduleDraft';
import { applySentence } from '../../domain/tasks/sentenceDraft';
import { createTaskDraft, toTaskDraft } from '../../domain/tasks/taskDraft';
import { TEXT_LIMITS } from '../../domain/validation/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useLocalizer } from '../../hooks/useLocalizer';
import { readTextParam } from '../../navigation/readTextParam';
import type { RootScreenProps } from '../../navigation/routes';
import { selectTime } from '../../redux/slices/clockSlice';
import { selectTasks } from '../../redux/slices/recordSlices';
import { saveTask } from '../../redux/thunks/tasks';
import { findById } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { RepeatOptions } from './editor/RepeatOptions';
import { ScheduleFields } from './editor/ScheduleFields';
import { SchedulePreview } from './editor/SchedulePreview';
import { SentenceHint } from './editor/SentenceHint';

export const TaskEditorScreen = ({ route }: RootScreenProps<'TaskEditor'>) => {
  const { t } = useLocalizer();
  const time = useAppSelector(selectTime);
  const sentence = readTextParam(route.params, 'text') ?? '';
  const task = useAppSelector(state =>
    findById(selectTasks(state), route.params?.id),
  );
  const editor = useEditor(
    () =>
      task
        ? toTaskDraft(task, time.zone)
        : applySentence(createTaskDraft(createId(), sentence), time),
    saveTask,
  );
  const { draft, errors, updateDraft } = editor;
  const { schedule } = draft;
  const scheduleProps = {
    schedule,
    errors,
    onChange: (changes: Partial<ScheduleDraft>) =>
      updateDraft({ schedule: { ...schedule, ...changes } }),
  };
  const usesRepeatOptions =
    schedule.isRepeating &&
    (schedule.repeatKind !== 'interval' || schedule.dailyWindow !== null);

  return (
    <EditorSheet
      title={t(task ? 'tasks.editor.editTitle' : 'tasks.editor.newTitle')}
      editor={{ ...editor, isDirty: editor.isDirty || sentence !== '' }}
      height={780}
    >
      <TextField
        label={t('common.title')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        value={draft.title}
        error={errors.title}
        lengthLimit={TEXT_LIMITS.title}
        onChangeText={title => updateDraft({ title })}
      />
      {schedule.start === null && (
        <SentenceHint
          title={draft.title}
          isFromSentence={sentence !== ''}
          onApply={() => updateDraft(applySentence(draft, time))}
        />
      )}
      <ScheduleFields {...scheduleProps} />
      {schedule.isRepeating && <SchedulePreview draft={schedule} />}
      <TextField
        label={t('common.note')}
        multiline
        value={draft.note}
        error={errors.note}
        lengthLimit={TEXT_LIMITS.note}
        onChangeText={note => updateDraft({ note })}
      />
      <SwitchRow
        label={t('tasks.editor.enabled')}
        value={draft.enabled}
        onChange={enabled => updateDraft({ enabled })}
      />
      <MoreSection isInUse={usesRepeatOptions || draft.keepReminding}>
        {schedule.isRepeating && <RepeatOptions {...scheduleProps} />}
        <SwitchRow
          label={t('tasks.editor.keepReminding')}
          hint={t('tasks.editor.keepRemindingHint')}
          value={draft.keepReminding}
          onChange={keepReminding => updateDraft({ keepReminding })}
        />
      </MoreSection>
    </EditorSheet>
  );
};
