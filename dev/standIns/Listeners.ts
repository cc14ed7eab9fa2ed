import type { Unsubscribe } from '../../src/types/subscription';

export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => unknown>();

  subscribe = (listener: (value: Value) => unknown): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async emit(value: Value): Promise<void> {
    await Promise.all(Array.from(this.listeners, listener => listener(value)));
  }
}
