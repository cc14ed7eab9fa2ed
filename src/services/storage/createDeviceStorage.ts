import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './KeyValueStore';

/** Renaming the database would orphan every user's records. */
const DATABASE_NAME = 'cungui';

/** A named store, unlike the default export, writes each batch in one SQLite transaction. */
export const createDeviceStorage = (): KeyValueStore =>
  createAsyncStorage(DATABASE_NAME);
