import { Linking, Platform } from 'react-native';
import type {
  DeliverySettings,
  NotificationPermission,
  SystemSettingsPage,
} from '../ReminderScheduler';
import { ALERT_STYLES, CHANNELS } from './channels';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
  type NotificationSettings,
} from './notifeeApi';

/** Android 12 introduced the exact-alarm permission. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

const IOS_DELIVERY_SETTINGS: DeliverySettings = {
  blockedAlertStyles: null,
  exactAlarmsAllowed: null,
  batteryOptimizationOn: null,
  manufacturer: null,
};

const toPermission = ({
  authorizationStatus,
}: NotificationSettings): NotificationPermission => {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
};

export const readPermission = async (): Promise<NotificationPermission> =>
  toPermission(await notifee.getNotificationSettings());

export const requestPermission = async (): Promise<NotificationPermission> =>
  toPermission(
    await notifee.requestPermission({ badge: false, carPlay: false }),
  );

export const readExactAlarmsAllowed = async (): Promise<boolean> => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
};

const readBlockedAlertStyles = async () => {
  const blockedFlags = await Promise.all(
    ALERT_STYLES.map(style => notifee.isChannelBlocked(CHANNELS[style].id)),
  );
  return ALERT_STYLES.filter((_, index) => blockedFlags[index]);
};

export const readDeliverySettings = async (): Promise<DeliverySettings> => {
  if (Platform.OS !== 'android') {
    return IOS_DELIVERY_SETTINGS;
  }
  const [blockedAlertStyles, exactAlarmsAllowed, batteryOptimizationOn] =
    await Promise.all([
      readBlockedAlertStyles(),
      Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL
        ? readExactAlarmsAllowed()
        : null,
      notifee.isBatteryOptimizationEnabled(),
    ]);
  return {
    blockedAlertStyles,
    exactAlarmsAllowed,
    batteryOptimizationOn,
    manufacturer: Platform.constants.Manufacturer.toLowerCase(),
  };
};

/** Notifee knows a fixed list of vendor pages and does nothing on other devices. */
const openAutostartSettings = async (): Promise<void> => {
  const { activity } = await notifee.getPowerManagerInfo();
  return activity ? notifee.openPowerManagerSettings() : Linking.openSettings();
};

export const openSettingsPage = (page: SystemSettingsPage): Promise<void> => {
  if (Platform.OS !== 'android') {
    return Linking.openSettings();
  }
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'batteryOptimization':
      return notifee.openBatteryOptimizationSettings();
    case 'autostart':
      return openAutostartSettings();
  }
};
