export type FieldError =
  | { code: 'tooLong'; max: number }
  | { code: 'outOfRange'; min: number; max: number }
  | {
      code:
        | 'endBeforeStart'
        | 'fractional'
        | 'intervalTooShort'
        | 'noOccurrenceInWindow'
        | 'notNumber'
        | 'pastTime'
        | 'required'
        | 'timeRequired'
        | 'unsupportedDate'
        | 'weekdayRequired';
    };

export type FieldErrors = Partial<Record<string, FieldError>>;
