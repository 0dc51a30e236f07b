import type { MatchupChart } from '@/schema/catalog';

/** Products such as 1.6 × 0.625 must compare as the decimals that a player would work out. */
const PRECISION = 1e9;

/** What an attack of one element does to a defender. Against two elements the multipliers multiply. */
export function multiplierAgainst(chart: MatchupChart, attacker: string, defenders: readonly string[]): number {
  const product = defenders.reduce((total, defender) => total * (chart[attacker]?.[defender] ?? 1), 1);
  return Math.round(product * PRECISION) / PRECISION;
}

/** `effective` is above 1 but short of the pack's threshold for super-effective. */
export type Effectiveness = 'super' | 'effective' | 'neutral' | 'resisted' | 'immune';

export function effectivenessOf(multiplier: number, superEffective: number): Effectiveness {
  if (multiplier >= superEffective) return 'super';
  if (multiplier > 1) return 'effective';
  if (multiplier === 1) return 'neutral';
  return multiplier === 0 ? 'immune' : 'resisted';
}
