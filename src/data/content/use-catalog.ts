import { useAtomValue } from 'jotai';
import type { Catalog, Category, Creature, Element, Region } from '@/schema/catalog';
import { type OpenPack, openPackAtom } from './open-pack';

export interface IndexedCatalog extends Catalog {
  creatureById: ReadonlyMap<string, Creature>;
  elementById: ReadonlyMap<string, Element>;
  regionById: ReadonlyMap<string, Region>;
  categoryById: ReadonlyMap<string, Category>;
}

const indexed = new WeakMap<Catalog, IndexedCatalog>();

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/** The shell shows a screen only while a pack is open. */
export function useOpenPack(): OpenPack {
  const pack = useAtomValue(openPackAtom);
  if (pack === null) throw new Error('No game data is installed.');
  return pack;
}

/** Keeps its identity until another bundle is installed. */
export function useCatalog(): IndexedCatalog {
  const { catalog } = useOpenPack();
  const known = indexed.get(catalog);
  if (known) return known;
  const fresh = {
    ...catalog,
    creatureById: byId(catalog.creatures),
    elementById: byId(catalog.elements),
    regionById: byId(catalog.regions),
    categoryById: byId(catalog.categories),
  };
  indexed.set(catalog, fresh);
  return fresh;
}

export function useElements(ids: readonly string[]): Element[] {
  const { elementById } = useCatalog();
  return ids.flatMap((id) => elementById.get(id) ?? []);
}
