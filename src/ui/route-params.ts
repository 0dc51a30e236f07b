import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Range } from '@/schema/pack-rules';

/** Long enough that dragging a slider or typing does not rewrite the address at each step. */
const MIRROR_DELAY_MILLISECONDS = 300;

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

/** Keeps the address in step with the screen's state once it changes, so that a reload or a copied link shows the same. */
export function useMirrorToRoute(state: Record<string, string | number | null | undefined>): void {
  const navigation = useNavigation<{ setParams: (params: Record<string, string | undefined>) => void }>();
  const serialised = JSON.stringify(Object.entries(state));
  const mirrored = useRef(serialised);
  useEffect(() => {
    if (mirrored.current === serialised) return undefined;
    const timer = setTimeout(() => {
      mirrored.current = serialised;
      const pairs = JSON.parse(serialised) as [string, string | number | null][];
      navigation.setParams(Object.fromEntries(pairs.map(([name, value]) => [name, value?.toString() || undefined])));
    }, MIRROR_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [navigation, serialised]);
}
