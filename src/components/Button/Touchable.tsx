import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  startPressCooldown,
  usePressCooldown,
} from '../../hooks/usePressCooldown';
import { styles } from './Touchable.styles';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Set it when a repeated press would repeat the action. */
  ignoresDoubleTap?: boolean;
};

/** The base of every control: a button role, a thumb-sized target and pressed feedback. */
export const Touchable = ({
  onPress,
  style,
  disabled,
  ignoresDoubleTap = false,
  ...pressableProps
}: TouchableProps) => {
  const isCoolingDown = usePressCooldown(ignoresDoubleTap);
  const handlePress = () => {
    if (ignoresDoubleTap) {
      startPressCooldown();
    }
    onPress();
  };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled || isCoolingDown}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
};
