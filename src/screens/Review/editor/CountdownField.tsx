import { useState } from 'react';
import { Chip } from '../../../components/Form/Chip';
import { FieldGroup } from '../../../components/Form/FieldGroup';
import { TextField } from '../../../components/Form/TextField';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import {
  listCountdownChoices,
  MAX_CHOICE_COUNT,
} from '../../../domain/review/countdownChoices';
import { EXTRA_REVIEW_MINUTE } from '../../../domain/review/extraReview';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectCountdownStatuses } from '../../../redux/selectors/countdowns';

type Props = {
  selectedId: string | null;
  onSelect: (countdownId: string | null) => void;
};

export const CountdownField = ({ selectedId, onSelect }: Props) => {
  const { t, formatMinute, formatRelativeDay } = useLocalizer();
  const statuses = useAppSelector(selectCountdownStatuses);
  const [query, setQuery] = useState('');
  const { choices, matchCount } = listCountdownChoices(
    statuses,
    selectedId,
    query,
  );
  const label = t('review.editor.countdown');
  const hasHiddenMatches = matchCount > MAX_CHOICE_COUNT;

  return (
    <FieldGroup label={label}>
      <AppText variant="detail" color="muted">
        {t('review.editor.countdownHint', {
          time: formatMinute(EXTRA_REVIEW_MINUTE),
        })}
      </AppText>
      {(hasHiddenMatches || query !== '') && (
        <TextField
          label={t('review.editor.search')}
          returnKeyType="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {choices.length > 0 && (
        <Row wraps role="radiogroup" aria-label={label}>
          <Chip
            role="radio"
            label={t('review.editor.noCountdown')}
            isSelected={selectedId === null}
            onPress={() => onSelect(null)}
          />
          {choices.map(({ countdown: { id, title }, day }) => (
            <Chip
              key={id}
              role="radio"
              label={`${title} · ${formatRelativeDay(day)}`}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </Row>
      )}
      {matchCount === 0 && (
        <AppText>
          {t(`review.editor.${query === '' ? 'noCountdowns' : 'noMatch'}`)}
        </AppText>
      )}
      {hasHiddenMatches && (
        <AppText variant="detail" color="muted">
          {t('review.editor.moreMatches', {
            shownCount: MAX_CHOICE_COUNT,
            matchCount,
          })}
        </AppText>
      )}
    </FieldGroup>
  );
};
