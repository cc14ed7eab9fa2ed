import fc from 'fast-check';
import { applyReview, projectDueTimes } from '../../../src/domain/review/curve';
import { listTimelineStages } from '../../../src/domain/review/stageTimeline';
import { DAY_MS } from '../../../src/domain/time/units';
import { LOG_LIMITS } from '../../../src/domain/validation/limits';
import { createMemoryItem } from '../../support/builders';
import { formatLocalTime, parseLocalTime } from '../../support/time';

const MONDAY_START = parseLocalTime('2027-01-04 09:00');

const ON_TIME_REVIEWS = [
  '2027-01-04 09:30',
  '2027-01-04 21:00',
  '2027-01-05 09:00',
  '2027-01-06 09:00',
  '2027-01-08 09:00',
  '2027-01-11 09:00',
  '2027-01-19 09:00',
  '2027-02-03 09:00',
];

const createReviewedItem = (reviewTimes: string[]) =>
  reviewTimes.reduce(
    (item, time) => applyReview(item, 'reviewed', parseLocalTime(time)),
    createMemoryItem({ startAt: MONDAY_START }),
  );

describe('Reviewed', () => {
  test('follows the offsets from the start while every review is on time', () => {
    const dueTimes = ON_TIME_REVIEWS.map((_, stage) =>
      formatLocalTime(
        createReviewedItem(ON_TIME_REVIEWS.slice(0, stage)).nextDueAt,
      ),
    );
    expect(dueTimes).toEqual(ON_TIME_REVIEWS);
  });

  test('counts the gap from a late review', () => {
    const item = createReviewedItem(['2027-01-07 09:00']);
    expect(formatLocalTime(item.nextDueAt)).toBe('2027-01-07 20:30');
  });

  test('keeps the shift when the review after a late one is on time', () => {
    const item = createReviewedItem(['2027-01-07 09:00', '2027-01-07 20:30']);
    expect(formatLocalTime(item.nextDueAt)).toBe('2027-01-08 08:30');
  });

  test('advances and keeps the schedule when early', () => {
    expect(createReviewedItem(['2027-01-04 09:10'])).toMatchObject({
      stage: 1,
      nextDueAt: parseLocalTime('2027-01-04 21:00'),
    });
  });

  test('finishes the item at the eighth review', () => {
    expect(createReviewedItem(ON_TIME_REVIEWS)).toMatchObject({
      stage: 8,
      state: 'finished',
      nextDueAt: null,
    });
  });

  test('never gives a due time in the past', () => {
    const delays = fc.array(fc.nat(20 * DAY_MS), {
      minLength: 1,
      maxLength: 7,
    });
    fc.assert(
      fc.property(delays, delaysMs => {
        let item = createReviewedItem([]);
        let now = MONDAY_START;
        for (const delayMs of delaysMs) {
          now += delayMs;
          item = applyReview(item, 'reviewed', now);
          expect(item.nextDueAt).toBeGreaterThan(now);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('Forgot', () => {
  const now = parseLocalTime('2027-01-07 08:00');
  const stageThreeItem = createReviewedItem(ON_TIME_REVIEWS.slice(0, 3));

  test('stores stage 0 and restarts the curve from now', () => {
    expect(applyReview(stageThreeItem, 'forgot', now)).toMatchObject({
      stage: 0,
      startAt: now,
      nextDueAt: parseLocalTime('2027-01-07 08:30'),
    });
  });

  test('keeps the history', () => {
    expect(applyReview(stageThreeItem, 'forgot', now).history).toEqual([
      ...stageThreeItem.history,
      { at: now, result: 'forgot', stageAfter: 0 },
    ]);
  });

  test('drops the oldest event from a full history', () => {
    const history = Array.from(
      { length: LOG_LIMITS.reviewHistory },
      (_, at) => ({
        at,
        result: 'forgot' as const,
        stageAfter: 0,
      }),
    );
    const item = applyReview(createMemoryItem({ history }), 'forgot', now);
    expect(item.history.slice(0, -1)).toEqual(history.slice(1));
  });
});

describe('the stage timeline', () => {
  const describeStages = (item, now: string) =>
    listTimelineStages(item, parseLocalTime(now)).map(
      ({ state, at }) => `${state} ${at && formatLocalTime(at)}`,
    );

  test('projects nothing for a finished item', () => {
    expect(
      projectDueTimes(createReviewedItem(ON_TIME_REVIEWS), MONDAY_START),
    ).toEqual([]);
  });

  test('projects later stages from now when the next one is overdue', () => {
    const item = createReviewedItem(['2027-01-04 09:10']);
    expect(describeStages(item, '2027-01-07 08:00')).toEqual([
      'done 2027-01-04 09:10',
      'next 2027-01-04 21:00',
      'projected 2027-01-07 20:00',
      'projected 2027-01-08 20:00',
      'projected 2027-01-10 20:00',
      'projected 2027-01-13 20:00',
      'projected 2027-01-21 20:00',
      'projected 2027-02-05 20:00',
    ]);
  });

  test('shows only the reviews since the last Forgot', () => {
    const forgottenItem = applyReview(
      createReviewedItem(ON_TIME_REVIEWS.slice(0, 3)),
      'forgot',
      parseLocalTime('2027-01-07 08:00'),
    );
    const item = applyReview(
      forgottenItem,
      'reviewed',
      parseLocalTime('2027-01-07 08:30'),
    );
    expect(describeStages(item, '2027-01-07 09:00').slice(0, 2)).toEqual([
      'done 2027-01-07 08:30',
      'next 2027-01-07 20:00',
    ]);
  });

  test('gives no time to a done stage that an imported history lacks', () => {
    const item = createMemoryItem({ stage: 1 });
    expect(describeStages(item, '2027-01-07 08:00')[0]).toBe('done null');
  });
});
