import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Button/Touchable';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import type { ToastAction } from './showToast';
import { createStyles, TOAST_BOTTOM_OFFSET } from './ToastHost.styles';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

const ToastBody = ({ type, text1, props: { action }, hide }: ToastParams) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.area}>
      <Row
        role="status"
        style={[styles.toast, type === 'error' && styles.error]}
      >
        <AppText color="onFill" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Touchable
            ignoresDoubleTap
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <AppText variant="row" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
};

/** A hidden toast is unmounted, so that its Undo button cannot be reached. */
const renderToast = (params: ToastParams) =>
  params.isVisible && <ToastBody {...params} />;

const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast };

export const ToastHost = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TOAST_BOTTOM_OFFSET}
    />
  );
};
