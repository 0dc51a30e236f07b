import { maxBy, minBy } from 'es-toolkit/array';
import { type Region, REGIONS } from '../lore/regions';
import { nth, type Random } from '../random';
import { routeFinder } from './routes';
import { cellAt, distance, GRID, type Point, pointOf, raiseTerrain, type Terrain } from './terrain';
import type { Site, World } from './worlds';

export type Habitat = 'hills' | 'woods' | 'meadow';

export interface Place extends Point {
  name: string;
}

export interface Province {
  region: Region;
  site: Site;
  /** The cells of each habitat. None is empty, and none touches water. */
  habitats: Record<Habitat, number[]>;
  towns: Place[];
  landmarks: Place[];
}

export interface Geography {
  terrain: Terrain;
  provinces: Province[];
  rivers: Point[][];
  roads: Point[][];
}

/** Keeps markers and trees off the beach. */
const INLAND = 0.05;
const HILL_SHARE = 0.24;
export const TOWN_RADIUS = 0.013;

/** A region's wonder stands just north of its label. */
export function wonderOf({ u, v }: Site): Point {
  return { u, v: v - 0.04 };
}

function splitHabitats(terrain: Terrain, cells: number[], site: Site): Province['habitats'] {
  const takeTop = (from: number[], field: Float32Array, share: number): [top: number[], rest: number[]] => {
    const values = Float32Array.from(from, (cell) => field[cell] ?? 0).sort();
    const cut = values[Math.floor(values.length * (1 - share))] ?? 0;
    return [from.filter((cell) => (field[cell] ?? 0) >= cut), from.filter((cell) => (field[cell] ?? 0) < cut)];
  };
  const [hills, lowland] = takeTop(cells, terrain.relief, HILL_SHARE * (0.5 + site.relief));
  const [woods, meadow] = takeTop(lowland, terrain.growth, site.woods);
  return { hills, woods, meadow };
}

/** Puts each place on open ground, away from the others and from the region's label at its site. */
function settle(terrain: Terrain, site: Site, meadow: number[], names: string[], random: Random): Place[] {
  const dryness = (cell: number): number => Math.min(terrain.shore[cell] ?? 0, 0.2) * 0.4;
  const taken: Point[] = site.wonder ? [site, wonderOf(site)] : [site];
  return names.map((name) => {
    const candidates = Array.from({ length: 60 }, () => random.pick(meadow));
    const room = (cell: number): number => Math.min(0.06, ...taken.map((other) => distance(other, pointOf(cell))));
    const best = maxBy(candidates, (cell) => room(cell) + dryness(cell) - distance(site, pointOf(cell)) * 0.2);
    const place = { name, ...pointOf(best ?? nth(meadow, 0)) };
    taken.push(place);
    return place;
  });
}

/** Joins each town to the nearest one already joined, which makes a tree, then adds a few loops. */
function townPairs(towns: Place[]): [Place, Place][] {
  const joined = towns.slice(0, 1);
  const pairs: [Place, Place][] = [];
  while (joined.length < towns.length) {
    const options = towns
      .filter((town) => !joined.includes(town))
      .flatMap((town) => joined.map((other): [Place, Place] => [other, town]));
    const pair = minBy(options, ([a, b]) => distance(a, b)) ?? nth(options, 0);
    pairs.push(pair);
    joined.push(pair[1]);
  }
  for (const end of towns.filter((town) => pairs.filter((pair) => pair.includes(town)).length === 1)) {
    const strangers = towns.filter(
      (town) => town !== end && !pairs.some((pair) => pair.includes(end) && pair.includes(town)),
    );
    const nearest = minBy(strangers, (town) => distance(town, end));
    if (nearest && distance(nearest, end) < 0.2) pairs.push([end, nearest]);
  }
  return pairs;
}

/** The cells within `radius` cells of any of the points. */
export function cellsNear(points: Point[], radius: number): Set<number> {
  const cells = new Set<number>();
  for (const centre of points.map(cellAt)) {
    for (let down = -radius; down <= radius; down++) {
      for (let across = -radius; across <= radius; across++) {
        if (down * down + across * across <= radius * radius + 1) cells.add(centre + down * GRID + across);
      }
    }
  }
  return cells;
}

export function surveyWorld(world: World, random: Random): Geography {
  const terrain = raiseTerrain(world, random);
  const findRoute = routeFinder(terrain, random);
  const land = world.sites.map((): number[] => []);
  const coast: number[] = [];
  terrain.shore.forEach((shore, cell) => {
    if (shore > INLAND) land[terrain.site[cell] ?? 0]?.push(cell);
    else if (shore < -0.03 && shore > -0.05) coast.push(cell);
  });

  const rivers = world.sites.flatMap((site, index) => {
    if (site.peak === 'dune') return [];
    const springs = Array.from({ length: 12 }, () => random.pick(nth(land, index)));
    const spring = pointOf(maxBy(springs, (cell) => terrain.shore[cell] ?? 0) ?? 0);
    const mouths = Array.from({ length: 40 }, () => pointOf(random.pick(coast)));
    const course = findRoute(spring, minBy(mouths, (mouth) => distance(mouth, spring)) ?? spring);
    const end = course.findIndex((point) => (terrain.shore[cellAt(point)] ?? 0) < -0.01);
    return [end < 0 ? course : course.slice(0, end + 1)];
  });
  const wonders = world.sites.filter(({ wonder }) => wonder).map(wonderOf);
  const barren = new Set([...cellsNear(rivers.flat(), 3), ...cellsNear(wonders, 15)]);

  const provinces = world.sites.flatMap((site, index) =>
    REGIONS.filter(({ id }) => id === site.regionId).map((region): Province => {
      const habitats = splitHabitats(
        terrain,
        nth(land, index).filter((cell) => !barren.has(cell)),
        site,
      );
      const places = settle(terrain, site, habitats.meadow, [...region.towns, ...region.landmarks], random);
      return {
        region,
        site,
        habitats,
        towns: places.slice(0, region.towns.length),
        landmarks: places.slice(region.towns.length),
      };
    }),
  );
  const roads = townPairs(provinces.flatMap(({ towns }) => towns)).map(([from, to]) => findRoute(from, to));
  return { terrain, provinces, rivers, roads };
}
