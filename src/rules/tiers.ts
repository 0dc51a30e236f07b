import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Creature } from '@/schema/catalog';
import type { PackRules } from '@/schema/pack-rules';
import type { TierRow } from '@/schema/personal/tiers';
import { baseTotal } from './stats';

/** In place of a row's index: the creatures that are in no row. */
export const POOL = -1;

/** A gap in a row as it stands: before the creature at `index`, or after the last one. */
export interface Place {
  row: number;
  index: number;
}

export function emptyRows(tiers: PackRules['tiers']): TierRow[] {
  return tiers.map(({ label }) => ({ label, creatureIds: [] }));
}

/** Whether Fill keeps the labels of these rows. With another number of rows, the default ones come back. */
export function fillKeepsLabels(rows: readonly TierRow[], tiers: PackRules['tiers']): boolean {
  return rows.length === tiers.length;
}

/** Every creature by base total, each row taking its weight's share. */
export function fillRows(
  rows: readonly TierRow[],
  creatures: readonly Pick<Creature, 'id' | 'number' | 'stats'>[],
  tiers: PackRules['tiers'],
): TierRow[] {
  const totals = creatures.map(({ id, number, stats }) => ({ id, number, total: baseTotal(stats) }));
  const ids = orderBy(totals, ['total', 'number', 'id'], ['desc', 'asc', 'asc']).map(({ id }) => id);
  const weightAbove = (row: number): number => sumBy(tiers.slice(0, row), ({ weight }) => weight);
  const cutAbove = (row: number): number => Math.round((ids.length * weightAbove(row)) / weightAbove(tiers.length));
  return (fillKeepsLabels(rows, tiers) ? rows : tiers).map(({ label }, row) => ({
    label,
    creatureIds: ids.slice(cutAbove(row), cutAbove(row + 1)),
  }));
}

/** In the pack's order. */
export function unrankedIds(rows: readonly TierRow[], creatures: readonly Pick<Creature, 'id'>[]): string[] {
  const ranked = new Set(rows.flatMap(({ creatureIds }) => creatureIds));
  return creatures.map(({ id }) => id).filter((id) => !ranked.has(id));
}

export function placeOf(rows: readonly TierRow[], creatureId: string): Place {
  for (const [row, { creatureIds }] of rows.entries()) {
    const index = creatureIds.indexOf(creatureId);
    if (index >= 0) return { row, index };
  }
  return { row: POOL, index: 0 };
}

/** A row that is gone, as another tab may have seen to, takes nothing. */
export function moveCreature(rows: TierRow[], creatureId: string, to: Place): TierRow[] {
  if (to.row !== POOL && rows[to.row] === undefined) return rows;
  const others = (ids: string[]): string[] => ids.filter((id) => id !== creatureId);
  return rows.map(({ label, creatureIds }, row) => ({
    label,
    creatureIds:
      row === to.row
        ? [...others(creatureIds.slice(0, to.index)), creatureId, ...others(creatureIds.slice(to.index))]
        : others(creatureIds),
  }));
}

/** Each creature keeps only its highest place. */
export function withoutRepeats(rows: readonly TierRow[]): TierRow[] {
  const placed = new Set<string>();
  const isFirstPlace = (id: string): boolean => placed.size < placed.add(id).size;
  return rows.map(({ label, creatureIds }) => ({ label, creatureIds: creatureIds.filter(isFirstPlace) }));
}

export function renameRow(rows: readonly TierRow[], at: number, label: string): TierRow[] {
  return rows.map((row, index) => (index === at ? { ...row, label } : row));
}

/** Its creatures return to the pool. */
export function removeRow(rows: readonly TierRow[], at: number): TierRow[] {
  return rows.filter((_, index) => index !== at);
}

/** Of the row's creatures, those that another row holds stay there. */
export function insertRow(rows: readonly TierRow[], at: number, { label, creatureIds }: TierRow): TierRow[] {
  const free = unrankedIds(
    rows,
    creatureIds.map((id) => ({ id })),
  );
  return [...rows.slice(0, at), { label, creatureIds: free }, ...rows.slice(at)];
}

export function moveRow(rows: TierRow[], from: number, to: number): TierRow[] {
  const row = rows[from];
  return row && rows[to] ? insertRow(removeRow(rows, from), to, row) : rows;
}
