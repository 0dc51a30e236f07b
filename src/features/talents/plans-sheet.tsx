import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import type { SavedPlan } from '@/data/personal/use-talent-plans';
import type { TalentTree } from '@/schema/planners';
import { Chip } from '@/ui/chip';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { SavedSheet } from '@/ui/saved-sheet';
import { type PlanBook, useCreatePlan } from './use-plan-book';

interface PlansSheetProps {
  trees: readonly TalentTree[];
  book: PlanBook;
  onClose: () => void;
}

export function PlansSheet({ trees, book, onClose }: PlansSheetProps): ReactNode {
  const { plans, plan, tree, freshName } = book;
  const create = useCreatePlan();
  const clear = ({ name, nodeIds }: SavedPlan): void => {
    onClose();
    book.takeOut(nodeIds, `Cleared “${name}”`);
  };
  const describe = ({ treeId, nodeIds, inNeeds }: SavedPlan): string =>
    [
      trees.find(({ id }) => id === treeId)?.name ?? REMOVED_IN_UPDATE,
      formatCount(nodeIds.length, 'talent'),
      inNeeds && 'in Needs',
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <SavedSheet
      title="Your plans"
      noun="plan"
      items={plans}
      openId={plan?.id ?? null}
      emptyHint="Take a talent, and your first plan is saved here."
      describe={describe}
      create={tree && { initial: freshName, run: (name) => create({ name, treeId: tree.id, nodeIds: [] }) }}
      rename={plan && { initial: plan.name, run: (name) => book.edit(() => ({ name })) }}
      copy={plan && { initial: freshName, run: (name) => create({ ...plan, name, inNeeds: false }) }}
      onOpen={({ treeId, id }) => book.open(treeId, id)}
      onDelete={book.remove}
      onClose={onClose}
    >
      {plan && <Chip label="Clear" icon={Eraser} disabled={plan.nodeIds.length === 0} onPress={() => clear(plan)} />}
    </SavedSheet>
  );
}
