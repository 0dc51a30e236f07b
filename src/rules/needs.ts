import { sortBy } from 'es-toolkit/array';
import type { EntryKey } from '@/schema/entry-key';
import type { NeededItem, TalentPlan } from '@/schema/personal/planners';
import type { TalentNode, TalentTree } from '@/schema/planners';
import { nodesOf, totalsOf, withPrerequisites } from './talents';

export interface Need {
  key: EntryKey;
  byHand: number;
  forTalents: number;
  owned: number;
  /** Never below 0. */
  left: number;
}

/** The nodes still to unlock for these plans. The game sells a node once, so one that two plans share counts once. */
export function nodesToUnlock(
  trees: readonly TalentTree[],
  plans: readonly Pick<TalentPlan, 'treeId' | 'nodeIds'>[],
  unlocked: { has: (nodeId: string) => boolean },
): TalentNode[] {
  return trees.flatMap((tree) => {
    const planned = plans.flatMap((plan) => (plan.treeId === tree.id ? plan.nodeIds : []));
    if (planned.length === 0) return [];
    return nodesOf(tree, withPrerequisites(tree, planned)).filter((node) => !unlocked.has(node.id));
  });
}

/** Items added by hand, newest first, then the rest by quantity. What is owned never moves a row. */
export function listNeeds(
  byHand: ReadonlyMap<string, NeededItem>,
  talents: readonly TalentNode[],
  ownedItems: ReadonlyMap<string, { quantity: number }>,
): Need[] {
  const costs = new Map(totalsOf(talents).materials.map(({ item, quantity }) => [item.key, quantity]));
  const added = sortBy([...byHand], [([, item]) => -item.addedAt, ([key]) => key]).map(([key]) => key as EntryKey);
  return [...new Set([...added, ...costs.keys()])].map((key) => {
    const need = {
      key,
      byHand: byHand.get(key)?.quantity ?? 0,
      forTalents: costs.get(key) ?? 0,
      owned: ownedItems.get(key)?.quantity ?? 0,
    };
    return { ...need, left: Math.max(0, need.byHand + need.forTalents - need.owned) };
  });
}
