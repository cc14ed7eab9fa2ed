import { Text, type TextProps } from 'react-native';
import type { Palette, Tone } from '../../constants/palette';
import type { TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { styles } from './AppText.styles';

export type TextColor = 'text' | 'muted' | 'onFill' | Tone;

export const getTextColor = (color: TextColor, colors: Palette): string =>
  color === 'text' || color === 'muted' || color === 'onFill'
    ? colors[color]
    : colors.tones[color].text;

type Props = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
};

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) => {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        theme.text[variant],
        { color: getTextColor(color, theme.colors) },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};
