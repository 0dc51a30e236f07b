import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Box } from './map-camera';

/** Markers of one layer and region, with the in-game box around them. */
export interface MarkerPlace extends Box {
  layerId: string;
  regionId: string | null;
  count: number;
}

export function countOnLayer(places: readonly MarkerPlace[], layerId: string): number {
  return sumBy(places, (place) => (place.layerId === layerId ? place.count : 0));
}

/**
 * Where to show some markers: those in the wanted region if it has any, on the wanted layer if it has any of those,
 * and otherwise on the layer that has the most. Null when there are none at all.
 */
export function choosePlace(
  places: readonly MarkerPlace[],
  wanted: { layerId?: string; regionId?: string },
): { layerId: string; box: Box } | null {
  const inRegion = places.filter((place) => place.regionId === wanted.regionId);
  const candidates = inRegion.length > 0 ? inRegion : places;
  const best =
    candidates.find((place) => place.layerId === wanted.layerId) ??
    maxBy(candidates, (place) => countOnLayer(candidates, place.layerId));
  if (!best) return null;
  const boxes = candidates.filter((place) => place.layerId === best.layerId);
  const edges = (edge: keyof Box): number[] => boxes.map((box) => box[edge]);
  return {
    layerId: best.layerId,
    box: {
      left: Math.min(...edges('left')),
      top: Math.min(...edges('top')),
      right: Math.max(...edges('right')),
      bottom: Math.max(...edges('bottom')),
    },
  };
}
