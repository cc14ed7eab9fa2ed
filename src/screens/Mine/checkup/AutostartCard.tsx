import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { Markdown } from '../../../components/Markdown/Markdown';
import { AppText } from '../../../components/Text/AppText';
import {
  findPhoneMaker,
  PHONE_MAKERS,
  type PhoneMaker,
} from '../../../domain/settings/phoneMaker';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectReminderState } from '../../../redux/slices/remindersSlice';
import { CheckupCard } from './CheckupCard';

export const AutostartCard = () => {
  const { t } = useLocalizer();
  const { deliverySettings } = useAppSelector(selectReminderState);
  const [chosenMaker, setChosenMaker] = useState<PhoneMaker | null>(null);
  const maker = chosenMaker ?? findPhoneMaker(deliverySettings?.manufacturer);
  return (
    <CheckupCard
      icon={Power}
      tone="neutral"
      title={t('checkup.autostart.title')}
      status={t('checkup.unreadable')}
      reason={t('checkup.autostart.reason')}
      settingsPage="autostart"
    >
      <ChoiceChips
        label={t('checkup.autostart.maker')}
        options={PHONE_MAKERS}
        getLabel={option => t(`checkup.autostart.makers.${option}`)}
        selected={maker}
        onSelect={setChosenMaker}
      />
      <Markdown>{t(`checkup.autostart.steps.${maker}`)}</Markdown>
      <AppText variant="detail" color="muted">
        {t('checkup.autostart.menuNames')}
      </AppText>
    </CheckupCard>
  );
};
