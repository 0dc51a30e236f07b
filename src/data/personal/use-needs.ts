import { clamp } from 'es-toolkit/math';
import { useCallback, useMemo } from 'react';
import { useDocument } from '@/data/content/use-content';
import { listNeeds, type Need, nodesToUnlock } from '@/rules/needs';
import type { EntryKey } from '@/schema/entry-key';
import { MAX_QUANTITY, neededItemRecords, ownedItemRecords, unlockedTalentRecords } from '@/schema/personal/planners';
import { useRecords, useRecordWriter } from './use-records';
import { useTalentPlans } from './use-talent-plans';

/** A negative quantity takes away, down to none. The result is rounded, since items come whole. */
export type AddOwned = (key: EntryKey, quantity: number) => void;

export interface Needs {
  /** Covered items too. */
  all: Need[];
  /** What is left to gather, by item. */
  remaining: ReadonlyMap<EntryKey, number>;
  addOwned: AddOwned;
}

export function useAddOwned(): AddOwned {
  const writer = useRecordWriter(ownedItemRecords);
  return useCallback(
    (key, added) =>
      void writer.update(key, (owned) => {
        const quantity = clamp(Math.round((owned?.quantity ?? 0) + added), 0, MAX_QUANTITY);
        return quantity > 0 ? { quantity } : undefined;
      }),
    [writer],
  );
}

/** Undefined for the few milliseconds that reading the talent trees takes. */
export function useNeeds(): Needs | undefined {
  const trees = useDocument('talents');
  const plans = useTalentPlans(trees);
  const unlocked = useRecords(unlockedTalentRecords);
  const byHand = useRecords(neededItemRecords);
  const owned = useRecords(ownedItemRecords);
  const addOwned = useAddOwned();
  return useMemo(() => {
    if (trees === undefined) return undefined;
    const linked = plans.filter((plan) => plan.inNeeds);
    const all = listNeeds(byHand, nodesToUnlock(trees, linked, unlocked), owned);
    const remaining = new Map(all.filter(({ left }) => left > 0).map(({ key, left }) => [key, left]));
    return { all, remaining, addOwned };
  }, [trees, plans, unlocked, byHand, owned, addOwned]);
}
