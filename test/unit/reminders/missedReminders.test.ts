import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { dismissMissedReminders } from '../../../src/redux/thunks/reminderControls';
import {
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import {
  closeApp,
  createFiveMinuteTask,
  createTaskAt,
  findRequest,
  listMissed,
} from '../../support/reminderHelpers';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

const RENT = createOneOffTask();

const launchOnAndroid = data => launchTestApp(data, { os: 'android' });

const forceStopUntil = async (app: TestApp, localTime: string) => {
  await closeApp(app);
  app.phone.scheduler.dropAlarms();
  await app.advanceTo(localTime);
};

describe('the next opening', () => {
  test('shows a reminder whose alarm was dead', async () => {
    const app = await launchOnAndroid({ tasks: [RENT] });
    await forceStopUntil(app, '2027-01-08 08:00');
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('shows a dead alarm that was too close to its time to re-arm', async () => {
    const app = await launchOnAndroid({ tasks: [RENT] });
    await forceStopUntil(app, '2027-01-07 14:59:59');
    await app.openApp();
    await app.advanceTo('2027-01-07 15:01');
    expect(listMissed(app)).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('shows a repeat that ran out of slots, but not the one-off that a digest delivered', async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask(), RENT] });
    await closeApp(app);
    await app.advanceBy(DAY_MS);
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 13:05 Stretch']);
  });

  test('shows what ran out of slots after a crash in the foreground', async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask()] });
    await app.advanceBy(MINUTE_MS);
    app.killProcess();
    await app.advanceBy(DAY_MS);
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 13:05 Stretch']);
  });

  test('shows nothing when every reminder arrived', async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask()] });
    await closeApp(app);
    await app.advanceBy(4 * HOUR_MS);
    await app.openApp();
    expect(listMissed(app)).toEqual([]);
  });

  test('shows nothing when full storage kept the coverage from being stored', async () => {
    const app = await launchOnAndroid({ tasks: [createFiveMinuteTask()] });
    await closeApp(app);
    app.storage.capacity = 0;
    await app.advanceBy(6 * HOUR_MS);
    await app.restartApp();
    expect(listMissed(app)).toEqual([]);
  });

  test('shows a task although more than 100 later reviews were missed', async () => {
    const memoryItems = Array.from({ length: 150 }, (_, index) =>
      createMemoryItem({
        id: `item-${index}`,
        title: `Item ${index}`,
        startAt: parseLocalTime('2027-01-07 16:00') + index * MINUTE_MS,
      }),
    );
    const app = await launchOnAndroid({ tasks: [RENT], memoryItems });
    await forceStopUntil(app, '2027-01-08 07:00');
    await app.openApp();
    expect(listMissed(app)).toHaveLength(100);
    expect(listMissed(app)).toContain('2027-01-07 15:00 Rent');
  });
});

describe('a missed reminder', () => {
  test('is still shown when the process died while cancelling its alarm', async () => {
    const app = await launchOnAndroid({ tasks: [RENT] });
    await forceStopUntil(app, '2027-01-08 08:00');
    app.phone.scheduler.shouldRejectCancel = () => {
      app.killProcess();
      return false;
    };
    await app.openApp();
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('is not shown again once dismissed', async () => {
    const app = await launchOnAndroid({ tasks: [createFiveMinuteTask()] });
    await forceStopUntil(app, '2027-01-07 08:32');
    await app.openApp();
    await app.dispatch(dismissMissedReminders());
    await app.restartApp();
    expect(listMissed(app)).toEqual([]);
  });

  test('is withdrawn when it arrives after all', async () => {
    const app = await launchOnAndroid({ tasks: [RENT] });
    await forceStopUntil(app, '2027-01-07 15:10');
    await app.openApp();
    app.phone.scheduler.restoreAlarms();
    await app.advanceBy(MINUTE_MS);
    expect(listMissed(app)).toEqual([]);
  });

  test('stays listed when a later occurrence arrives late', async () => {
    const app = await launchOnAndroid({ tasks: [createRepeatTask()] });
    await forceStopUntil(app, '2027-01-07 10:30');
    app.phone.scheduler.getDeliveryDelayMs = () => 10 * MINUTE_MS;
    await app.openApp();
    await app.advanceTo('2027-01-07 11:05');
    await app.advanceTo('2027-01-07 11:15');
    expect(listMissed(app)).toEqual(['2027-01-07 09:00 Water']);
  });

  test('is shown although an earlier one was dismissed while the clock was ahead', async () => {
    const later = createTaskAt('2027-02-01 09:00', 'Later');
    const app = await launchOnAndroid({ tasks: [RENT, later] });
    await forceStopUntil(app, '2027-02-06 08:00');
    await app.openApp();
    await app.dispatch(dismissMissedReminders());
    app.phone.clock.adjustBy(-30 * DAY_MS);
    await app.restartApp();
    await forceStopUntil(app, '2027-01-08 08:00');
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 15:00 Rent']);
  });
});

describe('a refill in the background', () => {
  const EXPECTED_NOTIFICATIONS = [
    { title: 'Call' },
    { title: '1 reminder did not arrive on time', body: 'Rent' },
  ];

  const rebootAfterBothWereDue = async () => {
    const app = await launchOnAndroid({
      tasks: [createTaskAt('2027-01-07 09:00', 'Call'), RENT],
    });
    await forceStopUntil(app, '2027-01-07 20:00');
    app.phone.scheduler.restoreAlarms();
    return app;
  };

  test('names a stale reminder that it cancels', async () => {
    const app = await rebootAfterBothWereDue();
    await app.advanceBy(MINUTE_MS);
    expect(app.phone.scheduler.fired).toMatchObject(EXPECTED_NOTIFICATIONS);
  });

  test('names a stale reminder once although it cannot be cancelled', async () => {
    const app = await rebootAfterBothWereDue();
    app.phone.scheduler.alarmTimes.delete(findRequest(app, 'Rent').id);
    app.phone.scheduler.shouldRejectCancel = () => true;
    await app.advanceBy(MINUTE_MS);
    expect(app.phone.scheduler.fired).toMatchObject(EXPECTED_NOTIFICATIONS);
  });
});
