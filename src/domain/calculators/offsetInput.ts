import type { FieldError } from '../../types/fieldError';
import type { Result } from '../../types/result';
import { createSuccess } from '../../utils/result';
import { parseInteger } from '../validation/fields';

export const OFFSET_DIRECTIONS = ['after', 'before'] as const;

/** The sign is a separate choice, because a phone's number pad has no minus. */
type OffsetInput = {
  amountText: string;
  direction: (typeof OFFSET_DIRECTIONS)[number];
};

const MINUS_PATTERN = /^\s*[-－−–—]/;
const PLUS_PATTERN = /^\s*[+＋]/;

/** The resulting date is what limits an amount. */
const AMOUNT_RANGE = { min: -Infinity, max: Infinity };

/** Moves a leading sign in `text` to the direction. Without one, `direction` stays. */
export const splitOffsetSign = (
  text: string,
  direction: OffsetInput['direction'],
): OffsetInput => {
  if (MINUS_PATTERN.test(text)) {
    return { amountText: text.replace(MINUS_PATTERN, ''), direction: 'before' };
  }
  if (PLUS_PATTERN.test(text)) {
    return { amountText: text.replace(PLUS_PATTERN, ''), direction: 'after' };
  }
  return { amountText: text, direction };
};

export const parseOffsetAmount = ({
  amountText,
  direction,
}: OffsetInput): Result<number, FieldError> => {
  const amount = parseInteger(amountText, AMOUNT_RANGE);
  return amount.ok && direction === 'before'
    ? createSuccess(-amount.value)
    : amount;
};
