import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Button/Touchable';
import { Column } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { createStyles } from './SwitchRow.styles';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so its label is part of the touch target. */
export const SwitchRow = ({ label, hint, value, onChange }: Props) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" fills>
        <AppText variant="row">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};
