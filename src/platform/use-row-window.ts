import { useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import { type RefObject, useDeferredValue, useState } from 'react';
import { Dimensions } from 'react-native';
import type { LongListHandle } from './long-list';
import { useRamp } from './use-ramp';

/** The header is measured as the first line, so row n is line n + 1. */
export const HEADER_LINE = 0;

/** Drawn beyond each edge of the view, in pixels. */
const MARGIN = 160;
const ROWS_A_FRAME = 6;
/** Not 0: the virtualizer would take such a header to be above the view, and scroll past it once it is measured. */
const HEADER_GUESS = 1;

type Lines = Virtualizer<HTMLDivElement, HTMLDivElement>;

interface RowWindow {
  firstRow: number;
  endRow: number;
  /** The height of the rows that are not drawn. */
  above: number;
  below: number;
  measure: Lines['measureElement'];
  handle: LongListHandle;
}

const startOfRow = (lines: Lines, row: number): number =>
  lines.measurementsCache[row + 1]?.start ?? lines.getTotalSize();

function handleOf(lines: Lines): LongListHandle {
  const size = (): { width: number; height: number } => lines.scrollRect ?? { width: 0, height: 0 };
  return {
    // Setting the offset lays the page out, even when it stays the same.
    scrollToOffset: ({ offset }) => void (offset !== lines.scrollOffset && lines.scrollToOffset(offset)),
    getWindowSize: size,
    getAbsoluteLastScrollOffset: () => lines.scrollElement?.scrollTop ?? 0,
    getFirstItemOffset: () => startOfRow(lines, 0),
    getChildContainerDimensions: () => ({ width: size().width, height: lines.getTotalSize() - startOfRow(lines, 0) }),
    getLayout(row) {
      const line = lines.measurementsCache[row + 1];
      return line && { x: 0, y: line.start - startOfRow(lines, 0), width: size().width, height: line.size };
    },
  };
}

// The library's own two measure as soon as an element is mounted, which lays the page out in the middle of a commit.
function observeSize({ scrollElement }: Lines, report: (size: DOMRectReadOnly) => void): () => void {
  const observer = new ResizeObserver(([entry]) => entry && report(entry.contentRect));
  if (scrollElement) observer.observe(scrollElement);
  return () => observer.disconnect();
}

function observedHeight(line: HTMLDivElement, entry: ResizeObserverEntry | undefined, lines: Lines): number {
  return entry?.borderBoxSize[0]?.blockSize ?? lines.measurementsCache[lines.indexFromElement(line)]?.size ?? 0;
}

/** The rows that a list in the browser should draw. They follow the scrolling in the background. */
export function useRowWindow(scroller: RefObject<HTMLDivElement | null>, rows: number, rowHeight: number): RowWindow {
  // It changes in place, so the compiler rightly skips this hook. Only numbers and stable functions leave it.
  // oxlint-disable-next-line react/incompatible-library
  const lines = useVirtualizer({
    count: rows + 1,
    getScrollElement: () => scroller.current,
    estimateSize: (line) => (line === HEADER_LINE ? HEADER_GUESS : rowHeight),
    initialRect: { width: 0, height: Dimensions.get('window').height - MARGIN },
    overscan: Math.ceil(MARGIN / rowHeight),
    observeElementRect: observeSize,
    measureElement: observedHeight,
    useFlushSync: false,
  });
  const [handle] = useState(() => handleOf(lines));
  const wanted = lines.getVirtualIndexes();
  const wantedEnd = Math.min(useDeferredValue(wanted.at(-1) ?? 0), rows);
  const firstRow = Math.min(useDeferredValue(Math.max((wanted[0] ?? 0) - 1, 0)), wantedEnd);
  const endRow = firstRow + useRamp(wantedEnd - firstRow, ROWS_A_FRAME);
  return {
    firstRow,
    endRow,
    above: startOfRow(lines, firstRow) - startOfRow(lines, 0),
    below: lines.getTotalSize() - startOfRow(lines, endRow),
    measure: lines.measureElement,
    handle,
  };
}
