import {
  selectAreRemindersOff,
  selectMayBeLate,
  selectNeedsPermissionPrompt,
} from '../../../src/redux/slices/remindersSlice';
import { requestNotificationPermission } from '../../../src/redux/thunks/reminderControls';
import { saveTask } from '../../../src/redux/thunks/tasks';
import {
  createFilledTaskDraft,
  createOneOffTask,
} from '../../support/builders';
import { launchTestApp, TestApp } from '../../support/TestApp';
import { parseWallTime } from '../../support/time';

const DRAFT = createFilledTaskDraft({
  start: parseWallTime('2027-01-07 15:00'),
});

const launchUnasked = async (os: 'ios' | 'android') => {
  const app = new TestApp({ os });
  app.phone.scheduler.permissionStatus =
    os === 'ios' ? 'undetermined' : 'denied';
  app.phone.scheduler.promptAnswer = 'denied';
  await app.openApp();
  return app;
};

const changeInSystemSettings = async (app: TestApp, changes) => {
  await app.sendToBackground();
  Object.assign(app.phone.scheduler, changes);
  await app.openApp();
};

describe.each(['ios', 'android'] as const)(
  'notification permission on %s',
  os => {
    const launchAndRefuse = async () => {
      const app = await launchUnasked(os);
      await app.dispatch(saveTask(DRAFT));
      await app.dispatch(requestNotificationPermission());
      return app;
    };

    test('is not asked for at launch', async () => {
      const app = await launchUnasked(os);
      expect(selectNeedsPermissionPrompt(app.getState())).toBe(false);
    });

    test('is explained at the first save, without the banner', async () => {
      const app = await launchUnasked(os);
      await app.dispatch(saveTask(DRAFT));
      expect(selectNeedsPermissionPrompt(app.getState())).toBe(true);
      expect(selectAreRemindersOff(app.getState())).toBe(false);
    });

    test('once refused shows the banner and no second prompt', async () => {
      const app = await launchAndRefuse();
      await app.restartApp();
      expect(selectAreRemindersOff(app.getState())).toBe(true);
      expect(selectNeedsPermissionPrompt(app.getState())).toBe(false);
    });

    test('is rechecked on return to the foreground', async () => {
      const app = await launchAndRefuse();
      await changeInSystemSettings(app, { permissionStatus: 'granted' });
      expect(selectAreRemindersOff(app.getState())).toBe(false);
    });
  },
);

test('a permission that is revoked later shows the banner', async () => {
  const app = await launchTestApp({ tasks: [createOneOffTask()] });
  await changeInSystemSettings(app, { permissionStatus: 'denied' });
  expect(selectAreRemindersOff(app.getState())).toBe(true);
});

describe('on Android', () => {
  const launchWithDeliverySettings = async changes => {
    const app = await launchTestApp(
      { tasks: [createOneOffTask()] },
      { os: 'android' },
    );
    const deliverySettings = {
      ...app.phone.scheduler.deliverySettings,
      ...changes,
    };
    await changeInSystemSettings(app, { deliverySettings });
    return app;
  };

  test.each([
    ['sound', true],
    ['vibrate', false],
  ])(
    'blocking the %s channel with sound on turns reminders off: %s',
    async (style, expected) => {
      const app = await launchWithDeliverySettings({
        blockedAlertStyles: [style],
      });
      expect(selectAreRemindersOff(app.getState())).toBe(expected);
    },
  );

  test('refusing exact alarms warns that reminders may be late', async () => {
    const app = await launchWithDeliverySettings({ exactAlarmsAllowed: false });
    expect(selectMayBeLate(app.getState())).toBe(true);
  });
});
