import BookOpen from 'lucide-react-native/icons/book-open';
import { EditorSheet } from '../../components/Editor/EditorSheet';
import { MoreSection } from '../../components/Form/MoreSection';
import { TextField } from '../../components/Form/TextField';
import { Callout } from '../../components/Status/Callout';
import { findArticle } from '../../content/articles';
import { findTiedCountdown } from '../../domain/review/extraReview';
import { createItemDraft } from '../../domain/review/itemDraft';
import { TEXT_LIMITS } from '../../domain/validation/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RootScreenProps } from '../../navigation/routes';
import { selectReviewContext } from '../../redux/selectors/reviews';
import { selectMemoryItems } from '../../redux/slices/recordSlices';
import { saveMemoryItem } from '../../redux/thunks/reviews';
import { findById } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { CountdownField } from './editor/CountdownField';
import { StartField } from './editor/StartField';

export const ReviewEditorScreen = ({
  route: { params },
}: RootScreenProps<'ReviewEditor'>) => {
  const { t } = useLocalizer();
  const item = useAppSelector(state =>
    findById(selectMemoryItems(state), params?.id),
  );
  const editor = useEditor(
    () => createItemDraft(item ?? { id: createId(), ...params?.prefill }),
    saveMemoryItem,
  );
  const { draft, errors, updateDraft } = editor;
  const countdown = useAppSelector(state =>
    findTiedCountdown(draft, selectReviewContext(state)),
  );
  const essay = draft.articleId !== null && findArticle(draft.articleId);

  return (
    <EditorSheet
      title={t(item ? 'review.editor.editTitle' : 'review.editor.newTitle')}
      editor={editor}
      height={680}
    >
      <TextField
        label={t('common.title')}
        placeholder={t('review.editor.titlePlaceholder')}
        value={draft.title}
        error={errors.title}
        lengthLimit={TEXT_LIMITS.title}
        onChangeText={title => updateDraft({ title })}
      />
      {essay && (
        <Callout
          icon={BookOpen}
          tone="primary"
          message={t('review.editor.essay', { title: essay.title })}
        />
      )}
      <TextField
        label={t('common.note')}
        placeholder={t('review.editor.notePlaceholder')}
        multiline
        value={draft.note}
        error={errors.note}
        lengthLimit={TEXT_LIMITS.note}
        onChangeText={note => updateDraft({ note })}
      />
      <StartField
        draft={draft}
        existing={item}
        error={errors.start}
        onChange={start => updateDraft({ start })}
      />
      <MoreSection isInUse={countdown !== undefined}>
        <CountdownField
          selectedId={countdown?.id ?? null}
          onSelect={countdownId => updateDraft({ countdownId })}
        />
      </MoreSection>
    </EditorSheet>
  );
};
