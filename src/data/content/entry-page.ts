import type { EntryField } from '@/schema/content-tables';
import type { EntryKey, EntryRef } from '@/schema/entry-key';
import { defineQuery } from './use-content';

export interface EntryPage extends EntryRef {
  category: string;
  description: string | null;
  fields: EntryField[];
  /** Those that the fields do not already link to. */
  related: (EntryRef & { category: string })[];
}

/** Null when the pack has no such entry. */
export const entryPageQuery = defineQuery('entryPage', async (database, key: EntryKey): Promise<EntryPage | null> => {
  const [entry, related] = await Promise.all([
    database.selectFrom('entries').selectAll().where('key', '=', key).executeTakeFirst(),
    database
      .selectFrom('links')
      .innerJoin('entries', 'entries.key', 'links.toKey')
      .select(['key', 'category', 'name', 'icon'])
      .where('fromKey', '=', key)
      .orderBy('name')
      .execute(),
  ]);
  if (!entry) return null;
  const fields = JSON.parse(entry.fields) as EntryField[];
  const linked = new Set(fields.flatMap((field) => ('links' in field ? field.links.map((link) => link.key) : [])));
  return { ...entry, fields, related: related.filter((other) => !linked.has(other.key)) };
});
