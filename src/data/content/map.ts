import { sql } from 'kysely';
import type { MarkerPlace } from '@/rules/map-places';
import { namesMatching } from '@/rules/marker-filter';
import { MarkerIndex } from '@/rules/marker-index';
import type { DropsTable } from '@/schema/content-tables';
import type { EntryKey, EntryRef } from '@/schema/entry-key';
import type { MapTarget } from '@/schema/personal/map';
import { readDocument } from './documents';
import type { ContentDatabase } from './open-pack';
import { defineQuery } from './use-content';

/** A layer with its markers. An unknown id gives the pack's first layer, and a pack without maps gives null. */
export const markerIndexQuery = defineQuery('markerIndex', async (database, layerId: string | null) => {
  const layers = await readDocument(database, 'maps');
  const layer = layers.find(({ id }) => id === layerId) ?? layers[0];
  if (!layer) return null;
  const columns = await database.selectFrom('markerColumns').selectAll().where('layerId', '=', layer.id).execute();
  return new MarkerIndex(layer, columns);
});

export const dropTablesWithItemQuery = defineQuery('dropTablesWithItem', async (database, key: EntryKey | null) => {
  const rows = key ? await database.selectFrom('drops').select('tableId').where('itemKey', '=', key).execute() : [];
  return new Set(rows.map(({ tableId }) => tableId));
});

export interface DropGroup {
  kind: DropsTable['kind'];
  drops: (Pick<DropsTable, 'minQuantity' | 'maxQuantity' | 'chance'> & { item: EntryRef })[];
}

export const dropTableQuery = defineQuery('dropTable', async (database, tableId: string) => {
  const rows = await database
    .selectFrom('drops')
    .innerJoin('entries', 'entries.key', 'drops.itemKey')
    .select(['groupIndex', 'kind', 'minQuantity', 'maxQuantity', 'chance', 'key', 'name', 'icon'])
    .where('tableId', '=', tableId)
    .orderBy('kind')
    .orderBy('groupIndex')
    .orderBy('chance', 'desc')
    .orderBy('position')
    .execute();
  const groups = new Map<number, DropGroup>();
  for (const { groupIndex, kind, key, name, icon, ...amounts } of rows) {
    const group = groups.get(groupIndex) ?? { kind, drops: [] };
    group.drops.push({ ...amounts, item: { key, name, icon } });
    groups.set(groupIndex, group);
  }
  return [...groups.values()];
});

/** Everything that a layer's markers drop, with the number of markers that do. */
export const layerDropsQuery = defineQuery('layerDrops', (database, layerId: string) =>
  database
    .selectFrom('markerSources')
    .innerJoin('entries', 'entries.key', 'markerSources.itemKey')
    .select(({ fn }) => ['key', 'entries.name', 'icon', fn.sum<number>('markerCount').as('count')])
    .where('layerId', '=', layerId)
    .groupBy('itemKey')
    .orderBy('count', 'desc')
    .execute(),
);

async function readNamesMatching(database: ContentDatabase, text: string): Promise<string[]> {
  const columns = await database.selectFrom('markerColumns').select('json').where('name', '=', 'name').execute();
  const names = columns.flatMap(({ json }) => JSON.parse(json ?? '[]') as string[]);
  return namesMatching(names, text);
}

/** Where in the whole pack the markers of a search, of a region or with an id are. */
export async function readMarkerPlaces(
  database: ContentDatabase,
  sought: MapTarget | { regionId: string } | { id: string },
): Promise<MarkerPlace[]> {
  const names = JSON.stringify('text' in sought ? await readNamesMatching(database, sought.text) : []);
  return database
    .selectFrom('markers')
    .select(({ fn }) => [
      'layerId',
      'regionId',
      fn.countAll<number>().as('count'),
      fn.min<number>('x').as('left'),
      fn.max<number>('x').as('right'),
      fn.min<number>('y').as('top'),
      fn.max<number>('y').as('bottom'),
    ])
    .where((where) => {
      if ('text' in sought) return where('name', 'in', sql<string>`(select value from json_each(${names}))`);
      if (!('entryKey' in sought)) return where.and(sought);
      const tables = where.selectFrom('drops').select('tableId').where('itemKey', '=', sought.entryKey);
      return where('entryKey', '=', sought.entryKey).or('dropTableId', 'in', tables);
    })
    .groupBy(['layerId', 'regionId'])
    .execute();
}

export const targetPlacesQuery = defineQuery('targetPlaces', async (database, target: MapTarget | null) =>
  target ? readMarkerPlaces(database, target) : null,
);
