import { useAtomValue } from 'jotai';
import type { Catalog, Category, Creature, Element, Region } from '@/schema/catalog';
import { type OpenPack, openPackAtom } from './open-pack';
import { type ShownPack, shownPackAtom } from './shown-pack';

export interface IndexedCatalog extends Catalog {
  creatureById: ReadonlyMap<string, Creature>;
  elementById: ReadonlyMap<string, Element>;
  regionById: ReadonlyMap<string, Region>;
  categoryById: ReadonlyMap<string, Category>;
}

const indexed = new WeakMap<Catalog, IndexedCatalog>();

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

function installed<Pack>(pack: Pack | null): Pack {
  if (pack === null) throw new Error('No game data is installed.');
  return pack;
}

/** The shell shows a screen only while a pack is open. */
export function useOpenPack(): OpenPack {
  return installed(useAtomValue(openPackAtom));
}

/** For what the Dex is made of, since the shell shows that a little sooner. */
export function useShownPack(): ShownPack {
  return installed(useAtomValue(shownPackAtom));
}

/** Keeps its identity until another bundle is opened. */
export function useCatalog(): IndexedCatalog {
  const { catalog } = useShownPack();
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
