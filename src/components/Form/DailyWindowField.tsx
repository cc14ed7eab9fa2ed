import { useLocalizer } from '../../hooks/useLocalizer';
import type { DailyWindow } from '../../types/time';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { FieldGroup, type FieldGroupProps } from './FieldGroup';
import { PickerButton } from './PickerButton';

type Props = FieldGroupProps & {
  value: DailyWindow;
  onChange: (value: DailyWindow) => void;
};

export const DailyWindowField = ({ label, error, value, onChange }: Props) => {
  const { t } = useLocalizer();
  return (
    <FieldGroup label={label} error={error}>
      <Row>
        <PickerButton
          mode="time"
          label={t('common.from')}
          value={value.startMinute}
          onChange={startMinute => onChange({ ...value, startMinute })}
        />
        <AppText aria-hidden color="muted">
          –
        </AppText>
        <PickerButton
          mode="time"
          label={t('common.until')}
          value={value.endMinute}
          onChange={endMinute => onChange({ ...value, endMinute })}
        />
      </Row>
    </FieldGroup>
  );
};
