import Bell from 'lucide-react-native/icons/bell';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { DateTimeField } from '../../../components/Form/DateTimeField';
import { Column } from '../../../components/Layout/Flex';
import { Callout } from '../../../components/Status/Callout';
import { REVIEW_OFFSETS_MS } from '../../../domain/review/curve';
import {
  isStartChanged,
  type ItemDraft,
  resolveCurve,
} from '../../../domain/review/itemDraft';
import { toWallTime } from '../../../domain/time/wallTime';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectTime } from '../../../redux/slices/clockSlice';
import type { FieldError } from '../../../types/fieldError';
import type { MemoryItem } from '../../../types/memoryItem';
import type { WallTime } from '../../../types/time';

type Props = {
  draft: ItemDraft;
  existing: MemoryItem | undefined;
  error: FieldError | undefined;
  onChange: (start: WallTime | null) => void;
};

/** The start time, and what saving it would do to the schedule. */
export const StartField = ({ draft, existing, error, onChange }: Props) => {
  const { t, formatDateTime } = useLocalizer();
  const time = useAppSelector(selectTime);
  const { startAt } = resolveCurve(draft, existing, time);
  const firstDueAt = startAt + REVIEW_OFFSETS_MS[0];
  const startsCurve = !existing || isStartChanged(draft, existing, time.zone);
  const losesProgress = startsCurve && existing && existing.stage > 0;
  const resetAction = {
    label: t(existing ? 'review.editor.keepStart' : 'review.editor.useNow'),
    onPress: () => onChange(null),
  };

  return (
    <Column gap="sm">
      <DateTimeField
        label={t('review.editor.start')}
        value={toWallTime(startAt, time.zone)}
        error={error}
        onChange={onChange}
      />
      {losesProgress && (
        <Callout icon={RotateCcw} message={t('review.editor.restartWarning')} />
      )}
      {startsCurve && (
        <Callout
          icon={Bell}
          tone="primary"
          message={
            firstDueAt <= time.now
              ? t('review.editor.firstReviewDue')
              : t('review.editor.firstReview', {
                  time: formatDateTime(firstDueAt),
                })
          }
          action={draft.start === null ? undefined : resetAction}
        />
      )}
    </Column>
  );
};
