import Lock from 'lucide-react-native/icons/lock';
import { Pill } from '../../../components/Status/Pill';
import { useLocalizer } from '../../../hooks/useLocalizer';

export const LockBadge = () => {
  const { t } = useLocalizer();
  return <Pill label={t('library.vipBadge')} icon={Lock} tone="warning" />;
};
