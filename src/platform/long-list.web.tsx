import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { LongListProps } from './long-list';
import { HEADER_LINE, useRowWindow } from './use-row-window';

const USUAL_ROW_HEIGHT = 60;
const NO_ITEMS: readonly never[] = [];

type CellsProps<Item> = Pick<LongListProps<Item>, 'keyOf' | 'renderItem'> & {
  items: readonly Item[];
  columns: number;
  firstRow: number;
  endRow: number;
  measure: (cell: HTMLDivElement | null) => void;
};

function Cell<Item>({ item, renderItem }: { item: Item; renderItem: (item: Item) => ReactNode }): ReactNode {
  return renderItem(item);
}

function Cells<Item>({ items, keyOf, renderItem, columns, firstRow, endRow, measure }: CellsProps<Item>): ReactNode {
  return items.slice(firstRow * columns, endRow * columns).map((item, place) => {
    const index = firstRow * columns + place;
    // The grid makes a row's cells equally tall, so its first stands for all.
    const isMeasured = index % columns === 0;
    return (
      <div
        key={keyOf(item, index)}
        className="long-list-cell"
        ref={isMeasured ? measure : null}
        data-index={Math.floor(index / columns) + 1}
      >
        <Cell item={item} renderItem={renderItem} />
      </div>
    );
  });
}

/** FlashList lays the page out after each few rows, all in one task. Here rows flow in a grid and are measured later. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { ref, testID, items = NO_ITEMS, keyOf, renderItem, header, footer, empty, padding, onEndReached } = props;
  const { columns = 1, rowHeight = USUAL_ROW_HEIGHT } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const rows = Math.ceil(items.length / columns);
  const { firstRow, endRow, above, below, measure, handle } = useRowWindow(scroller, rows, rowHeight);
  useImperativeHandle(ref, () => handle, [handle]);

  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (rows > 0 && endRow >= rows) reportEnd();
  }, [endRow, rows]);

  return (
    <div
      ref={scroller}
      className="long-list"
      data-testid={testID}
      style={{ paddingInline: padding?.sides, paddingBottom: padding?.bottom }}
      onTouchMove={Keyboard.dismiss}
    >
      <div ref={measure} data-index={HEADER_LINE} className="long-list-cell">
        {header}
      </div>
      <div
        className="long-list-rows"
        style={{ gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))`, paddingTop: above, paddingBottom: below }}
      >
        <Cells {...{ items, keyOf, renderItem, columns, firstRow, endRow, measure }} />
      </div>
      <div className="long-list-cell">
        {items.length === 0 && empty}
        {footer}
      </div>
    </div>
  );
}
