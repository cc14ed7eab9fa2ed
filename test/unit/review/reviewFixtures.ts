import { createMemoryItem } from '../../support/builders';
import { createTime, parseLocalTime } from '../../support/time';

export const createReviewContext = (now: string, countdowns = []) => ({
  ...createTime(now),
  countdownsById: new Map(
    countdowns.map(countdown => [countdown.id, countdown]),
  ),
});

export const createItemDueAt = (dueTime: string, fields = {}) =>
  createMemoryItem({ nextDueAt: parseLocalTime(dueTime), ...fields });

export const createFinishedItem = (fields = {}) =>
  createMemoryItem({ stage: 8, state: 'finished', nextDueAt: null, ...fields });
