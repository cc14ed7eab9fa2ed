import isEqual from 'fast-deep-equal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { selectIsVip } from '../redux/slices/deviceSlice';
import type { SaveThunk } from '../redux/thunks/commitChange';
import type { FieldErrors } from '../types/fieldError';
import { useAppSelector } from './useAppStore';
import { useChangeRunner } from './useChangeRunner';

export type EditorState = {
  errors: FieldErrors;
  isDirty: boolean;
  isSaved: boolean;
  saveDraft: () => Promise<void>;
};

/**
 * Holds an editor's draft. A failed save keeps it, and a save that a free
 * limit blocked is repeated once when the user returns with VIP.
 */
export const useEditor = <Draft>(
  createInitialDraft: () => Draft,
  createSaveThunk: (draft: Draft) => SaveThunk<unknown>,
) => {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [status, setStatus] = useState<'editing' | 'awaitingVip' | 'saved'>(
    'editing',
  );
  const { runChange } = useChangeRunner();
  const isVip = useAppSelector(selectIsVip);
  const isFocused = useIsFocused();

  const updateDraft = (changes: Partial<Draft>) => {
    setDraft(current => ({ ...current, ...changes }));
    setErrors({});
    setStatus('editing');
  };

  const saveDraft = async () => {
    setStatus('editing');
    const result = await runChange(createSaveThunk(draft));
    if (result.ok) {
      setStatus('saved');
    } else if (result.error.code === 'invalid') {
      setErrors(result.error.fields);
    } else if (result.error.code === 'limitReached') {
      setStatus('awaitingVip');
    }
  };

  const resumeSave = useEffectEvent(saveDraft);
  const canResumeSave = status === 'awaitingVip' && isVip && isFocused;
  useEffect(() => {
    if (canResumeSave) {
      resumeSave();
    }
  }, [canResumeSave]);

  return {
    draft,
    errors,
    isDirty: !isEqual(draft, initialDraft),
    isSaved: status === 'saved',
    updateDraft,
    saveDraft,
  };
};
