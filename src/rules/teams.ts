import { maxBy } from 'es-toolkit/array';
import type { Attack } from '@/schema/battle';
import type { Creature, Form, MatchupChart } from '@/schema/catalog';
import type { Stats } from '@/schema/stats';
import { multiplierAgainst } from './matchups';

/** What a pack says about fights. */
export interface BattleRules {
  elementIds: readonly string[];
  chart: MatchupChart;
  superEffective: number;
}

/** A creature as it would fight: in one form, with the attacks that it has by its level. */
export interface Fighter {
  creature: Creature;
  form: Form | null;
  /** Null counts every attack that it can learn. */
  level: number | null;
  elements: readonly string[];
  stats: Stats;
  attacks: readonly Attack[];
}

/** An attack with no known learn level counts at any level: leaving it out would claim to know that it comes later. */
export function fighterOf(
  creature: Creature,
  form: Form | null,
  level: number | null,
  learnable: readonly Attack[],
): Fighter {
  const { elements, stats } = form ?? creature;
  const attacks = level === null ? learnable : learnable.filter((attack) => (attack.level ?? level) <= level);
  return { creature, form, level, elements, stats, attacks };
}

export interface Hit {
  attacker: Fighter;
  attack: Attack;
  multiplier: number;
}

/** The attack that does the most to a defender with these elements. Null for a fighter with no attack. */
export function bestHit(attacker: Fighter, defenders: readonly string[], chart: MatchupChart): Hit | null {
  const hits = attacker.attacks.map((attack) => ({
    attacker,
    attack,
    multiplier: multiplierAgainst(chart, attack.elementId, defenders),
  }));
  return maxBy(hits, (hit) => hit.multiplier) ?? null;
}

/** The best hit of each member that has a super-effective one. */
export function superHits(team: readonly Fighter[], defenders: readonly string[], rules: BattleRules): Hit[] {
  return team.flatMap((member) => {
    const hit = bestHit(member, defenders, rules.chart);
    return hit && hit.multiplier >= rules.superEffective ? [hit] : [];
  });
}

export interface ElementReport {
  elementId: string;
  /** Empty when the team cannot hit this element super-effectively. */
  hits: Hit[];
  /** The members that this element hits super-effectively. */
  weakMembers: { member: Fighter; multiplier: number }[];
}

export interface TeamReport {
  /** In the pack's order. */
  elements: ElementReport[];
  missing: ElementReport[];
  sharedWeaknesses: ElementReport[];
}

export function teamReport(team: readonly Fighter[], rules: BattleRules): TeamReport {
  const elements = rules.elementIds.map((elementId) => ({
    elementId,
    hits: superHits(team, [elementId], rules),
    weakMembers: team
      .map((member) => ({ member, multiplier: multiplierAgainst(rules.chart, elementId, member.elements) }))
      .filter(({ multiplier }) => multiplier >= rules.superEffective),
  }));
  return {
    elements,
    missing: elements.filter(({ hits }) => hits.length === 0),
    sharedWeaknesses: elements.filter(({ weakMembers }) => weakMembers.length >= 2),
  };
}

/** The level that a newcomer would join at: the highest one set. Null when no member has one. */
export function teamLevel(team: readonly Fighter[]): number | null {
  const levels = team.flatMap(({ level }) => level ?? []);
  return levels.length > 0 ? Math.max(...levels) : null;
}
