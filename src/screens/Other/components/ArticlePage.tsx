import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../../components/Card/EmptyState';
import { Page } from '../../../components/Page/Page';
import { listArticles } from '../../../content/articles';
import { isArticleLocked } from '../../../domain/articles/isArticleLocked';
import { FREE_LIMITS } from '../../../domain/vip/freeLimits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectIsVip } from '../../../redux/slices/deviceSlice';
import type { ArticleSummary } from '../../../types/article';
import { AdjacentArticleRow } from './AdjacentArticleRow';
import { ArticleContent } from './ArticleContent';

type Props = {
  article: ArticleSummary;
  onBack?: () => void;
  onOpen: (article: ArticleSummary) => void;
};

/** Checks the lock itself, since links and review items bypass the list. */
export const ArticlePage = ({ article, onBack, onOpen }: Props) => {
  const { t } = useLocalizer();
  const isLocked = isArticleLocked(article, useAppSelector(selectIsVip));
  const articles = listArticles(article.kind);
  const total = articles.length;
  const previous = articles.find(({ order }) => order === article.order - 1);
  const next = articles.find(({ order }) => order === article.order + 1);

  return (
    <Page
      title={t(`library.kinds.${article.kind}`)}
      subtitle={t('library.position', { order: article.order, total })}
      onBack={onBack}
    >
      {isLocked ? (
        <EmptyState
          icon={Lock}
          title={article.title}
          hint={t('library.locked.hint', {
            freeCount: FREE_LIMITS.essays,
            total,
          })}
          action={{
            label: t('library.locked.action'),
            onPress: () => onOpen(article),
          }}
        />
      ) : (
        <ArticleContent article={article}>
          {previous && (
            <AdjacentArticleRow
              article={previous}
              direction="previous"
              onOpen={onOpen}
            />
          )}
          {next && (
            <AdjacentArticleRow
              article={next}
              direction="next"
              onOpen={onOpen}
            />
          )}
        </ArticleContent>
      )}
    </Page>
  );
};
