import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Luggage from 'lucide-react-native/icons/luggage';
import Timer from 'lucide-react-native/icons/timer';
import { ListRow } from '../../../components/Card/ListRow';
import { Icon } from '../../../components/Icon/Icon';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column } from '../../../components/Layout/Flex';
import { Page } from '../../../components/Page/Page';
import { SectionHeading } from '../../../components/Text/SectionHeading';
import { useIsWide } from '../../../hooks/useAppWidth';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { ToolsStackParams } from '../../../navigation/routes';

const TOOL_TILES = {
  Special: { icon: Timer, tone: 'primary' },
  Holidays: { icon: CalendarDays, tone: 'danger' },
  LeavePlanner: { icon: Luggage, tone: 'success' },
  Other: { icon: BookOpen, tone: 'warning' },
  Span: { icon: CalendarRange, tone: 'violet' },
  Offset: { icon: CalendarPlus, tone: 'primary' },
  Age: { icon: Cake, tone: 'pink' },
} as const;

const ToolRow = ({ tool }: { tool: keyof typeof TOOL_TILES }) => {
  const { t } = useLocalizer();
  const navigation =
    useNavigation<NativeStackNavigationProp<ToolsStackParams>>();
  const routeName: string = useRoute().name;
  const isWide = useIsWide();
  const visibleTool = routeName === 'Tools' ? 'Holidays' : routeName;
  return (
    <ListRow
      title={t(`tools.${tool}.title`)}
      detail={t(`tools.${tool}.detail`)}
      leading={<IconTile {...TOOL_TILES[tool]} size="lg" />}
      trailing={<Icon icon={ChevronRight} />}
      isSelected={isWide && tool === visibleTool}
      onPress={() =>
        routeName === 'Tools'
          ? navigation.navigate(tool)
          : navigation.replace(tool)
      }
    />
  );
};

export const ToolList = () => {
  const { t } = useLocalizer();
  return (
    <Page title={t('shell.tabs.ToolsTab')}>
      <Column>
        <ToolRow tool="Special" />
        <ToolRow tool="Holidays" />
        <ToolRow tool="LeavePlanner" />
        <ToolRow tool="Other" />
      </Column>
      <Column>
        <SectionHeading title={t('tools.calculators')} />
        <ToolRow tool="Span" />
        <ToolRow tool="Offset" />
        <ToolRow tool="Age" />
      </Column>
    </Page>
  );
};
