import { startTransition, useEffect, useState } from 'react';

/** React renders in slices, but the browser lays out all that one commit adds in one task. */
export function useRamp(total: number, step: number, first = step): number {
  const [reached, setReached] = useState(first);
  const isBehind = reached < total;
  useEffect(() => {
    if (!isBehind) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setReached(reached + step)));
    return () => cancelAnimationFrame(frame);
  }, [isBehind, reached, step]);
  return Math.min(reached, total);
}
