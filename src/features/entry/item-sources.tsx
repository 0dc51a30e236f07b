import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { ItemFlow, ItemSources as Sources } from '@/data/content/item-sources';
import { useCatalog } from '@/data/content/use-catalog';
import type { MarkerSourcesTable } from '@/schema/content-tables';
import type { MapLayer } from '@/schema/map';
import { Badge } from '@/ui/badge';
import { EntryRow } from '@/ui/entry-link';
import { formatChance, formatCount, formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { mapHref } from '@/ui/routes';

function FlowRow({ flow }: { flow: ItemFlow }): ReactNode {
  const { categoryById } = useCatalog();
  const price = flow.price === null ? null : [formatNumber(flow.price), flow.currency].filter(Boolean).join(' ');
  return (
    <EntryRow
      entry={flow}
      subtitle={[categoryById.get(flow.category)?.name, price].filter(Boolean).join(' · ')}
      trailing={<Badge label={`×${formatNumber(flow.quantity)}`} />}
    />
  );
}

function DropRow({ drop, maps }: { drop: MarkerSourcesTable; maps: MapLayer[] }): ReactNode {
  const place = `${formatCount(drop.markerCount, 'place')} in ${maps.find(({ id }) => id === drop.layerId)?.name}`;
  const yieldEach = formatNumber(Number(drop.expectedQuantity.toPrecision(2)));
  return (
    <ListRow
      title={drop.name}
      subtitle={`${place} · ${yieldEach} each on average`}
      leading={<Icon glyph={MapPin} size={24} tone="accentText" />}
      trailing={<Badge label={formatChance(drop.chance)} />}
      href={mapHref({ layer: drop.layerId, item: drop.itemKey })}
    />
  );
}

export function ItemSources({
  sources: { drops, asItem, asHolder },
  maps,
}: {
  sources: Sources;
  maps: MapLayer[];
}): ReactNode {
  const flows = (title: string, all: ItemFlow[], kind: ItemFlow['kind']): ReactNode => (
    <ListSection title={title} items={all.filter((flow) => flow.kind === kind)}>
      {(flow, index) => <FlowRow key={index} flow={flow} />}
    </ListSection>
  );
  return (
    <>
      {flows('Sells', asHolder, 'sells')}
      {flows('Takes', asHolder, 'needs')}
      {flows('Gives', asHolder, 'gives')}
      <ListSection title="Found in" hint="The chance of at least one, from one chest or spot." items={drops}>
        {(drop, index) => <DropRow key={index} drop={drop} maps={maps} />}
      </ListSection>
      {flows('Sold by', asItem, 'sells')}
      {flows('Comes from', asItem, 'gives')}
      {flows('Used for', asItem, 'needs')}
    </>
  );
}
