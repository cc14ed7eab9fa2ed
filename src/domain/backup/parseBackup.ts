import * as v from 'valibot';
import type { Result } from '../../types/result';
import type { Settings } from '../../types/settings';
import type { TimeContext } from '../../types/time';
import type { UserData } from '../../types/userData';
import { createFailure, createSuccess } from '../../utils/result';
import { createCountdownSchema } from '../schemas/countdownSchema';
import { EpochMsSchema, type InstantSchema } from '../schemas/fieldSchemas';
import { createMemoryItemSchema } from '../schemas/memoryItemSchema';
import { SettingsSchema } from '../schemas/settingsSchema';
import {
  createSessionSchema,
  SpecialPlanSchema,
} from '../schemas/specialSchemas';
import { createTaskSchema } from '../schemas/taskSchema';
import { DEFAULT_SETTINGS } from '../settings/defaultSettings';
import { parseIsoDateTime } from '../time/isoDateTime';
import {
  BACKUP_APP,
  BACKUP_VERSION,
  type Backup,
  type BackupError,
  type BackupListName,
  ENCODING_CHECK,
  MAX_BACKUP_BYTES,
} from './backupFormat';
import {
  addCountdownDefaults,
  addMemoryItemDefaults,
  addSessionDefaults,
  addTaskDefaults,
  type RawRecord,
} from './recordDefaults';

const MAX_LABEL_LENGTH = 30;

/** A UTF-8 decoder yields U+FFFD for invalid bytes, and NUL for UTF-16 text. */
const DECODING_ARTIFACTS = ['\ufffd', '\0'];

const ENCODING_CHECK_PATTERN = /"encodingCheck"\s*:\s*"([^"\\]{0,20})"/;

/** Well inside the stored range, so that the times derived from it can be saved. */
const LATEST_IMPORTED_INSTANT = Date.UTC(2150, 0, 1);

const IsoInstantSchema: InstantSchema = v.pipe(
  v.string(),
  v.transform(text => parseIsoDateTime(text) ?? NaN),
  EpochMsSchema,
  v.maxValue(LATEST_IMPORTED_INSTANT),
);

class BackupValidationError extends Error {
  readonly detail: BackupError;

  constructor(detail: BackupError) {
    super(`Backup validation failed with code "${detail.code}"`);
    this.detail = detail;
  }
}

const isRawRecord = (value: unknown): value is RawRecord =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const omitNullFields = (record: RawRecord): RawRecord =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== null),
  );

const getRecordLabel = ({ title, name, id }: RawRecord): string => {
  const label = [title, name, id].find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
  return Array.from(label?.slice(0, 2 * MAX_LABEL_LENGTH) ?? '?')
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
};

const parseJson = (text: string): unknown => {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupValidationError({ code: 'tooLarge' });
  }
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new BackupValidationError({ code: 'empty' });
  }
  // The last character is exempt: truncation can split a valid sequence.
  const body = trimmedText.slice(0, -1);
  if (DECODING_ARTIFACTS.some(character => body.includes(character))) {
    throw new BackupValidationError({ code: 'notUtf8' });
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    // Decoding UTF-8 as GBK can also consume the quote that ends a string.
    const checkText = ENCODING_CHECK_PATTERN.exec(body)?.[1] ?? ENCODING_CHECK;
    const code = checkText === ENCODING_CHECK ? 'notJson' : 'garbledText';
    throw new BackupValidationError({ code });
  }
};

const readEnvelope = (text: string): RawRecord => {
  const file = parseJson(text);
  if (!isRawRecord(file) || file.app !== BACKUP_APP) {
    throw new BackupValidationError({ code: 'notBackup' });
  }
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) {
    throw new BackupValidationError({ code: 'newerVersion' });
  }
  if (file.version !== BACKUP_VERSION) {
    throw new BackupValidationError({ code: 'invalidField', field: 'version' });
  }
  if ((file.encodingCheck ?? ENCODING_CHECK) !== ENCODING_CHECK) {
    throw new BackupValidationError({ code: 'garbledText' });
  }
  return file;
};

const readSettings = (file: RawRecord): Settings => {
  const raw = file.settings ?? {};
  const result = v.safeParse(v.object({ settings: SettingsSchema }), {
    settings: isRawRecord(raw) && {
      ...DEFAULT_SETTINGS,
      ...omitNullFields(raw),
    },
  });
  if (!result.success) {
    const field = v.getDotPath(result.issues[0]) ?? 'settings';
    throw new BackupValidationError({ code: 'invalidField', field });
  }
  return result.output.settings;
};

const readList = <Item extends { id: string }>(
  file: RawRecord,
  list: BackupListName,
  schema: v.GenericSchema<unknown, Item>,
  addDefaults: (record: RawRecord) => RawRecord = record => record,
): Item[] => {
  const rawList = file[list] ?? [];
  if (!Array.isArray(rawList)) {
    throw new BackupValidationError({ code: 'invalidField', field: list });
  }
  const seenIds = new Set<string>();
  return rawList.map((raw: unknown, index) => {
    const record = isRawRecord(raw) ? omitNullFields(raw) : {};
    const result = v.safeParse(schema, addDefaults(record), {
      abortEarly: true,
    });
    if (!result.success || seenIds.has(result.output.id)) {
      throw new BackupValidationError({
        code: result.success ? 'duplicateId' : 'invalidRecord',
        list,
        position: index + 1,
        label: getRecordLabel(record),
        field: (result.issues && v.getDotPath(result.issues[0])) ?? 'id',
      });
    }
    seenIds.add(result.output.id);
    return result.output;
  });
};

const readUserData = (file: RawRecord, time: TimeContext): UserData => {
  const settings = readSettings(file);
  const countdowns = readList(
    file,
    'countdowns',
    createCountdownSchema(IsoInstantSchema),
    record => addCountdownDefaults(record, time),
  );
  const memoryItems = readList(
    file,
    'memoryItems',
    createMemoryItemSchema(IsoInstantSchema),
    record => addMemoryItemDefaults(record, time),
  );
  const tasks = readList(
    file,
    'tasks',
    createTaskSchema(IsoInstantSchema),
    record => addTaskDefaults(record, time),
  );
  const specialPlans = readList(file, 'specialPlans', SpecialPlanSchema);
  const plansById = new Map(specialPlans.map(plan => [plan.id, plan]));
  const sessions = readList(
    file,
    'specialSessions',
    createSessionSchema(IsoInstantSchema),
    record => addSessionDefaults(record, plansById, time),
  );
  const [activeSession = null, secondActiveSession] = sessions.filter(
    session => session.phase !== 'finished',
  );
  if (secondActiveSession) {
    throw new BackupValidationError({
      code: 'secondActiveSession',
      list: 'specialSessions',
      position: sessions.indexOf(secondActiveSession) + 1,
      label: getRecordLabel(secondActiveSession),
      field: 'phase',
    });
  }
  return {
    settings,
    countdowns,
    memoryItems,
    tasks,
    specialPlans,
    activeSession,
    finishedSessions: sessions.filter(session => session.phase === 'finished'),
  };
};

/** Validates a whole backup and reports the first problem. Unknown fields are ignored. */
export const parseBackup = (
  text: string,
  time: TimeContext,
): Result<Backup, BackupError> => {
  try {
    const file = readEnvelope(text);
    const exportedAt = v.safeParse(IsoInstantSchema, file.exportedAt);
    return createSuccess({
      ...readUserData(file, time),
      exportedAt: exportedAt.success ? exportedAt.output : null,
    });
  } catch (error) {
    if (error instanceof BackupValidationError) {
      return createFailure(error.detail);
    }
    throw error;
  }
};
