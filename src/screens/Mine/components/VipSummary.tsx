import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { Button } from '../../../components/Button/Button';
import { IconTile } from '../../../components/Icon/IconTile';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { StoreNoticeCallout } from '../../../components/Vip/StoreNoticeCallout';
import type { VipStatus } from '../../../domain/vip/vipStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStoreActions } from '../../../hooks/useStoreActions';
import { describeVipStatus } from '../../../i18n/describeVipStatus';
import { selectNow } from '../../../redux/slices/clockSlice';
import {
  selectEntitlement,
  selectVipStatus,
} from '../../../redux/slices/deviceSlice';

const VipActions = ({ status }: { status: VipStatus }) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { notice, getButtonProps } = useStoreActions();
  const secondaryProps = {
    variant: status === 'vip' ? 'tinted' : 'plain',
    isCompact: true,
    grows: true,
  } as const;
  return (
    <Column gap="sm">
      {notice && <StoreNoticeCallout notice={notice} />}
      {status === 'free' && (
        <Button
          label={t('vip.actions.purchase')}
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {status === 'unverified' && (
        <Button {...getButtonProps('refresh')} isCompact />
      )}
      <Row wraps>
        <Button {...getButtonProps('restore')} {...secondaryProps} />
        <Button {...getButtonProps('manage')} {...secondaryProps} />
      </Row>
    </Column>
  );
};

export const VipSummary = () => {
  const localizer = useLocalizer();
  const status = useAppSelector(selectVipStatus);
  const description = useAppSelector(state =>
    describeVipStatus(selectEntitlement(state), selectNow(state), localizer),
  );
  return (
    <>
      <Row accessible gap="md">
        <IconTile
          icon={Crown}
          size="lg"
          tone={status === 'vip' ? 'warning' : 'neutral'}
        />
        <Column gap="none" fills>
          <AppText variant="section">
            {localizer.t(`vip.status.${status}`)}
          </AppText>
          <AppText color={status === 'unverified' ? 'warning' : 'muted'}>
            {description}
          </AppText>
        </Column>
      </Row>
      {/* The key discards a notice that belongs to the previous status. */}
      <VipActions key={status} status={status} />
    </>
  );
};
