import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { CheckupItem } from '../../../redux/selectors/checkup';
import { selectDeviceFlags } from '../../../redux/slices/deviceSlice';
import { requestNotificationPermission } from '../../../redux/thunks/reminderControls';
import { CheckupCard } from './CheckupCard';

const CARD_PROPS = {
  batteryOptimization: {
    icon: BatteryMedium,
    settingsPage: 'batteryOptimization',
  },
  channels: { icon: Layers, settingsPage: 'notifications' },
  exactAlarms: { icon: AlarmClock, settingsPage: 'exactAlarms' },
  permission: { icon: Bell, settingsPage: 'notifications' },
} as const;

export const SystemSwitchCard = ({ name, hasProblem }: CheckupItem) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { notificationAsked } = useAppSelector(selectDeviceFlags);
  // iOS lists no notification switch in Settings before the first request.
  const needsRequest =
    name === 'permission' && hasProblem && !notificationAsked;
  const requestAction = {
    label: t('checkup.allow'),
    onPress: () => dispatch(requestNotificationPermission()),
  };
  return (
    <CheckupCard
      {...CARD_PROPS[name]}
      tone={hasProblem ? 'warning' : 'success'}
      title={t(`checkup.items.${name}.title`)}
      status={t(`checkup.items.${name}.${hasProblem ? 'problem' : 'ok'}`)}
      reason={t(`checkup.items.${name}.reason`)}
      action={needsRequest ? requestAction : undefined}
    />
  );
};
