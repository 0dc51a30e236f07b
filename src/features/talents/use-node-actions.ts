import { startTransition } from 'react';
import { useAddOwned } from '@/data/personal/use-needs';
import { useRecords, useRecordWriter } from '@/data/personal/use-records';
import { dropNode, nodesOf, pathTo, takeNodes, totalsOf, withDependents, withPrerequisites } from '@/rules/talents';
import { ownedItemRecords, unlockedTalentRecords } from '@/schema/personal/planners';
import type { TalentNode, TalentTree } from '@/schema/planners';
import { formatCount } from '@/ui/format';
import { offerUndo, showToast } from '@/ui/toast';
import type { Build } from './build';
import type { PlanBook } from './use-plan-book';

export interface NodeActions {
  /** With all that it needs. */
  take: (node: TalentNode) => void;
  /** With all that needs it. */
  drop: (node: TalentNode) => void;
  toggleUnlocked: (node: TalentNode) => void;
}

function useToggleUnlocked(tree: TalentTree, unlocked: Build['unlocked']): NodeActions['toggleUnlocked'] {
  const writer = useRecordWriter(unlockedTalentRecords);
  const owned = useRecords(ownedItemRecords);
  const addOwned = useAddOwned();
  const mark = (nodes: TalentNode[]): void =>
    void writer.putAll(nodes.map(({ id }) => [id, { unlockedAt: Date.now() }]));
  const unmark = (nodes: TalentNode[]): void => void writer.remove(nodes.map(({ id }) => id));
  const undoMark = (nodes: TalentNode[]): void => {
    const markedSince = [...writer.read().keys()].filter(
      (id) => !unlocked.has(id) && !nodes.some((node) => node.id === id),
    );
    const stillNeeded = withPrerequisites(tree, markedSince);
    unmark(nodes.filter(({ id }) => !stillNeeded.has(id)));
  };

  return (node) => {
    if (unlocked.has(node.id)) {
      const nodes = nodesOf(tree, withDependents(tree, node.id)).filter(({ id }) => unlocked.has(id));
      unmark(nodes);
      if (nodes.length > 1) offerUndo(`${nodes.length} talents are no longer marked as unlocked`, () => mark(nodes));
      return;
    }
    const nodes = pathTo(tree, unlocked, node.id);
    mark(nodes);
    const message = `${formatCount(nodes.length, 'talent')} marked as unlocked`;
    // Only the player knows whether the materials were spent just now, or before they were counted.
    const spent = totalsOf(nodes).materials.filter(({ item }) => owned.has(item.key));
    const spend = (): void => spent.forEach(({ item, quantity }) => addOwned(item.key, -quantity));
    if (spent.length > 0) {
      showToast({ message: `${message}. Take the cost from what you own?`, action: { label: 'Subtract', run: spend } });
    } else if (nodes.length > 1) offerUndo(message, () => undoMark(nodes));
  };
}

export function useNodeActions({ tree, taken, unlocked }: Build, edit: PlanBook['edit']): NodeActions {
  const toggleUnlocked = useToggleUnlocked(tree, unlocked);
  const take = (ids: string[]): void => edit(({ nodeIds }) => ({ nodeIds: takeNodes(tree, nodeIds, ids) }));
  return {
    take: ({ id }) => take([id]),
    drop: ({ id, name }) => {
      const dropped = [...withDependents(tree, id)].filter((each) => taken.has(each));
      edit(({ nodeIds }) => ({ nodeIds: dropNode(tree, nodeIds, id) }));
      if (dropped.length === 1) return;
      offerUndo(`Removed ${name} and ${formatCount(dropped.length - 1, 'talent')} after it`, () => take(dropped));
    },
    toggleUnlocked: (node) => startTransition(() => toggleUnlocked(node)),
  };
}
