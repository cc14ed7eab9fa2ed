import type { FieldError, FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { WallTime } from '../../types/time';
import { compactText } from '../../utils/compactText';
import { createFailure, createSuccess } from '../../utils/result';
import { INPUT_TIME_RANGE, type IntegerRange } from './limits';

export const countCodePoints = (text: string): number =>
  Array.from(text.trim()).length;

export const fitsLength = (text: string, max: number): boolean =>
  text.length <= max || countCodePoints(text) <= max;

export const validateOptionalText = (
  text: string,
  max: number,
): FieldError | undefined =>
  fitsLength(text, max) ? undefined : { code: 'tooLong', max };

export const validateRequiredText = (
  text: string,
  max: number,
): FieldError | undefined =>
  text.trim() === '' ? { code: 'required' } : validateOptionalText(text, max);

const isInRange = (value: number, range: IntegerRange): boolean =>
  value >= range.min && value <= range.max;

export const validateWallTime = (wallTime: WallTime): FieldError | undefined =>
  isInRange(wallTime, INPUT_TIME_RANGE)
    ? undefined
    : { code: 'unsupportedDate' };

/** Accepts full-width characters, stray spaces and thousands separators. */
export const parseInteger = (
  text: string,
  range: IntegerRange,
): Result<number, FieldError> => {
  const normalized = compactText(text)
    .replace(/^[−–—]/, '-')
    .replace(/。/g, '.')
    .replace(/(\d),(?=\d{3}(\D|$))/g, '$1');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized)) {
    return createFailure({ code: 'notNumber' });
  }
  const value = Number(normalized);
  if (Number.isFinite(value) && !Number.isInteger(value)) {
    return createFailure({ code: 'fractional' });
  }
  return isInRange(value, range)
    ? createSuccess(value)
    : createFailure({ code: 'outOfRange', ...range });
};

export const hasFieldErrors = (errors: FieldErrors): boolean =>
  Object.values(errors).some(error => error !== undefined);
