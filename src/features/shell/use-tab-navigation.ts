import { router, useNavigationContainerRef, useRootNavigationState } from 'expo-router';
import { afterNavigation } from '@/ui/navigation-turns';

interface StackRoute {
  name: string;
  state?: { index?: number; routes: StackRoute[] };
}

const TABS_ROUTE = '(tabs)';
const TOOL_ROUTE = /^(teams|compare|elements|eggs|talents|tiers|needs|collection)\b/;

/** The tab that a screen belongs to, if it has one of its own. */
function tabOf({ name, state }: StackRoute): string | undefined {
  if (name !== TABS_ROUTE) return TOOL_ROUTE.test(name) ? '/tools' : undefined;
  const tab = state?.routes[state.index ?? 0]?.name ?? 'index';
  return tab === 'index' ? '/' : `/${tab}`;
}

const stackOf = (state: StackRoute['state']): StackRoute[] => state?.routes[0]?.state?.routes ?? [];

/** The path of the tab to light, and the way to a tab. A screen without a tab has that of the screen beneath it. */
export function useTabNavigation(): { current: string; open: (path: string) => void } {
  const navigator = useNavigationContainerRef();
  const current =
    stackOf(useRootNavigationState())
      .flatMap((route) => tabOf(route) ?? [])
      .pop() ?? '/';

  // Links stack more tabs above the first ones, but only those hold the player's scroll positions.
  const open = (path: string): void =>
    afterNavigation(() => {
      const stack = stackOf(navigator.getRootState());
      if (stack.length > 1) router.dismissAll();
      if (stack[0]?.name !== TABS_ROUTE) router.replace(path);
      else if (tabOf(stack[0]) !== path) router.navigate(path);
    });
  return { current, open };
}
