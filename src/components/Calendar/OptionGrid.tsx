import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { createStyles } from './OptionGrid.styles';

type Props<Option> = {
  /** The accessible name of the group. */
  label: string;
  options: Option[];
  columnCount: number;
  getLabel: (option: Option) => string;
  isSelected: (option: Option) => boolean;
  onSelect: (option: Option) => void;
};

export const OptionGrid = <Option,>({
  label,
  options,
  columnCount,
  getLabel,
  isSelected,
  onSelect,
}: Props<Option>) => {
  const styles = useStyles(createStyles);
  // Rounded down, so that rounding in layout cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount - 1) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Touchable
          key={getLabel(option)}
          role="radio"
          aria-checked={isSelected(option)}
          style={[
            styles.option,
            { width },
            isSelected(option) && styles.selected,
          ]}
          onPress={() => onSelect(option)}
        >
          <AppText
            variant="row"
            color={isSelected(option) ? 'onFill' : 'text'}
            isCentered
          >
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};
