import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Appearance,
  Dimensions,
  StatusBar,
  useColorScheme,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createTheme } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { AppWidthContext } from '../../hooks/useAppWidth';
import { ThemeContext } from '../../hooks/useTheme';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { styles } from './AppFrame.styles';

/** Provides the theme and the layout width, and keeps content clear of a side notch. */
export const AppFrame = ({ children }: { children: ReactNode }) => {
  const { theme: themeSetting, textSize } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark =
    (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, textSize),
    [isDark, textSize],
  );
  const [width, setWidth] = useState(Dimensions.get('window').width);

  // System pickers, the keyboard and the share sheet follow this override.
  useEffect(() => {
    Appearance.setColorScheme(
      themeSetting === 'system' ? 'unspecified' : themeSetting,
    );
  }, [themeSetting]);

  return (
    <ThemeContext value={theme}>
      <AppWidthContext value={width}>
        <StatusBar barStyle="light-content" />
        <SafeAreaView
          edges={['left', 'right']}
          style={[styles.frame, { backgroundColor: theme.colors.page }]}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {children}
        </SafeAreaView>
      </AppWidthContext>
    </ThemeContext>
  );
};
