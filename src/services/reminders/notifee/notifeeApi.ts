// The only module that imports Notifee, so that a compatible fork can replace it here.
export {
  default as notifee,
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
export type {
  AndroidChannel,
  Event,
  Notification,
  NotificationAndroid,
  NotificationIOS,
  NotificationSettings,
  TimestampTrigger,
} from '@notifee/react-native';
