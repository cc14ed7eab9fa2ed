import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The keys of every completed write and removal, in order. */
  readonly writtenKeys: string[] = [];
  /** These hooks run before each call. Throwing in one fails the call. */
  beforeRead: () => void = () => {};
  beforeWrite: () => void = () => {};

  async getAllKeys() {
    this.beforeRead();
    return Array.from(this.values.keys()).sort();
  }

  async getMany(keys: string[]) {
    this.beforeRead();
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    this.beforeWrite();
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async removeMany(keys: string[]) {
    this.beforeWrite();
    for (const key of keys) {
      this.values.delete(key);
      this.writtenKeys.push(key);
    }
  }

  failReads() {
    this.beforeRead = () => {
      throw new Error('Injected read failure');
    };
  }

  failWrites() {
    this.beforeWrite = () => {
      throw new Error('Injected write failure');
    };
  }

  clearFailures() {
    this.beforeRead = () => {};
    this.beforeWrite = () => {};
  }
}
