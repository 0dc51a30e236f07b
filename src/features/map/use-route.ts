import { useMemo } from 'react';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { usePreference } from '@/data/personal/use-records';
import { fastTravelOf, type Leg, legsOf } from '@/rules/route-plan';
import { routePreference, type SavedRoute } from '@/schema/personal/route';
import type { MapRoute } from './sprites';

export interface ActiveRoute {
  saved: SavedRoute;
  /** Null for a marker that an update removed. */
  stops: ({ position: number; leg: Leg } | null)[];
  /** The stop to go to next, or the number of stops once all are behind. */
  current: number;
  /** The stop that a step back returns to. One that the player ticked by hand stays behind. */
  previous: number | null;
  drawing: MapRoute;
}

/** The player's route laid over today's markers, if it is on this layer. */
export function useRoute({ index, done }: LayerMarkers): ActiveRoute | null {
  const [saved] = usePreference(routePreference);
  const onLayer = saved?.layerId === index.layer.id ? saved : null;
  const { start, markerIds } = onLayer ?? {};
  const stops = useMemo(() => {
    if (!start || !markerIds) return [];
    const positions = markerIds.map((id) => index.positionOf(id));
    const points = positions.flatMap((at) => (at === undefined ? [] : index.pointAt(at)));
    const legs = legsOf(start, points, fastTravelOf(index)).reverse();
    return positions.map((position) => (position === undefined ? null : { position, leg: legs.pop()! }));
  }, [index, start, markerIds]);

  return useMemo(() => {
    if (!onLayer) return null;
    const next = stops.findIndex((stop, order) => order >= onLayer.passed && !(stop && done[stop.position]));
    const current = next < 0 ? stops.length : next;
    const ticked = new Set(onLayer.tickedIds);
    const reopenable = stops
      .slice(0, current)
      .flatMap((stop, order) => (stop && done[stop.position] && !ticked.has(index.idAt(stop.position)) ? [] : order));
    const legs = stops.slice(current).flatMap((stop, ahead): MapRoute['legs'] => {
      if (!stop) return [];
      const { from, via, to } = stop.leg;
      if (via === null) return [{ from, to }];
      const landing = index.pointAt(via);
      // Only the next jump is drawn: all of them would criss-cross the map.
      return [...(ahead === 0 ? [{ from, to: landing, jump: true }] : []), { from: landing, to }];
    });
    const marks = stops.flatMap((stop, order) =>
      stop
        ? {
            ...stop.leg.to,
            label: `${order + 1}`,
            done: order < current || done[stop.position] === 1,
            isNext: order === current,
            markerId: index.idAt(stop.position),
          }
        : [],
    );
    return { saved: onLayer, stops, current, previous: reopenable.at(-1) ?? null, drawing: { legs, stops: marks } };
  }, [onLayer, stops, index, done]);
}
