import type { ComponentType } from 'react';
import type { Language } from '../../types/settings';

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** A `DayNumber` in date mode and a `MinuteOfDay` in time mode. */
  value: number;
  /** The name of the field being edited. */
  label: string;
  language: Language;
  onConfirm: (value: number) => void;
  onDismiss: () => void;
};

/** The system picker. It is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
