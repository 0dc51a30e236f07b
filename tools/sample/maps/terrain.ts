import { clamp } from 'es-toolkit/math';
import { createNoise2D } from 'simplex-noise';
import { nth, type Random } from '../random';
import type { World } from './worlds';

/** Cells along each side of a world. */
export const GRID = 512;

/** Fractions of the image from its top left. */
export interface Point {
  u: number;
  v: number;
}

/** Fields of GRID × GRID cells, row by row. */
export interface Terrain {
  world: World;
  /** Land is above 0. */
  shore: Float32Array;
  /** Height of the hills on that land. */
  relief: Float32Array;
  /** Smooth noise; trees stand where it is highest. */
  growth: Float32Array;
  /** Index into the world's sites. */
  site: Uint8Array;
}

export function pointOf(cell: number): Point {
  return { u: ((cell % GRID) + 0.5) / GRID, v: (Math.floor(cell / GRID) + 0.5) / GRID };
}

export function cellAt({ u, v }: Point): number {
  return clamp(Math.floor(v * GRID), 0, GRID - 1) * GRID + clamp(Math.floor(u * GRID), 0, GRID - 1);
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.u - b.u) ** 2 + (a.v - b.v) ** 2);
}

/** Land grows outwards from each region's site, so every region exists whatever the seed. */
export function raiseTerrain(world: World, random: Random): Terrain {
  const noise = createNoise2D(random.next);
  const layered = (u: number, v: number, frequency: number, octaves: number): number => {
    let sum = 0;
    for (let scale = 1; scale < 2 ** octaves; scale *= 2) {
      sum += noise(u * frequency * scale + scale * 7, v * frequency * scale + frequency) / scale;
    }
    return sum / 2;
  };
  const field = (): Float32Array => new Float32Array(GRID * GRID);
  const terrain = { world, shore: field(), relief: field(), growth: field(), site: new Uint8Array(GRID * GRID) };

  for (let cell = 0; cell < GRID * GRID; cell++) {
    const { u, v } = pointOf(cell);
    const warped = { u: u + layered(u, v, 5, 3) * 0.04, v: v + layered(v + 3, u, 5, 3) * 0.04 };
    let nearest = Infinity;
    let weights = 0;
    let rugged = 0;
    let wet = 0;
    for (let index = 0; index < world.sites.length; index++) {
      const site = nth(world.sites, index);
      const away = distance(warped, site);
      const weight = 1 / (away * away * away * away + 1e-6);
      weights += weight;
      rugged += site.relief * weight;
      wet += site.lakes * weight;
      if (away < nearest) [nearest, terrain.site[cell]] = [away, index];
    }
    const nearEdge = Math.max(0, 0.05 - Math.min(u, v, 1 - u, 1 - v)) * 16;
    let land = 1.1 - nearest / world.reach - nearEdge;
    for (const [bayU, bayV, radius] of world.bays)
      land = Math.min(land, distance(warped, { u: bayU, v: bayV }) / radius - 0.6);
    land += layered(u, v, 9, 5) * 0.4;
    const lakeShore = wet / weights > 0.15 && land > 0 ? layered(u, v, 13, 3) + 0.78 - (wet / weights) * 0.6 : 1;
    const shore = Math.min(land, lakeShore);
    terrain.shore[cell] = shore;
    if (shore <= 0) continue;
    const ridge = 1 - Math.abs(layered(u, v, 11, 4)) * 2;
    terrain.relief[cell] = (rugged / weights) * Math.min(1, shore * 3) * (ridge * 0.6 + layered(u, v, 7, 1) + 0.5);
    terrain.growth[cell] = layered(u, v, 21, 2);
  }
  return terrain;
}
