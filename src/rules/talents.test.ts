import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { TalentNode, TalentTree } from '@/schema/planners';
import { listNeeds, nodesToUnlock } from './needs';
import { dropNode, nodesOf, pathTo, stateOf, takeNodes, totalsOf } from './talents';

const cost = (id: string, quantity: number) => ({
  item: { key: `items:${id}` as const, name: id, icon: null },
  quantity,
});

function node(id: string, requires: string[], rest: Partial<TalentNode> = {}): TalentNode {
  const plain = { linkCode: null, description: null, x: 0, y: 0, points: 1, title: null, costs: [], icon: null };
  return { ...plain, id, name: id, requires, ...rest };
}

const treeOf = (nodes: TalentNode[]): TalentTree => ({ id: 'tree', name: 'Tree', description: null, nodes });

const master = { id: 'master', name: 'Master', rank: 10 };
const tree = treeOf([
  node('root', [], { costs: [cost('ore', 4)] }),
  node('left', ['root'], { costs: [cost('ore', 8)], title: master }),
  node('right', ['root'], { costs: [cost('wood', 20)], title: { id: 'novice', name: 'Novice', rank: 2 } }),
  node('crown', ['left', 'right'], { points: 3 }),
]);

describe('talent plans', () => {
  it('locks a node until all its prerequisites are taken', () => {
    const states = (...taken: string[]) => tree.nodes.map((each) => stateOf(each, new Set(taken)));
    expect(states('root', 'left')).toEqual(['taken', 'taken', 'available', 'locked']);
    expect(states('root', 'left', 'right')[3]).toBe('available');
  });

  it('finds the part of a path that is missing', () => {
    expect(pathTo(tree, new Set(['root', 'left']), 'crown').map(({ id }) => id)).toEqual(['right', 'crown']);
  });

  it('sums a shared prerequisite once, and shows the title of the highest rank', () => {
    const all = nodesOf(tree, new Set(takeNodes(tree, [], ['crown'])));
    expect(totalsOf(all)).toEqual({ points: 6, title: master, materials: [cost('wood', 20), cost('ore', 12)] });
    expect(totalsOf([])).toEqual({ points: 0, title: null, materials: [] });
  });

  it('keeps nodes that an update removed, and takes prerequisites that it added', () => {
    expect(dropNode(tree, ['gone', 'crown'], 'left').sort()).toEqual(['gone', 'right', 'root']);
  });

  it('never holds a node without its prerequisites, and drops no more than it must', async () => {
    const trees = fc
      .array(fc.array(fc.nat(), { maxLength: 3 }), { minLength: 1, maxLength: 25 })
      .map((picks) =>
        treeOf(picks.map((each, at) => node(`${at}`, at === 0 ? [] : each.map((pick) => `${pick % at}`)))),
      );
    await fc.assert(
      fc.property(trees, fc.array(fc.nat()), (random, taps) => {
        let planned: string[] = [];
        for (const tap of taps) {
          const id = `${tap % random.nodes.length}`;
          const before = planned;
          planned = before.includes(id) ? dropNode(random, before, id) : takeNodes(random, before, [id]);
          const taken = new Set(planned);
          expect(taken.has(id)).toBe(!before.includes(id));
          for (const each of nodesOf(random, taken)) expect(planned).toEqual(expect.arrayContaining(each.requires));
          const cascaded = nodesOf(random, new Set(before)).filter((each) => each.id !== id && !taken.has(each.id));
          for (const each of cascaded) expect(stateOf(each, taken)).toBe('locked');
        }
      }),
    );
  });
});

describe('needs', () => {
  const owned = new Map([['items:ore', { quantity: 5 }]]);
  const needsOf = (plans: string[][], unlocked: string[] = [], byHand = new Map()) => {
    const linked = plans.map((nodeIds) => ({ treeId: tree.id, nodeIds }));
    return listNeeds(byHand, nodesToUnlock([tree], linked, new Set(unlocked)), owned);
  };

  it('player case: need 12, own 5, then edit the plan: 7 are left and the 5 are kept', () => {
    const ore = { key: 'items:ore', byHand: 0, forTalents: 12, owned: 5, left: 7 };
    expect(needsOf([['root', 'left']])).toEqual([ore]);
    expect(needsOf([['root', 'left', 'right']])).toContainEqual(ore);
    expect(needsOf([['root']])).toEqual([{ ...ore, forTalents: 4, left: 0 }]);
  });

  it('counts a node once across plans, and not at all once it is unlocked', () => {
    expect(needsOf([['root', 'left'], ['root']])).toMatchObject([{ forTalents: 12 }]);
    expect(needsOf([['root', 'left']], ['root'])).toMatchObject([{ forTalents: 8, left: 3 }]);
  });

  it('adds what was entered by hand, newest first', () => {
    const byHand = new Map([
      ['items:ore', { quantity: 10, addedAt: 1 }],
      ['items:gem', { quantity: 2, addedAt: 2 }],
    ]);
    expect(needsOf([['right']], [], byHand).map(({ key, left }) => [key, left])).toEqual([
      ['items:gem', 2],
      ['items:ore', 9],
      ['items:wood', 20],
    ]);
  });
});
