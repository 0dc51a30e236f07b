import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Pod } from '@/schema/battle';
import { DEFAULT_RULES } from '@/schema/pack-rules';
import {
  catchResult,
  chanceByHp,
  chanceToShow,
  factorAt,
  parseRate,
  podStrength,
  type Throw,
  throwsNeeded,
} from './catch';

const rules = DEFAULT_RULES.catch;
const plain: Throw = { rate: 0.3, hpPercent: 50, playerLevel: 20, creatureLevel: 20, pod: 1, activity: 1 };
const resultOf = (change: Partial<Throw>) => catchResult({ ...plain, ...change }, rules);

const vectors = parse<Record<string, number>>(readFileSync('test/vectors/catch.csv', 'utf8'), {
  columns: true,
  cast: true,
});

describe('the catch vectors', () => {
  it('are all read', () => expect(vectors).toHaveLength(60));

  it.each(vectors)('rate $rate at $hp_percent% HP, levels $player_level and $creature_level', (row) => {
    const { chance, throws, factors } = resultOf({
      rate: row.rate,
      hpPercent: row.hp_percent,
      playerLevel: row.player_level,
      creatureLevel: row.creature_level,
      pod: row.pod,
      activity: row.activity,
    });
    expect(chance).toBe(row.chance);
    expect(throws).toBe(row.throws);
    expect(factors.map(({ multiplier }) => multiplier)).toEqual([row.hp_factor, row.gap_factor, row.pod, row.activity]);
    for (const { name, effect } of factors) expect(effect * 100).toBeCloseTo(row[`${name}_effect`]!, 9);
  });
});

describe('the explanation of a chance', () => {
  it('names the lowest multiplier below 1 as the worst, the first of a tie, or none', () => {
    expect(resultOf({ hpPercent: 100, activity: 0.5 }).worst).toBe('activity');
    expect(resultOf({ hpPercent: 100, creatureLevel: 35, activity: 0.7 }).worst).toBe('hp');
    expect(resultOf({ rate: 0.01 }).worst).toBeNull();
  });

  it('gives the raw figure when a limit applies', () => {
    expect(resultOf({ rate: 1, pod: 2 })).toMatchObject({ chance: 0.95, limit: { kind: 'cap', rawChance: 2.3 } });
    expect(resultOf({ rate: 0 })).toMatchObject({ chance: 0.001, limit: { kind: 'floor', rawChance: 0 } });
    expect(resultOf({}).limit).toBeNull();
  });

  it('gives a guaranteed pod 100% in one throw, and all the credit', () => {
    const result = resultOf({ pod: null, hpPercent: 100 });
    expect(result).toMatchObject({ chance: 1, throws: 1, worst: null, limit: { kind: 'guaranteed' } });
    expect(result.factors.map(({ effect }) => effect)).toEqual([0, 0, 0.79, 0]);
  });

  it('draws a curve that passes through the result', () => {
    const curve = chanceByHp(plain, rules);
    expect(curve).toHaveLength(100);
    expect(curve.find(({ hpPercent }) => hpPercent === 50)?.chance).toBe(resultOf({}).chance);
  });
});

it('adds up the pod bonuses whose stated fields all match', () => {
  const bonuses = [
    { bonus: 0.5, activityId: 'asleep', elementId: null },
    { bonus: 0.25, activityId: null, elementId: 'water' },
    { bonus: 1, activityId: 'asleep', elementId: 'fire' },
  ];
  const pod: Pod = { id: 'net', name: 'Net', multiplier: 2, bonuses, icon: null };
  expect(podStrength(pod, { activityId: 'asleep', elements: ['ice', 'water'] }).factor).toBe(3.5);
  expect(podStrength(pod, { activityId: null, elements: ['fire'] })).toEqual({ factor: 2, bonuses: [] });
});

it('reads a curve as straight lines, flat beyond its ends', () => {
  expect([-99, -25, 0, 15, 99].map((gap) => factorAt(rules.gapCurve, gap))).toEqual([0.5, 0.5, 1, 1.3, 1.3]);
});

it('counts the fewest throws that reach 90%', async () => {
  expect([0, 0.8999, 0.9, 1].map(throwsNeeded)).toEqual([null, 2, 1, 1]);
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 8999 }), (basisPoints) => {
      const miss = 1 - basisPoints / 10_000;
      const throws = throwsNeeded(basisPoints / 10_000)!;
      expect(miss ** throws).toBeLessThanOrEqual(0.1);
      expect(miss ** (throws - 1)).toBeGreaterThan(0.1);
    }),
  );
});

it('never shows a chance below 90% as 90%', () => {
  expect([0.5, 0.89996, 0.9].map(chanceToShow)).toEqual([0.5, 0.899, 0.9]);
});

it('reads a typed rate as a fraction or a percentage, and nothing else', () => {
  expect(['0.5', ' 0,25 ', '.1', '35%', '1', '0'].map(parseRate)).toEqual([0.5, 0.25, 0.1, 0.35, 1, 0]);
  for (const text of ['', '35', '-0.1', '1e-3', '0.5.1', 'NaN', '101%']) expect(parseRate(text)).toBeNull();
});
