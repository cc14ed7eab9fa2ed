import { View } from 'react-native';
import { REVIEW_OFFSETS_MS, STAGE_COUNT } from '../../domain/review/curve';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useTheme } from '../../hooks/useTheme';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { styles } from './StageProgress.styles';

/** `stage` is the number of finished reviews. */
export const StageProgress = ({ stage }: { stage: number }) => {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <Row
      role="img"
      aria-label={t('review.status.progress', { stage, total: STAGE_COUNT })}
    >
      <View style={styles.track}>
        {REVIEW_OFFSETS_MS.map((offsetMs, index) => {
          const backgroundColor =
            index < stage ? colors.tones.success.edge : colors.divider;
          return (
            <View
              key={offsetMs}
              style={[styles.segment, { backgroundColor }]}
            />
          );
        })}
      </View>
      <AppText variant="detail" color="muted">
        {`${stage}/${STAGE_COUNT}`}
      </AppText>
    </Row>
  );
};
