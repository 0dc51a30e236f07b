import { flat, oval, pair, place, puff, stroke } from '../paths';
import { darker } from '../svg';
import { fromMotifs, MOTIFS, SPRAYS } from './motifs';
import type { Part, Pen } from './pen';

// Tails and wings grow up and to the right from their origin.

const BRUSH = 'M-6 8C40 20 74-14 62-56C58-72 48-84 36-94C36-70 16-60 12-40C9-26 8-16-8-12Z';
const brush: Part = (pen) =>
  pen.shape(BRUSH, pen.coat, flat('M10-46L28-54L32-40L46-52L54-38L76-52V-100H10Z', pen.accent));
const blazing: Part = (pen) =>
  place({ x: 40, y: -52, turn: -4, size: 1.2 }, MOTIFS.flame(pen)) +
  pen.shape('M-6 8C36 18 70-14 62-58L50-46L42-60L32-46L18-56C8-36 10-18-8-12Z', pen.coat);

const TAILS: Record<string, Part> = {
  ...fromMotifs(
    (motif, pen) =>
      pen.tube('M-4 0C24 6 38-10 38-30', pen.coat, 9) +
      place({ x: 38, y: -26, turn: 8, size: 1 + pen.look.stage * 0.12 }, motif),
  ),
  brush,
  blazing,
  triple: (pen) => [-42, 32, -6].map((turn) => place({ turn, size: 0.95 }, blazing(pen))).join(''),
  ringed: (pen) =>
    pen.shape(BRUSH, pen.coat, stroke('M14-14L44 14M8-38L72-22M16-62L72-56M24-86L60-86', darker(pen.coat, 0.65), 11)),
  puff: (pen) => pen.shape(puff(12, -8, 15, 15, 7), pen.belly),
  scut: (pen) => place({ turn: 48, size: 0.8 }, MOTIFS.leaf(pen)),
  paddle: (pen) =>
    pen.shape('M-6 12C46 26 82-16 66-72C44-50 14-52-8-16Z', pen.accent) +
    pen.shape('M-8 8C30 12 54-14 58-48C38-26 16-22-8-16', pen.coat),
  dragon: (pen) =>
    place({ x: 60, y: -44, turn: 10 }, MOTIFS.flame(pen)) +
    pen.shape('M-8 14C40 22 68-8 62-50C46-22 24-14-8-22Z', pen.coat),
  flowing: (pen) =>
    pen.shape(
      'M-4-4C10-44 62-38 56 6C54 28 62 38 72 44C40 58 22 34 24 12Q22-4-2 8Z',
      pen.accent,
      stroke('M14-14C44-26 34 20 52 40', pen.glow, 5),
    ),
  train: (pen) => [112, 86, 58].map((turn) => place({ turn, size: 1.9 }, MOTIFS.plume(pen))).join(''),
};

const WINGS: Record<string, Part> = {
  feather: (pen) =>
    pen.shape(
      'M0 0C4-44 50-76 104-86C104-66 96-56 86-50L102-48C96-32 84-26 74-24L86-16C76-4 64-2 54-2L60 8C40 22 14 24 0 20Z',
      pen.accent,
      flat('M-4 26V-60L76-90Q74-60 56-50Q60-30 40-22Q40-2 22 2Q18 20-4 26Z', pen.coat),
      stroke('M86-50L66-42M74-24L54-21M54-2L38-4', darker(pen.accent, 0.4), 3),
    ),
  bat: (pen) =>
    pen.shape(
      'M0 0C10-36 30-62 54-74C84-62 106-30 108 2Q90-14 76 10Q58-6 44 22Q22 6 0 24Z',
      pen.accent,
      stroke('M54-72Q74-36 76 10M54-72Q48-26 44 22', darker(pen.accent, 0.4), 3.5),
    ) + pen.tube('M0 0C10-36 30-62 54-74C84-62 106-30 108 2', pen.coat, 5),
  moth: (pen) =>
    pen.shape(
      'M0 6C40 0 84 20 76 52C72 68 62 70 64 92C30 80 6 50 0 6Z',
      pen.accent,
      flat(oval(48, 44, 12), pen.belly),
    ) +
    pen.shape(
      'M0 4C14-50 64-84 108-76C118-30 84 20 0 16Z',
      pen.accent,
      stroke('M108-76C118-30 84 20 0 16', pen.belly, 16),
    ) +
    pen.chip(oval(68, -36, 17), pen.belly, flat(oval(68, -36, 9), pen.shadow)),
  clear: (pen) =>
    pen.shape('M0 6C30 0 66 6 66 26C50 44 16 30 0 6Z', '#d9f3ff') +
    pen.shape('M0 0C14-40 56-66 80-50C86-18 40 6 0 6Z', '#eefaff', stroke('M6 0Q36-18 64-44', '#9fd0ee', 3)),
};

/** Body markings, around the middle of the back. */
const COATS: Record<string, Part> = {
  spots: (pen) =>
    flat(oval(-16, -12, 6) + oval(6, -16, 5) + oval(24, -6, 6.5) + oval(2, 2, 4) + oval(42, -12, 4), pen.belly),
  stripes: (pen) => flat('M-22-50H-4L-12 6ZM4-50H22L14 10ZM30-50H50L38 6Z', darker(pen.coat, 0.55)),
  patches: (pen) => flat(oval(-8, -30, 24, 26) + oval(42, 6, 18, 22), pen.accent),
  seams: (pen) => stroke('M-30-36L-18-12L-28 6M-18-12L4-6L12 16M4-6L20-30M28 0L46-8', pen.accent, 4.5),
  scales: (pen) => stroke('M-4-24q12 8 0 18q12 8 0 18M16-16q12 8 0 18q12 8 0 18M36-20q12 8 0 18', pen.glow, 3),
};

/** What grows on a back or a shell, standing on its origin. */
const BACKS: Record<string, Part> = {
  ...SPRAYS,
  tree: (pen) =>
    pen.shape('M-16 8Q-6-14-10-44H12Q8-14 20 8Z', '#a9784a') +
    pen.shape(puff(0, -62, 52, 28, 10), pen.accent, flat(puff(-12, -74, 28, 12, 7), pen.glow, 0.5)) +
    flat(oval(-26, -54, 5) + oval(8, -68, 5) + oval(30, -52, 5), '#ff8f7a'),
  coral: (pen) => pen.tube('M0 6V-22L-16-40M0-16L20-30V-48M20-30L36-34M-8-30L-28-26', pen.accent, 9),
  fin: (pen) =>
    pen.shape(
      'M-28 10C-22-24 8-44 40-42Q26-26 36-16Q28-4 38 18Z',
      pen.accent,
      stroke('M-8 4Q0-20 22-34M10 8Q14-6 26-16', pen.glow, 3),
    ),
  wool: (pen) => pen.shape(puff(0, 24, 58, 34, 12), pen.belly),
  sun: (pen) =>
    pair(...[20, 60, 100].map((turn) => place({ turn }, place({ y: -58, size: 0.6 }, MOTIFS.flame(pen))))) +
    pen.shape(oval(0, 0, 62), pen.glow),
};

export const tail = (pen: Pen): string => pen.part('tail', TAILS);
export const wing = (pen: Pen): string => pen.part('wings', WINGS);
export const coatMarks = (pen: Pen): string => pen.part('coat', COATS);
export const back = (pen: Pen): string => pen.part('back', BACKS);

/** A foot seen from the front. */
export function paw(pen: Pen, x: number, y: number, size = 1, color = pen.coat): string {
  return place({ x, y, size }, pen.shape('M-17 8C-20-14 20-14 17 8Q0 13-17 8Z', color), pen.line('M-5 3V9M6 3V9', 2.8));
}
