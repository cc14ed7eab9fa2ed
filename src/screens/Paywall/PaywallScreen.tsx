import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Layout/Flex';
import { FullScreenFrame } from '../../components/Page/FullScreenFrame';
import { Page } from '../../components/Page/Page';
import { Callout } from '../../components/Status/Callout';
import { AppText } from '../../components/Text/AppText';
import { StoreNoticeCallout } from '../../components/Vip/StoreNoticeCallout';
import { FREE_LIMITS } from '../../domain/vip/freeLimits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useStoreActions } from '../../hooks/useStoreActions';
import type { RootScreenProps } from '../../navigation/routes';
import { selectVipStatus } from '../../redux/slices/deviceSlice';
import { BenefitsCard } from './components/BenefitsCard';
import { PriceSummary } from './components/PriceSummary';
import { useVipProduct } from './useVipProduct';

const STORE_NAMES = { android: 'Google Play', ios: 'App Store' };

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export const PaywallScreen = ({
  navigation,
  route,
}: RootScreenProps<'Paywall'>) => {
  const { t } = useLocalizer();
  const { os } = useServices().device.getInfo();
  const vipStatus = useAppSelector(selectVipStatus);
  const isFocused = useIsFocused();
  const { product, loadProduct } = useVipProduct();
  const { notice, clearNotice, getButtonProps } = useStoreActions();
  const limit = route.params?.limit;
  const isStoreMissing =
    product?.ok === false && product.error === 'unavailable';
  const hasLookupFailed = product?.ok === false && !isStoreMissing;

  useEffect(() => {
    if (vipStatus === 'vip' && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, vipStatus]);

  const retryLookup = () => {
    clearNotice();
    loadProduct();
  };

  const renderFooter = () => {
    if (isStoreMissing) {
      return <StoreNoticeCallout notice="unavailable" />;
    }
    if (hasLookupFailed) {
      return (
        <>
          <StoreNoticeCallout notice={notice ?? 'failed'} />
          <Button label={t('common.retry')} onPress={retryLookup} />
        </>
      );
    }
    const purchaseProps = getButtonProps('purchase');
    return (
      <>
        {notice && <StoreNoticeCallout notice={notice} />}
        <Button
          {...purchaseProps}
          disabled={purchaseProps.disabled || product === null}
        />
      </>
    );
  };

  return (
    <FullScreenFrame>
      <Page
        title={t('vip.paywall.title')}
        action={{
          icon: X,
          label: t('vip.paywall.dismiss'),
          onPress: navigation.goBack,
        }}
        heroContent={
          <AppText variant="row" color="onFill">
            {limit && limit !== 'countdowns'
              ? t(`vip.paywall.limits.${limit}`, { limit: FREE_LIMITS[limit] })
              : t('vip.paywall.tagline')}
          </AppText>
        }
        overlap={
          product?.ok !== false && (
            <PriceSummary price={product?.value.localizedPrice} />
          )
        }
        footer={renderFooter()}
      >
        {vipStatus === 'unverified' && (
          <Callout icon={WifiOff} message={t('vip.details.unverified')} />
        )}
        <BenefitsCard />
        <AppText variant="detail" color="muted">
          {t('vip.paywall.renewal', { store: STORE_NAMES[os] })}
        </AppText>
        <Row wraps gap="none">
          <Button
            {...getButtonProps('restore')}
            variant="plain"
            isCompact
            grows
          />
          {LEGAL_PAGES.map(page => (
            <Button
              key={page}
              label={t(`vip.paywall.${page}`)}
              variant="plain"
              isCompact
              grows
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </Row>
      </Page>
    </FullScreenFrame>
  );
};
