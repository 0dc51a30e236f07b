import { useRecords } from '@/data/personal/use-records';
import { nodesOf, type TalentTotals, totalsOf, withPrerequisites } from '@/rules/talents';
import { unlockedTalentRecords } from '@/schema/personal/planners';
import type { TalentNode, TalentTree } from '@/schema/planners';
import { formatCount, formatNumber } from '@/ui/format';

/** A plan laid over its tree. */
export interface Build {
  tree: TalentTree;
  taken: ReadonlySet<string>;
  /** In the game, whatever the plan. */
  unlocked: ReadonlySet<string>;
  totals: TalentTotals;
  /** Nodes of the plan that the tree lacks. */
  missingIds: string[];
}

export function useBuild(tree: TalentTree, nodeIds: readonly string[] | undefined): Build {
  const unlocked = useRecords(unlockedTalentRecords);

  const planned = withPrerequisites(tree, nodeIds ?? []);
  const nodes = nodesOf(tree, planned);
  const taken = new Set(nodes.map(({ id }) => id));
  const missingIds = [...planned].filter((id) => !taken.has(id));
  return { tree, taken, unlocked: new Set(unlocked.keys()), totals: totalsOf(nodes), missingIds };
}

/** "2 points · 4 Iron Ore · Title: Ranger". */
export function describeCost({ points, costs, title }: TalentNode): string {
  const materials = costs.map(({ item, quantity }) => `${formatNumber(quantity)} ${item.name}`).join(', ');
  return [formatCount(points, 'point'), materials, title && `Title: ${title.name}`].filter(Boolean).join(' · ');
}

/** For a locked node. */
export function describeLock({ tree, taken }: Build, node: TalentNode): string {
  const missing = nodesOf(tree, new Set(node.requires.filter((id) => !taken.has(id))));
  return `Needs ${missing.map(({ name }) => name).join(' and ')}`;
}
