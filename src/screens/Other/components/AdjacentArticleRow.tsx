import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { ListRow } from '../../../components/Card/ListRow';
import { IconTile } from '../../../components/Icon/IconTile';
import { isArticleLocked } from '../../../domain/articles/isArticleLocked';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectIsVip } from '../../../redux/slices/deviceSlice';
import type { ArticleSummary } from '../../../types/article';
import { LockBadge } from './LockBadge';

const DIRECTION_ICONS = { previous: ArrowLeft, next: ArrowRight };

type Props = {
  article: ArticleSummary;
  direction: keyof typeof DIRECTION_ICONS;
  onOpen: (article: ArticleSummary) => void;
};

export const AdjacentArticleRow = ({ article, direction, onOpen }: Props) => {
  const { t } = useLocalizer();
  const isLocked = isArticleLocked(article, useAppSelector(selectIsVip));
  return (
    <ListRow
      title={article.title}
      detail={t(`library.${direction}`)}
      leading={<IconTile icon={DIRECTION_ICONS[direction]} tone="neutral" />}
      trailing={isLocked && <LockBadge />}
      onPress={() => onOpen(article)}
    />
  );
};
