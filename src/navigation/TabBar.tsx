import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../components/Button/Touchable';
import { Icon } from '../components/Icon/Icon';
import { RootBanner } from '../components/Shell/RootBanner';
import { AppText } from '../components/Text/AppText';
import { ToastClearance } from '../components/Toast/ToastClearance';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLocalizer } from '../hooks/useLocalizer';
import { useStyles } from '../hooks/useStyles';
import { RunningStrip } from '../screens/Special/RunningStrip';
import type { TabParams } from './routes';
import { createStyles } from './TabBar.styles';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: Sun,
  ReviewTab: Brain,
  TasksTab: ListChecks,
  ToolsTab: LayoutGrid,
  MineTab: UserRound,
};

/** Five labels must fit across the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** A low, wide window, such as a phone in landscape, puts each label beside its icon. */
const MIN_HEIGHT_FOR_STACKED_TABS = 480;
const MIN_WIDTH_FOR_COMPACT_TABS = 600;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { width, height } = useWindowDimensions();
  const isCompact =
    height < MIN_HEIGHT_FOR_STACKED_TABS && width >= MIN_WIDTH_FOR_COMPACT_TABS;

  // Android shrinks the app for the keyboard, which would lift the bar above it.
  if (isKeyboardVisible && Platform.OS === 'android') {
    return null;
  }
  return (
    <View>
      <ToastClearance>
        <RootBanner />
        <RunningStrip />
      </ToastClearance>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'muted';
            const handlePress = () => {
              // The selected tab's stack pops to its first screen on this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!isSelected) {
                navigation.navigate(name, route.params);
              }
            };
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                style={[styles.tab, isCompact && styles.compactTab]}
                onPress={handlePress}
              >
                <View
                  collapsable={false}
                  style={[styles.icon, isSelected && styles.selectedIcon]}
                >
                  <Icon icon={TAB_ICONS[name]} color={color} />
                </View>
                <AppText
                  variant={isSelected ? 'tag' : 'detail'}
                  color={color}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {t(`shell.tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
};
