import { type ComponentType, createContext } from 'react';
import { TextInput, type TextInputProps, type View } from 'react-native';

type FormHost = {
  /** A bottom sheet needs its own input to follow the keyboard. */
  Input: ComponentType<TextInputProps>;
  /** Scrolls a field into view when it gets an error. */
  revealField?: (field: View) => void;
};

export const FormContext = createContext<FormHost>({ Input: TextInput });
