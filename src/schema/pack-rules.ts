import type { StatKey } from './stats';

/** Points `[x, factor]` in rising x: linear between them, flat beyond the ends. */
export type Curve = [x: number, factor: number][];

export interface Range {
  min: number;
  max: number;
}

/**
 * stat = floor((base * baseFactor + potential * potentialFactor) * level / levelDivisor) + flatBonus,
 * and HP gets level * hpPerLevel + hpBonus on top.
 * Combat Power = floor(cbrt(hp * atk * def * spd) / powerDivisor + (spAtk + spDef) * powerSpecialFactor).
 */
export interface StatRules {
  level: Range;
  potential: Range;
  baseFactor: number;
  potentialFactor: number;
  levelDivisor: number;
  flatBonus: number;
  hpPerLevel: number;
  hpBonus: number;
  powerDivisor: number;
  powerSpecialFactor: number;
}

export interface CatchRules {
  /** By remaining HP in percent. */
  hpCurve: Curve;
  /** By player level minus creature level. */
  gapCurve: Curve;
  minChance: number;
  maxChance: number;
  /** The levels that the calculator offers. */
  level: Range;
}

export interface DayReset {
  /** `HH:MM`. */
  time: string;
  /** An IANA zone, or null for wherever the player is. */
  zone: string | null;
}

export interface PackRules {
  /** `false` when the game's formula is unknown. */
  stats: StatRules | false;
  catch: CatchRules;
  superEffective: number;
  teamSize: number;
  /** The default tier rows; Fill gives each row its weight's share of the creatures. */
  tiers: { label: string; weight: number }[];
  dayReset: DayReset;
}

export const DEFAULT_STAT_LABELS: Record<StatKey, string> = {
  hp: 'HP',
  atk: 'Attack',
  def: 'Defence',
  spAtk: 'Sp. Atk',
  spDef: 'Sp. Def',
  spd: 'Speed',
};

/** What the compiler fills in for each rule that a pack leaves out. The app reads only the pack. */
export const DEFAULT_RULES = {
  stats: {
    level: { min: 1, max: 60 },
    potential: { min: 0, max: 20 },
    baseFactor: 2,
    potentialFactor: 3,
    levelDivisor: 60,
    flatBonus: 5,
    hpPerLevel: 1,
    hpBonus: 10,
    powerDivisor: 10,
    powerSpecialFactor: 0.1,
  },
  catch: {
    hpCurve: [
      [0, 1.6],
      [100, 0.7],
    ],
    gapCurve: [
      [-25, 0.5],
      [15, 1.3],
    ],
    minChance: 0.001,
    maxChance: 0.95,
    level: { min: 1, max: 60 },
  },
  superEffective: 2,
  teamSize: 4,
  tiers: [
    { label: 'S', weight: 10 },
    { label: 'A', weight: 20 },
    { label: 'B', weight: 30 },
    { label: 'C', weight: 20 },
    { label: 'D', weight: 17 },
  ],
  dayReset: { time: '00:00', zone: null },
} satisfies PackRules;
