import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { EntryRef } from '@/schema/entry-key';
import { foldWords } from '@/schema/fold';
import { findHits, MAX_HITS_PER_CATEGORY } from './search';
import { defineQuery } from './use-content';

export interface FoundItem extends EntryRef {
  category: string;
}

/** Entries that have a source or a use, best match first. With nothing typed, those that are needed most often. */
export const itemSearchQuery = defineQuery('itemSearch', async (database, typed: string): Promise<FoundItem[]> => {
  const columns = ['entries.key', 'name', 'icon', 'category'] as const;
  if (foldWords(typed).length === 0) {
    const mostNeeded = database
      .selectFrom('itemFlows')
      .select(({ fn }) => ['itemKey', fn.countAll().as('uses')])
      .where('kind', '=', 'needs')
      .groupBy('itemKey')
      .orderBy('uses', 'desc')
      .limit(MAX_HITS_PER_CATEGORY);
    return database
      .selectFrom(mostNeeded.as('needed'))
      .innerJoin('entries', 'entries.key', 'itemKey')
      .select(columns)
      .orderBy('name')
      .execute();
  }
  const ids = (await findHits(database, typed)).flatMap((group) => group.ids);
  const rows = await database
    .selectFrom('searchKeys')
    .innerJoin('entries', 'entries.key', 'searchKeys.key')
    .select(['id', ...columns])
    .where('id', 'in', sql<number>`(select value from json_each(${JSON.stringify(ids)}))`)
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('itemFlows').select('itemKey').whereRef('itemKey', '=', 'entries.key')),
        exists(selectFrom('markerSources').select('itemKey').whereRef('itemKey', '=', 'entries.key')),
      ]),
    )
    .execute();
  const rank = new Map(ids.map((id, index) => [id, index]));
  return sortBy(rows, [({ id }) => rank.get(id)]);
});
