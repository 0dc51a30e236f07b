import type { MarkersTable } from './content-tables';
import { type MapLayer, TILE_SIZE } from './map';

export interface Point {
  x: number;
  y: number;
}

export type LayerGeometry = Pick<MapLayer, 'width' | 'height' | 'bounds' | 'maxZoom'>;

/** From in-game coordinates to pixels of the layer's full image. */
export function toPixel({ width, height, bounds }: LayerGeometry, { x, y }: Point): Point {
  return {
    x: ((x - bounds.left) / (bounds.right - bounds.left)) * width,
    y: ((y - bounds.top) / (bounds.bottom - bounds.top)) * height,
  };
}

export function toGame({ width, height, bounds }: LayerGeometry, { x, y }: Point): Point {
  return {
    x: bounds.left + (x / width) * (bounds.right - bounds.left),
    y: bounds.top + (y / height) * (bounds.bottom - bounds.top),
  };
}

/** The depth of the quadtree. Level n cuts the square that the tiles cover into 2^n by 2^n cells. */
export const DEEPEST_LEVEL = 15;

/** In image pixels. */
export function cellSide(maxZoom: number, level: number): number {
  'worklet';
  return TILE_SIZE * 2 ** (maxZoom - level);
}

function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

/** The Morton code of a cell: with markers sorted by it, every cell of every level is one unbroken run. */
export function cellCode(column: number, row: number): number {
  return spreadBits(column) | (spreadBits(row) << 1);
}

/** The code of the deepest cell that holds these in-game coordinates. */
export function pointCode(layer: LayerGeometry, point: Point): number {
  const { x, y } = toPixel(layer, point);
  const side = cellSide(layer.maxZoom, DEEPEST_LEVEL);
  const cell = (pixel: number, size: number): number =>
    Math.max(0, Math.min(Math.floor(pixel / side), Math.ceil(size / side) - 1));
  return cellCode(cell(x, layer.width), cell(y, layer.height));
}

/** What many markers have in common, so that each distinct value is stored once. */
export const MARKER_FACTS = [
  'type',
  'name',
  'regionId',
  'entryKey',
  'dropTableId',
  'respawn',
  'respawnMinutes',
  'level',
] as const satisfies (keyof MarkersTable)[];

export type MarkerFact = (typeof MARKER_FACTS)[number];

type PickArray = Uint8ArrayConstructor | Uint16ArrayConstructor | Uint32ArrayConstructor;

/** The narrowest array that can point into so many values. */
export function pickArrayFor(valueCount: number): PickArray {
  return valueCount <= 2 ** 8 ? Uint8Array : valueCount <= 2 ** 16 ? Uint16Array : Uint32Array;
}

/**
 * One column of a layer's markers, in Morton order. A layer without markers has no rows.
 *
 * | `name` | `bytes`, little-endian | `json` |
 * |---|---|---|
 * | `code` | uint32 Morton codes | |
 * | `x`, `y` | float64 in-game coordinates | |
 * | `id` | uint32: where each id ends | all ids as one string |
 * | `byId` | uint32 positions, ordered by id | |
 * | a fact | a pick from the values for each marker | the distinct values |
 */
export interface MarkerColumnsTable {
  layerId: string;
  name: 'code' | 'x' | 'y' | 'id' | 'byId' | MarkerFact;
  bytes: Uint8Array;
  json: string | null;
}
