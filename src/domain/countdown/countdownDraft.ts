import type { Countdown } from '../../types/countdown';
import type { FieldError, FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { IsoDate, TimeContext } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { containsDay } from '../calendar/dayRange';
import { LUNAR_RANGE } from '../calendar/lunar';
import { GRID_RANGE } from '../calendar/monthGrid';
import { fromIsoDate } from '../time/dayNumber';
import { hasFieldErrors, validateRequiredText } from '../validation/fields';
import { TEXT_LIMITS } from '../validation/limits';

export type CountdownDraft = Omit<Countdown, 'targetDate' | 'createdAt'> & {
  targetDate: IsoDate | null;
};

export type CountdownPrefill = Partial<Omit<Countdown, 'id' | 'createdAt'>>;

export const createCountdownDraft = (
  id: string,
  prefill: CountdownPrefill = {},
): CountdownDraft => ({
  id,
  title: '',
  targetDate: null,
  repeatYearly: false,
  calendar: 'gregorian',
  noticeDays: [],
  ...prefill,
});

const validateTargetDate = ({
  targetDate,
  calendar,
}: CountdownDraft): FieldError | undefined => {
  if (targetDate === null) {
    return { code: 'required' };
  }
  const range = calendar === 'lunar' ? LUNAR_RANGE : GRID_RANGE;
  return containsDay(range, fromIsoDate(targetDate))
    ? undefined
    : { code: 'unsupportedDate' };
};

export const buildCountdown = (
  draft: CountdownDraft,
  existing: Countdown | undefined,
  { now }: TimeContext,
): Result<Countdown, FieldErrors> => {
  const { targetDate } = draft;
  const title = draft.title.trim();
  const errors: FieldErrors = {
    title: validateRequiredText(title, TEXT_LIMITS.countdownTitle),
    targetDate: validateTargetDate(draft),
  };
  if (targetDate === null || hasFieldErrors(errors)) {
    return createFailure(errors);
  }
  return createSuccess({
    ...draft,
    title,
    targetDate,
    createdAt: existing?.createdAt ?? now,
  });
};
