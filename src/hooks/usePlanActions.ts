import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/Toast/showToast';
import { selectActiveSession } from '../redux/slices/sessionsSlice';
import { deleteRecord } from '../redux/thunks/records';
import { startPlan } from '../redux/thunks/sessions';
import type { SpecialPlan } from '../types/special';
import { useAppSelector } from './useAppStore';
import { useChangeRunner } from './useChangeRunner';
import { useLocalizer } from './useLocalizer';
import { useOpenRun } from './useOpenRun';

export const usePlanActions = (plan: SpecialPlan, onStarted: () => void) => {
  const openRun = useOpenRun();
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { runChange, runUndoableChange } = useChangeRunner();
  const activeSession = useAppSelector(selectActiveSession);
  const { id } = plan;

  return {
    isActive: activeSession?.planId === id,
    openEditor: () => navigation.navigate('PlanEditor', { id }),
    startPlan: async () => {
      if (activeSession) {
        const { name } = activeSession.plan;
        showToast(t('special.plans.otherActive', { name }), {
          label: t('special.plans.openTimer'),
          onPress: openRun,
        });
      } else if ((await runChange(startPlan(plan))).ok) {
        onStarted();
      }
    },
    deletePlan: () =>
      runUndoableChange(deleteRecord('specialPlans', id), t('common.deleted')),
  };
};
