import { rarityAt, type Region, REGIONS } from '../lore/regions';
import { nth, type Random } from '../random';
import type { Entry, Realm } from '../realm';
import { list, sheet } from '../text';
import type { Creature } from './creatures';
import type { Materials } from './materials';
import type { Wares } from './wares';

export interface Person extends Entry {
  town: string;
}

export type Currencies = Record<'coins' | 'marks' | 'pearls' | 'tokens', Entry>;

const GIVEN_NAMES = list(`Ada, Anouk, Arlo, Astrid, Basil, Bram, Calla, Caspar, Chidi, Dara, Edda, Élodie, Emeka, Esme,
  Farid, Fenn, Greta, Hana, Hollis, Idris, Ilse, Imani, Joss, Juno, Kaito, Keziah, Lark, Leif, Linnea, Mabel, Mateo, Mei,
  Nadia, Nico, Noor, Odile, Oren, Orla, Pia, Priya, Quill, Rafi, Renée, Rowan, Sana, Søren, Tamsin, Teo, Una, Vikram,
  Wren, Xiu, Yara, Zoë`);

const SURNAMES =
  list(`Applegarth, Ashdown, Bellweather, Birchall, Brandt, Cobble, Crake, Dunmore, Eastlake, Fairbrother,
  Fallow, Galloway, Greenhalgh, Hartigan, Hayashi, Ibarra, Inkwell, Kettle, Lindqvist, Longstride, Marsh, Merriman,
  Nakamura, Nettles, O'Dell, Okafor, Pennywhistle, Quarrie, Rao, Redfern, Saltonstall, Sparrow, Tallis, Thistlewood,
  Underhill, Varga, Wainwright, Winterbourne, Yarrow, Zeller`);

// The first rows keep the shops of SHOPS, in order.
const TRADES = sheet(
  ['name', 'text'],
  `
Grocer; {Knows what you came for before you do|Rounds every bill down for hatchlings}.
Smith; {Judges people by the state of their pickaxe|Talks only between hammer blows}.
Tailor; {Has already guessed your measurements|Never seen without a mouthful of pins}.
Carpenter; {Knocks on every table in passing|Built half the town and is critical of the rest}.
Cook; {Thinks that you look underfed|Guards one recipe and shouts the others}.
Guild clerk; {Has a form for that|Stamps things with real joy}.
Breeder; {Usually has an egg in each pocket|Can tell a shell's element by licking it}.
Ranger; {Sleeps indoors only under protest|Has names for all the local alphas}.
Miner; {Squints in daylight|Can tell one ore from another by smell}.
Herbalist; {Prescribes tea for everything, and is often right|Has green fingers, literally}.
Cartographer; {Is rarely lost for more than a day|Disagrees with your map}.
Courier; {Cannot stop, but will tell you everything|Has worn out nine pairs of boots this year}.
Innkeeper; {Remembers every guest and every unpaid bill|Keeps the best room for creatures}.
Scholar; {Is forty years into a short pamphlet|Would like to measure your creature's ears}.
Farmer; {Has opinions about the rain|Lost the top field to something with antlers}.
Retired tamer; {Once nearly caught a legend, and it grows each year|Still throws better than you}.
Musician; {Knows one song for each region|Is followed everywhere by a small audience}.
Lamplighter; {Sees everything that happens after dusk|Carries a ladder even on days off}.
Angler; {Will show you how big it was|Has been after the same fish since childhood}.
Apprentice; {Is not allowed to touch anything yet|Has big plans and singed eyebrows}.
`,
);

const SHOPS = sheet(
  ['name', 'sells', 'text'],
  `
General Store; materials; {Everything is somewhere, and the owner knows where|Smells of rope, soap and apples}.
Forge; gear; {Follow the noise|Repairs while you wait, if you can stand the heat}.
Outfitters; wardrobe; {The mirror is known to be kind|Fits tamers and, by appointment, creatures}.
Joinery; homeland; {Delivers to any homeland, flat and with one peg missing|Ankle-deep in shavings}.
Kitchen; food; {There is a queue, and it is worth it|Bowls on the floor are for creatures}.
Guild Counter; runes; {Takes guild marks and no excuses|Ring the bell once only}.
`,
);

export function addCurrencies(realm: Realm): Currencies {
  const add = (name: string, glyph: string, color: string, description: string, limit: string): Entry =>
    realm.add('currencies', name, { description, icon: realm.badge(glyph, color), 'Carry limit': limit });
  return {
    coins: add('Coins', 'two-coins', '#f5a524', 'Good in every town in Verrow, and most in Duskmere.', '9,999,999'),
    marks: add('Guild Marks', 'star-medal', '#429bf0', 'Paid for quests, and spent at guild counters.', '9,999'),
    pearls: add(
      'Dusk Pearls',
      'oyster-pearl',
      '#b06ef0',
      'Found in the gilded chests of Duskmere. The guild swaps rare eggs for them.',
      '9,999',
    ),
    tokens: add('Heist Tokens', 'token', '#e8695f', 'Nobody asks where you got them. Everybody knows.', '999'),
  };
}

/** Everyone in the realm, by region id. */
export function addPeople(wares: Wares, creatures: Creature[]): Map<string, Person[]> {
  const { realm } = wares;
  const random = realm.random('people');
  const names = GIVEN_NAMES.flatMap((given) => SURNAMES.map((surname) => `${given} ${surname}`));
  const drawn = random.sample(names, REGIONS.length * TRADES.length);
  return new Map(
    REGIONS.map((region, regionIndex) => [
      region.id,
      TRADES.map((trade, index): Person => {
        const town = nth(region.towns, index);
        const companion = random.pick(
          creatures.filter(({ regionIds, species }) => regionIds.includes(region.id) && species.stage < 3),
        );
        const aside = random.phrase(
          `Came to ${town} for {a week|a wedding|the air}, {ten|twenty|thirty} years ago.`,
          `Walks out to the ${random.pick(region.landmarks)} {every morning|when upset|on rest days}.`,
          `{Shares a house with|Is bossed about by|Was once rescued by} ${companion.name}.`,
          `{Cannot stand|Grows prize|Is secretly tired of} ${region.goods.crop.toLowerCase()}.`,
        );
        const person = realm.add('npcs', nth(drawn, regionIndex * TRADES.length + index), {
          description: `${random.phrase(trade.text)} ${aside}`,
          icon: realm.badge('person', rarityAt(region.level).color),
          Trade: trade.name,
          Town: town,
          Region: region.key,
          Companion: companion.key,
          'Favourite gift': random.pick(wares.from(region, 'food', 'curios')).key,
        });
        return { ...person, town };
      }),
    ]),
  );
}

interface Market {
  region: Region;
  people: Person[];
  /** Those that live here. */
  creatures: Creature[];
  materials: Materials;
  pods: Entry[];
  eggs: Entry[];
  currencies: Currencies;
}

/** Between them, a region's shops sell whatever of it no recipe makes, so that every item has a source. */
export function addShops(wares: Wares, market: Market, random: Random): void {
  const { region, people, creatures, materials, pods, eggs, currencies } = market;
  const { realm } = wares;
  const { coins, marks, pearls } = currencies;
  const { crop, cloth, plank } = materials.of(region);
  SHOPS.forEach(({ name, sells, text }, index) => {
    const keeper = nth(people, index);
    const shop = realm.add('shops', `${keeper.town} ${name}`, {
      description: random.phrase(`${text} {Run by|Kept by|Ask for} ${keeper.name}.`),
      icon: realm.badge('shop', rarityAt(region.level).color),
      Keeper: keeper.key,
      Region: region.key,
      Open: `${random.int(6, 10)}:00 to ${random.int(17, 23)}:00`,
    });

    if (sells === 'materials') {
      const price = 40 + region.level * 20;
      const sheds = creatures.filter(({ species }) => species.stage < 3).map(({ species }) => species.family.sheds);
      for (const item of [crop, cloth, plank]) realm.sells(shop, item, price, coins, 5);
      for (const shed of new Set(sheds)) realm.sells(shop, materials.shed(shed), price * 2, coins);
      for (const pod of new Set([nth(pods, 0), ...random.sample(pods, 3)])) {
        realm.sells(shop, pod, 50 + pods.indexOf(pod) * 40, coins);
      }
    }
    if (sells === 'runes') {
      realm.sells(shop, materials.guildSeal, 25, marks);
      for (const egg of eggs) realm.sells(shop, egg, 20 + region.level, pearls);
    }
    const local = wares.from(region, sells);
    const featured = random.sample(local, 16);
    for (const ware of local.filter((other) => featured.includes(other) || !wares.hasRecipe(other))) {
      if (sells === 'runes') realm.sells(shop, ware, Math.ceil(ware.value / 10), marks);
      else realm.sells(shop, ware, ware.value * 2, coins);
    }
  });
}
