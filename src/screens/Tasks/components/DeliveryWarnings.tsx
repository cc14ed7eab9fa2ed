import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Callout } from '../../../components/Status/Callout';
import { HOUR_MS } from '../../../domain/time/units';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectNow } from '../../../redux/slices/clockSlice';
import {
  selectMayBeLate,
  selectScheduledUntil,
} from '../../../redux/slices/remindersSlice';
import { openSystemSettings } from '../../../redux/thunks/reminderControls';

const COVERAGE_WARNING_MS = 48 * HOUR_MS;

export const DeliveryWarnings = () => {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const mayBeLate = useAppSelector(selectMayBeLate);
  const scheduledUntil = useAppSelector(selectScheduledUntil);
  return (
    <>
      {mayBeLate && (
        <Callout
          icon={AlarmClockOff}
          message={t('shell.mayBeLate')}
          action={{
            label: t('shell.settings'),
            onPress: () => dispatch(openSystemSettings('exactAlarms')),
          }}
        />
      )}
      {scheduledUntil !== null &&
        scheduledUntil - now < COVERAGE_WARNING_MS && (
          <Callout
            icon={Hourglass}
            tone="primary"
            message={t('shell.scheduledUntil', {
              time: formatDateTime(scheduledUntil),
            })}
          />
        )}
    </>
  );
};
