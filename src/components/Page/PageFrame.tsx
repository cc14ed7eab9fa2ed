import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useStyles } from '../../hooks/useStyles';
import { IconButton, type IconButtonProps } from '../Button/IconButton';
import { Column } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { ToastClearance } from '../Toast/ToastClearance';
import { createStyles } from './PageFrame.styles';

export type PageFrameProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** An icon button at the end of the title bar. */
  action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;
  /** The floating "+" button. */
  addAction?: Pick<IconButtonProps, 'label' | 'onPress'>;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
};

/** The parts of a page that do not scroll. */
export const PageFrame = ({
  title,
  subtitle,
  onBack,
  action,
  addAction,
  footer,
  children,
}: PageFrameProps & { children: ReactNode }) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const { top: paddingTop } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.header, { paddingTop }]}>
        <View style={styles.titleBar}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              variant="hero"
              onPress={onBack}
            />
          )}
          <Column gap="none" fills>
            <AppText
              role="heading"
              variant={onBack ? 'title' : 'hero'}
              color="onFill"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="onFill">{subtitle}</AppText>
            )}
          </Column>
          {action && <IconButton {...action} variant="hero" />}
        </View>
      </View>
      <Column gap="none" fills>
        {children}
        {addAction && (
          <IconButton {...addAction} icon={Plus} variant="floating" />
        )}
      </Column>
      {footer && (
        <ToastClearance style={styles.footer}>{footer}</ToastClearance>
      )}
    </View>
  );
};
