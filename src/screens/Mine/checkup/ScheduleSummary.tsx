import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Button } from '../../../components/Button/Button';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { showErrorToast, showToast } from '../../../components/Toast/showToast';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectScheduleStatus } from '../../../redux/selectors/checkup';
import { selectScheduledUntil } from '../../../redux/slices/remindersSlice';
import { TRANSIENT_REMINDER_DELAY_SEC } from '../../../redux/thunks/reminderControls';
import { sendTestReminder } from '../../../redux/thunks/testReminder';

export const ScheduleSummary = () => {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectScheduleStatus);
  const scheduledUntil = useAppSelector(selectScheduledUntil);
  const time = scheduledUntil === null ? '' : formatDateTime(scheduledUntil);

  const handleSend = async () => {
    const outcome = await dispatch(sendTestReminder());
    if (outcome === 'scheduled') {
      showToast(
        t('checkup.test.scheduled', { seconds: TRANSIENT_REMINDER_DELAY_SEC }),
      );
    } else {
      showErrorToast(t(`checkup.test.${outcome}`));
    }
  };

  return (
    <>
      <Row accessible gap="md">
        <IconTile
          icon={CalendarClock}
          size="lg"
          tone={
            status === 'blocked' || status === 'failed' ? 'warning' : 'primary'
          }
        />
        <Column gap="none" fills>
          <AppText variant="row">
            {status === 'partial'
              ? t('shell.scheduledUntil', { time })
              : t(`checkup.schedule.titles.${status}`)}
          </AppText>
          <AppText variant="detail" color="muted">
            {t(`checkup.schedule.hints.${status}`)}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t('checkup.test.send')}
        icon={BellRing}
        isCompact
        ignoresDoubleTap
        onPress={handleSend}
      />
    </>
  );
};
