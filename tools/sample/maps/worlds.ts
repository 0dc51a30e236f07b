import type { MapBounds } from '@/schema/map';

export interface Biome {
  ground: string;
  /** 0 is flat, 1 is mountains. */
  relief: number;
  /** The share of the land under trees. */
  woods: number;
  /** 0 is dry, 1 is half lakes. */
  lakes: number;
  tree: 'round' | 'pine' | 'palm' | 'cactus' | 'mushroom' | 'crystal' | 'dead';
  treeColor: string;
  /** The one great feature at its heart. */
  wonder?: 'volcano' | 'crater';
  peak: 'hill' | 'mountain' | 'snow' | 'mesa' | 'dune' | 'spire';
}

/** A region's heart, as fractions of the image from its top left. */
export interface Site extends Biome {
  regionId: string;
  u: number;
  v: number;
}

export interface World {
  id: string;
  name: string;
  description: string;
  pixels: number;
  bounds: MapBounds;
  /** How far land reaches from a site, as a fraction of the image. */
  reach: number;
  /** Where the sea bites into that land: `u`, `v` and a radius. */
  bays: [number, number, number][];
  colors: Record<'deep' | 'shallow' | 'beach' | 'ink' | 'road', string>;
  /** Markers per region, relative to the main world. */
  density: number;
  sites: Site[];
}

type SiteRow = [
  string,
  number,
  number,
  string,
  number,
  number,
  number,
  Biome['tree'],
  string,
  Biome['peak'],
  Biome['wonder']?,
];

function sites(rows: SiteRow[]): Site[] {
  return rows.map(([regionId, u, v, ground, relief, woods, lakes, tree, treeColor, peak, wonder]) => {
    return { regionId, u, v, ground, relief, woods, lakes, tree, treeColor, peak, wonder };
  });
}

export const WORLDS: World[] = [
  {
    id: 'verrow',
    name: 'Verrow',
    description: 'The main world: twelve regions, from the southern downs to the frozen north.',
    pixels: 4096,
    // y grows northwards.
    bounds: { left: -4000, right: 4000, top: 4000, bottom: -4000 },
    reach: 0.125,
    bays: [
      [0.35, 0.89, 0.1],
      [0.1, 0.62, 0.1],
      [0.82, 0.72, 0.09],
      [0.57, 0.16, 0.1],
      [0.24, 0.27, 0.07],
      [0.88, 0.3, 0.08],
    ],
    colors: { deep: '#27598a', shallow: '#6cc0d0', beach: '#f0e2b0', ink: '#35405a', road: '#f7ebc4' },
    density: 1,
    sites: sites([
      ['clover-downs', 0.47, 0.75, '#a9d178', 0.2, 0.14, 0, 'round', '#5ba04e', 'hill'],
      ['whisperwood', 0.29, 0.62, '#74b06a', 0.25, 0.6, 0, 'round', '#35804e', 'hill'],
      ['saltwind-coast', 0.21, 0.79, '#c4d69a', 0.15, 0.12, 0.4, 'palm', '#4fa068', 'hill'],
      ['blossom-vale', 0.66, 0.81, '#c2d88e', 0.2, 0.36, 0, 'round', '#ee9dbb', 'hill'],
      ['ironroot-hills', 0.5, 0.57, '#aeb279', 0.6, 0.2, 0, 'pine', '#55834f', 'mountain'],
      ['mirror-lakes', 0.39, 0.4, '#8fc89a', 0.2, 0.26, 1, 'pine', '#3b8a6e', 'hill'],
      ['amber-steppe', 0.7, 0.59, '#dfca72', 0.15, 0.06, 0, 'round', '#a9a545', 'hill'],
      ['murkfen', 0.2, 0.43, '#7f9672', 0.08, 0.3, 0.85, 'dead', '#48594c', 'hill'],
      ['sunscar-dunes', 0.8, 0.46, '#f0cf94', 0.3, 0.05, 0, 'cactus', '#6ba05a', 'dune'],
      ['thunder-mesa', 0.61, 0.37, '#d6976b', 0.65, 0.06, 0, 'cactus', '#6f8f57', 'mesa'],
      ['cinder-peaks', 0.73, 0.22, '#94787a', 1, 0.1, 0, 'dead', '#4a3a44', 'mountain', 'volcano'],
      ['jotunn-reach', 0.39, 0.2, '#e4eef4', 0.95, 0.24, 0, 'pine', '#5c8f92', 'snow'],
    ]),
  },
  {
    id: 'duskmere',
    name: 'Duskmere',
    description: 'The second world: a ring of islands in a sea where it is always evening.',
    pixels: 3072,
    // y grows southwards.
    bounds: { left: -1800, right: 3000, top: -2400, bottom: 2400 },
    reach: 0.15,
    bays: [
      [0.33, 0.31, 0.07],
      [0.65, 0.29, 0.07],
      [0.25, 0.59, 0.07],
      [0.74, 0.55, 0.07],
    ],
    colors: { deep: '#1d1b4b', shallow: '#5560b4', beach: '#cfc6ea', ink: '#1f1a45', road: '#e6dcff' },
    density: 0.55,
    sites: sites([
      ['pale-shore', 0.3, 0.76, '#aaa9d4', 0.2, 0.14, 0.4, 'dead', '#eeeaff', 'dune'],
      ['glowcap-hollow', 0.22, 0.42, '#4c8a96', 0.3, 0.42, 0.3, 'mushroom', '#6fe6d2', 'hill'],
      ['nightbloom-wilds', 0.68, 0.72, '#7861a8', 0.3, 0.5, 0, 'round', '#b565b8', 'hill'],
      ['shardspire', 0.48, 0.24, '#8698d0', 0.9, 0.16, 0, 'crystal', '#f3b6e6', 'spire'],
      ['starfall-crater', 0.78, 0.38, '#8a6c8e', 0.75, 0.08, 0, 'crystal', '#ffd27a', 'mountain', 'crater'],
    ]),
  },
];
