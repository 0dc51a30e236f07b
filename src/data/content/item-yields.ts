import { sql } from 'kysely';
import type { EntryKey } from '@/schema/entry-key';
import { entryRefsQuery } from './entries';
import { defineQuery } from './use-content';

/** These items, what each drop table is expected to give of them, and the maps that have each. */
export const itemYieldsQuery = defineQuery('itemYields', async (database, keys: EntryKey[]) => {
  const rows = await database
    .selectFrom('markerSources')
    .select(['itemKey', 'layerId', 'dropTableId', 'expectedQuantity'])
    .distinct()
    .where('itemKey', 'in', sql<EntryKey>`(select value from json_each(${JSON.stringify(keys)}))`)
    .execute();
  const byTable = new Map<string, Map<EntryKey, number>>();
  const layerIds = new Map<EntryKey, Set<string>>();
  for (const { itemKey, layerId, dropTableId, expectedQuantity } of rows) {
    byTable.set(dropTableId, (byTable.get(dropTableId) ?? new Map<EntryKey, number>()).set(itemKey, expectedQuantity));
    layerIds.set(itemKey, (layerIds.get(itemKey) ?? new Set<string>()).add(layerId));
  }
  return { items: await entryRefsQuery.run(database, keys), byTable, layerIds };
});
