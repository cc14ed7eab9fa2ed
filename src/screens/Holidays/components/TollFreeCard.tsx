import Car from 'lucide-react-native/icons/car';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatDayRange } from '../../../i18n/describeCalendar';
import type { TollFreePeriod } from '../../../types/holiday';

export const TollFreeCard = ({ period }: { period: TollFreePeriod }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Card label={t('calendar.tollFree.title')}>
      <Row>
        <Icon icon={Car} color="primary" />
        <AppText variant="row">{formatDayRange(period, localizer)}</AppText>
      </Row>
      {period.basis !== 'epidemic' && (
        <AppText>{t('calendar.tollFree.vehicles')}</AppText>
      )}
      <AppText color="muted">{t(`calendar.tollFree.${period.basis}`)}</AppText>
    </Card>
  );
};
