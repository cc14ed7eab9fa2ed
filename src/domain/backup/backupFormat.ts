export const BACKUP_APP = 'cungui';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupListName =
  'countdowns' | 'memoryItems' | 'specialPlans' | 'specialSessions' | 'tasks';

export type BackupError =
  | { code: 'empty' | 'newerVersion' | 'notBackup' | 'notJson' | 'notUtf8' }
  | { code: 'tooLarge' }
  | { code: 'invalidField'; field: string }
  | {
      code: 'duplicateId' | 'invalidRecord' | 'secondActiveSession';
      list: BackupListName;
      /** One-based position in the list. */
      position: number;
      /** The record's title, name or id, when it has one. */
      label: string;
      field: string;
    };
