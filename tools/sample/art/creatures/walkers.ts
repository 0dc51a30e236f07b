import { flat, flipped, oval, pair, place, puff, stroke, symmetric } from '../paths';
import { darker } from '../svg';
import { crest, face, faceMarks, head, headgear, SHEEN } from './head';
import { back, coatMarks, paw, tail, wing } from './limbs';
import type { Pen } from './pen';

// Body plans with legs. Each returns its layers from back to front, and stands on about y = 100.

export type Plan = (pen: Pen) => string[];

const HORN = '#ffb43c';

/** Heads shrink against the body as a creature grows up. */
const headSize = ({ look }: Pen): number => 1 - Math.min(look.stage, 2) * 0.08;

const birdFeet = (pen: Pen, y: number): string =>
  pair(pen.tube(`M18 ${y - 14}V${y}M7 ${y + 5}L18 ${y}L30 ${y + 5}`, HORN, 5));

function quadruped(pen: Pen, foot: string, stretch: number): string[] {
  const sock = flat(`M-30 ${46 + stretch}H40V100H-30Z`, foot);
  const fore = `M-14-4C-15 20-8 34-9 ${46 + stretch}c-8 4-9 15 1 15h12c7 0 6-8 6-15C10 34 17 16 15-2`;
  const hind = `M-22-12C-26 10-8 22 1 32L0 ${46 + stretch}c-8 4-9 15 1 15h12c7 0 6-8 6-15L23 26C27 10 26-8 19-22`;
  const body = 'M-60 6C-62-30-16-26-2 2C22 8 50-2 68 12C84 28 78 60 56 62C30 62 4 70-24 68C-52 66-60 40-60 6Z';
  return [
    place({ x: 68, y: 20 }, tail(pen)),
    place({ x: 4, y: 6, turn: -8, size: 0.95 }, wing(pen)),
    place({ x: -46, y: 42, turn: 8 }, pen.shape(fore, pen.shadow, sock)),
    place({ x: 30, y: 42, turn: 4 }, pen.shape(hind, pen.shadow, sock)),
    pen.shape(body, pen.coat, flat(oval(-46, 30, 24, 36), pen.belly), place({ x: 24, y: 28 }, coatMarks(pen))),
    place({ x: -14, y: 48 }, pen.shape(fore, pen.coat, sock)),
    place({ x: 56, y: 48 }, pen.shape(hind, pen.coat, sock)),
    place({ x: 26, y: 6, turn: 6 }, back(pen)),
    place({ x: -36, y: -30, turn: -5, size: headSize(pen) - 0.04 }, head(pen, 'tufted', 'snout')),
  ];
}

export const WALKERS: Record<string, Plan> = {
  cub: (pen) => [
    place({ x: 36, y: 84, size: 0.85 }, tail(pen)),
    pair(pen.shape(oval(35, 80, 17, 19), pen.coat), paw(pen, 44, 93, 0.8)),
    pen.shape(symmetric('M0 10C26 10 38 44 38 70C38 94 22 98 0 98'), pen.coat, flat(oval(0, 52, 20, 30), pen.belly)),
    pair(pen.shape('M5 66L5 90C2 104 30 104 27 90L29 60', pen.coat, flat('M0 88H34V110H0Z', pen.belly))),
    place({ y: -4, turn: -7 }, head(pen, 'round', 'cat')),
  ],
  prowler: (pen) => quadruped(pen, pen.belly, 0),
  hoofed: (pen) => quadruped(pen, darker(pen.coat, 0.6), pen.look.stage === 0 ? -14 : 10),
  lamb: (pen) => [
    pair(pen.shape('M12 70H32V98Q22 104 12 98Z', pen.shadow)),
    pen.shape(puff(0, 28, 68, 56, 12), pen.belly),
    place({ y: 22, turn: 6, size: 0.8 }, head(pen, 'round', 'cat')),
  ],
  upright: (pen) => [
    place({ x: 34, y: 78 }, tail(pen)),
    pair(place({ x: 24, y: 24, size: 0.4 + pen.look.stage * 0.34 }, wing(pen))),
    pair(pen.shape(oval(30, 76, 20, 22), pen.coat), paw(pen, 34, 96, 1.1)),
    pen.shape(symmetric('M0 -4C28 -4 44 34 44 60C44 86 24 94 0 94'), pen.coat, flat(oval(0, 60, 27, 34), pen.belly)),
    pen.shape('M26 22C40 22 50 12 56 2C66-10 80 2 74 14C68 30 54 42 38 46', pen.coat),
    pen.shape('M-30 22C-46 28-58 42-58 56C-56 68-42 68-38 58Q-36 50-30 46', pen.coat),
    place({ y: -16, turn: 6, size: headSize(pen) }, head(pen, 'round', 'cat')),
  ],
  brute: (pen) => [
    pair(place({ x: 50, y: -14, turn: 32 }, back(pen))),
    pair(pen.shape('M12 60H50L52 94H12Z', pen.shadow), paw(pen, 33, 96, 1.35, pen.shadow)),
    pen.shape(
      symmetric('M0 -36C44 -36 64 -10 62 30C60 70 40 86 0 86'),
      pen.coat,
      flat(symmetric('M0 0L38 6L40 40L28 38L24 62L12 56L0 76'), pen.belly),
    ),
    pair(
      pen.shape(
        'M46-22C78-26 98 6 100 36L108 44L100 48C106 86 54 90 56 56C56 40 52 30 48 22',
        pen.coat,
        flat('M50 56L66 48L76 56L88 46L112 54V96H50Z', pen.shadow),
      ),
      ...[66, 79, 92].map((x) => pen.chip(`M${x - 5} 72Q${x - 4} 86 ${x - 2} 92Q${x + 6} 82 ${x + 5} 70Z`, '#fff3d6')),
    ),
    place({ y: -30, size: 0.86 }, head(pen, 'tufted', 'tusks')),
  ],
  ball: (pen) => [
    place({ x: 44, y: 62, size: 0.7 }, tail(pen)),
    pair(place({ x: 44, y: 34, turn: 10, size: 0.55 }, wing(pen)), paw(pen, 26, 84, 0.95, pen.shadow)),
    place({ y: 16, size: 1.05 }, headgear(pen)),
    pen.shape(puff(0, 24, 56, 53, 15), pen.coat, place({ y: 18 }, faceMarks(pen))),
    place({ y: -28 }, crest(pen)),
    place({ y: 18 }, face(pen)),
  ],
  chick: (pen) => [
    birdFeet(pen, 94),
    place({ y: 10 }, headgear(pen)),
    pen.shape('M50 26C66 20 80 6 88 8C92 34 76 56 52 60Z', pen.shadow),
    pen.shape('M-50 26C-70 30-82 48-82 64C-70 70-56 66-46 60Z', pen.shadow),
    pen.shape(
      symmetric('M0 -36C40 -36 62 0 62 34C62 70 34 86 0 86'),
      pen.coat,
      flat(oval(0, 74, 42, 34), pen.belly),
      place({ y: 14 }, faceMarks(pen), SHEEN),
    ),
    place({ y: -32 }, crest(pen)),
    place({ y: 14 }, face(pen, 'beak')),
  ],
  perched: (pen) => [
    birdFeet(pen, 100),
    pair(pen.shape('M40 0C70 10 86 50 82 80C62 76 48 60 42 44Z', pen.shadow, stroke('M66 56L78 72', pen.accent, 6))),
    pen.shape(symmetric('M0 -24C40 -24 56 16 56 46C56 80 30 94 0 94'), pen.coat, flat(oval(0, 54, 38, 46), pen.belly)),
    pen.look.parts.coat === 'dial'
      ? pen.chip(oval(0, 54, 26), '#fffbe8') + pen.line('M0 36V54L12 62')
      : stroke('M-20 44l6 6l6-6M8 44l6 6l6-6M-6 62l6 6l6-6', pen.accent, 3.5),
    place({ y: -22, size: 0.92 }, head(pen, 'round', 'beak')),
  ],
  flier: (pen) => [
    place({ y: 60, turn: 92, size: 0.72 }, tail(pen)),
    pair(place({ x: 20, y: 20, turn: -6, size: 0.75 + pen.look.stage * 0.13 }, wing(pen))),
    pair(pen.tube('M14 68L18 86M10 92L18 86L26 92', pen.look.parts.wings === 'bat' ? pen.shadow : HORN, 5)),
    pen.shape(symmetric('M0 -10C26 -10 36 14 35 36C33 62 16 78 0 80'), pen.coat, flat(oval(0, 36, 21, 36), pen.belly)),
    place({ y: -18, turn: -5, size: headSize(pen) - 0.1 }, head(pen, 'round', 'beak')),
  ],
  insect: (pen) => [
    pair(place({ x: 12, y: 24, size: 0.8 + pen.look.stage * 0.12 }, wing(pen))),
    pen.chip('M-7 86L0 108L7 86Z', pen.belly),
    pen.shape(oval(0, 56, 27, 36), pen.coat, stroke('M-30 52Q0 64 30 52M-30 72Q0 84 30 72', darker(pen.coat, 0.6), 9)),
    pen.shape(puff(0, 28, 28, 13, 8), pen.belly),
    place({ y: -8, turn: 5, size: headSize(pen) - 0.12 }, head(pen)),
  ],
  beetle: (pen) => [
    place({ y: -14 }, back(pen)),
    pair(pen.tube('M44 34L74 26L84 46M48 56L76 60L80 82M36 76L54 88L52 102', pen.shadow, 7)),
    pen.shape(oval(0, 40, 58, 52), pen.coat, pair(stroke('M44 14Q56 40 42 70', pen.accent, 6))),
    place({ y: 52, size: 0.74 }, head(pen)),
  ],
  frog: (pen) => [
    pair(
      pen.shape('M36 50C70 20 96 60 70 92H36Z', pen.coat, flat(oval(70, 54, 8) + oval(76, 72, 5), pen.accent)),
      paw(pen, 72, 94, 1.1),
    ),
    pen.shape(oval(0, 56, 50, 42), pen.coat, flat(oval(0, 62, 34, 36), pen.belly)),
    pair(pen.shape('M22 56L20 88H38L44 52', pen.coat), paw(pen, 28, 94, 0.9)),
    pair(pen.shape(oval(31, -20, 25), pen.coat)),
    pen.shape('M-54-12C-80 20-56 48 0 48S80 20 54-12', pen.coat, flat(oval(0, 48, 62, 26), pen.belly)),
    flat('M-50-8V-24H50V-8Z', pen.coat) + pen.line('M-7-25H7'),
    pen.look.parts.coat === 'throat'
      ? pen.shape(oval(0, 50, 42, 28), pen.accent, flat(oval(-16, 40, 11, 6), '#ffffff', 0.5))
      : '',
    place({ y: -30 }, crest(pen)),
    place({ y: -18, size: 1.2 }, face(pen, 'wide')),
  ],
  tortoise: (pen) => [
    pen.shape('M84 66L112 62L90 82Z', pen.coat),
    ...[-26, 66, 14].map((x) =>
      pen.shape(`M${x - 16} 62H${x + 16}L${x + 18} 98Q${x} 104 ${x - 18} 98Z`, x < 0 ? pen.shadow : pen.coat),
    ),
    place({ x: 30, y: -6, size: 1.15 }, back(pen)),
    pen.shape(
      'M-42 66C-42-34 98-34 98 66Z',
      '#9a7350',
      stroke('M6 20H48L62 44L48 68M6 20L-8 44L6 68M6 20L-2 0M48 20L58 0M62 44H98', '#66452f', 4),
      pen.look.stage ? flat(puff(28, -4, 54, 20, 11), pen.accent) : '',
    ),
    pen.tube('M-40 68Q28 84 96 68', pen.belly, 9),
    place({ x: -50, y: 36, turn: -6, size: headSize(pen) - 0.16 }, head(pen)),
  ],
  crab: (pen) => {
    const claw = (size: number): string =>
      pen.tube('M48 52Q76 50 78 22', pen.coat, 11) +
      place(
        { x: 78, y: 20, turn: 10, size },
        pen.shape(
          'M0 8C-34 2-32-42-8-56L-2-26L16-52C36-32 30 6 0 8Z',
          pen.coat,
          flat('M-40-36H40V-60H-40Z', pen.belly),
        ),
      );
    return [
      pair(pen.tube('M48 66L74 72L80 94M34 76L54 84L56 100', pen.shadow, 8)),
      place({ y: 10, size: 1.25 }, back(pen)),
      claw(0.8 + pen.look.stage * 0.25),
      flipped(claw(0.8)),
      place({ y: 48 }, head(pen, 'wide')),
    ];
  },
  golem: (pen) => {
    const facet = flat('M-70-60H70L30-22H-34Z', '#ffffff', 0.22);
    const block = pen.shape('M-30-44L24-46L52-22L54 22L30 44L-32 44L-54 20L-52-20Z', pen.coat, facet, faceMarks(pen));
    const skull = place({ y: -40 }, crest(pen)) + block + face(pen);
    if (pen.look.stage === 0) {
      return [
        pair(pen.shape('M12 74H40L44 98H10Z', pen.shadow), pen.shape('M62 44L78 36L90 52L80 68L64 64Z', pen.coat)),
        place({ y: 34, turn: -6, size: 1.1 }, skull),
      ];
    }
    return [
      pair(
        place({ x: 62, y: -26, turn: 24, size: 0.5 + pen.look.stage * 0.25 }, back(pen)),
        pen.shape('M10 56H44L54 102H8Z', pen.shadow),
      ),
      pen.shape(
        symmetric('M0 -30L54 -26L60 16L38 72L0 78'),
        pen.coat,
        place({ x: -4, y: 44, size: 0.9 }, coatMarks(pen)),
      ),
      pair(
        pen.shape('M60 4H88L90 44H62Z', pen.shadow),
        pen.shape('M46-22L72-34L98-16L94 12L58 16Z', pen.coat, facet),
        pen.shape('M58 38L96 32L110 62L96 86L62 86L52 62Z', pen.coat, pen.line('M74 70V86M90 68V86', 3)),
      ),
      place({ y: -20, size: 1.02 - pen.look.stage * 0.13 }, skull),
    ];
  },
};
