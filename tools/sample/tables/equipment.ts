import { ELEMENT_IDS, ELEMENTS } from '../lore/elements';
import { REGIONS } from '../lore/regions';
import { nth } from '../random';
import { list, sheet } from '../text';
import type { Materials } from './materials';
import type { Wares } from './wares';

const GEAR = sheet(
  ['name', 'from', 'slot', 'stat', 'glyph', 'text'],
  `
Sword; metal; Weapon; Attack; broadsword; {Balanced just ahead of the guard|A plain blade that keeps its edge|Long enough to keep an alpha polite}.
Dagger; metal; Weapon; Attack; plain-dagger; {Mostly used on rope and cheese|Slips into a boot|Quick, quiet and easy to lose}.
Spear; metal; Weapon; Attack; stone-spear; {Doubles as a tent pole|Keeps claws a good two metres away|The crossbar stops a charge}.
Maul; metal; Weapon; Attack; flat-hammer; {Slow to lift and slower to stop|Cracks shells and boulders alike|Needs both hands and a run-up}.
Shield; metal; Off hand; Defence; round-shield; {Makes a passable sledge|The dents come free|Rimmed twice against biting}.
Helm; metal; Head; Defence; visored-helm; {Padded against falling nuts|The visor squeaks|Shaped so that horns glance off}.
Cuirass; metal; Body; Defence; breastplate; {Jointed for climbing|Cut short so that you can ride in it|Lighter than it sounds}.
Gauntlets; metal; Hands; Defence; gauntlet; {For handling things that nip|The fingertips are left bare for throwing|Proof against thorns and teeth}.
Greaves; metal; Legs; Defence; leg-armor; {Most creatures are shin height|Buckled behind the knee|Good in brambles}.
Pickaxe; metal; Tool; Gathering; war-pick; {Finds the weak line in an ore node|One end for rock and one for roots|Rings a clear note on good ore}.
Sickle; metal; Tool; Gathering; sickle; {Cuts herbs without bruising them|Leaves the root to grow again|Curved to fit a handful of stems}.
Bow; wood; Weapon; Attack; bow-arrow; {Draws smoothly even in the cold|Shoots blunt arrows that stun|Bent from a single stave}.
Staff; wood; Weapon; Focus; wizard-staff; {Carries a command across a whole valley|Half walking stick, half baton|Creatures watch its tip}.
Fishing Rod; wood; Tool; Gathering; fishing-pole; {Bends double and comes back straight|Comes with three floats and no promises|Casts to the far bank}.
Ring; gem; Trinket; Focus; ring; {Warms when your creature is hurt|Worn on the throwing hand|A small stone, well set}.
Pendant; gem; Trinket; Focus; gem-pendant; {Hatchlings cannot resist batting it|Swings toward the nearest waystone|Hangs on a plaited cord}.
`,
);

const UPGRADES = [
  ['', ''],
  [' +1', '{Reworked by a patient hand|Taken apart, trued and rebuilt|Refitted to its owner}.'],
  [' +2', '{As good as the material allows|Signed by its maker, who rarely signs|There is nothing left to improve}.'],
] as const;

const CALLINGS = sheet(
  ['name', 'bonus'],
  `
Hunter's; Wild creatures notice you later
Miner's; Ore nodes yield one more
Shepherd's; Creatures gain friendship faster
Smuggler's; Heist guards lose your trail sooner
Scholar's; The team earns more experience
Ferryman's; Swimming costs no stamina
Beekeeper's; Flowers yield one more
Courier's; Sprinting is faster on roads
Stargazer's; All stats rise at night
Warden's; Alphas deal less damage
`,
);

const RUNES = sheet(
  ['name', 'socket', 'effect'],
  `
Fury; Weapon; % more damage with * skills
Haste; Weapon; % shorter cooldown on * skills
Piercing; Weapon; % of resistance to * is ignored
Warding; Armour; % less damage from * skills
Thorns; Armour; % of * damage is thrown back
Mending; Armour; % more healing for * creatures
Luring; Trinket; % more * creatures appear nearby
Plenty; Trinket; % more materials from * creatures
Kinship; Trinket; % faster friendship with * creatures
`,
);

const RUNE_GRADES = list('Faint, Lesser, Keen, Greater, Ancient');

export function addGear(wares: Wares, materials: Materials): void {
  const { realm } = wares;
  const random = realm.random('gear');
  for (const region of REGIONS) {
    const goods = materials.of(region);
    for (const { name, from, slot, stat, glyph, text } of GEAR) {
      const stuff = from === 'wood' || from === 'gem' ? region.goods[from] : region.goods.metal;
      const part = from === 'wood' || from === 'gem' ? { wood: goods.plank, gem: goods.cutGem }[from] : goods.ingot;
      const base = `${stuff} ${name}`;
      const power = 8 + region.level * 2 + random.int(0, 6);
      UPGRADES.forEach(([suffix, remark], grade) => {
        const town = random.pick(region.towns);
        const origin = random.phrase(remark || `{Made to order in|Standard issue in|A common sight around} ${town}.`);
        const gear = wares.add('gear', {
          name: base + suffix,
          glyph,
          region,
          worth: 60 + grade * 45,
          cells: {
            description: `${random.phrase(text)} ${origin}`,
            Slot: slot,
            Level: region.level + grade * 2,
            [stat]: Math.round(power * (1 + grade * 0.15)),
            'Rune sockets': grade || undefined,
            'Upgrades to': grade < 2 ? realm.key('gear', `${base} +${grade + 1}`) : undefined,
          },
        });
        if (grade > 0) realm.takes(gear, part, grade * 2);
        else
          wares.addRecipe(gear, region, from === 'wood' ? 'Workbench' : 'Forge', [
            [part, random.int(2, 5)],
            [goods.cloth, 1],
          ]);
      });
    }
  }

  CALLINGS.forEach((calling, index) => {
    const region = nth(REGIONS, Math.floor(index * 1.7));
    const pieces = GEAR.filter((_, position) => (position + index) % 3 === 2);
    for (const { name, slot, stat, glyph, text } of pieces) {
      wares.add('gear', {
        name: `${calling.name} ${name}`,
        glyph,
        color: '#e8695f',
        region,
        worth: 180,
        cells: {
          description: `${random.phrase(text)} One of ${pieces.length} pieces handed down in ${random.pick(region.towns)}.`,
          Slot: slot,
          Level: region.level + 3,
          [stat]: 18 + region.level * 2 + random.int(0, 6),
          'Set bonus': calling.bonus,
          related: pieces
            .filter((other) => other.name !== name)
            .map((other) => realm.key('gear', `${calling.name} ${other.name}`)),
        },
      });
    }
  });
}

export function addRunes(wares: Wares, materials: Materials): void {
  const random = wares.realm.random('runes');
  for (const element of ELEMENT_IDS) {
    const { name: elementName, color, stuff } = ELEMENTS[element];
    for (const { name, socket, effect } of RUNES) {
      const step = random.int(2, 4);
      RUNE_GRADES.forEach((grade, rank) => {
        const region = nth(REGIONS, rank * 3 + random.int(0, 4));
        const rune = wares.add('runes', {
          name: `${grade} ${elementName} Rune of ${name}`,
          glyph: 'rune-stone',
          color,
          region,
          worth: 40,
          cells: {
            description: random.phrase(
              `The groove of its sign is filled with ${stuff}.`,
              `{Copied|Rubbed|Chipped} from a carving at the ${random.pick(region.landmarks)}.`,
              `It {hums|trembles|grows warm} near ${elementName} creatures, and {is silent|lies still} otherwise.`,
              `Carvers in ${random.pick(region.towns)} cut this sign {in one stroke|by moonlight|with their eyes shut}.`,
            ),
            Socket: socket,
            Effect: `${step * (rank + 1) + 2}${effect.replace('*', elementName)}`,
          },
        });
        wares.realm.takes(rune, materials.essence(element, Math.floor(rank / 2)), 2 + (rank % 2) * 2);
      });
    }
  }
}
