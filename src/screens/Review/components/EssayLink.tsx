import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '../../../components/Button/Button';
import { findArticle } from '../../../content/articles';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useOpenInTab } from '../../../hooks/useOpenInTab';

/** Shows nothing for an `articleId` that this release does not bundle. */
export const EssayLink = ({ articleId }: { articleId: string | null }) => {
  const { t } = useLocalizer();
  const openInTab = useOpenInTab();
  if (articleId === null || !findArticle(articleId)) {
    return null;
  }
  return (
    <Button
      label={t('review.actions.openEssay')}
      icon={BookOpen}
      variant="tinted"
      isCompact
      onPress={() =>
        openInTab('Other', { id: articleId, originTab: 'ReviewTab' })
      }
    />
  );
};
