import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from '../Button/IconButton';
import { Row } from '../Layout/Flex';
import { styles } from './Stepper.styles';

type Step = Pick<IconButtonProps, 'label' | 'disabled' | 'onPress'> &
  Partial<Pick<IconButtonProps, 'icon'>>;

type Props = {
  previous: Step;
  next: Step;
  /** The current value, shown between the two buttons. */
  children: ReactNode;
};

export const Stepper = ({ previous, next, children }: Props) => (
  <Row>
    <IconButton icon={ChevronLeft} variant="tinted" {...previous} />
    <View aria-live="polite" collapsable={false} style={styles.content}>
      {children}
    </View>
    <IconButton icon={ChevronRight} variant="tinted" {...next} />
  </Row>
);
