import { keepPreviousData, QueryClient, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import type { Documents } from '@/schema/content-tables';
import { readDocument } from './documents';
import type { ContentDatabase } from './open-pack';
import { useOpenPack } from './use-catalog';

/** A named read of the pack. Its arguments must be JSON values, and its result never undefined. */
export interface ContentQuery<Args extends unknown[], Result> {
  name: string;
  run: (database: ContentDatabase, ...args: Args) => Promise<Result>;
}

export function defineQuery<Args extends unknown[], Result>(
  name: string,
  run: (database: ContentDatabase, ...args: Args) => Promise<Result>,
): ContentQuery<Args, Result> {
  return { name, run };
}

// A bundle never changes and needs no network, so nothing goes stale, waits to be online or is tried again.
export const contentCache = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, networkMode: 'always', retry: false, structuralSharing: false, throwOnError: true },
  },
});

/**
 * Undefined until the result is there, which takes a few milliseconds: show nothing meanwhile, not a spinner.
 * With `keepPrevious` the last result stays until the next one comes, as suits typing.
 */
export function useContent<Args extends unknown[], Result>(
  query: ContentQuery<Args, Result>,
  args: NoInfer<Args>,
  { keepPrevious = false }: { keepPrevious?: boolean } = {},
): Result | undefined {
  const { folder, database } = useOpenPack();
  const read = { queryKey: [folder, query.name, ...args], queryFn: () => query.run(database, ...args) };
  // The read then runs while its screen is being rendered. `useQuery` alone would start it once that is over.
  usePrefetchQuery(read, contentCache);
  const { data } = useQuery<Result>(
    { ...read, placeholderData: keepPrevious ? keepPreviousData : undefined },
    contentCache,
  );
  // What a result brings to the screen is rendered in the background, so that it never holds up a touch or a key.
  const arrived = useDeferredValue(keepPrevious ? data : data !== undefined);
  if (keepPrevious) return arrived as Result | undefined;
  return arrived ? data : undefined;
}

export function useDocument<Name extends keyof Documents>(name: Name): Documents[Name] | undefined {
  return useContent({ name: 'document', run: readDocument<Name> }, [name]);
}
