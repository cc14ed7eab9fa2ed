import type { Result } from '../../types/result';
import type { DayNumber, LunarDate } from '../../types/time';
import { createFailure } from '../../utils/result';
import { LUNAR_RANGE } from '../calendar/lunar';
import { calculateAge, type Age } from './age';
import {
  parseDate,
  parseDateParts,
  resolveLunarDate,
  type LunarDateError,
} from './dateInput';

/** `isLunar` declares which calendar the numbers in `birthText` belong to. */
export type BirthInput = {
  birthText: string;
  isLunar: boolean;
  isLeapMonth: boolean;
};

export type BirthError = LunarDateError | 'futureBirthDate';

/** The entered fields, whether or not that date exists. */
export const readBirthDate = (input: BirthInput): LunarDate | null => {
  const date = parseDateParts(input.birthText);
  return date && { ...date, isLeapMonth: input.isLunar && input.isLeapMonth };
};

const resolveBirthDay = (
  input: BirthInput,
): Result<DayNumber, LunarDateError> => {
  if (!input.isLunar) {
    return parseDate(input.birthText, LUNAR_RANGE);
  }
  const date = readBirthDate(input);
  return date ? resolveLunarDate(date) : createFailure('invalidDate');
};

export const calculateAgeFromInput = (
  input: BirthInput,
  today: DayNumber,
): Result<Age, BirthError> => {
  const birthDay = resolveBirthDay(input);
  return birthDay.ok ? calculateAge(birthDay.value, today) : birthDay;
};
