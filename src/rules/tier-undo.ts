import type { TierRow } from '@/schema/personal/tiers';
import { insertRow, moveCreature, placeOf, POOL } from './tiers';

/** The rows on either side of one edit. */
export interface RowsChange {
  before: TierRow[];
  after: TierRow[];
}

/** For each row of `now`, its index in `earlier`, or -1 for a new row. Rows have no ids: labels match, then order. */
function originsOf(now: readonly TierRow[], earlier: readonly TierRow[]): number[] {
  const unclaimed = new Set(earlier.keys());
  const claim = (fits: (index: number) => boolean): number => {
    const found = [...unclaimed].find(fits) ?? -1;
    unclaimed.delete(found);
    return found;
  };
  const byLabel = now.map(({ label }) => claim((index) => earlier[index]?.label === label));
  return byLabel.map((origin) => (origin >= 0 ? origin : claim(() => true)));
}

/** The creatures that are in another row than they were in `earlier`, the pool included. */
function movedSince(earlier: readonly TierRow[], now: readonly TierRow[], origins: readonly number[]): Set<string> {
  const wasIn = new Map(earlier.flatMap(({ creatureIds }, row) => creatureIds.map((id) => [id, row])));
  const isIn = new Map(now.flatMap(({ creatureIds }, row) => creatureIds.map((id) => [id, origins[row]])));
  return new Set([...wasIn.keys(), ...isIn.keys()].filter((id) => wasIn.get(id) !== isIn.get(id)));
}

/** Puts the creature back into its row, wherever that row is now, unless it has been moved again since. */
export function undoMove(now: TierRow[], { before, after }: RowsChange, creatureId: string): TierRow[] {
  const origins = originsOf(now, after);
  if (movedSince(after, now, origins).has(creatureId)) return now;
  const { row, index } = placeOf(before, creatureId);
  return moveCreature(now, creatureId, { row: row === POOL ? POOL : origins.indexOf(row), index });
}

/** Reverses a Fill or a Reset. Rows that were added, renamed or moved since, and creatures that changed rows, stay. */
export function undoReplace(now: TierRow[], { before, after }: RowsChange): TierRow[] {
  const origins = originsOf(now, after);
  const moved = movedSince(after, now, origins);
  const unmoved = (row: TierRow | undefined): string[] => row?.creatureIds.filter((id) => !moved.has(id)) ?? [];

  const kept = now.flatMap((row, at) => {
    const [old, replacement] = [before, after].map((rows) => rows[origins[at] ?? -1]);
    const creatureIds = unmoved(old);
    row.creatureIds.forEach((id, index) => moved.has(id) && creatureIds.splice(index, 0, id));
    if (row.label !== replacement?.label) return { label: row.label, creatureIds };
    return old || creatureIds.length > 0 ? { label: (old ?? row).label, creatureIds } : [];
  });
  return before.reduce(
    (rows, row, at) => (at < after.length ? rows : insertRow(rows, at, { ...row, creatureIds: unmoved(row) })),
    kept,
  );
}
