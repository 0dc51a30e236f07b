import { router, unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import { useEffect } from 'react';

// A screen stays under the finger while the next is rendered, so it can be pressed again before the route has changed.

let isUnderWay = false;
let pushed: string | undefined;
let waiting: (() => void) | undefined;

/** A double tap on a link opens it once. */
export function pushOnce(href: string): void {
  if (href === pushed) return;
  pushed = href;
  router.push(href);
}

/** For a step that depends on where the last one leads. Of several that wait, the last counts. */
export function afterNavigation(step: () => void): void {
  if (isUnderWay) waiting = step;
  else step();
}

/** Renders nothing. The shell holds one. */
export function NavigationTurns(): null {
  const isNavigating = useIsNavigating();
  useEffect(() => track(isNavigating), [isNavigating]);
  return null;
}

function track(isNavigating: boolean): void {
  isUnderWay = isNavigating;
  if (isNavigating) return;
  const step = waiting;
  pushed = waiting = undefined;
  step?.();
}
