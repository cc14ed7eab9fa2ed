import type { FieldErrors } from '../../types/fieldError';
import type { MemoryItem } from '../../types/memoryItem';
import type { Result } from '../../types/result';
import type { TimeContext, TimeZone, WallTime } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { floorToMinute } from '../time/units';
import { toInstant, toWallTime } from '../time/wallTime';
import {
  hasFieldErrors,
  validateOptionalText,
  validateRequiredText,
  validateWallTime,
} from '../validation/fields';
import { TEXT_LIMITS } from '../validation/limits';
import { type CurvePosition, startCurve } from './curve';

export type ItemDraft = Pick<
  MemoryItem,
  'id' | 'title' | 'note' | 'articleId' | 'countdownId'
> & {
  /** Null until the user picks one: a new item starts when saved, and a stored one keeps its start. */
  start: WallTime | null;
};

export const createItemDraft = ({
  id,
  title = '',
  note = '',
  articleId = null,
  countdownId = null,
}: Partial<MemoryItem> & { id: string }): ItemDraft => ({
  id,
  title,
  note,
  articleId,
  countdownId,
  start: null,
});

/** Pickers have no seconds, so confirming the stored minute is not a change. */
export const isStartChanged = (
  { start }: ItemDraft,
  existing: MemoryItem,
  zone: TimeZone,
): boolean =>
  start !== null && start !== floorToMinute(toWallTime(existing.startAt, zone));

/** A changed start restarts the curve, because every stage is counted from it. */
export const resolveCurve = (
  draft: ItemDraft,
  existing: MemoryItem | undefined,
  { now, zone }: TimeContext,
): CurvePosition =>
  existing && !isStartChanged(draft, existing, zone)
    ? existing
    : startCurve(draft.start === null ? now : toInstant(draft.start, zone));

export const buildMemoryItem = (
  draft: ItemDraft,
  existing: MemoryItem | undefined,
  time: TimeContext,
): Result<MemoryItem, FieldErrors> => {
  const { id, articleId, countdownId, start } = draft;
  const errors: FieldErrors = {
    title: validateRequiredText(draft.title, TEXT_LIMITS.title),
    note: validateOptionalText(draft.note, TEXT_LIMITS.note),
    start: start === null ? undefined : validateWallTime(start),
  };
  if (hasFieldErrors(errors)) {
    return createFailure(errors);
  }
  return createSuccess({
    ...resolveCurve(draft, existing, time),
    id,
    title: draft.title.trim(),
    note: draft.note.trim(),
    history: existing?.history ?? [],
    articleId,
    countdownId,
    extraReviewedAt:
      existing?.countdownId === countdownId ? existing.extraReviewedAt : null,
  });
};
