import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { CountdownPrefill } from '../../domain/countdown/countdownDraft';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../Button/Button';

type Props = {
  prefill: CountdownPrefill;
  /** Tells several of these buttons on one screen apart for screen readers. */
  subject?: string;
};

/** Opens the countdown editor, filled in and waiting for Save. */
export const AddCountdownButton = ({ prefill, subject }: Props) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const label = t('countdowns.addFromDate');
  return (
    <Button
      label={label}
      aria-label={subject && `${label}: ${subject}`}
      icon={Hourglass}
      variant="tinted"
      isCompact
      onPress={() => navigation.navigate('CountdownEditor', { prefill })}
    />
  );
};
