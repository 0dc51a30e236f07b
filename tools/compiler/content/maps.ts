import type { MarkersTable } from '@/schema/content-tables';
import { TILE_SIZE, type MapLayer } from '@/schema/map';
import { groupBy, lookUp } from '../collections';
import type { SourceImage } from '../source/images';
import type { PackSource } from '../source/read-source';
import type { Tables } from '../source/tables';

/** A layer before its tiles are cut, which is when the colour of its edge comes to light. */
export interface PlannedLayer extends Omit<MapLayer, 'background'> {
  image: SourceImage;
}

export function compileLayers({ tables, mapImages }: PackSource): PlannedLayer[] {
  const labels = groupBy(tables.map_labels, (row) => row.map);
  const markers = groupBy(tables.markers, (row) => row.map);
  return tables.maps.map(({ id, name, description, left, right, top, bottom, image: written }) => {
    const image = lookUp(mapImages, written);
    return {
      id,
      name,
      description,
      width: image.width,
      height: image.height,
      bounds: { left, right, top, bottom },
      maxZoom: Math.max(0, Math.ceil(Math.log2(Math.max(image.width, image.height) / TILE_SIZE))),
      tileFolder: `tiles/${image.hash}`,
      labels: (labels.get(id) ?? []).map((row) => ({ name: row.name, x: row.x, y: row.y, regionId: row.region })),
      markerCount: markers.get(id)?.length ?? 0,
      image,
    };
  });
}

export function compileMarkers({ markers }: Tables): MarkersTable[] {
  return markers.map((row) => ({
    id: row.id,
    layerId: row.map,
    type: row.type,
    name: row.name,
    x: row.x,
    y: row.y,
    regionId: row.region,
    entryKey: row.entry,
    dropTableId: row.drops,
    respawn: row.respawn.kind,
    respawnMinutes: row.respawn.minutes,
    level: row.level,
  }));
}
