import type { StatRules } from '@/schema/pack-rules';
import { STAT_KEYS, type Stats } from '@/schema/stats';

export interface Growth {
  level: number;
  potential: number;
}

/**
 * Floating point can land a hair under a whole number that exact arithmetic reaches, as with the root of a perfect
 * cube. The margin is far above that error and far below any true distance between these formulas and a whole number.
 */
function floorExactly(value: number): number {
  return Math.floor(value + Math.abs(value) * 1e-14);
}

export function baseTotal(stats: Stats): number {
  return STAT_KEYS.reduce((total, key) => total + stats[key], 0);
}

export function statsAt(base: Stats, { level, potential }: Growth, rules: StatRules): Stats {
  const grow = (value: number): number =>
    floorExactly(((value * rules.baseFactor + potential * rules.potentialFactor) * level) / rules.levelDivisor) +
    rules.flatBonus;
  return {
    hp: grow(base.hp) + floorExactly(level * rules.hpPerLevel) + rules.hpBonus,
    atk: grow(base.atk),
    def: grow(base.def),
    spAtk: grow(base.spAtk),
    spDef: grow(base.spDef),
    spd: grow(base.spd),
  };
}

export function combatPower({ hp, atk, def, spAtk, spDef, spd }: Stats, rules: StatRules): number {
  return floorExactly(
    Math.cbrt(hp * atk * def * spd) / rules.powerDivisor + (spAtk + spDef) * rules.powerSpecialFactor,
  );
}
