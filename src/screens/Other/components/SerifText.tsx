import type { ComponentProps } from 'react';
import { AppText } from '../../../components/Text/AppText';
import { styles } from './SerifText.styles';

/** For article titles only: the font has no characters beyond the articles'. */
export const SerifText = (
  props: Omit<ComponentProps<typeof AppText>, 'style'>,
) => <AppText {...props} style={styles.serif} />;
