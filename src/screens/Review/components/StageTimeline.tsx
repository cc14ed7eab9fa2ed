import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { STAGE_COUNT } from '../../../domain/review/curve';
import {
  listTimelineStages,
  type TimelineStage,
} from '../../../domain/review/stageTimeline';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { selectNow } from '../../../redux/slices/clockSlice';
import type { MemoryItem } from '../../../types/memoryItem';
import { createStyles } from './StageTimeline.styles';

const StageRow = ({ stage, offsetMs, state, at }: TimelineStage) => {
  const styles = useStyles(createStyles);
  const { t, formatDateTime, formatDuration } = useLocalizer();
  const isNext = state === 'next';
  return (
    <View accessible role="listitem" style={styles.stage}>
      <View aria-hidden style={styles.rail}>
        <View
          style={[
            styles.line,
            state !== 'projected' && styles.doneLine,
            stage === 1 && styles.hiddenLine,
          ]}
        />
        <View style={[styles.marker, styles[`${state}Marker`]]}>
          {state === 'done' ? (
            <Icon icon={Check} color="onFill" size="sm" />
          ) : (
            <AppText variant="label" color={isNext ? 'onFill' : 'muted'}>
              {stage}
            </AppText>
          )}
        </View>
        <View
          style={[
            styles.line,
            state === 'done' && styles.doneLine,
            stage === STAGE_COUNT && styles.hiddenLine,
          ]}
        />
      </View>
      <View style={styles.texts}>
        <Row style={styles.titleRow}>
          <AppText variant="row" color={isNext ? 'primary' : 'text'}>
            {t('review.detail.stage', { stage })}
          </AppText>
          <AppText variant="detail" color="muted">
            {formatDuration(offsetMs)}
          </AppText>
        </Row>
        <AppText variant="detail" color={isNext ? 'primary' : 'muted'}>
          {at === null
            ? t('common.done')
            : t(`review.detail.stageStates.${state}`, {
                time: formatDateTime(at),
              })}
        </AppText>
      </View>
    </View>
  );
};

export const StageTimeline = ({ item }: { item: MemoryItem }) => {
  const { t, formatDateTime } = useLocalizer();
  const now = useAppSelector(selectNow);
  return (
    <Card label={t('review.detail.stages')}>
      <InfoRow
        label={t('review.detail.started')}
        value={formatDateTime(item.startAt)}
      />
      <View role="list">
        {listTimelineStages(item, now).map(timelineStage => (
          <StageRow key={timelineStage.stage} {...timelineStage} />
        ))}
      </View>
    </Card>
  );
};
