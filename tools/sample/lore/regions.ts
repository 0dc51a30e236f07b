import { type EntryKey, entryKey } from '@/schema/entry-key';
import { nth } from '../random';
import { list, sheet, slug } from '../text';

/** A region of one of the two open worlds. Its place on the map is in maps/worlds.ts. */
export interface Region {
  id: string;
  key: EntryKey;
  name: string;
  description: string;
  /** Of the weakest wild creatures. */
  level: number;
  towns: string[];
  landmarks: string[];
  /** What is gathered or made here, and nowhere else. */
  goods: Record<'metal' | 'gem' | 'wood' | 'herb' | 'flower' | 'crop' | 'fibre', string>;
}

const PLACES = sheet(
  ['name', 'level', 'towns', 'landmarks', 'description'],
  `
Clover Downs; 1; Lanternby, Millbrook; Old Windmill, Shepherd's Ring, Chalk Hare; Soft hills and sheep tracks, where every tamer throws a first pod.
Whisperwood; 4; Fernhollow, Owlgate; Mother Oak, Hushed Glade, Woodcutter's Rest; An old forest whose leaves repeat what travellers said a day before.
Saltwind Coast; 7; Gullhaven, Port Merrow; Leaning Lighthouse, Wreckers' Cove, Tide Stair; Shingle, spray and fishing towns that smell of tar and supper.
Blossom Vale; 10; Petalford, Honeywick; Wishing Bridge, Bee Terraces, Painted Shrine; Orchards flower here all year, and the streams run pink each spring.
Ironroot Hills; 13; Delverton, Anvil Cross; Deep Seam, Giant's Barrow, Rusted Gate; Mining country, where tree roots come up heavy with ore.
Mirror Lakes; 16; Stillwater, Heron's Landing; Sunken Belfry, Twin Falls, Ferryman's Post; A chain of lakes so calm that birds sometimes try to fly into them.
Amber Steppe; 19; Windrest, Tallgrass Camp; Lone Totem, Kite Hill, Drovers' Well; Golden grass from sky to sky, combed by a wind that never tires.
Murkfen; 22; Stiltwick, Peatmarket; Drowned Chapel, Witchlight Walk, Eel Weir; Black pools and boardwalks. Follow the posts, never the lights.
Sunscar Dunes; 26; Saffron Wells, Mirage Post; Buried Colossus, Glass Flats, Last Oasis; A desert that uncovers a different ruin after every sandstorm.
Thunder Mesa; 30; Copperspire, Rumble Gap; Struck Arch, Echo Canyon, Rodkeeper's Tower; Red tablelands where the storm arrives at four and leaves by six.
Cinder Peaks; 34; Kilnhold, Ashby Springs; Great Caldera, Smoking Stair, First Forge; Restless volcanoes, hot springs and the best smiths in Verrow.
Jötunn Reach; 38; Vinterheim, Skarvik; Frozen Longship, Aurora Cairn, Giant's Doorstep; The white north, named for the footprints that cross it each winter.
Pale Shore; 42; Moonquay, Driftlight; Crossing Gate, Whalebone Arch, Silent Pier; Silver sand under a sun that never quite rises. The way into Duskmere.
Glowcap Hollow; 44; Sporehaven, Undergill; Elder Cap, Fairy Rings, Dripping Grotto; Mushrooms as tall as bell towers light the paths in blue and green.
Nightbloom Wilds; 47; Vesper's Rest, Thornveil; Sleeping Garden, Moth Court, Ivy Throne; A jungle that opens its flowers only when nobody is looking.
Shardspire; 50; Facet, Chimewatch; Singing Needle, Hall of Echoes, Prism Falls; Crystal mountains that ring for an hour after each footstep.
Starfall Crater; 53; Comet's End, Orrery; Fallen Star, Broken Observatory, Rimwalk; Something landed here long ago. The ground is still warm.
`,
);

// In the order of PLACES.
const GOODS = sheet(
  ['metal', 'gem', 'wood', 'herb', 'flower', 'crop', 'fibre'],
  `
Copper; Agate; Ashwood; Meadowmint; Dewbell; Barley; Linen
Tin; Jade; Oak; Hushfern; Foxglove; Hazelnut; Mosscloth
Zinc; Aquamarine; Driftwood; Samphire; Sea Thrift; Kelp; Sailcloth
Rosegold; Rose Quartz; Cherry; Oregano; Blushpetal; Sun-Kissed Peach; Silk
Iron; Garnet; Ironbark; Delver's Sage; Rustbloom; Turnip; Canvas
Silver; Sapphire; Willow; Watercress; Mirror Lily; Wild Rice; Reedweave
Brightbrass; Amber; Acacia; Sweetgrass; Goldtassel; Millet; Felt
Bogsteel; Onyx; Mangrove; Fenwort; Wisp Orchid; Cranberry; Eelskin
Gold; Topaz; Palm; Aloe; Mirage Rose; Date; Muslin
Cobalt; Fulgurite; Juniper; Stormthyme; Crackleweed; Prickly Pear; Stormwool
Emberite; Ruby; Charwood; Ashleaf; Fire Poppy; Chilli; Cindercloth
Frostiron; Diamond; Spruce; Rime Moss; Snowdrop; Cloudberry; Fleece
Moonsilver; Moonstone; Ghost Birch; Palewrack; Tidelantern; Moon Melon; Mistveil
Verdigris; Emerald; Capwood; Sporeleaf; Glowbell; Truffle; Mycel
Duskmetal; Amethyst; Ebony; Dreamroot; Night Jasmine; Shadow Plum; Velvet
Orichalcum; Opal; Glasswood; Chimegrass; Prism Iris; Sugar Quince; Gossamer
Starmetal; Star Sapphire; Cometwood; Voidsorrel; Nova Aster; Starfruit; Starweave
`,
);

export const REGIONS: Region[] = PLACES.map((place, index) => ({
  id: slug(place.name),
  key: entryKey('regions', slug(place.name)),
  name: place.name,
  description: place.description,
  level: Number(place.level),
  towns: list(place.towns),
  landmarks: list(place.landmarks),
  goods: nth(GOODS, index),
}));

const RARITIES = [
  { name: 'Common', color: '#8d9bb5' },
  { name: 'Uncommon', color: '#4db874' },
  { name: 'Rare', color: '#429bf0' },
  { name: 'Epic', color: '#b06ef0' },
  { name: 'Legendary', color: '#f5a524' },
];

export type Rarity = (typeof RARITIES)[number];

export function rarityAt(level: number): Rarity {
  return nth(RARITIES, Math.min(Math.floor(level / 13), RARITIES.length - 1));
}
