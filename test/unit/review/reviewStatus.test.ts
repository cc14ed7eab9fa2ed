import { countDailyReviews } from '../../../src/domain/review/reviewLoad';
import {
  getReviewStatus,
  groupReviews,
  listReviewOutcomes,
} from '../../../src/domain/review/reviewStatus';
import { getSessionProgress } from '../../../src/domain/review/sessionProgress';
import { getLocalDay } from '../../../src/domain/time/wallTime';
import { describeReviewStatus } from '../../../src/i18n/describeReview';
import { createLocalizer } from '../../../src/i18n/localizer';
import { createCountdown, createMemoryItem } from '../../support/builders';
import { parseLocalTime } from '../../support/time';
import {
  createFinishedItem,
  createItemDueAt,
  createReviewContext,
} from './reviewFixtures';

const context = createReviewContext('2027-01-07 08:00');
const { now, zone } = context;

const listIds = statuses => statuses.map(({ item }) => item.id);

describe('groups', () => {
  test.each([
    [1, 'upcoming'],
    [0, 'due'],
  ])('an item due in %i ms is %s', (delayMs, group) => {
    const item = createMemoryItem({ nextDueAt: now + delayMs });
    expect(getReviewStatus(item, context).group).toBe(group);
  });

  test('the longest overdue item comes first', () => {
    const items = [
      createItemDueAt('2027-01-07 07:00', { id: 'recent' }),
      createItemDueAt('2026-06-01 07:00', { id: 'old' }),
    ];
    expect(listIds(groupReviews(items, context).due)).toEqual([
      'old',
      'recent',
    ]);
  });

  test('the most recently finished item comes first', () => {
    const items = ['old', 'recent'].map((id, index) =>
      createFinishedItem({
        id,
        history: [{ at: now + index, result: 'reviewed', stageAfter: 8 }],
      }),
    );
    expect(listIds(groupReviews(items, context).finished)).toEqual([
      'recent',
      'old',
    ]);
  });
});

test.each([
  ['en', '2027-01-07 08:30', 'Today 08:30'],
  ['en', '2027-01-07 07:59:30', 'Time to review'],
  ['en', '2027-01-04 06:00', 'Overdue by 3 d 2 h'],
  ['zh', '2027-01-07 07:15', '已逾期 45 分钟'],
] as const)(
  'in %s, a review due at %s reads "%s"',
  (language, dueTime, expected) => {
    const status = getReviewStatus(createItemDueAt(dueTime), context);
    const localizer = createLocalizer(language, getLocalDay(now, zone), zone);
    expect(describeReviewStatus(status, now, localizer)).toBe(expected);
  },
);

test('each answer previews the due time that it would give', () => {
  const [review] = groupReviews(
    [createItemDueAt('2027-01-04 09:30')],
    context,
  ).due;
  expect(listReviewOutcomes(review, now)).toEqual([
    { result: 'forgot', nextDueAt: parseLocalTime('2027-01-07 08:30') },
    { result: 'reviewed', nextDueAt: parseLocalTime('2027-01-07 19:30') },
  ]);
});

describe('the 14-day load', () => {
  test('counts every stage that falls within it', () => {
    expect(countDailyReviews([createMemoryItem()], context)).toEqual([
      2, 1, 1, 0, 1, 0, 0, 1, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test('counts an overdue review today and projects from now', () => {
    const item = createItemDueAt('2026-12-01 09:00', { stage: 5 });
    expect(countDailyReviews([item], context)).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0,
    ]);
  });

  test('ends at local midnight of the fourteenth day', () => {
    const items = ['2027-01-20 23:59:59', '2027-01-21 00:00'].map(dueTime =>
      createItemDueAt(dueTime, { stage: 7 }),
    );
    expect(countDailyReviews(items, context).slice(12)).toEqual([0, 1]);
  });

  test('counts an extra review on the eve of the countdown', () => {
    const counts = countDailyReviews(
      [createFinishedItem({ countdownId: 'countdown' })],
      createReviewContext('2027-01-14 08:00', [createCountdown()]),
    );
    expect(counts.slice(0, 4)).toEqual([0, 0, 1, 0]);
  });

  test('counts a stage and an extra review that are both due as one', () => {
    const counts = countDailyReviews(
      [
        createItemDueAt('2027-01-16 21:00', {
          stage: 7,
          countdownId: 'countdown',
        }),
      ],
      createReviewContext('2027-01-16 22:00', [createCountdown()]),
    );
    expect(counts[0]).toBe(1);
  });
});

describe('review in one go', () => {
  const { due } = groupReviews(
    [
      createItemDueAt('2027-01-07 06:00', { id: 'first' }),
      createItemDueAt('2027-01-07 07:00', { id: 'second' }),
    ],
    context,
  );

  test('keeps answered items in the total', () => {
    expect(
      getSessionProgress(due, new Map([['answered', 'forgot']])),
    ).toMatchObject({
      doneCount: 1,
      totalCount: 3,
      outcomeCounts: { reviewed: 0, forgot: 1, skipped: 0 },
    });
  });

  test('moves past a skipped item', () => {
    const progress = getSessionProgress(due, new Map([['first', 'skipped']]));
    expect(progress.currentReview.item.id).toBe('second');
  });

  test('stays on an item whose answer was not saved', () => {
    expect(
      getSessionProgress(due, new Map([['first', 'reviewed']])),
    ).toMatchObject({
      currentReview: due[0],
      doneCount: 0,
    });
  });
});
