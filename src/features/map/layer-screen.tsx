import List from 'lucide-react-native/icons/list';
import MapGlyph from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useOpenPack } from '@/data/content/use-catalog';
import { useFilteredMarkers } from '@/data/personal/use-filtered-markers';
import { useRecords } from '@/data/personal/use-records';
import type { MarkerIndex } from '@/rules/marker-index';
import type { Point } from '@/schema/map-index';
import { mapPinRecords } from '@/schema/personal/map';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { FilterBar } from './filter-bar';
import { MapButtons, MapChoices } from './map-controls';
import { MapPanel } from './map-panels';
import { MapSheet } from './map-sheets';
import { MapView, type MapViewHandle } from './map-view';
import { MarkerList } from './marker-list';
import { roundPoint } from './marker-text';
import type { Scene, SpriteTarget } from './sprites';
import type { MapState } from './use-map-state';
import { useOpenSheet } from './use-open-sheet';
import { useRoute } from './use-route';

/** One layer of the map, as a map or as a list, with its filters, panels and sheets. */
export function LayerScreen({ index, state }: { index: MarkerIndex; state: MapState }): ReactNode {
  const { settings, selection, actions } = state;
  const { layer } = index;
  const { folder } = useOpenPack();
  const markers = useFilteredMarkers(index, settings);
  const allPins = useRecords(mapPinRecords);
  const pins = new Map([...allPins].filter(([, pin]) => pin.layerId === layer.id));
  const route = useRoute(markers);
  const scene: Scene = { markers, pins, selection, route: route?.drawing };
  const [sheet, setSheet] = useOpenSheet();
  const asList = useDeferredValue(settings.asList);
  const map = useRef<MapViewHandle>(null);

  const onTap = (target: SpriteTarget | null, point: Point): void => {
    if (sheet?.kind === 'routeStart') setSheet({ kind: 'route', goal: sheet.goal, spot: roundPoint(layer, point) });
    else if (target?.kind === 'cluster') setSheet({ kind: 'stack', members: target.members });
    else {
      actions.select(target);
      if (target) actions.steer(layer.id, { point, closeUp: false });
    }
  };
  return (
    <Screen
      title="Map"
      width="full"
      actions={
        <>
          <IconButton label="Plan a route" icon={Route} onPress={() => setSheet({ kind: 'route' })} />
          <IconButton label="Find on this map" icon={Search} onPress={() => setSheet({ kind: 'find' })} />
          <IconButton
            label={asList ? 'Show as map' : 'Show as list'}
            icon={asList ? MapGlyph : List}
            onPress={() => actions.change({ asList: !asList })}
          />
        </>
      }
    >
      <FilterBar markers={markers} settings={settings} change={actions.change} />
      <View style={styles.stage}>
        {!asList && (
          <MapView
            key={`${folder}/${layer.id}`}
            ref={map}
            scene={scene}
            choosingSpot={sheet?.kind === 'routeStart'}
            request={state.request?.layerId === layer.id ? state.request.request : null}
            onRequestFollowed={actions.withdrawRequest}
            onMoved={actions.forgetLink}
            onTap={onTap}
            onLongPress={(point) => setSheet({ kind: 'pin', draft: roundPoint(layer, point) })}
            onCancel={() => actions.select(null)}
          />
        )}
        <View style={styles.clearOfPanel}>
          <MapChoices markers={markers} settings={settings} change={actions.change} setSheet={setSheet} />
          {asList ? (
            <MarkerList key={layer.id} markers={markers} actions={actions} />
          ) : (
            <MapButtons
              markers={markers}
              onAddPin={() => setSheet({ kind: 'pin' })}
              onZoom={(factor) => map.current?.zoom(factor)}
            />
          )}
        </View>
        <MapPanel scene={scene} route={route} sheet={sheet} setSheet={setSheet} actions={actions} />
      </View>
      {sheet && <MapSheet sheet={sheet} setSheet={setSheet} scene={scene} settings={settings} actions={actions} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  clearOfPanel: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', pointerEvents: 'box-none' },
});
