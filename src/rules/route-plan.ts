import type { Point } from '@/schema/map-index';
import { nearestMarkers } from './marker-filter';
import type { MarkerIndex, Positions } from './marker-index';
import { distance, type FastTravel, jumpTo, orderStops } from './route-order';
import { pickSpots, type Quantities, type Spot } from './route-picks';
import type { Work } from './work';

export const MAX_ROUTE_STOPS = 1000;
/** A rare drop could otherwise ask for every chest on the map. */
export const MAX_NEEDS_STOPS = 200;

/** As shares of the map's width: a loading screen, and stopping to gather, are each worth some walking. */
const FAST_TRAVEL_COST = 0.03;
const VISIT_COST = 0.005;

export interface LayerTravel extends FastTravel {
  /** Of the marker behind each point. */
  positions: number[];
}

const widthOf = ({ layer: { bounds } }: MarkerIndex): number => Math.abs(bounds.right - bounds.left);

export function fastTravelOf(index: MarkerIndex): LayerTravel {
  const { values, picks } = index.facts.type;
  const travel = values.indexOf('travel');
  const positions: number[] = [];
  for (let at = 0; at < index.count; at++) if (picks[at] === travel) positions.push(at);
  return { positions, points: positions.map((at) => index.pointAt(at)), cost: widthOf(index) * FAST_TRAVEL_COST };
}

/** The way to one stop. */
export interface Leg {
  from: Point;
  /** The position of the fast-travel marker to use first, if that is quicker. */
  via: number | null;
  to: Point;
  walked: number;
}

export function legsOf(start: Point, stops: readonly Point[], travel: LayerTravel): Leg[] {
  return stops.map((to, order) => {
    const from = stops[order - 1] ?? start;
    const jump = jumpTo(to, travel);
    return jump.cost < distance(from, to)
      ? { from, to, via: travel.positions[jump.point] ?? null, walked: jump.cost - travel.cost }
      : { from, to, via: null, walked: distance(from, to) };
  });
}

export interface RoutePlan {
  /** Marker positions, in walking order. */
  stops: number[];
  /** What the stops are not expected to supply. */
  shortfall: Quantities;
}

export function* routeThrough(
  index: MarkerIndex,
  positions: ArrayLike<number>,
  start: Point,
  travel: FastTravel,
): Work<RoutePlan> {
  const order = yield* orderStops(
    start,
    Array.from(positions, (at) => index.pointAt(at)),
    travel,
  );
  return { stops: order.map((stop) => positions[stop]!), shortfall: new Map() };
}

export interface Farming {
  needs: Quantities;
  /** By drop table id. */
  yields: ReadonlyMap<string, Quantities>;
  /** 1 at the position of each marker that is done. */
  done: Uint8Array;
}

export function* routeForNeeds(
  index: MarkerIndex,
  { needs, yields, done }: Farming,
  start: Point,
  travel: FastTravel,
): Work<RoutePlan> {
  const { values, picks } = index.facts.dropTableId;
  const tables = values.map((id) => ({ yields: yields.get(id ?? ''), positions: [] as number[] }));
  for (let at = 0; at < index.count; at++) {
    const table = tables[picks[at]!]!;
    if (table.yields && !done[at]) table.positions.push(at);
    if (at % 4096 === 0) yield;
  }
  const spots: (Spot & { at: number })[] = [];
  for (const table of tables) {
    if (!table.yields) continue;
    // No route takes more of one kind than this, and the cut keeps planning quick on a huge map.
    const positions: Positions = Uint32Array.from(table.positions);
    for (const at of nearestMarkers(index, positions, start, MAX_NEEDS_STOPS)) {
      spots.push({ ...index.pointAt(at), at, yields: table.yields });
    }
    yield;
  }
  const visitCost = widthOf(index) * VISIT_COST;
  const { picked, shortfall } = yield* pickSpots(spots, needs, { start, travel, visitCost, limit: MAX_NEEDS_STOPS });
  return {
    ...(yield* routeThrough(
      index,
      picked.map(({ at }) => at),
      start,
      travel,
    )),
    shortfall,
  };
}
