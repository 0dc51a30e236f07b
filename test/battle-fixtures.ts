import { randomLcg } from 'd3-random';
import type { AttackBook } from '@/rules/team-roster';
import type { Work } from '@/rules/team-search';
import type { BattleRules } from '@/rules/teams';
import type { Attack } from '@/schema/battle';
import type { Creature } from '@/schema/catalog';
import type { Stats } from '@/schema/stats';

export function evenStats(value: number): Stats {
  return { hp: value, atk: value, def: value, spAtk: value, spDef: value, spd: value };
}

export function inventCreature(id: string, elements: string[], stats = evenStats(50)): Creature {
  const unknown = { catchRate: null, evolvesFrom: null, evolutionCondition: null, icon: null };
  return { id, number: 1, linkCode: 1, name: id, elements, stats, regionIds: [], forms: [], ...unknown };
}

export function inventAttack(elementId: string, level: number | null = null): Attack {
  return { skillId: `${elementId}-blast`, skillName: `${elementId} blast`, elementId, level };
}

export function inventRules(
  elementIds: string[],
  multiplierOf: (attacker: string, defender: string) => number,
  superEffective = 2,
): BattleRules {
  const row = (attacker: string): Record<string, number> =>
    Object.fromEntries(elementIds.map((defender) => [defender, multiplierOf(attacker, defender)]));
  return { elementIds, chart: Object.fromEntries(elementIds.map((id) => [id, row(id)])), superEffective };
}

export interface World {
  rules: BattleRules;
  creatures: Creature[];
  attacks: AttackBook;
}

/** A random chart and roster, with forms, immunities, creatures without attacks, and ties in base total. */
export function inventWorld(seed: number, creatureCount: number, elementCount: number): World {
  const random = randomLcg(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  const elementIds = Array.from({ length: elementCount }, (_, index) => `element-${index}`);
  const someElements = (count: number): string[] => [
    ...new Set(Array.from({ length: count }, () => `element-${below(elementCount)}`)),
  ];
  const multipliers = [2, 2, 2, 2, 0.5, 0.5, 0.5, 0.5, 0];
  const rules = inventRules(elementIds, () => multipliers[below(20)] ?? 1);
  const build = (): Pick<Creature, 'elements' | 'stats'> => ({
    elements: someElements(1 + below(2)),
    stats: evenStats(40 + below(60)),
  });
  const creatures = Array.from({ length: creatureCount }, (_, index) => ({
    ...inventCreature(`creature-${index}`, []),
    ...build(),
    forms: below(4) === 0 ? [{ id: `form-${index}`, name: 'Other form', icon: null, ...build() }] : [],
  }));
  const attacks = new Map(
    creatures.map(({ id }) => [id, someElements(below(4)).map((element) => inventAttack(element, 1 + below(60)))]),
  );
  return { rules, creatures, attacks };
}

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
