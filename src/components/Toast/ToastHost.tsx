import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Button/Touchable';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import type { ToastAction } from './showToast';
import { createStyles, TOAST_BOTTOM_OFFSET } from './ToastHost.styles';
import { ToastInsetContext } from './ToastInsetContext';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

const ToastBody = ({
  type,
  text1,
  props: { action },
  hide,
  inset,
}: ToastParams & { inset: number }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.area, { paddingBottom: inset }]}>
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

export const ToastHost = ({ children }: { children: ReactNode }) => {
  const { bottom } = useSafeAreaInsets();
  const [inset, setInset] = useState(0);

  /** A hidden toast is unmounted, so that its Undo button cannot be reached. */
  const renderToast = (params: ToastParams) =>
    params.isVisible && <ToastBody {...params} inset={inset} />;

  return (
    <ToastInsetContext value={setInset}>
      {children}
      <Toast
        type="info"
        config={{ info: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={bottom + TOAST_BOTTOM_OFFSET}
      />
    </ToastInsetContext>
  );
};
