import { rarityAt, type Region } from '../lore/regions';
import type { Row } from '../pack-source';
import type { Entry, Realm } from '../realm';

/** Something that a chest can hold, a shop can sell or a quest can give. */
export interface Ware extends Entry {
  category: string;
  /** Where it turns up. */
  region: Region;
  /** In coins. */
  value: number;
}

export interface WareDraft {
  name: string;
  glyph: string;
  /** Of its badge; the colour of its rarity when left out. */
  color?: string;
  region: Region;
  /** Its value at level 0. */
  worth: number;
  cells: Row;
}

export type Ingredients = [item: Entry, quantity: number][];

const STATIONS = {
  Forge: { noun: 'Schematic', tip: '{Quench it twice|Keep the coals white|Strike while it still glows}' },
  Workbench: { noun: 'Blueprint', tip: '{Cut along the grain|Glue first, then peg|Sand it more than seems needed}' },
  Kitchen: { noun: 'Recipe', tip: '{Do not rush it|Taste as you go|Keep creatures out of the kitchen}' },
  Loom: { noun: 'Pattern', tip: '{Leave a wide hem|Use a fine needle|Wash the cloth before you cut}' },
};

/** Collects the wares of a realm, and the recipes that make them. */
export class Wares {
  private readonly all: Ware[] = [];
  private readonly craftable = new Set<Entry>();

  constructor(readonly realm: Realm) {}

  add(category: string, { name, glyph, color, region, worth, cells }: WareDraft, idName = name): Ware {
    const rarity = rarityAt(region.level);
    const value = Math.round((worth * (1 + region.level / 5)) / 5) * 5;
    const icon = this.realm.badge(glyph, color ?? rarity.color);
    const row = { icon, ...cells, Rarity: rarity.name, Value: `${value} coins` };
    const ware = { ...this.realm.add(category, name, row, idName), category, region, value };
    this.all.push(ware);
    return ware;
  }

  addRecipe(made: Entry, region: Region, station: keyof typeof STATIONS, ingredients: Ingredients): void {
    const random = this.realm.random(`recipe/${made.id}`);
    const { noun, tip } = STATIONS[station];
    const town = random.pick(region.towns);
    const origin = random.phrase(
      `How they make ${made.name} in ${town}.`,
      `A {smudged|much-folded|neatly copied} page from a ${town} {workshop|household|apprentice's notebook}.`,
      `{Three|Five|Seven} steps to ${made.name}, with {drawings|corrections in red|one step crossed out}.`,
    );
    const recipe = this.realm.add('recipes', `${made.name} ${noun}`, {
      description: random.chance(0.6) ? `${origin} A note in the margin says: “${random.phrase(tip)}.”` : origin,
      icon: this.realm.badge('tied-scroll', rarityAt(region.level).color),
      Station: station,
      Time: `${random.int(1, 6) * 5 + region.level} s`,
      'Taught in': region.key,
    });
    this.craftable.add(made);
    this.realm.gives(recipe, made);
    for (const [item, quantity] of ingredients) this.realm.takes(recipe, item, quantity);
  }

  hasRecipe(ware: Ware): boolean {
    return this.craftable.has(ware);
  }

  from(region: Region, ...categories: string[]): Ware[] {
    return this.all.filter((ware) => ware.region === region && categories.includes(ware.category));
  }
}
