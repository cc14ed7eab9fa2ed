import { ActivityIndicator } from 'react-native';
import { Column } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useTheme } from '../../../hooks/useTheme';

/** `price` is the store's own text, or undefined while it loads. */
export const PriceSummary = ({ price }: { price: string | undefined }) => {
  const { t } = useLocalizer();
  const { colors, text } = useTheme();
  return (
    <Column gap="none">
      <AppText variant="label" color="primary" isCentered>
        {t('vip.paywall.product')}
      </AppText>
      {price === undefined ? (
        <ActivityIndicator
          aria-label={t('vip.paywall.loadingPrice')}
          color={colors.muted}
          style={{ height: text.display.lineHeight }}
        />
      ) : (
        <AppText variant="display" isCentered>
          {price}
        </AppText>
      )}
      <AppText color="muted" isCentered>
        {t('vip.paywall.period')}
      </AppText>
    </Column>
  );
};
