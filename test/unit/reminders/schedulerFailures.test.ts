import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { selectHasSchedulingFailed } from '../../../src/redux/slices/remindersSlice';
import { deleteRecord } from '../../../src/redux/thunks/records';
import { createOneOffTask } from '../../support/builders';
import {
  closeApp,
  COVERAGE_NOTICE,
  createFiveMinuteTask,
  createTaskAt,
  listMissed,
} from '../../support/reminderHelpers';
import { launchTestApp } from '../../support/TestApp';

const CALL = createTaskAt('2027-01-07 09:00', 'Call');
const RENT = createOneOffTask();

const launchWithRefusedCall = async () => {
  const app = await launchTestApp();
  app.phone.scheduler.shouldRejectRequest = ({ title }) => title === 'Call';
  await app.loadData({ tasks: [CALL, RENT] });
  return app;
};

test('a schedule call that fails once is repeated', async () => {
  const app = await launchTestApp();
  app.phone.scheduler.shouldRejectRequest = jest.fn().mockReturnValueOnce(true);
  await app.loadData({ tasks: [RENT] });
  expect(await app.listPending()).toEqual(['2027-01-07 15:00 Rent']);
});

describe('a reminder that the system refuses', () => {
  test('is replaced by the coverage notice and stops no other', async () => {
    const app = await launchWithRefusedCall();
    expect(await app.listPending()).toEqual([
      `2027-01-07 09:00 ${COVERAGE_NOTICE}`,
      '2027-01-07 15:00 Rent',
    ]);
  });

  test('raises the scheduling banner', async () => {
    const app = await launchWithRefusedCall();
    expect(selectHasSchedulingFailed(app.getState())).toBe(true);
  });

  test('is scheduled by the next refill that succeeds', async () => {
    const app = await launchWithRefusedCall();
    app.phone.scheduler.shouldRejectRequest = () => false;
    await app.advanceBy(MINUTE_MS);
    expect(await app.listPending()).toEqual([
      '2027-01-07 09:00 Call',
      '2027-01-07 15:00 Rent',
    ]);
    expect(selectHasSchedulingFailed(app.getState())).toBe(false);
  });

  test('is shown as missed after a crash', async () => {
    const app = await launchWithRefusedCall();
    app.killProcess();
    await app.advanceBy(DAY_MS);
    await app.openApp();
    expect(listMissed(app)).toEqual(['2027-01-07 09:00 Call']);
  });
});

describe('a launch in which every schedule call fails', () => {
  const relaunchDuringOutage = async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask(), RENT] });
    await closeApp(app);
    await app.advanceBy(3 * HOUR_MS);
    app.phone.scheduler.shouldRejectRequest = () => true;
    await app.openApp();
    await closeApp(app);
    await app.advanceBy(DAY_MS);
    return app;
  };

  test('keeps the previous coverage notice', async () => {
    const app = await relaunchDuringOutage();
    expect(app.listFired()).toContain(`2027-01-07 13:05 ${COVERAGE_NOTICE}`);
  });

  test('keeps the digest of a reminder that has entered the window', async () => {
    const app = await relaunchDuringOutage();
    expect(app.listFired()).toContain('2027-01-07 15:00 Rent');
  });

  test('does not report the reminders that kept their alarms', async () => {
    const app = await relaunchDuringOutage();
    await app.openApp();
    expect(listMissed(app)).toEqual([expect.stringContaining('Stretch')]);
  });
});

describe('a cancel call that fails', () => {
  test('stops no new reminder', async () => {
    const app = await launchTestApp({ tasks: [CALL] });
    app.phone.scheduler.shouldRejectCancel = () => true;
    await app.loadData({ tasks: [RENT] });
    expect(await app.listPending()).toContain('2027-01-07 15:00 Rent');
  });

  test('raises the scheduling banner', async () => {
    const app = await launchTestApp({ tasks: [CALL] });
    app.phone.scheduler.shouldRejectCancel = () => true;
    await app.dispatch(deleteRecord('tasks', 'Call'));
    expect(selectHasSchedulingFailed(app.getState())).toBe(true);
  });

  test('is repeated by the next refill', async () => {
    const app = await launchTestApp({ tasks: [CALL] });
    app.phone.scheduler.shouldRejectCancel = () => true;
    await app.dispatch(deleteRecord('tasks', 'Call'));
    app.phone.scheduler.shouldRejectCancel = () => false;
    await app.advanceBy(MINUTE_MS);
    expect(await app.listPending()).toEqual([]);
  });

  test('leads to no request over the cap', async () => {
    const app = await launchTestApp({ tasks: [createFiveMinuteTask()] });
    app.phone.scheduler.shouldRejectCancel = () => true;
    await app.loadData({ tasks: [createFiveMinuteTask({ id: 'other' })] });
    expect(app.phone.scheduler.overCapRequestCount).toBe(0);
  });
});

test.each([
  'permission',
  'getDeliverySettings',
  'configure',
  'setLiveCountdown',
] as const)('a failing %s call stops no reminder', async method => {
  const app = await launchTestApp();
  jest
    .spyOn(app.phone.scheduler, method)
    .mockRejectedValue(new Error('Injected failure'));
  await app.restartApp();
  await app.loadData({ tasks: [RENT] });
  expect(await app.listPending()).toEqual(['2027-01-07 15:00 Rent']);
});

test('a failing pending call raises the scheduling banner', async () => {
  const app = await launchTestApp();
  jest
    .spyOn(app.phone.scheduler, 'pending')
    .mockRejectedValue(new Error('Injected failure'));
  await app.loadData({ tasks: [RENT] });
  expect(selectHasSchedulingFailed(app.getState())).toBe(true);
});
