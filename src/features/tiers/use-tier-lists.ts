import { sortBy } from 'es-toolkit/array';
import { startTransition, useMemo } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { newRecordId, usePreference, useRecords, useRecordWriter } from '@/data/personal/use-records';
import { LINK_LIMITS, type SharedTierList } from '@/rules/share-payloads';
import { References } from '@/rules/share-references';
import type { RowsChange } from '@/rules/tier-undo';
import { emptyRows, withoutRepeats } from '@/rules/tiers';
import { openTierListPreference, type TierList, tierListRecords, type TierRow } from '@/schema/personal/tiers';
import { offerUndo } from '@/ui/toast';

export const DEFAULT_NAME = 'My tier list';

type NextRows = (rows: TierRow[]) => TierRow[];

export interface TierLists {
  /** Oldest first. */
  saved: (TierList & { id: string })[];
  /** Null while no list is saved: `list` is then an empty one, which its first edit saves. */
  openId: string | null;
  list: SharedTierList;
  /** The open list with every edit, also one that is still being rendered. */
  read: () => SharedTierList;
  open: (id: string) => void;
  /** Saves a list and opens it. A name that is taken gets a number. */
  create: (list: SharedTierList) => Promise<boolean>;
  /** `next` must be pure. */
  editRows: (next: NextRows) => void;
  /** Offers an Undo, which `undo` works out from the rows as they are by then. Both functions must be pure. */
  editWithUndo: (message: string, next: NextRows, undo: (now: TierRow[], change: RowsChange) => TierRow[]) => void;
  rename: (name: string) => void;
  remove: (list: TierList & { id: string }) => void;
}

export function freeName(wanted: string, lists: readonly { name: string }[]): string {
  const taken = new Set(lists.map(({ name }) => name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy += 1) {
    const suffix = ` ${copy}`;
    // Not half of an emoji.
    name = wanted.slice(0, LINK_LIMITS.textLength - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
  }
  return name;
}

/** Creatures that a link named before the pack had them take their places once it does. */
function healed(rows: readonly TierRow[], creatures: References): TierRow[] {
  return withoutRepeats(rows.map((row) => ({ ...row, creatureIds: row.creatureIds.map((id) => creatures.heal(id)) })));
}

export function useTierLists(): TierLists {
  const { creatures, pack } = useCatalog();
  const records = useRecords(tierListRecords);
  const writer = useRecordWriter(tierListRecords);
  const [preferredId, open] = usePreference(openTierListPreference);
  const references = useMemo(() => new References(creatures), [creatures]);
  const saved = useMemo(
    () =>
      sortBy(
        [...records].map(([id, list]) => ({ ...list, id })),
        ['createdAt', 'id'],
      ),
    [records],
  );
  const stored = saved.find(({ id }) => id === preferredId) ?? saved[0];
  const list = useMemo(
    () => ({
      name: stored?.name ?? DEFAULT_NAME,
      rows: stored ? healed(stored.rows, references) : emptyRows(pack.rules.tiers),
    }),
    [stored, references, pack],
  );

  const add = (id: string, { name, rows }: SharedTierList): Promise<boolean> => {
    open(id);
    return writer.put(id, { name: freeName(name, saved), rows, createdAt: Date.now() });
  };
  const existingId = (): string | undefined => stored?.id ?? [...writer.read().keys()][0];
  /** The open list's id. An empty list is saved by its first edit. */
  const savedId = (): string => {
    const existing = existingId();
    if (existing !== undefined) return existing;
    const id = newRecordId();
    startTransition(() => void add(id, list));
    return id;
  };
  const editRowsOf = (id: string, next: NextRows): void =>
    startTransition(
      () =>
        void writer.update(id, (current) => current && { ...current, rows: next(healed(current.rows, references)) }),
    );
  const rowsNow = (id: string): TierRow[] => healed(writer.read().get(id)?.rows ?? [], references);
  return {
    saved,
    openId: stored?.id ?? null,
    list,
    read: () => {
      const id = existingId();
      return id === undefined ? list : { ...list, rows: rowsNow(id) };
    },
    open: (id) => startTransition(() => open(id)),
    create: (shared) => add(newRecordId(), shared),
    editRows: (next) => editRowsOf(savedId(), next),
    editWithUndo: (message, next, undo) => {
      const id = savedId();
      const before = rowsNow(id);
      editRowsOf(id, next);
      const change = { before, after: rowsNow(id) };
      offerUndo(message, () => editRowsOf(id, (now) => undo(now, change)));
    },
    rename: (name) => void writer.update(savedId(), (current) => current && { ...current, name }),
    remove: ({ id, ...removed }) => {
      void writer.remove([id]);
      offerUndo(`Deleted “${removed.name}”`, () => void writer.update(id, (current = removed) => current));
    },
  };
}
