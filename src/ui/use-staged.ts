import { startTransition, useEffect, useState } from 'react';

/**
 * The first `step` items, then `step` more after each commit. React slices a render, but never a commit or the layout
 * that follows it, so a large view that cannot be virtualised has to arrive in parts.
 */
export function useStaged<Item>(items: readonly Item[], step: number): readonly Item[] {
  const [count, setCount] = useState(step);
  useEffect(() => {
    if (count < items.length) startTransition(() => setCount(count + step));
  }, [count, items.length, step]);
  return count < items.length ? items.slice(0, count) : items;
}
