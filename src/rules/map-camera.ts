import { cellSide, DEEPEST_LEVEL, type LayerGeometry, type Point, toGame, toPixel } from '@/schema/map-index';
import type { MapPosition } from '@/schema/personal/map';

// A function that is marked 'worklet' also runs on the UI thread, and so may call only others that are.

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * An image pixel is drawn at `pixel * scale + (x, y)`, in points from the middle of the view. Since that is linear,
 * easing all three together keeps the point that is zoomed about still.
 */
export interface Camera extends Point {
  scale: number;
}

/** A layer in a view of some size. */
export interface Stage {
  view: Size;
  image: Size;
  maxZoom: number;
  minScale: number;
  maxScale: number;
}

/** The cells of one quadtree level that are drawn, with both ends included. */
export interface CellWindow extends Box {
  level: number;
}

/** A cell is from this to twice this many points wide on screen, and holds at most one cluster. */
export const MIN_CELL_POINTS = 64;

/** Markers nearer than this on screen would hide each other. */
export const MIN_GAP_POINTS = 16;

/** Past the image's own resolution, so that markers which are a few pixels apart can be told apart. */
const MAX_SCALE = 8;

export function stageFor({ width, height, maxZoom }: LayerGeometry, view: Size): Stage {
  const minScale = Math.min(view.width / width, view.height / height);
  return { view, image: { width, height }, maxZoom, minScale, maxScale: Math.max(MAX_SCALE, minScale * 4) };
}

function within(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the middle of the view on the image. */
export function keepOnMap({ image }: Stage, { x, y, scale }: Camera): Camera {
  'worklet';
  return { x: within(x, -image.width * scale, 0), y: within(y, -image.height * scale, 0), scale };
}

/** `focus` is in points from the middle of the view, and stays over the same pixel. */
export function zoomAbout(stage: Stage, camera: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const scale = within(camera.scale * factor, stage.minScale, stage.maxScale);
  const ratio = scale / camera.scale;
  return keepOnMap(stage, {
    x: focus.x + (camera.x - focus.x) * ratio,
    y: focus.y + (camera.y - focus.y) * ratio,
    scale,
  });
}

export function pixelToView({ x, y, scale }: Camera, pixel: Point): Point {
  'worklet';
  return { x: pixel.x * scale + x, y: pixel.y * scale + y };
}

export function viewToPixel({ x, y, scale }: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export const VIEW_MIDDLE: Point = { x: 0, y: 0 };

/** Shows `pixel` at `point` of the view. */
export function cameraAt(stage: Stage, pixel: Point, wantedScale: number, point: Point = VIEW_MIDDLE): Camera {
  const scale = within(wantedScale, stage.minScale, stage.maxScale);
  return keepOnMap(stage, { x: point.x - pixel.x * scale, y: point.y - pixel.y * scale, scale });
}

/** Where a single place is shown: close enough to find it, far enough to know where that is. */
export function closeUpScale({ minScale }: Stage): number {
  return Math.max(2, minScale * 2);
}

/** Room for the markers on a box's edge, and for the controls that float over the map. */
const FRAME_SHARE = 0.72;

function measureBox(layer: LayerGeometry, { view }: Stage, box: Box): { middle: Point; extent: number; fit: number } {
  const one = toPixel(layer, { x: box.left, y: box.top });
  const other = toPixel(layer, { x: box.right, y: box.bottom });
  const width = Math.abs(other.x - one.x);
  const height = Math.abs(other.y - one.y);
  return {
    middle: { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 },
    extent: Math.hypot(width, height),
    fit: Math.min(view.width / width, view.height / height) * FRAME_SHARE,
  };
}

/** Fits a box of in-game coordinates into the view. */
export function frameBox(layer: LayerGeometry, stage: Stage, box: Box): Camera {
  const { middle, fit } = measureBox(layer, stage, box);
  return cameraAt(stage, middle, Math.min(fit, closeUpScale(stage)));
}

/** One step into the cluster that fills this in-game box. Null when no zoom would take it apart. */
export function zoomIntoBox(layer: LayerGeometry, stage: Stage, { scale }: Camera, box: Box): Camera | null {
  const { middle, extent, fit } = measureBox(layer, stage, box);
  if (scale >= stage.maxScale || extent * stage.maxScale < MIN_GAP_POINTS) return null;
  return cameraAt(stage, middle, within(fit, scale * 2, scale * 4));
}

/** Without a saved position, the whole map. */
export function cameraFromPosition(layer: LayerGeometry, stage: Stage, position: MapPosition | undefined): Camera {
  if (!position) return cameraAt(stage, { x: layer.width / 2, y: layer.height / 2 }, stage.minScale);
  return cameraAt(stage, toPixel(layer, position), position.span / layer.width);
}

export function positionFromCamera(layer: LayerGeometry, camera: Camera): MapPosition {
  return { ...toGame(layer, viewToPixel(camera, VIEW_MIDDLE)), span: camera.scale * layer.width };
}

function levelAt(maxZoom: number, scale: number): number {
  'worklet';
  return within(Math.floor(Math.log2((cellSide(maxZoom, 0) * scale) / MIN_CELL_POINTS)), 0, DEEPEST_LEVEL);
}

/** The cells in view and a margin. Its edges move in steps of two cells, so that most frames leave it as it is. */
export function windowFor({ view, image, maxZoom }: Stage, camera: Camera): CellWindow {
  'worklet';
  const level = levelAt(maxZoom, camera.scale);
  const side = cellSide(maxZoom, level);
  const first = viewToPixel(camera, { x: -view.width / 2, y: -view.height / 2 });
  const last = viewToPixel(camera, { x: view.width / 2, y: view.height / 2 });
  const margin = 0.75;
  const from = (pixel: number): number => Math.max(0, Math.floor((pixel / side - margin) / 2) * 2);
  const to = (pixel: number, size: number): number =>
    Math.min(Math.ceil(size / side) - 1, Math.floor((pixel / side + margin) / 2) * 2 + 1);
  return {
    level,
    left: from(first.x),
    top: from(first.y),
    right: to(last.x, image.width),
    bottom: to(last.y, image.height),
  };
}

/** A tile is four cells wide, which gives each point of the screen one to two pixels of the image. */
const LEVELS_PER_TILE = 2;

/** The tiles beneath a window, as a window whose level is the tiles' zoom. */
export function tilesFor(maxZoom: number, cells: CellWindow): CellWindow {
  const level = within(cells.level - LEVELS_PER_TILE, 0, maxZoom);
  const shift = cells.level - level;
  return {
    level,
    left: cells.left >> shift,
    top: cells.top >> shift,
    right: cells.right >> shift,
    bottom: cells.bottom >> shift,
  };
}

export function cellsOf({ left, top, right, bottom }: Box): { column: number; row: number }[] {
  const cells = [];
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) cells.push({ column, row });
  }
  return cells;
}
