import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Tone } from '../../constants/palette';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Column, Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';

type Props = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
};

/** A row inside a card that leads to another page. */
export const TileLink = ({ icon, tone, title, detail, onPress }: Props) => (
  <Touchable onPress={onPress}>
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size="lg" />
      <Column gap="none" fills>
        <AppText variant="row">{title}</AppText>
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      </Column>
      <Icon icon={ChevronRight} />
    </Row>
  </Touchable>
);
