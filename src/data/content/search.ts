import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { CompiledQuery, sql } from 'kysely';
import type { EntryRef } from '@/schema/entry-key';
import { foldWords } from '@/schema/fold';
import { CATEGORY_SPAN, searchTerm, TEXT_ROW_OFFSET } from '@/schema/search-index';
import type { ContentDatabase } from './open-pack';

export const MAX_HITS_PER_CATEGORY = 50;

/** One more than is shown tells a cut list from a full one, and an entry may match in both of its rows. */
const ROWS_PER_CATEGORY = (MAX_HITS_PER_CATEGORY + 1) * 2;

export interface HitGroup {
  /** Into the catalog's categories. */
  categoryIndex: number;
  /** For `readHits`, best first. */
  ids: number[];
  /** Whether there are more than `ids` holds. */
  cut: boolean;
}

export interface Hit extends EntryRef {
  description: string | null;
}

/** A hit without a description shows its first facts, which tell apart entries of one name. A creature has its number. */
export const HIT_DESCRIPTION = sql<string | null>`coalesce(description, (
  select group_concat((value ->> 'label') || ': ' || (value ->> 'text'), ' · ') from json_each(fields)
  where json_each.key < 3 and category != 'creatures'
))`.as('description');

/** Starting a scan costs as much as reading some hundreds of rows, so most searches are quickest as a single one. */
const ROWS_IN_ONE_SCAN = 6000;

// Where that scan is cut short, each category left gets a short one of its own, so the work does not grow with the pack.
const FIND = `
  with recursive
    head(ids, count, last) as materialized (
      select json_group_array(rowid), count(*), max(rowid)
      from (select rowid from search where search match ?1 limit ${ROWS_IN_ONE_SCAN})
    ),
    spans(first) as (
      select last - last % ${CATEGORY_SPAN} from head where count = ${ROWS_IN_ONE_SCAN}
      union all
      select first + ${CATEGORY_SPAN} from spans where first + ${CATEGORY_SPAN} <= (select max(id) from searchKeys)
    )
  select
    (select json_group_array(id) from searchKeys where foldedName = ?2) as exact,
    '[' || concat_ws(',', (select ids from head), group_concat((
      select json_group_array(rowid) from (
        select rowid from search
        where search match ?1 and rowid >= first and rowid < first + ${CATEGORY_SPAN}
        limit ${ROWS_PER_CATEGORY}
      )
    ))) || ']' as scans
  from spans`;

const EXACT_NAME = 0;
const IN_NAME = 1;
const IN_TEXT = 2;

/**
 * The entries in which every typed word starts a word. A group goes by its best hit (an exact name, a name, other
 * text), and then by the pack's order of categories, which has creatures first.
 */
export async function findHits(database: ContentDatabase, typed: string): Promise<HitGroup[]> {
  const words = foldWords(typed);
  if (words.length === 0) return [];
  // Folding leaves only letters and digits, so nothing that was typed can be FTS syntax.
  const match = [...new Set(words.map(searchTerm))].map((term) => `"${term}"*`).join(' ');
  const { rows } = await database.executeQuery<{ exact: string; scans: string }>(
    CompiledQuery.raw(FIND, [match, words.join(' ')]),
  );
  const { exact = '[]', scans = '[]' } = rows[0] ?? {};

  const groups = new Map<number, { best: number; ids: Set<number> }>();
  const idsOf = (rowid: number, quality: number): Set<number> => {
    const categoryIndex = Math.floor(rowid / CATEGORY_SPAN);
    const group = groups.get(categoryIndex) ?? { best: quality, ids: new Set() };
    groups.set(categoryIndex, group);
    return group.ids;
  };
  for (const id of JSON.parse(exact) as number[]) idsOf(id, EXACT_NAME).add(id);
  for (const rowids of JSON.parse(scans) as number[][]) {
    // Row ids rise, so a category's rows come together, names first.
    for (let at = 0; at < rowids.length;) {
      const opening = rowids[at] as number;
      const firstText = opening - (opening % CATEGORY_SPAN) + TEXT_ROW_OFFSET;
      const end = sortedIndex(rowids, firstText + TEXT_ROW_OFFSET);
      const ids = idsOf(opening, opening < firstText ? IN_NAME : IN_TEXT);
      for (; at < end && ids.size <= MAX_HITS_PER_CATEGORY; at++) {
        const rowid = rowids[at] as number;
        ids.add(rowid < firstText ? rowid : rowid - TEXT_ROW_OFFSET);
      }
      at = end;
    }
  }
  return [...groups]
    .sort(([indexA, a], [indexB, b]) => a.best - b.best || indexA - indexB)
    .map(([categoryIndex, { ids }]) => ({
      categoryIndex,
      ids: [...ids].slice(0, MAX_HITS_PER_CATEGORY),
      cut: ids.size > MAX_HITS_PER_CATEGORY,
    }));
}

/** What the list shows of each hit. Only the hits in view are read. */
export async function readHits(database: ContentDatabase, ids: number[]): Promise<Map<number, Hit>> {
  if (ids.length === 0) return new Map();
  const rows = await database
    .selectFrom('searchKeys')
    .innerJoin('entries', 'entries.key', 'searchKeys.key')
    .select(['id', 'entries.key', 'name', 'icon', HIT_DESCRIPTION])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}
