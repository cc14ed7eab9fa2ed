import { findExtraDueAt } from '../../../src/domain/review/extraReview';
import {
  selectReviewAgenda,
  selectReviewGroups,
} from '../../../src/redux/selectors/reviews';
import { deleteRecord } from '../../../src/redux/thunks/records';
import { answerReview } from '../../../src/redux/thunks/reviews';
import { createCountdown } from '../../support/builders';
import { launchTestApp } from '../../support/TestApp';
import { formatLocalTime, parseLocalTime } from '../../support/time';
import {
  createFinishedItem,
  createItemDueAt,
  createReviewContext,
} from './reviewFixtures';

const FINISHED_ITEM = createFinishedItem({ countdownId: 'countdown' });
const ACTIVE_ITEM = createItemDueAt('2027-01-22 08:00', {
  stage: 6,
  countdownId: 'countdown',
});

/** `item` is tied to an exam on 2027-01-17. */
const launchAt = (now: string, item) =>
  launchTestApp(
    { memoryItems: [item], countdowns: [createCountdown()] },
    { stoppedAt: parseLocalTime(now) },
  );

const listAgenda = app => selectReviewAgenda(app.getState());

const answerFirstReview = (app, result) =>
  app.dispatch(answerReview(listAgenda(app)[0], result));

describe.each([
  ['a finished item', FINISHED_ITEM],
  ['an active item', ACTIVE_ITEM],
])('the extra review of %s', (_, item) => {
  test.each([
    ['2027-01-15 23:59', []],
    ['2027-01-16 00:00', ['upcoming']],
    ['2027-01-16 20:00', ['due']],
    ['2027-01-17 23:59', ['due']],
    ['2027-01-18 00:00', []],
  ])('at %s is listed as %j', async (now, expectedGroups) => {
    const app = await launchAt(now, item);
    expect(listAgenda(app).map(({ group }) => group)).toEqual(expectedGroups);
  });

  test('is notified when it falls due', async () => {
    const app = await launchAt('2027-01-16 08:00', item);
    await app.advanceTo('2027-01-18 08:00');
    expect(app.listFired()).toEqual([
      '2027-01-16 20:00 One more review before Exam',
    ]);
  });

  test('is not notified once done earlier on the eve', async () => {
    const app = await launchAt('2027-01-16 08:00', item);
    await answerFirstReview(app, 'reviewed');
    await app.advanceTo('2027-01-18 08:00');
    expect(app.listFired()).toEqual([]);
  });

  test('leaves the curve unchanged', async () => {
    const app = await launchAt('2027-01-16 20:30', item);
    await answerFirstReview(app, 'reviewed');
    expect(app.getState().memoryItems).toEqual([
      { ...item, extraReviewedAt: parseLocalTime('2027-01-16 20:30') },
    ]);
  });

  test('stays done after a restart', async () => {
    const app = await launchAt('2027-01-16 20:30', item);
    await answerFirstReview(app, 'reviewed');
    await app.restartApp();
    expect(listAgenda(app)).toEqual([]);
  });

  test('acts once on a double tap', async () => {
    const app = await launchAt('2027-01-16 20:30', item);
    const answer = answerReview(listAgenda(app)[0], 'reviewed');
    await app.dispatch(answer);
    expect(await app.dispatch(answer)).toMatchObject({
      error: { code: 'stale' },
    });
  });

  test('is neither listed nor notified after its countdown is deleted', async () => {
    const app = await launchAt('2027-01-16 08:00', item);
    await app.dispatch(deleteRecord('countdowns', 'countdown'));
    await app.advanceTo('2027-01-16 21:00');
    expect(listAgenda(app)).toEqual([]);
    expect(app.listFired()).toEqual([]);
  });
});

test('one review settles a stage and an extra review that are both due', async () => {
  const app = await launchAt('2027-01-16 22:00', {
    ...ACTIVE_ITEM,
    nextDueAt: parseLocalTime('2027-01-16 21:00'),
  });
  await answerFirstReview(app, 'reviewed');
  expect(selectReviewGroups(app.getState())).toMatchObject({
    due: [],
    upcoming: [{ isExtra: false, item: { stage: 7 } }],
  });
});

test('a stage reviewed on the morning of the eve leaves the extra review in place', async () => {
  const app = await launchAt('2027-01-16 09:00', {
    ...ACTIVE_ITEM,
    nextDueAt: parseLocalTime('2027-01-16 09:00'),
  });
  await answerFirstReview(app, 'reviewed');
  expect(listAgenda(app)).toMatchObject([
    { isExtra: true, dueAt: parseLocalTime('2027-01-16 20:00') },
  ]);
});

test('Forgot during an extra review restarts an active item', async () => {
  const app = await launchAt('2027-01-16 20:30', ACTIVE_ITEM);
  await answerFirstReview(app, 'forgot');
  expect(listAgenda(app)).toMatchObject([
    {
      isExtra: false,
      dueAt: parseLocalTime('2027-01-16 21:00'),
      item: { stage: 0 },
    },
  ]);
});

test('an item started after the eve has no extra review', () => {
  const item = { ...ACTIVE_ITEM, startAt: parseLocalTime('2027-01-17 07:00') };
  const context = createReviewContext('2027-01-17 07:00', [createCountdown()]);
  expect(findExtraDueAt(item, context)).toBeNull();
});

test.each([
  ['gregorian', '2027-02-16 20:00'],
  ['lunar', '2027-02-05 20:00'],
])(
  'a yearly %s countdown has its next extra review at %s',
  (calendar, expected) => {
    const item = {
      ...FINISHED_ITEM,
      extraReviewedAt: parseLocalTime('2026-02-16 20:00'),
    };
    const context = createReviewContext('2027-01-07 08:00', [
      createCountdown({
        targetDate: '2026-02-17',
        repeatYearly: true,
        calendar,
      }),
    ]);
    expect(formatLocalTime(findExtraDueAt(item, context))).toBe(expected);
  },
);
