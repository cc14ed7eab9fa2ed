import { Card } from '../../components/Card/Card';
import { Markdown } from '../../components/Markdown/Markdown';
import { Page } from '../../components/Page/Page';
import { PRIVACY_POLICY } from '../../content/legal/privacyPolicy';
import { TERMS_OF_USE } from '../../content/legal/termsOfUse';
import { useLocalizer } from '../../hooks/useLocalizer';

const DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };

type Props = { page: keyof typeof DOCUMENTS; onBack?: () => void };

export const LegalPage = ({ page, onBack }: Props) => {
  const { t, language } = useLocalizer();
  return (
    <Page title={t(`mine.pages.${page}`)} onBack={onBack}>
      <Card>
        <Markdown>{DOCUMENTS[page][language]}</Markdown>
      </Card>
    </Page>
  );
};
