import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Flex';
import { createStyles } from './Field.styles';

type Props = TextInputProps & {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  control?: ReactNode;
};

/** A borderless input for the card that overlaps the hero, such as a search. */
export const InlineField = ({ icon, label, control, ...props }: Props) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Row style={styles.inlineRow}>
      <Icon icon={icon} color="primary" />
      <TextInput
        {...props}
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.input, styles.fillingInput, styles.inlineInput]}
      />
      {control}
    </Row>
  );
};
