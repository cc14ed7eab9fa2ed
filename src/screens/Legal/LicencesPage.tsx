import { Card } from '../../components/Card/Card';
import { Column } from '../../components/Layout/Flex';
import { Markdown } from '../../components/Markdown/Markdown';
import { Page } from '../../components/Page/Page';
import { SettingsCell } from '../../components/Settings/SettingsCell';
import { SettingsSection } from '../../components/Settings/SettingsSection';
import { AppText } from '../../components/Text/AppText';
import { CREDITS } from '../../content/legal/credits';
import { LICENCES } from '../../content/legal/generated/licences';
import { useLocalizer } from '../../hooks/useLocalizer';

export const LicencesPage = ({ onBack }: { onBack?: () => void }) => {
  const { t, language } = useLocalizer();
  return (
    <Page title={t('mine.pages.licences')} onBack={onBack}>
      <Card>
        <Markdown>{CREDITS[language]}</Markdown>
      </Card>
      {LICENCES.map(({ id, notices, paragraphs }) => (
        <SettingsSection key={id} title={id}>
          <SettingsCell>
            {notices.map(({ names, copyright }) => (
              <Column key={names} accessible gap="none">
                <AppText variant="label">{names}</AppText>
                <AppText variant="detail" color="muted">
                  {copyright}
                </AppText>
              </Column>
            ))}
          </SettingsCell>
          <SettingsCell>
            {paragraphs.map((paragraph, index) => (
              <AppText key={index} variant="detail" color="muted">
                {paragraph}
              </AppText>
            ))}
          </SettingsCell>
        </SettingsSection>
      ))}
    </Page>
  );
};
