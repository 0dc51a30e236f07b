import type { Point } from '@/schema/map-index';
import { distance, type FastTravel, jumpTo, NOISE } from './route-order';
import type { Work } from './work';

/** By item key. */
export type Quantities = ReadonlyMap<string, number>;

export interface Spot extends Point {
  /** What one visit is expected to give. Spots with one drop table share this object. */
  yields: Quantities;
}

/**
 * Spots whose expected yields cover the needs, as far as they can. Each step takes the spot that covers the greatest
 * share of what is left for the least detour. A visit counts as `visitCost` of walking.
 */
export function* pickSpots<Item extends Spot>(
  spots: readonly Item[],
  needs: Quantities,
  { start, travel, visitCost, limit }: { start: Point; travel: FastTravel; visitCost: number; limit: number },
): Work<{ picked: Item[]; shortfall: Map<string, number> }> {
  const left = new Map(needs);
  const collect = ({ yields }: Spot, times: number): void => {
    for (const [key, quantity] of yields) if (left.has(key)) left.set(key, left.get(key)! - quantity * times);
  };
  const worthOf = (yields: Quantities): number => {
    let worth = 0;
    for (const [key, quantity] of yields) {
      const missing = left.get(key) ?? 0;
      if (missing > NOISE) worth += Math.min(quantity, missing) / needs.get(key)!;
    }
    return worth;
  };

  let open: { spot: Item; detour: number }[] = [];
  for (const spot of spots) {
    open.push({ spot, detour: jumpTo(spot, travel).cost });
    yield;
  }
  const picked: Item[] = [];
  while (picked.length < limit) {
    const last = picked.at(-1) ?? start;
    const worths = new Map<Quantities, number>();
    const useful: typeof open = [];
    let best: { spot: Item; score: number } | undefined;
    for (const candidate of open) {
      const { spot } = candidate;
      const worth = worths.get(spot.yields) ?? worthOf(spot.yields);
      worths.set(spot.yields, worth);
      if (worth === 0 || spot === last) continue;
      candidate.detour = Math.min(candidate.detour, distance(last, spot));
      const score = worth / (candidate.detour + visitCost);
      if (!best || score > best.score) best = { spot, score };
      if (useful.push(candidate) % 512 === 0) yield;
    }
    if (!best) break;
    open = useful;
    picked.push(best.spot);
    collect(best.spot, 1);
    yield;
  }

  // Later picks can make an earlier one needless.
  const needed = picked.filter((spot) => {
    const spare = [...spot.yields].every(([key, quantity]) => (left.get(key) ?? -Infinity) + quantity <= NOISE);
    if (spare) collect(spot, -1);
    return !spare;
  });
  return { picked: needed, shortfall: new Map([...left].filter(([, missing]) => missing > NOISE)) };
}
