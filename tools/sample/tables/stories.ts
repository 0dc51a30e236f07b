import { rarityAt, type Region, REGIONS } from '../lore/regions';
import { nth, type Random } from '../random';
import type { Entry, Realm } from '../realm';
import { list, sheet } from '../text';
import type { Creature } from './creatures';
import type { Goods } from './materials';
import type { Currencies, Person } from './people';
import type { Wares } from './wares';

export interface Quest extends Entry {
  giver: Person;
  isDaily: boolean;
}

// A word in angle brackets is filled in for the region. `needs` names one of the region's goods to hand in.
const QUESTS = sheet(
  ['kind', 'name', 'needs', 'text'],
  `
Story; The Road to <town>; ; The guild has lost touch with <town>. {Find out why|Carry the post there and report to <giver>}.
Story; A Light for the <landmark>; ; The waystone at the <landmark> has gone dark, and <giver> {fears|knows} that it was no accident.
Story; What the <landmark> Hides; ; <giver> has found {a door|a stair|fresh tracks} where there was none last week.
Story; The Siege of <town>; ; A maddened <creature> is keeping everyone indoors. Calm it, {gently if you can|before the food runs out}.
Story; Keeper of <region>; ; <giver> will vouch for you to the guild, after one last {test|favour|long walk}.
Side; <ore> for the Forge; ore; The forge is cold and the orders are piling up. <giver> {will take all that you can carry|is past being polite}.
Side; A Cure of <herb>; herb; Half of <town> is {sneezing|hiccuping|asleep}, and <giver> has run out of the only remedy.
Side; <flower> for a Sweetheart; flower; <giver> has been working up to this for {six years|a whole afternoon}.
Side; The Great <crop> Theft; crop; Every night more goes missing. The tracks look a lot like <creature>.
Side; Raising the <wood> Roof; log; {A storm|A sneeze|A landing <creature>} took the top off the hall in <town>.
Side; The Flawless <gem>; roughGem; <giver> has promised a customer something that {may not exist|was lost years ago}.
Side; Lost near the <landmark>; ; Somebody's <creature> has slipped its lead. It answers to {Biscuit|Captain|nothing at all}.
Side; The <town> Derby; ; Three laps, any mount, no biting. <giver> {has money on you|holds the record}.
Side; Ghosts of the <landmark>; ; Something wails there after dark. <giver> {is sure that it is only|refuses to believe that it is} <creature>.
Side; A Portrait for <giver>; ; Keep a wild <creature> still for {one minute|as long as the light lasts}.
Side; <giver>'s Old Map; ; The cross is clear enough. The trouble is that the {coast|river|hill} has moved.
Side; An Egg on the <town> Road; ; Nobody saw who left it, and it has started to {hum|roll uphill|follow <giver>}.
Side; Last Post to <town>; ; One letter, {thirty|twelve} years late. <giver> would rather not deliver it in person.
Side; Bunting of <fibre>; cloth; The fair is tomorrow, and <creature> has {eaten|nested in} last year's.
Daily; <town> Patrol; ; Walk the bounds with <giver> and move along anything with {horns|too many teeth}.
Daily; Supper in <town>; crop; <giver> has {twenty|thirty} to feed and an empty larder, again.
Daily; <region> Census; ; Count every <creature> that you see. {Try not to count any twice|Estimates are frowned upon}.
`,
);

const BOOKS = sheet(
  ['name', 'form', 'text'],
  `
A Walker's Guide to <region>; Guidebook; “Allow two days for the <landmark>, or four if <creature> takes a liking to you.”
The Founding of <town>; History; “They stopped here because {the cart broke|the <creature> would go no farther}, and called it destiny.”
Ballad of the <landmark>; Song; {Nineteen|Forty} verses, in which nearly everyone {drowns|marries|turns to stone}.
On the Uses of <herb>; Treatise; “Good for {burns|coughs|low spirits}. Of no use against <creature>, as my left hand can attest.”
Letters from <town>; Letters; “The <crop> is in. Your <creature> still waits at the gate each evening. Come home.”
A Miner's Notes on <ore>; Journal; “Day {nine|sixty}. The seam goes on. Something on the other side is digging too.”
Bedtime Tales of <region>; Folk tales; How <creature> {got its tail|tricked the moon|lost a bet with the wind}, and other stories.
`,
);

const FEATS = sheet(
  ['name', 'text'],
  `
<region> Explorer; Light every waystone in <region>.
<region> Treasure Hunter; Open every chest in <region>.
<region> Naturalist; Catch each kind of creature that lives in <region>.
Toast of <town>; Finish every side quest that the people of <region> can think of.
<ore> Baron; Mine 500 <ore>.
A Nose for <herb>; Gather 300 <herb>.
`,
);

export interface Locale {
  region: Region;
  people: Person[];
  goods: Goods;
  /** Those that live here. */
  creatures: Creature[];
}

/** Picks one town, landmark and creature, and returns a function that writes them into a template. */
function castFor(
  { region, goods, creatures }: Locale,
  giver: Person,
  random: Random,
): [(text: string) => string, Creature] {
  const creature = random.pick(creatures.filter(({ species }) => species.stage < 3));
  const words: Record<string, string> = {
    ...region.goods,
    ore: goods.ore.name,
    region: region.name,
    town: giver.town,
    landmark: random.pick(region.landmarks),
    giver: giver.name,
    creature: creature.name,
  };
  return [(text) => random.phrase(text).replace(/<(\w+)>/g, (_, word: string) => words[word] ?? word), creature];
}

interface Prizes {
  currencies: Currencies;
  /** For the end of the region's story. */
  finale: Entry[];
}

export function addQuests(wares: Wares, locale: Locale, { currencies, finale }: Prizes, random: Random): Quest[] {
  const { realm } = wares;
  const { region, people, goods } = locale;
  const prizes = random.sample(wares.from(region, 'gear', 'wardrobe', 'homeland', 'runes'), QUESTS.length);
  const lastChapter = QUESTS.findLastIndex(({ kind }) => kind === 'Story');
  let previous: Entry | undefined;
  return QUESTS.map(({ kind, name, needs, text }, index): Quest => {
    const giver = random.pick(people);
    const [fill, creature] = castFor(locale, giver, random);
    const quest = realm.add('quests', fill(name), {
      description: fill(text),
      icon: realm.badge('scroll-unfurled', rarityAt(region.level).color),
      Kind: kind,
      Level: region.level + random.int(0, 4),
      'Given by': giver.key,
      Region: region.key,
      Follows: kind === 'Story' ? previous?.key : undefined,
      related: text.includes('<creature>') ? creature.key : undefined,
    });
    previous = quest;
    const wanted = Object.entries(goods).find(([good]) => good === needs)?.[1];
    if (wanted) realm.takes(quest, wanted, random.int(2, 6) * 2);
    realm.gives(quest, currencies.coins, (region.level + random.int(4, 12)) * 25);
    realm.gives(quest, kind === 'Daily' ? currencies.marks : nth(prizes, index), kind === 'Daily' ? 10 : 1);
    if (index === lastChapter) for (const item of finale) realm.gives(quest, item);
    return { ...quest, giver, isDaily: kind === 'Daily' };
  });
}

export function addLocalLore(realm: Realm, locale: Locale, marks: Entry, random: Random): void {
  const { region, people } = locale;
  const { color } = rarityAt(region.level);
  for (const { name, form, text } of BOOKS) {
    const owner = random.pick(people);
    const [fill] = castFor(locale, owner, random);
    const cells = { Form: form, Pages: random.int(4, 90), 'Lent by': owner.key, Region: region.key };
    realm.add('lore', fill(name), { description: fill(text), icon: realm.badge('book-cover', color), ...cells });
  }
  for (const { name, text } of FEATS) {
    const [fill] = castFor(locale, nth(people, 0), random);
    const points = 10 + REGIONS.indexOf(region) * 5;
    const cells = {
      description: fill(text),
      icon: realm.badge('trophy-cup', color),
      Points: points,
      Region: region.key,
    };
    realm.gives(realm.add('achievements', fill(name), cells), marks, points);
  }
}

const BONDS = list('Friend, Keeper, Champion, Herald');

export function addCreatureFeats(realm: Realm, creatures: Creature[], marks: Entry): void {
  for (const { name, key, species } of creatures) {
    const points = 10 + species.stage * 15;
    const feat = realm.add('achievements', `${nth(BONDS, species.stage)} of ${name}`, {
      description: nth(
        [
          `Reach full friendship with ${name}.`,
          `Travel 20 km with ${name} at your side.`,
          `Defeat an alpha with ${name} alone.`,
          `Find ${name}, and be found worthy.`,
        ],
        species.stage,
      ),
      icon: realm.badge('trophy-cup', rarityAt(species.stage * 18).color),
      Points: points,
      Creature: key,
    });
    realm.gives(feat, marks, points);
  }
}
