import { clamp, meanBy, range } from 'es-toolkit/math';
import { MARKER_TYPES, type MarkerType } from '@/schema/map';
import { cellCode, cellSide, DEEPEST_LEVEL, type Point } from '@/schema/map-index';
import { cellsOf, type CellWindow, MIN_CELL_POINTS, MIN_GAP_POINTS } from './map-camera';
import { lowerBound, type MarkerIndex, type Positions } from './marker-index';

/** A marker that stands alone, at its exact pixel. */
export interface LoneMarker {
  position: number;
  pixel: Point;
}

export interface Cluster {
  /** Names its cell. */
  key: string;
  members: Positions;
  /** How many of the members are not done. */
  remaining: number;
  /** Those of a sample of the members, in the usual order. */
  types: MarkerType[];
  pixel: Point;
}

/** A cell with more markers than this is always a cluster, which bounds what a screen can hold. */
const MAX_LONE_MARKERS = 5;
/** A cluster stays this far inside its cell, so that it never covers the next one. */
const CLUSTER_INSET_POINTS = 18;
/** A cluster's place and colours come from this many members, however many it has. */
const SAMPLE_SIZE = 12;

/** The part of `positions` that lies in a cell. */
function inCell({ codes }: MarkerIndex, positions: Positions, level: number, code: number): Positions {
  const codesPerCell = 4 ** (DEEPEST_LEVEL - level);
  const firstFrom = (cell: number): number =>
    lowerBound(positions.length, (place) => codes[positions[place]!]! < cell * codesPerCell);
  return positions.subarray(firstFrom(code), firstFrom(code + 1));
}

function sampleOf(members: Positions): number[] {
  const size = Math.min(members.length, SAMPLE_SIZE);
  return range(size).map((step) => members[Math.floor(((step + 0.5) * members.length) / size)]!);
}

function standApart(markers: LoneMarker[], gap: number): boolean {
  return markers.every(({ pixel }, place) =>
    markers.slice(place + 1).every((other) => Math.hypot(other.pixel.x - pixel.x, other.pixel.y - pixel.y) >= gap),
  );
}

/** What to draw in a window. Each cell costs four binary searches, so the work follows the screen and not the map. */
export function clusterMarkers(
  index: MarkerIndex,
  shown: Positions,
  remaining: Positions,
  window: CellWindow,
): { markers: LoneMarker[]; clusters: Cluster[] } {
  const { level } = window;
  const side = cellSide(index.layer.maxZoom, level);
  const pixelsPerPoint = side / MIN_CELL_POINTS;
  const inset = CLUSTER_INSET_POINTS * pixelsPerPoint;
  const inside = (pixel: number, cell: number): number => clamp(pixel, cell * side + inset, (cell + 1) * side - inset);
  const markers: LoneMarker[] = [];
  const clusters: Cluster[] = [];
  for (const { column, row } of cellsOf(window)) {
    const code = cellCode(column, row);
    const members = inCell(index, shown, level, code);
    const sample = sampleOf(members).map((position) => ({ position, pixel: index.pixelAt(position) }));
    if (members.length <= MAX_LONE_MARKERS && standApart(sample, MIN_GAP_POINTS * pixelsPerPoint)) {
      markers.push(...sample);
      continue;
    }
    const types = sample.map(({ position }) => index.factAt('type', position));
    const middle = { x: meanBy(sample, ({ pixel }) => pixel.x), y: meanBy(sample, ({ pixel }) => pixel.y) };
    clusters.push({
      key: `${level}/${code}`,
      members,
      remaining: inCell(index, remaining, level, code).length,
      types: MARKER_TYPES.filter((type) => types.includes(type)),
      pixel: { x: inside(middle.x, column), y: inside(middle.y, row) },
    });
  }
  return { markers, clusters };
}
