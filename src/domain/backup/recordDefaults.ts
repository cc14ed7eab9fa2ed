import type { DailyWork, SpecialPlan } from '../../types/special';
import type { Instant, TimeContext, TimeZone } from '../../types/time';
import { REVIEW_OFFSETS_MS, STAGE_COUNT } from '../review/curve';
import { addDailyWork } from '../special/dailyWork';
import { getPhaseDurationSec } from '../special/session';
import { parseIsoDateTime, toIsoDateTime } from '../time/isoDateTime';
import { MINUTE_MS } from '../time/units';

/** A record as the file holds it, before validation. */
export type RawRecord = Record<string, unknown>;

/** Stands in for the plan of a finished session whose plan was deleted. */
const UNKNOWN_PLAN = { name: '—', workMin: 25, restMin: 5, cycles: 1 };

const readInstant = (value: unknown): Instant | null =>
  typeof value === 'string' ? parseIsoDateTime(value) : null;

const readNumber = (value: unknown): number =>
  typeof value === 'number' ? value : 0;

const readOffsetMinutes = (value: unknown, zone: TimeZone): number => {
  const instant = readInstant(value);
  return instant === null ? 0 : zone.getOffsetMs(instant) / MINUTE_MS;
};

export const addCountdownDefaults = (
  record: RawRecord,
  { now, zone }: TimeContext,
): RawRecord => ({
  repeatYearly: false,
  calendar: 'gregorian',
  noticeDays: [],
  createdAt: toIsoDateTime(now, zone),
  ...record,
});

const getOnTimeDueAt = (record: RawRecord, zone: TimeZone): string | null => {
  const startAt = readInstant(record.startAt);
  const offsetMs = REVIEW_OFFSETS_MS[readNumber(record.stage)];
  return startAt === null || !offsetMs || record.state === 'finished'
    ? null
    : toIsoDateTime(startAt + offsetMs, zone);
};

export const addMemoryItemDefaults = (
  record: RawRecord,
  { zone }: TimeContext,
): RawRecord => ({
  note: '',
  stage: 0,
  state: record.stage === STAGE_COUNT ? 'finished' : 'active',
  nextDueAt: record.nextDueAt ?? getOnTimeDueAt(record, zone),
  history: [],
  articleId: null,
  countdownId: null,
  extraReviewedAt: null,
  ...record,
});

export const addTaskDefaults = (
  record: RawRecord,
  { now, zone }: TimeContext,
): RawRecord => ({
  note: '',
  enabled: true,
  state: 'active',
  endAt: null,
  startOffsetMin:
    record.startOffsetMin ?? readOffsetMinutes(record.startAt, zone),
  endOffsetMin: record.endOffsetMin ?? readOffsetMinutes(record.endAt, zone),
  dailyWindow: null,
  keepReminding: false,
  activatedAt: record.activatedAt ?? toIsoDateTime(now, zone),
  occurrenceLog: [],
  ...record,
});

const estimateDailyWork = (record: RawRecord, zone: TimeZone): DailyWork[] => {
  const startedAt = readInstant(record.startedAt);
  return startedAt === null
    ? []
    : addDailyWork([], startedAt, readNumber(record.workedSec), zone);
};

export const addSessionDefaults = (
  record: RawRecord,
  plansById: Map<unknown, SpecialPlan>,
  { zone }: TimeContext,
): RawRecord => {
  const plan = plansById.get(record.planId);
  const isFinished = record.phase === 'finished';
  const isPaused = record.phase === 'paused';
  const pausedCountedSec =
    plan && isPaused
      ? getPhaseDurationSec(plan, 'work') -
        readNumber(record.pausedRemainingSec)
      : 0;
  return {
    plan: plan ?? UNKNOWN_PLAN,
    endedAt: isFinished ? record.phaseEndsAt : null,
    phaseEndsAt: isPaused ? record.startedAt : record.endedAt,
    pausedRemainingSec: null,
    pausedPhase: isPaused ? 'work' : null,
    phaseCountedSec: Math.max(0, pausedCountedSec),
    dailyWork: record.dailyWork ?? estimateDailyWork(record, zone),
    stoppedEarly: false,
    ...record,
    // An unfinished run cannot continue without a plan, so its `planId` is invalid.
    planId: plan || record.plan || isFinished ? record.planId : undefined,
  };
};
