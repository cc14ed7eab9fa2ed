import * as v from 'valibot';
import { isIsoDate } from '../time/dayNumber';
import { fitsLength } from '../validation/fields';
import type { IntegerRange } from '../validation/limits';

/** Reads an instant. Storage holds epoch milliseconds and a backup holds ISO 8601 text. */
export type InstantSchema = v.GenericSchema<unknown, number>;

export const createIntegerSchema = ({ min, max }: IntegerRange) =>
  v.custom<number>(
    value =>
      typeof value === 'number' &&
      Number.isInteger(value) &&
      value >= min &&
      value <= max,
  );

export const createTextSchema = (max: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(text => fitsLength(text, max)),
  );

export const createTitleSchema = (max: number) =>
  v.pipe(createTextSchema(max), v.nonEmpty());

/** Keeps the newest `maxLength` entries, as the app does when it appends. */
export const createLogSchema = <Entry>(
  entrySchema: v.GenericSchema<unknown, Entry>,
  maxLength: number,
) =>
  v.pipe(
    v.array(entrySchema),
    v.transform(entries => entries.slice(-maxLength)),
  );

/** Wider than the years that a user can choose, to leave room for derived times. */
export const EpochMsSchema = createIntegerSchema({
  min: Date.UTC(1899, 0, 1),
  max: Date.UTC(2200, 0, 1),
});

/** Ids become storage keys, so control characters and surrogates are excluded. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[ -\ud7ff\ue000-\uffff]{1,128}$/),
);

export const IsoDateSchema = v.pipe(v.string(), v.check(isIsoDate));

export const CountSchema = createIntegerSchema({
  min: 0,
  max: Infinity,
});

const MinuteOfDaySchema = createIntegerSchema({ min: 0, max: 24 * 60 - 1 });

export const DailyWindowSchema = v.object({
  startMinute: MinuteOfDaySchema,
  endMinute: MinuteOfDaySchema,
});
