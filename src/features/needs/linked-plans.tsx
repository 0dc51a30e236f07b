import Network from 'lucide-react-native/icons/network';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useRecords, useRecordWriter } from '@/data/personal/use-records';
import type { SavedPlan } from '@/data/personal/use-talent-plans';
import { nodesToUnlock } from '@/rules/needs';
import { talentPlanRecords, unlockedTalentRecords } from '@/schema/personal/planners';
import type { TalentTree } from '@/schema/planners';
import { IconButton } from '@/ui/button';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Picker } from '@/ui/picker';
import { href } from '@/ui/routes';
import { offerUndo } from '@/ui/toast';

interface PlansProps {
  trees: readonly TalentTree[];
  plans: readonly SavedPlan[];
}

function useLinkPlan(): (id: string, inNeeds: boolean) => void {
  const writer = useRecordWriter(talentPlanRecords);
  return (id, inNeeds) => void writer.update(id, (plan) => plan && { ...plan, inNeeds });
}

function useDescribePlan(trees: PlansProps['trees']): (plan: SavedPlan) => string {
  const unlocked = useRecords(unlockedTalentRecords);
  return (plan) => {
    const tree = trees.find(({ id }) => id === plan.treeId);
    if (!tree) return REMOVED_IN_UPDATE;
    return `${tree.name} · ${formatCount(nodesToUnlock([tree], [plan], unlocked).length, 'talent')} to unlock`;
  };
}

export function LinkedPlans({ trees, plans }: PlansProps): ReactNode {
  const link = useLinkPlan();
  const describe = useDescribePlan(trees);
  const unlink = ({ id, name }: SavedPlan): void => {
    link(id, false);
    offerUndo(`“${name}” no longer counts`, () => link(id, true));
  };
  return (
    <Card flush>
      {plans.map((plan) => (
        <ListRow
          key={plan.id}
          title={plan.name}
          subtitle={describe(plan)}
          leading={<Icon glyph={Network} size={24} tone="accentText" />}
          href={href('/talents', { plan: plan.id })}
          actions={<IconButton label={`Take ${plan.name} off the list`} icon={Unlink} onPress={() => unlink(plan)} />}
        />
      ))}
    </Card>
  );
}

export function PlanPicker({ trees, plans, onClose }: PlansProps & { onClose: () => void }): ReactNode {
  const link = useLinkPlan();
  const describe = useDescribePlan(trees);
  return (
    <Picker
      title="Add a talent plan"
      items={plans}
      describe={(plan) => ({ subtitle: describe(plan) })}
      onPick={({ id }) => link(id, true)}
      onClose={onClose}
    />
  );
}
