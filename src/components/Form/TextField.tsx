import { type ReactNode, useContext } from 'react';
import type { TextInputProps } from 'react-native';
import { countCodePoints } from '../../domain/validation/fields';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Column, Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { createStyles } from './Field.styles';
import { FieldGroup, type FieldGroupProps } from './FieldGroup';
import { FormContext } from './FormContext';

type Props = FieldGroupProps &
  Omit<TextInputProps, 'maxLength' | 'style'> & {
    value: string;
    /** Shows a counter. Longer text is not cut, since that breaks pinyin input. */
    lengthLimit?: number;
    /** Sits beside a narrow input, such as the unit of a number. */
    unitControl?: ReactNode;
  };

export const TextField = ({
  label,
  error,
  lengthLimit,
  unitControl,
  ...props
}: Props) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { Input } = useContext(FormContext);
  const length = countCodePoints(props.value);
  const counter = lengthLimit !== undefined && (
    <AppText variant="detail" color={length > lengthLimit ? 'danger' : 'muted'}>
      {`${length}/${lengthLimit}`}
    </AppText>
  );
  return (
    <FieldGroup label={label} error={error} counter={counter}>
      <Row>
        <Input
          {...props}
          aria-label={label}
          placeholderTextColor={colors.muted}
          style={[
            styles.box,
            styles.input,
            props.multiline && styles.multiline,
            error !== undefined && styles.invalid,
            unitControl ? styles.narrowInput : styles.fillingInput,
          ]}
        />
        {unitControl && <Column fills>{unitControl}</Column>}
      </Row>
    </FieldGroup>
  );
};
