import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../Button/Button';
import { FormContext } from './FormContext';
import { styles } from './MoreSection.styles';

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
  const { revealField } = useContext(FormContext);
  const fields = useRef<View>(null);
  const shouldReveal = useRef(false);

  const toggleFields = () => {
    shouldReveal.current = !isExpanded;
    setIsExpanded(!isExpanded);
  };

  const handleLayout = () => {
    if (shouldReveal.current && fields.current) {
      shouldReveal.current = false;
      revealField?.(fields.current);
    }
  };

  return (
    <>
      <Button
        label={t('common.more')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="plain"
        isCompact
        aria-expanded={isExpanded}
        disabled={isInUse}
        onPress={toggleFields}
      />
      {isExpanded && (
        <View ref={fields} style={styles.fields} onLayout={handleLayout}>
          {children}
        </View>
      )}
    </>
  );
};
