import type { ReactNode } from 'react';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units';
import {
  getNextFullHour,
  getWallDay,
  getWallMinute,
} from '../../domain/time/wallTime';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectTime } from '../../redux/slices/clockSlice';
import type { WallTime } from '../../types/time';
import { Row } from '../Layout/Flex';
import { FieldGroup, type FieldGroupProps } from './FieldGroup';
import { PickerButton } from './PickerButton';

type Props = FieldGroupProps & {
  value: WallTime | null;
  onChange: (value: WallTime) => void;
  /** Shown above the pickers, such as preset chips. */
  children?: ReactNode;
};

/** While unset, the part that the user does not pick defaults to the next full hour. */
export const DateTimeField = ({
  label,
  error,
  value,
  onChange,
  children,
}: Props) => {
  const { t } = useLocalizer();
  const nextHour = getNextFullHour(useAppSelector(selectTime));
  const day = getWallDay(value ?? nextHour);
  const minute = getWallMinute(value ?? nextHour);
  const state = { isUnset: value === null, isInvalid: error !== undefined };
  return (
    <FieldGroup label={label} error={error}>
      {children}
      <Row wraps>
        <PickerButton
          {...state}
          mode="date"
          label={t('common.dateOf', { label })}
          value={day}
          onChange={newDay => onChange(newDay * DAY_MS + minute * MINUTE_MS)}
        />
        <PickerButton
          {...state}
          mode="time"
          label={t('common.timeOf', { label })}
          value={minute}
          onChange={newMinute => onChange(day * DAY_MS + newMinute * MINUTE_MS)}
        />
      </Row>
    </FieldGroup>
  );
};
