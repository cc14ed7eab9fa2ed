import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  CollectionName,
  Collections,
  RecordTypes,
} from '../../types/userData';
import { userDataLoaded } from '../actions';

const createRecordSlice = <Name extends CollectionName>(name: Name) => {
  type Item = RecordTypes[Name];
  // Reading the original array avoids an Immer proxy for every record.
  const readRecords = (draft: unknown) => original(draft) as Item[];
  return createSlice({
    name,
    initialState: [] as Item[],
    reducers: {
      recordSaved: (draft, { payload }: PayloadAction<{ record: Item }>) => {
        const records = [...readRecords(draft)];
        const index = records.findIndex(({ id }) => id === payload.record.id);
        records[index === -1 ? records.length : index] = payload.record;
        return records;
      },
      recordDeleted: (draft, { payload }: PayloadAction<{ id: string }>) =>
        readRecords(draft).filter(({ id }) => id !== payload.id),
    },
    // A shallow freeze stops Immer from walking every record.
    extraReducers: builder =>
      builder.addCase(userDataLoaded, (_, { payload }) =>
        freeze(selectCollection(payload, name)),
      ),
  });
};

export const RECORD_SLICES: {
  [Name in CollectionName]: ReturnType<typeof createRecordSlice<Name>>;
} = {
  countdowns: createRecordSlice('countdowns'),
  memoryItems: createRecordSlice('memoryItems'),
  specialPlans: createRecordSlice('specialPlans'),
  tasks: createRecordSlice('tasks'),
};

export const selectCollection = <Name extends CollectionName>(
  state: Collections,
  name: Name,
): RecordTypes[Name][] => state[name];

export const selectCountdowns = (state: Collections) => state.countdowns;
export const selectMemoryItems = (state: Collections) => state.memoryItems;
export const selectSpecialPlans = (state: Collections) => state.specialPlans;
export const selectTasks = (state: Collections) => state.tasks;
