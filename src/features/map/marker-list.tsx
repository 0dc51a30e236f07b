import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { useRecords } from '@/data/personal/use-records';
import { LongList } from '@/platform/long-list';
import { nearestMarkers } from '@/rules/marker-filter';
import { type MapPin, mapPinRecords } from '@/schema/personal/map';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { RemovedRow } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { contentWidth, space } from '@/ui/theme';
import { describeMarker, formatPoint } from './marker-text';
import { MarkerIcon } from './pictures';
import { useDeletePin } from './pin-panel';
import type { MapActions } from './use-map-state';
import { useTick } from './use-tick';
import { useViewMiddle } from './use-view-middle';

const PAGE_SIZE = 100;

/** A marker's position, or a pin with its id. */
type Line = number | [id: string, pin: MapPin];

interface MarkerListProps {
  markers: LayerMarkers;
  actions: MapActions;
}

/** The player's pins, then the filtered markers, nearest first: the map's jobs without sight or a pointer. */
export function MarkerList({ markers, actions }: MarkerListProps): ReactNode {
  const { index, shown, done } = markers;
  const { x, y } = useViewMiddle(index.layer);
  const { regionById } = useCatalog();
  const layers = useDocument('maps');
  const pins = useRecords(mapPinRecords);
  const tick = useTick();
  const deletePin = useDeletePin();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const lines = useMemo((): Line[] => {
    // A pin on a map that an update removed has no map of its own, so every list has it.
    const listed = ({ layerId }: MapPin): boolean =>
      layerId === index.layer.id || layers?.some(({ id }) => id === layerId) === false;
    const ownPins = [...pins]
      .filter(([, pin]) => listed(pin))
      .sort(([, one], [, other]) => other.createdAt - one.createdAt);
    return [...ownPins, ...nearestMarkers(index, shown, { x, y }, limit)];
  }, [index, shown, x, y, limit, pins, layers]);

  const pinRow = (id: string, pin: MapPin): ReactNode => {
    if (pin.layerId !== index.layer.id) {
      const remove = <IconButton label="Delete pin" icon={Trash} onPress={() => deletePin(id, pin)} />;
      return <RemovedRow subtitle={`The map of your pin at ${formatPoint(pin)}. ${pin.note}`} actions={remove} />;
    }
    return (
      <ListRow
        title={pin.note || 'Pin'}
        subtitle={`Your pin · ${formatPoint(pin)}`}
        leading={<MarkerIcon look="pin" size={32} />}
        onPress={() => actions.openPin(id, pin, { closeUp: true })}
      />
    );
  };
  const markerRow = (position: number): ReactNode => {
    const marker = index.markerAt(position);
    const isDone = done[position] === 1;
    return (
      <ListRow
        title={marker.name}
        subtitle={`${describeMarker(marker, regionById)}\n${formatPoint(marker)}`}
        leading={<MarkerIcon look={marker.type} size={32} />}
        onPress={() => actions.openMarker(index, position, { closeUp: true })}
        actions={
          <IconButton
            role="checkbox"
            aria-checked={isDone}
            label={`Done: ${marker.name} at ${formatPoint(marker)}`}
            icon={isDone ? CircleCheck : Circle}
            kind={isDone ? 'primary' : 'quiet'}
            onPress={() => tick(marker, !isDone)}
          />
        }
      />
    );
  };
  const more = (): void => setLimit((current) => (current < shown.length ? current + PAGE_SIZE : current));
  return (
    <View testID="marker list" style={styles.list}>
      <LongList
        items={lines}
        keyOf={(line) => String(typeof line === 'number' ? line : `pin/${line[0]}`)}
        typeOf={(line) => typeof line}
        renderItem={(line) => (typeof line === 'number' ? markerRow(line) : pinRow(...line))}
        rowHeight={76}
        onEndReached={more}
        header={
          shown.length > 0 && (
            <Text variant="caption" tone="muted" style={styles.note}>
              {`${formatCount(shown.length, 'marker')}, nearest to ${formatPoint({ x, y })} first`}
            </Text>
          )
        }
        footer={
          <View style={styles.note}>
            {shown.length > limit && (
              <Button label={`Show more (${formatNumber(shown.length - limit)} left)`} onPress={more} />
            )}
            {shown.length === 0 && markers.complete && (
              <EmptyState
                icon={MapPinOff}
                title="No markers to show"
                message={
                  index.count === 0
                    ? 'This map has none. You can add pins of your own.'
                    : 'Turn on a type, clear a filter or choose another map.'
                }
              />
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: contentWidth.text, alignSelf: 'center', pointerEvents: 'auto' },
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
