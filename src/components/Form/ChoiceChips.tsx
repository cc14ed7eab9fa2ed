import { Row } from '../Layout/Flex';
import { Chip } from './Chip';

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  /** One value makes a radio group; a list makes checkboxes. */
  selected: Value | Value[] | null;
  onSelect: (option: Value) => void;
};

export const ChoiceChips = <Value extends string | number>({
  label,
  options,
  getLabel,
  selected,
  onSelect,
}: Props<Value>) => {
  const isMultiple = Array.isArray(selected);
  return (
    <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => (
        <Chip
          key={option}
          grows
          role={isMultiple ? 'checkbox' : 'radio'}
          label={getLabel(option)}
          isSelected={
            isMultiple ? selected.includes(option) : selected === option
          }
          onPress={() => onSelect(option)}
        />
      ))}
    </Row>
  );
};
