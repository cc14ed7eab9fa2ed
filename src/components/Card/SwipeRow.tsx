import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStyles } from '../../hooks/useStyles';
import { Icon } from '../Icon/Icon';
import type { RowAction } from './ListRow';
import { ACTION_WIDTH, createStyles } from './SwipeRow.styles';

type SwipeAction = RowAction & { icon: LucideIcon };

type Props = {
  /** Runs on a swipe to the right. */
  confirmAction: SwipeAction;
  /** Runs on a swipe to the left. */
  deleteAction: SwipeAction;
  children: ReactNode;
};

export const SwipeRow = ({ confirmAction, deleteAction, children }: Props) => {
  const styles = useStyles(createStyles);
  const swipeable = useRef<SwipeableMethods>(null);

  // The row never stays open, so a recycled row carries no swipe state.
  const handleOpen = (direction: SwipeDirection) => {
    swipeable.current?.reset();
    // Only `close` disables the tap recogniser, which competes with the row's buttons.
    swipeable.current?.close();
    const isConfirm = direction === SwipeDirection.RIGHT;
    (isConfirm ? confirmAction : deleteAction).onPress();
  };

  const renderAction = ({ icon }: SwipeAction, kind: 'confirm' | 'delete') => (
    <View style={[styles.action, styles[kind]]}>
      <Icon icon={icon} color="onFill" size="lg" />
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      containerStyle={styles.container}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      renderLeftActions={() => renderAction(confirmAction, 'confirm')}
      renderRightActions={() => renderAction(deleteAction, 'delete')}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
  );
};
