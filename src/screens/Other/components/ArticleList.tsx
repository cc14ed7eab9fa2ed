import { StackActions, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../../components/Button/IconButton';
import { EmptyState } from '../../../components/Card/EmptyState';
import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { InlineField } from '../../../components/Form/InlineField';
import { ListPage } from '../../../components/Page/ListPage';
import { listArticles } from '../../../content/articles';
import { searchArticles } from '../../../domain/articles/searchArticles';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { ArticleKind, ArticleSummary } from '../../../types/article';
import { ArticleRow } from './ArticleRow';

const ARTICLE_KINDS: ArticleKind[] = ['essay', 'tip'];

type Props = {
  kind: ArticleKind;
  query: string;
  selectedId?: string;
  onQueryChange: (query: string) => void;
  onKindChange: (kind: ArticleKind) => void;
  onOpen: (article: ArticleSummary) => void;
};

export const ArticleList = ({
  kind,
  query,
  selectedId,
  onQueryChange,
  onKindChange,
  onOpen,
}: Props) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const articles = searchArticles(listArticles(kind), query, category =>
    t(`library.categories.${category}`),
  );

  return (
    <ListPage
      title={t('tools.Other.title')}
      subtitle={t('tools.Other.detail')}
      onBack={() => navigation.dispatch(StackActions.popTo('Tools'))}
      overlap={
        <InlineField
          icon={Search}
          label={t('library.search.label')}
          placeholder={t(`library.search.placeholders.${kind}`)}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={onQueryChange}
          control={
            query !== '' && (
              <IconButton
                icon={X}
                label={t('library.search.clear')}
                onPress={() => onQueryChange('')}
              />
            )
          }
        />
      }
      header={
        <ChoiceChips
          label={t('library.kindFilter')}
          options={ARTICLE_KINDS}
          getLabel={option => t(`library.kinds.${option}`)}
          selected={kind}
          onSelect={onKindChange}
        />
      }
      items={articles}
      getKey={article => article.id}
      getItemType={article => article.kind}
      renderItem={article => (
        <ArticleRow
          article={article}
          isSelected={article.id === selectedId}
          onOpen={onOpen}
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('library.search.emptyTitle')}
          hint={t(`library.search.emptyHints.${kind}`)}
        />
      }
    />
  );
};
