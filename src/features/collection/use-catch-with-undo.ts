import { startTransition } from 'react';
import { useRecordWriter } from '@/data/personal/use-records';
import type { Collectable } from '@/rules/collection';
import { caughtCreatureRecords, caughtFormRecords } from '@/schema/personal/collection';
import { offerUndo } from '@/ui/toast';

/** Marks any number as caught in one write. Its Undo leaves alone those that the player has marked again since. */
export function useCatchWithUndo(): (items: readonly Collectable[], message: string) => void {
  const creatures = useRecordWriter(caughtCreatureRecords);
  const forms = useRecordWriter(caughtFormRecords);
  return (items, message) => {
    const caughtAt = Date.now();
    const batches = [
      { writer: creatures, ids: items.flatMap(({ creature, form }) => (form ? [] : creature.id)) },
      { writer: forms, ids: items.flatMap(({ form }) => form?.id ?? []) },
    ];
    for (const { writer, ids } of batches) void writer.putAll(ids.map((id) => [id, { caughtAt }]));
    offerUndo(message, () => {
      for (const { writer, ids } of batches) {
        const records = writer.read();
        startTransition(() => void writer.remove(ids.filter((id) => records.get(id)?.caughtAt === caughtAt)));
      }
    });
  };
}
