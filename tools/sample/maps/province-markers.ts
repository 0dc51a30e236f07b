import { chunk } from 'es-toolkit/array';
import type { Region } from '../lore/regions';
import { nth, type Random } from '../random';
import type { Entry } from '../realm';
import type { Creature } from '../tables/creatures';
import type { Person } from '../tables/people';
import type { Quest } from '../tables/stories';
import type { Habitat, Place, Province } from './geography';
import { markAlpha, MAX_LEVEL, type Stock, weighted } from './loot';
import { type Drop, MarkerBook } from './marker-book';
import { type Scout, scout } from './scout';
import type { Terrain } from './terrain';

const SPAWNS_PER_REGION = 130;
const ALPHAS_PER_REGION = 6;

interface Survey extends Scout {
  region: Region;
  book: MarkerBook;
  random: Random;
  /** Turns a count for a region of the main world into one for this world. */
  share: (count: number) => number;
}

function markChests(stock: Stock, { region, book, random, share, wild }: Survey, holdPearls: boolean): void {
  const { wares, materials, currencies } = stock;
  const goods = materials.of(region);
  const coins = (times: number): Drop => ({
    item: currencies.coins,
    amount: [(10 + region.level) * times, (20 + region.level * 2) * times],
  });
  const pearls: Drop[] = holdPearls ? [{ item: currencies.pearls, amount: [1, 3] }] : [];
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
      extra: weighted(random.sample(stock.pods.ordinary, 3), random),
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
      always: [{ item: nth(stock.pods.ordinary, 0), amount: [2, 4] } satisfies Drop],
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
}

function markGatheringSpots({ materials }: Stock, { region, book, share, patches }: Survey): void {
  const goods = materials.of(region);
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
}

function markCreatures(stock: Stock, { region, book, random, share, patches, wild }: Survey): void {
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
  for (const creature of locals.toSorted((a, b) => b.species.stage - a.species.stage).slice(0, ALPHAS_PER_REGION)) {
    const level = Math.max(region.level + 8, nth([10, 22, 34, MAX_LEVEL], creature.species.stage));
    markAlpha(book, stock, creature, wild(), level + random.int(0, 3));
  }
}

function markTowns({ towns, landmarks }: Province, { book, inTown }: Survey, people: Person[], quests: Quest[]): void {
  const home = (person: Person): Place => towns.find(({ name }) => name === person.town) ?? nth(towns, 0);
  for (const person of people) book.mark('npc', person.name, inTown(home(person)), { entry: person.key });
  for (const quest of quests) {
    const at = landmarks.find(({ name }) => quest.name.includes(name)) ?? home(quest.giver);
    book.mark('quest', quest.name, inTown(at), { entry: quest.key, respawn: quest.isDaily ? 'daily' : 'never' });
  }
  for (const place of [...towns, ...landmarks]) book.mark('travel', `${place.name} Waystone`, place);
}

export function markProvince(
  stock: Stock,
  terrain: Terrain,
  province: Province,
  people: Person[],
  quests: Quest[],
): void {
  const { region } = province;
  const { world } = terrain;
  const random = stock.realm.random(`markers/${region.id}`);
  const book = new MarkerBook(stock.realm, world, region.id);
  const share = (count: number): number => Math.round(count * world.density);
  const survey = { region, book, random, share, ...scout(province, terrain, random) };
  markChests(stock, survey, world.id === 'duskmere');
  markGatheringSpots(stock, survey);
  markCreatures(stock, survey);
  markTowns(province, survey, people, quests);
}
