import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../Text/AppText';
import { createStyles } from './Card.styles';

export const Card = ({
  label,
  style,
  children,
  ...viewProps
}: ViewProps & { label?: string }) => {
  const styles = useStyles(createStyles);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {label !== undefined && (
        <AppText
          role="heading"
          variant="tag"
          color="muted"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
};
