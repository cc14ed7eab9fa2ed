import Info from 'lucide-react-native/icons/info';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Chip } from '../../../components/Form/Chip';
import { Callout } from '../../../components/Status/Callout';
import { parseSentence } from '../../../domain/sentence/parseSentence';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeSchedule } from '../../../i18n/describeTask';
import { selectTime } from '../../../redux/slices/clockSlice';

type Props = { title: string; isFromSentence: boolean; onApply: () => void };

/** While no time is set, offers the time that the title holds. */
export const SentenceHint = ({ title, isFromSentence, onApply }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { schedule } = parseSentence(title, useAppSelector(selectTime));

  if (!schedule) {
    return (
      isFromSentence && (
        <Callout icon={Info} message={t('tasks.quickAdd.noTime')} />
      )
    );
  }
  return (
    <Chip
      icon={WandSparkles}
      label={t('tasks.quickAdd.suggestion', {
        schedule: describeSchedule(schedule, localizer),
      })}
      onPress={onApply}
    />
  );
};
