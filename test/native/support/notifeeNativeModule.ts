const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const ANDROID_HEADLESS_TASK = FOREGROUND_EVENT;

export const EVENT_TYPES = {
  dismissed: 0,
  press: 1,
  actionPress: 2,
  delivered: 3,
  triggerCreated: 7,
};

const mockAsync = (result?: unknown) => jest.fn().mockResolvedValue(result);

/**
 * Replaces only Notifee's native module, so that every call passes through
 * Notifee's own JavaScript and validators. Call it before Notifee is loaded.
 */
export const installNotifeeNativeModule = (reactNative: any) => {
  const triggersById = new Map<string, any>();
  const nativeModule = {
    ANDROID_API_LEVEL: reactNative.Platform.Version,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggersById.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: jest.fn(async () => [...triggersById.values()]),
    getNotificationSettings: mockAsync({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    requestPermission: mockAsync({ authorizationStatus: 1 }),
    getInitialNotification: mockAsync(null),
    getPowerManagerInfo: mockAsync({ activity: null }),
    isBatteryOptimizationEnabled: mockAsync(true),
    isChannelBlocked: mockAsync(false),
    cancelAllNotifications: mockAsync(),
    cancelAllNotificationsWithIds: mockAsync(),
    cancelDisplayedNotification: mockAsync(),
    cancelTriggerNotification: mockAsync(),
    createChannels: mockAsync(),
    displayNotification: mockAsync(),
    openAlarmPermissionSettings: mockAsync(),
    openBatteryOptimizationSettings: mockAsync(),
    openNotificationSettings: mockAsync(),
    openPowerManagerSettings: mockAsync(),
    setNotificationCategories: mockAsync(),
  };
  reactNative.NativeModules.NotifeeApiModule = nativeModule;

  const taskProviders = new Map<unknown, any>();
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  return {
    nativeModule,
    getTriggerEntry: (id: string) => triggersById.get(id),
    emitForegroundEvent: (event: object) =>
      reactNative.DeviceEventEmitter.emit(FOREGROUND_EVENT, event),
    /** On Android, resolves when the headless task ends. */
    emitBackgroundEvent: async (event: object) =>
      reactNative.Platform.OS === 'android'
        ? taskProviders.get(ANDROID_HEADLESS_TASK)()(event)
        : reactNative.DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event),
  };
};
