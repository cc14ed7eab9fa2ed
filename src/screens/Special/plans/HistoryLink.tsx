import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Touchable } from '../../../components/Button/Touchable';
import { Icon } from '../../../components/Icon/Icon';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';

export const HistoryLink = ({ onPress }: { onPress: () => void }) => {
  const { t } = useLocalizer();
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <IconTile icon={ChartColumn} tone="violet" size="lg" />
        <Column gap="none" fills>
          <AppText variant="row">{t('special.history.title')}</AppText>
          <AppText variant="detail" color="muted">
            {t('special.history.hint')}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Touchable>
  );
};
