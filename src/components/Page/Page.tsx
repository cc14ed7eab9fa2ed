import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Hero, type HeroProps } from './Hero';
import { styles } from './Page.styles';
import { PageFrame, type PageFrameProps } from './PageFrame';

type Props = PageFrameProps & HeroProps & { children: ReactNode };

/** A scrolling page whose children are stacked in the content column. */
export const Page = ({ children, ...props }: Props) => (
  <PageFrame {...props}>
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Hero {...props} />
      <View style={styles.content}>{children}</View>
    </ScrollView>
  </PageFrame>
);
