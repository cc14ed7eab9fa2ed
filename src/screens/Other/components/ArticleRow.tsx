import { memo } from 'react';
import { ListRow } from '../../../components/Card/ListRow';
import { AppText } from '../../../components/Text/AppText';
import { isArticleLocked } from '../../../domain/articles/isArticleLocked';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeArticle } from '../../../i18n/describeArticle';
import { selectReviewIdsByArticle } from '../../../redux/selectors/articles';
import { selectIsVip } from '../../../redux/slices/deviceSlice';
import type { ArticleSummary } from '../../../types/article';
import { ArticleTile } from './ArticleTile';
import { getArticleTone } from './articleTones';
import { LockBadge } from './LockBadge';

type Props = {
  article: ArticleSummary;
  isSelected: boolean;
  onOpen: (article: ArticleSummary) => void;
};

export const ArticleRow = memo(({ article, isSelected, onOpen }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isLocked = isArticleLocked(article, useAppSelector(selectIsVip));
  const isMemorising = useAppSelector(state =>
    selectReviewIdsByArticle(state).has(article.id),
  );
  const tone = isLocked ? 'neutral' : getArticleTone(article);
  const detail = describeArticle(article, localizer);
  const labelParts = [
    article.title,
    detail,
    isMemorising && t('library.memorisingStatus'),
    isLocked && t('library.lockedStatus'),
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      title={article.title}
      detail={detail}
      tone={tone}
      isSelected={isSelected}
      leading={<ArticleTile article={article} tone={tone} />}
      trailing={isLocked && <LockBadge />}
      onPress={() => onOpen(article)}
    >
      {isMemorising && (
        <AppText variant="label" color="success">
          {t('library.memorisingStatus')}
        </AppText>
      )}
    </ListRow>
  );
});
