import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  selectDeliveryLog,
  selectUnreportedDamageCount,
} from '../../redux/slices/deviceSlice';
import {
  selectAreRemindersOff,
  selectHasSchedulingFailed,
} from '../../redux/slices/remindersSlice';
import { acknowledgeDamage } from '../../redux/thunks/deviceData';
import { refillReminders } from '../../redux/thunks/refill';
import { openSystemSettings } from '../../redux/thunks/reminderControls';
import { Callout, type CalloutProps } from '../Status/Callout';
import { MissedRemindersDialog } from './MissedRemindersDialog';
import { styles } from './RootBanner.styles';

/** The most urgent problem with stored data or reminders, if there is one. */
const useTopNotice = (showMissed: () => void): CalloutProps | null => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const damageCount = useAppSelector(selectUnreportedDamageCount);
  const missedCount = useAppSelector(
    state => selectDeliveryLog(state).missed.length,
  );
  const areRemindersOff = useAppSelector(selectAreRemindersOff);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);

  if (damageCount > 0) {
    return {
      icon: TriangleAlert,
      message: t('shell.damaged', { count: damageCount }),
      action: {
        label: t('shell.acknowledge'),
        onPress: () => dispatch(acknowledgeDamage()),
      },
    };
  }
  if (areRemindersOff) {
    return {
      icon: BellOff,
      message: t('shell.remindersOff'),
      action: {
        label: t('shell.settings'),
        onPress: () => dispatch(openSystemSettings('notifications')),
      },
    };
  }
  if (missedCount > 0) {
    return {
      icon: TriangleAlert,
      message: t('shell.missed.banner', { count: missedCount }),
      action: { label: t('shell.missed.show'), onPress: showMissed },
    };
  }
  if (hasSchedulingFailed) {
    return {
      icon: BellOff,
      message: t('shell.schedulingFailed'),
      action: {
        label: t('common.retry'),
        onPress: () => dispatch(refillReminders()),
      },
    };
  }
  return null;
};

export const RootBanner = () => {
  const [isShowingMissed, setIsShowingMissed] = useState(false);
  const notice = useTopNotice(() => setIsShowingMissed(true));
  return (
    <>
      {notice && (
        <View role="alert" style={styles.banner}>
          <Callout {...notice} />
        </View>
      )}
      {isShowingMissed && (
        <MissedRemindersDialog onClose={() => setIsShowingMissed(false)} />
      )}
    </>
  );
};
