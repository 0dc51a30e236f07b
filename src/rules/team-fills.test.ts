import { evenStats, finish, inventAttack, inventCreature, inventRules, inventWorld } from '@test/battle-fixtures';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { baseTotal } from './stats';
import { bestFills } from './team-fills';
import { rosterOf } from './team-roster';
import { type BattleRules, type Fighter, fighterOf, teamReport } from './teams';

function rank(team: Fighter[], newcomers: Fighter[], rules: BattleRules) {
  const { missing, sharedWeaknesses } = teamReport([...team, ...newcomers], rules);
  return [missing.length, sharedWeaknesses.length, -newcomers.reduce((sum, { stats }) => sum + baseTotal(stats), 0)];
}

function everyFill(roster: Fighter[], slots: number): Fighter[][] {
  if (slots === 0) return [[]];
  return roster.flatMap((first, index) => {
    const rest = roster.slice(index + 1).filter(({ creature }) => creature !== first.creature);
    return everyFill(rest, slots - 1).map((fill) => [first, ...fill]);
  });
}

describe('completing a team', () => {
  it('ranks the same as trying every fill', async () => {
    const scenario = fc.record({
      seed: fc.nat(),
      creatureCount: fc.integer({ min: 8, max: 17 }),
      elementCount: fc.constantFrom(2, 3, 5, 9, 18, 32),
      memberCount: fc.integer({ min: 0, max: 3 }),
      level: fc.option(fc.integer({ min: 1, max: 60 })),
      count: fc.integer({ min: 1, max: 3 }),
    });
    await fc.assert(
      fc.property(scenario, ({ seed, creatureCount, elementCount, memberCount, level, count }) => {
        const { rules, creatures, attacks } = inventWorld(seed, creatureCount, elementCount);
        const roster = rosterOf(creatures, attacks, level);
        const team = roster.slice(0, memberCount);
        const others = roster.filter(({ creature }) => !team.some((member) => member.creature === creature));
        const expected = everyFill(others, 4 - memberCount)
          .map((fill) => rank(team, fill, rules))
          .sort((one, other) => one[0]! - other[0]! || one[1]! - other[1]! || one[2]! - other[2]!)
          .slice(0, count);

        const fills = finish(bestFills(team, roster, 4 - memberCount, rules, count));
        const found = fills.map(({ picks }) => picks.map(({ fighter }) => fighter));
        expect(found.map((fill) => rank(team, fill, rules))).toEqual(expected);
        for (const fill of found) {
          expect(fill.every((fighter) => others.includes(fighter))).toBe(true);
          expect(new Set(fill.map(({ creature }) => creature)).size).toBe(4 - memberCount);
        }
      }),
    );
  });

  const rules = inventRules(['a', 'b', 'c', 'd', 'e', 'f'], (attacker, defender) => (attacker === defender ? 2 : 1));
  const fighter = (name: string, hits: string[], stat: number) =>
    fighterOf(
      inventCreature(name, [], evenStats(stat)),
      null,
      null,
      hits.map((id) => inventAttack(id)),
    );
  const wide = fighter('wide', ['a', 'b', 'd', 'e'], 99);
  const roster = [wide, fighter('left', ['a', 'b', 'c'], 10), fighter('right', ['d', 'e', 'f'], 10)];

  it('passes over the widest attacker when two others cover more, and says what each adds', () => {
    const [fill] = finish(bestFills([], roster, 2, rules, 1));
    const reasons = fill!.picks.map((pick) => [pick.fighter.creature.id, pick.adds.map((add) => add.elementId)]);
    expect(Object.fromEntries(reasons)).toEqual({ left: ['a', 'b', 'c'], right: ['d', 'e', 'f'] });
    expect(fill!.report.missing).toEqual([]);
  });

  it('fills what it can from a small roster, and nothing from a spent one', () => {
    expect(finish(bestFills([wide], roster, 3, rules, 3)).map(({ picks }) => picks.length)).toEqual([2]);
    expect(finish(bestFills([wide], [wide], 3, rules, 3))).toEqual([]);
  });

  it('refuses more elements than its sets can hold', () => {
    expect(() => finish(bestFills([], [], 4, inventWorld(1, 1, 33).rules, 1))).toThrow('up to 32 elements');
  });
});
