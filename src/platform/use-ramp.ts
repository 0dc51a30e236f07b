import { useDeferredValue } from 'react';

/** How many of `total` parts to draw: `first` at once, and the rest in the background, in the browser `step` a frame. */
export function useRamp(total: number, step: number, first = step): number {
  return Math.min(useDeferredValue(total, first), total);
}
