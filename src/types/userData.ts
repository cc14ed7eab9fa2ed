import type { Countdown } from './countdown';
import type { MemoryItem } from './memoryItem';
import type { Settings } from './settings';
import type { SpecialPlan, SpecialSession } from './special';
import type { Task } from './task';

/** The record types that users create and edit, by collection name. */
export type RecordTypes = {
  countdowns: Countdown;
  memoryItems: MemoryItem;
  specialPlans: SpecialPlan;
  tasks: Task;
};

export type CollectionName = keyof RecordTypes;

export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };

/** What the app reads at launch. Finished sessions load on demand. */
export type LaunchData = Collections & {
  settings: Settings;
  activeSession: SpecialSession | null;
};

/** Everything that a backup holds. */
export type UserData = LaunchData & { finishedSessions: SpecialSession[] };
