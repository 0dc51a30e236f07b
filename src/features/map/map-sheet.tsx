import { type ReactNode, useDeferredValue } from 'react';
import { boxAroundMarkers } from '@/rules/marker-filter';
import type { MapSettings } from '@/schema/personal/map';
import { FindSheet } from './find-sheet';
import { LayerPicker, StackPicker } from './map-pickers';
import { PinForm } from './pin-form';
import { ProgressSheet } from './progress-sheet';
import { RouteSheet } from './route-sheet';
import type { Scene } from './sprites';
import type { MapActions } from './use-map-state';
import type { OpenSheet, SetSheet } from './use-open-sheet';
import { useViewMiddle } from './use-view-middle';

/** A route opens on this many. All of a long one would lie on top of each other. */
const FRAMED_STOPS = 8;

interface MapSheetProps {
  sheet: OpenSheet;
  setSheet: SetSheet;
  scene: Scene;
  settings: MapSettings;
  actions: MapActions;
}

/** The open sheet, and what its choice does to the map. */
export function MapSheet({ sheet, setSheet, scene, settings, actions }: MapSheetProps): ReactNode {
  const { markers, pins, selection } = scene;
  const { index } = markers;
  const { layer } = index;
  const filter = { markers, settings, change: actions.change };
  const middle = useViewMiddle(layer);
  const close = (): void => setSheet(null);
  const showLayer = (layerId: string): void => {
    actions.select(null);
    actions.change({ layerId, regionId: layerId === layer.id ? settings.regionId : null });
  };
  // Most sheets begin with a pass over the layer, which must not hold up the press that opened them.
  if (!useDeferredValue(true, false)) return null;

  switch (sheet.kind) {
    case 'layers':
      return (
        <LayerPicker
          current={layer}
          target={settings.search?.target ?? null}
          onPick={({ id }) => showLayer(id)}
          onClose={close}
        />
      );
    case 'find':
      return <FindSheet index={index} onPick={(target) => void actions.find(target, layer.id)} onClose={close} />;
    case 'progress':
      return <ProgressSheet {...filter} onFrame={(box) => actions.steer(layer.id, { box })} onClose={close} />;
    case 'stack':
      return (
        <StackPicker
          markers={markers}
          members={sheet.members}
          onPick={(at) => actions.openMarker(index, at, { closeUp: false })}
          onClose={close}
        />
      );
    case 'pin': {
      const draft = sheet.draft ?? middle;
      return (
        <PinForm
          layer={layer}
          draft={draft}
          onSaved={(id, pin) => actions.openPin(id, pin, { closeUp: pin.x !== draft.x || pin.y !== draft.y })}
          onClose={close}
        />
      );
    }
    case 'route': {
      const openAt = selection?.kind === 'marker' ? index.positionOf(selection.id) : undefined;
      const here =
        openAt === undefined
          ? { ...middle, name: 'Middle of the view' }
          : { ...index.pointAt(openAt), name: index.factAt('name', openAt) };
      return (
        <RouteSheet
          key={layer.id}
          filter={filter}
          pins={pins}
          goal={sheet.goal}
          here={sheet.spot ? { ...sheet.spot, name: 'The spot you chose' } : here}
          onChooseSpot={(goal) => {
            actions.select(null);
            actions.change({ asList: false });
            setSheet({ kind: 'routeStart', goal });
          }}
          onChooseLayer={(layerId) => {
            setSheet({ kind: 'route', goal: 'needs' });
            showLayer(layerId);
          }}
          onStarted={(stops) => {
            actions.select(null);
            const box = boxAroundMarkers(index, Uint32Array.from(stops.slice(0, FRAMED_STOPS)));
            if (box) actions.steer(layer.id, { box, aboveRoute: true });
          }}
          onClose={close}
        />
      );
    }
    case 'routeStart':
      return null;
  }
}
