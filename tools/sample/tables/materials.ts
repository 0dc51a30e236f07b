import { mapValues } from 'es-toolkit/object';
import { ELEMENT_IDS, ELEMENTS } from '../lore/elements';
import { rarityAt, type Region, REGIONS } from '../lore/regions';
import { ROSTER } from '../lore/roster';
import type { Entry, Realm } from '../realm';

interface Kind {
  type: string;
  glyph: string;
  name: (goods: Region['goods']) => string;
  /** `@` stands for the region and `#` for one of its towns. */
  text: string[];
}

const KINDS = {
  ore: {
    type: 'Ore',
    glyph: 'ore',
    name: ({ metal }) => `${metal} Ore`,
    text: [
      'Runs in {thin|broad|crooked} veins through the high ground of @.',
      'Miners from # {know it by the ring of the pick|sell it by the barrow|swear that it grows back overnight}.',
    ],
  },
  ingot: {
    type: 'Metal',
    glyph: 'metal-bar',
    name: ({ metal }) => `${metal} Ingot`,
    text: ['Smelted, skimmed and stamped with the mark of #.', 'A {clean|heavy|bright} bar, ready for the anvil.'],
  },
  roughGem: {
    type: 'Gem',
    glyph: 'crystal-growth',
    name: ({ gem }) => `Rough ${gem}`,
    text: ['Looks like any pebble in @ until it is wet.', 'Prised from a seam above #, {cloudy|chipped} but sound.'],
  },
  cutGem: {
    type: 'Gem',
    glyph: 'cut-diamond',
    name: ({ gem }) => `Cut ${gem}`,
    text: ['{Twelve|Twenty|Forty} facets, in the style of #.', 'Clear enough to hold a rune without cracking.'],
  },
  log: {
    type: 'Wood',
    glyph: 'log',
    name: ({ wood }) => `${wood} Log`,
    text: ['Most of # is built from it.', '{Straight-grained|Knotty|Sweet-smelling} timber from the groves of @.'],
  },
  plank: {
    type: 'Wood',
    glyph: 'wood-beam',
    name: ({ wood }) => `${wood} Plank`,
    text: ['Sawn in # and seasoned for {a summer|two winters}.', 'Planed smooth. Takes {oil|wax|paint} well.'],
  },
  herb: {
    type: 'Herb',
    glyph: 'herbs-bundle',
    name: ({ herb }) => herb,
    text: ['Hangs drying in every kitchen in #.', 'A {bitter|peppery|cooling} herb of the open ground in @.'],
  },
  flower: {
    type: 'Flower',
    glyph: 'flowers',
    name: ({ flower }) => flower,
    text: ['Opens {at dawn|after rain|at dusk} all over @.', 'In #, a bunch of these is {an apology|a proposal}.'],
  },
  crop: {
    type: 'Ingredient',
    glyph: 'fruit-bowl',
    name: ({ crop }) => crop,
    text: ['Grows wild in @, and tastes better for it.', 'The pride of the # market. Creatures {beg for|steal} it.'],
  },
  cloth: {
    type: 'Cloth',
    glyph: 'rolled-cloth',
    name: ({ fibre }) => `${fibre} Bolt`,
    text: ['Made in #, by a method that nobody there will discuss.', 'Ten yards, suited to the weather of @.'],
  },
} satisfies Record<string, Kind>;

export type Goods = Record<keyof typeof KINDS, Entry>;

export interface Materials {
  of: (region: Region) => Goods;
  /** By the name in the roster. */
  shed: (name: string) => Entry;
  /** Grade 0 is a mote, 1 a shard, 2 a core. */
  essence: (element: string, grade: number) => Entry;
  /** Sold by guild shops, and found nowhere else. */
  guildSeal: Entry;
  /** Given by quests, and found nowhere else. */
  mentorsLetter: Entry;
}

const ESSENCES = [
  { name: 'Mote', glyph: 'powder', text: 'A pinch of *, left behind after a fight.' },
  { name: 'Shard', glyph: 'crystal-shine', text: 'Tilt it and you can see * moving inside.' },
  { name: 'Core', glyph: 'crystal-ball', text: 'The heart of an alpha’s power: *, packed as hard as glass.' },
];

function lookUp<T>(things: Map<string, T>, key: string): T {
  const thing = things.get(key);
  if (!thing) throw new Error(`The sample pack has no material for "${key}".`);
  return thing;
}

export function addMaterials(realm: Realm): Materials {
  const random = realm.random('materials');
  const add = (name: string, type: string, glyph: string, level: number, description: string, more = {}): Entry =>
    realm.add('materials', name, {
      description,
      icon: realm.badge(glyph, rarityAt(level).color),
      Type: type,
      Rarity: rarityAt(level).name,
      'Sells for': `${2 + level * random.int(2, 4)} coins`,
      ...more,
    });

  const goods = new Map(
    REGIONS.map((region): [string, Goods] => [
      region.id,
      mapValues(KINDS, ({ name, type, glyph, text }: Kind) => {
        const description = random
          .phrase(...text)
          .replace('@', region.name)
          .replace('#', random.pick(region.towns));
        return add(name(region.goods), type, glyph, region.level, description, { Region: region.key });
      }),
    ]),
  );

  const others = new Map<string, Entry>();
  for (const { name, family, stage } of ROSTER.filter(({ parent }) => !parent)) {
    const description = random.phrase(
      `Left behind wherever ${name} has {slept|been playing|had a fright}.`,
      `${name} parts with it {gladly|for a snack|once a season}.`,
      `Crafters pay well for it, and ${name} {never misses it|soon has more}.`,
    );
    others.set(family.sheds, add(family.sheds, 'Creature part', 'feather', 8 + stage * 16, description));
  }
  for (const element of ELEMENT_IDS) {
    const { name, color, stuff } = ELEMENTS[element];
    ESSENCES.forEach(({ glyph, text, ...essence }, grade) => {
      const description = random.phrase(text.replace('*', stuff));
      const icon = realm.badge(glyph, color);
      others.set(
        `${element} ${grade}`,
        add(`${name} ${essence.name}`, 'Essence', glyph, 5 + grade * 18, description, { icon }),
      );
    });
  }

  return {
    of: (region) => lookUp(goods, region.id),
    shed: (name) => lookUp(others, name),
    essence: (element, grade) => lookUp(others, `${element} ${grade}`),
    guildSeal: add('Guild Seal', 'Token', 'wax-seal', 30, 'Proof of dues paid. Only guild counters sell it.'),
    mentorsLetter: add("Mentor's Letter", 'Token', 'envelope', 55, 'A few proud lines that no shop can sell you.'),
  };
}
