import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { EntryKey } from '@/schema/entry-key';
import type { TalentNode, TalentTree, Title } from '@/schema/planners';
import type { SharedTalentPlan } from './share-payloads';
import { References } from './share-references';

export type NodeState = 'taken' | 'available' | 'locked';

export type Cost = TalentNode['costs'][number];

export interface TalentTotals {
  points: number;
  /** The highest that any of the nodes asks for. */
  title: Title | null;
  /** Largest quantity first. */
  materials: Cost[];
}

function reachable(from: Iterable<string>, next: (id: string) => readonly string[]): Set<string> {
  const found = new Set(from);
  // A set's iterator also visits what is added on the way.
  for (const id of found) for (const other of next(id)) found.add(other);
  return found;
}

/** The nodes and all that they need. Ids that the tree lacks pass through. */
export function withPrerequisites(tree: TalentTree, ids: Iterable<string>): Set<string> {
  const requires = new Map(tree.nodes.map((node) => [node.id, node.requires]));
  return reachable(ids, (id) => requires.get(id) ?? []);
}

/** The node and all that need it. */
export function withDependents(tree: TalentTree, id: string): Set<string> {
  const dependents = new Map<string, string[]>(tree.nodes.map((node) => [node.id, []]));
  for (const node of tree.nodes) for (const required of node.requires) dependents.get(required)?.push(node.id);
  return reachable([id], (each) => dependents.get(each) ?? []);
}

export function nodesOf(tree: TalentTree, ids: ReadonlySet<string>): TalentNode[] {
  return tree.nodes.filter((node) => ids.has(node.id));
}

export function stateOf(node: TalentNode, taken: ReadonlySet<string>): NodeState {
  if (taken.has(node.id)) return 'taken';
  return node.requires.every((id) => taken.has(id)) ? 'available' : 'locked';
}

/** What taking the node would add, itself included. */
export function pathTo(tree: TalentTree, taken: ReadonlySet<string>, id: string): TalentNode[] {
  return nodesOf(tree, withPrerequisites(tree, [id])).filter((node) => !taken.has(node.id));
}

/** A plan's ids after taking nodes with their whole path. */
export function takeNodes(tree: TalentTree, planned: readonly string[], ids: readonly string[]): string[] {
  return [...withPrerequisites(tree, [...planned, ...ids])];
}

/** A plan's ids after removing a node and all that need it. */
export function dropNode(tree: TalentTree, planned: readonly string[], id: string): string[] {
  const dropped = withDependents(tree, id);
  return [...withPrerequisites(tree, planned)].filter((each) => !dropped.has(each));
}

export function totalsOf(nodes: readonly TalentNode[]): TalentTotals {
  const materials = new Map<EntryKey, Cost>();
  for (const { item, quantity } of nodes.flatMap((node) => node.costs)) {
    materials.set(item.key, { item, quantity: quantity + (materials.get(item.key)?.quantity ?? 0) });
  }
  const titles = nodes.flatMap((node) => node.title ?? []);
  return {
    points: sumBy(nodes, (node) => node.points),
    title: maxBy(titles, (title) => title.rank) ?? null,
    materials: [...materials.values()].sort((a, b) => b.quantity - a.quantity),
  };
}

/** Swaps the placeholders of a plan that came from a link for the tree and nodes that the pack has gained since. */
export function healPlan<Plan extends SharedTalentPlan>(trees: readonly TalentTree[], plan: Plan): Plan {
  const treeId = new References(trees).heal(plan.treeId);
  const nodes = new References(trees.find(({ id }) => id === treeId)?.nodes ?? []);
  return { ...plan, treeId, nodeIds: plan.nodeIds.map((id) => nodes.heal(id)) };
}
