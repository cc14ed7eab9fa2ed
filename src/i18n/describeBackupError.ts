import {
  type BackupError,
  MAX_BACKUP_MEGABYTES,
} from '../domain/backup/backupFormat';
import type { Translate } from './translator';

export const describeBackupError = (
  error: BackupError,
  t: Translate,
): string => {
  switch (error.code) {
    case 'tooLarge':
      return t('backup.errors.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    case 'invalidField':
      return t('backup.errors.invalidField', error);
    case 'duplicateId':
    case 'invalidRecord':
    case 'secondActiveSession':
      return t(`backup.errors.${error.code}`, error);
    default:
      return t(`backup.errors.${error.code}`);
  }
};
