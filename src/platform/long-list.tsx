import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

export type LongListHandle = Pick<
  FlashListRef<unknown>,
  | 'scrollToOffset'
  | 'getWindowSize'
  | 'getAbsoluteLastScrollOffset'
  | 'getFirstItemOffset'
  | 'getChildContainerDimensions'
  | 'getLayout'
>;

export interface LongListProps<Item> {
  ref?: Ref<LongListHandle>;
  testID?: string;
  items: readonly Item[] | undefined;
  keyOf: (item: Item, index: number) => string;
  /** A phone reuses a row only for an item of the same type. */
  typeOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  columns?: number;
  /** A guess, from which the browser works out how many rows to draw before it has measured any. */
  rowHeight?: number;
  header?: ReactElement | false;
  footer?: ReactElement | false;
  empty?: ReactElement | false;
  padding?: { sides: number; bottom: number };
  onEndReached?: () => void;
}

/** About one row beyond the screen. The list draws its rows in one go, so each more adds to every change. */
const DRAW_DISTANCE = 120;
const KEEP_NO_POSITION = { disabled: true };

/** Draws only the rows in view. It draws a change at once, so give it a deferred value when all of its rows change. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { ref, testID, items, keyOf, typeOf, renderItem, columns, header, footer, empty, padding, onEndReached } =
    props;
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      key={columns}
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => <>{renderItem(item)}</>}
      numColumns={columns}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      ListEmptyComponent={empty || null}
      contentContainerStyle={padding && { paddingHorizontal: padding.sides, paddingBottom: padding.bottom }}
      onEndReached={onEndReached}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
    />
  );
}
