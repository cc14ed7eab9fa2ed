import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useAppWidth';
import { useStyles } from '../../hooks/useStyles';
import { createStyles } from './MasterDetail.styles';

type Props = {
  master: ReactNode;
  /** The selected item's page, or nothing when there is no selection. */
  detail: ReactNode;
  /** Fills the detail pane of a wide layout when there is no selection. */
  defaultDetail: ReactNode;
};

export const MasterDetail = ({ master, detail, defaultDetail }: Props) => {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  // Both layouts share one tree, so a rotation keeps each pane's state.
  return (
    <View style={styles.panes}>
      {(isWide || !detail) && (
        <View style={isWide ? styles.master : styles.pane}>{master}</View>
      )}
      {(isWide || detail) && (
        <View style={styles.pane}>{detail || defaultDetail}</View>
      )}
    </View>
  );
};
