import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { Dialog } from '../../../components/Dialog/Dialog';
import { SettingsLink } from '../../../components/Settings/SettingsLink';
import { SettingsSection } from '../../../components/Settings/SettingsSection';
import { showErrorToast } from '../../../components/Toast/showToast';
import {
  type Backup,
  MAX_BACKUP_MEGABYTES,
} from '../../../domain/backup/backupFormat';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeBackupError } from '../../../i18n/describeBackupError';
import { exportBackup, pickBackup } from '../../../redux/thunks/backup';
import { ImportPreviewDialog } from './ImportPreviewDialog';

type Problem = { title: string; message: string };

export const BackupSection = () => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const [operation, setOperation] = useState<'export' | 'import' | null>(null);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const closeProblem = () => setProblem(null);

  const handleExport = async () => {
    setOperation('export');
    const outcome = await dispatch(exportBackup());
    setOperation(null);
    if (outcome === 'failed') {
      showErrorToast(t('backup.export.failed'));
    } else if (outcome === 'oversized') {
      const megabytes = MAX_BACKUP_MEGABYTES;
      setProblem({
        title: t('backup.export.oversized.title'),
        message: t('backup.export.oversized.message', { megabytes }),
      });
    }
  };

  const handleImport = async () => {
    setOperation('import');
    const result = await dispatch(pickBackup());
    setOperation(null);
    if (result.ok) {
      setPickedBackup(result.value);
    } else {
      setProblem({
        title: t('backup.import.refused'),
        message: describeBackupError(result.error, t),
      });
    }
  };

  return (
    <>
      <SettingsSection
        title={t('mine.sections.data')}
        footnote={t('backup.newPhoneNote')}
      >
        <SettingsLink
          icon={Upload}
          label={t('backup.export.label')}
          hint={t('backup.export.hint')}
          isBusy={operation === 'export'}
          disabled={operation !== null}
          onPress={handleExport}
        />
        <SettingsLink
          icon={Download}
          label={t('backup.import.label')}
          hint={t('backup.import.hint')}
          isBusy={operation === 'import'}
          disabled={operation !== null}
          onPress={handleImport}
        />
      </SettingsSection>
      {pickedBackup && (
        <ImportPreviewDialog
          backup={pickedBackup}
          onClose={() => setPickedBackup(null)}
        />
      )}
      {problem && (
        <Dialog
          {...problem}
          actions={[{ label: t('common.ok'), onPress: closeProblem }]}
          onDismiss={closeProblem}
        />
      )}
    </>
  );
};
