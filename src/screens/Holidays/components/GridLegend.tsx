import { DayBadge, TollFreeBadge } from '../../../components/Calendar/DayBadge';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { EntryMark } from './EntryMark';
import { styles } from './GridLegend.styles';

const LEGEND_ITEMS = [
  { name: 'off', symbol: <DayBadge status="off" /> },
  { name: 'makeUp', symbol: <DayBadge status="makeUp" /> },
  { name: 'tollFree', symbol: <TollFreeBadge /> },
  { name: 'countdown', symbol: <EntryMark kind="countdown" /> },
  { name: 'task', symbol: <EntryMark kind="task" /> },
] as const;

export const GridLegend = () => {
  const { t, language } = useLocalizer();
  return (
    <Row aria-hidden wraps gap="none" style={styles.legend}>
      {LEGEND_ITEMS.map(({ name, symbol }) => (
        <Row key={name} gap="xs">
          {symbol}
          <AppText variant="detail" color="muted">
            {t(`calendar.legend.${name}`)}
          </AppText>
        </Row>
      ))}
      {language !== 'zh' && (
        <AppText variant="detail" color="muted">
          {t('calendar.legend.lunarDate')}
        </AppText>
      )}
    </Row>
  );
};
