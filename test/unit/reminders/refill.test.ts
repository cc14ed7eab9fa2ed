import { startSession } from '../../../src/domain/special/session';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { deleteRecord, updateRecord } from '../../../src/redux/thunks/records';
import { refillReminders } from '../../../src/redux/thunks/refill';
import { sendTransientReminder } from '../../../src/redux/thunks/reminderControls';
import { updateSettings } from '../../../src/redux/thunks/settings';
import {
  createOneOffTask,
  createRepeatTask,
  createSpecialPlan,
} from '../../support/builders';
import {
  closeApp,
  COVERAGE_NOTICE,
  createFiveMinuteTask,
  createTaskAt,
  listRequests,
  pressButton,
} from '../../support/reminderHelpers';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { createTime } from '../../support/time';

const getLastPending = async (app: TestApp) => (await app.listPending()).at(-1);

const renameTask = (id: string, title: string) =>
  updateRecord('tasks', id, task => ({ ...task, title }));

describe('an hour after the app was left', () => {
  const REFILLED_NOTICE = `2027-01-07 14:05 ${COVERAGE_NOTICE}`;

  const leaveForAnHour = async (os: 'ios' | 'android', isKilled: boolean) => {
    const app = await launchTestApp(
      { tasks: [createFiveMinuteTask()] },
      { os },
    );
    await (isKilled ? closeApp(app) : app.sendToBackground());
    await app.advanceBy(HOUR_MS);
    return app;
  };

  test('deliveries have not refilled the window on iOS', async () => {
    const app = await leaveForAnHour('ios', false);
    expect(await getLastPending(app)).toBe(
      `2027-01-07 13:05 ${COVERAGE_NOTICE}`,
    );
  });

  test('deliveries have refilled the window on Android', async () => {
    const app = await leaveForAnHour('android', true);
    expect(await getLastPending(app)).toBe(REFILLED_NOTICE);
  });

  test.each([
    ['a launch', true],
    ['a return to the foreground', false],
  ])('%s refills the window', async (_, isKilled) => {
    const app = await leaveForAnHour('ios', isKilled);
    await app.openApp();
    expect(await getLastPending(app)).toBe(REFILLED_NOTICE);
  });

  test('a notification button refills the window', async () => {
    const app = await leaveForAnHour('ios', true);
    await pressButton(app, 'done');
    expect(await getLastPending(app)).toBe(REFILLED_NOTICE);
  });
});

describe('queued refills', () => {
  test('run one at a time', async () => {
    const app = await launchTestApp();
    const pending = jest.spyOn(app.phone.scheduler, 'pending');
    pending.mockImplementationOnce(() => {
      app.store.dispatch(refillReminders());
      return new Promise(() => {});
    });
    app.store.dispatch(refillReminders());
    await new Promise(resolve => setImmediate(resolve));
    expect(pending).toHaveBeenCalledTimes(1);
  });

  test('share one pass while they wait', async () => {
    const app = await launchTestApp({ tasks: [createRepeatTask()] });
    const pending = jest.spyOn(app.phone.scheduler, 'pending');
    await Promise.all(
      Array.from({ length: 10 }, () => app.store.dispatch(refillReminders())),
    );
    expect(pending).toHaveBeenCalledTimes(1);
  });

  test('include an edit that is saved during a refill', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    jest
      .spyOn(app.phone.scheduler, 'schedule')
      .mockImplementationOnce(async () => {
        await app.store.dispatch(renameTask('one-off', 'Second'));
      });
    await app.dispatch(renameTask('one-off', 'First'));
    expect(await app.listPending()).toEqual(['2027-01-07 15:00 Second']);
  });
});

describe('one edit', () => {
  const launchWithFullWindow = () =>
    launchTestApp({
      tasks: [createFiveMinuteTask(), createTaskAt('2027-01-07 09:02', 'Call')],
    });

  test('writes only its own record', async () => {
    const app = await launchWithFullWindow();
    app.storage.writtenKeys.length = 0;
    await app.dispatch(deleteRecord('tasks', 'Call'));
    expect(app.storage.writtenKeys).toEqual(['v1:1:tasks:Call']);
  });

  test('touches only the notification that changed', async () => {
    const app = await launchWithFullWindow();
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    const cancel = jest.spyOn(app.phone.scheduler, 'cancel');
    await app.dispatch(renameTask('Call', 'Call Mum'));
    expect(schedule.mock.calls).toMatchObject([[{ title: 'Call Mum' }]]);
    expect(cancel).not.toHaveBeenCalled();
  });

  test('of an unrelated setting touches no notification', async () => {
    const app = await launchWithFullWindow();
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    await app.dispatch(updateSettings({ theme: 'dark' }));
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('a launch', () => {
  test('re-arms alarms that are listed but dead', async () => {
    const app = await launchTestApp(
      { tasks: [createOneOffTask()] },
      { os: 'android' },
    );
    app.phone.scheduler.dropAlarms();
    await app.restartApp();
    await app.advanceTo('2027-01-07 16:00');
    expect(app.listFired()).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('cancels nothing that is still planned', async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask()] });
    const cancel = jest.spyOn(app.phone.scheduler, 'cancel');
    const cancelAll = jest.spyOn(app.phone.scheduler, 'cancelAll');
    await app.restartApp();
    expect([...cancel.mock.calls, ...cancelAll.mock.calls]).toEqual([]);
  });

  test('does not replace an alarm that is about to fire', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    await app.advanceTo('2027-01-07 14:59:59');
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    await app.restartApp();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('frees half of the slots when dead alarms hold them all', async () => {
    const tasks = ['a', 'b', 'c', 'd', 'e'].map(id =>
      createFiveMinuteTask({ id }),
    );
    const app = await launchTestApp({ tasks }, { os: 'android' });
    await closeApp(app);
    app.phone.scheduler.dropAlarms();
    await app.advanceTo('2027-01-07 09:02');
    await app.openApp();
    expect(app.phone.scheduler.alarmTimes.size).toBe(31);
  });
});

test('a change of the exact-alarm permission rewrites every reminder', async () => {
  const app = await launchTestApp(
    { tasks: [createFiveMinuteTask()] },
    { os: 'android' },
  );
  const { scheduler } = app.phone;
  const schedule = jest.spyOn(scheduler, 'schedule');
  scheduler.deliverySettings = {
    ...scheduler.deliverySettings,
    exactAlarmsAllowed: false,
  };
  await app.dispatch(refillReminders());
  expect(schedule).toHaveBeenCalledTimes(61);
});

test('a test reminder arrives although the window is full', async () => {
  const app = await launchTestApp({ tasks: [createFiveMinuteTask()] });
  await app.dispatch(sendTransientReminder('test'));
  await app.advanceBy(MINUTE_MS);
  expect(app.listFired()).toEqual(['2027-01-07 08:00 Test reminder']);
});

describe('an alarm that the system delivers late', () => {
  const launchWithDelay = async (delayMs: number, data) => {
    const app = await launchTestApp(undefined, { os: 'android' });
    app.phone.scheduler.getDeliveryDelayMs = () => delayMs;
    await app.loadData(data);
    return app;
  };

  test('survives a refill after its time', async () => {
    const app = await launchWithDelay(20 * MINUTE_MS, {
      tasks: [createOneOffTask()],
    });
    await app.advanceTo('2027-01-07 15:10');
    await app.advanceTo('2027-01-07 16:00');
    expect(app.listFired()).toEqual(['2027-01-07 15:00 Rent']);
  });

  test('is cancelled when its record is deleted', async () => {
    const app = await launchWithDelay(20 * MINUTE_MS, {
      tasks: [createOneOffTask()],
    });
    await app.advanceTo('2027-01-07 15:10');
    await app.dispatch(deleteRecord('tasks', 'one-off'));
    expect(listRequests(app)).toEqual([]);
  });

  test('survives the phase change that it announces', async () => {
    const activeSession = startSession(
      createSpecialPlan(),
      'run',
      createTime().now,
    );
    const app = await launchWithDelay(900, { activeSession });
    await app.advanceTo('2027-01-07 08:25');
    await app.advanceTo('2027-01-07 08:26');
    expect(app.listFired()).toEqual(['2027-01-07 08:25 Focus']);
  });
});
