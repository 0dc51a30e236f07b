import { sumBy } from 'es-toolkit/math';
import type { Egg } from '@/schema/planners';

export interface HatchChance {
  creatureId: string;
  /** From 0 to 1. */
  chance: number;
}

/** Weight over the egg's total, likeliest first. A creature appears once, and not at all without weight. */
export function hatchOdds({ hatches }: Pick<Egg, 'hatches'>): HatchChance[] {
  const weights = new Map<string, number>();
  for (const { creatureId, weight } of hatches) {
    if (weight > 0) weights.set(creatureId, (weights.get(creatureId) ?? 0) + weight);
  }
  const total = sumBy([...weights.values()], (weight) => weight);
  return [...weights]
    .map(([creatureId, weight]) => ({ creatureId, chance: weight / total }))
    .sort((a, b) => b.chance - a.chance);
}
