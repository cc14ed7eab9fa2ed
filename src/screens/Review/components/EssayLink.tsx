import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '../../../components/Button/Button';
import { findArticle } from '../../../content/articles';
import { useLocalizer } from '../../../hooks/useLocalizer';

/** Shows nothing for an `articleId` that this release does not bundle. */
export const EssayLink = ({ articleId }: { articleId: string | null }) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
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
        navigation.navigate('Tabs', {
          screen: 'ToolsTab',
          params: {
            screen: 'Other',
            params: { id: articleId },
            initial: false,
          },
        })
      }
    />
  );
};
