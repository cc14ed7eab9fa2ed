import { loadScheduler, NOW } from '../support/loadScheduler';

describe('Notifee scheduler on iOS', () => {
  it('registers all categories in one call', async () => {
    const { nativeModule } = await loadScheduler('ios');
    const { calls } = nativeModule.setNotificationCategories.mock;
    expect(calls).toHaveLength(1);
    expect(calls[0][0]).toMatchObject([
      {
        id: 'task',
        actions: [
          { id: 'done', title: '完成' },
          { id: 'snooze', title: '稍后' },
        ],
      },
      { id: 'review', actions: [{ id: 'reviewed' }, { id: 'forgot' }] },
    ]);
  });

  it('names the category of a reminder with buttons', async () => {
    const { scheduleReminder } = await loadScheduler('ios');
    const entry = await scheduleReminder({ actionCategory: 'review' });
    expect(entry.notification.ios.categoryId).toBe('review');
  });

  it.each([
    ['sound', 'default'],
    ['vibrate', undefined],
    ['quiet', undefined],
  ] as const)('gives style %s the sound %s', async (alertStyle, expected) => {
    const { scheduleReminder } = await loadScheduler('ios');
    const { notification } = await scheduleReminder({ alertStyle });
    expect(notification.ios.sound).toBe(expected);
  });

  it.each([
    [{ actionCategory: 'task' }, 'timeSensitive'],
    [{ actionCategory: null, needsAlarmClock: true }, 'timeSensitive'],
    [{ actionCategory: 'review' }, 'active'],
    [{ alertStyle: 'quiet', needsAlarmClock: true }, 'passive'],
  ] as const)('gives %j the level %s', async (overrides, expected) => {
    const { scheduleReminder } = await loadScheduler('ios');
    const { notification } = await scheduleReminder(overrides);
    expect(notification.ios.interruptionLevel).toBe(expected);
  });

  it('does not escape HTML', async () => {
    const { scheduleReminder } = await loadScheduler('ios');
    const { notification } = await scheduleReminder({ title: 'a<b & c' });
    expect(notification.title).toBe('a<b & c');
  });

  it('cancels the trigger only', async () => {
    const { scheduler, nativeModule } = await loadScheduler('ios');
    await scheduler.cancel('rent');
    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('rent');
  });

  it('reports no Android delivery settings', async () => {
    const { scheduler } = await loadScheduler('ios');
    expect(await scheduler.getDeliverySettings()).toEqual({
      blockedAlertStyles: null,
      exactAlarmsAllowed: null,
      batteryOptimizationOn: null,
      manufacturer: null,
    });
  });

  it("opens the app's settings page", async () => {
    const { scheduler, reactNative } = await loadScheduler('ios');
    await scheduler.openSettings('notifications');
    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows no live countdown', async () => {
    const { scheduler, nativeModule } = await loadScheduler('ios');
    await scheduler.setLiveCountdown({
      endsAt: NOW + 60_000,
      title: 'Work',
      body: '1/2',
      link: 'tools/special',
    });
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});
