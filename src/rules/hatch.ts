import { clamp, sumBy } from 'es-toolkit/math';
import type { HatchTracker } from '@/schema/personal/planners';
import type { Egg } from '@/schema/planners';
import { type GameDay, hasReset } from './game-day';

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

/** The tracker as it stands today. It keeps its identity unless the day has reset. */
export function rollOver(tracker: HatchTracker, today: GameDay): HatchTracker {
  return hasReset(tracker.day, today) ? { ...tracker, pats: 0, day: today } : tracker;
}

/** `limit` is null when the pack does not know it. An update may lower it below what was already given. */
export function patsToday(tracker: HatchTracker, today: GameDay, limit: number | null): number {
  return Math.min(rollOver(tracker, today).pats, limit ?? Infinity);
}

/** Gives pats, or with a negative count takes them back, within the day's limit. */
export function addPats(tracker: HatchTracker, count: number, today: GameDay, limit: number | null): HatchTracker {
  const pats = clamp(patsToday(tracker, today, limit) + count, 0, limit ?? Infinity);
  return { ...rollOver(tracker, today), pats };
}

/** Takes back pats that were given on `day`. Once that day has reset, there are none left to take. */
export function takeBackPats(tracker: HatchTracker, count: number, day: GameDay): HatchTracker {
  return tracker.day === day ? addPats(tracker, -count, day, null) : tracker;
}
