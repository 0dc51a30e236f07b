import type { Point } from '@/schema/map-index';
import type { Work } from './work';

export interface FastTravel {
  /** Each can be reached from anywhere. */
  points: readonly Point[];
  /** What one use is worth in distance walked. */
  cost: number;
}

const NEIGHBOURS = 12;
const LONGEST_MOVED_RUN = 3;
/** Divided by the number of stops, it gives the restarts: many for a short route, whose every step shows. */
const RESTART_BUDGET = 600;
const MAX_RESTARTS = 30;
export const NOISE = 1e-9;

export function distance(from: Point, to: Point): number {
  return Math.sqrt((from.x - to.x) ** 2 + (from.y - to.y) ** 2);
}

/** The cheapest way to a place by fast travel, and the point to use. With no points it costs Infinity. */
export function jumpTo(place: Point, travel: FastTravel): { cost: number; point: number } {
  const best = { cost: Infinity, point: -1 };
  for (let point = 0; point < travel.points.length; point++) {
    const cost = travel.cost + distance(travel.points[point]!, place);
    if (cost < best.cost) Object.assign(best, { cost, point });
  }
  return best;
}

/** Place 0 is the start. Fast travel makes costs differ by direction. */
interface Network {
  costs: Float64Array[];
  neighbours: number[][];
}

function* measure(places: readonly Point[], travel: FastTravel): Work<Network> {
  const jumps: number[] = [];
  for (const place of places) {
    jumps.push(jumpTo(place, travel).cost);
    yield;
  }
  const network: Network = { costs: [], neighbours: [] };
  for (const [from, place] of places.entries()) {
    const row = new Float64Array(places.length);
    const nearest: number[] = [];
    for (let to = 0; to < places.length; to++) {
      const cost = (row[to] = Math.min(distance(place, places[to]!), jumps[to]!));
      if (to === from || (nearest.length === NEIGHBOURS && cost >= row[nearest[NEIGHBOURS - 1]!]!)) continue;
      let rank = nearest.length;
      while (rank > 0 && row[nearest[rank - 1]!]! > cost) rank--;
      nearest.splice(rank, 0, to);
      nearest.length = Math.min(nearest.length, NEIGHBOURS);
    }
    network.costs.push(row);
    network.neighbours.push(nearest);
    yield;
  }
  return network;
}

function* nearestFirst({ costs }: Network): Work<number[]> {
  const path = costs.map((_, place) => place);
  for (let at = 1; at < path.length; at++) {
    const row = costs[path[at - 1]!]!;
    let best = at;
    for (let other = at + 1; other < path.length; other++) if (row[path[other]!]! < row[path[best]!]!) best = other;
    [path[at], path[best]] = [path[best]!, path[at]!];
    yield;
  }
  return path;
}

/** Reverses runs and moves them, in place, until neither helps. Gives the path's cost. */
function* shorten(path: number[], { costs, neighbours }: Network): Work<number> {
  const size = path.length;
  const indexOf = new Int32Array(size);
  // Running totals in both directions price the reversal of any run in one step.
  const forwards = new Float64Array(size);
  const backwards = new Float64Array(size);
  // The walk does not return, so a step past the end is free.
  const step = (from: number, to: number): number => (to < size ? costs[path[from]!]![path[to]!]! : 0);
  const turning = (first: number, last: number): number =>
    backwards[last]! - backwards[first]! - forwards[last]! + forwards[first]!;
  const recount = (): true => {
    for (let at = 1; at < size; at++) {
      indexOf[path[at]!] = at;
      forwards[at] = forwards[at - 1]! + step(at - 1, at);
      backwards[at] = backwards[at - 1]! + step(at, at - 1);
    }
    return true;
  };
  const reverse = (first: number, last: number): boolean => {
    if (first < 1 || first >= last) return false;
    const added = step(first - 1, last) + step(first, last + 1) + turning(first, last);
    if (added >= step(first - 1, first) + step(last, last + 1) - NOISE) return false;
    path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
    return recount();
  };
  const move = (first: number, last: number, after: number): boolean => {
    if (first < 1 || last >= size || after < 0 || (after >= first - 1 && after <= last)) return false;
    const saved = step(first - 1, first) + step(last, last + 1) - step(first - 1, last + 1) + step(after, after + 1);
    const straight = step(after, first) + step(last, after + 1);
    const turned = step(after, last) + step(first, after + 1) + turning(first, last);
    if (Math.min(straight, turned) >= saved - NOISE) return false;
    const run = path.splice(first, last - first + 1);
    path.splice(after < first ? after + 1 : after + 1 - run.length, 0, ...(turned < straight ? run.reverse() : run));
    return recount();
  };
  const join = (at: number, other: number): boolean => {
    const [low, high] = at < other ? [at, other] : [other, at];
    if (reverse(low + 1, high) || reverse(low, high - 1)) return true;
    for (let last = at; last < at + LONGEST_MOVED_RUN; last++) {
      if (move(at, last, other) || move(at, last, other - 1)) return true;
    }
    // Joining the two cuts out the run between them, which may fit beside either of its ends, or last.
    if (high - low < 2 || step(low, high) >= step(low, low + 1) + step(high - 1, high)) return false;
    const moveAfter = (after: number): boolean => move(low + 1, high - 1, after);
    return (
      moveAfter(size - 1) ||
      neighbours[path[low + 1]!]!.some((place) => moveAfter(indexOf[place]!)) ||
      neighbours[path[high - 1]!]!.some((place) => moveAfter(indexOf[place]! - 1))
    );
  };

  for (let improved: boolean = recount(); improved;) {
    improved = false;
    for (let place = 0; place < size; place++) {
      for (const neighbour of neighbours[place]!) if (join(indexOf[place]!, indexOf[neighbour]!)) improved = true;
      yield;
    }
  }
  return forwards[size - 1]!;
}

/** Swaps two runs, a change that `shorten` cannot simply undo. The cuts are spread evenly, with no randomness. */
function shaken(path: readonly number[], round: number): number[] {
  const [a, b, c] = [Math.SQRT2, Math.PI, Math.E]
    .map((stride) => 1 + Math.floor(((round * stride) % 1) * path.length))
    .sort((one, other) => one - other);
  return [...path.slice(0, a), ...path.slice(b, c), ...path.slice(a, b), ...path.slice(c)];
}

/** The indexes of the stops, in an order that makes a short one-way walk from the start. */
export function* orderStops(start: Point, stops: readonly Point[], travel: FastTravel): Work<number[]> {
  const network = yield* measure([start, ...stops], travel);
  let best = yield* nearestFirst(network);
  let bestCost = yield* shorten(best, network);
  for (let round = 1; round <= Math.min(MAX_RESTARTS, RESTART_BUDGET / stops.length); round++) {
    const path = shaken(best, round);
    const cost = yield* shorten(path, network);
    if (cost < bestCost) [best, bestCost] = [path, cost];
  }
  return best.slice(1).map((place) => place - 1);
}
