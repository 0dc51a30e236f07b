import { REGIONS } from '../lore/regions';
import { nth } from '../random';
import { pointInRoom } from './atlas';
import type { Heist } from './heists';
import { markAlpha, type Stock, weighted } from './loot';
import { type Drop, MarkerBook } from './marker-book';
import type { Point } from './terrain';

export function markHeist(stock: Stock, heist: Heist): void {
  const { realm, wares, currencies } = stock;
  const random = realm.random(`markers/${heist.id}`);
  const book = new MarkerBook(realm, heist, heist.id);
  const region = REGIONS.find(({ level }) => level >= heist.level) ?? nth(REGIONS, 0);
  const goods = stock.materials.of(region);
  const [entrance, goal] = [nth(heist.rooms, 0), nth(heist.rooms, heist.rooms.length - 1)];
  const inside = (room = random.pick(heist.rooms.slice(1))): Point => pointInRoom(room, random.next(), random.next());
  const tokens = (least: number): Drop => ({ item: currencies.tokens, amount: [least, least * 2] });
  const loot = (category: string): Drop[] => weighted(random.sample(wares.from(region, category), 5), random);

  const strongbox = book.dropTable('strongbox', [tokens(2)], { prize: loot('runes') });
  const hoard = book.dropTable('hoard', [tokens(10), { item: goods.cutGem, amount: [2, 3] }], {
    prize: loot('gear'),
    curio: loot('curios'),
  });
  const scrap = book.dropTable('scrap', [{ item: goods.ingot, amount: [1, 2] }]);
  for (const room of heist.rooms.slice(1)) {
    const [name, drops] = room === goal ? ['Grand Hoard', hoard] : ['Strongbox', strongbox];
    for (let count = 0; count < 4; count++) book.mark('chest', name, inside(room), { drops, respawn: 'daily' });
    book.mark('gather', `Loose ${goods.ingot.name}`, inside(room), {
      entry: goods.ingot.key,
      drops: scrap,
      respawn: 'daily',
    });
  }

  const guards = stock.creatures.filter(({ regionIds }) => regionIds.includes(heist.id));
  for (const guard of guards) {
    for (let count = 0; count < 6; count++)
      book.mark('spawn', guard.name, inside(), { entry: guard.key, level: heist.level + random.int(0, 4) });
  }
  markAlpha(book, stock, nth(guards, guards.length - 1), inside(goal), heist.level + 10);

  const shared = { icon: realm.badge('domino-mask', '#e8695f'), Region: `regions:${heist.id}` };
  const contact = realm.add('npcs', heist.contact.name, {
    description: heist.contact.description,
    ...shared,
    Trade: 'Inside contact',
  });
  const job = realm.add('quests', heist.job.name, {
    description: heist.job.description,
    ...shared,
    Kind: 'Heist',
    Level: heist.level,
    'Given by': contact.key,
  });
  realm.gives(job, currencies.tokens, 50);
  realm.sells(contact, stock.pods.guaranteed, 900, currencies.tokens);
  for (const { species } of guards)
    realm.sells(contact, stock.materials.shed(species.family.sheds), 20, currencies.tokens);
  book.mark('npc', contact.name, pointInRoom(entrance, 0.1, 0.2), { entry: contact.key });
  book.mark('quest', job.name, pointInRoom(entrance, 0.9, 0.2), { entry: job.key, respawn: 'daily' });
  book.mark('travel', `${entrance.name} Waystone`, pointInRoom(entrance, 0.5, 1));
}
