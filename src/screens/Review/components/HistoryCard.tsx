import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { RESULT_STYLES } from '../../../components/Review/reviewTones';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { ReviewEvent } from '../../../types/memoryItem';

const COLLAPSED_EVENT_COUNT = 5;

export const HistoryCard = ({ history }: { history: ReviewEvent[] }) => {
  const { t, formatDateTime } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = history
    .slice(isExpanded ? 0 : -COLLAPSED_EVENT_COUNT)
    .reverse();
  return (
    <Card label={t('review.detail.history')}>
      {events.map(({ at, result, stageAfter }, index) => (
        <Row key={index} accessible gap="md">
          <IconTile {...RESULT_STYLES[result]} />
          <Column gap="none" fills>
            <AppText>
              {t(`review.detail.${result}Event`, { stage: stageAfter })}
            </AppText>
            <AppText variant="detail" color="muted">
              {formatDateTime(at)}
            </AppText>
          </Column>
        </Row>
      ))}
      {events.length < history.length && (
        <Button
          label={t('review.detail.showEarlier')}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};
