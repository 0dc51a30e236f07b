import { startTransition } from 'react';
import { useRecordWriter } from '@/data/personal/use-records';
import type { EntryKey } from '@/schema/entry-key';
import { type NeededItem, neededItemRecords, ownedItemRecords } from '@/schema/personal/planners';
import { offerUndo } from '@/ui/toast';

const FIRST_QUANTITY = 1;

export interface NeedActions {
  /** Puts the item at the top, needed once unless it already has a quantity. */
  add: (key: EntryKey) => void;
  setNeeded: (key: EntryKey, quantity: number) => void;
  setOwned: (key: EntryKey, quantity: number) => void;
  remove: (key: EntryKey, name: string) => void;
}

export function useNeedActions(): NeedActions {
  const needed = useRecordWriter(neededItemRecords);
  const owned = useRecordWriter(ownedItemRecords);
  return {
    add: (key) => {
      const addedAt = Date.now();
      startTransition(
        () => void needed.update(key, (item) => ({ quantity: item?.quantity ?? FIRST_QUANTITY, addedAt })),
      );
    },
    setNeeded: (key, quantity) => void needed.update(key, (item) => item && { ...item, quantity }),
    setOwned: (key, quantity) => void owned.update(key, () => (quantity > 0 ? { quantity } : undefined)),
    remove: (key, name) => {
      const record = needed.read().get(key);
      startTransition(() => void needed.remove([key]));
      // If it was added again since, a quantity that the player has entered stays.
      const restore = (again?: NeededItem): NeededItem | undefined =>
        again && again.quantity !== FIRST_QUANTITY ? again : record;
      offerUndo(`Removed ${name}`, () => void needed.update(key, restore));
    },
  };
}
