import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { healPlan } from '@/rules/talents';
import { type TalentPlan, talentPlanRecords } from '@/schema/personal/planners';
import type { TalentTree } from '@/schema/planners';
import { useRecords } from './use-records';

export interface SavedPlan extends TalentPlan {
  id: string;
}

/** The latest edited first. */
export function useTalentPlans(trees: readonly TalentTree[] | undefined): SavedPlan[] {
  const records = useRecords(talentPlanRecords);
  return useMemo(() => {
    const plans = [...records].map(([id, plan]) => ({ ...healPlan(trees ?? [], plan), id }));
    return sortBy(plans, [(plan) => -plan.updatedAt, 'id']);
  }, [trees, records]);
}
