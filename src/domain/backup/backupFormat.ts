import type { Instant } from '../../types/time';
import type { UserData } from '../../types/userData';

export const BACKUP_APP = 'cungui';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Every export holds this text. A wrong encoding that damages records changes it too. */
export const ENCODING_CHECK = '寸晷';

/** `exportedAt` is null when the file gives no valid time. */
export type Backup = UserData & { exportedAt: Instant | null };

export type BackupListName =
  'countdowns' | 'memoryItems' | 'specialPlans' | 'specialSessions' | 'tasks';

export type BackupError =
  | { code: 'empty' | 'newerVersion' | 'notBackup' | 'notJson' | 'notUtf8' }
  | { code: 'garbledText' | 'tooLarge' | 'unreadable' }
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

/** Every field that holds an instant is named `at` or ends in `At`. */
export const isInstantField = (name: string): boolean =>
  name === 'at' || name.endsWith('At');

/** Each half of a surrogate pair accounts for two of the pair's four bytes. */
const getUtf8Size = (codeUnit: number): number => {
  if (codeUnit < 0x80) {
    return 1;
  }
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  return codeUnit < 0x800 || isSurrogate ? 2 : 3;
};

export const exceedsBackupSize = (text: string): boolean => {
  if (text.length * 3 <= MAX_BACKUP_BYTES) {
    return false;
  }
  let byteCount = 0;
  for (let index = 0; index < text.length; index++) {
    byteCount += getUtf8Size(text.charCodeAt(index));
  }
  return byteCount > MAX_BACKUP_BYTES;
};
