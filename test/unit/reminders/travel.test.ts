import { createTimeZone } from '../../../src/domain/time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import {
  createDailyTask,
  findRequest,
  listMissed,
  listRequests,
} from '../../support/reminderHelpers';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { formatLocalTime, parseLocalTime } from '../../support/time';

const LONDON = createTimeZone('Europe/London');
const BERLIN = createTimeZone('Europe/Berlin');

const travelTo = async (app: TestApp, zoneId: string) => {
  await app.sendToBackground();
  app.phone.clock.timeZoneId = zoneId;
  await app.openApp();
};

describe('after travel from Shanghai to London in winter', () => {
  test.each([
    ['a daily 09:00 stays 09:00', 'Vitamin', '2027-01-07 09:00'],
    ['a 15:00 one-off is at 07:00', 'Rent', '2027-01-07 07:00'],
    ['a two-hour repeat keeps its instant', 'Water', '2027-01-07 01:00'],
    ['a review keeps its instant', 'Vocab list 3', '2027-01-07 00:30'],
  ])('%s', async (_, title, expected) => {
    const app = await launchTestApp({
      tasks: [createDailyTask(), createOneOffTask(), createRepeatTask()],
      memoryItems: [createMemoryItem()],
    });
    await travelTo(app, LONDON.id);
    expect(formatLocalTime(findRequest(app, title).fireAt, LONDON)).toBe(
      expected,
    );
  });

  test('an unchanged reminder is rewritten, because iOS stores local date fields', async () => {
    const app = await launchTestApp({
      tasks: [createOneOffTask({ note: 'By transfer' })],
    });
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    app.phone.clock.timeZoneId = LONDON.id;
    await app.advanceBy(MINUTE_MS);
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

describe('travel from Shanghai at 08:00 to Sydney at 11:00', () => {
  test('shows the daily 09:00 that it skips as missed', async () => {
    const app = await launchTestApp({ tasks: [createDailyTask()] });
    await travelTo(app, 'Australia/Sydney');
    expect(listMissed(app)).toEqual(['2027-01-07 06:00 Vitamin']);
  });

  test('shows no elapsed-time repeat as missed', async () => {
    const startAt = parseLocalTime('2027-01-01 09:00');
    const app = await launchTestApp({
      tasks: [createRepeatTask({ intervalValue: 1, startAt })],
    });
    await travelTo(app, 'Australia/Sydney');
    expect(listMissed(app)).toEqual([]);
  });
});

describe('a daily 02:30 in Berlin', () => {
  const listFiredAround = async (firstDate: string, startOffsetMin: number) => {
    const startAt = parseLocalTime(`${firstDate} 02:30`, BERLIN);
    const app = await launchTestApp(
      { tasks: [createDailyTask({ startAt, startOffsetMin })] },
      { os: 'android', timeZoneId: BERLIN.id, stoppedAt: startAt - HOUR_MS },
    );
    await app.advanceBy(2.5 * DAY_MS);
    return app.phone.scheduler.fired.map(({ fireAt }) =>
      formatLocalTime(fireAt, BERLIN),
    );
  };

  test('fires once at 03:30 on the day that skips it', async () => {
    expect(await listFiredAround('2027-03-27', 60)).toEqual([
      '2027-03-27 02:30',
      '2027-03-28 03:30',
      '2027-03-29 02:30',
    ]);
  });

  test('fires once on the day that repeats it', async () => {
    expect(await listFiredAround('2027-10-30', 120)).toEqual([
      '2027-10-30 02:30',
      '2027-10-31 02:30',
      '2027-11-01 02:30',
    ]);
  });
});

test('a reminder that a wrong clock skipped is scheduled again once the clock is right', async () => {
  const app = await launchTestApp({ tasks: [createOneOffTask()] });
  app.phone.clock.adjustBy(DAY_MS);
  await app.restartApp();
  app.phone.clock.adjustBy(-DAY_MS);
  await app.advanceBy(MINUTE_MS);
  expect(await app.listPending()).toEqual(['2027-01-07 15:00 Rent']);
  expect(listMissed(app)).toEqual([]);
});

test('a clock that jumps ahead with the app open is noticed within a minute', async () => {
  const app = await launchTestApp({ tasks: [createRepeatTask()] });
  app.phone.scheduler.dropAlarms();
  app.phone.clock.adjustBy(30 * DAY_MS);
  await app.advanceBy(MINUTE_MS);
  expect(formatLocalTime(listRequests(app)[0].fireAt)).toBe('2027-02-06 09:00');
});
