import type { PlannedReminder } from '../../types/reminder';

/** The same occurrence has the same id in every refill, so scheduling it again replaces it. */
export const getReminderId = (reminder: PlannedReminder): string => {
  const prefix = `${reminder.kind}:${reminder.fireAt}`;
  switch (reminder.kind) {
    case 'task':
      return `${prefix}:${reminder.occurrenceAt}:${reminder.task.id}`;
    case 'countdown':
      return `${prefix}:${reminder.daysLeft}:${reminder.countdown.id}`;
    case 'extraReview':
      return `${prefix}:${reminder.countdown.id}`;
    default:
      return prefix;
  }
};

export const hasReminderKind = (
  id: string,
  kinds: PlannedReminder['kind'][],
): boolean => kinds.some(kind => id.startsWith(`${kind}:`));

const getTieBreaker = (reminder: PlannedReminder): string => {
  if (reminder.kind === 'task') {
    return reminder.task.id;
  }
  return 'countdown' in reminder ? reminder.countdown.id : reminder.kind;
};

/** Orders by time. Ties go by record id, so the order in which records load does not matter. */
export const compareReminders = (
  first: PlannedReminder,
  second: PlannedReminder,
): number =>
  first.fireAt - second.fireAt ||
  (getTieBreaker(first) < getTieBreaker(second) ? -1 : 1);
