import type { ReminderSource, SourceReminder } from '../../types/reminder';

export const createSingleSource =
  (reminder: SourceReminder): ReminderSource =>
  after =>
    reminder.fireAt > after ? reminder : null;
