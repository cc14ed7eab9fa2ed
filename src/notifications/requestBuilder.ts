import isEqual from 'fast-deep-equal';
import { getReminderId } from '../domain/reminders/reminderId';
import type { Localizer } from '../i18n/localizer';
import type { ReminderRequest } from '../services/reminders/ReminderScheduler';
import type { PlannedReminder } from '../types/reminder';
import type { Settings } from '../types/settings';
import { createReminderRequest } from './reminderRequest';

const MAX_CACHE_SIZE = 500;

type CacheEntry = { reminder: PlannedReminder; request: ReminderRequest };

/** Memoises `createReminderRequest`, because translating 64 texts costs more than planning them. */
export const createRequestBuilder = (
  settings: Settings,
  localizer: Localizer,
) => {
  const entriesById = new Map<string, CacheEntry>();
  return (reminder: PlannedReminder): ReminderRequest => {
    const entry = entriesById.get(getReminderId(reminder));
    if (entry && isEqual(entry.reminder, reminder)) {
      return entry.request;
    }
    if (entriesById.size >= MAX_CACHE_SIZE) {
      entriesById.clear();
    }
    const request = createReminderRequest(reminder, settings, localizer);
    entriesById.set(request.id, { reminder, request });
    return request;
  };
};
