import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Flex';
import { Markdown } from '../../../components/Markdown/Markdown';
import { Callout } from '../../../components/Status/Callout';
import { AppText } from '../../../components/Text/AppText';
import { SectionHeading } from '../../../components/Text/SectionHeading';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import type { ArticleSummary } from '../../../types/article';
import { useArticleText } from '../useArticleText';
import { createStyles } from './ArticleContent.styles';
import { ArticleHeader } from './ArticleHeader';

type Props = {
  article: ArticleSummary;
  /** Shown under the article once its text has loaded. */
  children: ReactNode;
};

export const ArticleContent = ({ article, children }: Props) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const { text, hasFailed, loadText } = useArticleText(article);

  if (hasFailed) {
    return (
      <Callout
        icon={TriangleAlert}
        message={t('library.loadFailed')}
        action={{ label: t('common.retry'), onPress: loadText }}
      />
    );
  }
  if (text === null) {
    return null;
  }
  return (
    <Column gap="lg" style={styles.column}>
      <Card style={styles.card}>
        <ArticleHeader article={article} />
        <Markdown variant={article.kind === 'essay' ? 'classical' : 'reading'}>
          {text.body}
        </Markdown>
      </Card>
      {text.appreciation !== null && (
        <Card style={styles.card}>
          <SectionHeading title={t('library.appreciation')} />
          <Markdown variant="reading">{text.appreciation}</Markdown>
        </Card>
      )}
      {text.authority !== null && (
        <Card label={t('library.authority')} style={styles.card}>
          <AppText selectable>{text.authority}</AppText>
          <AppText variant="detail" color="muted">
            {t('library.disclaimer')}
          </AppText>
        </Card>
      )}
      {children}
    </Column>
  );
};
