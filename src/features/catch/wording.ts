import { chanceToShow, type FactorName } from '@/rules/catch';
import { formatChance, formatMultiplier } from '@/ui/format';

export const FACTOR_LABELS: Record<FactorName, string> = {
  hp: 'HP',
  gap: 'Level gap',
  pod: 'Pod',
  activity: 'Activity',
};

export const formatCatchChance = (chance: number): string => formatChance(chanceToShow(chance));

export const formatFactor = (multiplier: number | null): string =>
  multiplier === null ? 'Guaranteed' : formatMultiplier(multiplier);

/** In percentage points, with a second decimal where one would hide the effect. */
export function formatEffect(effect: number): string {
  const points = Math.abs(effect) * 100;
  if (points === 0) return '0';
  return `${effect > 0 ? '+' : '−'}${points < 0.005 ? '<0.01' : points.toFixed(points < 1 ? 2 : 1)}`;
}

export function describeGap(gap: number): string {
  if (gap === 0) return 'Same level';
  return `You are ${Math.abs(gap)} ${gap > 0 ? 'above' : 'below'}`;
}
