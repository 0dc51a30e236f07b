import { flat, flipped, oval, pair, place, puff, stroke, symmetric } from '../paths';
import { darker } from '../svg';
import { crest, face, head, headgear, SHEEN } from './head';
import { back, coatMarks, paw, wing } from './limbs';
import { MOTIFS } from './motifs';
import type { Plan } from './walkers';

// Body plans that swim, slide, float or stay put.

const GOLD = '#ffcf4d';

export const DRIFTERS: Record<string, Plan> = {
  fish: (pen) => [
    place(
      { x: 58, y: 18, turn: -18, size: 0.85 + pen.look.stage * 0.16 },
      pen.shape(
        'M-6 0C10-34 36-46 58-44C52-24 44-10 34 0C44 10 52 24 58 44C36 46 10 34-6 0Z',
        pen.accent,
        stroke('M10-6L42-32M10 6L42 32', pen.glow, 3.5),
      ),
    ),
    place({ x: 4, y: -20, turn: 10 }, back(pen)),
    pen.shape('M-48 66Q-62 84-56 98Q-34 92-26 72Z', darker(pen.accent, 0.2)),
    pen.shape(
      'M-82 28C-82-36 18-48 72 14C56 62 14 82-24 80C-60 78-82 58-82 28Z',
      pen.coat,
      place({ x: 16, y: 14 }, coatMarks(pen)),
      flat(oval(-22, 84, 76, 34), pen.belly),
      place({ x: -22, y: 22 }, SHEEN),
    ),
    pen.shape('M14 48C34 44 52 62 54 84C32 86 14 72 14 48Z', pen.accent),
    place({ x: -34, y: -18, turn: -14 }, crest(pen)),
    place({ x: -34, y: 22, size: 0.88 }, face(pen, 'pout')),
  ],
  serpent: (pen) => {
    const neck = 'M22 70C-40 64-34 30-6 14C16 0 14-20-6-34';
    return [
      pair(place({ x: 14, y: 10, size: 0.95 }, wing(pen))),
      place({ x: 86, y: 34, turn: 10, size: 0.85 }, back(pen)),
      pen.shape('M40 96C84 100 100 64 86 28C76 54 66 66 40 66Z', pen.coat),
      pen.shape(
        'M-66 82C-66 50 62 50 62 82C62 112-66 112-66 82Z',
        pen.coat,
        flat(oval(0, 110, 70, 16), pen.belly),
        place({ x: -12, y: 92 }, coatMarks(pen)),
      ),
      pen.tube(neck, pen.coat, 36),
      place({ x: -5, y: 3 }, stroke(neck, pen.belly, 17)),
      pen.shape(
        'M-46 58C-30 72 30 70 46 52C66 72 34 88 0 88C-34 88-60 76-46 58Z',
        pen.coat,
        flat('M-26 60H-12L-18 84ZM4 60H18L12 86ZM30 56H44L38 80Z', pen.accent),
      ),
      place({ x: -8, y: -38, turn: -8, size: 0.94 - pen.look.stage * 0.04 }, head(pen, 'viper', 'fangs')),
    ];
  },
  wriggler: (pen) => {
    const body = 'M-28 20C-44 70-10 98 20 78C40 62 50 84 68 66';
    return [
      place({ x: 68, y: 64, turn: 36 }, back(pen)),
      pen.tube(body, pen.coat, 32),
      `<g stroke-dasharray="7 22" stroke-linecap="butt">${stroke(body, pen.accent, 32)}</g>`,
      place({ x: -22, y: 0, turn: -10 }, head(pen, 'wide')),
    ];
  },
  grub: (pen) => [
    ...[
      [80, 52, 19],
      [58, 70, 25],
      [26, 72, 29],
      [-8, 68, 31],
    ].map(
      ([x = 0, y = 0, size = 0]) =>
        pen.chip(oval(x, y + size, 7), pen.shadow) +
        pen.shape(oval(x, y, size), pen.coat, flat(oval(x + 8, y - 4, size / 4), pen.belly)),
    ),
    place({ x: -32, y: 22, turn: -8, size: 0.9 }, head(pen)),
  ],
  cocoon: (pen) => [
    pen.tube('M0-44V-72', pen.belly, 3),
    pen.tube('M-44-68Q0-78 40-72', '#a9784a', 7) + place({ x: 38, y: -72, turn: 110, size: 0.8 }, MOTIFS.leaf(pen)),
    pen.shape(
      symmetric('M0 -52C34 -44 56 -10 56 24C56 62 24 92 0 104'),
      pen.belly,
      stroke('M-50-30Q0-16 46-36M-60 44Q0 70 60 40M-50 74Q0 62 50 54M-30 86Q0 88 40 74', darker(pen.belly, 0.25), 3),
    ),
    pen.shape('M-48 8Q0-34 48 8Q40 44 0 44T-48 8Z', pen.coat),
    place({ y: 10, size: 0.8 }, face(pen)),
  ],
  snail: (pen) => [
    pen.shape('M-76 40C-84 96-60 100-30 100H96Q84 76 50 72L-20 40Z', pen.coat),
    place({ x: 34, y: pen.look.stage ? -30 : 0 }, back(pen)),
    pen.look.stage
      ? pen.shape(
          'M-26 74L12-32H56L96 74Q36 96-26 74Z',
          pen.belly,
          flat('M6-36H62L68 0Q60 16 54-4Q46 40 36 2Q24-8 20 14Q10 24 4-4Z', pen.accent),
          stroke('M30 74L40 50L62 44M70 70L62 44', pen.accent, 4),
        )
      : pen.shape(
          oval(34, 42, 48, 45),
          pen.belly,
          stroke('M34 44c10-4 10 14-2 14c-22 0-20-34 2-36c34 0 38 50 4 60', pen.accent, 5),
        ),
    place({ x: -48, y: 34, turn: -6, size: 0.72 }, head(pen)),
  ],
  ghost: (pen) => [
    place({ y: -36, size: 1.25 }, crest(pen)),
    place({ y: 4 }, headgear(pen)),
    pair(
      pen.look.stage
        ? pen.shape('M46 20C70 24 84 10 92-8L96 10L110 6L102 24L112 32C94 52 66 56 44 52Z', pen.coat)
        : pen.shape(oval(58, 40, 15, 10), pen.coat),
    ),
    pen.shape(
      'M0-42C38-42 58-14 58 18C58 50 58 76 76 92Q50 98 38 84Q28 106 8 88Q-8 106-24 86Q-44 98-58 84C-52 60-58 44-58 18C-58-14-38-42 0-42Z',
      pen.coat,
      flat(puff(6, 96, 64, 26, 11), pen.belly),
      SHEEN,
    ),
    place({ y: 8 }, face(pen, 'open')),
  ],
  lantern: (pen) => [
    pen.tube(oval(0, -62, 13), pen.coat, 5),
    pair(pen.tube('M46 24Q76 34 80 8', pen.coat, 5), place({ x: 80, y: 6, size: 0.7 }, MOTIFS.flame(pen))),
    flipped(place({ y: 74, turn: 170, size: 0.8 }, MOTIFS.flame(pen))),
    pen.shape(
      symmetric('M0 -24L52 -24L42 62L0 62'),
      pen.glow,
      flat(oval(0, 30, 36, 40), '#ffffff', 0.6),
      pair(stroke('M50-24L40 62', pen.coat, 10)),
    ),
    pen.shape(symmetric('M0 -56Q20 -52 34 -38Q50 -28 68 -34Q64 -14 44 -14L0 -14'), pen.coat),
    pen.shape(symmetric('M0 56L50 56L40 76L0 76'), pen.coat),
    place({ y: 12, size: 0.82 }, face(pen, 'fangs')),
  ],
  cloud: (pen) => [
    ...[-44, 0, 44].map((x) =>
      place({ x, y: x ? 96 : 108, size: 0.62 + pen.look.stage * 0.2 }, MOTIFS[pen.look.stage ? 'bolt' : 'drop'](pen)),
    ),
    place({ y: 0, size: 1.1 }, headgear(pen)),
    pen.shape(puff(0, 6, 70, 42, 9), pen.coat, flat(puff(-10, -34, 50, 14, 9), pen.belly, 0.7)),
    place({ y: 4 }, face(pen, 'open')),
  ],
  jelly: (pen) => [
    pair(
      pen.tube(
        `M44 40C62 58 ${40 + pen.look.stage * 16} 72 ${56 + pen.look.stage * 14} ${88 + pen.look.stage * 8}`,
        pen.accent,
        7,
      ),
      pen.tube(`M16 40C30 62 4 76 20 ${96 + pen.look.stage * 14}`, pen.belly, 11),
    ),
    pen.shape(puff(0, 38, 60, 12, 12), pen.accent),
    place({ y: -48 }, crest(pen)),
    pen.shape(
      symmetric('M0 -52C44 -52 68 -16 68 22Q66 40 0 40'),
      pen.coat,
      pair(flat(oval(44, -22, 8) + oval(22, -38, 5), pen.belly)),
      place({ y: -6 }, SHEEN),
    ),
    place({ y: 0 }, face(pen)),
  ],
  octopus: (pen) => [
    pair(
      pen.look.stage ? pen.tube('M40 44C100 50 70-20 96-26C110-26 110-8 102-6', pen.shadow, 15) : '',
      pen.tube('M36 50C50 84 90 84 86 56', pen.coat, 17),
      pen.tube('M14 54C12 92 36 106 52 94', pen.coat, 17),
      flat(oval(60, 76, 3.5) + oval(74, 76, 3.5) + oval(28, 93, 3.5), pen.belly),
    ),
    place({ y: -8 }, headgear(pen)),
    pen.shape(
      'M-40 58C-76 20-62-56 0-56S76 20 40 58Q0 72-40 58Z',
      pen.coat,
      flat(oval(26, -30, 10) + oval(44, -12, 5) + oval(4, -42, 5), pen.accent),
      place({ y: -6 }, SHEEN),
    ),
    place({ y: -52 }, crest(pen)),
    place({ y: 18, size: 0.95 }, face(pen, 'pout')),
  ],
  mushroom: (pen) => [
    pair(paw(pen, 22, 96, 0.9, pen.belly), pen.shape(oval(48, 60, 14, 9), pen.belly)),
    pen.shape(symmetric('M0 -10L36 -10C46 20 52 50 46 72C40 92 20 94 0 94'), pen.belly),
    pen.look.stage ? pen.shape(symmetric('M0 52Q20 46 36 60L26 66L28 84L14 80L0 104'), '#ffffff') : '',
    place({ y: 32, size: 0.82 }, face(pen, pen.look.stage ? 'none' : 'open')),
    place(
      { turn: -7, size: 1 + pen.look.stage * 0.08 },
      pen.shape(
        symmetric(`M0 ${-66 - pen.look.stage * 14}C40 -66 74 -34 82 -6C80 12 30 8 0 6`),
        pen.coat,
        flat(oval(-38, -28, 15, 12) + oval(10, -48, 13, 10) + oval(48, -18, 12, 10) + oval(2, -14, 7, 6), pen.accent),
      ),
    ),
  ],
  cactus: (pen) => {
    const top = pen.look.stage ? -64 : -14;
    return [
      pair(paw(pen, 26, 96, 1, pen.shadow)),
      pen.look.stage
        ? pen.tube('M40 30H66Q80 30 80 14V-16M-40 48H-66Q-80 48-80 32V6', pen.coat, 25)
        : pair(pen.tube('M46 58L70 42', pen.coat, 17)),
      pair(pen.line(`M44 ${top + 24}l13-8M50 ${top + 48}l13-3M48 78l12 5`, 3.5)),
      pen.shape(
        symmetric(`M0 ${top}C36 ${top} 52 ${top + 26} 52 ${top + 58}C54 84 36 94 0 94`),
        pen.coat,
        pair(stroke(`M12 ${top}C40 ${top + 20} 40 70 24 96`, pen.belly, 3)),
      ),
      place({ y: top + 8, size: 1.15 }, crest(pen)),
      place({ y: top + 52, size: 0.92 }, face(pen, 'open')),
    ];
  },
  chest: (pen) => [
    pair(paw(pen, 44, 98, 1, pen.shadow)),
    pen.shape('M-60-4H60V50H-60Z', '#4a1436'),
    pen.shape('M-68 42H68L62 92H-62Z', pen.coat, pair(stroke('M48 40V96', GOLD, 12)), stroke('M-70 46H70', GOLD, 9)),
    pair(pen.chip('M26 42L35 24L44 42ZM46 42L54 26L62 42Z', '#ffffff')),
    pen.shape('M-20 30C-24 60-20 82 2 82C24 80 22 54 18 30Q0 20-20 30Z', '#ff8095', stroke('M0 34V62', '#d9566f', 3)),
    place(
      { turn: -7 },
      pair(pen.chip('M2 4L11 22L20 4ZM24 4L33 24L42 4ZM46 4L54 20L62 4Z', '#ffffff')),
      pen.shape(
        'M-70 6C-74-76 74-76 70 6Z',
        pen.coat,
        pair(stroke('M54-60V8', GOLD, 12)),
        stroke('M-72 2H72', GOLD, 9),
      ),
      place({ y: -52 }, crest(pen)),
      place({ y: -28, size: 0.9 }, face(pen, 'none')),
    ),
  ],
};
