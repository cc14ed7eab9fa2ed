import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Hero, type HeroProps } from './Hero';
import { styles } from './Page.styles';
import { PageFrame, type PageFrameProps } from './PageFrame';

/** Rows move when their due time changes; the viewport must not follow them. */
const FIXED_SCROLL_POSITION = { disabled: true };

const OFFSCREEN_DRAW_DISTANCE = 150;

type Props<Item> = PageFrameProps &
  HeroProps & {
    items: Item[];
    getKey: (item: Item) => string;
    /** Separates the recycling pools of a list with several kinds of row. */
    getItemType?: (item: Item) => string;
    renderItem: (item: Item) => ReactElement;
    /** Stacked between the hero and the rows. */
    header?: ReactNode;
    emptyState: ReactNode;
  };

/** A page with a virtualised list, which mounts about a screenful of rows. */
export const ListPage = <Item,>({
  items,
  getKey,
  getItemType,
  renderItem,
  header,
  emptyState,
  ...props
}: Props<Item>) => (
  <PageFrame {...props}>
    <FlashList
      data={items}
      drawDistance={OFFSCREEN_DRAW_DISTANCE}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <>
          <Hero {...props} />
          <View style={styles.content}>
            {header}
            {items.length === 0 && emptyState}
          </View>
        </>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={styles.scrollContent}
    />
  </PageFrame>
);
