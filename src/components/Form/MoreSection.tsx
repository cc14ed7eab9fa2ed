import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../Button/Button';

type Props = {
  /** True while a choice inside is in use, so that it cannot be out of sight. */
  isInUse: boolean;
  children: ReactNode;
};

/** Keeps an editor plain by hiding its extra choices behind "More". */
export const MoreSection = ({ isInUse, children }: Props) => {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(isInUse);
  if (isInUse && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <Button
        label={t('common.more')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="plain"
        isCompact
        aria-expanded={isExpanded}
        disabled={isInUse}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
};
