import fc from 'fast-check';
import { PLATFORM_NAMES } from '../support/loadReactNative';
import { loadScheduler, NOW, REQUEST } from '../support/loadScheduler';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'a 药<>&"\n😀', '<br>', '&amp;', '&lt;', '$&'),
});

const requestArbitrary = fc.record({
  fireAt: fc.integer({ min: NOW + 1, max: NOW + 1e10 }),
  title: textArbitrary,
  body: textArbitrary,
  alertStyle: fc.constantFrom('sound', 'vibrate', 'quiet'),
  needsAlarmClock: fc.boolean(),
  actionCategory: fc.constantFrom('task', 'review', null),
  actionTarget: textArbitrary,
});

describe.each(PLATFORM_NAMES)('Notifee scheduler on %s', os => {
  it("passes Notifee's validators and lists any request unchanged", async () => {
    const { scheduler, scheduleReminder } = await loadScheduler(os);
    await fc.assert(
      fc.asyncProperty(requestArbitrary, async request => {
        await scheduleReminder(request);
        const { fireAt, title, body } = request;
        expect(await scheduler.pending()).toEqual([
          { id: REQUEST.id, fireAt, title, body },
        ]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it("rejects an empty id with the validator's message", async () => {
    const { scheduleReminder } = await loadScheduler(os);
    await expect(scheduleReminder({ id: '' })).rejects.toThrow(
      'invalid notification ID',
    );
  });

  it('rounds the time up to a whole second', async () => {
    const { scheduleReminder } = await loadScheduler(os);
    const { trigger } = await scheduleReminder({ fireAt: NOW + 60_001 });
    expect(trigger.timestamp).toBe(NOW + 61_000);
  });

  it('keeps two seconds of lead', async () => {
    const { scheduleReminder } = await loadScheduler(os);
    const { trigger } = await scheduleReminder({ fireAt: NOW + 1 });
    expect(trigger.timestamp).toBe(NOW + 2000);
  });

  it('rejects a time that has passed since the previous call', async () => {
    const { scheduleReminder } = await loadScheduler(os);
    await scheduleReminder();
    jest.setSystemTime(REQUEST.fireAt);
    await expect(scheduleReminder()).rejects.toThrow('must be after now');
  });

  it('removes pending and displayed notifications on cancelAll', async () => {
    const { scheduler, nativeModule } = await loadScheduler(os);
    await scheduler.cancelAll();
    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('maps status %i to %s', async (authorizationStatus, expected) => {
    const { scheduler, nativeModule } = await loadScheduler(os);
    const settings = { authorizationStatus };
    nativeModule.getNotificationSettings.mockResolvedValue(settings);
    nativeModule.requestPermission.mockResolvedValue(settings);
    expect(await scheduler.permission()).toBe(expected);
    expect(await scheduler.requestPermission()).toBe(expected);
  });
});
