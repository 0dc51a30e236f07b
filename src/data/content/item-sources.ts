import type { MarkerSourcesTable } from '@/schema/content-tables';
import type { EntryKey } from '@/schema/entry-key';
import type { ContentDatabase } from './open-pack';
import { defineQuery } from './use-content';

export interface ItemFlow {
  /** The entry at the other end. */
  key: EntryKey;
  name: string;
  icon: string | null;
  category: string;
  kind: 'sells' | 'gives' | 'needs';
  quantity: number;
  price: number | null;
  currency: string | null;
}

export interface ItemSources {
  drops: MarkerSourcesTable[];
  /** The entries that sell, give or need this one. */
  asItem: ItemFlow[];
  /** The items that this entry sells, gives or needs. */
  asHolder: ItemFlow[];
  /** The markers that stand for this entry, by map, with one of their ids. */
  places: { layerId: string; count: number; markerId: string }[];
}

function readFlows(database: ContentDatabase, key: EntryKey, side: 'itemKey' | 'entryKey'): Promise<ItemFlow[]> {
  return database
    .selectFrom('itemFlows')
    .innerJoin('entries as other', 'other.key', side === 'itemKey' ? 'entryKey' : 'itemKey')
    .leftJoin('entries as money', 'money.key', 'currencyKey')
    .select([
      'other.key',
      'other.name',
      'other.icon',
      'other.category',
      'kind',
      'quantity',
      'price',
      'money.name as currency',
    ])
    .where(side, '=', key)
    .orderBy(side === 'itemKey' ? 'other.name' : 'position')
    .execute();
}

/** Where an entry comes from and what it is for, what it hands out and takes, and where it stands on the maps. */
export const itemSourcesQuery = defineQuery('itemSources', async (database, key: EntryKey): Promise<ItemSources> => {
  const [drops, asItem, asHolder, places] = await Promise.all([
    database
      .selectFrom('markerSources')
      .selectAll()
      .where('itemKey', '=', key)
      .orderBy('expectedQuantity', 'desc')
      .execute(),
    readFlows(database, key, 'itemKey'),
    readFlows(database, key, 'entryKey'),
    database
      .selectFrom('markers')
      .select(({ fn }) => ['layerId', fn.countAll<number>().as('count'), fn.min('id').as('markerId')])
      .where('entryKey', '=', key)
      .groupBy('layerId')
      .execute(),
  ]);
  return { drops, asItem, asHolder, places };
});
