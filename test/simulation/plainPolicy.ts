import type { ExpectedReminder } from './Oracle';
import { getReminderKey } from './readNotification';
import type { Opening } from './trace';

const SLOT_COUNT = 60;

/**
 * What "the nearest 60, refilled on opening" delivers on a phone with no
 * fault. Reviews of one minute share a slot, as they do in the app.
 */
export const listPlainDeliveries = (
  expected: ExpectedReminder[],
  openings: Opening[],
): ExpectedReminder[] => {
  const usedSlots = new Set<string>();
  let openingIndex = 0;
  return expected.filter(({ kind, title, dueAt }) => {
    while (dueAt > openings[openingIndex + 1]?.openedAt) {
      openingIndex += 1;
      usedSlots.clear();
    }
    const slot = getReminderKey(kind === 'review' ? kind : title, dueAt);
    if (dueAt <= openings[openingIndex].closedAt) {
      return true;
    }
    if (usedSlots.size < SLOT_COUNT) {
      usedSlots.add(slot);
    }
    return usedSlots.has(slot);
  });
};
