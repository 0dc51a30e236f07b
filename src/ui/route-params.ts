import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Range } from '@/schema/pack-rules';

/** Long enough that dragging a slider or typing does not rewrite the address at each step. */
const MIRROR_DELAY_MILLISECONDS = 300;

const MAX_LIST_PIECES = 40;

type RouteParams<Name extends string> = Partial<Record<Name, string>>;

/** The screen's parameters. Of one that is given twice, the first counts. */
export function useRouteParams<Name extends string>(): RouteParams<Name> {
  const params = Object.entries(useLocalSearchParams());
  return Object.fromEntries(
    params.map(([name, value]) => [name, Array.isArray(value) ? value[0] : value]),
  ) as RouteParams<Name>;
}

/** A whole number within the range, or undefined, so that a bad parameter falls back to its default. */
export function integerParam(text: string | undefined, { min, max }: Range): number | undefined {
  if (text === undefined || !/^-?\d+$/.test(text)) return undefined;
  const value = Number(text);
  return value >= min && value <= max ? value : undefined;
}

/**
 * Keeps the address in step with the screen's state once it changes, so that a reload or a copied link shows the same.
 * `onLinked` hears of parameters that come from elsewhere, as when a link leads to a tab that is already mounted.
 */
export function useMirrorToRoute<Name extends string>(
  state: Record<Name, string | number | null | undefined>,
  onLinked?: (params: RouteParams<Name>) => void,
): void {
  const navigation = useNavigation<{ setParams: (params: RouteParams<Name>) => void }>();
  const params = useRouteParams<Name>();
  const names = Object.keys(state) as Name[];
  const serialise = (values: Partial<typeof state>): string =>
    JSON.stringify(names.map((name) => [name, values[name]?.toString() ?? '']));
  const ofState = serialise(state);
  const ofRoute = serialise(params as Partial<typeof state>);
  const lastState = useRef(ofState);
  const lastRoute = useRef(ofRoute);

  useEffect(() => {
    if (lastState.current === ofState) return undefined;
    const timer = setTimeout(() => {
      lastState.current = ofState;
      lastRoute.current = ofState;
      const pairs = JSON.parse(ofState) as [Name, string][];
      navigation.setParams(
        Object.fromEntries(pairs.map(([name, text]) => [name, text || undefined])) as RouteParams<Name>,
      );
    }, MIRROR_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [navigation, ofState]);

  const reportLink = useEffectEvent(() => onLinked?.(params));
  useEffect(() => {
    if (lastRoute.current === ofRoute) return;
    lastRoute.current = ofRoute;
    reportLink();
  }, [ofRoute]);
}

/** The known items that a comma-separated parameter names, in its order. An id may hold commas itself. */
export function listParam<Item>(text: string | undefined, itemById: ReadonlyMap<string, Item>, limit: number): Item[] {
  const pieces = text?.split(',', MAX_LIST_PIECES) ?? [];
  const items: Item[] = [];
  for (let start = 0; start < pieces.length && items.length < limit; start++) {
    for (let end = pieces.length; end > start; end--) {
      const item = itemById.get(pieces.slice(start, end).join(','));
      if (item === undefined) continue;
      items.push(item);
      start = end - 1;
    }
  }
  return items;
}
