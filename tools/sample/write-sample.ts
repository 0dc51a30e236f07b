import { REGIONS } from './lore/regions';
import { addMaps } from './maps/atlas';
import type { Geography } from './maps/geography';
import { markHeist } from './maps/heist-markers';
import { HEISTS } from './maps/heists';
import type { Stock } from './maps/loot';
import { markProvince } from './maps/province-markers';
import { PackSource } from './pack-source';
import { MAX_SCALE, Realm } from './realm';
import { addCurios, addFood, addHomeland, addWardrobe } from './tables/comforts';
import { addCreatures } from './tables/creatures';
import { addEggs } from './tables/eggs';
import { addGear, addRunes } from './tables/equipment';
import { addMaterials } from './tables/materials';
import { addCurrencies, addPeople, addShops } from './tables/people';
import { addCatching, addElements, addRegions, type Pods } from './tables/setting';
import { addCreatureFeats, addLocalLore, addQuests } from './tables/stories';
import { addTalents, addTitles } from './tables/talents';
import { Wares } from './tables/wares';
import { list } from './text';

export interface SampleOptions {
  seed?: number;
  /** Multiplies the creatures, entries and markers, for benchmarks. */
  scale?: number;
}

/** From this level on, a region's story ends with the letter that each talent tree's last node asks for. */
const MENTOR_LEVEL = 38;

const CATEGORIES =
  list(`Creatures, Materials, Gear, Runes, Skills, Traits, Pods, Eggs, Food, Recipes, Wardrobe, Homeland,
  Curios, Quests, Regions, NPCs, Shops, Talents, Titles, Achievements, Lore, Currencies`);

const PACK = {
  id: 'sample',
  name: 'Wilds of Verrow',
  version: '1.0.0',
  sample: true,
  notice: 'Sample data. Every creature, place and number here is invented, and describes no real game.',
  credits: [
    'Creatures, maps and text: made for this project, under its MIT licence.',
    'Glyphs on pods and entries: game-icons.net, by Lorc, Delapouite and contributors, CC BY 3.0 (creativecommons.org/licenses/by/3.0), recoloured.',
  ],
  categories: CATEGORIES.map((name) => ({ id: name.toLowerCase(), name })),
};

function fillRealm(realm: Realm, geographies: Geography[], pods: Pods): Stock {
  const creatures = addCreatures(realm);
  const materials = addMaterials(realm);
  const currencies = addCurrencies(realm);
  const wares = new Wares(realm);
  addGear(wares, materials);
  addRunes(wares, materials);
  addWardrobe(wares, materials, creatures);
  addHomeland(wares, materials, creatures);
  addFood(wares, materials, creatures);
  addCurios(wares, materials);
  addCreatureFeats(realm, creatures, currencies.marks);
  const everyone = addPeople(wares, creatures);
  const stock = { realm, wares, materials, currencies, creatures, eggs: addEggs(realm, creatures), pods };
  const rareEggs = stock.eggs.filter(({ regionId }) => !regionId);

  for (const { terrain, provinces } of geographies) {
    for (const province of provinces) {
      const { region } = province;
      const random = realm.random(`towns/${region.id}`);
      const goods = materials.of(region);
      const people = everyone.get(region.id) ?? [];
      const locale = {
        region,
        people,
        goods,
        creatures: creatures.filter(({ regionIds }) => regionIds.includes(region.id)),
      };
      wares.addRecipe(goods.ingot, region, 'Forge', [[goods.ore, 3]]);
      wares.addRecipe(goods.plank, region, 'Workbench', [[goods.log, 2]]);
      wares.addRecipe(goods.cutGem, region, 'Workbench', [[goods.roughGem, 2]]);
      const eggs = rareEggs.filter((_, index) => REGIONS[index % REGIONS.length] === region);
      addShops(wares, { ...locale, materials, pods: pods.ordinary, eggs, currencies }, random);
      addLocalLore(realm, locale, currencies.marks, random);
      const finale = region.level >= MENTOR_LEVEL ? [materials.mentorsLetter] : [];
      markProvince(stock, terrain, province, people, addQuests(wares, locale, { currencies, finale }, random));
    }
  }
  for (const heist of HEISTS) markHeist(stock, heist);
  return stock;
}

/** Writes the invented sample pack into `folder`, as a pack source. The same options give the same bytes. */
export async function writeSampleSource(folder: string, { seed = 1, scale = 1 }: SampleOptions = {}): Promise<void> {
  if (!Number.isSafeInteger(seed)) throw new RangeError(`The seed must be a whole number, not ${seed}.`);
  if (!Number.isInteger(scale) || scale < 1 || scale > MAX_SCALE) {
    throw new RangeError(`The scale must be a whole number from 1 to ${MAX_SCALE}, not ${scale}.`);
  }
  const source = new PackSource();
  source.addFile('pack.json', () => `${JSON.stringify(PACK, null, 2)}\n`);

  const home = new Realm(source, seed, 0);
  addElements(home);
  addRegions(home);
  const pods = addCatching(home);
  const geographies = addMaps(home);
  const { materials } = fillRealm(home, geographies, pods);
  addTalents(home, addTitles(home), materials);
  for (let index = 1; index < scale; index++) fillRealm(new Realm(source, seed, index), geographies, pods);

  await source.write(folder);
}
