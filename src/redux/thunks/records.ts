import {
  exceedsFreeLimit,
  type RecordChange,
} from '../../domain/vip/freeLimits';
import type { FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { TimeContext } from '../../types/time';
import type { CollectionName, RecordTypes } from '../../types/userData';
import { findById } from '../../utils/collections';
import { createFailure, createSuccess } from '../../utils/result';
import { selectIsVip } from '../slices/deviceSlice';
import { RECORD_SLICES, selectCollection } from '../slices/recordSlices';
import { commitChange, type SaveResult, type SaveThunk } from './commitChange';

export type RecordThunk<Name extends CollectionName> = SaveThunk<
  RecordChange<Name>
>;

const writeChange =
  <Name extends CollectionName>(
    change: RecordChange<Name>,
  ): RecordThunk<Name> =>
  async (dispatch, _, { database }) => {
    const { collection, id, after } = change;
    const { actions } = RECORD_SLICES[collection];
    if (after) {
      await database.collections[collection].saveRecord(after);
      dispatch(actions.recordSaved({ record: after }));
    } else {
      await database.collections[collection].removeRecord(id);
      dispatch(actions.recordDeleted({ id }));
    }
    return createSuccess(change);
  };

/** Applies `transform` to the stored record. Every free limit is enforced here. */
const changeRecord = <Name extends CollectionName>(
  collection: Name,
  id: string,
  transform: (
    existing: RecordTypes[Name] | undefined,
    time: TimeContext,
  ) => SaveResult<RecordTypes[Name] | undefined>,
): RecordThunk<Name> =>
  commitChange(time => async (dispatch, getState) => {
    const records = selectCollection(getState(), collection);
    const before = findById(records, id);
    const after = transform(before, time);
    if (!after.ok) {
      return after;
    }
    const change = { collection, id, before, after: after.value };
    if (!selectIsVip(getState()) && exceedsFreeLimit(change, records, time)) {
      return createFailure({ code: 'limitReached', limit: collection });
    }
    return dispatch(writeChange(change));
  });

/** Creates or replaces the record that `buildRecord` makes from an editor's draft. */
export const saveDraft = <
  Name extends CollectionName,
  Draft extends { id: string },
>(
  collection: Name,
  draft: Draft,
  buildRecord: (
    draft: Draft,
    existing: RecordTypes[Name] | undefined,
    time: TimeContext,
  ) => Result<RecordTypes[Name], FieldErrors>,
): RecordThunk<Name> =>
  changeRecord(collection, draft.id, (existing, time) => {
    const record = buildRecord(draft, existing, time);
    return record.ok
      ? record
      : createFailure({ code: 'invalid', fields: record.error });
  });

/** Changes an existing record. `update` returns null when the request no longer applies. */
export const updateRecord = <Name extends CollectionName>(
  collection: Name,
  id: string,
  update: (
    record: RecordTypes[Name],
    time: TimeContext,
  ) => RecordTypes[Name] | null,
): RecordThunk<Name> =>
  changeRecord(collection, id, (existing, time) => {
    const updated = existing && update(existing, time);
    return updated ? createSuccess(updated) : createFailure({ code: 'stale' });
  });

export const deleteRecord = <Name extends CollectionName>(
  collection: Name,
  id: string,
): RecordThunk<Name> =>
  changeRecord(collection, id, existing =>
    existing ? createSuccess(undefined) : createFailure({ code: 'stale' }),
  );

/** Reverts `change` unless the record has changed since. Free limits do not apply. */
export const undoChange = <Name extends CollectionName>(
  change: RecordChange<Name>,
): RecordThunk<Name> =>
  commitChange(() => async (dispatch, getState) => {
    const { collection, id, before, after } = change;
    return findById(selectCollection(getState(), collection), id) === after
      ? dispatch(writeChange({ collection, id, before: after, after: before }))
      : createFailure({ code: 'stale' });
  });
