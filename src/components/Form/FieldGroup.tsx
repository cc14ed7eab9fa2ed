import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useStyles } from '../../hooks/useStyles';
import type { FieldError } from '../../types/fieldError';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { createStyles } from './Field.styles';
import { FormContext } from './FormContext';

export type FieldGroupProps = {
  label: string;
  /** A rule's error, or a message that is already translated. */
  error?: FieldError | string;
};

/** A label above a control, and its error below. */
export const FieldGroup = ({
  label,
  error,
  counter,
  children,
}: FieldGroupProps & { counter?: ReactNode; children: ReactNode }) => {
  const styles = useStyles(createStyles);
  const { formatFieldError } = useLocalizer();
  const { revealField } = useContext(FormContext);
  const field = useRef<View>(null);

  useEffect(() => {
    if (error !== undefined && field.current) {
      revealField?.(field.current);
    }
  }, [error, revealField]);

  return (
    <View ref={field} style={styles.group}>
      <Row style={styles.labelRow}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        {counter}
      </Row>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="label" color="danger">
          {typeof error === 'string' ? error : formatFieldError(error)}
        </AppText>
      )}
    </View>
  );
};
