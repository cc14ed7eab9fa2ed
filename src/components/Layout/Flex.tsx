import { View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/metrics';
import { styles } from './Flex.styles';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the parent's free space. */
  fills?: boolean;
};

export const Column = ({ gap = 'md', fills, style, ...props }: ColumnProps) => (
  <View
    {...props}
    style={[
      gap !== 'none' && { gap: SPACING[gap] },
      fills && styles.filling,
      style,
    ]}
  />
);

export const Row = ({
  gap = 'sm',
  wraps,
  style,
  ...props
}: ColumnProps & { wraps?: boolean }) => (
  <Column
    {...props}
    gap={gap}
    style={[styles.row, wraps && styles.wrapping, style]}
  />
);
