import { type ReactNode, useState } from 'react';
import { useRamp } from '@/platform/use-ramp';
import { Button } from './button';
import { formatNumber } from './format';

/** Enough for most lists in one step. */
const MORE = 30;
const ROWS_A_FRAME = 7;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  limit?: number;
  children: (item: Item, index: number) => ReactNode;
}

/** The start of a list inside a scrolling page, with a button for more. */
export function ShortList<Item>({ items, limit = 6, children }: ShortListProps<Item>): ReactNode {
  const [count, setCount] = useState(limit);
  // A button in place of one row would save nothing.
  const wanted = items.length <= count + 1 ? items.length : count;
  const shown = items.slice(0, useRamp(wanted, ROWS_A_FRAME));
  const left = items.length - wanted;
  return (
    <>
      {shown.map(children)}
      {left > 0 && (
        <Button label={`Show more (${formatNumber(left)})`} kind="quiet" onPress={() => setCount(count + MORE)} />
      )}
    </>
  );
}
