import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The keys of every completed write and removal, in order. */
  readonly writtenKeys: string[] = [];
  /** These hooks run before each call. Throwing in one fails the call. */
  beforeRead: () => void = () => {};
  beforeWrite: () => void = () => {};
  /** A write fails if the values would exceed this many characters. Removals still work. */
  capacity = Infinity;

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
    if (this.capacity < Infinity && this.measureSize(entries) > this.capacity) {
      throw new Error(`Write exceeds the capacity of ${this.capacity}`);
    }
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

  /** The number of stored characters once `entries` are written. */
  measureSize(entries: Record<string, string> = {}) {
    const values = { ...Object.fromEntries(this.values), ...entries };
    return Object.values(values).join('').length;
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
    this.capacity = Infinity;
    this.beforeRead = () => {};
    this.beforeWrite = () => {};
  }
}
