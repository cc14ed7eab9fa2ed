import { listCountdownStatuses } from '../../../src/domain/countdown/countdownOrder';
import { listCountdownChoices } from '../../../src/domain/review/countdownChoices';
import { applyReview } from '../../../src/domain/review/curve';
import {
  buildMemoryItem,
  createItemDraft,
} from '../../../src/domain/review/itemDraft';
import { fromIsoDate, toIsoDate } from '../../../src/domain/time/dayNumber';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { createCountdown, createMemoryItem } from '../../support/builders';
import { createTime, parseLocalTime, parseWallTime } from '../../support/time';

const time = createTime('2027-01-07 08:00:42');

describe('a new item', () => {
  const buildNewItem = (fields = {}) =>
    buildMemoryItem(
      { ...createItemDraft({ id: 'item', title: 'Vocab' }), ...fields },
      undefined,
      time,
    );

  test('is first due exactly 30 minutes after saving', () => {
    expect(buildNewItem()).toMatchObject({
      value: { startAt: time.now, nextDueAt: time.now + 30 * MINUTE_MS },
    });
  });

  test('may start in the past', () => {
    expect(
      buildNewItem({ start: parseWallTime('2027-01-04 09:00') }),
    ).toMatchObject({
      value: { stage: 0, nextDueAt: parseLocalTime('2027-01-04 09:30') },
    });
  });

  test('counts code points after trimming', () => {
    const title = '𠮷'.repeat(60);
    expect(buildNewItem({ title: ` ${title}\u3000` })).toMatchObject({
      value: { title },
    });
  });

  test.each([
    ['title', 'required', ' \u3000'],
    ['title', 'tooLong', '词'.repeat(61)],
    ['note', 'tooLong', '词'.repeat(501)],
    ['start', 'unsupportedDate', parseWallTime('1899-12-31 09:00')],
  ])('refuses its %s with %s', (field, code, value) => {
    expect(buildNewItem({ [field]: value })).toMatchObject({
      error: { [field]: { code } },
    });
  });
});

describe('an item under way', () => {
  const existing = applyReview(
    createMemoryItem({
      startAt: parseLocalTime('2027-01-04 09:00:17'),
      articleId: 'loushi-ming',
      countdownId: 'countdown',
      extraReviewedAt: parseLocalTime('2027-01-06 20:00'),
    }),
    'reviewed',
    parseLocalTime('2027-01-05 10:00'),
  );
  const buildEditedItem = fields =>
    buildMemoryItem(
      { ...createItemDraft(existing), ...fields },
      existing,
      time,
    );

  test('keeps everything else when renamed', () => {
    expect(buildEditedItem({ title: 'Renamed' })).toEqual({
      ok: true,
      value: { ...existing, title: 'Renamed' },
    });
  });

  test('is unchanged when the picker confirms its start', () => {
    expect(
      buildEditedItem({ start: parseWallTime('2027-01-04 09:00') }),
    ).toEqual({ ok: true, value: existing });
  });

  test('returns to review 1 with its history when the start changes', () => {
    expect(
      buildEditedItem({ start: parseWallTime('2027-01-08 09:00') }),
    ).toMatchObject({
      value: {
        stage: 0,
        nextDueAt: parseLocalTime('2027-01-08 09:30'),
        history: existing.history,
      },
    });
  });

  test('needs a new extra review when tied to another countdown', () => {
    expect(buildEditedItem({ countdownId: 'other' })).toMatchObject({
      value: { extraReviewedAt: null },
    });
  });
});

describe('the choice among 500 countdowns', () => {
  const today = fromIsoDate('2027-01-07');
  const countdowns = Array.from({ length: 500 }, (_, index) => {
    const daysLeft = index - 10;
    return createCountdown({
      id: `id${daysLeft}`,
      title: `Exam ${daysLeft}`,
      targetDate: toIsoDate(today + daysLeft),
    });
  });
  const listDaysLeft = (selectedId: string | null, query: string) =>
    listCountdownChoices(
      listCountdownStatuses(countdowns, today),
      selectedId,
      query,
    ).choices.map(({ daysLeft }) => daysLeft);

  test('offers the nearest five that still have an eve', () => {
    expect(listDaysLeft(null, '')).toEqual([1, 2, 3, 4, 5]);
  });

  test('ignores case, width and spaces in a search', () => {
    expect(listDaysLeft(null, ' ｅｘａｍ４８９')).toEqual([489]);
  });

  test('always includes the selected countdown', () => {
    expect(listDaysLeft('id-3', '489')).toEqual([489, -3]);
  });
});
