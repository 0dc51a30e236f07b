import { minBy } from 'es-toolkit/array';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { type CellWindow, MIN_CELL_POINTS } from '@/rules/map-camera';
import { placeLabels } from '@/rules/map-labels';
import { clusterMarkers } from '@/rules/marker-clusters';
import type { Positions } from '@/rules/marker-index';
import type { MapLayer } from '@/schema/map';
import { cellSide, type Point, toPixel } from '@/schema/map-index';
import type { MapPin } from '@/schema/personal/map';
import { mapColors } from '@/ui/theme';
import { clusterPicture, HALO, markerPicture, type Picture, ROUTE_STOP } from './pictures';

/** What a panel can be open for. */
export interface Selection {
  kind: 'marker' | 'pin';
  id: string;
}

export type SpriteTarget = Selection | { kind: 'cluster'; members: Positions };

export interface SpriteText {
  value: string;
  size: number;
  color: string;
  /** With a dark edge, for text that has no picture behind it. */
  outlined?: boolean;
}

/** Something that is centred on a pixel of the map and keeps its size at every zoom. Later sprites lie on top. */
export interface Sprite {
  key: string;
  pixel: Point;
  picture?: Picture;
  text?: SpriteText;
  opacity?: number;
  /** What a tap on it means. */
  target?: SpriteTarget;
}

/** A walk to draw over the map, in in-game coordinates. */
export interface MapRoute {
  /** A jump is fast travel, and is dashed. */
  legs: { from: Point; to: Point; jump?: boolean }[];
  /** A tap on a stop with a `markerId` counts as a tap on that marker. */
  stops: (Point & { label: string; done: boolean; isNext: boolean; markerId?: string })[];
}

export interface Scene {
  markers: LayerMarkers;
  /** Of this layer, by id. */
  pins: ReadonlyMap<string, MapPin>;
  selection: Selection | null;
  route?: MapRoute;
}

const DONE_OPACITY = 0.45;
const LABEL_SIZE = 13;
const LABEL_POINTS_PER_LETTER = 6.5;
/** A picture is round and does not fill its square. */
const PICTURE_SLACK = 5;

/** At most four characters, which is what a cluster has room for. */
function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  if (count < 10_000) return `${Math.floor(count / 100) / 10}k`;
  return count < 1_000_000 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1_000_000)}M`;
}

function markerSprite({ index, done }: LayerMarkers, position: number): Sprite {
  const id = index.idAt(position);
  return {
    key: `marker/${id}`,
    pixel: index.pixelAt(position),
    picture: markerPicture(index.factAt('type', position)),
    opacity: done[position] ? DONE_OPACITY : 1,
    target: { kind: 'marker', id },
  };
}

function pinSprite(layer: MapLayer, id: string, pin: MapPin): Sprite {
  return { key: `pin/${id}`, pixel: toPixel(layer, pin), picture: markerPicture('pin'), target: { kind: 'pin', id } };
}

/** The chosen marker is drawn even when it is filtered out or inside a cluster. */
function selectedSprite({ markers, pins, selection }: Scene): Sprite | undefined {
  if (!selection) return undefined;
  const pin = pins.get(selection.id);
  if (selection.kind === 'pin') return pin && pinSprite(markers.index.layer, selection.id, pin);
  const position = markers.index.positionOf(selection.id);
  return position === undefined ? undefined : markerSprite(markers, position);
}

function clearOfThings(labels: Sprite[], things: Sprite[], scale: number): Sprite[] {
  const place = ({ pixel }: Sprite): Point => ({ x: pixel.x * scale, y: pixel.y * scale });
  const names = labels.map((sprite) => {
    // With a space, so that two names do not read as one.
    const width = `${sprite.text?.value} `.length * LABEL_POINTS_PER_LETTER;
    return { ...place(sprite), width, height: LABEL_SIZE, sprite };
  });
  const discs = things.map((sprite) => {
    const side = (sprite.picture?.size ?? 0) - PICTURE_SLACK;
    return { ...place(sprite), width: side, height: side };
  });
  return placeLabels(names, discs).map(({ sprite, x, y }) => ({ ...sprite, pixel: { x: x / scale, y: y / scale } }));
}

/** Everything to draw over the tiles of a window. */
export function spritesFor(scene: Scene, window: CellWindow, minScale: number): Sprite[] {
  const { index, shown, remaining } = scene.markers;
  const { layer } = index;
  const side = cellSide(layer.maxZoom, window.level);
  const near = ({ pixel }: Sprite): boolean =>
    pixel.x >= (window.left - 1) * side &&
    pixel.x <= (window.right + 2) * side &&
    pixel.y >= (window.top - 1) * side &&
    pixel.y <= (window.bottom + 2) * side;

  const { markers, clusters } = clusterMarkers(index, shown, remaining, window);
  const labels = layer.labels.map((label, order): Sprite => ({
    key: `label/${order}`,
    pixel: toPixel(layer, label),
    text: { value: label.name, size: LABEL_SIZE, color: mapColors.paper, outlined: true },
  }));
  const stops = (scene.route?.stops ?? []).map((stop, order): Sprite => ({
    key: `stop/${order}`,
    pixel: toPixel(layer, stop),
    picture: ROUTE_STOP,
    text: { value: stop.label, size: 12, color: mapColors.ink },
    opacity: stop.done ? DONE_OPACITY : 1,
    target: stop.markerId === undefined ? undefined : { kind: 'marker', id: stop.markerId },
  }));
  const nextStop = stops.find((_, order) => scene.route?.stops[order]?.isNext);
  const selected = selectedSprite(scene);
  const things = [
    ...markers.map(({ position }) => markerSprite(scene.markers, position)),
    ...clusters.map((cluster): Sprite => ({
      key: `cluster/${cluster.key}`,
      pixel: cluster.pixel,
      picture: clusterPicture(cluster.types),
      text: { value: formatClusterCount(cluster.remaining), size: 12, color: mapColors.paper },
      opacity: cluster.remaining > 0 ? 1 : DONE_OPACITY,
      target: { kind: 'cluster', members: cluster.members },
    })),
    ...Array.from(scene.pins, ([id, pin]) => pinSprite(layer, id, pin)).filter(near),
  ];
  return [
    // At the widest zoom that draws these cells, where everything is closest together.
    ...clearOfThings(labels.filter(near), things, Math.max(MIN_CELL_POINTS / side, minScale)),
    ...things.filter(({ key }) => key !== selected?.key),
    ...(selected ? [{ key: 'halo', pixel: selected.pixel, picture: HALO }, selected] : []),
    // Reversed, so that where stops overlap the earlier one is on top.
    ...stops.filter((stop) => stop !== nextStop && near(stop)).reverse(),
    ...(nextStop ? [{ key: 'halo/next', pixel: nextStop.pixel, picture: HALO }, nextStop] : []),
  ];
}

/** The nearest sprite within `reach` pixels that means something; of two that are as near, the one on top. */
export function spriteAt(sprites: readonly Sprite[], pixel: Point, reach: number): Sprite | undefined {
  const distance = (sprite: Sprite): number => Math.hypot(sprite.pixel.x - pixel.x, sprite.pixel.y - pixel.y);
  const reached = sprites.filter((sprite) => sprite.target && distance(sprite) <= reach);
  return minBy(reached.reverse(), distance);
}
