import type { LucideIcon } from 'lucide-react-native';
import { Button, type ButtonProps } from '../Button/Button';
import { IconTile } from '../Icon/IconTile';
import { AppText } from '../Text/AppText';
import { Card } from './Card';
import { styles } from './EmptyState.styles';

type Props = {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
};

export const EmptyState = ({ icon, title, hint, action }: Props) => (
  <Card style={styles.card}>
    <IconTile icon={icon} size="xl" />
    <AppText variant="title" isCentered>
      {title}
    </AppText>
    <AppText color="muted" isCentered>
      {hint}
    </AppText>
    {action && <Button {...action} variant="tinted" isCompact />}
  </Card>
);
