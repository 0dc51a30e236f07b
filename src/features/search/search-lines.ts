import { findHits, type Hit, type HitGroup, readHits } from '@/data/content/search';
import { defineQuery } from '@/data/content/use-content';

/** With several categories in view each shows this many at first, so that none buries the others. */
const PREVIEW_HITS = 4;

export type SearchLine =
  | { type: 'heading'; group: HitGroup }
  | { type: 'hit'; hit: Hit }
  | { type: 'more'; group: HitGroup }
  | { type: 'cut'; group: HitGroup };

export interface SearchResults {
  typed: string;
  /** Of every category, whichever is chosen. */
  groups: HitGroup[];
  lines: SearchLine[];
}

export const searchQuery = defineQuery(
  'search',
  async (database, typed: string, chosenCategory: number | null): Promise<SearchResults> => {
    const groups = await findHits(database, typed);
    const inView = groups.filter(({ categoryIndex }) => chosenCategory === null || categoryIndex === chosenCategory);
    const idsOf = ({ ids }: HitGroup): number[] =>
      inView.length === 1 || ids.length <= PREVIEW_HITS + 1 ? ids : ids.slice(0, PREVIEW_HITS);
    const hits = await readHits(database, inView.flatMap(idsOf));
    const lines = inView.flatMap((group): SearchLine[] => {
      const shown = idsOf(group).flatMap((id) => hits.get(id) ?? []);
      const end = shown.length < group.ids.length ? 'more' : group.cut ? 'cut' : null;
      return [
        { type: 'heading', group },
        ...shown.map((hit) => ({ type: 'hit' as const, hit })),
        ...(end === null ? [] : [{ type: end, group } as const]),
      ];
    });
    return { typed, groups, lines };
  },
);

export function hitCount({ ids, cut }: HitGroup): string {
  return `${ids.length}${cut ? '+' : ''}`;
}
