import { View } from 'react-native';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import { useStyles } from '../../../hooks/useStyles';
import { createStyles } from './EntryMark.styles';

type Props = { kind: DayEntry['kind']; isOnFill?: boolean };

/** A bar for a countdown and a dot for a task. */
export const EntryMark = ({ kind, isOnFill }: Props) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, styles[kind], isOnFill && styles.onFill]} />
  );
};
