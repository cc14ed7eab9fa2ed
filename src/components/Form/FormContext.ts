import { type ComponentType, createContext } from 'react';
import {
  type HostInstance,
  TextInput,
  type TextInputProps,
} from 'react-native';

type FormHost = {
  /** A bottom sheet needs its own input to follow the keyboard. */
  Input: ComponentType<TextInputProps>;
  /** Scrolls a field into view, as when it gets an error. */
  revealField?: (field: HostInstance) => void;
};

export const FormContext = createContext<FormHost>({ Input: TextInput });
