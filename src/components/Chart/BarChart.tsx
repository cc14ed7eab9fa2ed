import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, type TextColor } from '../Text/AppText';
import {
  createStyles,
  MAX_BAR_HEIGHT,
  MIN_BAR_HEIGHT,
} from './BarChart.styles';

/** The width of a digit or Latin letter, as a share of the font size. */
const NARROW_CHARACTER_EM = 0.62;

export type ChartBar = {
  key: string | number;
  value: number;
  /** The short text under the bar, such as the day of the month. */
  label: string;
  /** What a screen reader says for the bar: its full label and value. */
  description: string;
  /** Colours this bar and its label, to single out one such as today. */
  tone?: Tone;
};

type Props = {
  /** The accessible name of the chart. */
  label: string;
  bars: ChartBar[];
  tone?: Tone;
  formatValue?: (value: number) => string;
};

const estimateWidthEm = (text: string): number =>
  Array.from(text).reduce(
    (width, character) => width + (character <= '~' ? NARROW_CHARACTER_EM : 1),
    0,
  );

/**
 * Where columns are too narrow for their texts, only the peak shows its value
 * and labels are thinned out. Every bar keeps its description.
 */
export const BarChart = ({
  label,
  bars,
  tone = 'primary',
  formatValue = String,
}: Props) => {
  const styles = useStyles(createStyles);
  const { colors, text } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [chartWidth, setChartWidth] = useState(0);

  const columnWidthEm =
    chartWidth / bars.length / (text.micro.fontSize * fontScale);
  const countSpannedColumns = (texts: string[]) =>
    Math.ceil(Math.max(...texts.map(estimateWidthEm)) / columnWidthEm);
  const values = bars.map(bar => bar.value);
  const peakValue = Math.max(...values);
  const showsEveryValue =
    countSpannedColumns(values.map(value => formatValue(value))) <= 1;
  const labelStep = countSpannedColumns(bars.map(bar => bar.label));

  const renderText = (content: string, color: TextColor, isShown: boolean) => (
    <AppText
      variant="micro"
      color={color}
      isCentered
      style={[styles.text, !isShown && styles.hiddenText]}
    >
      {content}
    </AppText>
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={styles.chart}
      onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
    >
      {bars.map((bar, index) => {
        const isEmpty = bar.value === 0;
        const isPeak = index === values.indexOf(peakValue);
        const share = isEmpty ? 0 : bar.value / peakValue;
        const barStyle = {
          height: Math.max(share * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
          backgroundColor: colors.tones[bar.tone ?? tone].edge,
        };
        return (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={bar.description}
            style={styles.column}
          >
            {!isEmpty &&
              renderText(
                formatValue(bar.value),
                'text',
                showsEveryValue || isPeak,
              )}
            <View style={[styles.bar, barStyle, isEmpty && styles.emptyBar]} />
            {renderText(
              bar.label,
              bar.tone ?? 'muted',
              index % labelStep === 0,
            )}
          </View>
        );
      })}
    </View>
  );
};
