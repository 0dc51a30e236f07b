import { evenStats, inventAttack, inventCreature, inventRules } from '@test/battle-fixtures';
import { describe, expect, it } from 'vitest';
import type { Attack } from '@/schema/battle';
import { effectivenessOf } from './matchups';
import { bestCounters, duelOf } from './team-counters';
import { rosterOf } from './team-roster';
import { fighterOf, superHits, teamLevel, teamReport } from './teams';

const MATCHUPS: Record<string, number> = {
  'fire>grass': 2,
  'fire>water': 0.5,
  'fire>void': 0,
  'water>fire': 2,
  'grass>water': 2,
  'grass>fire': 0.5,
};
const ELEMENTS = ['fire', 'water', 'grass', 'void'];
const rules = inventRules(ELEMENTS, (attacker, defender) => MATCHUPS[`${attacker}>${defender}`] ?? 1);

const fighter = (id: string, elements: string[], attacks: Attack[], level: number | null = null, stat = 50) =>
  fighterOf(inventCreature(id, elements, evenStats(stat)), null, level, attacks);
const idsOf = (reports: { elementId: string }[]) => reports.map(({ elementId }) => elementId);
const torch = fighter('torch', ['fire'], [inventAttack('fire')]);

describe('coverage', () => {
  it('names the member and skill behind each hit', () => {
    const { elements, missing } = teamReport([torch], rules);
    expect(idsOf(missing)).toEqual(['fire', 'water', 'void']);
    expect(elements[2]?.hits).toEqual([{ attacker: torch, attack: inventAttack('fire'), multiplier: 2 }]);
  });

  it('gives no credit for a skill above the level, and full credit without a level', () => {
    const skills = [inventAttack('fire', 12), inventAttack('water', 55), inventAttack('grass', null)];
    const missingAt = (level: number | null) => idsOf(teamReport([fighter('a', [], skills, level)], rules).missing);
    expect(missingAt(11)).toEqual(['fire', 'grass', 'void']);
    expect(missingAt(12)).toEqual(['fire', 'void']);
    expect(missingAt(null)).toEqual(['void']);
  });

  it("follows the pack's threshold", () => {
    const gentle = inventRules(ELEMENTS, (attacker, defender) => (attacker === defender ? 1.6 : 0.625), 1.6);
    expect(idsOf(teamReport([torch], gentle).missing)).toEqual(['water', 'grass', 'void']);
    expect(teamReport([torch], { ...gentle, superEffective: 2 }).missing).toHaveLength(4);
  });

  it('player case: an opponent that takes 2× and 0.5× takes 1× and is not covered; with 0× it is immune', () => {
    const against = (elements: string[]) => duelOf(torch, fighter('foe', elements, []), rules).deals!.multiplier;
    expect(against(['grass', 'water'])).toBe(1);
    expect(superHits([torch], ['grass', 'water'], rules)).toEqual([]);
    expect(effectivenessOf(against(['grass', 'void']), rules.superEffective)).toBe('immune');
  });
});

it('calls a weakness shared from two members on, by their forms and both elements', () => {
  const steam = fighter('steam', ['fire', 'water'], []);
  const pond = inventCreature('pond', ['water']);
  const heated = { id: 'heated', name: 'Heated', elements: ['fire'], stats: pond.stats, icon: null };
  const sharedWith = (...others: (typeof torch)[]) => idsOf(teamReport([torch, ...others], rules).sharedWeaknesses);
  expect(sharedWith(fighterOf(pond, null, null, []))).toEqual([]);
  expect(sharedWith(fighterOf(pond, heated, null, []))).toEqual(['water']);
  expect(sharedWith(steam, fighterOf(pond, null, null, []))).toEqual(['water']);
});

it("takes a team's level from its highest member", () => {
  expect(teamLevel([torch])).toBeNull();
  expect(teamLevel([torch, fighter('a', [], [], 12), fighter('b', [], [], 9)])).toBe(12);
});

it('ranks counters by damage dealt, then damage taken, then base total', () => {
  const roster = [
    fighter('neutral', ['water'], [inventAttack('void')], null, 99),
    fighter('frail', ['grass'], [inventAttack('water')], null, 99),
    fighter('weaker', ['water'], [inventAttack('water')], null, 10),
    fighter('stronger', ['water'], [inventAttack('grass'), inventAttack('water')], null, 20),
    fighter('unarmed', ['void'], []),
  ];
  const ranking = bestCounters(torch, roster, rules, 9).map((duel) => [
    duel.fighter.creature.id,
    duel.deals?.multiplier,
    duel.takes?.multiplier,
  ]);
  expect(ranking).toEqual([
    ['stronger', 2, 0.5],
    ['weaker', 2, 0.5],
    ['frail', 2, 2],
    ['neutral', 1, 0.5],
  ]);
});

it('offers a form that only looks different when it alone is available', () => {
  const pond = inventCreature('pond', ['water']);
  const shiny = { id: 'shiny', name: 'Shiny', elements: ['water'], stats: pond.stats, icon: null };
  const creatures = [{ ...pond, forms: [shiny] }];
  expect(rosterOf(creatures, new Map(), null).map(({ form }) => form)).toEqual([null]);
  expect(rosterOf(creatures, new Map(), null, (_, form) => form === shiny).map(({ form }) => form)).toEqual([shiny]);
});
