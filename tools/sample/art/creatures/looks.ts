import type { Species } from '../../lore/roster';
import { sheet } from '../../text';
import type { Look } from './pen';

// Colours are coat, belly and accent. A part is `slot:name`; head.ts and limbs.ts hold the names.
const SPECIES = sheet(
  ['name', 'plan', 'colors', 'parts'],
  `
Sprigfawn; hoofed; d9a566 fff0cf 74cc5a; head:round ears:deer crest:sprout mouth:cat mark:spots coat:spots tail:puff
Thornhart; hoofed; bd8750 fbe9c4 5dbb52; head:long ears:deer horns:antlers mouth:muzzle mark:spots coat:spots tail:scut
Sylvarch; hoofed; f0e6c8 ffffff 4fbf67; head:long ears:deer horns:grove mouth:muzzle mark:gem mane:leaf tail:scut back:flower eyes:calm
Emberkit; cub; ff9147 fff1d6 ffc233; head:tufted ears:fox mark:cheeks tail:blazing
Cindervix; prowler; f26b3a ffeacf ffb82e; ears:fox mark:cheeks tail:blazing crest:flame
Pyrovane; prowler; b8384f ffdfc4 ffa52e; head:sharp ears:fox mark:cheeks tail:triple crest:flame mane:ruff
Puddlotl; cub; 8fd0fa eaf8ff ff8fb8; head:wide ears:gills mouth:open tail:paddle
Rillotl; upright; 5cb0f2 e2f5ff ff7fae; head:wide ears:gills mouth:wide tail:paddle crest:drop mark:chin
Maelotl; prowler; 3c78d8 d8f1ff 8ceaf5; head:wide ears:gills mouth:fangs tail:paddle crest:crystal mark:chin back:fin coat:spots
Pipwing; chick; 7fdcc0 fffbe6 ffd45c; crest:plume
Gustrel; flier; 4cc2a8 fff8e0 f5f0d0; wings:feather crest:plume tail:train mark:cheeks
Tempestrel; flier; 2f8fa0 f0fbff ffd640; head:sharp wings:feather crest:bolt tail:train mark:cheeks mane:ruff
Nibblevolt; cub; a9b4d6 fdf6e3 ffd93d; ears:mouse mouth:buck tail:star mark:chin
Dynamouse; upright; 7584bd fdf6e3 ffd633; head:tufted ears:mouse mouth:buck tail:bolt crest:bolt mark:cheeks
Grublet; grub; a5dc5e fff7c2 ff8a66; ears:feelers mouth:open
Silkoon; cocoon; 9ed15c f7f0da 74c45a; eyes:shut
Lumoth; insect; fff0cc ffffff ffb3cf; wings:moth ears:fronds eyes:cute mark:gem
Gloomoth; insect; 8572c4 ffd98a 9a6ee0; wings:moth ears:fronds eyes:glow mouth:fangs
Pebblit; golem; b8ab9c efe3cf e0a35c;
Cragmaw; golem; b89a78 efe3cf e8823a; mouth:jaws back:rock crest:rock coat:seams
Monolord; golem; 7f8399 d8dcec 6fe8e0; eyes:glow mouth:none back:rock crest:rock coat:seams
Woolbreeze; lamb; 8fc7cf ffffff 5fd0b0; ears:deer crest:wool
Cumulram; hoofed; 5f7fa8 f2f6ff ffd23f; head:long horns:ram crest:wool mane:wool back:wool mouth:muzzle tail:puff
Capling; mushroom; f0645a fff0d6 fff8ea;
Morelder; mushroom; 7a56b0 e8dcc4 b6f06e; eyes:calm
Finnick; fish; 5cc2f5 f0fbff ffb057; back:fin
Koiral; fish; fff6ea ffe3cf ff7a5c; back:coral coat:patches
Leviakoi; serpent; f5f7ff ffe6b8 ff7566; ears:fins horns:swept mouth:barbels back:fin mark:cap mane:drop
Mimbit; cub; fff0e0 ffffff ffa8cb; ears:lop tail:puff crest:star
Blazehare; upright; ff8a4d fff0d0 ffd040; head:tufted ears:hare mouth:buck tail:flame crest:flame mark:cheeks eyes:bold
Rimehare; cub; dff4ff ffffff 72d4f0; head:tufted ears:lop tail:crystal crest:crystal mane:wool eyes:calm
Volthare; prowler; 4fb8c9 f0fdff ffdb3d; ears:hare mouth:buck tail:puff crest:bolt coat:patches mark:cheeks eyes:bold
Duskhare; upright; 5c4c9e cbbcf5 ffd97a; ears:hare tail:moon mark:moon mane:ruff eyes:calm
Clackle; crab; ff8a70 ffe8d2 6cc8f5; mouth:open mark:chin crest:drop
Reefclaw; crab; 4a86c9 e0f0f5 ff8f9c; mouth:tusks mark:chin back:coral
Snowpup; cub; bfdcf2 ffffff 6fd6f5; head:tufted ears:cat mark:face tail:brush
Rimefang; prowler; 8fb4dc ffffff 8ae8fa; ears:cat mark:face tail:brush mane:ruff
Fenrime; prowler; 4f5f9c e6f0ff 8ff0ff; head:sharp ears:fox mark:cheeks tail:brush mane:crystal back:crystal
Wickwisp; ghost; f2e8ff cdb8f5 a586ff; crest:flame
Lanthorn; lantern; 5c4a94 d8c8ff ffb347;
Wraithfire; ghost; 6a55ad 8f6be0 6ff0dc; crest:flame eyes:glow mouth:jaws horns:bull
Hootlet; chick; b8916b fdeed2 ffd45c; ears:tufts mark:face eyes:owl
Moonstrix; perched; 57549c e6e2fa ffd966; ears:tufts mark:moon mane:plume
Budshell; tortoise; a8dc7f fff0c2 74c95a; back:flower mouth:open
Mossback; tortoise; 8cbf73 f0e2b0 5fb04f; back:leaf eyes:calm mark:chin
Grovetoise; tortoise; 7a9e70 e6d6a8 48a85a; back:tree horns:nubs mouth:tusks mark:chin
Buzzlet; insect; ffd43d fff8e0 ff9f40; wings:clear ears:feelers mouth:open
Voltessa; insect; ffbf2e fff8e0 7fd65c; wings:clear ears:feelers crest:crown mane:bolt eyes:calm
Dunewriggle; wriggler; ebc884 fff3d6 c48a4f; horns:nubs back:rock mark:chin
Sandcoil; serpent; dbab60 fff0cc b0683c; horns:nubs back:rock mark:chin
Obsidra; serpent; 74628c ffb066 ff7038; mane:hood crest:crystal back:flame eyes:glow coat:seams
Glimjelly; jelly; ffc9e3 fff6fb ffe28a;
Auroredusa; jelly; a891f5 ffd6f0 7af0d6; crest:star eyes:calm
Chillwaddle; chick; 7fa8d9 ffffff 9ceafa; mark:face crest:crystal
Floemperor; perched; 3d5694 ffffff 7fdff5; mark:face crest:crown mane:crystal
Sootling; upright; 7a6c85 ffd9a0 ff8c3b; horns:nubs wings:bat tail:dragon mouth:open
Kilndrake; upright; d9683f ffe2a8 ffb03b; head:viper horns:nubs ears:fins wings:bat tail:dragon mouth:fangs
Calderon; upright; b3363c ffd28a ff9a33; head:viper horns:swept wings:bat tail:dragon mouth:jaws crest:flame
Flitterdusk; ball; 8a72cf e8dcff ff9ec7; ears:bat wings:bat mouth:fangs
Vesperfang; flier; 54438f d9c9f5 e0558f; head:sharp ears:bat wings:bat mouth:fangs mane:ruff
Burrowbit; upright; a37c62 f7dfc0 ffb84a; mouth:buck mark:blaze eyes:happy crest:rock
Oredigger; brute; 80604f f0d6b3 ffcb33; head:round mouth:muzzle crest:helmet back:rock
Croaklet; frog; 6cd0c9 f5fbdc 4a9fe0;
Bogbellow; frog; 5f7490 d6dcb8 c48cf0; coat:throat eyes:calm crest:rock
Lilyprince; frog; 6cc45f fbf7d0 ff9ec4; crest:crown eyes:bold
Statikit; cub; ffdb5c fffae3 5cc4fa; head:tufted ears:cat mark:stripes tail:bolt
Fulgurlynx; prowler; f0b53a fff6dc 66d4ff; head:sharp ears:lynx mark:stripes coat:stripes tail:bolt mane:ruff
Tuftling; ball; f2f8ff a8d4f2 5cb8e8; horns:nubs mark:face mouth:open
Frostpelt; upright; e6f0fa 9cc8eb 4fa8e0; head:tufted horns:nubs mark:face mouth:tusks mane:ruff
Jötunn; brute; d5e3f5 86aede 7fe3fa; horns:bull mark:face back:crystal
Honeycub; cub; dba05a ffebc2 7fcc52; ears:bear mouth:muzzle crest:leaf tail:puff
Bjørn; brute; 91633f f5ead9 8fd9c0; ears:bear mouth:muzzle back:crystal crest:sprout
Drizzlet; cloud; cfe6fa ffffff 5cb0f5;
Stormbrew; cloud; 6a73a8 b8c2e8 ffd93d; mouth:jaws horns:bull
Slagsnail; snail; ffab66 756075 ff7a3b; ears:feelers
Magmollusk; snail; f0703f 5c4a5e ffb530; ears:feelers back:flame eyes:calm
Dawncolt; hoofed; fff3e0 ffffff ffadc9; head:long ears:deer crest:plume mane:plume tail:flowing mouth:pony
Heliocorn; hoofed; fffaf0 ffe9c9 ffab47; head:long ears:cat crest:horn mane:flame tail:flowing wings:feather mouth:pony eyes:calm
Inkpip; octopus; 7f9cf0 e6edff b3c6ff; crest:drop
Krakink; octopus; 6c5cc2 f5c9e8 e86fae; ears:fins mouth:fangs
Pricklet; cactus; 86cf6b c2eb9e ffa3c4; crest:flower
Saguardian; cactus; 4fa36b 8fd190 f0b04a; crest:flower mouth:tusks
Jolteel; wriggler; 4fb0c2 eafbf0 ffe04a; ears:fins back:bolt mouth:open
Surgewyrm; serpent; 2f7fb3 fff3b8 ffdb3d; ears:fins crest:bolt back:bolt mouth:jaws
Shardling; golem; f5c9ea ffffff 9fe3fa; crest:crystal mouth:open
Prismarch; golem; c9b3f0 ffffff ff9fd4; crest:crystal back:crystal mark:gem mouth:none eyes:calm
Lurelight; fish; 4a5ca8 aab8eb ffe066; crest:lure mouth:jaws coat:spots
Maskoon; upright; 9a96b0 f5f0f0 ffcf4d; head:tufted ears:cat mark:bandit tail:ringed
Tickatock; perched; d19a4a f7e2b0 7fe6e0; ears:tufts eyes:owl crest:bell coat:dial
Narwhirl; fish; a3c9eb ffffff 6f9fdc; crest:horn coat:spots mouth:smile eyes:cute
Bloomew; cub; fff0e6 ffffff 8ad66b; head:tufted ears:cat mane:flower tail:flower eyes:happy crest:sprout
Scarabright; beetle; 3fb8a8 e0fbf0 ffc93d; horns:rhino back:sun
Gildgobble; chest; 8f5a45 f0d6b3 c78cff; eyes:glow
Aurorix; flier; ff7048 fff0c4 ffcc3d; wings:feather crest:flame tail:train mane:flame mark:cheeks
Nyxwyrm; serpent; 594ca6 a898eb d68cff; horns:swept wings:bat back:crystal eyes:glow mark:gem coat:spots
Zephyrion; prowler; e3faf2 ffffff 45c9a8; head:viper horns:swept wings:feather mane:plume tail:flowing mouth:barbels
Glacielk; hoofed; a8c9f0 ffffff 8fe6fa; head:long ears:deer horns:frost mane:ruff mouth:muzzle mark:gem tail:puff back:crystal coat:spots eyes:calm
`,
);

// A form recolours its species, and its parts replace those in the same slots.
const FORMS = sheet(
  ['name', 'colors', 'parts'],
  `
Sprigfawn Well-Fed; e8b87a fff6dc 9adb5c; head:wide eyes:happy crest:flower
Sylvarch Autumn; c98a52 ffe9c4 f5823b;
Sylvarch Winter; c9d9eb ffffff 9fe6e0; horns:frost
Emberkit Snowdrift; eaf4ff ffffff 7fd8fa;
Pyrovane Foxfire; fff3e6 ffffff 6fb8ff;
Puddlotl Golden; ffd966 fff9e0 ff9a5c;
Tempestrel Eye of the Storm; e0f2f5 ffffff 5ccfc0; crest:plume eyes:calm
Pebblit Mossy; 9aab8a e6efcf 6fc257; crest:sprout
Monolord Molten; 5c4a57 d8c0b8 ff8a33; back:flame
Cumulram Shorn; e8b8b8 fff0f0 ffd23f; mane: back: eyes:calm
Morelder Glowcap; 2f8fa8 e0f2ea 9ffbe0;
Leviakoi Abyssal; 39447f 9fb3e8 5cf0d9; eyes:glow
Reefclaw Elder; 8a7f9e e8e2d9 ffc266; mouth:barbels eyes:calm
Fenrime Blood Moon; 54384f f5d9d9 ff5c5c; mane:flame back:flame
Grovetoise Blossom; 9ebf86 fff0d0 ffadcf;
Sandcoil Fenland; 6f9e7f e3efc9 3f6f7a; ears:fins
Calderon Dormant; 857f8a d0c8c0 a89c9c; eyes:shut mouth:fangs crest:rock
Bjørn Hibernating; a88462 ffffff dff2fa; eyes:shut back:cloud crest:cloud
Stormbrew Hailstorm; a8c4dc ffffff 9ff0ff;
Heliocorn Eclipse; 463a70 8f7cc9 ff8547;
Gildgobble Overstuffed; b3475c f0d6b3 ffe066; crest:crown eyes:happy
Aurorix Ashen; 6b6178 d9d0d9 ff6b4a;
`,
);

export function lookOf({ name, stage }: Species, formName?: string): Look {
  const base = SPECIES.find((row) => row.name === name);
  const form = FORMS.find((row) => row.name === `${name} ${formName}`);
  if (!base || (formName && !form)) throw new Error(`${name} ${formName ?? ''} has no look.`);
  const parts = [...`${base.parts} ${form?.parts ?? ''}`.matchAll(/(\w+):(\w+)?/g)];
  return {
    plan: base.plan,
    colors: (form ?? base).colors.split(' ').map((hex) => `#${hex}`),
    parts: Object.fromEntries(parts.map(([, slot, part]) => [slot, part])),
    stage,
  };
}
