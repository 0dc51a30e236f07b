import { list, sheet } from '../text';
import { type ElementId, elementIds } from './elements';

export interface Species {
  name: string;
  elements: ElementId[];
  /** The name of the species that it evolves from, or empty. */
  parent: string;
  condition: string;
  /** 0 for a hatchling, 1 in the middle of a line or alone, 2 at the end of a line, 3 for a legend. */
  stage: number;
  description: string;
  family: Family;
}

interface Family {
  /** The first of the line. */
  name: string;
  /** Which stats it favours; see tables/creatures.ts. */
  build: string;
  /** The material that it sheds. */
  sheds: string;
  regionIds: string[];
}

const FAMILIES: Family[] = sheet(
  ['name', 'build', 'sheds', 'regions'],
  `
Sprigfawn; even; Antler Velvet; clover-downs, whisperwood, blossom-vale
Emberkit; caster; Warm Fur; clover-downs, amber-steppe, cinder-peaks
Puddlotl; sturdy; Gill Frond; clover-downs, mirror-lakes, murkfen
Pipwing; swift; Downy Feather; clover-downs, saltwind-coast, thunder-mesa
Nibblevolt; swift; Charged Whisker; clover-downs, amber-steppe
Grublet; caster; Wing Dust; whisperwood, blossom-vale, nightbloom-wilds
Pebblit; wall; Living Gravel; ironroot-hills, thunder-mesa, starfall-crater
Woolbreeze; sturdy; Cloud Wool; clover-downs, amber-steppe
Capling; warden; Sleepy Spore; whisperwood, murkfen, glowcap-hollow
Finnick; even; Bright Scale; saltwind-coast, mirror-lakes, pale-shore
Mimbit; swift; Lucky Tuft; blossom-vale, amber-steppe, nightbloom-wilds
Clackle; wall; Moulted Claw; saltwind-coast, pale-shore
Snowpup; striker; Frosted Fang; mirror-lakes, jotunn-reach, shardspire
Wickwisp; caster; Cold Wax; murkfen, glowcap-hollow, nightbloom-wilds
Hootlet; warden; Silent Quill; whisperwood, nightbloom-wilds
Budshell; wall; Mossy Scute; whisperwood, mirror-lakes, glowcap-hollow
Buzzlet; swift; Tingling Honey; blossom-vale, thunder-mesa
Dunewriggle; striker; Shed Skin; ironroot-hills, sunscar-dunes, cinder-peaks
Glimjelly; warden; Glowing Gel; saltwind-coast, pale-shore
Chillwaddle; sturdy; Waterproof Down; saltwind-coast, jotunn-reach
Sootling; striker; Kiln Scale; ironroot-hills, cinder-peaks, starfall-crater
Flitterdusk; swift; Echo Membrane; ironroot-hills, murkfen, glowcap-hollow
Burrowbit; striker; Digging Nail; ironroot-hills, sunscar-dunes
Croaklet; sturdy; Bog Pearl; mirror-lakes, murkfen, glowcap-hollow
Statikit; swift; Static Fluff; amber-steppe, thunder-mesa
Tuftling; bruiser; Giant's Hair; jotunn-reach, shardspire
Honeycub; bruiser; Wild Honeycomb; whisperwood, jotunn-reach
Drizzlet; caster; Bottled Drizzle; mirror-lakes, thunder-mesa
Slagsnail; wall; Slag Shell; sunscar-dunes, cinder-peaks
Dawncolt; even; Sunlit Mane; blossom-vale, amber-steppe, shardspire
Inkpip; caster; Midnight Ink; saltwind-coast, pale-shore
Pricklet; bruiser; Cactus Needle; sunscar-dunes, thunder-mesa
Jolteel; caster; Slick Fin; murkfen, pale-shore
Shardling; warden; Humming Shard; shardspire, starfall-crater
Lurelight; caster; Lure Bulb; pale-shore
Maskoon; swift; Pilfered Button; nightbloom-wilds, gilded-vault, clockwork-manor
Tickatock; warden; Brass Spring; clockwork-manor
Narwhirl; sturdy; Spiral Ice; jotunn-reach, pale-shore
Bloomew; even; Pressed Petal; blossom-vale
Scarabright; wall; Gleaming Carapace; sunscar-dunes, gilded-vault
Gildgobble; bruiser; Chewed Coin; gilded-vault, clockwork-manor
Aurorix; caster; Undying Plume; cinder-peaks
Nyxwyrm; striker; Starless Scale; starfall-crater
Zephyrion; swift; Storm Pinion; thunder-mesa
Glacielk; warden; Everfrost Tine; jotunn-reach
`,
).map(({ regions, ...family }) => ({ ...family, regionIds: list(regions) }));

// A line starts at each row without a parent.
const ROWS = sheet(
  ['name', 'elements', 'stage', 'parent', 'condition', 'description'],
  `
Sprigfawn; leaf; 0; ; ; The sprout on its head leans toward whoever fed it last.
Thornhart; leaf; 1; Sprigfawn; Level 16; It sharpens its briar antlers on fence posts, to the despair of farmers.
Sylvarch; leaf light; 2; Thornhart; Level 36; Wherever it sleeps, a ring of saplings stands by morning.
Emberkit; flame; 0; ; ; Sneezes sparks when excited, which is most of the time.
Cindervix; flame; 1; Emberkit; Level 16; It sweeps away its own tracks with a smouldering tail.
Pyrovane; flame shade; 2; Cindervix; Level 36; Each of its tails burns with a fire stolen from a different hearth.
Puddlotl; tide; 0; ; ; Turns up in any puddle more than a day old, already smiling.
Rillotl; tide; 1; Puddlotl; Level 16; Its gills can taste rain that fell three valleys away.
Maelotl; tide frost; 2; Rillotl; Level 36; One slow turn of its tail sets a whole lake spinning.
Pipwing; gale; 0; ; ; Too round to fly well, it simply waits for a strong wind.
Gustrel; gale; 1; Pipwing; Level 14; Races the mail coach every morning and has yet to lose.
Tempestrel; gale spark; 2; Gustrel; Level 32; Sailors reef their sails at the first sight of its crest.
Nibblevolt; spark; 0; ; ; Chews lamp wires for the flavour.
Dynamouse; spark; 2; Nibblevolt; Level 22; An hour on a treadmill lights a village for a week.
Grublet; leaf; 0; ; ; Eats twice its weight in leaves, then asks what is for lunch.
Silkoon; leaf; 1; Grublet; Level 9; It hangs quite still and listens. What it hears decides what it becomes.
Lumoth; light gale; 2; Silkoon; Level 24 by day; Lost children follow the glow of its wings home.
Gloomoth; shade gale; 2; Silkoon; Level 24 at night; The eyes on its wings blink a moment after you do.
Pebblit; stone; 0; ; ; Often carried for miles in a boot before anyone notices.
Cragmaw; stone; 1; Pebblit; Level 20; Crunches raw ore and spits out the parts that miners want.
Monolord; stone; 2; Cragmaw; Level 42; Several famous standing stones have turned out to be one having a nap.
Woolbreeze; gale; 0; ; ; Shepherds tether them on windy days.
Cumulram; gale spark; 2; Woolbreeze; Level 28 in a storm; When two lock horns, the thunder is heard on the coast.
Capling; leaf; 0; ; ; Shelters smaller creatures from the rain and looks proud of it.
Morelder; leaf shade; 2; Capling; Level 26; Remembers everything that ever happened above its roots.
Finnick; tide; 0; ; ; Refuses any bait that is not perfectly fresh.
Koiral; tide; 1; Finnick; Level 18; A new branch of coral grows for each waterfall that it climbs.
Leviakoi; tide light; 2; Koiral; Level 44 beside a waterfall; Said to have swum up a rainbow and come back changed.
Mimbit; light; 0; ; ; Copies whatever it admires, and sooner or later the copy sticks.
Blazehare; flame; 2; Mimbit; Give it a Flame Core; Leaves a dotted line of scorch marks across the steppe.
Rimehare; frost; 2; Mimbit; Give it a Frost Core; So light that it can cross a lake on the first night's ice.
Volthare; spark; 2; Mimbit; Give it a Spark Core; Arrives slightly before the sound of its own feet.
Duskhare; shade; 2; Mimbit; High friendship at night; Dives into one shadow and pops out of another.
Clackle; tide; 0; ; ; Applauds with its claws whenever a wave comes in.
Reefclaw; tide stone; 2; Clackle; Level 27; A whole rock pool lives on its back, rent free.
Snowpup; frost; 0; ; ; Buries snowballs for later and is baffled every spring.
Rimefang; frost; 1; Snowpup; Level 24; Its howl hangs in the air as frost until sunrise.
Fenrime; frost shade; 2; Rimefang; Level 45 under a full moon; Winter is said to begin wherever it stops running.
Wickwisp; shade; 0; ; ; Hides among birthday candles and will not be blown out.
Lanthorn; shade flame; 1; Wickwisp; Level 25; Offers to light your way, though seldom the way you were going.
Wraithfire; shade flame; 2; Lanthorn; Give it a Shade Core; Its flame casts darkness as other fires cast light.
Hootlet; gale; 0; ; ; Stays up all day to prove that it can, then falls off the branch.
Moonstrix; gale shade; 2; Hootlet; Level 30 at night; The mark on its brow waxes and wanes with the moon.
Budshell; leaf; 0; ; ; Plods after the sun so that its bud is never in shade.
Mossback; leaf stone; 1; Budshell; Level 21; Moves so rarely that it appears on some maps.
Grovetoise; leaf stone; 2; Mossback; Level 40; The tree on its shell is older than any town in Verrow.
Buzzlet; spark; 0; ; ; Its honey makes your hair stand on end.
Voltessa; spark leaf; 2; Buzzlet; Level 29 with a full hive; Commands ten thousand workers by humming a single note.
Dunewriggle; stone; 0; ; ; Swims through sand with only its eyebrows showing.
Sandcoil; stone; 1; Dunewriggle; Level 23; What looks like a dust devil is usually one chasing its tail.
Obsidra; stone flame; 2; Sandcoil; Level 41 near lava; Bathes in lava until its scales set into black glass.
Glimjelly; light; 0; ; ; Drifts into harbours at dusk and is mistaken for the moon.
Auroredusa; light tide; 2; Glimjelly; Level 33; When a swarm surfaces, the sky borrows its colours.
Chillwaddle; frost; 0; ; ; Has never walked down a slope that it could slide down.
Floemperor; frost tide; 2; Chillwaddle; Level 31; Rules one ice floe, and takes it very seriously.
Sootling; flame; 0; ; ; Nests in chimneys and considers itself a fearsome dragon.
Kilndrake; flame; 1; Sootling; Level 28; Potters pay it in charcoal for one long, even breath.
Calderon; flame gale; 2; Kilndrake; Level 50; It rides the heat of eruptions, some of which it starts.
Flitterdusk; shade; 0; ; ; Navigates by squeaking and apologises when it misses.
Vesperfang; shade gale; 2; Flitterdusk; Level 27; Evening falls a little early where it spreads its wings.
Burrowbit; stone; 0; ; ; Can smell copper through ten feet of clay.
Oredigger; stone spark; 2; Burrowbit; Mine 50 ore nodes together; Half the tunnels in the Ironroot Hills are its work, and the better half.
Croaklet; tide; 0; ; ; Practises one note all night, with feeling.
Bogbellow; tide shade; 2; Croaklet; Level 30 in Murkfen; Its croak shakes the bubbles out of the marsh.
Lilyprince; tide leaf; 2; Croaklet; Give it a Mirror Lily; No amount of kissing has any effect. It is already royalty.
Statikit; spark; 0; ; ; Stroke it twice and you will stick to the curtains.
Fulgurlynx; spark; 2; Statikit; Level 34; Waits on high rocks to catch lightning with its ear tufts.
Tuftling; frost; 0; ; ; Nine parts fluff to one part creature.
Frostpelt; frost; 1; Tuftling; Level 30; Digs climbers out of avalanches, then hides from their thanks.
Jötunn; frost stone; 2; Frostpelt; Level 52; The northern passes are where it sat down.
Honeycub; leaf; 0; ; ; Permanently sticky, and so permanently covered in leaves.
Bjørn; leaf frost; 2; Honeycub; Level 35 after a long sleep; Sleeps through the winter and wakes up wearing it.
Drizzlet; tide; 0; ; ; A small cloud that follows people it likes, raining gently.
Stormbrew; tide spark; 2; Drizzlet; Level 32 in the rain; Sulks for days, then lets it all out at once.
Slagsnail; flame; 0; ; ; Its trail cools into a handy paved path.
Magmollusk; flame stone; 2; Slagsnail; Level 38; Carries a small volcano and is in no hurry to put it down.
Dawncolt; light; 0; ; ; Wakes a minute before sunrise and takes the credit.
Heliocorn; light flame; 2; Dawncolt; Level 40 at dawn; Its horn stores enough daylight to ripen a field.
Inkpip; tide; 0; ; ; Signs everything that it touches.
Krakink; tide shade; 2; Inkpip; Level 37; Redraws sea charts at night so that ships leave it in peace.
Pricklet; leaf; 0; ; ; Wants a hug more than anything in the world.
Saguardian; leaf stone; 2; Pricklet; Level 33; Stands watch over a well for a century without blinking.
Jolteel; spark; 0; ; ; Anglers who hook one tend to take up gardening.
Surgewyrm; spark tide; 2; Jolteel; Level 39; Swims upriver in a single flash.
Shardling; light; 0; ; ; Hums when it is happy, always a little sharp.
Prismarch; light stone; 2; Shardling; Give it a Light Core; Splits one sunbeam into seven and aims each separately.
Lurelight; tide light; 1; ; ; Reads by its own lamp in the deep, and eats whoever interrupts.
Maskoon; shade; 1; ; ; Washes everything that it steals, and returns what will not shine.
Tickatock; spark stone; 1; ; ; Built to call the hours. Nobody knows who taught it to lay eggs.
Narwhirl; frost tide; 1; ; ; Drills breathing holes in the ice for the whole neighbourhood.
Bloomew; leaf light; 1; ; ; Naps in flower beds and gets up wearing the best of them.
Scarabright; light stone; 1; ; ; Rolls a ball of sunlight across the dunes to warm its burrow.
Gildgobble; shade stone; 1; ; ; If the chest is breathing, leave it shut.
Aurorix; flame light; 3; ; ; Burns away each dusk and is seen again as the sunrise.
Nyxwyrm; shade; 3; ; ; It fell with the star, and coils around the place where the sky used to be.
Zephyrion; gale; 3; ; ; The four winds are said to be its wingbeats, arriving late.
Glacielk; frost light; 3; ; ; Glaciers follow it down the valleys at a respectful distance.
`,
);

function familyOf(name: string): Family {
  const parent = ROWS.find((row) => row.name === name)?.parent;
  const family = parent ? familyOf(parent) : FAMILIES.find((known) => known.name === name);
  if (!family) throw new Error(`${name} belongs to no family.`);
  return family;
}

/** In Dex order. */
export const ROSTER: Species[] = ROWS.map((row) => ({
  ...row,
  elements: elementIds(row.elements),
  stage: Number(row.stage),
  family: familyOf(row.name),
}));

/** `changes` lists what is added to which stats; empty elements are inherited. */
export const FORMS = sheet(
  ['species', 'name', 'elements', 'changes'],
  `
Sprigfawn; Well-Fed; ; hp 20
Sylvarch; Autumn; leaf flame; sp_atk 15, sp_def -15
Sylvarch; Winter; leaf frost; def 15, spd -15
Emberkit; Snowdrift; frost;
Pyrovane; Foxfire; flame light; sp_atk 12, spd 8, def -20
Puddlotl; Golden; ; hp 15
Tempestrel; Eye of the Storm; gale; spd 20, atk -20
Pebblit; Mossy; stone leaf;
Monolord; Molten; stone flame; atk 25, def -25
Cumulram; Shorn; gale; def -25, spd 30
Morelder; Glowcap; leaf light; sp_atk 10
Leviakoi; Abyssal; tide shade; atk 20, sp_def -20
Reefclaw; Elder; ; hp 40
Fenrime; Blood Moon; flame shade; atk 18, def -18
Grovetoise; Blossom; leaf light; sp_def 15, def -15
Sandcoil; Fenland; stone tide;
Calderon; Dormant; stone; def 35, spd -35
Bjørn; Hibernating; ; hp 45
Stormbrew; Hailstorm; frost spark; def 10, spd -10
Heliocorn; Eclipse; shade flame; sp_atk 15, hp -15
Gildgobble; Overstuffed; ; hp 50
Aurorix; Ashen; flame shade; atk 25, sp_atk -25
`,
);
