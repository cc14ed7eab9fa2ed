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

const createRecordArbitrary = fields =>
  fc.record(fields, { noNullPrototype: true });
const createIntegerArbitrary = (min: number, max: number) =>
  fc.integer({ min, max });
const createListArbitrary = arbitrary =>
  fc.uniqueArray(arbitrary, { selector: ({ id }) => id, maxLength: 5 });

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'寸晷😀é"\\<&{}$ \n\0\u2028\ufffd', '\ud83d'),
);
const createTextArbitrary = (maxLength: number) =>
  fc
    .string({ unit: character, maxLength, size: 'max' })
    .map(value => value.trim());
const createTitleArbitrary = (maxLength: number) =>
  createTextArbitrary(maxLength).filter(Boolean);

const pastInstant = createIntegerArbitrary(now - 40 * DAY_MS, now);
const instant = createIntegerArbitrary(now - 10 * DAY_MS, now + 20 * DAY_MS);
const dailyWindow = createRecordArbitrary({
  startMinute: createIntegerArbitrary(0, 1439),
  endMinute: createIntegerArbitrary(0, 1439),
});

const settings = createRecordArbitrary({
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

const countdown = createRecordArbitrary({
  id: fc.uuid(),
  title: createTitleArbitrary(40),
  targetDate: createIntegerArbitrary(
    fromIsoDate('1900-01-31'),
    fromIsoDate('2100-12-31'),
  ).map(toIsoDate),
  repeatYearly: fc.boolean(),
  calendar: fc.constantFrom('gregorian', 'lunar'),
  noticeDays: fc.subarray([0, 1, 3, 7]),
  createdAt: pastInstant,
});

const memoryItem = createRecordArbitrary({
  id: fc.uuid(),
  title: createTitleArbitrary(60),
  note: createTextArbitrary(500),
  startAt: pastInstant,
  articleId: fc.option(fc.constant('loushi-ming')),
  countdownId: fc.option(fc.uuid()),
  extraReviewedAt: fc.option(pastInstant),
  forgotCount: createIntegerArbitrary(0, 2),
  reviewedCount: createIntegerArbitrary(0, 8),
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
  title: createTitleArbitrary(60),
  note: createTextArbitrary(500),
  enabled: fc.constantFrom(true, true, false),
  state: fc.constantFrom('active', 'active', 'done'),
  keepReminding: fc.boolean(),
  activatedAt: pastInstant,
  occurrenceLog: fc.array(
    createRecordArbitrary({
      occurrenceAt: pastInstant,
      outcome: fc.constantFrom('done', 'skipped', 'snoozed'),
      recordedAt: createIntegerArbitrary(now - HOUR_MS, now),
    }),
    { maxLength: 3 },
  ),
};

const offsetMinutes = fc.constantFrom(480, 0, -300, 345);

const repeatFields = {
  ...taskFields,
  startAt: instant,
  startOffsetMin: offsetMinutes,
  endAt: fc.option(
    createIntegerArbitrary(now + 20 * DAY_MS, now + 400 * DAY_MS),
  ),
  endOffsetMin: offsetMinutes,
};

const task = fc.oneof(
  createRecordArbitrary({
    ...taskFields,
    mode: fc.constant('once'),
    at: instant,
  }),
  createRecordArbitrary({
    ...repeatFields,
    mode: fc.constant('interval'),
    intervalValue: createIntegerArbitrary(5, 200),
    intervalUnit: fc.constantFrom('min', 'hour', 'day'),
    dailyWindow: fc.option(dailyWindow, { freq: 2 }),
  }),
  createRecordArbitrary({
    ...repeatFields,
    mode: fc.constant('calendar'),
    calendarRule: fc.oneof(
      createRecordArbitrary({ kind: fc.constantFrom('workdays', 'restDays') }),
      createRecordArbitrary({
        kind: fc.constant('monthly'),
        dayOfMonth: createIntegerArbitrary(1, 31),
      }),
      createRecordArbitrary({
        kind: fc.constant('weekdays'),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      }),
    ),
  }),
);

const specialPlan = createRecordArbitrary({
  id: fc.uuid(),
  name: createTitleArbitrary(40),
  workMin: createIntegerArbitrary(1, 180),
  restMin: createIntegerArbitrary(1, 60),
  cycles: createIntegerArbitrary(1, 12),
});

/** A run that started up to four hours ago, after one of `rules` was applied now. */
const createSessionArbitrary = (...rules) =>
  fc
    .tuple(
      specialPlan,
      fc.uuid(),
      createIntegerArbitrary(0, 4 * HOUR_MS),
      fc.constantFrom(...rules),
    )
    .map(([plan, id, ageMs, applyRule]) =>
      applyRule(startSession(plan, id, now - ageMs), { now, zone }),
    );

/** Varies every field of every record type. */
export const userDataArbitrary = createRecordArbitrary({
  settings,
  countdowns: createListArbitrary(countdown),
  memoryItems: createListArbitrary(memoryItem),
  tasks: createListArbitrary(task),
  specialPlans: createListArbitrary(specialPlan),
  finishedSessions: createListArbitrary(createSessionArbitrary(stopSession)),
  activeSession: createSessionArbitrary(
    advanceSession,
    pauseSession,
    skipPhase,
  ).map(run => (run.phase === 'finished' ? null : run)),
});
