import * as v from 'valibot';
import { createCountdownSchema } from '../domain/schemas/countdownSchema';
import { EpochMsSchema } from '../domain/schemas/fieldSchemas';
import { createMemoryItemSchema } from '../domain/schemas/memoryItemSchema';
import { SettingsSchema } from '../domain/schemas/settingsSchema';
import {
  createSessionSchema,
  SpecialPlanSchema,
} from '../domain/schemas/specialSchemas';
import { createTaskSchema } from '../domain/schemas/taskSchema';
import { DEFAULT_SETTINGS } from '../domain/settings/defaultSettings';
import type { DeviceData } from '../types/deviceData';
import type { CollectionName, RecordTypes } from '../types/userData';
import { DEFAULT_DEVICE_DATA, DEVICE_SCHEMAS } from './deviceSchemas';
import type { StorageClient, StorageEntry } from './storageClient';
import { getDeviceKey } from './storageKeys';

type RecordRepository<Item> = {
  readRecords: (storedKeys: string[]) => Promise<Item[]>;
  /** Writes `record` and `otherEntries` in one transaction. */
  saveRecord: (record: Item, otherEntries?: StorageEntry[]) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  toEntry: (record: Item, keyPrefix?: string) => StorageEntry;
};

type ValueRepository<Value> = {
  readValue: (storedKeys: string[]) => Promise<Value>;
  saveValue: (value: Value) => Promise<void>;
  toEntry: (value: Value, keyPrefix?: string) => StorageEntry;
};

/** Stores each record under its own key, so one edit is one small write. */
const createRecordRepository = <Item extends { id: string }>(
  client: StorageClient,
  name: string,
  schema: v.GenericSchema<unknown, Item>,
): RecordRepository<Item> => {
  const getKey = (id: string, keyPrefix = client.getKeyPrefix()) =>
    `${keyPrefix}${name}:${id}`;
  return {
    readRecords: storedKeys => {
      const collectionPrefix = getKey('');
      return client.readValues(
        storedKeys.filter(key => key.startsWith(collectionPrefix)),
        schema,
        (record, key) => key === collectionPrefix + record.id,
      );
    },
    saveRecord: async (record, otherEntries = []) => {
      v.assert(schema, record);
      await client.writeEntries([[getKey(record.id), record], ...otherEntries]);
    },
    removeRecord: id => client.removeKeys([getKey(id)]),
    toEntry: (record, keyPrefix) => [getKey(record.id, keyPrefix), record],
  };
};

const createValueRepository = <Value>(
  client: StorageClient,
  getKey: (keyPrefix: string) => string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: Value,
): ValueRepository<Value> => {
  const toEntry: ValueRepository<Value>['toEntry'] = (
    value,
    keyPrefix = client.getKeyPrefix(),
  ) => [getKey(keyPrefix), value];
  return {
    readValue: async storedKeys => {
      const key = getKey(client.getKeyPrefix());
      const keys = storedKeys.includes(key) ? [key] : [];
      const [value = defaultValue] = await client.readValues(keys, schema);
      return value;
    },
    saveValue: async value => {
      v.assert(schema, value);
      await client.writeEntries([toEntry(value)]);
    },
    toEntry,
  };
};

/** Every save rejects a value that the next launch would set aside as damaged. */
export const createRepositories = (client: StorageClient) => {
  const sessionSchema = createSessionSchema(EpochMsSchema);
  const createCollection = <Name extends CollectionName>(
    name: Name,
    schema: v.GenericSchema<unknown, RecordTypes[Name]>,
  ) => createRecordRepository(client, name, schema);
  const createSessionValue = (name: string) =>
    createValueRepository(
      client,
      keyPrefix => keyPrefix + name,
      v.nullable(sessionSchema),
      null,
    );

  const collections: {
    [Name in CollectionName]: RecordRepository<RecordTypes[Name]>;
  } = {
    countdowns: createCollection(
      'countdowns',
      createCountdownSchema(EpochMsSchema),
    ),
    memoryItems: createCollection(
      'memoryItems',
      createMemoryItemSchema(EpochMsSchema),
    ),
    specialPlans: createCollection('specialPlans', SpecialPlanSchema),
    tasks: createCollection('tasks', createTaskSchema(EpochMsSchema)),
  };

  return {
    collections,
    finishedSessions: createRecordRepository(client, 'sessions', sessionSchema),
    activeSession: createSessionValue('activeSession'),
    unseenSummary: createSessionValue('unseenSummary'),
    settings: createValueRepository(
      client,
      keyPrefix => `${keyPrefix}settings`,
      SettingsSchema,
      DEFAULT_SETTINGS,
    ),
    getDeviceRepository: <Name extends keyof DeviceData>(name: Name) =>
      createValueRepository<DeviceData[Name]>(
        client,
        () => getDeviceKey(name),
        DEVICE_SCHEMAS[name],
        DEFAULT_DEVICE_DATA[name],
      ),
  };
};
