import { existsSync, readFileSync } from 'node:fs';
import { LABELS, loadScheduler, NOW } from '../support/loadScheduler';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const ALARM_TYPES = { inexactWhileIdle: 1, exactWhileIdle: 3, alarmClock: 4 };
const CANCEL_TYPES = { displayed: 1, trigger: 2 };
const IMPORTANCE = { low: 2, high: 4 };
const LIGHTS_ONLY = [4];
const EXACT_ALARMS_OFF = { authorizationStatus: 1, android: { alarm: 0 } };

const COUNTDOWN = {
  endsAt: NOW + 90_000,
  title: 'Work <1/2>',
  body: 'Thesis',
  link: 'tools/special',
};

describe('alarm types', () => {
  it.each([
    [false, ALARM_TYPES.exactWhileIdle],
    [true, ALARM_TYPES.alarmClock],
  ])('maps needsAlarmClock=%s to type %i', async (needsAlarmClock, type) => {
    const { scheduleReminder } = await loadScheduler('android');
    const { trigger } = await scheduleReminder({ needsAlarmClock });
    expect(trigger.alarmManager).toEqual({ type });
  });

  it('is inexact when exact alarms were never allowed', async () => {
    const { scheduleReminder, nativeModule } = await loadScheduler('android');
    nativeModule.getNotificationSettings.mockResolvedValue(EXACT_ALARMS_OFF);
    const { trigger } = await scheduleReminder({ needsAlarmClock: true });
    expect(trigger.alarmManager.type).toBe(ALARM_TYPES.inexactWhileIdle);
  });

  it('is inexact in the first refill after the permission is revoked', async () => {
    const { scheduler, scheduleReminder, nativeModule } =
      await loadScheduler('android');
    await scheduleReminder();
    nativeModule.getNotificationSettings.mockResolvedValue(EXACT_ALARMS_OFF);
    await scheduler.getDeliverySettings();
    const { trigger } = await scheduleReminder();
    expect(trigger.alarmManager.type).toBe(ALARM_TYPES.inexactWhileIdle);
  });

  it('discards the cached permission when reading the settings fails', async () => {
    const { scheduler, scheduleReminder, nativeModule } =
      await loadScheduler('android');
    await scheduleReminder();
    nativeModule.getNotificationSettings.mockResolvedValue(EXACT_ALARMS_OFF);
    nativeModule.isChannelBlocked.mockRejectedValue(new Error('Binder died'));
    await expect(scheduler.getDeliverySettings()).rejects.toThrow();
    const { trigger } = await scheduleReminder();
    expect(trigger.alarmManager.type).toBe(ALARM_TYPES.inexactWhileIdle);
  });

  it('reads the permission once per refill', async () => {
    const { scheduler, scheduleReminder, nativeModule } =
      await loadScheduler('android');
    await scheduler.getDeliverySettings();
    await scheduleReminder({ id: 'first' });
    await scheduleReminder({ id: 'second' });
    expect(nativeModule.getNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  it.each([
    ['sound', 'default', true, IMPORTANCE.high],
    ['vibrate', undefined, true, IMPORTANCE.high],
    ['quiet', undefined, false, IMPORTANCE.low],
  ] as const)(
    'posts style %s to a channel with sound=%s and vibration=%s',
    async (alertStyle, sound, vibration, importance) => {
      const { scheduleReminder, nativeModule } = await loadScheduler('android');
      const { notification } = await scheduleReminder({ alertStyle });
      const channel = nativeModule.createChannels.mock.calls[0][0].find(
        ({ id }) => id === notification.android.channelId,
      );
      const name = LABELS.channels[alertStyle];
      expect(channel).toMatchObject({ name, vibration, importance });
      expect(channel.sound).toBe(sound);
    },
  );

  it('keeps a quiet reminder silent on Android 7', async () => {
    const { scheduleReminder } = await loadScheduler('android', 24);
    const { notification } = await scheduleReminder({ alertStyle: 'quiet' });
    expect(notification.android.defaults).toEqual(LIGHTS_ONLY);
  });

  it('escapes HTML in the title, the body and the expanded text', async () => {
    const { scheduleReminder } = await loadScheduler('android');
    const { notification } = await scheduleReminder({
      title: '<b>R&D</b>',
      body: 'x<3\ny>4',
    });
    expect(notification).toMatchObject({
      title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
      body: 'x&lt;3<br>y&gt;4',
      android: { style: { text: 'x&lt;3<br>y&gt;4' } },
    });
  });

  it('opens the app on a tap', async () => {
    const { scheduleReminder } = await loadScheduler('android');
    const { notification } = await scheduleReminder();
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('adds buttons that do not open the app', async () => {
    const { scheduleReminder } = await loadScheduler('android');
    const { notification } = await scheduleReminder();
    expect(notification.android.actions).toEqual([
      { title: '完成', pressAction: { id: 'done' } },
      { title: '稍后', pressAction: { id: 'snooze' } },
    ]);
  });

  it('uses a small icon that exists and is kept from shrinking', async () => {
    const { scheduleReminder } = await loadScheduler('android');
    const { smallIcon } = (await scheduleReminder()).notification.android;
    const iconPath = `${RESOURCE_DIRECTORY}/drawable-xxhdpi/${smallIcon}.png`;
    const keepRulesPath = `${RESOURCE_DIRECTORY}/raw/app_cungui_keep.xml`;
    expect(existsSync(iconPath)).toBe(true);
    expect(readFileSync(keepRulesPath, 'utf8')).toContain(
      `tools:keep="@drawable/${smallIcon}"`,
    );
  });

  it('cancels the trigger only', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    await scheduler.cancel('rent');
    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['rent'], CANCEL_TYPES.trigger, null],
    ]);
  });
});

describe('live countdown', () => {
  it('counts down and times out at the end of the phase', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    await scheduler.setLiveCountdown(COUNTDOWN);
    expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Work &lt;1/2&gt;',
      data: { link: 'tools/special' },
      android: {
        asForegroundService: false,
        chronometerDirection: 'down',
        ongoing: true,
        showChronometer: true,
        timeoutAfter: 90_000,
        timestamp: COUNTDOWN.endsAt,
      },
    });
  });

  it.each([
    ['null', null],
    ['a phase that has ended', { ...COUNTDOWN, endsAt: NOW }],
  ])('is removed by %s', async (_, countdown) => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    await scheduler.setLiveCountdown(COUNTDOWN);
    await scheduler.setLiveCountdown(countdown);
    const [[{ id }]] = nativeModule.displayNotification.mock.calls;
    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [[id], CANCEL_TYPES.displayed, undefined],
    ]);
  });
});

describe('system settings', () => {
  it('reports every switch that affects delivery', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    nativeModule.getNotificationSettings.mockResolvedValue(EXACT_ALARMS_OFF);
    nativeModule.isChannelBlocked.mockImplementation(
      async id => id === 'reminders-vibrate',
    );
    expect(await scheduler.getDeliverySettings()).toEqual({
      blockedAlertStyles: ['vibrate'],
      exactAlarmsAllowed: false,
      batteryOptimizationOn: true,
      manufacturer: 'xiaomi',
    });
  });

  it('reports no exact-alarm switch before Android 12', async () => {
    const { scheduler } = await loadScheduler('android', 30);
    const settings = await scheduler.getDeliverySettings();
    expect(settings.exactAlarmsAllowed).toBeNull();
  });

  it.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['batteryOptimization', 'openBatteryOptimizationSettings'],
    ['autostart', 'openPowerManagerSettings'],
  ] as const)('opens the %s page', async (page, methodName) => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    nativeModule.getPowerManagerInfo.mockResolvedValue({ activity: 'Start' });
    await scheduler.openSettings(page);
    expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
  });

  it("opens the app's page when no autostart page is known", async () => {
    const { scheduler, reactNative } = await loadScheduler('android');
    await scheduler.openSettings('autostart');
    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
