import fc from 'fast-check';
import { applyReview, startCurve } from '../../../../src/domain/review/curve';
import {
  advanceSession,
  pauseSession,
  skipPhase,
  startSession,
  stopSession,
} from '../../../../src/domain/special/session';
import { fromIsoDate, toIsoDate } from '../../../../src/domain/time/dayNumber';
import { DAY_MS, HOUR_MS } from '../../../../src/domain/time/units';
import { createTime } from '../../../support/time';

const { now, zone } = createTime();

const record = fields => fc.record(fields, { noNullPrototype: true });
const integer = (min: number, max: number) => fc.integer({ min, max });
const list = arbitrary =>
  fc.uniqueArray(arbitrary, { selector: ({ id }) => id, maxLength: 5 });

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'寸晷😀é"\\<&{}$ \n\0\u2028\ufffd', '\ud83d'),
);
const text = (maxLength: number) =>
  fc
    .string({ unit: character, maxLength, size: 'max' })
    .map(value => value.trim());
const title = (maxLength: number) => text(maxLength).filter(Boolean);

const pastInstant = integer(now - 40 * DAY_MS, now);
const instant = integer(now - 10 * DAY_MS, now + 20 * DAY_MS);
const dailyWindow = record({
  startMinute: integer(0, 1439),
  endMinute: integer(0, 1439),
});

const settings = record({
  theme: fc.constantFrom('light', 'dark', 'system'),
  textSize: fc.constantFrom('S', 'M', 'L'),
  language: fc.constantFrom('zh', 'en', 'system'),
  soundOn: fc.boolean(),
  diagnosticsOn: fc.boolean(),
  locationAsked: fc.boolean(),
  quietHoursOn: fc.boolean(),
  quietHours: dailyWindow,
  makeUpDayNoticeOn: fc.boolean(),
  tollFreeNoticeOn: fc.boolean(),
});

const countdown = record({
  id: fc.uuid(),
  title: title(40),
  targetDate: integer(fromIsoDate('1900-01-31'), fromIsoDate('2100-12-31')).map(
    toIsoDate,
  ),
  repeatYearly: fc.boolean(),
  calendar: fc.constantFrom('gregorian', 'lunar'),
  noticeDays: fc.subarray([0, 1, 3, 7]),
  createdAt: pastInstant,
});

const memoryItem = record({
  id: fc.uuid(),
  title: title(60),
  note: text(500),
  startAt: pastInstant,
  articleId: fc.option(fc.constant('loushi-ming')),
  countdownId: fc.option(fc.uuid()),
  extraReviewedAt: fc.option(pastInstant),
  forgotCount: integer(0, 2),
  reviewedCount: integer(0, 8),
}).map(({ forgotCount, reviewedCount, ...fields }) =>
  [
    ...Array(forgotCount).fill('forgot'),
    ...Array(reviewedCount).fill('reviewed'),
  ].reduce((item, result) => applyReview(item, result, item.nextDueAt + 1), {
    ...fields,
    ...startCurve(fields.startAt),
    history: [],
  }),
);

const taskFields = {
  id: fc.uuid(),
  title: title(60),
  note: text(500),
  enabled: fc.constantFrom(true, true, false),
  state: fc.constantFrom('active', 'active', 'done'),
  keepReminding: fc.boolean(),
  activatedAt: pastInstant,
  occurrenceLog: fc.array(
    record({
      occurrenceAt: pastInstant,
      outcome: fc.constantFrom('done', 'skipped', 'snoozed'),
      recordedAt: integer(now - HOUR_MS, now),
    }),
    { maxLength: 3 },
  ),
};

const offsetMinutes = fc.constantFrom(480, 0, -300, 345);

const repeatFields = {
  ...taskFields,
  startAt: instant,
  startOffsetMin: offsetMinutes,
  endAt: fc.option(integer(now + 20 * DAY_MS, now + 400 * DAY_MS)),
  endOffsetMin: offsetMinutes,
};

const task = fc.oneof(
  record({ ...taskFields, mode: fc.constant('once'), at: instant }),
  record({
    ...repeatFields,
    mode: fc.constant('interval'),
    intervalValue: integer(5, 200),
    intervalUnit: fc.constantFrom('min', 'hour', 'day'),
    dailyWindow: fc.option(dailyWindow, { freq: 2 }),
  }),
  record({
    ...repeatFields,
    mode: fc.constant('calendar'),
    calendarRule: fc.oneof(
      record({ kind: fc.constantFrom('workdays', 'restDays') }),
      record({ kind: fc.constant('monthly'), dayOfMonth: integer(1, 31) }),
      record({
        kind: fc.constant('weekdays'),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      }),
    ),
  }),
);

const specialPlan = record({
  id: fc.uuid(),
  name: title(40),
  workMin: integer(1, 180),
  restMin: integer(1, 60),
  cycles: integer(1, 12),
});

/** A run that started up to four hours ago, after one of `rules` was applied now. */
const session = (...rules) =>
  fc
    .tuple(
      specialPlan,
      fc.uuid(),
      integer(0, 4 * HOUR_MS),
      fc.constantFrom(...rules),
    )
    .map(([plan, id, ageMs, applyRule]) =>
      applyRule(startSession(plan, id, now - ageMs), { now, zone }),
    );

/** Varies every field of every record type. */
export const userDataArbitrary = record({
  settings,
  countdowns: list(countdown),
  memoryItems: list(memoryItem),
  tasks: list(task),
  specialPlans: list(specialPlan),
  finishedSessions: list(session(stopSession)),
  activeSession: session(advanceSession, pauseSession, skipPhase).map(run =>
    run.phase === 'finished' ? null : run,
  ),
});
