export const MARKER_TYPES = ['chest', 'gather', 'alpha', 'npc', 'quest', 'spawn', 'travel'] as const;

export type MarkerType = (typeof MARKER_TYPES)[number];

export const RESPAWN_KINDS = ['never', 'timer', 'daily'] as const;

export type RespawnKind = (typeof RESPAWN_KINDS)[number];

/** In-game coordinates of the image's edges. Either axis may run in either direction. */
export interface MapBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A place name that the app draws on the map, at in-game coordinates. */
interface MapLabel {
  name: string;
  x: number;
  y: number;
  regionId: string | null;
}

export const TILE_SIZE = 512;

export interface MapLayer {
  id: string;
  name: string;
  description: string | null;
  /** Of the full image, in pixels. */
  width: number;
  height: number;
  bounds: MapBounds;
  /** Zoom 0 fits in one tile; each zoom doubles the last; `maxZoom` is the image at full size. */
  maxZoom: number;
  tileFolder: string;
  /** `#rrggbb` of the image's edge, to paint around it. */
  background: string;
  labels: MapLabel[];
  markerCount: number;
}

/** Tiles on the right and bottom edges are padded with transparency to the full tile size. */
export function tilePath(layer: Pick<MapLayer, 'tileFolder'>, zoom: number, column: number, row: number): string {
  return `${layer.tileFolder}/${zoom}/${column}_${row}.webp`;
}
