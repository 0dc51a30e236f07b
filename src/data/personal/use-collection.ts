import { useMemo } from 'react';
import type { Creature } from '@/schema/catalog';
import { caughtCreatureRecords, caughtFormRecords } from '@/schema/personal/collection';
import { useRecords, useRecordWriter } from './use-records';

export interface Collection {
  /** Without a form id, it asks about the usual form. */
  has: (creatureId: string, formId?: string | null) => boolean;
  /** Whether the creature has been caught in any form. */
  hasAny: (creature: Creature) => boolean;
  mark: (creatureId: string, formId: string | null, caught: boolean) => void;
}

/** What the player has caught. Keeps its identity until that changes. */
export function useCollection(): Collection {
  const creatures = useRecords(caughtCreatureRecords);
  const forms = useRecords(caughtFormRecords);
  const creatureWriter = useRecordWriter(caughtCreatureRecords);
  const formWriter = useRecordWriter(caughtFormRecords);
  return useMemo(
    () => ({
      has: (creatureId, formId = null) => (formId === null ? creatures.has(creatureId) : forms.has(formId)),
      hasAny: (creature) => creatures.has(creature.id) || creature.forms.some((form) => forms.has(form.id)),
      mark: (creatureId, formId, caught) => {
        const record = caught ? { caughtAt: Date.now() } : undefined;
        void (formId === null ? creatureWriter : formWriter).update(formId ?? creatureId, () => record);
      },
    }),
    [creatures, forms, creatureWriter, formWriter],
  );
}
