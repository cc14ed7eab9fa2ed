import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectDeliveryLog } from '../../redux/slices/deviceSlice';
import { dismissMissedReminders } from '../../redux/thunks/reminderControls';
import { Dialog } from '../Dialog/Dialog';
import { Column } from '../Layout/Flex';
import { AppText } from '../Text/AppText';

export const MissedRemindersDialog = ({ onClose }: { onClose: () => void }) => {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const { missed } = useAppSelector(selectDeliveryLog);

  const handleAcknowledge = () => {
    onClose();
    dispatch(dismissMissedReminders());
  };

  return (
    <Dialog
      title={t('shell.missed.title')}
      message={t('shell.missed.message')}
      actions={[{ label: t('shell.acknowledge'), onPress: handleAcknowledge }]}
      onDismiss={onClose}
    >
      {missed.map(({ title, fireAt }) => (
        <Column key={title} gap="none" accessible>
          <AppText variant="row">{title}</AppText>
          <AppText variant="detail" color="muted">
            {formatDateTime(fireAt)}
          </AppText>
        </Column>
      ))}
    </Dialog>
  );
};
