import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Touchable } from '../../../components/Button/Touchable';
import { Icon } from '../../../components/Icon/Icon';
import { Column } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { styles } from './DayEntryList.styles';

const MAX_ROW_COUNT = 10;

const ENTRY_KINDS = {
  countdown: { icon: Hourglass, color: 'pink', editor: 'CountdownEditor' },
  task: { icon: Bell, color: 'primary', editor: 'TaskEditor' },
} as const;

export const DayEntryList = ({ entries }: { entries: DayEntry[] }) => {
  const { t, formatTime } = useLocalizer();
  const navigation = useNavigation();
  return (
    <Column gap="none">
      {entries.slice(0, MAX_ROW_COUNT).map(entry => {
        const { icon, color, editor } = ENTRY_KINDS[entry.kind];
        return (
          <Touchable
            key={`${entry.kind}:${entry.id}`}
            style={styles.entry}
            onPress={() => navigation.navigate(editor, { id: entry.id })}
          >
            <Icon icon={icon} color={color} />
            <AppText variant="row" numberOfLines={2} style={styles.title}>
              {entry.title}
            </AppText>
            {entry.kind === 'task' && (
              <AppText color="muted">{formatTime(entry.at)}</AppText>
            )}
            <Icon icon={ChevronRight} size="sm" />
          </Touchable>
        );
      })}
      {entries.length > MAX_ROW_COUNT && (
        <AppText color="muted">
          {t('calendar.detail.moreEntries', {
            total: entries.length - MAX_ROW_COUNT,
          })}
        </AppText>
      )}
    </Column>
  );
};
