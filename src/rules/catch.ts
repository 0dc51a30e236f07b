import { minBy } from 'es-toolkit/array';
import { clamp, round, sumBy } from 'es-toolkit/math';
import type { Pod, PodBonus } from '@/schema/battle';
import type { CatchRules, Curve } from '@/schema/pack-rules';

/** The certainty that the count of throws aims for. */
export const TARGET_CHANCE = 0.9;

export const HP_PERCENT = { min: 1, max: 100 } as const;

/** In table order, which also settles a tie for the worst factor. */
const FACTOR_NAMES = ['hp', 'gap', 'pod', 'activity'] as const;

export type FactorName = (typeof FACTOR_NAMES)[number];

export interface Throw {
  rate: number;
  hpPercent: number;
  playerLevel: number;
  creatureLevel: number;
  /** From `podStrength`: null always catches. */
  pod: number | null;
  activity: number;
}

interface Factor {
  name: FactorName;
  /** Null for a pod that always catches. */
  multiplier: number | null;
  /** The chance, less the chance with this factor set to 1. A penalty is negative. */
  effect: number;
}

export interface CatchResult {
  chance: number;
  /** What set the chance in place of the plain product, with that product. */
  limit: { kind: 'guaranteed' } | { kind: 'cap' | 'floor'; rawChance: number } | null;
  factors: Factor[];
  worst: FactorName | null;
  /** Null when no number of throws is enough. */
  throws: number | null;
}

/** Clears floating-point dust, so that a factor or a chance that is exactly 1 or 0.9 on paper compares so. */
function tidy(value: number): number {
  return round(value, 12);
}

export function factorAt(curve: Curve, x: number): number {
  const before = curve.findLast(([pointX]) => pointX <= x);
  const after = curve.find(([pointX]) => pointX > x);
  if (!before || !after) return (before ?? after)?.[1] ?? 1;
  return tidy(before[1] + ((after[1] - before[1]) * (x - before[0])) / (after[0] - before[0]));
}

export interface PodStrength {
  /** Null for a pod that always catches. */
  factor: number | null;
  /** The bonuses that apply to this target. */
  bonuses: PodBonus[];
}

export function podStrength(pod: Pod, target: { activityId: string | null; elements: readonly string[] }): PodStrength {
  if (pod.multiplier === null) return { factor: null, bonuses: [] };
  const bonuses = pod.bonuses.filter(
    ({ activityId, elementId }) =>
      (activityId === null || activityId === target.activityId) &&
      (elementId === null || target.elements.includes(elementId)),
  );
  return { factor: tidy(pod.multiplier * (1 + sumBy(bonuses, ({ bonus }) => bonus))), bonuses };
}

export function throwsNeeded(chance: number): number | null {
  if (chance <= 0) return null;
  if (chance >= TARGET_CHANCE) return 1;
  return Math.ceil(tidy(Math.log1p(-TARGET_CHANCE) / Math.log1p(-chance)));
}

export function catchResult(attempt: Throw, rules: CatchRules): CatchResult {
  const multipliers = {
    hp: factorAt(rules.hpCurve, attempt.hpPercent),
    gap: factorAt(rules.gapCurve, attempt.playerLevel - attempt.creatureLevel),
    pod: attempt.pod,
    activity: attempt.activity,
  };
  const product = (without?: FactorName): number =>
    tidy(FACTOR_NAMES.reduce((total, name) => total * (name === without ? 1 : (multipliers[name] ?? 1)), attempt.rate));
  const chanceOf = (without?: FactorName): number =>
    attempt.pod === null && without !== 'pod' ? 1 : clamp(product(without), rules.minChance, rules.maxChance);

  const chance = chanceOf();
  const factors = FACTOR_NAMES.map((name) => ({
    name,
    multiplier: multipliers[name],
    effect: tidy(chance - chanceOf(name)),
  }));
  if (attempt.pod === null) return { chance, factors, limit: { kind: 'guaranteed' }, worst: null, throws: 1 };

  const rawChance = product();
  const penalties = FACTOR_NAMES.filter((name) => (multipliers[name] ?? 1) < 1);
  return {
    chance,
    factors,
    limit: rawChance === chance ? null : { kind: rawChance > chance ? 'cap' : 'floor', rawChance },
    worst: minBy(penalties, (name) => multipliers[name] ?? 1) ?? null,
    throws: throwsNeeded(chance),
  };
}

/** The chance at each whole HP percent, lowest HP first, with everything else as it is. */
export function chanceByHp(attempt: Throw, rules: CatchRules): { hpPercent: number; chance: number }[] {
  return Array.from({ length: HP_PERCENT.max - HP_PERCENT.min + 1 }, (_, step) => {
    const hpPercent = HP_PERCENT.min + step;
    return { hpPercent, chance: catchResult({ ...attempt, hpPercent }, rules).chance };
  });
}

/** The chance to print with one decimal of a percent: just short of the target never rounds up to it. */
export function chanceToShow(chance: number): number {
  return chance < TARGET_CHANCE ? Math.min(chance, TARGET_CHANCE - 0.001) : chance;
}

/** Reads "0.25", "0,25" or "25%". Null unless it is a rate from 0 to 1. */
export function parseRate(text: string): number | null {
  const match = /^(\d+[.,]?\d*|[.,]\d+)\s*(%?)$/.exec(text.trim());
  if (!match?.[1]) return null;
  const rate = tidy(Number(match[1].replace(',', '.')) / (match[2] ? 100 : 1));
  return rate <= 1 ? rate : null;
}
