import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { describeArticle } from '../../../i18n/describeArticle';
import type { ArticleSummary } from '../../../types/article';
import { createStyles } from './ArticleHeader.styles';
import { getArticleTone } from './articleTones';
import { MemoriseButton } from './MemoriseButton';
import { SerifText } from './SerifText';

export const ArticleHeader = ({ article }: { article: ArticleSummary }) => {
  const styles = useStyles(createStyles);
  const localizer = useLocalizer();
  const description = describeArticle(article, localizer);

  if (article.kind === 'tip') {
    return (
      <View style={styles.header}>
        <AppText variant="label" color={getArticleTone(article)}>
          {description}
        </AppText>
        <SerifText role="heading" variant="figure">
          {article.title}
        </SerifText>
      </View>
    );
  }
  const length = localizer.t('library.characterCount', {
    value: article.characterCount,
  });
  return (
    <View style={[styles.header, styles.centered]}>
      <SerifText role="heading" variant="hero" isCentered>
        {article.title}
      </SerifText>
      <AppText color="muted" isCentered>
        {`${description} · ${length}`}
      </AppText>
      <MemoriseButton essay={article} />
    </View>
  );
};
