import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Touchable } from '../../../components/Button/Touchable';
import { Row } from '../../../components/Layout/Flex';
import { Pill } from '../../../components/Status/Pill';
import { AppText } from '../../../components/Text/AppText';
import type { Tone } from '../../../constants/palette';
import { getSnoozeEnd } from '../../../domain/tasks/occurrenceLog';
import type { TimelineOccurrence } from '../../../domain/tasks/occurrenceTimeline';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import type { Localizer } from '../../../i18n/localizer';
import type { OccurrenceOutcome } from '../../../types/task';
import { createStyles } from './OccurrenceRow.styles';

const describeOutcome = (
  { entry, isPast }: TimelineOccurrence,
  { t, formatTime }: Localizer,
): { label: string; tone: Tone } => {
  switch (entry?.outcome) {
    case 'done': {
      const time = formatTime(entry.recordedAt);
      return { label: t('tasks.detail.done', { time }), tone: 'success' };
    }
    case 'snoozed': {
      const time = formatTime(getSnoozeEnd(entry));
      return { label: t('tasks.detail.snoozed', { time }), tone: 'warning' };
    }
    case 'skipped':
      return { label: t('tasks.detail.skipped'), tone: 'neutral' };
    default:
      return isPast
        ? { label: t('tasks.detail.unconfirmed'), tone: 'warning' }
        : { label: t('tasks.detail.upcoming'), tone: 'primary' };
  }
};

type Props = {
  occurrence: TimelineOccurrence;
  isExpanded: boolean;
  outcomes: OccurrenceOutcome[];
  onExpand: () => void;
  onSettle: (outcome: OccurrenceOutcome) => void;
};

export const OccurrenceRow = ({
  occurrence,
  isExpanded,
  outcomes,
  onExpand,
  onSettle,
}: Props) => {
  const styles = useStyles(createStyles);
  const localizer = useLocalizer();
  return (
    <View style={styles.occurrence}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={onExpand}
      >
        <AppText variant="row">
          {localizer.formatDateTime(occurrence.occurrenceAt)}
        </AppText>
        <Pill {...describeOutcome(occurrence, localizer)} />
      </Touchable>
      {isExpanded && (
        <Row wraps style={styles.actions}>
          {outcomes.map(outcome => (
            <Button
              key={outcome}
              label={localizer.t(`tasks.actions.${outcome}`)}
              variant={
                outcome === 'done' && occurrence.isPast ? 'filled' : 'tinted'
              }
              isCompact
              grows
              ignoresDoubleTap
              onPress={() => onSettle(outcome)}
            />
          ))}
        </Row>
      )}
    </View>
  );
};
