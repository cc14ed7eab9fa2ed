import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/Card/EmptyState';
import { MasterDetail } from '../../components/Layout/MasterDetail';
import { Page } from '../../components/Page/Page';
import { findArticle } from '../../content/articles';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ArticleKind } from '../../types/article';
import { ArticleList } from './components/ArticleList';
import { ArticlePage } from './components/ArticlePage';
import { useArticleOpener } from './useArticleOpener';

export const OtherScreen = () => {
  const { t } = useLocalizer();
  const { selectedId, selectDetail, closeDetail, onDetailBack } =
    useDetailSelection();
  const openArticle = useArticleOpener(selectDetail);
  const article = selectedId ? findArticle(selectedId) : undefined;
  const [kind, setKind] = useState<ArticleKind>(article?.kind ?? 'essay');
  const [query, setQuery] = useState('');

  // A link can select an article of the kind that the list is not showing.
  useEffect(() => {
    if (article) {
      setKind(article.kind);
    }
  }, [article]);

  const detail = article ? (
    <ArticlePage
      key={article.id}
      article={article}
      onBack={onDetailBack}
      onOpen={openArticle}
    />
  ) : (
    <Page title={t('library.readingTitle')} onBack={onDetailBack}>
      <EmptyState
        icon={SearchX}
        title={t('library.notFound.title')}
        hint={t('library.notFound.hint')}
        action={{ label: t('library.notFound.action'), onPress: closeDetail }}
      />
    </Page>
  );

  return (
    <MasterDetail
      master={
        <ArticleList
          kind={kind}
          query={query}
          selectedId={selectedId}
          onQueryChange={setQuery}
          onKindChange={setKind}
          onOpen={openArticle}
        />
      }
      detail={selectedId ? detail : null}
      defaultDetail={
        <Page title={t('library.readingTitle')}>
          <EmptyState
            icon={BookOpen}
            title={t('library.noSelection.title')}
            hint={t('library.noSelection.hint')}
          />
        </Page>
      }
    />
  );
};
