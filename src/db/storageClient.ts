import * as v from 'valibot';
import type { KeyValueStore } from '../services/storage/KeyValueStore';
import { splitIntoChunks } from '../utils/collections';
import {
  findCurrentGeneration,
  getCommitKey,
  getGenerationPrefix,
  isNewerVersionKey,
  listObsoleteKeys,
  QUARANTINE_PREFIX,
} from './storageKeys';

/** SQLite on older Android versions binds at most 999 variables per statement. */
const BATCH_SIZE = 900;

export type StorageEntry = [key: string, value: unknown];

export class NewerStorageVersionError extends Error {}

/** Validated access to the key-value store. Callers run one operation at a time. */
export class StorageClient {
  private readonly store: KeyValueStore;
  private generation = 0;
  /** Damaged values that are not in quarantine yet, by key. */
  private readonly damagedValues = new Map<string, string>();
  private quarantinedCount = 0;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Selects the current generation and returns every stored key. */
  async openStore(): Promise<string[]> {
    const keys = await this.listKeys();
    const newerKey = keys.find(isNewerVersionKey);
    if (newerKey) {
      throw new NewerStorageVersionError(
        `Storage key "${newerKey}" has an unsupported format version`,
      );
    }
    this.generation = findCurrentGeneration(keys);
    this.damagedValues.clear();
    this.quarantinedCount = keys.filter(key =>
      key.startsWith(QUARANTINE_PREFIX),
    ).length;
    return keys;
  }

  listKeys(): Promise<string[]> {
    return this.store.getAllKeys();
  }

  getKeyPrefix(): string {
    return getGenerationPrefix(this.generation);
  }

  getDamagedCount(): number {
    return this.quarantinedCount + this.damagedValues.size;
  }

  /** Returns the valid values of existing `keys` and sets the damaged ones aside. */
  async readValues<Value>(
    keys: string[],
    schema: v.GenericSchema<unknown, Value>,
    belongsToKey: (value: Value, key: string) => boolean = () => true,
  ): Promise<Value[]> {
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
    const values: Value[] = [];
    const batches = splitIntoChunks(keys, BATCH_SIZE);
    const batchTexts = await Promise.all(
      batches.map(batch => this.store.getMany(batch)),
    );
    for (const [index, batch] of batches.entries()) {
      for (const key of batch) {
        const text = batchTexts[index][key];
        if (typeof text !== 'string') {
          throw new Error(`Storage lists key "${key}" but returned no value`);
        }
        const result = v.safeParse(jsonSchema, text);
        if (result.success && belongsToKey(result.output, key)) {
          values.push(result.output);
        } else {
          this.damagedValues.set(key, text);
        }
      }
    }
    return values;
  }

  /** Writes `entries` in one transaction, and never over a value that awaits quarantine. */
  async writeEntries(entries: StorageEntry[]): Promise<void> {
    await this.quarantineDamagedValues();
    await this.store.setMany(
      Object.fromEntries(
        entries.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
  }

  async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoChunks(keys, BATCH_SIZE)) {
      await this.store.removeMany(batch);
    }
  }

  /** Writes a new generation. The old one stays current until the last write commits. */
  async replaceGeneration(
    createEntries: (keyPrefix: string) => StorageEntry[],
  ): Promise<void> {
    await this.removeObsoleteKeys(await this.listKeys());
    const generation = this.generation + 1;
    const entries = createEntries(getGenerationPrefix(generation));
    try {
      for (const batch of splitIntoChunks(entries, BATCH_SIZE)) {
        await this.writeEntries(batch);
      }
      await this.writeEntries([[getCommitKey(generation), true]]);
    } catch (error) {
      // The partial generation would keep full storage from taking any write.
      await this.removeKeys([
        getCommitKey(generation),
        ...entries.map(([key]) => key),
      ]);
      throw error;
    }
    this.generation = generation;
  }

  removeObsoleteKeys(keys: string[]): Promise<void> {
    return this.removeKeys(listObsoleteKeys(keys, this.generation));
  }

  async quarantineDamagedValues(): Promise<void> {
    for (const [key, value] of this.damagedValues) {
      const quarantineKey = `${QUARANTINE_PREFIX}${this.quarantinedCount}`;
      await this.store.setMany({
        [quarantineKey]: JSON.stringify({ key, value }),
      });
      await this.store.removeMany([key]);
      this.damagedValues.delete(key);
      this.quarantinedCount += 1;
    }
  }

  async clearQuarantine(keys: string[]): Promise<void> {
    await this.removeKeys(
      keys.filter(key => key.startsWith(QUARANTINE_PREFIX)),
    );
    this.quarantinedCount = 0;
  }
}
