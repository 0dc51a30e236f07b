import { Children, type ReactNode } from 'react';
import { useRamp } from '@/platform/use-ramp';

/** Draws its children in turn, after `wait` turns of others. For the parts of a page or a sheet. */
export function Gradually({ wait = 0, children }: { wait?: number; children: ReactNode }): ReactNode {
  // Empty places count too, so that a child that is on show never waits again when an earlier one turns up.
  const shown = useRamp(Children.count(children), 1, 1 - wait);
  return Children.map(children, (child, index) => index < shown && child);
}
