import { type EntryKey, splitEntryKey } from '@/schema/entry-key';

type Params = Record<string, string | number | null | undefined>;

/** A path with its query. Parameters without a value are left out. */
export function href(path: string, params: Params = {}): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function creatureHref(
  id: string,
  params?: { level?: number | null; potential?: number; form?: string | null },
): string {
  return href(`/creature/${encodeURIComponent(id)}`, params);
}

/** The generic page, which every entry has. */
export function entryPageHref(key: EntryKey): string {
  const { category, id } = splitEntryKey(key);
  return `/entry/${encodeURIComponent(category)}/${encodeURIComponent(id)}`;
}

/** The best page for an entry: creatures and eggs have their own. */
export function entryHref(key: EntryKey): string {
  const { category, id } = splitEntryKey(key);
  if (category === 'creatures') return creatureHref(id);
  if (category === 'eggs') return `/eggs/${encodeURIComponent(id)}`;
  return entryPageHref(key);
}

export function mapHref(params: {
  layer?: string;
  marker?: string;
  creature?: string;
  /** Frames this region. */
  region?: string;
  /** Shows the markers that drop this entry or stand for it. */
  item?: EntryKey;
}): string {
  return href('/map', params);
}
