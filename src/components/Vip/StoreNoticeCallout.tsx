import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { StoreNotice } from '../../hooks/useStoreActions';
import { Callout, type CalloutProps } from '../Status/Callout';

const APPEARANCES: Record<StoreNotice, Pick<CalloutProps, 'icon' | 'tone'>> = {
  failed: { icon: TriangleAlert, tone: 'warning' },
  notSubscribed: { icon: Info, tone: 'primary' },
  pending: { icon: Hourglass, tone: 'primary' },
  unavailable: { icon: Info, tone: 'warning' },
};

export const StoreNoticeCallout = ({ notice }: { notice: StoreNotice }) => {
  const { t } = useLocalizer();
  return (
    <Callout {...APPEARANCES[notice]} message={t(`vip.notices.${notice}`)} />
  );
};
