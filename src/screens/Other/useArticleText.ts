import { useCallback, useEffect, useState } from 'react';
import { loadArticleText } from '../../content/articles';
import type { ArticleSummary, ArticleText } from '../../types/article';

/** The caller must be keyed by the article's id, so that `text` resets with it. */
export const useArticleText = (article: ArticleSummary) => {
  const [text, setText] = useState<ArticleText | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadText = useCallback(() => {
    setHasFailed(false);
    loadArticleText(article).then(setText, () => setHasFailed(true));
  }, [article]);

  useEffect(loadText, [loadText]);

  return { text, hasFailed, loadText };
};
