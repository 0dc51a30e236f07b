export const ELEMENT_IDS = ['flame', 'tide', 'leaf', 'spark', 'frost', 'stone', 'gale', 'light', 'shade'] as const;

export type ElementId = (typeof ELEMENT_IDS)[number];

export interface ElementLore {
  name: string;
  color: string;
  glyph: string;
  /** Multipliers when attacking; a missing defender is 1. */
  against: Partial<Record<ElementId, number>>;
  /** First words of its skills, from gentle to fierce. */
  words: string[];
  /** What its attacks are made of. */
  stuff: string;
  ailment: string;
}

export const ELEMENTS: Record<ElementId, ElementLore> = {
  flame: {
    name: 'Flame',
    color: '#f2683c',
    glyph: 'small-fire',
    against: { leaf: 2, frost: 2, flame: 0.5, tide: 0.5, stone: 0.5 },
    words: ['Ember', 'Cinder', 'Scorch', 'Blaze', 'Magma', 'Inferno'],
    stuff: '{crackling embers|white-hot flame|burning ash}',
    ailment: 'burned',
  },
  tide: {
    name: 'Tide',
    color: '#3d94f0',
    glyph: 'water-drop',
    against: { flame: 2, stone: 2, tide: 0.5, leaf: 0.5 },
    words: ['Bubble', 'Brine', 'Ripple', 'Torrent', 'Riptide', 'Maelstrom'],
    stuff: '{cold seawater|stinging spray|churning foam}',
    ailment: 'soaked',
  },
  leaf: {
    name: 'Leaf',
    color: '#55b84f',
    glyph: 'oak-leaf',
    against: { tide: 2, stone: 2, flame: 0.5, leaf: 0.5, gale: 0.5 },
    words: ['Sprout', 'Petal', 'Nettle', 'Bramble', 'Timber', 'Wildwood'],
    stuff: '{whipping vines|sharp leaves|barbed seeds}',
    ailment: 'rooted',
  },
  spark: {
    name: 'Spark',
    color: '#f0c020',
    glyph: 'focused-lightning',
    against: { tide: 2, gale: 2, spark: 0.5, leaf: 0.5, stone: 0 },
    words: ['Static', 'Jolt', 'Arc', 'Dynamo', 'Storm', 'Skybolt'],
    stuff: '{snapping sparks|forked lightning|stored charge}',
    ailment: 'stunned',
  },
  frost: {
    name: 'Frost',
    color: '#62cfe3',
    glyph: 'snowflake-2',
    against: { leaf: 2, gale: 2, flame: 0.5, frost: 0.5, tide: 0.5 },
    words: ['Sleet', 'Rime', 'Hail', 'Icicle', 'Glacier', 'Whiteout'],
    stuff: '{powder snow|splintered ice|freezing mist}',
    ailment: 'chilled',
  },
  stone: {
    name: 'Stone',
    color: '#b98a55',
    glyph: 'rock',
    against: { flame: 2, spark: 2, frost: 2, leaf: 0.5, stone: 0.5, gale: 0 },
    words: ['Pebble', 'Grit', 'Flint', 'Ore', 'Boulder', 'Bedrock'],
    stuff: '{flying gravel|jagged rock|scouring sand}',
    ailment: 'staggered',
  },
  gale: {
    name: 'Gale',
    color: '#52c9a5',
    glyph: 'tornado',
    against: { leaf: 2, shade: 2, spark: 0.5, frost: 0.5 },
    words: ['Breeze', 'Feather', 'Gust', 'Squall', 'Cyclone', 'Tempest'],
    stuff: '{cutting wind|whirling air|torn cloud}',
    ailment: 'off balance',
  },
  light: {
    name: 'Light',
    color: '#f58fc0',
    glyph: 'sun',
    against: { shade: 2, frost: 2, light: 0.5, leaf: 0.5 },
    words: ['Glimmer', 'Dawn', 'Prism', 'Halo', 'Aurora', 'Zenith'],
    stuff: '{gathered sunlight|shifting colour|pale starlight}',
    ailment: 'dazzled',
  },
  shade: {
    name: 'Shade',
    color: '#8f6be0',
    glyph: 'moon',
    against: { light: 2, spark: 2, shade: 0.5, flame: 0.5 },
    words: ['Dusk', 'Murk', 'Gloom', 'Phantom', 'Midnight', 'Eclipse'],
    stuff: '{living shadow|black smoke|bad dreams}',
    ailment: 'frightened',
  },
};

/** Reads `flame tide` from a lore table. */
export function elementIds(text: string): ElementId[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map((word) => {
      const id = ELEMENT_IDS.find((known) => known === word);
      if (!id) throw new Error(`The sample pack has no element called "${word}".`);
      return id;
    });
}
