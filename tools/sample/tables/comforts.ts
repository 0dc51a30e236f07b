import { REGIONS } from '../lore/regions';
import { nth } from '../random';
import { list, sheet } from '../text';
import type { Creature } from './creatures';
import type { Materials } from './materials';
import type { Wares } from './wares';

const CLOTHES = sheet(
  ['name', 'slot', 'glyph', 'text'],
  `
Hat; Head; pointy-hat; {The brim is wide enough for a hatchling|Stays on in all but the worst winds}.
Hood; Head; hood; {Deep enough to sulk in|Keeps off rain and questions}.
Mask; Face; domino-mask; {For festivals, officially|Fools nobody and delights everyone}.
Scarf; Neck; wool; {Goes round three times|Streams behind you when you glide}.
Cloak; Back; cloak; {A blanket by night|Swirls well in doorways}.
Tunic; Body; shirt; {Has more pockets than it shows|Loose in the throwing arm}.
Gown; Body; ample-dress; {Hitches up for riding|Made for one dance and kept for life}.
Breeches; Legs; trousers; {Patched at the knee in advance|Burrs slide right off}.
Gloves; Hands; gloves; {Soft enough for patting eggs|Joined by a string, just in case}.
Boots; Feet; boots; {Already broken in|Leave a pretty print in mud}.
Satchel; Back; backpack; {Something small is always asleep in it|The clasp is proof against paws}.
`,
);

const FURNITURE = sheet(
  ['name', 'size', 'glyph', 'text'],
  `
Chair; 1 × 1; wooden-chair; {Your creature will get to it first|Creaks in a friendly way}.
Table; 2 × 2; table; {Seats six, or one spread-out map|Has one short leg and a wedge to match}.
Bed; 2 × 3; bed; {Sleeps one tamer and any number of creatures|Hard to leave before noon}.
Bookcase; 2 × 1; bookshelf; {Shows off the lore that you have found|The top shelf is a favourite perch}.
Desk; 2 × 1; quill-ink; {Has a drawer that only opens when kicked|For field notes and unanswered letters}.
Trunk; 1 × 1; chest; {Holds forty stacks|Has been checked for teeth}.
Fence; 2 × 1; wooden-fence; {More of a suggestion than a barrier|Just the height for leaning on}.
Planter; 1 × 1; flower-pot; {Grows one herb at a time|Drains well, mostly onto the floor}.
Hutch; 3 × 3; barn; {A dry home for three small creatures|Comes with straw and a name board}.
`,
);

const FIXTURES = sheet(
  ['name', 'size', 'glyph', 'text'],
  `
Lantern; 1 × 1; lantern-flame; {Draws moths from two regions away|Burns all night on a thimble of oil}.
Stove; 2 × 1; cooking-pot; {Lets you cook at home|There is always someone asleep behind it}.
Fountain; 3 × 3; water-fountain; {Tide creatures queue for it|Visitors keep throwing coins in}.
Weathervane; 1 × 1; windmill; {Points to tomorrow's wind|Spins wildly before an alpha appears}.
`,
);

const DISHES = sheet(
  ['name', 'from', 'glyph', 'effect', 'text'],
  `
Pie; crop; pie-slice; Maximum HP; {Travels well, if it gets the chance|The crust is stamped with a paw}.
Stew; crop; hot-meal; Defence; {Better on the second day|Thick enough to hold the spoon up}.
Skewer; crop; meat; Attack; {Charred at the edges, as it should be|Eaten on the move}.
Dumplings; crop; dumpling; Stamina; {Sold by the dozen and gone by the corner|Pleated eighteen times each}.
Preserve; crop; mason-jar; Friendship gain; {Summer, with a lid on|Creatures can hear the jar open}.
Tea; herb; teapot; Stamina recovery; {Steep for three minutes and no longer|Offered to every guest, twice}.
Bread; herb; bread; Carrying weight; {Keeps for a week in a satchel|Green-flecked and still warm}.
Tonic; herb; round-potion; Resistance; {Tastes as though it must be good for you|Shake well and hold your nose}.
Cake; flower; cake-slice; Experience gain; {Almost too pretty to cut|Baked for hatching days}.
Cordial; flower; potion-ball; Speed; {Fizzes for an hour after opening|One part syrup to five of spring water}.
`,
);

const CURIOS = sheet(
  ['name', 'glyph', 'text'],
  `
Fossil; fossil; {Of no creature in the Dex|It seems to have been smiling}.
Compass; compass; {Points firmly at something other than north|The needle shivers at dusk}.
Ocarina; ocarina; {Plays five notes, one of which only creatures hear|Still has sand in it}.
Urn; amphora; {Painted with a tamer running away|Rattles, though it is empty}.
Key; key; {The door has not been found|Worn smooth by somebody's pocket}.
Game Piece; chess-knight; {From a game whose rules are lost|Chewed at one end}.
`,
);

const DYES = list('Madder red, Woad blue, Saffron, Moss green, Plum, Charcoal, Cream, Sea grey, Russet, Teal');

export function addWardrobe(wares: Wares, materials: Materials, creatures: Creature[]): void {
  const random = wares.realm.random('wardrobe');
  for (const region of REGIONS) {
    const { cloth, flower } = materials.of(region);
    for (const style of [region.goods.fibre, ...region.towns]) {
      const isHomespun = style === region.goods.fibre;
      const dye = random.pick(DYES);
      for (const { name, slot, glyph, text } of CLOTHES) {
        const remark = isHomespun
          ? `{Everyday wear in|Cut for the weather of|Sewn at home all over} ${region.name}.`
          : `{Worn on market days in|Marks you as a friend of|The height of fashion in} ${style}.`;
        const description = random.phrase(`${text} ${remark}`);
        const cells = { description, Slot: slot, Outfit: style, Colour: dye, Dyeable: isHomespun ? 'Yes' : 'No' };
        const piece = wares.add('wardrobe', { name: `${style} ${name}`, glyph, region, worth: 45, cells });
        if (isHomespun)
          wares.addRecipe(piece, region, 'Loom', [
            [cloth, random.int(1, 4)],
            [flower, 2],
          ]);
      }
    }
  }
  for (const creature of creatures.filter(({ species }) => species.stage === 0)) {
    const region = REGIONS.find(({ id }) => creature.regionIds.includes(id)) ?? nth(REGIONS, 0);
    const description = random.phrase(
      `Real ${creature.name} find it {very confusing|hilarious|a little rude}.`,
      `Look just like ${creature.name}, {from a distance|only taller|in a poor light}.`,
    );
    const cells = { description, Slot: 'Whole body', Outfit: 'Costumes', Dyeable: 'No', related: creature.key };
    wares.add('wardrobe', { name: `${creature.name} Costume`, glyph: 'hood', region, worth: 150, cells });
  }
}

export function addHomeland(wares: Wares, materials: Materials, creatures: Creature[]): void {
  const random = wares.realm.random('homeland');
  for (const region of REGIONS) {
    const { plank, ingot, cloth } = materials.of(region);
    const lines = [
      { pieces: FURNITURE, stuff: region.goods.wood, part: plank, type: 'Furniture' },
      { pieces: FIXTURES, stuff: region.goods.metal, part: ingot, type: 'Fixture' },
      { pieces: FURNITURE, stuff: nth(region.towns, 0), part: undefined, type: 'Furniture' },
    ];
    for (const { pieces, stuff, part, type } of lines) {
      for (const { name, size, glyph, text } of pieces) {
        const remark = part
          ? `{Shows off the|Made of honest|A weekend's work in} ${stuff.toLowerCase()}.`
          : `{Carved|Painted|Inlaid} with a view of the ${random.pick(region.landmarks)}.`;
        const comfort = 4 + Math.round(region.level / 3) + random.int(0, 5);
        const cells = { description: random.phrase(`${text} ${remark}`), Type: type, Size: size, Comfort: comfort };
        const piece = wares.add('homeland', { name: `${stuff} ${name}`, glyph, region, worth: 70, cells });
        if (part)
          wares.addRecipe(piece, region, 'Workbench', [
            [part, random.int(3, 9)],
            [cloth, random.int(1, 2)],
          ]);
      }
    }
  }
  for (const creature of creatures) {
    const description = random.phrase(
      `${creature.name} in {stone|bronze|clipped hedge}, {a little flattering|caught mid-yawn|looking noble for once}.`,
      `The sculptor's model {would not sit still|ate the first attempt|asked for a copy}.`,
    );
    const cells = {
      description,
      Type: 'Statue',
      Size: '2 × 2',
      Comfort: 10 + creature.species.stage * 6,
      related: creature.key,
    };
    wares.add('homeland', {
      name: `${creature.name} Statue`,
      glyph: 'stone-bust',
      region: random.pick(REGIONS),
      worth: 160,
      cells,
    });
  }
}

export function addFood(wares: Wares, materials: Materials, creatures: Creature[]): void {
  const random = wares.realm.random('food');
  for (const region of REGIONS) {
    const goods = materials.of(region);
    for (const { name, from, glyph, effect, text } of DISHES) {
      const main = goods[from === 'crop' || from === 'herb' ? from : 'flower'];
      const town = random.pick(region.towns);
      const dish = wares.add('food', {
        name: `${main.name} ${name}`,
        glyph,
        region,
        worth: 15,
        cells: {
          description: random.phrase(
            `${text} {A speciality of|Every family argues about it in|Best bought in} ${town}.`,
          ),
          Effect: `${effect} +${5 + Math.round(region.level / 3) + random.int(0, 3)}%`,
          Lasts: `${random.int(1, 6) * 5} min`,
          'Favourite of': random.sample(creatures, random.int(1, 2)).map(({ key }) => key),
        },
      });
      const side = random.pick([goods.crop, goods.herb, goods.flower].filter((other) => other !== main));
      wares.addRecipe(dish, region, 'Kitchen', [
        [main, random.int(2, 4)],
        [side, 1],
      ]);
    }
  }
}

export function addCurios(wares: Wares, materials: Materials): void {
  const random = wares.realm.random('curios');
  for (const region of REGIONS) {
    for (const landmark of region.landmarks) {
      for (const { name, glyph, text } of random.sample(CURIOS, 3)) {
        const description = random.phrase(`{Dug up at|Found wedged in|Washed out from under} the ${landmark}. ${text}`);
        const cells = { description, Age: `About ${random.int(2, 18) * 50} years`, Region: region.key };
        wares.add('curios', { name: `${landmark} ${name}`, glyph, region, worth: 90, cells });
      }
    }
  }
  const region = nth(REGIONS, 10);
  const description =
    'A lump of ore that never cools, labelled by a trader from over the sea. The label reads “flame ore”.';
  const cells = { description, Age: 'Unknown', Region: region.key, related: materials.of(region).ore.key };
  wares.add(
    'curios',
    { name: '炎の鉱石', glyph: 'burning-embers', color: '#f2683c', region, worth: 400, cells },
    'Honoo no Koseki',
  );
}
