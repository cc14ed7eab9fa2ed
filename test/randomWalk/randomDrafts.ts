import { createCountdownDraft } from '../../src/domain/countdown/countdownDraft';
import { createItemDraft } from '../../src/domain/review/itemDraft';
import { toIsoDate } from '../../src/domain/time/dayNumber';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { getWallDay } from '../../src/domain/time/wallTime';
import { COUNTDOWN_NOTICE_DAYS } from '../../src/domain/validation/limits';
import type { Settings } from '../../src/types/settings';
import { createFilledTaskDraft } from '../support/builders';
import type { SeededRandom } from '../support/SeededRandom';

/** Few enough that drafts often replace a record, and more than the free limits. */
const ID_COUNT = 14;

/** The last two are invalid. */
const TITLES = [
  'Rent',
  ' 吃药 ',
  '𠮷 👨‍👩‍👧',
  '<b>{{count}}</b>',
  'a "b" \\ c',
  '英语单词',
  '',
  '长'.repeat(61),
];

const NOTES = ['', '', 'Line 1\nLine 2', '记'.repeat(500)];

const drawId = (random: SeededRandom) =>
  `id-${random.drawInteger(1, ID_COUNT)}`;

const drawWallTime = (random: SeededRandom, wallNow: number) =>
  wallNow +
  random.drawInteger(
    -HOUR_MS,
    random.drawItem([2 * HOUR_MS, DAY_MS, 20 * DAY_MS]),
  );

const drawWindow = (random: SeededRandom) => ({
  startMinute: random.drawInteger(0, 1439),
  endMinute: random.drawInteger(0, 1439),
});

export const drawTaskDraft = (random: SeededRandom, wallNow: number) => {
  const start = drawWallTime(random, wallNow);
  const intervalUnit = random.drawItem(['min', 'hour', 'day'] as const);
  return createFilledTaskDraft(
    {
      isRepeating: random.drawBoolean(0.6),
      repeatKind: random.drawBoolean(0.6)
        ? 'interval'
        : random.drawItem([
            'workdays',
            'restDays',
            'weekdays',
            'monthly',
          ] as const),
      start,
      end: random.drawBoolean() ? drawWallTime(random, start) : null,
      intervalText: String(
        random.drawInteger(1, intervalUnit === 'min' ? 120 : 12),
      ),
      intervalUnit,
      dailyWindow: random.drawBoolean(0.3) ? drawWindow(random) : null,
      weekdays: [random.drawInteger(1, 7)],
      dayOfMonthText: String(random.drawInteger(1, 31)),
    },
    {
      id: drawId(random),
      title: random.drawItem(TITLES),
      note: random.drawItem(NOTES),
      enabled: random.drawBoolean(0.9),
      keepReminding: random.drawBoolean(0.2),
    },
  );
};

export const drawItemDraft = (random: SeededRandom, wallNow: number) => ({
  ...createItemDraft({
    id: drawId(random),
    title: random.drawItem(TITLES),
    note: random.drawItem(NOTES),
    countdownId: random.drawBoolean(0.3) ? drawId(random) : null,
  }),
  start: random.drawBoolean() ? drawWallTime(random, wallNow) : null,
});

export const drawCountdownDraft = (random: SeededRandom, wallNow: number) =>
  createCountdownDraft(drawId(random), {
    title: random.drawItem(TITLES),
    targetDate: toIsoDate(getWallDay(wallNow) + random.drawInteger(-3, 10)),
    repeatYearly: random.drawBoolean(0.2),
    calendar: random.drawItem(['gregorian', 'lunar'] as const),
    noticeDays: COUNTDOWN_NOTICE_DAYS.filter(() => random.drawBoolean(0.3)),
  });

export const drawPlanDraft = (random: SeededRandom) => ({
  id: drawId(random),
  name: random.drawItem(TITLES),
  workMin: String(random.drawInteger(1, 190)),
  restMin: String(random.drawInteger(1, 60)),
  cycles: String(random.drawInteger(1, 12)),
});

export const drawSettingsChange = (random: SeededRandom) =>
  random.drawItem<Partial<Settings>>([
    { soundOn: random.drawBoolean() },
    { diagnosticsOn: random.drawBoolean() },
    { language: random.drawItem(['zh', 'en', 'system'] as const) },
    { quietHoursOn: random.drawBoolean(), quietHours: drawWindow(random) },
    { makeUpDayNoticeOn: random.drawBoolean() },
    { tollFreeNoticeOn: random.drawBoolean() },
  ]);
