import type { MemoryItem } from '../../types/memoryItem';
import type { Instant } from '../../types/time';
import { projectDueTimes, REVIEW_OFFSETS_MS, STAGE_COUNT } from './curve';

export type TimelineStage = {
  /** 1 to 8. */
  stage: number;
  offsetMs: number;
  state: 'done' | 'next' | 'projected';
  /** When it was done or falls due. Null for a done stage that the history lacks. */
  at: Instant | null;
};

export const listTimelineStages = (
  item: MemoryItem,
  now: Instant,
): TimelineStage[] => {
  const dueTimes = projectDueTimes(item, now);
  const doneCount = STAGE_COUNT - dueTimes.length;
  // Later events overwrite those from before a restart.
  const reviewTimesByStage = new Map(
    item.history.map(event => [event.stageAfter, event.at]),
  );
  return REVIEW_OFFSETS_MS.map((offsetMs, index) => {
    const stage = index + 1;
    if (index < doneCount) {
      const at = reviewTimesByStage.get(stage) ?? null;
      return { stage, offsetMs, state: 'done', at };
    }
    const state = index === doneCount ? 'next' : 'projected';
    return { stage, offsetMs, state, at: dueTimes[index - doneCount] };
  });
};
