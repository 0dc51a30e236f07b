import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { targetPlacesQuery } from '@/data/content/map';
import { useContent, useDocument } from '@/data/content/use-content';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { countOnLayer } from '@/rules/map-places';
import type { Positions } from '@/rules/marker-index';
import { type MapLayer, tilePath } from '@/schema/map';
import { cellSide } from '@/schema/map-index';
import type { MapTarget } from '@/schema/personal/map';
import { Badge } from '@/ui/badge';
import { formatCount, formatNumber } from '@/ui/format';
import { PackImage } from '@/ui/pack-image';
import { Picker } from '@/ui/picker';
import { radius } from '@/ui/theme';
import { formatPoint } from './marker-text';
import { MarkerIcon } from './pictures';

interface PickProps<Choice> {
  onPick: (choice: Choice) => void;
  onClose: () => void;
}

const THUMBNAIL_SIDE = 56;

/** The middle of the overview tile, without the padding that the tile has around a smaller image. */
function Thumbnail({ layer }: { layer: MapLayer }): ReactNode {
  const scale = THUMBNAIL_SIDE / Math.min(layer.width, layer.height);
  const offset = (pixels: number): number => (THUMBNAIL_SIDE - pixels * scale) / 2;
  return (
    <View style={{ width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE, borderRadius: radius.md, overflow: 'hidden' }}>
      <View style={{ position: 'absolute', left: offset(layer.width), top: offset(layer.height) }}>
        <PackImage path={tilePath(layer, 0, 0, 0)} size={cellSide(layer.maxZoom, 0) * scale} />
      </View>
    </View>
  );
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
          leading: <Thumbnail layer={layer} />,
        };
      }}
    />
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
