import { View } from 'react-native';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { createStyles } from './SessionProgressBar.styles';

type Props = { doneCount: number; totalCount: number };

export const SessionProgressBar = ({ doneCount, totalCount }: Props) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const percent = (100 * doneCount) / totalCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('review.session.progress')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};
