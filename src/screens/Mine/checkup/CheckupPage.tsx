import Moon from 'lucide-react-native/icons/moon';
import { Page } from '../../../components/Page/Page';
import { AppText } from '../../../components/Text/AppText';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { selectCheckupItems } from '../../../redux/selectors/checkup';
import { AutostartCard } from './AutostartCard';
import { CheckupCard } from './CheckupCard';
import { ScheduleSummary } from './ScheduleSummary';
import { SystemSwitchCard } from './SystemSwitchCard';

export const CheckupPage = ({ onBack }: { onBack?: () => void }) => {
  const { t } = useLocalizer();
  const { os } = useServices().device.getInfo();
  const items = useAppSelector(selectCheckupItems);
  return (
    <Page
      title={t('mine.pages.checkup')}
      onBack={onBack}
      heroContent={
        <AppText color="onFill">{t('checkup.introduction')}</AppText>
      }
      overlap={<ScheduleSummary />}
    >
      {items.map(item => (
        <SystemSwitchCard key={item.name} {...item} />
      ))}
      {os === 'android' && <AutostartCard />}
      <CheckupCard
        icon={Moon}
        tone="neutral"
        title={t(`checkup.doNotDisturb.${os}.title`)}
        status={t('checkup.unreadable')}
        reason={t(`checkup.doNotDisturb.${os}.reason`)}
        settingsPage="notifications"
      />
    </Page>
  );
};
