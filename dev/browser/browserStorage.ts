import { type IDBPObjectStore, openDB } from 'idb';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

const TABLE = 'entries';

type WritableTable = IDBPObjectStore<
  unknown,
  [typeof TABLE],
  typeof TABLE,
  'readwrite'
>;

/** IndexedDB that answers a batch read with one range query, as SQLite does on a phone. */
export const createBrowserStorage = (name: string): KeyValueStore => {
  const connection = openDB(name, 1, {
    upgrade: database => database.createObjectStore(TABLE),
  });

  const runWrites = async (
    write: (table: WritableTable) => Promise<unknown>[],
  ) => {
    const { store, done } = (await connection).transaction(TABLE, 'readwrite');
    await Promise.all([...write(store), done]);
  };

  return {
    getAllKeys: async () =>
      (await (await connection).getAllKeys(TABLE)).map(String),

    getMany: async keys => {
      const sortedKeys = keys.toSorted();
      const range = IDBKeyRange.bound(sortedKeys.at(0), sortedKeys.at(-1));
      const { store } = (await connection).transaction(TABLE);
      const [storedKeys, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      const valuesByKey = new Map(
        storedKeys.map((key, index) => [key, values[index]]),
      );
      return Object.fromEntries(
        keys.map(key => [key, valuesByKey.get(key) ?? null]),
      );
    },

    setMany: entries =>
      runWrites(table =>
        Object.entries(entries).map(([key, value]) => table.put(value, key)),
      ),

    removeMany: keys => runWrites(table => keys.map(key => table.delete(key))),
  };
};
