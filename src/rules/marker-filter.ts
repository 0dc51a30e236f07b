import type { EntryKey } from '@/schema/entry-key';
import { foldWords, matchesWords } from '@/schema/fold';
import type { MarkerType } from '@/schema/map';
import type { MarkerFact, Point } from '@/schema/map-index';
import type { Box } from './map-camera';
import type { Marker, MarkerIndex, Positions } from './marker-index';

export interface MarkerFilter {
  hiddenTypes: readonly MarkerType[];
  regionId: string | null;
  /** Keeps the markers that match any one of these. */
  search: { names?: ReadonlySet<string>; entryKey?: EntryKey; dropTableIds?: ReadonlySet<string> } | null;
  /** Creatures whose spawns are left out. */
  hiddenSpawns: ReadonlySet<EntryKey>;
}

export interface Progress {
  done: number;
  total: number;
}

export interface FilteredMarkers {
  /** Done or not. */
  matching: Positions;
  /** The matching markers that are not done. */
  remaining: Positions;
  /** Whatever the type toggles say, so that a hidden type keeps its count. */
  byType: Map<MarkerType, Progress>;
  /** Whichever region is chosen. Null holds the markers outside all regions. */
  byRegion: Map<string | null, Progress>;
}

/** Progress for each value of a fact, counted in typed arrays: two slots a value, not done and done. */
function toProgress<Value>(values: Value[], counts: Uint32Array): Map<Value, Progress> {
  const entries = values.map((value, pick): [Value, Progress] => {
    const done = counts[pick * 2 + 1] ?? 0;
    return [value, { done, total: done + (counts[pick * 2] ?? 0) }];
  });
  return new Map(entries.filter(([, { total }]) => total > 0));
}

/** One pass over the layer. Each test runs once for each distinct value, and a marker only looks its answers up. */
export function filterMarkers(index: MarkerIndex, filter: MarkerFilter, done: Uint8Array): FilteredMarkers {
  const { search, hiddenSpawns } = filter;
  const test = <Fact extends MarkerFact>(fact: Fact, passes: (value: Marker[Fact]) => boolean): Uint8Array => {
    const { values } = index.facts[fact];
    // Not `Uint8Array.from`, whose iterator takes as long over a few thousand values as the whole pass below.
    const answers = new Uint8Array(values.length);
    for (let pick = 0; pick < values.length; pick++) if (passes(values[pick] as Marker[Fact])) answers[pick] = 1;
    return answers;
  };
  const typeShown = test('type', (type) => !filter.hiddenTypes.includes(type));
  const inRegion = test('regionId', (id) => filter.regionId === null || id === filter.regionId);
  const nameFound = test('name', (name) => search?.names?.has(name) === true);
  const entryFound = test('entryKey', (key) => key === search?.entryKey);
  const dropFound = test('dropTableId', (id) => id !== null && search?.dropTableIds?.has(id) === true);
  const spawnHidden = test('entryKey', (key) => key !== null && hiddenSpawns.has(key));

  const { count, facts } = index;
  const types = facts.type.picks;
  const regions = facts.regionId.picks;
  const names = facts.name.picks;
  const entries = facts.entryKey.picks;
  const drops = facts.dropTableId.picks;
  const spawn = hiddenSpawns.size > 0 ? facts.type.values.indexOf('spawn') : -1;
  const typeCounts = new Uint32Array(typeShown.length * 2);
  const regionCounts = new Uint32Array(inRegion.length * 2);
  const matching = new Uint32Array(count);
  const remaining = new Uint32Array(count);
  let matchingCount = 0;
  let remainingCount = 0;
  for (let at = 0; at < count; at++) {
    if (search && !nameFound[names[at]!] && !entryFound[entries[at]!] && !dropFound[drops[at]!]) continue;
    const type = types[at]!;
    if (type === spawn && spawnHidden[entries[at]!]) continue;
    const region = regions[at]!;
    const isDone = done[at]!;
    if (inRegion[region]) typeCounts[type * 2 + isDone]!++;
    if (!typeShown[type]) continue;
    regionCounts[region * 2 + isDone]!++;
    if (!inRegion[region]) continue;
    matching[matchingCount++] = at;
    if (!isDone) remaining[remainingCount++] = at;
  }
  return {
    matching: matching.subarray(0, matchingCount),
    remaining: remaining.subarray(0, remainingCount),
    byType: toProgress(facts.type.values, typeCounts),
    byRegion: toProgress(facts.regionId.values, regionCounts),
  };
}

/** By the rules of Search. */
export function namesMatching(names: readonly string[], text: string): string[] {
  const typed = foldWords(text);
  return names.filter((name) => matchesWords(foldWords(name), typed));
}

/** How many markers bear each name. */
export function countNames({ count, facts }: MarkerIndex): { name: string; type: MarkerType; count: number }[] {
  const counts = new Uint32Array(facts.name.values.length);
  const types = new Uint8Array(counts.length);
  for (let at = 0; at < count; at++) {
    const name = facts.name.picks[at]!;
    if (counts[name]!++ === 0) types[name] = facts.type.picks[at]!;
  }
  return facts.name.values.map((name, pick) => ({
    name,
    type: facts.type.values[types[pick]!]!,
    count: counts[pick]!,
  }));
}

/** The `limit` markers nearest to these in-game coordinates, nearest first, without sorting them all. */
export function nearestMarkers(index: MarkerIndex, positions: Positions, from: Point, limit: number): number[] {
  const { x, y } = index;
  let kept: { position: number; distance: number }[] = [];
  let reach = Infinity;
  const trim = (): void => {
    kept = kept.sort((one, other) => one.distance - other.distance).slice(0, limit);
    reach = kept[limit - 1]?.distance ?? Infinity;
  };
  for (let place = 0; place < positions.length; place++) {
    const position = positions[place]!;
    const across = x[position]! - from.x;
    const down = y[position]! - from.y;
    const distance = across * across + down * down;
    if (distance < reach && kept.push({ position, distance }) >= limit * 2) trim();
  }
  trim();
  return kept.map(({ position }) => position);
}

/** The in-game box around these markers, or null for none. */
export function boxAroundMarkers({ x, y }: MarkerIndex, positions: Positions): Box | null {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let place = 0; place < positions.length; place++) {
    const position = positions[place]!;
    box.left = Math.min(box.left, x[position]!);
    box.right = Math.max(box.right, x[position]!);
    box.top = Math.min(box.top, y[position]!);
    box.bottom = Math.max(box.bottom, y[position]!);
  }
  return positions.length > 0 ? box : null;
}
