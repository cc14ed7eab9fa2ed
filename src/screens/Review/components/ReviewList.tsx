import { type NavigationProp, useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/Card/EmptyState';
import { ListPage } from '../../../components/Page/ListPage';
import { ReviewRow } from '../../../components/Review/ReviewRow';
import { SectionHeading } from '../../../components/Text/SectionHeading';
import {
  REVIEW_GROUPS,
  type ReviewGroup,
  type ReviewStatus,
} from '../../../domain/review/reviewStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type {
  ReviewStackParams,
  RootStackParams,
} from '../../../navigation/routes';
import { selectReviewGroups } from '../../../redux/selectors/reviews';
import { LoadChart } from './LoadChart';

/** An entry without an item is its group's heading. */
type ListEntry = ReviewStatus | { group: ReviewGroup; item: null };

type Props = { selectedId?: string; onSelect: (id: string) => void };

export const ReviewList = ({ selectedId, onSelect }: Props) => {
  const { t } = useLocalizer();
  const navigation =
    useNavigation<NavigationProp<ReviewStackParams & RootStackParams>>();
  const groups = useAppSelector(selectReviewGroups);
  const entries = useMemo(
    () =>
      REVIEW_GROUPS.filter(group => groups[group].length > 0).flatMap(
        (group): ListEntry[] => [{ group, item: null }, ...groups[group]],
      ),
    [groups],
  );
  const hasDueReviews = groups.due.length > 0;
  const openEditor = () => navigation.navigate('ReviewEditor');

  return (
    <ListPage
      title={t('shell.tabs.ReviewTab')}
      figures={REVIEW_GROUPS.map(group => ({
        label: t(`review.groups.${group}`),
        value: groups[group].length,
      }))}
      overlap={
        (hasDueReviews || groups.upcoming.length > 0) && (
          <>
            <LoadChart />
            {hasDueReviews && (
              <Button
                label={t('review.session.title')}
                icon={Play}
                isCompact
                ignoresDoubleTap
                onPress={() => navigation.navigate('ReviewSession')}
              />
            )}
          </>
        )
      }
      addAction={{ label: t('review.add'), onPress: openEditor }}
      items={entries}
      getKey={({ group, item }) => (item ? `item-${item.id}` : group)}
      getItemType={({ item }) => (item ? 'item' : 'heading')}
      renderItem={({ group, item }) =>
        item ? (
          <ReviewRow
            item={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        ) : (
          <SectionHeading
            title={t(`review.groups.${group}`)}
            count={groups[group].length}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={Brain}
          title={t('review.empty.title')}
          hint={t('review.empty.hint')}
          action={{ label: t('review.empty.action'), onPress: openEditor }}
        />
      }
    />
  );
};
