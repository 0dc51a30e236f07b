import type { Work } from './work';

/** A fighter reduced to what the search needs. A set of elements is a bit mask. */
export interface Candidate {
  /** Two candidates of one species are never picked together. */
  species: number;
  covers: number;
  weakTo: number;
  total: number;
}

/** The team so far. */
interface Progress<Item> {
  covers: number;
  weakOnce: number;
  weakTwice: number;
  total: number;
  picks: readonly Item[];
}

/** The bits of a JavaScript integer. */
export const MAX_SEARCH_ELEMENTS = 32;

function countBits(mask: number): number {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function joined<Item extends Candidate>(team: Progress<Item>, newcomer: Item): Progress<Item> {
  return {
    covers: team.covers | newcomer.covers,
    weakOnce: team.weakOnce | newcomer.weakTo,
    weakTwice: team.weakTwice | (team.weakOnce & newcomer.weakTo),
    total: team.total + newcomer.total,
    picks: [...team.picks, newcomer],
  };
}

/**
 * Drops a candidate once `rivals` other species are at least as good in every way: with that many, any fill that
 * holds it has enough swaps that are no worse. `pool` is sorted by total, highest first.
 */
function* withoutOutclassed<Item extends Candidate>(pool: readonly Item[], rivals: number): Work<Item[]> {
  const kept: Item[] = [];
  for (const candidate of pool) {
    const { covers, weakTo } = candidate;
    const better: number[] = [];
    for (let index = 0; index < kept.length && better.length < rivals; index++) {
      const rival = kept[index] as Item;
      if ((covers & ~rival.covers) === 0 && (rival.weakTo & ~weakTo) === 0 && !better.includes(rival.species)) {
        better.push(rival.species);
      }
    }
    if (better.length < rivals) kept.push(candidate);
    yield;
  }
  return kept;
}

/** The bit of the wanted element that the fewest candidates cover. */
function scarcestElement(pool: readonly Candidate[], wanted: number): number {
  let scarcest = 0;
  let fewest = Infinity;
  for (let rest = wanted; rest !== 0; rest &= rest - 1) {
    const bit = rest & -rest;
    let count = 0;
    for (let index = 0; index < pool.length && count < fewest; index++) {
      if (((pool[index] as Candidate).covers & bit) !== 0) count++;
    }
    if (count < fewest) [scarcest, fewest] = [bit, count];
  }
  return scarcest;
}

/**
 * The `count` best ways to add `slots` candidates to the members: most elements covered, then fewest elements that two
 * are weak to, then highest total. It is an exact branch and bound, which docs/rules/battle.md explains.
 */
export function* searchFills<Item extends Candidate>(
  members: readonly Item[],
  candidates: readonly Item[],
  slots: number,
  count: number,
): Work<(readonly Item[])[]> {
  const strongestFirst = [...candidates].sort((one, other) => other.total - one.total);
  // One number that orders teams by all three aims: no sum of totals outweighs a weakness, nor weaknesses an element.
  const perWeakness = slots * (strongestFirst[0]?.total ?? 0) + 1;
  const perElement = perWeakness * (MAX_SEARCH_ELEMENTS + 1);
  const best: { score: number; picks: readonly Item[] }[] = [];
  const scoreToBeat = (): number => best[count - 1]?.score ?? -Infinity;

  function* extend(team: Progress<Item>, pool: readonly Item[], left: number): Work<void> {
    yield;
    if (pool.length < left) return;
    let reach = 0;
    let widestGain = 0;
    for (const { covers } of pool) {
      reach |= covers;
      if (left > 1) widestGain = Math.max(widestGain, countBits(covers & ~team.covers));
    }
    const reachable = countBits(team.covers | reach);
    const othersGain = (left - 1) * widestGain;
    const othersTotal = pool.slice(0, left - 1).reduce((sum, { total }) => sum + total, team.total);
    // No team that includes the candidate scores more. For the last slot it is the score itself.
    const ceiling = ({ covers, weakTo, total }: Item): number =>
      Math.min(reachable, countBits(team.covers | covers) + othersGain) * perElement -
      countBits(team.weakTwice | (team.weakOnce & weakTo)) * perWeakness +
      othersTotal +
      total;

    const bar = scoreToBeat();
    const hopeful = pool.filter((candidate) => ceiling(candidate) > bar);
    if (left === 1) {
      for (const candidate of hopeful) {
        if (ceiling(candidate) <= scoreToBeat()) continue;
        best.push({ score: ceiling(candidate), picks: [...team.picks, candidate] });
        best.sort((one, other) => other.score - one.score).splice(count);
      }
      return;
    }
    // A smaller pool has tighter ceilings.
    if (hopeful.length < pool.length * 0.75) return yield* extend(team, hopeful, left);

    // Either some pick covers the scarcest open element, or none does. With none open, any candidate may be next.
    const element = scarcestElement(hopeful, reach & ~team.covers);
    const isNext = ({ covers }: Item): boolean => element === 0 || (covers & element) !== 0;
    const branches = hopeful.filter(isNext).sort((one, other) => ceiling(other) - ceiling(one));
    let untried = hopeful;
    for (const next of branches) {
      untried = untried.filter((candidate) => candidate !== next);
      if (ceiling(next) <= scoreToBeat()) break;
      const otherSpecies = untried.filter(({ species }) => species !== next.species);
      yield* extend(joined(team, next), otherSpecies, left - 1);
    }
    yield* extend(
      team,
      hopeful.filter((candidate) => !isNext(candidate)),
      left,
    );
  }

  const empty: Progress<Item> = { covers: 0, weakOnce: 0, weakTwice: 0, total: 0, picks: [] };
  const start = { ...members.reduce(joined, empty), total: 0, picks: [] };
  // Elements that are already covered, or already a shared weakness, no longer tell candidates apart.
  const originals = new Map(
    strongestFirst.map((item) => [
      { ...item, covers: item.covers & ~start.covers, weakTo: item.weakTo & ~start.weakTwice },
      item,
    ]),
  );
  if (slots > 0) yield* extend(start, yield* withoutOutclassed([...originals.keys()], slots + count - 1), slots);
  return best.map(({ picks }) => picks.map((pick) => originals.get(pick) as Item));
}
