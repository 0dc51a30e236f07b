import { useCallback, useMemo } from 'react';
import type { Creature } from '@/schema/catalog';
import { caughtCreatureRecords, caughtFormRecords } from '@/schema/personal/collection';
import { useRecords, useRecordWriter } from './use-records';

export interface Collection {
  /** Without a form id, it asks about the usual form. */
  has: (creatureId: string, formId?: string | null) => boolean;
  /** Whether the creature has been caught in any form. */
  hasAny: (creature: Creature) => boolean;
}

type Mark = (creatureId: string, formId: string | null, caught: boolean) => void;

/** Keeps its identity when the collection changes. */
export function useMark(): Mark {
  const creatures = useRecordWriter(caughtCreatureRecords);
  const forms = useRecordWriter(caughtFormRecords);
  return useCallback(
    (creatureId, formId, caught) => {
      const record = caught ? { caughtAt: Date.now() } : undefined;
      void (formId === null ? creatures : forms).update(formId ?? creatureId, () => record);
    },
    [creatures, forms],
  );
}

/** What the player has caught. Keeps its identity until that changes. */
export function useCollection(): Collection {
  const creatures = useRecords(caughtCreatureRecords);
  const forms = useRecords(caughtFormRecords);
  return useMemo(
    () => ({
      has: (creatureId, formId = null) => (formId === null ? creatures.has(creatureId) : forms.has(formId)),
      hasAny: (creature) => creatures.has(creature.id) || creature.forms.some((form) => forms.has(form.id)),
    }),
    [creatures, forms],
  );
}
