import { useRecords } from '@/data/personal/use-records';
import type { MapLayer } from '@/schema/map';
import { type Point, toGame } from '@/schema/map-index';
import { mapPositionRecords } from '@/schema/personal/map';
import { roundPoint } from './marker-text';

/** The in-game coordinates where the camera last rested. Each rest renders the caller again, so call it low down. */
export function useViewMiddle(layer: MapLayer): Point {
  const position = useRecords(mapPositionRecords).get(layer.id);
  return roundPoint(layer, position ?? toGame(layer, { x: layer.width / 2, y: layer.height / 2 }));
}
