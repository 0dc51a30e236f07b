import type { ReactNode } from 'react';
import { MarkerPanel } from './marker-panel';
import { Panel } from './panel';
import { PinPanel } from './pin-panel';
import { RoutePanel } from './route-panel';
import type { Scene } from './sprites';
import type { MapActions } from './use-map-state';
import type { OpenSheet, SetSheet } from './use-open-sheet';
import type { ActiveRoute } from './use-route';

interface MapPanelProps {
  scene: Scene;
  route: ActiveRoute | null;
  sheet: OpenSheet | null;
  setSheet: SetSheet;
  actions: MapActions;
}

/** The one panel that lies over the map: for choosing a start, else for what is selected, else for the route. */
export function MapPanel({ scene, route, sheet, setSheet, actions }: MapPanelProps): ReactNode {
  const { index, done } = scene.markers;
  const { selection } = scene;
  const close = (): void => actions.select(null);

  if (sheet?.kind === 'routeStart') {
    return (
      <Panel
        title="Where do you start?"
        subtitle="Tap the spot on the map."
        look="pin"
        closeLabel="Cancel"
        onClose={() => setSheet({ kind: 'route', goal: sheet.goal })}
      />
    );
  }
  const at = selection?.kind === 'marker' ? index.positionOf(selection.id) : undefined;
  if (at !== undefined) {
    return (
      <MarkerPanel
        key={at}
        marker={index.markerAt(at)}
        done={done[at] === 1}
        onFindAll={(name) => void actions.find({ name }, index.layer.id)}
        onClose={close}
      />
    );
  }
  const pin = selection?.kind === 'pin' && scene.pins.get(selection.id);
  if (selection && pin) {
    const { id } = selection;
    return (
      <PinPanel id={id} pin={pin} onEdit={() => setSheet({ kind: 'pin', draft: { ...pin, id } })} onClose={close} />
    );
  }
  return (
    route && (
      <RoutePanel
        index={index}
        route={route}
        onStep={(point) => actions.steer(index.layer.id, { point, closeUp: true })}
      />
    )
  );
}
