import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFilteredMarkers } from '@/data/personal/use-filtered-markers';
import { useRecords } from '@/data/personal/use-records';
import type { MarkerIndex } from '@/rules/marker-index';
import type { Point } from '@/schema/map-index';
import { mapPinRecords } from '@/schema/personal/map';
import { space } from '@/ui/theme';
import { FilterBar } from './filter-bar';
import { MapButtons, MapChoices, MapToast } from './map-controls';
import { MapPanel } from './map-panel';
import { MapSheet } from './map-sheet';
import { MapView, type MapViewHandle } from './map-view';
import { MarkerList } from './marker-list';
import { roundPoint } from './marker-text';
import type { Scene, Selection, SpriteTarget } from './sprites';
import { useCramped } from './use-cramped';
import type { MapState } from './use-map-state';
import type { OpenSheet, SetSheet } from './use-open-sheet';
import { useRoute } from './use-route';

interface LayerViewProps {
  index: MarkerIndex;
  state: MapState;
  sheet: OpenSheet | null;
  setSheet: SetSheet;
  /** The header's buttons, when it has no room for them. */
  tools: ReactNode;
}

/** One layer of the map, as a map or as a list, with its filters, panels and sheets. */
export function LayerView({ index, state, sheet, setSheet, tools }: LayerViewProps): ReactNode {
  const { settings, actions } = state;
  const { layer } = index;
  const markers = useFilteredMarkers(index, settings);
  const allPins = useRecords(mapPinRecords);
  const pins = new Map([...allPins].filter(([, pin]) => pin.layerId === layer.id));
  const route = useRoute(markers);
  // A deleted pin, or a marker that an update removed, is no longer selected.
  const exists = ({ kind, id }: Selection): boolean =>
    kind === 'pin' ? pins.has(id) : index.positionOf(id) !== undefined;
  const selection = state.selection && exists(state.selection) ? state.selection : null;
  const scene: Scene = { markers, pins, selection, route: route?.drawing };
  const choosingSpot = sheet?.kind === 'routeStart';
  const { asList } = settings;
  // With too little room, every control but the zoom joins the one line that scrolls.
  const cramped = useCramped();
  const map = useRef<MapViewHandle>(null);

  const onTap = (target: SpriteTarget | null, point: Point): void => {
    if (choosingSpot) setSheet({ kind: 'route', goal: sheet.goal, spot: roundPoint(layer, point) });
    else if (target?.kind === 'cluster') setSheet({ kind: 'stack', members: target.members });
    else {
      actions.select(target);
      if (target) actions.steer(layer.id, { point, closeUp: false });
    }
  };
  const filter = { markers, settings, change: actions.change };
  const choices = <MapChoices {...filter} setSheet={setSheet} floating={!asList && !cramped} />;
  return (
    <>
      <FilterBar {...filter}>
        {tools}
        {cramped && choices}
      </FilterBar>
      <View style={styles.stage}>
        {!asList && (
          <MapView
            ref={map}
            scene={scene}
            choosingSpot={choosingSpot}
            request={state.request?.layerId === layer.id ? state.request.request : null}
            onRequestFollowed={actions.withdrawRequest}
            onMoved={actions.forgetLink}
            onTap={onTap}
            onLongPress={(point) => setSheet({ kind: 'pin', draft: roundPoint(layer, point) })}
            onCancel={() => actions.select(null)}
          />
        )}
        <View style={styles.clearOfPanel}>
          {!cramped && <View style={styles.choices}>{choices}</View>}
          {asList ? (
            <MarkerList key={layer.id} markers={markers} actions={actions} />
          ) : (
            <MapButtons
              markers={markers}
              onAddPin={selection || route || choosingSpot ? null : () => setSheet({ kind: 'pin' })}
              onZoom={(factor) => map.current?.zoom(factor)}
            />
          )}
          <MapToast />
        </View>
        <MapPanel scene={scene} route={route} sheet={sheet} setSheet={setSheet} actions={actions} />
      </View>
      {sheet && <MapSheet sheet={sheet} setSheet={setSheet} scene={scene} settings={settings} actions={actions} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  clearOfPanel: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
});
