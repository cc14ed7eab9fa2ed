import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { IconTile } from '../../../components/Icon/IconTile';
import { styles } from '../../../components/Icon/IconTile.styles';
import type { Tone } from '../../../constants/palette';
import { useTheme } from '../../../hooks/useTheme';
import type { ArticleSummary, TipCategory } from '../../../types/article';
import { SerifText } from './SerifText';

const CATEGORY_ICONS: Record<TipCategory, LucideIcon> = {
  home: House,
  kitchen: CookingPot,
  travel: Car,
  study: GraduationCap,
  fraud: ShieldCheck,
  seasons: Leaf,
};

type Props = { article: ArticleSummary; tone: Tone };

/** A tip's category icon, or the first character of an essay's title. */
export const ArticleTile = ({ article, tone }: Props) => {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  if (article.kind === 'tip') {
    return <IconTile icon={CATEGORY_ICONS[article.category]} tone={tone} />;
  }
  const [firstCharacter] = article.title;
  return (
    <View aria-hidden style={[styles.tile, styles.md, { backgroundColor }]}>
      <SerifText variant="title" color={tone} allowFontScaling={false}>
        {firstCharacter}
      </SerifText>
    </View>
  );
};
