import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { FREE_LIMITS } from '../../../domain/vip/freeLimits';
import { useLocalizer } from '../../../hooks/useLocalizer';

const BENEFITS = [
  { name: 'tasks', icon: ListChecks, tone: 'primary' },
  { name: 'memoryItems', icon: Brain, tone: 'violet' },
  { name: 'specialPlans', icon: Timer, tone: 'success' },
  { name: 'essays', icon: BookOpen, tone: 'warning' },
] as const;

export const BenefitsCard = () => {
  const { t } = useLocalizer();
  return (
    <Card label={t('vip.paywall.benefitsTitle')}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <Row key={name} accessible gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column gap="none" fills>
            <AppText variant="row">{t(`vip.paywall.benefits.${name}`)}</AppText>
            <AppText variant="detail" color="muted">
              {t('vip.paywall.freeLimit', { limit: FREE_LIMITS[name] })}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
};
