import type { Task } from '../../types/task';
import type { TimeContext } from '../../types/time';
import type { UserData } from '../../types/userData';
import { isTaskDone } from '../tasks/taskStatus';
import { toIsoDateTime } from '../time/isoDateTime';
import {
  BACKUP_APP,
  BACKUP_VERSION,
  ENCODING_CHECK,
  isInstantField,
} from './backupFormat';

const UNUSED_SCHEDULE_FIELDS = {
  at: null,
  intervalValue: null,
  intervalUnit: null,
  startAt: null,
  endAt: null,
};

const toBackupTask = (task: Task, time: TimeContext) => ({
  ...UNUSED_SCHEDULE_FIELDS,
  ...task,
  state: isTaskDone(task, time) ? 'done' : 'active',
});

/** Sorted fields make equal data give equal text, however a record was built. */
const sortFields = (record: object): object =>
  Object.fromEntries(
    Object.entries(record).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );

export const serializeBackup = (data: UserData, time: TimeContext): string => {
  const backup = {
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    encodingCheck: ENCODING_CHECK,
    exportedAt: time.now,
    settings: data.settings,
    countdowns: data.countdowns.map(sortFields),
    memoryItems: data.memoryItems.map(sortFields),
    tasks: data.tasks.map(task => sortFields(toBackupTask(task, time))),
    specialPlans: data.specialPlans.map(sortFields),
    specialSessions: data.finishedSessions
      .concat(data.activeSession ?? [])
      .map(sortFields),
  };
  const text = JSON.stringify(backup, (name, value) =>
    typeof value === 'number' && isInstantField(name)
      ? toIsoDateTime(value, time.zone)
      : value,
  );
  // An import takes an unescaped U+FFFD for a decoding error.
  return text.replace(/\ufffd/g, '\\ufffd');
};
