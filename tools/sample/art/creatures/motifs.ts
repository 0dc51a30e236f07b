import { mapValues } from 'es-toolkit/object';
import { flat, oval, pair, place, puff, stroke, symmetric } from '../paths';
import { darker } from '../svg';
import type { Part } from './pen';

/** Small emblems, each about 50 tall and standing on its origin. Crests, manes and tails are built from them. */
export const MOTIFS = {
  flame: (pen) =>
    pen.chip(
      'M0 4C-22 2-22-20-13-32Q-11-24-6-23C-10-38-2-48 8-56C6-40 22-32 19-14C18-3 10 4 0 4Z',
      pen.accent,
      flat('M0 1C-11 0-10-12-3-16Q1-22 2-30C12-20 13 0 0 1Z', pen.glow),
    ),
  leaf: (pen) =>
    pen.chip(
      'M0 2C-22-10-19-36 2-52C20-34 21-10 0 2Z',
      pen.accent,
      flat('M0 2C-22-10-19-36 2-52Q-2-24 0 2Z', pen.glow, 0.4),
    ) + stroke('M0-2Q-1-18 1-34', darker(pen.accent, 0.45), 2.5),
  bolt: (pen) => pen.chip('M-3 4L0-17L-16-19L8-58L6-33L21-30Z', pen.accent, flat('M0-17L-16-19L8-58L-2-26Z', pen.glow)),
  crystal: (pen) => pen.chip('M-8 3L-14-32L0-54L14-32L8 3Z', pen.accent, flat('M-8 3L-14-32L0-54L1-30L0 3Z', pen.glow)),
  drop: (pen) =>
    pen.chip('M0 3C-22 3-21-22 0-48C21-22 22 3 0 3Z', pen.accent, stroke('M-8-11Q-9-18-5-25', '#ffffff', 3.5)),
  plume: (pen) =>
    pen.chip(
      'M-4 4C-18-16-12-44 14-56C10-40 20-18 5 4Z',
      pen.accent,
      flat('M-9-30C-6-42 2-50 14-56Q11-44 13-30Q2-38-9-30Z', pen.glow),
    ),
  rock: (pen) =>
    pen.chip('M-17 4L-15-20L-2-38L13-26L18 4Z', pen.accent, flat('M-17 4L-15-20L-2-38L-1-16L-6 4Z', pen.glow, 0.6)),
  cloud: (pen) => pen.chip(puff(0, -16, 19, 14, 6), pen.belly),
  star: (pen) => pen.chip(symmetric('M0 -48Q4 -28 21 -23Q4 -18 0 2'), pen.accent, flat(oval(0, -23, 4.5), '#ffffff')),
  moon: (pen) => pen.chip('M4-44C-26-44-28 2 2 2Q16 2 22-11C2-4-10-28 4-44Z', pen.accent),
  flower: (pen) => pen.chip(puff(0, -17, 13, 13, 5), '#ffa3c4') + pen.chip(oval(0, -17, 6), '#ffe071'),
} satisfies Record<string, Part>;

/** Makes a part from each motif. */
export function fromMotifs(arrange: (motif: string, pen: Parameters<Part>[0]) => string): Record<string, Part> {
  return mapValues(
    MOTIFS,
    (motif): Part =>
      (pen) =>
        arrange(motif(pen), pen),
  );
}

/** One motif on a hatchling, and a spray of three once it has grown. */
export const SPRAYS = fromMotifs((motif, { look: { stage } }) =>
  stage === 0
    ? place({ turn: 8, size: 0.85 }, motif)
    : pair(place({ x: 13, y: 5, turn: 36, size: 0.6 + stage * 0.1 }, motif)) +
      place({ size: 0.8 + stage * 0.15 }, motif),
);
