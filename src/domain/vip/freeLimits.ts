import type { TimeContext } from '../../types/time';
import type { CollectionName, RecordTypes } from '../../types/userData';
import { isTaskDone } from '../tasks/taskStatus';

export const FREE_LIMITS = {
  countdowns: Infinity,
  essays: 20,
  memoryItems: 5,
  specialPlans: 1,
  tasks: 10,
};

export type LimitName = keyof typeof FREE_LIMITS;

const ACTIVE_RECORD_TESTS: {
  [Name in CollectionName]: (
    record: RecordTypes[Name],
    time: TimeContext,
  ) => boolean;
} = {
  countdowns: () => true,
  memoryItems: item => item.state === 'active',
  specialPlans: () => true,
  tasks: (task, time) => !isTaskDone(task, time),
};

export type RecordChange<Name extends CollectionName> = {
  collection: Name;
  id: string;
  /** Undefined when the change creates the record. */
  before: RecordTypes[Name] | undefined;
  /** Undefined when the change deletes the record. */
  after: RecordTypes[Name] | undefined;
};

/** Only creating or re-activating counts, so records over a limit stay editable. */
export const exceedsFreeLimit = <Name extends CollectionName>(
  { collection, before, after }: RecordChange<Name>,
  records: RecordTypes[Name][],
  time: TimeContext,
): boolean => {
  const isActive = (record: RecordTypes[Name] | undefined) =>
    record !== undefined && ACTIVE_RECORD_TESTS[collection](record, time);
  return (
    isActive(after) &&
    !isActive(before) &&
    records.filter(isActive).length >= FREE_LIMITS[collection]
  );
};

/** `essayIndex` is the zero-based position in the library's fixed order. */
export const isEssayLocked = (essayIndex: number, isVip: boolean): boolean =>
  !isVip && essayIndex >= FREE_LIMITS.essays;
