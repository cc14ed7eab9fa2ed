import { useChangeRunner } from '../../hooks/useChangeRunner';
import { useLocalizer } from '../../hooks/useLocalizer';
import { deleteRecord } from '../../redux/thunks/records';
import type { Countdown } from '../../types/countdown';
import { ConfirmDialog } from '../Dialog/ConfirmDialog';

type Props = {
  countdown: Countdown;
  onClose: () => void;
  onDeleted?: () => void;
};

export const DeleteCountdownDialog = ({
  countdown,
  onClose,
  onDeleted,
}: Props) => {
  const { t } = useLocalizer();
  const { runUndoableChange } = useChangeRunner();

  const deleteCountdown = async () => {
    onClose();
    const result = await runUndoableChange(
      deleteRecord('countdowns', countdown.id),
      t('common.deleted'),
    );
    if (result.ok) {
      onDeleted?.();
    }
  };

  return (
    <ConfirmDialog
      title={t('countdowns.delete.title')}
      message={t('countdowns.delete.message', { title: countdown.title })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteCountdown}
      onCancel={onClose}
    />
  );
};
