import { chunk } from 'es-toolkit/array';
import { REGIONS } from '../lore/regions';
import { nth, type Random } from '../random';
import type { Entry, Realm } from '../realm';
import type { Creature } from '../tables/creatures';
import type { Egg } from '../tables/eggs';
import type { Materials } from '../tables/materials';
import type { Currencies, Person } from '../tables/people';
import type { Quest } from '../tables/stories';
import type { Wares } from '../tables/wares';
import { pointInRoom } from './atlas';
import { type Habitat, type Place, type Province, TOWN_RADIUS } from './geography';
import { type Heist } from './heists';
import { type Drop, MarkerBook } from './marker-book';
import { cellAt, distance, GRID, type Point, pointOf, type Terrain } from './terrain';

/** What a realm has to put on its maps. */
export interface Stock {
  realm: Realm;
  wares: Wares;
  materials: Materials;
  currencies: Currencies;
  creatures: Creature[];
  eggs: Egg[];
  pods: Entry[];
}

const SPAWNS_PER_REGION = 130;
const MAX_LEVEL = 60;

function weighted(items: Entry[], random: Random): Drop[] {
  return items.map((item) => ({ item, weight: random.pick([5, 10, 10, 15, 20, 30]) }));
}

function markAlpha(book: MarkerBook, { materials }: Stock, creature: Creature, at: Point, level: number): void {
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

/** Picks spots in a province: anywhere in a habitat, in a patch of it, or in a town. */
function scout({ habitats, towns }: Province, terrain: Terrain, random: Random) {
  const within = (cell: number): Point => {
    const { u, v } = pointOf(cell);
    return { u: u + random.between(-0.45, 0.45) / GRID, v: v + random.between(-0.45, 0.45) / GRID };
  };
  const anywhere = (habitat: Habitat): Point => {
    const spot = within(random.pick(habitats[habitat]));
    return towns.some((town) => distance(town, spot) < TOWN_RADIUS * 1.3) ? anywhere(habitat) : spot;
  };
  const patches = (habitat: Habitat, count: number): Point[] => {
    const hearts = Array.from({ length: Math.ceil(count / 7) }, () => anywhere(habitat));
    return Array.from({ length: count }, (_, index) => {
      const heart = nth(hearts, index);
      const tries = Array.from({ length: 14 }, () => anywhere(habitat));
      return tries.reduce((best, spot) => (distance(spot, heart) < distance(best, heart) ? spot : best));
    });
  };
  const inTown = (town: Place): Point => {
    const spot = { u: town.u + random.between(-1, 1) * TOWN_RADIUS, v: town.v + random.between(-1, 1) * TOWN_RADIUS };
    return distance(spot, town) < TOWN_RADIUS && (terrain.shore[cellAt(spot)] ?? 0) > 0.02 ? spot : inTown(town);
  };
  return { anywhere, patches, inTown };
}

export function markProvince(
  stock: Stock,
  terrain: Terrain,
  province: Province,
  people: Person[],
  quests: Quest[],
): void {
  const { realm, wares, materials, currencies } = stock;
  const { region, towns, landmarks } = province;
  const random = realm.random(`markers/${region.id}`);
  const book = new MarkerBook(realm, terrain.world, region.id);
  const { anywhere, patches, inTown } = scout(province, terrain, random);
  const share = (count: number): number => Math.round(count * terrain.world.density);
  const wild = (): Point => anywhere(random.pick(['hills', 'woods', 'meadow', 'meadow'] as const));
  const goods = materials.of(region);

  const coins = (times: number): Drop => ({
    item: currencies.coins,
    amount: [(10 + region.level) * times, (20 + region.level * 2) * times],
  });
  const pearls: Drop[] = terrain.world.id === 'duskmere' ? [{ item: currencies.pearls, amount: [1, 3] }] : [];
  const supplies = [goods.ingot, goods.plank, goods.cloth].map((item): Drop => ({ item, amount: [1, 3], weight: 20 }));
  const eggs = stock.eggs.filter(({ regionId }) => regionId === region.id);
  const prizes = (size: number, ...categories: string[]): Drop[][] =>
    chunk(weighted(random.sample(wares.from(region, ...categories), size * 4), random), size);
  const chests = [
    { name: 'Wooden Chest', count: 66, always: [coins(1)], extra: supplies, prizes: prizes(3, 'food') },
    {
      name: 'Silver Chest',
      count: 36,
      always: [coins(3), { item: goods.roughGem }],
      extra: weighted(random.sample(stock.pods, 3), random),
      prizes: prizes(5, 'runes', 'wardrobe'),
    },
    {
      name: 'Gilded Chest',
      count: 16,
      always: [coins(8), { item: goods.cutGem }, ...pearls],
      extra: weighted([...eggs, random.pick(stock.eggs.filter(({ regionId }) => !regionId))], random),
      prizes: prizes(6, 'gear'),
    },
    { name: 'Buried Cache', count: 12, always: [coins(2)], extra: [], prizes: prizes(3, 'curios') },
    {
      name: 'Supply Crate',
      count: 10,
      always: [{ item: nth(stock.pods, 0), amount: [2, 4] } satisfies Drop],
      extra: [],
      prizes: [supplies],
    },
  ];
  for (const { name, count, always, extra, prizes: choices } of chests) {
    const tables = choices.map((prize, index) => book.dropTable(`${name} ${index + 1}`, always, { prize, extra }));
    const respawn = name === 'Supply Crate' ? 'daily' : 'never';
    for (let index = 0; index < share(count); index++)
      book.mark('chest', name, wild(), { drops: nth(tables, index), respawn });
  }

  const spots: [name: string, item: Entry, habitat: Habitat, count: number, respawn: string, bonus?: Entry][] = [
    [`${goods.ore.name} Node`, goods.ore, 'hills', 90, '15m', goods.roughGem],
    [`${region.goods.gem} Seam`, goods.roughGem, 'hills', 28, '2h'],
    [`${region.goods.wood} Tree`, goods.log, 'woods', 62, '30m'],
    [goods.herb.name, goods.herb, 'meadow', 66, '30m', goods.flower],
    [goods.flower.name, goods.flower, 'meadow', 44, '1h'],
    [`${goods.crop.name} Patch`, goods.crop, 'meadow', 44, 'daily'],
  ];
  for (const [name, item, habitat, count, respawn, bonus] of spots) {
    const luck = bonus
      ? [
          { item, weight: 85 },
          { item: bonus, weight: 15 },
        ]
      : [];
    const drops = book.dropTable(name, [{ item, amount: count > 50 ? [2, 4] : [1, 2] }], { luck });
    for (const at of patches(habitat, share(count))) book.mark('gather', name, at, { entry: item.key, drops, respawn });
  }

  const locals = stock.creatures.filter(({ regionIds }) => regionIds.includes(region.id));
  const commonness = ({ species }: Creature): number => nth([5, 3, 2, 0], species.stage);
  const total = locals.reduce((sum, creature) => sum + commonness(creature), 0);
  for (const creature of locals) {
    const { stage, elements } = creature.species;
    const habitat =
      elements.includes('stone') || stage === 3 ? 'hills' : elements.includes('leaf') ? 'woods' : 'meadow';
    const count = Math.max(1, Math.round((share(SPAWNS_PER_REGION) * commonness(creature)) / total));
    for (const at of patches(habitat, count)) {
      const level = Math.min(MAX_LEVEL, Math.max(region.level, nth([1, 16, 28, 56], stage)) + random.int(0, 4));
      book.mark('spawn', creature.name, at, { entry: creature.key, level });
    }
  }
  for (const creature of locals.toSorted((a, b) => b.species.stage - a.species.stage).slice(0, 6)) {
    markAlpha(
      book,
      stock,
      creature,
      wild(),
      Math.max(region.level + 8, nth([10, 22, 34, 60], creature.species.stage)) + random.int(0, 3),
    );
  }

  const home = (person: Person): Place => towns.find(({ name }) => name === person.town) ?? nth(towns, 0);
  for (const person of people) book.mark('npc', person.name, inTown(home(person)), { entry: person.key });
  for (const quest of quests) {
    const at = landmarks.find(({ name }) => quest.name.includes(name)) ?? home(quest.giver);
    book.mark('quest', quest.name, inTown(at), { entry: quest.key, respawn: quest.isDaily ? 'daily' : 'never' });
  }
  for (const place of [...towns, ...landmarks]) book.mark('travel', `${place.name} Waystone`, place);
}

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
  book.mark('npc', contact.name, pointInRoom(entrance, 0.1, 0.2), { entry: contact.key });
  book.mark('quest', job.name, pointInRoom(entrance, 0.9, 0.2), { entry: job.key, respawn: 'daily' });
  book.mark('travel', `${entrance.name} Waystone`, pointInRoom(entrance, 0.5, 1));
}
