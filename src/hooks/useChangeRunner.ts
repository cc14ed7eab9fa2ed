import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { showErrorToast, showToast } from '../components/Toast/showToast';
import { selectIsVip } from '../redux/slices/deviceSlice';
import type { SaveThunk } from '../redux/thunks/commitChange';
import { type RecordThunk, undoChange } from '../redux/thunks/records';
import type { CollectionName } from '../types/userData';
import { useAppDispatch, useAppStore } from './useAppStore';
import { useLocalizer } from './useLocalizer';

/** Dispatches changes and shows their outcome the same way on every screen. */
export const useChangeRunner = () => {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useLocalizer();

  return useMemo(() => {
    /** A failed write shows a notice, and a free limit opens the paywall. */
    const runChange = async <Value>(thunk: SaveThunk<Value>) => {
      const result = await dispatch(thunk);
      if (!result.ok && result.error.code === 'storageFailed') {
        showErrorToast(t('common.saveFailed'));
      } else if (!result.ok && result.error.code === 'limitReached') {
        navigation.navigate('Paywall', { limit: result.error.limit });
      }
      return result;
    };

    /**
     * As `runChange`, followed by `message` with an Undo button. A change that
     * a free limit blocked is repeated if the user returns with VIP.
     */
    const runUndoableChange = async <Name extends CollectionName>(
      thunk: RecordThunk<Name>,
      message: string,
    ) => {
      const result = await runChange(thunk);
      if (result.ok) {
        const handleUndo = async () => {
          const undone = await runChange(undoChange(result.value));
          if (!undone.ok && undone.error.code === 'stale') {
            showErrorToast(t('common.staleUndo'));
          }
        };
        showToast(message, { label: t('common.undo'), onPress: handleUndo });
      } else if (result.error.code === 'limitReached') {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          if (selectIsVip(store.getState())) {
            runUndoableChange(thunk, message);
          }
        });
      }
      return result;
    };

    return { runChange, runUndoableChange };
  }, [dispatch, navigation, store, t]);
};
