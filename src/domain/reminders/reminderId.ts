import type { PlannedReminder } from '../../types/reminder';

/**
 * The same occurrence has the same id in every refill, so scheduling it again
 * replaces it. A digest takes the id of its first reminder: the two can never
 * both be pending, and no cancellation separates one from the other.
 */
export const getReminderId = (reminder: PlannedReminder): string => {
  const prefix = `${reminder.kind}:${reminder.fireAt}`;
  switch (reminder.kind) {
    case 'task':
      return `${prefix}:${reminder.occurrenceAt}:${reminder.task.id}`;
    case 'countdown':
      return `${prefix}:${reminder.daysLeft}:${reminder.countdown.id}`;
    case 'extraReview':
      return `${prefix}:${reminder.countdown.id}`;
    case 'digest':
      return getReminderId(reminder.reminders[0]);
    default:
      return prefix;
  }
};

export const hasReminderKind = (
  id: string,
  kinds: PlannedReminder['kind'][],
): boolean => kinds.some(kind => id.startsWith(`${kind}:`));
