import { type EntryKey, entryKey, isBuiltInCategory } from '@/schema/entry-key';
import { drawBadge } from './art/glyphs';
import type { PackSource, Row } from './pack-source';
import { Random } from './random';
import { list, slug } from './text';

const REALM_NAMES = list(`Aldmoor, Brightwater, Caldris, Dunmarrow, Eastvale, Farhaven, Glenarrow, Highcairn, Isenfell,
  Juniper, Kestrel, Larkspur, Marrowby, Northwatch, Oakhollow, Pellam, Quillon, Rookery, Silverstrand`);

export const MAX_SCALE = REALM_NAMES.length + 1;

export interface Entry {
  id: string;
  key: EntryKey;
  /** Without the realm's suffix, for use in other names and in prose. */
  name: string;
}

/**
 * One full set of creatures, entries and markers. Realm 0 is the sample as players see it; a scale above 1 adds
 * further realms, whose ids and names carry a suffix. Elements, regions, pods, talents and maps are shared by all.
 */
export class Realm {
  private readonly suffix: string | undefined;

  constructor(
    readonly source: PackSource,
    private readonly seed: number,
    readonly index: number,
  ) {
    this.suffix = REALM_NAMES[index - 1];
  }

  random(stream: string): Random {
    return new Random(this.seed, `${this.index}/${stream}`);
  }

  id(name: string): string {
    return slug(this.suffix ? `${name} ${this.suffix}` : name);
  }

  key(category: string, name: string): EntryKey {
    return entryKey(category, this.id(name));
  }

  /** Adds an entry. Its id comes from `idName`, for a name that would make a poor id. */
  add(category: string, name: string, cells: Row, idName = name): Entry {
    const id = this.id(idName);
    const table = isBuiltInCategory(category) ? category : `entries/${category}`;
    this.source.addRow(table, { id, name: this.suffix ? `${name} (${this.suffix})` : name, ...cells });
    return { id, key: entryKey(category, id), name };
  }

  /** The path of a tinted glyph, shared by every entry that asks for the same pair. */
  badge(glyph: string, color: string): string {
    return this.source.addFile(`icons/badges/${glyph}-${color.slice(1)}.svg`, () => drawBadge(glyph, color));
  }

  gives(entry: Entry, item: Entry, quantity = 1): void {
    this.source.addRow('rewards', { entry: entry.key, item: item.key, quantity });
  }

  sells(shop: Entry, item: Entry, price: number, currency: Entry, quantity = 1): void {
    this.source.addRow('shop_stock', { shop: shop.key, item: item.key, quantity, price, currency: currency.key });
  }

  takes(entry: Entry, item: Entry, quantity = 1): void {
    this.source.addRow('requirements', { entry: entry.key, item: item.key, quantity });
  }
}
