import Info from 'lucide-react-native/icons/info';
import { EditorSheet } from '../../components/Editor/EditorSheet';
import { ChoiceChips } from '../../components/Form/ChoiceChips';
import { FieldGroup } from '../../components/Form/FieldGroup';
import { TextField } from '../../components/Form/TextField';
import { Column, Row } from '../../components/Layout/Flex';
import { Callout } from '../../components/Status/Callout';
import { AppText } from '../../components/Text/AppText';
import type { PlanTiming } from '../../domain/special/phases';
import {
  buildPlan,
  createPlanDraft,
  parsePlanTiming,
  PLAN_PRESETS,
  toPlanDraft,
} from '../../domain/special/planDraft';
import { TEXT_LIMITS } from '../../domain/validation/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RootScreenProps } from '../../navigation/routes';
import { selectSpecialPlans } from '../../redux/slices/recordSlices';
import { selectActiveSession } from '../../redux/slices/sessionsSlice';
import { saveDraft } from '../../redux/thunks/records';
import { findById } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { styles } from './PlanEditorScreen.styles';
import { PlanPreview } from './plans/PlanPreview';

const PRESET_INDEXES = PLAN_PRESETS.map((_, index) => index);

const getPresetLabel = (index: number): string =>
  `${PLAN_PRESETS[index].workMin}/${PLAN_PRESETS[index].restMin}`;

export const PlanEditorScreen = ({ route }: RootScreenProps<'PlanEditor'>) => {
  const { t } = useLocalizer();
  const plan = useAppSelector(state =>
    findById(selectSpecialPlans(state), route.params?.id),
  );
  const activeSession = useAppSelector(selectActiveSession);
  const editor = useEditor(
    () => (plan ? toPlanDraft(plan) : createPlanDraft(createId())),
    draft => saveDraft('specialPlans', draft, buildPlan),
  );
  const { draft, errors, updateDraft } = editor;
  const timing = parsePlanTiming(draft);

  const renderNumberField = (field: keyof PlanTiming, hint?: string) => (
    <TextField
      label={t(`special.editor.${field}`)}
      inputMode="numeric"
      selectTextOnFocus
      value={draft[field]}
      error={errors[field]}
      unitControl={
        hint && (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        )
      }
      onChangeText={text => updateDraft({ [field]: text })}
    />
  );

  return (
    <EditorSheet
      title={t(plan ? 'special.editor.editTitle' : 'special.editor.newTitle')}
      editor={editor}
      height={660}
    >
      {activeSession?.planId === draft.id && (
        <Callout
          icon={Info}
          tone="primary"
          message={t('special.editor.activeNote')}
        />
      )}
      <TextField
        label={t('special.editor.name')}
        placeholder={t('special.editor.namePlaceholder')}
        value={draft.name}
        error={errors.name}
        lengthLimit={TEXT_LIMITS.planName}
        onChangeText={name => updateDraft({ name })}
      />
      <FieldGroup label={t('special.editor.presets')}>
        <ChoiceChips
          label={t('special.editor.presets')}
          options={PRESET_INDEXES}
          getLabel={getPresetLabel}
          selected={PLAN_PRESETS.findIndex(
            ({ workMin, restMin }) =>
              workMin === draft.workMin && restMin === draft.restMin,
          )}
          onSelect={index => updateDraft(PLAN_PRESETS[index])}
        />
      </FieldGroup>
      <Row gap="md" style={styles.fieldPair}>
        <Column fills>{renderNumberField('workMin')}</Column>
        <Column fills>{renderNumberField('restMin')}</Column>
      </Row>
      {renderNumberField('cycles', t('special.editor.cyclesHint'))}
      {timing.ok && <PlanPreview timing={timing.value} />}
    </EditorSheet>
  );
};
