import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../components/Toast/showToast';
import {
  manageSubscription,
  purchaseVip,
  refreshEntitlement,
  restoreVip,
  type StoreThunk,
} from '../redux/thunks/entitlement';
import type { StoreEntitlement } from '../types/entitlement';
import { useAppDispatch } from './useAppStore';
import { useLocalizer } from './useLocalizer';

type StoreAction = 'manage' | 'purchase' | 'refresh' | 'restore';

export type StoreNotice =
  'failed' | 'notSubscribed' | 'pending' | 'unavailable';

const THUNK_CREATORS: Record<
  StoreAction,
  () => StoreThunk<StoreEntitlement | void>
> = {
  manage: manageSubscription,
  purchase: purchaseVip,
  refresh: refreshEntitlement,
  restore: restoreVip,
};

/** Runs one store request at a time and holds the notice that the last one left. */
export const useStoreActions = () => {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  const showNotice = (newNotice: StoreNotice) => {
    setNotice(newNotice);
    AccessibilityInfo.announceForAccessibility(t(`vip.notices.${newNotice}`));
  };

  const runAction = async (action: StoreAction) => {
    setRunningAction(action);
    setNotice(null);
    const result = await dispatch(THUNK_CREATORS[action]());
    setRunningAction(null);
    if (!result.ok) {
      if (result.error !== 'cancelled') {
        showNotice(result.error);
      }
    } else if (result.value?.isVip) {
      showToast(t('vip.activated'));
    } else if (result.value) {
      showNotice('notSubscribed');
    }
  };

  return {
    notice,
    clearNotice: () => setNotice(null),
    getButtonProps: (action: StoreAction) => ({
      label: t(`vip.actions.${action}`),
      isBusy: runningAction === action,
      disabled: runningAction !== null,
      onPress: () => runAction(action),
    }),
  };
};
