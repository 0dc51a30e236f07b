/** Categories that the pack format defines. Every other category is a file under `entries/`. */
export const BUILT_IN_CATEGORIES = [
  'creatures',
  'skills',
  'traits',
  'regions',
  'pods',
  'eggs',
  'talents',
  'titles',
] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

export function isBuiltInCategory(name: string): name is BuiltInCategory {
  return BUILT_IN_CATEGORIES.some((category) => category === name);
}

/** `category:id`. An id is unique within its table only, so a reference carries both. */
export type EntryKey = `${string}:${string}`;

export function entryKey(category: string, id: string): EntryKey {
  return `${category}:${id}`;
}

/** A category never holds a colon; an id may. */
export function splitEntryKey(key: EntryKey): { category: string; id: string } {
  const colon = key.indexOf(':');
  return { category: key.slice(0, colon), id: key.slice(colon + 1) };
}

/** Enough of an entry to show a link to it. */
export interface EntryRef {
  key: EntryKey;
  name: string;
  /** Path inside the bundle. */
  icon: string | null;
}
