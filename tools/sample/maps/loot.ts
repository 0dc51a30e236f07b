import { nth, type Random } from '../random';
import type { Entry, Realm } from '../realm';
import type { Creature } from '../tables/creatures';
import type { Egg } from '../tables/eggs';
import type { Materials } from '../tables/materials';
import type { Currencies } from '../tables/people';
import type { Pods } from '../tables/setting';
import type { Wares } from '../tables/wares';
import type { Drop, MarkerBook } from './marker-book';
import type { Point } from './terrain';

/** What a realm has to put on its maps. */
export interface Stock {
  realm: Realm;
  wares: Wares;
  materials: Materials;
  currencies: Currencies;
  creatures: Creature[];
  eggs: Egg[];
  pods: Pods;
}

export const MAX_LEVEL = 60;

export function weighted(items: Entry[], random: Random): Drop[] {
  return items.map((item) => ({ item, weight: random.pick([5, 10, 10, 15, 20, 30]) }));
}

export function markAlpha(book: MarkerBook, { materials }: Stock, creature: Creature, at: Point, level: number): void {
  const { family, elements } = creature.species;
  const essence = (grade: number): Entry => materials.essence(nth(elements, 0), grade);
  const drops = book.dropTable(`alpha ${creature.name}`, [{ item: materials.shed(family.sheds), amount: [2, 4] }], {
    essence: [
      { item: essence(0), amount: [4, 8], weight: 55 },
      { item: essence(1), amount: [1, 3], weight: 35 },
      { item: essence(2), weight: 10 },
    ],
  });
  const respawn = creature.species.stage === 3 ? 'daily' : '2h';
  book.mark('alpha', `Alpha ${creature.name}`, at, {
    entry: creature.key,
    drops,
    respawn,
    level: Math.min(level, MAX_LEVEL),
  });
}
