import { sql } from 'kysely';
import type { EntryKey, EntryRef } from '@/schema/entry-key';
import { defineQuery } from './use-content';

/** A key that the pack lacks is missing from the result. */
export const entryRefsQuery = defineQuery('entryRefs', async (database, keys: EntryKey[]) => {
  const rows = await database
    .selectFrom('entries')
    .select(['key', 'name', 'icon'])
    // One JSON argument, since SQLite limits the number of variables.
    .where('key', 'in', sql<EntryKey>`(select value from json_each(${JSON.stringify(keys)}))`)
    .execute();
  return new Map<EntryKey, EntryRef>(rows.map((row) => [row.key, row]));
});
