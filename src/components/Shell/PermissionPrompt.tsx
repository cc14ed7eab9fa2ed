import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectNeedsPermissionPrompt } from '../../redux/slices/remindersSlice';
import { requestNotificationPermission } from '../../redux/thunks/reminderControls';
import { Dialog } from '../Dialog/Dialog';

/** Says why notifications are needed, after the first save and before the system asks. */
export const PermissionPrompt = () => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const isNeeded = useAppSelector(selectNeedsPermissionPrompt);
  const requestPermission = () => dispatch(requestNotificationPermission());

  if (!isNeeded) {
    return null;
  }
  return (
    <Dialog
      title={t('shell.permission.title')}
      message={t('shell.permission.message')}
      actions={[{ label: t('common.continue'), onPress: requestPermission }]}
      onDismiss={requestPermission}
    />
  );
};
