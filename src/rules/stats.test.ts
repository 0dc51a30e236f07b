import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_RULES } from '@/schema/pack-rules';
import { STAT_KEYS } from '@/schema/stats';
import { combatPower, statsAt } from './stats';

const rules = DEFAULT_RULES.stats;
const statsOf = ([hp, atk, def, spAtk, spDef, spd]) => ({ hp, atk, def, spAtk, spDef, spd });
const anyStats = (max) => fc.array(fc.integer({ min: 1, max }), { minLength: 6, maxLength: 6 }).map(statsOf);

const vectors = readFileSync('test/vectors/stats.csv', 'utf8').trim().split('\n').slice(1);

test.each(vectors)('stat vector %s', (line) => {
  const cells = line.split(',').map(Number);
  const stats = statsAt(statsOf(cells), { level: cells[6], potential: cells[7] }, rules);
  expect(stats).toEqual(statsOf(cells.slice(8)));
  expect(combatPower(stats, rules)).toBe(cells[14]);
});

test('no value falls as level rises, and the top level exceeds the first', async () => {
  await fc.assert(
    fc.property(anyStats(255), fc.integer(rules.potential), (base, potential) => {
      const values = (level) => {
        const stats = statsAt(base, { level, potential }, rules);
        return [...STAT_KEYS.map((key) => stats[key]), combatPower(stats, rules)];
      };
      for (let level = 2; level <= 60; level++) {
        const before = values(level - 1);
        expect(values(level).every((value, index) => value >= before[index])).toBe(true);
      }
      expect(values(60).every((value, index) => value > values(1)[index])).toBe(true);
    }),
  );
});

test('Combat Power agrees with whole-number arithmetic, on and beside perfect cubes too', async () => {
  const nearCube = fc.tuple(anyStats(900), fc.constantFrom(-1, 0, 1)).map(([stats, off]) => {
    const side = stats.hp + 1;
    return { ...stats, hp: side + off, atk: side - off, def: side, spd: 1 };
  });
  await fc.assert(
    fc.property(fc.oneof(anyStats(900), nearCube), (stats) => {
      const product = stats.hp * stats.atk * stats.def * stats.spd;
      let root = 0;
      while ((root + 1) * (root + 1) * (root + 1) <= product) root++;
      expect(combatPower(stats, rules)).toBe(Math.floor((root + stats.spAtk + stats.spDef) / 10));
    }),
    { numRuns: 3000 },
  );
});
