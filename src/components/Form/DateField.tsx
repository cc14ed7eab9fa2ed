import { useLocalizer } from '../../hooks/useLocalizer';
import type { DayNumber } from '../../types/time';
import { FieldGroup, type FieldGroupProps } from './FieldGroup';
import { PickerButton } from './PickerButton';

type Props = FieldGroupProps & {
  value: DayNumber | null;
  onChange: (value: DayNumber) => void;
};

export const DateField = ({ label, error, value, onChange }: Props) => {
  const { today } = useLocalizer();
  return (
    <FieldGroup label={label} error={error}>
      <PickerButton
        mode="date"
        label={label}
        value={value ?? today}
        isUnset={value === null}
        isInvalid={error !== undefined}
        onChange={onChange}
      />
    </FieldGroup>
  );
};
