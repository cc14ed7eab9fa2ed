import type { SourceReminder } from '../../types/reminder';

export const isOneOffReminder = (reminder: SourceReminder): boolean =>
  reminder.kind === 'task' && reminder.task.mode === 'once';

export const isReviewReminder = ({ kind }: { kind: string }): boolean =>
  kind === 'review' || kind === 'extraReview';

/** Where not every reminder fits, one-offs come first and reviews last. */
export const getReminderRank = (reminder: SourceReminder): number => {
  if (isOneOffReminder(reminder)) {
    return 0;
  }
  return isReviewReminder(reminder) ? 2 : 1;
};

const getTieBreaker = (reminder: SourceReminder): string => {
  if (reminder.kind === 'task') {
    return reminder.task.id;
  }
  return 'countdown' in reminder ? reminder.countdown.id : reminder.kind;
};

/** Orders by time, rank and record id, so the order in which records load does not matter. */
export const compareReminders = (
  first: SourceReminder,
  second: SourceReminder,
): number =>
  first.fireAt - second.fireAt ||
  getReminderRank(first) - getReminderRank(second) ||
  (getTieBreaker(first) < getTieBreaker(second) ? -1 : 1);
