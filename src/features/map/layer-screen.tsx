import { useNavigation } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapGlyph from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { readMarkerPlaces } from '@/data/content/map';
import { useOpenPack } from '@/data/content/use-catalog';
import { useFilteredMarkers } from '@/data/personal/use-filtered-markers';
import { useRecords, useRecordWriter } from '@/data/personal/use-records';
import { choosePlace } from '@/rules/map-places';
import { boxAroundMarkers } from '@/rules/marker-filter';
import type { MarkerIndex, Positions } from '@/rules/marker-index';
import { type Point, toGame } from '@/schema/map-index';
import { mapPinRecords, mapPositionRecords, type MapTarget } from '@/schema/personal/map';
import { IconButton } from '@/ui/button';
import { useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { FilterBar } from './filter-bar';
import { FindSheet } from './find-sheet';
import { MapControls } from './map-controls';
import { LayerPicker, StackPicker } from './map-pickers';
import { MapView, type MapViewHandle } from './map-view';
import { MarkerList } from './marker-list';
import { MarkerPanel } from './marker-panel';
import { roundPoint } from './marker-text';
import { type PinDraft, PinForm, PinPanel } from './pins';
import { ProgressSheet } from './progress-sheet';
import { RoutePanel } from './route-panel';
import { RouteSheet } from './route-sheet';
import type { Selection, SpriteTarget } from './sprites';
import type { MapState } from './use-map-state';
import { useRoute } from './use-route';

type OpenSheet = 'layers' | 'find' | 'progress' | 'route' | { stack: Positions } | { pin: PinDraft } | null;

/** One layer of the map, as a map or as a list, with its filters, panels and sheets. */
export function LayerScreen({ index, state }: { index: MarkerIndex; state: MapState }): ReactNode {
  const { settings, selection, actions } = state;
  const { layer } = index;
  const { database, folder } = useOpenPack();
  const markers = useFilteredMarkers(index, settings);
  const allPins = useRecords(mapPinRecords);
  const pins = useMemo(() => new Map([...allPins].filter(([, pin]) => pin.layerId === layer.id)), [allPins, layer]);
  const route = useRoute(markers);
  const scene = useMemo(() => ({ markers, pins, selection, route: route?.drawing }), [markers, pins, selection, route]);
  const position = useRecords(mapPositionRecords).get(layer.id);
  const positions = useRecordWriter(mapPositionRecords);
  const middle = roundPoint(layer, position ?? toGame(layer, { x: layer.width / 2, y: layer.height / 2 }));
  const map = useRef<MapViewHandle>(null);
  const navigation = useNavigation<{ setParams: (params: { route: undefined }) => void }>();
  const linkedToRoute = useRouteParams<'route'>().route === 'needs';
  const [chosenSheet, setSheet] = useState<OpenSheet>(null);
  const sheet = linkedToRoute ? 'route' : chosenSheet;
  const closeSheet = (): void => {
    setSheet(null);
    if (linkedToRoute) navigation.setParams({ route: undefined });
  };
  const closePanel = (): void => actions.select(null);

  const open = (chosen: Selection, point: Point, closeUp: boolean): void => {
    actions.select(chosen);
    actions.steer(layer.id, { point, closeUp });
  };
  const openMarker = (at: number, closeUp: boolean): void =>
    open({ kind: 'marker', id: index.idAt(at) }, index.pointAt(at), closeUp);
  const onTap = (target: SpriteTarget | null, point: Point): void => {
    if (!target) closePanel();
    else if (target.kind === 'cluster') setSheet({ stack: target.members });
    else open(target, point, false);
  };
  const find = async (target: MapTarget): Promise<void> => {
    closePanel();
    actions.change({ search: { target, hiddenTypes: [] }, regionId: null });
    const place = choosePlace(await readMarkerPlaces(database, target), { layerId: layer.id });
    if (place) actions.steer(place.layerId, { box: place.box });
  };
  const addPin = (point: Point): void => setSheet({ pin: roundPoint(layer, point) });

  const selectedAt = selection?.kind === 'marker' ? index.positionOf(selection.id) : undefined;
  const pin = selection?.kind === 'pin' ? pins.get(selection.id) : undefined;
  return (
    <Screen
      title="Map"
      width="full"
      actions={
        <>
          <IconButton label="Plan a route" icon={Route} onPress={() => setSheet('route')} />
          <IconButton label="Find on this map" icon={Search} onPress={() => setSheet('find')} />
          <IconButton
            label={settings.asList ? 'Show as map' : 'Show as list'}
            icon={settings.asList ? MapGlyph : List}
            onPress={() => actions.change({ asList: !settings.asList })}
          />
        </>
      }
    >
      <FilterBar markers={markers} settings={settings} change={actions.change} />
      <View style={styles.stage}>
        {!settings.asList && (
          <MapView
            key={`${folder}/${layer.id}`}
            ref={map}
            scene={scene}
            position={position}
            request={state.request?.layerId === layer.id ? state.request.request : null}
            onRequestFollowed={actions.withdrawRequest}
            onRest={(rested, byPlayer) => {
              void positions.put(layer.id, rested);
              if (byPlayer) actions.forgetLink();
            }}
            onTap={onTap}
            onLongPress={addPin}
            onCancel={closePanel}
          />
        )}
        <MapControls
          markers={markers}
          settings={settings}
          change={actions.change}
          middle={middle}
          panelOpen={selectedAt !== undefined || pin !== undefined || route !== null}
          onOpen={setSheet}
          onAddPin={() => addPin(middle)}
          onZoom={(factor) => map.current?.zoom(factor)}
        >
          {settings.asList && (
            <MarkerList
              key={layer.id}
              markers={markers}
              from={middle}
              onOpenMarker={(at) => openMarker(at, true)}
              onOpenPin={(id, point) => open({ kind: 'pin', id }, point, true)}
            />
          )}
        </MapControls>
        {selectedAt !== undefined && (
          <MarkerPanel
            key={selectedAt}
            marker={index.markerAt(selectedAt)}
            done={markers.done[selectedAt] === 1}
            onFindAll={(name) => void find({ name })}
            onClose={closePanel}
          />
        )}
        {route && selectedAt === undefined && !pin && (
          <RoutePanel
            index={index}
            route={route}
            onStep={(point) => actions.steer(layer.id, { point, closeUp: true })}
          />
        )}
        {selection && pin && (
          <PinPanel
            id={selection.id}
            pin={pin}
            onEdit={() => setSheet({ pin: { ...pin, id: selection.id } })}
            onClose={closePanel}
          />
        )}
      </View>
      {sheet === 'layers' && (
        <LayerPicker
          current={layer}
          target={settings.search?.target ?? null}
          onPick={({ id }) => {
            closePanel();
            actions.change({ layerId: id, regionId: id === layer.id ? settings.regionId : null });
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'find' && <FindSheet index={index} onPick={(target) => void find(target)} onClose={closeSheet} />}
      {sheet === 'route' && (
        <RouteSheet
          markers={markers}
          pins={pins}
          here={
            selectedAt === undefined
              ? { ...middle, name: 'Middle of the view' }
              : { ...index.pointAt(selectedAt), name: index.factAt('name', selectedAt) }
          }
          onStarted={(stops) => {
            closePanel();
            const box = boxAroundMarkers(index, Uint32Array.from(stops));
            if (box) actions.steer(layer.id, { box });
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'progress' && (
        <ProgressSheet
          markers={markers}
          settings={settings}
          change={actions.change}
          onFrame={(box) => actions.steer(layer.id, { box })}
          onClose={closeSheet}
        />
      )}
      {typeof sheet === 'object' && sheet && 'stack' in sheet && (
        <StackPicker
          markers={markers}
          members={sheet.stack}
          onPick={(at) => openMarker(at, false)}
          onClose={closeSheet}
        />
      )}
      {typeof sheet === 'object' && sheet && 'pin' in sheet && (
        <PinForm
          layer={layer}
          draft={sheet.pin}
          onSaved={(id, saved) => open({ kind: 'pin', id }, saved, saved.x !== sheet.pin.x || saved.y !== sheet.pin.y)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
