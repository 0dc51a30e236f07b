import type { Biome } from '../maps/worlds';
import { flat, oval, puff, stroke } from './paths';
import { darker, lighter } from './svg';

// Map symbols, in image pixels, each standing on its origin and lit from the left.

const TRUNK = '#6f5138';
const SHADOW = flat(oval(3, 0, 11, 3.5), '#1c2440', 0.18);

function outlined(path: string, color: string, width = 1.6): string {
  return `<path d="${path}" fill="${color}" stroke="${darker(color, 0.5)}" stroke-width="${width}"/>`;
}

export const TREES: Record<Biome['tree'], (color: string) => string> = {
  round: (color) =>
    SHADOW +
    stroke('M0 0V-8', TRUNK, 3) +
    outlined(puff(0, -16, 10, 9, 6), color) +
    flat(oval(-3, -19, 6, 4.5), lighter(color, 0.3)),
  pine: (color) =>
    SHADOW +
    stroke('M0 0V-6', TRUNK, 3) +
    outlined('M0-32L8-17H5L11-5H-11L-5-17H-8Z', color) +
    flat('M0-30V-6H-9L-3-18H-6Z', lighter(color, 0.25)),
  palm: (color) =>
    SHADOW +
    stroke('M0 0Q4-10 1-20', TRUNK, 3) +
    outlined('M1-20Q-8-22-14-12Q-14-26-2-24Q-8-30-3-33Q3-30 3-24Q16-28 16-14Q10-22 1-20Z', color),
  cactus: (color) =>
    SHADOW +
    [darker(color, 0.45), color]
      .map((paint, layer) => stroke('M0-2V-22M0-8H-7V-15M0-11H7V-18', paint, 6.5 - layer * 3))
      .join(''),
  dead: (color) => SHADOW + stroke('M0 0V-14L-7-24M0-12L8-20V-26M-4-20L-1-28M0-7L-8-12', color, 2.6),
  mushroom: (color) =>
    SHADOW +
    outlined('M-3 0L-2-14H2L3 0Z', '#dff2f0') +
    outlined('M-13-13C-12-30 12-30 13-13Q0-9-13-13Z', color) +
    flat(oval(-4, -19, 2.5) + oval(5, -17, 1.8), '#ffffff', 0.85),
  crystal: (color) =>
    SHADOW +
    outlined('M2 0L7-15L13-17L12-9L6 0Z', darker(color, 0.15)) +
    outlined('M-4 0L-7-18L-1-28L5-18L3 0Z', color) +
    flat('M-3-1L-6-18L-1-26V-1Z', '#ffffff', 0.5),
};

function mountain(color: string, summit = ''): string {
  return (
    flat('M-46 0L-24-34L-17-30L0-62L16-36L23-40L48 0Q0 10-46 0Z', lighter(color, 0.16)) +
    flat('M0-62L16-36L23-40L48 0Q24 5 4 5L10-14L-2-30L4-42Z', darker(color, 0.3)) +
    summit +
    stroke('M-46 0L-24-34L-17-30L0-62L16-36L23-40L48 0', darker(color, 0.6), 2.4)
  );
}

export const PEAKS: Record<Biome['peak'], (ground: string) => string> = {
  hill: (ground) =>
    flat('M-36 0Q-4-44 36 0Q0 6-36 0Z', lighter(ground, 0.14)) +
    flat('M0-22Q18-20 36 0Q24 3 12 3Q14-12 0-22Z', darker(ground, 0.15)) +
    stroke('M-36 0Q-4-44 36 0', darker(ground, 0.4), 2),
  dune: (ground) =>
    flat('M-2-20Q22-16 42 2Q20 6 0 2Q10-8-2-20Z', darker(ground, 0.16)) +
    stroke('M-42 2Q-20-4-2-20Q22-16 42 2', darker(ground, 0.34), 2),
  mountain: (ground) => mountain(darker(ground, 0.08)),
  snow: () => mountain('#9fb2cc', flat('M0-62L14-39L7-34L2-40L-5-30L-9-37L-15-34Z', '#ffffff')),
  mesa: (ground) =>
    flat('M-42 0L-30-14L-26-38H24L29-14L44 0Q0 8-42 0Z', darker(ground, 0.1)) +
    flat('M8-38H24L29-14L44 0Q28 4 14 4Z', darker(ground, 0.32)) +
    stroke('M-27-24H26M-29-14H28', lighter(ground, 0.2), 2) +
    stroke('M-42 0L-30-14L-26-38H24L29-14L44 0', darker(ground, 0.55), 2.2) +
    outlined(oval(-1, -38, 25, 5), lighter(ground, 0.25), 2),
  spire: (ground) =>
    outlined('M-34 0L-30-34L-20-44L-8 2Z', lighter(ground, 0.3), 2) +
    outlined('M8 2L22-50L32-38L32 0Z', ground, 2) +
    outlined('M-14 4L-14-52L0-76L14-52L14 4Z', lighter(ground, 0.5), 2) +
    flat('M0-74L13-52V3H1Z', darker(ground, 0.1)),
};

/** Drawn about 100 wide, around their origin. */
export const WONDERS: Record<NonNullable<Biome['wonder']>, (ground: string) => string> = {
  volcano: (ground) =>
    flat(puff(8, -38, 12, 6, 7), '#d9d0d6', 0.8) +
    outlined('M-50 26Q-22 4-12-24H12Q22 4 50 26Q0 38-50 26Z', darker(ground, 0.12), 0.9) +
    flat('M5-24H12Q22 4 50 26Q32 30 14 31Q16 0 5-24Z', darker(ground, 0.42)) +
    stroke('M-7-22Q-10-6-18 2T-24 18M2-22Q4-8 0 2T4 22M8-22Q12-10 18-4', '#f5834a', 2.6) +
    outlined(oval(0, -24, 12, 3.6), '#ffc24d', 0.9),
  crater: (ground) =>
    outlined(puff(0, 0, 44, 33, 17), lighter(ground, 0.2), 0.9) +
    outlined(oval(0, -1, 36, 26), darker(ground, 0.5), 0.9) +
    flat(oval(0, 4, 30, 20), darker(ground, 0.28)) +
    flat(oval(0, 3, 17, 12), '#ffd27a', 0.35) +
    outlined('M0-16Q2-2 13 0Q2 3 0 13Q-2 3-13 0Q-2-2 0-16Z', '#ffe9a8', 0.6),
};

export function house(roof: string): string {
  return (
    SHADOW +
    outlined('M-11 0V-13H11V0Z', '#fbf0d9') +
    outlined('M-14-12L-8-23H8L14-12Z', roof) +
    flat('M-2 0V-8H3V0Z', TRUNK)
  );
}

export const TOWER =
  SHADOW +
  outlined('M-9 0L-7-34H-10V-43H-5V-39H-2V-43H2V-39H5V-43H10V-34H7L9 0Z', '#ddd6cc', 2) +
  flat('M-3 0V-9Q0-14 3-9V0ZM-1.5-22V-29H1.5V-22Z', '#4a4560');

export const tuft = (ground: string): string => stroke('M-4 0L-6-5M0 0V-7M4 0L6-5', darker(ground, 0.2), 1.6);

export const wave = (color: string): string => stroke('M-18 0q6 7 12 0q6 7 12 0q6 7 12 0', color, 2.4);

export function compassRose(color: string): string {
  const points = flat('M0-130L18-18L130 0L18 18L0 130L-18 18L-130 0L-18-18Z', color, 0.45);
  const lit = flat('M0-130L18-18L0 0ZM130 0L18 18L0 0ZM0 130L-18 18L0 0ZM-130 0L-18-18L0 0Z', color);
  return stroke(oval(0, 0, 84), color, 3) + stroke(oval(0, 0, 72), color, 1.5) + points + lit;
}
