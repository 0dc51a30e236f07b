import { type ReactNode, useMemo } from 'react';
import { layerDropsQuery, targetPlacesQuery } from '@/data/content/map';
import { useContent, useDocument } from '@/data/content/use-content';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { countOnLayer } from '@/rules/map-places';
import { countNames } from '@/rules/marker-filter';
import type { MarkerIndex, Positions } from '@/rules/marker-index';
import { type MapLayer, tilePath } from '@/schema/map';
import type { MapTarget } from '@/schema/personal/map';
import { Badge } from '@/ui/badge';
import { EntryIcon } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { PackImage } from '@/ui/pack-image';
import { Picker } from '@/ui/picker';
import { formatPoint, TYPE_NAMES } from './marker-text';
import { MarkerIcon } from './pictures';

interface PickProps<Choice> {
  onPick: (choice: Choice) => void;
  onClose: () => void;
}

/** During a search, it says how many of the sought markers each layer has. */
export function LayerPicker({
  current,
  target,
  ...props
}: PickProps<MapLayer> & { current: MapLayer; target: MapTarget | null }): ReactNode {
  const layers = useDocument('maps');
  const places = useContent(targetPlacesQuery, [target]);
  if (!layers || places === undefined) return null;
  return (
    <Picker
      {...props}
      title="Choose a map"
      items={layers}
      selectedId={current.id}
      describe={(layer) => {
        const count = places
          ? formatCount(countOnLayer(places, layer.id), 'matching marker')
          : formatCount(layer.markerCount, 'marker');
        return {
          subtitle: layer.description === null ? count : `${count} · ${layer.description}`,
          leading: <PackImage path={tilePath(layer, 0, 0, 0)} size={56} />,
        };
      }}
    />
  );
}

/** Every marker name on the layer and everything that its markers drop, the commonest first. */
export function FindPicker({ index, onPick, onClose }: PickProps<MapTarget> & { index: MarkerIndex }): ReactNode {
  const drops = useContent(layerDropsQuery, [index.layer.id]);
  const items = useMemo(() => {
    if (!drops) return null;
    const named = countNames(index).map((found) => ({ ...found, id: `name/${found.name}` }));
    const dropped = drops.map((found) => ({ ...found, id: `drop/${found.key}` }));
    return [...named, ...dropped].sort((one, other) => other.count - one.count);
  }, [index, drops]);
  return (
    items && (
      <Picker
        title="Find a marker or a drop"
        items={items}
        describe={(item) =>
          'key' in item
            ? { subtitle: `Dropped by ${formatCount(item.count, 'marker')}`, leading: <EntryIcon entry={item} /> }
            : {
                subtitle: `${TYPE_NAMES[item.type].one} · ${formatCount(item.count, 'marker')}`,
                leading: <MarkerIcon look={item.type} size={36} />,
              }
        }
        onPick={(item) => onPick('key' in item ? { entryKey: item.key } : { name: item.name })}
        onClose={onClose}
      />
    )
  );
}

/** The markers of a cluster that lie too close together for any zoom to part them. */
export function StackPicker({
  markers: { index, done },
  members,
  onPick,
  onClose,
}: PickProps<number> & { markers: LayerMarkers; members: Positions }): ReactNode {
  const items = useMemo(
    () => Array.from(members, (at) => ({ at, id: index.idAt(at), name: index.factAt('name', at) })),
    [index, members],
  );
  return (
    <Picker
      title={`${formatNumber(members.length)} markers here`}
      items={items}
      describe={({ at }) => ({
        subtitle: formatPoint(index.pointAt(at)),
        leading: <MarkerIcon look={index.factAt('type', at)} size={36} />,
        trailing: done[at] === 1 && <Badge label="Done" kind="good" />,
      })}
      onPick={({ at }) => onPick(at)}
      onClose={onClose}
    />
  );
}
