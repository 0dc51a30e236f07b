import { useCallback } from 'react';
import { useRecordWriter } from '@/data/personal/use-records';
import type { Collectable } from '@/rules/collection';
import { caughtCreatureRecords, caughtFormRecords } from '@/schema/personal/collection';

/** Marks any number in one write. Unlike `useCollection`, it keeps its identity when the collection changes. */
export function useMarking(): (items: readonly Collectable[], caught: boolean) => void {
  const creatures = useRecordWriter(caughtCreatureRecords);
  const forms = useRecordWriter(caughtFormRecords);
  return useCallback(
    (items, caught) => {
      const record = { caughtAt: Date.now() };
      const write = (writer: typeof creatures, ids: string[]): void => {
        if (ids.length > 0) void (caught ? writer.putAll(ids.map((id) => [id, record])) : writer.remove(ids));
      };
      write(
        creatures,
        items.flatMap(({ creature, form }) => (form ? [] : creature.id)),
      );
      write(
        forms,
        items.flatMap(({ form }) => form?.id ?? []),
      );
    },
    [creatures, forms],
  );
}
