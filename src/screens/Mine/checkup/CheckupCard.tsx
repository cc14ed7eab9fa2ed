import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { showErrorToast } from '../../../components/Toast/showToast';
import type { Tone } from '../../../constants/palette';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { openSystemSettings } from '../../../redux/thunks/reminderControls';
import type { SystemSettingsPage } from '../../../services/reminders/ReminderScheduler';

type Props = {
  icon: LucideIcon;
  tone: Extract<Tone, 'neutral' | 'success' | 'warning'>;
  title: string;
  status: string;
  reason: string;
  settingsPage: SystemSettingsPage;
  /** Replaces the button that opens `settingsPage`. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  children?: ReactNode;
};

export const CheckupCard = ({
  icon,
  tone,
  title,
  status,
  reason,
  settingsPage,
  action,
  children,
}: Props) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const label = action?.label ?? t('checkup.openSettings');

  const openSettingsPage = async () => {
    if (!(await dispatch(openSystemSettings(settingsPage)))) {
      showErrorToast(t('checkup.openSettingsFailed'));
    }
  };

  return (
    <Card>
      <Row accessible gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" fills>
          <AppText variant="row">{title}</AppText>
          <AppText variant="label" color={tone}>
            {status}
          </AppText>
        </Column>
      </Row>
      <AppText color="muted">{reason}</AppText>
      {children}
      <Button
        label={label}
        aria-label={`${label}: ${title}`}
        variant={tone === 'warning' ? 'filled' : 'tinted'}
        isCompact
        onPress={action?.onPress ?? openSettingsPage}
      />
    </Card>
  );
};
