import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { createStyles } from './ListRow.styles';

export type RowAction = { label: string; onPress: () => void };

type Props = Omit<TouchableProps, 'children'> & {
  /** A string is cut at two lines; nested text is never cut. */
  title: ReactNode;
  detail?: string;
  /** The colour of the left edge. A row without a tone has no edge. */
  tone?: Tone;
  isSelected?: boolean;
  isStruckThrough?: boolean;
  /** Decoration before and after the text, inside the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  /** What swipes and long presses do, offered to screen readers. */
  gestureActions?: RowAction[];
  /** Further lines under the title. */
  children?: ReactNode;
};

export const ListRow = ({
  title,
  detail,
  tone,
  isSelected,
  isStruckThrough,
  leading,
  trailing,
  control,
  gestureActions = [],
  children,
  ...touchableProps
}: Props) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme().colors;
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {tone && (
        <View style={[styles.edge, { backgroundColor: tones[tone].edge }]} />
      )}
      <Touchable
        {...touchableProps}
        style={styles.body}
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={gestureActions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          gestureActions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
      >
        {leading}
        <View style={styles.lines}>
          <AppText
            variant="row"
            color={isStruckThrough ? 'muted' : 'text'}
            numberOfLines={typeof title === 'string' ? 2 : undefined}
            style={isStruckThrough && styles.struckThrough}
          >
            {title}
          </AppText>
          {children}
          {detail !== undefined && (
            <AppText variant="detail" color="muted">
              {detail}
            </AppText>
          )}
        </View>
        {trailing}
      </Touchable>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};
