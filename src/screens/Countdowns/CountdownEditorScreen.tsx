import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { DeleteCountdownDialog } from '../../components/Countdown/DeleteCountdownDialog';
import { EditorSheet } from '../../components/Editor/EditorSheet';
import { ChoiceChips } from '../../components/Form/ChoiceChips';
import { FieldGroup } from '../../components/Form/FieldGroup';
import { MoreSection } from '../../components/Form/MoreSection';
import { SwitchRow } from '../../components/Form/SwitchRow';
import { TextField } from '../../components/Form/TextField';
import {
  createCountdownDraft,
  type CountdownDraft,
} from '../../domain/countdown/countdownDraft';
import { MORNING_NOTICE_MINUTE } from '../../domain/reminders/dateSources';
import {
  COUNTDOWN_NOTICE_DAYS,
  TEXT_LIMITS,
} from '../../domain/validation/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RootScreenProps } from '../../navigation/routes';
import { selectCountdowns } from '../../redux/slices/recordSlices';
import { saveCountdown } from '../../redux/thunks/countdowns';
import { findById, toggleNumber } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { TargetDateField } from './components/TargetDateField';
import { TargetDatePreview } from './components/TargetDatePreview';

export const CountdownEditorScreen = ({
  route: { params },
}: RootScreenProps<'CountdownEditor'>) => {
  const { t, formatMinute } = useLocalizer();
  const countdown = useAppSelector(state =>
    findById(selectCountdowns(state), params?.id),
  );
  const editor = useEditor<CountdownDraft>(
    () => countdown ?? createCountdownDraft(createId(), params?.prefill),
    saveCountdown,
  );
  const { draft, errors, updateDraft } = editor;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const isLunar = draft.calendar === 'lunar';
  const noticesLabel = t('countdowns.editor.notices', {
    time: formatMinute(MORNING_NOTICE_MINUTE),
  });

  return (
    <EditorSheet
      title={t(`countdowns.editor.${params?.id ? 'editTitle' : 'newTitle'}`)}
      editor={{ ...editor, isSaved: editor.isSaved || isDeleted }}
      height={params?.id ? 760 : 700}
    >
      <TextField
        label={t('common.title')}
        placeholder={t('countdowns.editor.titlePlaceholder')}
        value={draft.title}
        error={errors.title}
        lengthLimit={TEXT_LIMITS.countdownTitle}
        onChangeText={title => updateDraft({ title })}
      />
      <TargetDateField
        draft={draft}
        error={errors.targetDate}
        onChange={targetDate => updateDraft({ targetDate })}
      />
      <TargetDatePreview draft={draft} />
      <SwitchRow
        label={t('countdowns.editor.repeatYearly')}
        value={draft.repeatYearly}
        onChange={repeatYearly => updateDraft({ repeatYearly })}
      />
      <MoreSection isInUse={isLunar || draft.noticeDays.length > 0}>
        <SwitchRow
          label={t('countdowns.editor.lunar')}
          hint={t('countdowns.editor.lunarHint')}
          value={isLunar}
          onChange={isOn =>
            updateDraft(
              isOn
                ? { calendar: 'lunar', repeatYearly: true }
                : { calendar: 'gregorian' },
            )
          }
        />
        <FieldGroup label={noticesLabel}>
          <ChoiceChips
            label={noticesLabel}
            options={COUNTDOWN_NOTICE_DAYS}
            getLabel={count =>
              count === 0
                ? t('countdowns.editor.onTheDay')
                : t('countdowns.editor.daysBefore', { count })
            }
            selected={draft.noticeDays}
            onSelect={count =>
              updateDraft({ noticeDays: toggleNumber(draft.noticeDays, count) })
            }
          />
        </FieldGroup>
      </MoreSection>
      {countdown && (
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="dangerPlain"
          isCompact
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {countdown && isConfirmingDelete && (
        <DeleteCountdownDialog
          countdown={countdown}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </EditorSheet>
  );
};
