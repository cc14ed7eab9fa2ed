import BellRing from 'lucide-react-native/icons/bell-ring';
import Bug from 'lucide-react-native/icons/bug';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import { Column, Row } from '../../../components/Layout/Flex';
import { Page } from '../../../components/Page/Page';
import { SettingChoice } from '../../../components/Settings/SettingChoice';
import { SettingsCell } from '../../../components/Settings/SettingsCell';
import { SettingsLink } from '../../../components/Settings/SettingsLink';
import { SettingsSection } from '../../../components/Settings/SettingsSection';
import { SettingSwitch } from '../../../components/Settings/SettingSwitch';
import { AppText } from '../../../components/Text/AppText';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { selectCheckupProblemCount } from '../../../redux/selectors/checkup';
import { BackupSection } from '../data/BackupSection';
import { WipeButton } from '../data/WipeButton';
import type { MinePageId } from '../minePages';
import { QuietHoursSetting } from './QuietHoursSetting';
import { VipSummary } from './VipSummary';

type Props = {
  selectedId: MinePageId | undefined;
  onSelect: (pageId: MinePageId) => void;
};

export const SettingsPage = ({ selectedId, onSelect }: Props) => {
  const { t } = useLocalizer();
  const { appVersion, buildNumber } = useServices().device.getInfo();
  const problemCount = useAppSelector(selectCheckupProblemCount);

  const getLinkProps = (pageId: MinePageId) => ({
    label: t(`mine.pages.${pageId}`),
    isSelected: pageId === selectedId,
    onPress: () => onSelect(pageId),
  });

  return (
    <Page
      title={t('shell.tabs.MineTab')}
      heroContent={<AppText color="onFill">{t('mine.subtitle')}</AppText>}
      overlap={<VipSummary />}
    >
      <SettingsSection title={t('mine.sections.reminders')}>
        <SettingsLink
          {...getLinkProps('checkup')}
          icon={BellRing}
          hint={
            problemCount > 0
              ? t('checkup.problemCount', { count: problemCount })
              : t('checkup.hint')
          }
          hintColor={problemCount > 0 ? 'warning' : undefined}
        />
        <SettingsCell>
          <SettingSwitch name="soundOn" />
        </SettingsCell>
        <QuietHoursSetting />
        <SettingsCell>
          <SettingSwitch name="makeUpDayNoticeOn" />
        </SettingsCell>
        <SettingsCell>
          <SettingSwitch name="tollFreeNoticeOn" />
        </SettingsCell>
      </SettingsSection>
      <SettingsSection title={t('mine.sections.display')}>
        <SettingChoice name="theme" />
        <SettingChoice name="textSize" />
        <SettingChoice name="language" />
      </SettingsSection>
      <BackupSection />
      <SettingsSection title={t('mine.sections.privacy')}>
        <SettingsCell>
          <SettingSwitch name="diagnosticsOn" />
        </SettingsCell>
        <SettingsLink {...getLinkProps('diagnostics')} icon={Bug} />
        <SettingsLink {...getLinkProps('privacy')} icon={Shield} />
      </SettingsSection>
      <SettingsSection title={t('mine.sections.about')}>
        <SettingsLink {...getLinkProps('terms')} icon={FileText} />
        <SettingsLink {...getLinkProps('licences')} icon={Scale} />
        <SettingsCell>
          <Row accessible>
            <Column fills>
              <AppText variant="row">{t('mine.version')}</AppText>
            </Column>
            <AppText color="muted">{`${appVersion} (${buildNumber})`}</AppText>
          </Row>
        </SettingsCell>
      </SettingsSection>
      <WipeButton />
    </Page>
  );
};
