import { chunk } from 'es-toolkit/array';
import { RECORDS_A_SLICE } from './in-slices';
import { type PersonalDatabase, writeRecords } from './records-table';

export interface Collection {
  packId: string;
  kind: string;
}

/** Turns each named record into its next value; undefined stands for no record. `next` must be pure. */
export interface RecordChange extends Collection {
  ids: readonly string[];
  next: (current: unknown, id: string) => unknown;
  /** Throws for a value that must not be stored. */
  check?: (value: unknown) => void;
}

/** Works from the stored values, not from those in memory, so that another tab's write is built on and not lost. */
export async function storeChange(transaction: PersonalDatabase, change: RecordChange, now: number): Promise<void> {
  const { packId, kind } = change;
  for (const ids of chunk(change.ids, RECORDS_A_SLICE)) {
    const stored = await transaction
      .selectFrom('records')
      .select(['id', 'value'])
      .where((where) => where.and({ packId, kind }))
      .where('id', 'in', ids)
      .execute();
    const current = new Map<string, unknown>(stored.map((row) => [row.id, JSON.parse(row.value)]));
    const results = ids.map((id) => ({ id, value: change.next(current.get(id), id) }));
    const removed = results.filter(({ value }) => value === undefined).map(({ id }) => id);
    const written = results
      .filter(({ value }) => value !== undefined)
      .map(({ id, value }) => ({ packId, kind, id, value: JSON.stringify(value), updatedAt: now }));
    for (const { value } of results) if (value !== undefined) change.check?.(value);
    if (removed.length > 0) {
      await transaction
        .deleteFrom('records')
        .where((where) => where.and({ packId, kind }))
        .where('id', 'in', removed)
        .execute();
    }
    await writeRecords(transaction, written);
  }
}

export function applyChange(records: ReadonlyMap<string, unknown>, change: RecordChange): Map<string, unknown> {
  const result = new Map(records);
  for (const id of change.ids) {
    const value = change.next(result.get(id), id);
    if (value === undefined) result.delete(id);
    else result.set(id, value);
  }
  return result;
}
