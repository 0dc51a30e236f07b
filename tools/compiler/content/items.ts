import { sumBy } from 'es-toolkit/math';
import type { DropsTable, ItemFlowsTable, MarkerSourcesTable, MarkersTable } from '@/schema/content-tables';
import { entryKey, type EntryKey } from '@/schema/entry-key';
import { groupBy } from '../collections';
import { withoutNoise } from '../source/numbers';
import { looseKey } from '../source/spelling';
import type { Tables } from '../source/tables';

export function compileDrops({ drops }: Tables): DropsTable[] {
  return [...groupBy(drops, (row) => row.table)].flatMap(([tableId, rows]) => {
    const groups = groupBy(rows, (row) => (row.group === null ? null : looseKey(row.group)));
    return [...groups].flatMap(([group, members], groupIndex) => {
      const isGuaranteed = group === null;
      const total = sumBy(members, (row) => row.weight);
      return members
        .filter((row) => isGuaranteed || row.weight > 0)
        .map((row, position): DropsTable => ({
          tableId,
          groupIndex,
          kind: isGuaranteed ? 'guaranteed' : 'oneOf',
          position,
          itemKey: row.item,
          minQuantity: row.min,
          maxQuantity: row.max ?? row.min,
          chance: isGuaranteed ? 1 : row.weight / total,
        }));
    });
  });
}

export function compileItemFlows(tables: Tables): ItemFlowsTable[] {
  const flow = (
    owner: EntryKey,
    kind: ItemFlowsTable['kind'],
    row: { item: EntryKey; quantity: number; price?: number | null; currency?: EntryKey | null },
  ): Omit<ItemFlowsTable, 'position'> => ({
    entryKey: owner,
    kind,
    itemKey: row.item,
    quantity: row.quantity,
    price: row.price ?? null,
    currencyKey: row.currency ?? null,
  });
  const flows = [
    ...tables.shop_stock.map((row) => flow(row.shop, 'sells', row)),
    ...tables.rewards.map((row) => flow(row.entry, 'gives', row)),
    ...tables.talent_costs.map((row) => flow(entryKey('talents', row.talent), 'needs', row)),
    ...tables.requirements.map((row) => flow(row.entry, 'needs', row)),
  ];
  const lists = groupBy(flows, (row) => `${row.kind}|${row.entryKey}`);
  return [...lists.values()].flatMap((rows) => rows.map((row, position) => ({ ...row, position })));
}

type Yield = Pick<MarkerSourcesTable, 'itemKey' | 'chance' | 'expectedQuantity'>;

/** What one opening of a drop table gives of each item. A quantity is equally likely anywhere from min to max. */
function yieldsOf(drops: DropsTable[]): Yield[] {
  const chanceOfAny = (row: DropsTable): number =>
    row.minQuantity > 0 ? row.chance : (row.chance * row.maxQuantity) / (row.maxQuantity + 1);
  return [...groupBy(drops, (row) => row.itemKey)].map(([itemKey, rows]) => {
    // The rows of a one-of group exclude each other, so their chances add. All else is rolled on its own.
    const rolls = groupBy(rows, (row) => (row.kind === 'oneOf' ? row.groupIndex : row));
    const chanceOfNone = [...rolls.values()].reduce((none, roll) => none * (1 - sumBy(roll, chanceOfAny)), 1);
    const expected = sumBy(rows, (row) => (row.chance * (row.minQuantity + row.maxQuantity)) / 2);
    return { itemKey, chance: withoutNoise(1 - chanceOfNone), expectedQuantity: withoutNoise(expected) };
  });
}

export function compileMarkerSources(markers: MarkersTable[], drops: DropsTable[]): MarkerSourcesTable[] {
  const yields = new Map([...groupBy(drops, (row) => row.tableId)].map(([id, rows]) => [id, yieldsOf(rows)]));
  const alike = groupBy(markers, (marker) => [marker.layerId, marker.type, marker.dropTableId, marker.name].join('|'));
  return [...alike.values()].flatMap((group) => {
    const [marker] = group;
    if (!marker?.dropTableId) return [];
    const { layerId, type, name, dropTableId } = marker;
    return (yields.get(dropTableId) ?? []).map((item) => ({
      ...item,
      layerId,
      type,
      name,
      dropTableId,
      markerCount: group.length,
    }));
  });
}
