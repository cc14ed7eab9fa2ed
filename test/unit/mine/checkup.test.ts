import { findPhoneMaker } from '../../../src/domain/settings/phoneMaker';
import {
  selectCheckupItems,
  selectScheduleStatus,
} from '../../../src/redux/selectors/checkup';
import { sendTestReminder } from '../../../src/redux/thunks/testReminder';
import { createOneOffTask, createRepeatTask } from '../../support/builders';
import { launchTestApp, TestApp } from '../../support/TestApp';

describe('the items', () => {
  test('on iOS only the permission is readable', async () => {
    const app = await launchTestApp();

    expect(selectCheckupItems(app.getState())).toEqual([
      { name: 'permission', hasProblem: false },
    ]);
  });

  test('on Android follow the system on return to the foreground', async () => {
    const app = await launchTestApp(undefined, { os: 'android' });
    await app.sendToBackground();
    app.phone.scheduler.deliverySettings = {
      blockedAlertStyles: ['quiet'],
      exactAlarmsAllowed: false,
      batteryOptimizationOn: false,
      manufacturer: 'vivo',
    };

    await app.openApp();

    expect(selectCheckupItems(app.getState())).toEqual([
      { name: 'permission', hasProblem: false },
      { name: 'channels', hasProblem: true },
      { name: 'exactAlarms', hasProblem: true },
      { name: 'batteryOptimization', hasProblem: false },
    ]);
  });
});

describe('the schedule status', () => {
  test.each([
    ['empty', []],
    ['complete', [createOneOffTask()]],
    ['partial', [createRepeatTask()]],
  ])('is %s for matching tasks', async (expected, tasks) => {
    const app = await launchTestApp({ tasks });

    expect(selectScheduleStatus(app.getState())).toBe(expected);
  });

  test('is blocked without the permission', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    app.phone.scheduler.permissionStatus = 'denied';

    await app.restartApp();

    expect(selectScheduleStatus(app.getState())).toBe('blocked');
  });

  test('is failed when the system refuses a reminder', async () => {
    const app = await launchTestApp();
    app.phone.scheduler.shouldRejectRequest = () => true;

    await app.loadData({ tasks: [createOneOffTask()] });

    expect(selectScheduleStatus(app.getState())).toBe('failed');
  });
});

describe('the test reminder', () => {
  test('fires after 5 seconds although every slot was in use', async () => {
    const app = await launchTestApp({ tasks: [createRepeatTask()] });

    expect(await app.dispatch(sendTestReminder())).toBe('scheduled');
    await app.sendToBackground();
    await app.advanceBy(5000);

    expect(app.listFired()).toEqual(['2027-01-07 08:00 Test reminder']);
  });

  test.each([
    ['granted', 'scheduled'],
    ['denied', 'blocked'],
  ] as const)(
    'asks for permission first: %s gives %s',
    async (answer, expected) => {
      const app = new TestApp();
      app.phone.scheduler.permissionStatus = 'undetermined';
      app.phone.scheduler.promptAnswer = answer;
      await app.openApp();

      expect(await app.dispatch(sendTestReminder())).toBe(expected);
    },
  );

  test('reports a refusal by the system', async () => {
    const app = await launchTestApp();
    app.phone.scheduler.shouldRejectRequest = () => true;

    expect(await app.dispatch(sendTestReminder())).toBe('failed');
  });
});

test.each([
  ['honor', 'honor'],
  ['realme', 'oppo'],
  ['google', 'other'],
  [null, 'other'],
])('manufacturer %s gets the autostart steps of %s', (name, expected) => {
  expect(findPhoneMaker(name)).toBe(expected);
});
