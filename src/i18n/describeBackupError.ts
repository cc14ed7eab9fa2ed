import {
  type BackupError,
  isInstantField,
  MAX_BACKUP_MEGABYTES,
} from '../domain/backup/backupFormat';
import type { Translate } from './translator';

/** The required form of a date field, or nothing for other fields. */
const describeFormat = (fieldPath: string, t: Translate): string => {
  const name = fieldPath.slice(fieldPath.lastIndexOf('.') + 1);
  if (isInstantField(name)) {
    return t('backup.errors.format', { example: '2027-01-07T15:00:00+08:00' });
  }
  return name === 'date' || name === 'targetDate'
    ? t('backup.errors.format', { example: '2027-01-07' })
    : '';
};

export const describeBackupError = (
  error: BackupError,
  t: Translate,
): string => {
  switch (error.code) {
    case 'tooLarge':
      return t('backup.errors.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    case 'invalidField':
      return t('backup.errors.invalidField', error);
    case 'invalidRecord':
      return (
        t('backup.errors.invalidRecord', error) + describeFormat(error.field, t)
      );
    case 'duplicateId':
    case 'secondActiveSession':
      return t(`backup.errors.${error.code}`, error);
    default:
      return t(`backup.errors.${error.code}`);
  }
};
