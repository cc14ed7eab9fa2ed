import assert from 'node:assert/strict';
import isEqual from 'fast-deep-equal';
import { EMPTY_USER_DATA } from '../../src/db/database';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaultSettings';
import type {
  CollectionName,
  LaunchData,
  UserData,
} from '../../src/types/userData';

export const COLLECTION_NAMES: CollectionName[] = [
  'countdowns',
  'memoryItems',
  'specialPlans',
  'tasks',
];

const indexByName = (data: LaunchData) =>
  new Map<string, unknown>([
    ['settings', data.settings],
    ...COLLECTION_NAMES.flatMap(collection =>
      data[collection].map(
        record => [`${collection}:${record.id}`, record] as const,
      ),
    ),
  ]);

const listSessionIds = ({ activeSession, finishedSessions }: UserData) =>
  finishedSessions.concat(activeSession ?? []).map(({ id }) => id);

/** What the app has told the user is saved. It is kept apart from the store and from storage. */
export class ConfirmedData {
  /** The settings, and each record under `<collection>:<id>`. */
  private values = indexByName(EMPTY_USER_DATA);
  /** A started run must be the active one or be in the history, once. */
  sessionIds = new Set<string>();

  /** Undefined deletes the value. */
  setValue(name: string, value: unknown): void {
    this.values.set(
      name,
      name === 'settings' ? (value ?? DEFAULT_SETTINGS) : value,
    );
  }

  replaceAll(data: UserData): void {
    this.values = indexByName(data);
    this.sessionIds = new Set(listSessionIds(data));
  }

  assertRecords(data: LaunchData): void {
    const actual = indexByName(data);
    for (const name of new Set([...this.values.keys(), ...actual.keys()])) {
      if (!isEqual(actual.get(name), this.values.get(name))) {
        assert.fail(
          `${name} is ${JSON.stringify(actual.get(name))}; expected ${JSON.stringify(this.values.get(name))}`,
        );
      }
    }
  }

  assertSessions(data: UserData): void {
    assert.deepEqual(listSessionIds(data).sort(), [...this.sessionIds].sort());
  }
}
