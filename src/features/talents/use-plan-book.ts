import { difference, union } from 'es-toolkit/array';
import { useNavigation } from 'expo-router';
import { startTransition, useEffect } from 'react';
import { newRecordId, usePreference, useRecordWriter } from '@/data/personal/use-records';
import { type SavedPlan, useTalentPlans } from '@/data/personal/use-talent-plans';
import type { SharedTalentPlan } from '@/rules/share-payloads';
import { healPlan } from '@/rules/talents';
import { openTalentPlanPreference, type TalentPlan, talentPlanRecords } from '@/schema/personal/planners';
import type { TalentTree } from '@/schema/planners';
import { useRouteParams } from '@/ui/route-params';
import { offerUndo } from '@/ui/toast';

/** The player's plans, and the one that is open. */
export interface PlanBook {
  plans: SavedPlan[];
  /** Undefined when an update removed the open plan's tree, or the pack has none. */
  tree: TalentTree | undefined;
  /** Undefined until the first edit in a tree that has no plan. */
  plan: SavedPlan | undefined;
  /** A plan with every edit, also one that is still being rendered. */
  read: (plan: SavedPlan) => TalentPlan;
  /** A name that no plan has. */
  freshName: string;
  open: (treeId: string, planId?: string) => void;
  /** Changes the open plan, starting one if need be. `change` must be pure. */
  edit: (change: (plan: TalentPlan) => Partial<TalentPlan>) => void;
  /** Takes nodes out of the open plan. Its Undo adds them to whatever the plan holds by then. */
  takeOut: (nodeIds: readonly string[], message: string) => void;
  remove: (plan: SavedPlan) => void;
}

function freshNameAmong(plans: readonly SavedPlan[]): string {
  const used = new Set(plans.map(({ name }) => name));
  let number = 1;
  while (used.has(`Plan ${number}`)) number += 1;
  return `Plan ${number}`;
}

/** Saves a new plan and opens it. Resolves to whether it was saved. */
export function useCreatePlan(): (plan: SharedTalentPlan & { inNeeds?: boolean }) => Promise<boolean> {
  const writer = useRecordWriter(talentPlanRecords);
  const [, setOpen] = usePreference(openTalentPlanPreference);
  return ({ name, treeId, nodeIds, inNeeds = false }) => {
    const planId = newRecordId();
    setOpen({ treeId, planId });
    return writer.put(planId, { name, treeId, nodeIds, inNeeds, updatedAt: Date.now() });
  };
}

export function usePlanBook(trees: readonly TalentTree[]): PlanBook {
  const plans = useTalentPlans(trees);
  const writer = useRecordWriter(talentPlanRecords);
  const create = useCreatePlan();
  const [last, setLast] = usePreference(openTalentPlanPreference);
  const navigation = useNavigation<{ setParams: (params: Record<string, undefined>) => void }>();
  const params = useRouteParams<'tree' | 'node' | 'plan'>();

  const treeById = (id: string | undefined): TalentTree | undefined => trees.find((each) => each.id === id);
  const askedPlan = plans.find(({ id }) => id === params.plan);
  const askedTreeId =
    askedPlan?.treeId ??
    (trees.find(({ nodes }) => nodes.some(({ id }) => id === params.node)) ?? treeById(params.tree))?.id;
  const lastPlan = askedPlan ?? plans.find(({ id }) => id === last?.planId);
  const treeId = askedTreeId ?? lastPlan?.treeId ?? treeById(last?.treeId)?.id ?? trees[0]?.id ?? plans[0]?.treeId;
  const plan = lastPlan?.treeId === treeId ? lastPlan : plans.find((each) => each.treeId === treeId);
  const planId = plan?.id ?? null;
  const freshName = freshNameAmong(plans);

  // A link chooses once. From then on the preference alone says what is open, on every copy of this screen.
  useEffect(() => {
    if (askedTreeId === undefined) return;
    setLast({ treeId: askedTreeId, planId });
    navigation.setParams({ tree: undefined, node: undefined, plan: undefined });
  }, [askedTreeId, planId, setLast, navigation]);

  const edit: PlanBook['edit'] = (change) => {
    if (treeId === undefined) return;
    const updatedAt = Date.now();
    const apply = (current: TalentPlan): TalentPlan => ({ ...current, ...change(current), updatedAt });
    // The tap before this one may have started a plan that is not drawn yet.
    const id = planId ?? [...writer.read()].find(([, stored]) => stored.treeId === treeId)?.[0];
    startTransition(() => {
      if (id === undefined) void create(apply({ name: freshName, treeId, nodeIds: [], inNeeds: false, updatedAt }));
      else void writer.update(id, (stored) => stored && apply(healPlan(trees, stored)));
    });
  };

  return {
    plans,
    tree: treeById(treeId),
    plan,
    read: (shown) => healPlan(trees, writer.read().get(shown.id) ?? shown),
    freshName,
    open: (id, openedId) => startTransition(() => setLast({ treeId: id, planId: openedId ?? null })),
    edit,
    takeOut: (ids, message) => {
      edit(({ nodeIds }) => ({ nodeIds: difference(nodeIds, ids) }));
      offerUndo(message, () => edit(({ nodeIds }) => ({ nodeIds: union(nodeIds, ids) })));
    },
    remove: ({ id, ...record }) => {
      void writer.remove([id]);
      offerUndo(`Deleted “${record.name}”`, () => void writer.update(id, (current = record) => current));
    },
  };
}
