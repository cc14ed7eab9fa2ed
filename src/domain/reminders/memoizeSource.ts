import type { ReminderSource, SourceReminder } from '../../types/reminder';

/** Reuses the last answer of `source` for as long as that reminder is still the next one. */
export const memoizeSource = (source: ReminderSource): ReminderSource => {
  let validFrom = Infinity;
  let next: SourceReminder | null = null;
  return after => {
    if (after < validFrom || (next && after >= next.fireAt)) {
      validFrom = after;
      next = source(after);
    }
    return next;
  };
};
