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
  const open = async () => {
    const keys = await client.open();
    const launchData: LaunchData = {
      countdowns: await countdowns.readAll(keys),
      memoryItems: await memoryItems.readAll(keys),
      specialPlans: await specialPlans.readAll(keys),
      tasks: await tasks.readAll(keys),
      settings: await settings.read(keys),
      activeSession: await activeSession.read(keys),
    };
    const deviceData: DeviceData = {
      deliveryLog: await getDeviceRepository('deliveryLog').read(keys),
      diagnostics: await getDeviceRepository('diagnostics').read(keys),
      entitlement: await getDeviceRepository('entitlement').read(keys),
      flags: await getDeviceRepository('flags').read(keys),
      sunTimes: await getDeviceRepository('sunTimes').read(keys),
    };
    const summarySession = await unseenSummary.read(keys);
    storedDeviceData = { ...deviceData };
    return { launchData, deviceData, summarySession };
  };

  /** Quarantines damaged values and deletes replaced generations. Safe to repeat. */
  const cleanUp = async () => {
    await client.quarantineDamagedValues();
    await client.removeObsoleteKeys(await client.listKeys());
  };

  const readFinishedSessions = async () =>
    finishedSessions.readAll(await client.listKeys());

  /** A finished session enters the history and leaves the active slot in one transaction. */
  const saveSession = (session: SpecialSession) =>
    session.phase === 'finished'
      ? finishedSessions.save(session, [
          activeSession.toEntry(null),
          unseenSummary.toEntry(session),
        ])
      : activeSession.save(session);

  /** Replaces all user data or none of it. Call `cleanUp` to delete the old data. */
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
      await getDeviceRepository(name).save(value);
      storedDeviceData[name] = value;
    }
  };

  const wipeDeviceData = async () => {
    await client.remove(WIPED_DEVICE_VALUES.map(getDeviceKey));
    const { entitlement } = storedDeviceData;
    storedDeviceData = { ...DEFAULT_DEVICE_DATA, entitlement };
    await client.clearQuarantine(await client.listKeys());
  };

  return {
    collections: repositories.collections,
    settings,
    saveDeviceValue,
    getDamagedCount: () => client.getDamagedCount(),
    open,
    cleanUp,
    readFinishedSessions,
    saveSession,
    clearUnseenSummary: () => unseenSummary.save(null),
    replaceUserData,
    wipeDeviceData,
  };
};
