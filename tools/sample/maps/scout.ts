import { nth, type Random } from '../random';
import { type Habitat, type Place, type Province, TOWN_RADIUS } from './geography';
import { cellAt, distance, GRID, type Point, pointOf, type Terrain } from './terrain';

/** Picks spots in a province. */
export interface Scout {
  /** Bunched, as ore and herds are. */
  patches: (habitat: Habitat, count: number) => Point[];
  wild: () => Point;
  inTown: (town: Place) => Point;
}

export function scout({ habitats, towns }: Province, terrain: Terrain, random: Random): Scout {
  const within = (cell: number): Point => {
    const { u, v } = pointOf(cell);
    return { u: u + random.between(-0.45, 0.45) / GRID, v: v + random.between(-0.45, 0.45) / GRID };
  };
  const anywhere = (habitat: Habitat): Point => {
    const spot = within(random.pick(habitats[habitat]));
    return towns.some((town) => distance(town, spot) < TOWN_RADIUS * 1.3) ? anywhere(habitat) : spot;
  };
  const patches = (habitat: Habitat, count: number): Point[] => {
    const hearts = Array.from({ length: Math.ceil(count / 7) }, () => anywhere(habitat));
    return Array.from({ length: count }, (_, index) => {
      const heart = nth(hearts, index);
      const tries = Array.from({ length: 14 }, () => anywhere(habitat));
      return tries.reduce((best, spot) => (distance(spot, heart) < distance(best, heart) ? spot : best));
    });
  };
  const inTown = (town: Place): Point => {
    const spot = { u: town.u + random.between(-1, 1) * TOWN_RADIUS, v: town.v + random.between(-1, 1) * TOWN_RADIUS };
    return distance(spot, town) < TOWN_RADIUS && (terrain.shore[cellAt(spot)] ?? 0) > 0.02 ? spot : inTown(town);
  };
  const wild = (): Point => anywhere(random.pick(['hills', 'woods', 'meadow', 'meadow'] as const));
  return { patches, wild, inTown };
}
