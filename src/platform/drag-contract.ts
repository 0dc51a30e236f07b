import type { ReactNode } from 'react';

/** From the surface's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** A finger that moves sooner than this scrolls. */
export const HOLD_MILLISECONDS = 250;

/** A pointer that strays no further than this has not moved. */
export const SLOP = 8;

export interface DragHandlers {
  /** Returns whether there is something to drag here. If not, the other calls may still come, and mean nothing. */
  lift: (point: Point) => boolean;
  move: (point: Point) => void;
  drop: () => void;
  cancel: () => void;
}

/** One gesture for a whole scrolling list, so that a drag outlives the recycled cell in which it began. */
export interface DragSurfaceProps {
  /** Must keep its identity during a drag. */
  handlers: DragHandlers;
  /** Follows the pointer with its top left corner. */
  ghost: ReactNode;
  children: ReactNode;
}
