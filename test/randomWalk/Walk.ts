import type { RecordChange } from '../../src/domain/vip/freeLimits';
import type {
  SaveResult,
  SaveThunk,
} from '../../src/redux/thunks/commitChange';
import type { CollectionName } from '../../src/types/userData';
import { SeededRandom } from '../support/SeededRandom';
import { TestApp } from '../support/TestApp';
import { ConfirmedData } from './ConfirmedData';

/** The state that the steps of one random walk share. */
export class Walk {
  readonly random: SeededRandom;
  readonly app: TestApp;
  readonly confirmed = new ConfirmedData();
  /** How often each outcome and fault occurred. */
  readonly counts: Record<string, number> = {};
  lastChange: RecordChange<CollectionName> | null = null;
  backupText: string | null = null;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
    this.app = new TestApp({ os: seed % 2 === 0 ? 'ios' : 'android' });
  }

  countEvent(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  /** Resolves to undefined if the process dies first, since its promises then never settle. */
  async awaitUnlessKilled<Value>(
    operation: Promise<Value>,
  ): Promise<Value | undefined> {
    let value: Value | undefined;
    let failure: unknown;
    operation.then(
      result => (value = result),
      error => (failure = error),
    );
    await this.app.waitUntilIdle();
    if (failure) {
      throw failure;
    }
    return value;
  }

  /** Null unless the app confirmed the change. */
  async attemptChange<Value>(
    thunk: SaveThunk<Value>,
  ): Promise<{ value: Value } | null> {
    const result = await this.awaitUnlessKilled<SaveResult<Value>>(
      this.app.store.dispatch(thunk),
    );
    if (result) {
      this.countEvent(result.ok ? 'confirmed' : result.error.code);
    }
    return result?.ok ? result : null;
  }
}
