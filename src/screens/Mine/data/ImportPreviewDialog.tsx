import { useState } from 'react';
import { InfoRow } from '../../../components/Card/InfoRow';
import { Dialog } from '../../../components/Dialog/Dialog';
import { showToast } from '../../../components/Toast/showToast';
import type { Backup } from '../../../domain/backup/backupFormat';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useChangeRunner } from '../../../hooks/useChangeRunner';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { replaceUserData } from '../../../redux/thunks/backup';
import { getCurrentTranslator } from './getCurrentTranslator';

const COLLECTION_NAMES = [
  'countdowns',
  'memoryItems',
  'tasks',
  'specialPlans',
] as const;

type Props = { backup: Backup; onClose: () => void };

export const ImportPreviewDialog = ({ backup, onClose }: Props) => {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const { runChange } = useChangeRunner();
  const [isImporting, setIsImporting] = useState(false);
  const sessionCount =
    backup.finishedSessions.length + (backup.activeSession ? 1 : 0);

  const handleConfirm = async () => {
    setIsImporting(true);
    const result = await runChange(replaceUserData(backup));
    onClose();
    if (result.ok) {
      showToast(dispatch(getCurrentTranslator())('backup.import.done'));
    }
  };

  return (
    <Dialog
      title={t('backup.import.title')}
      message={t('backup.import.message')}
      onDismiss={onClose}
      actions={[
        {
          label: t('common.cancel'),
          variant: 'plain',
          disabled: isImporting,
          onPress: onClose,
        },
        {
          label: t('backup.import.confirm'),
          variant: 'dangerFilled',
          isBusy: isImporting,
          onPress: handleConfirm,
        },
      ]}
    >
      {backup.exportedAt !== null && (
        <InfoRow
          label={t('backup.import.exportedAt')}
          value={formatDateTime(backup.exportedAt)}
        />
      )}
      {COLLECTION_NAMES.map(name => (
        <InfoRow
          key={name}
          label={t(`backup.lists.${name}`)}
          value={String(backup[name].length)}
        />
      ))}
      <InfoRow
        label={t('backup.lists.specialSessions')}
        value={String(sessionCount)}
      />
    </Dialog>
  );
};
