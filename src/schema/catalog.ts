import type { PackRules } from './pack-rules';
import type { StatKey, Stats } from './stats';

export interface PackInfo {
  id: string;
  name: string;
  version: string;
  /** Invented data, which the app labels so. */
  sample: boolean;
  notice: string | null;
  credits: string[];
  statLabels: Record<StatKey, string>;
  rules: PackRules;
}

export interface Category {
  id: string;
  name: string;
  count: number;
}

export interface Element {
  id: string;
  name: string;
  /** `#rrggbb`. The compiler picks one when the pack gives none. */
  color: string;
  /** Path inside the bundle: a one-colour glyph on a transparent ground, which the app tints. */
  icon: string | null;
}

/** `chart[attacker][defender]`, with every pair present. Defending is its transpose. */
export type MatchupChart = Record<string, Record<string, number>>;

/** A form with whatever it inherits from its creature already filled in. */
export interface Form {
  id: string;
  name: string;
  elements: string[];
  stats: Stats;
  icon: string | null;
}

export interface Creature {
  id: string;
  /** Not unique: real rosters repeat numbers. */
  number: number;
  /** Unique; the number that share links carry. */
  linkCode: number;
  name: string;
  elements: string[];
  stats: Stats;
  catchRate: number | null;
  evolvesFrom: string | null;
  evolutionCondition: string | null;
  regionIds: string[];
  forms: Form[];
  icon: string | null;
}

export interface Region {
  id: string;
  name: string;
}

/** The part of a pack that nearly every screen needs, read once at launch. */
export interface Catalog {
  pack: PackInfo;
  /** In display order, creatures first. Holds only categories with entries. */
  categories: Category[];
  elements: Element[];
  /** Null when the pack has no matchups table. */
  chart: MatchupChart | null;
  /** By number, then id. */
  creatures: Creature[];
  regions: Region[];
}
