import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { DAY_MS } from '../../../src/domain/time/units';
import { recordReview } from '../../../src/redux/thunks/reviews';
import { createCountdown, createMemoryItem } from '../../support/builders';
import { closeApp } from '../../support/reminderHelpers';
import { launchTestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

describe('the morning notice', () => {
  const startAt = parseLocalTime('2027-01-06 12:00');
  const OVERDUE_ITEMS = ['a', 'b'].map(id => createMemoryItem({ id, startAt }));

  test('says once a day how many reviews are overdue', async () => {
    const app = await launchTestApp({ memoryItems: OVERDUE_ITEMS });
    await app.advanceBy(2 * DAY_MS);
    expect(app.listFired()).toEqual([
      '2027-01-08 08:00 2 reviews are overdue',
      '2027-01-09 08:00 2 reviews are overdue',
    ]);
  });

  test('is cancelled once nothing will be overdue', async () => {
    const item = createMemoryItem({ stage: 7 });
    const app = await launchTestApp({ memoryItems: [item] });
    await app.dispatch(recordReview(item.id, item.nextDueAt, 'reviewed'));
    expect(await app.listPending()).toEqual([]);
  });

  test('waits for the end of quiet hours', async () => {
    const quietHours = { startMinute: 23 * 60, endMinute: 10 * 60 };
    const app = await launchTestApp({
      memoryItems: OVERDUE_ITEMS,
      settings: { ...DEFAULT_SETTINGS, quietHours },
    });
    expect((await app.listPending())[0]).toBe(
      '2027-01-07 10:00 2 reviews are overdue',
    );
  });

  test('says that it is the last on the seventh day of an untouched iPhone', async () => {
    const app = await launchTestApp({ memoryItems: OVERDUE_ITEMS });
    await closeApp(app);
    await app.advanceBy(14 * DAY_MS);
    expect(app.phone.scheduler.fired.at(-1)).toMatchObject({
      fireAt: parseLocalTime('2027-01-14 08:00'),
      body: 'This is the last morning notice until you open Cungui.',
    });
  });
});

describe('a countdown', () => {
  const listPendingFor = async fields =>
    (
      await launchTestApp({ countdowns: [createCountdown(fields)] })
    ).listPending();

  test('sends nothing by default', async () => {
    expect(await listPendingFor({})).toEqual([]);
  });

  test('sends a notice at 09:00 on each chosen day', async () => {
    const app = await launchTestApp({
      countdowns: [createCountdown({ noticeDays: [0, 1, 7] })],
    });
    await app.advanceBy(30 * DAY_MS);
    expect(app.phone.scheduler.fired).toMatchObject([
      { fireAt: parseLocalTime('2027-01-10 09:00'), body: '7 days to go' },
      { fireAt: parseLocalTime('2027-01-16 09:00'), body: 'It is tomorrow' },
      { fireAt: parseLocalTime('2027-01-17 09:00'), body: 'It is today' },
    ]);
  });

  test('omits a notice day that has passed', async () => {
    expect(
      await listPendingFor({ targetDate: '2027-01-07', noticeDays: [0, 3] }),
    ).toEqual(['2027-01-07 09:00 Exam']);
  });

  test('on 29 February is announced on the 28th in common years', async () => {
    const pending = await listPendingFor({
      targetDate: '2024-02-29',
      repeatYearly: true,
      noticeDays: [0],
    });
    expect(pending.slice(0, 2)).toEqual([
      '2027-02-28 09:00 Exam',
      '2028-02-29 09:00 Exam',
    ]);
  });

  test('on a lunar date follows the lunar calendar', async () => {
    const pending = await listPendingFor({
      targetDate: '2000-01-20',
      repeatYearly: true,
      calendar: 'lunar',
      noticeDays: [0],
    });
    expect(pending[0]).toBe('2027-01-21 09:00 Exam');
  });

  test('gives its linked items one more review on its eve', async () => {
    const app = await launchTestApp({
      countdowns: [createCountdown()],
      memoryItems: [createMemoryItem({ countdownId: 'countdown' })],
    });
    expect(await app.listPending()).toContain(
      '2027-01-16 20:00 One more review before Exam',
    );
  });
});

describe('holiday notices from 2026-09-26', () => {
  const listPendingWith = async changes => {
    const app = await launchTestApp(
      { settings: { ...DEFAULT_SETTINGS, ...changes } },
      { stoppedAt: parseLocalTime('2026-09-26 08:00') },
    );
    return app.listPending();
  };

  test('are off by default', async () => {
    expect(await listPendingWith({})).toEqual([]);
  });

  test('announce a make-up workday on the evening before', async () => {
    expect((await listPendingWith({ makeUpDayNoticeOn: true }))[0]).toBe(
      '2026-10-09 20:00 Tomorrow is a make-up workday',
    );
  });

  test('announce the first and last toll-free day a day ahead', async () => {
    expect(
      (await listPendingWith({ tollFreeNoticeOn: true })).slice(0, 2),
    ).toEqual([
      '2026-09-30 09:00 Expressways are toll-free from tomorrow',
      '2026-10-06 09:00 Toll-free travel ends tomorrow',
    ]);
  });
});
