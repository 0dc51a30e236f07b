import { atom } from 'jotai';
import { baseTotal } from '@/rules/stats';
import type { Creature } from '@/schema/catalog';
import { foldWords } from '@/schema/fold';

export const SORT_ORDERS = [
  { id: 'number', name: 'Number' },
  { id: 'name', name: 'Name' },
  { id: 'total', name: 'Base total' },
] as const;

export const CAUGHT_CHOICES = [
  { id: 'all', name: 'Caught or not' },
  { id: 'caught', name: 'Caught' },
  { id: 'missing', name: 'Not caught' },
] as const;

export interface DexFilters {
  /** A creature needs any one of them. */
  elementIds: string[];
  regionId: string | null;
  caught: (typeof CAUGHT_CHOICES)[number]['id'];
}

export type SortOrder = (typeof SORT_ORDERS)[number]['id'];

export const NO_FILTERS: DexFilters = { elementIds: [], regionId: null, caught: 'all' };

export const dexFiltersAtom = atom(NO_FILTERS);
export const dexOrderAtom = atom<SortOrder>('number');

export function filterCreatures(
  creatures: readonly Creature[],
  { elementIds, regionId, caught }: DexFilters,
  isCaught: (creature: Creature) => boolean,
): Creature[] {
  return creatures.filter(
    (creature) =>
      (elementIds.length === 0 || creature.elements.some((id) => elementIds.includes(id))) &&
      (regionId === null || creature.regionIds.includes(regionId)) &&
      (caught === 'all' || isCaught(creature) === (caught === 'caught')),
  );
}

/** The catalog is in number order, which also settles ties. */
export function sortCreatures(creatures: readonly Creature[], order: SortOrder): readonly Creature[] {
  if (order === 'number') return creatures;
  const keyOf = (creature: Creature): string | number =>
    order === 'name' ? foldWords(creature.name).join(' ') : -baseTotal(creature.stats);
  return creatures
    .map((creature, index) => ({ creature, index, key: keyOf(creature) }))
    .sort((a, b) => (a.key === b.key ? a.index - b.index : a.key < b.key ? -1 : 1))
    .map(({ creature }) => creature);
}
