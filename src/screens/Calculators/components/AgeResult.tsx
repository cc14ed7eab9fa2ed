import Share from 'lucide-react-native/icons/share-2';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { AddCountdownButton } from '../../../components/Countdown/AddCountdownButton';
import { Column } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { showErrorToast } from '../../../components/Toast/showToast';
import type { Age } from '../../../domain/calculators/age';
import { toIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { describeAge } from '../../../i18n/describeAge';
import { FigureGrid } from './FigureGrid';

export const AgeResult = ({ age }: { age: Age }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { files } = useServices();
  const { figures, details, birthdays, shareText } = describeAge(
    age,
    localizer,
  );
  const shareResult = () =>
    files
      .shareText(shareText)
      .catch(() => showErrorToast(t('calculators.age.shareFailed')));

  return (
    <>
      <FigureGrid figures={figures} />
      <Card>
        {details.map(fact => (
          <InfoRow key={fact.label} {...fact} />
        ))}
      </Card>
      {birthdays.map(({ calendar, label, dateText, distanceText }) => (
        <Card key={calendar} label={label}>
          <Column gap="none">
            <AppText variant="title" color="primary">
              {distanceText}
            </AppText>
            <AppText>{dateText}</AppText>
          </Column>
          <AddCountdownButton
            subject={label}
            prefill={{
              title: t(`calculators.age.countdownTitle.${calendar}`),
              targetDate: toIsoDate(age.birthDay),
              repeatYearly: true,
              calendar,
            }}
          />
        </Card>
      ))}
      <Button
        label={t('calculators.age.share')}
        icon={Share}
        ignoresDoubleTap
        onPress={shareResult}
      />
    </>
  );
};
