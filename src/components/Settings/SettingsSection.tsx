import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Column } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { createStyles } from './Settings.styles';

type Props = { title: string; footnote?: string; children: ReactNode };

/** A titled card with a divider between its rows. */
export const SettingsSection = ({ title, footnote, children }: Props) => {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm">
      <AppText
        role="heading"
        variant="label"
        color="muted"
        style={styles.heading}
      >
        {title}
      </AppText>
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="detail" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
};
