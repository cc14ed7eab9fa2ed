import { DEFAULT_SETTINGS } from '../domain/settings/defaultSettings';
import type { KeyValueStore } from '../services/storage/KeyValueStore';
import type { DeviceData } from '../types/deviceData';
import type { SpecialSession } from '../types/special';
import type { LaunchData, UserData } from '../types/userData';
import { DEFAULT_DEVICE_DATA } from './deviceSchemas';
import { createRepositories } from './repositories';
import { StorageClient } from './storageClient';
import { getDeviceKey } from './storageKeys';

export const EMPTY_USER_DATA: UserData = {
  countdowns: [],
  memoryItems: [],
  specialPlans: [],
  tasks: [],
  settings: DEFAULT_SETTINGS,
  activeSession: null,
  finishedSessions: [],
};

/** A wipe keeps only the entitlement. */
const WIPED_DEVICE_VALUES: (keyof DeviceData)[] = [
  'deliveryLog',
  'diagnostics',
  'flags',
  'sunTimes',
];

export type Database = ReturnType<typeof createDatabase>;

/** The repositories, and the operations that span several of them. */
export const createDatabase = (store: KeyValueStore) => {
  const client = new StorageClient(store);
  const repositories = createRepositories(client);
  const {
    activeSession,
    finishedSessions,
    getDeviceRepository,
    settings,
    unseenSummary,
  } = repositories;
  const { countdowns, memoryItems, specialPlans, tasks } =
    repositories.collections;
  /** The device values as storage holds them. */
  let storedDeviceData: Partial<DeviceData> = {};

  /** Rejects on a failed read, which callers must not treat as an empty store. */
  const readLaunchData = async () => {
    const keys = await client.openStore();
    const launchData: LaunchData = {
      countdowns: await countdowns.readRecords(keys),
      memoryItems: await memoryItems.readRecords(keys),
      specialPlans: await specialPlans.readRecords(keys),
      tasks: await tasks.readRecords(keys),
      settings: await settings.readValue(keys),
      activeSession: await activeSession.readValue(keys),
    };
    const deviceData: DeviceData = {
      deliveryLog: await getDeviceRepository('deliveryLog').readValue(keys),
      diagnostics: await getDeviceRepository('diagnostics').readValue(keys),
      entitlement: await getDeviceRepository('entitlement').readValue(keys),
      flags: await getDeviceRepository('flags').readValue(keys),
      sunTimes: await getDeviceRepository('sunTimes').readValue(keys),
    };
    const summarySession = await unseenSummary.readValue(keys);
    storedDeviceData = { ...deviceData };
    return { launchData, deviceData, summarySession };
  };

  /** Quarantines damaged values and deletes replaced generations. Safe to repeat. */
  const cleanUpStore = async () => {
    await client.quarantineDamagedValues();
    await client.removeObsoleteKeys(await client.listKeys());
  };

  const readFinishedSessions = async () =>
    finishedSessions.readRecords(await client.listKeys());

  /** A finished session enters the history and leaves the active slot in one transaction. */
  const saveSession = (session: SpecialSession) =>
    session.phase === 'finished'
      ? finishedSessions.saveRecord(session, [
          activeSession.toEntry(null),
          unseenSummary.toEntry(session),
        ])
      : activeSession.saveValue(session);

  /** Replaces all user data or none of it. Call `cleanUpStore` to delete the old data. */
  const replaceUserData = (data: UserData) =>
    client.replaceGeneration(prefix => [
      settings.toEntry(data.settings, prefix),
      activeSession.toEntry(data.activeSession, prefix),
      ...data.countdowns.map(record => countdowns.toEntry(record, prefix)),
      ...data.memoryItems.map(record => memoryItems.toEntry(record, prefix)),
      ...data.specialPlans.map(record => specialPlans.toEntry(record, prefix)),
      ...data.tasks.map(record => tasks.toEntry(record, prefix)),
      ...data.finishedSessions.map(record =>
        finishedSessions.toEntry(record, prefix),
      ),
    ]);

  const saveDeviceValue = async <Name extends keyof DeviceData>(
    name: Name,
    value: DeviceData[Name],
  ) => {
    if (value !== storedDeviceData[name]) {
      await getDeviceRepository(name).saveValue(value);
      storedDeviceData[name] = value;
    }
  };

  const wipeDeviceData = async () => {
    await client.removeKeys(WIPED_DEVICE_VALUES.map(getDeviceKey));
    const { entitlement } = storedDeviceData;
    storedDeviceData = { ...DEFAULT_DEVICE_DATA, entitlement };
    await client.clearQuarantine(await client.listKeys());
  };

  return {
    collections: repositories.collections,
    settings,
    saveDeviceValue,
    getDamagedCount: () => client.getDamagedCount(),
    readLaunchData,
    cleanUpStore,
    readFinishedSessions,
    saveSession,
    clearUnseenSummary: () => unseenSummary.saveValue(null),
    replaceUserData,
    wipeDeviceData,
  };
};
