import { flat, oval, pair, place, puff, stroke, symmetric } from '../paths';
import { darker, lighter } from '../svg';
import { fromMotifs, MOTIFS, SPRAYS } from './motifs';
import type { Part, Pen } from './pen';

// A head is about 110 wide and 90 tall, around its origin. Paired parts are drawn for the right side.

const IVORY = '#fff3d6';
const GOLD = '#ffcf4d';
const TONGUE = '#ff8095';

const OUTLINES: Record<string, string> = {
  round: 'M0 -46C34 -46 56 -24 56 4C56 32 32 45 0 45',
  tufted: 'M0 -45C30 -45 49 -29 53 -6L69 7L56 13L63 27L44 30C34 41 16 46 0 46',
  sharp: 'M0 -44C28 -44 46 -32 52 -12L72 -4L58 7L70 21L44 27C30 36 18 53 0 53',
  wide: 'M0 -40C40 -40 64 -20 64 8C64 34 36 43 0 43',
  long: 'M0 -46C30 -46 50 -28 50 -2C50 20 34 30 27 41C20 53 8 54 0 54',
  viper: 'M0 -42C24 -42 46 -38 58 -10C62 14 38 28 28 40C20 50 8 51 0 51',
};

const glint = (x: number, y: number, size: number): string => flat(oval(x, y, size), '#ffffff');
const iris = (pen: Pen): string => darker(pen.accent, 0.12);

const EYES: Record<string, Part> = {
  cute: (pen) =>
    flat(oval(41, 20, 9, 5.5), '#ff7d9c', 0.55) +
    flat(oval(25, 3, 10.5, 13), pen.ink) +
    flat('M18 7Q25 11 32 7Q31 14 25 14T18 7Z', pen.accent, 0.55) +
    glint(23, -3, 4.4),
  bold: (pen) =>
    pen.shape(
      'M12 13C9-2 16-10 26-11C39-12 42 2 38 12Q26 17 12 13Z',
      '#ffffff',
      flat(oval(23, 3, 9.5, 12), iris(pen)),
      flat(oval(23, 3, 5.5, 8), pen.ink),
    ) +
    glint(21, -2, 3.4) +
    pen.line('M12-5Q24-14 41-11', 5),
  fierce: (pen) =>
    pen.shape(
      'M11 5L42-10C44 6 36 16 25 15Q14 14 11 5Z',
      '#ffffff',
      flat(oval(25, 3, 9, 11), iris(pen)),
      flat(oval(25, 3, 4, 8), pen.ink),
    ) +
    glint(29, 3, 2.6) +
    pen.line('M9 5L45-12', 6),
  calm: (pen) =>
    pen.shape(
      'M12 0L40-3C41 10 34 15 26 15Q13 14 12 0Z',
      '#ffffff',
      flat(oval(25, 3, 9, 11), iris(pen)),
      flat(oval(25, 2, 5, 7), pen.ink),
    ) +
    glint(29, 4, 2.6) +
    pen.line('M10 0Q26-5 44-4', 5.5),
  shut: (pen) => flat(oval(41, 19, 9, 5.5), '#ff7d9c', 0.5) + pen.line('M14 3Q25 14 37 3', 5),
  happy: (pen) => flat(oval(41, 19, 9, 5.5), '#ff7d9c', 0.55) + pen.line('M14 8Q25-8 37 8', 5.5),
  glow: (pen) =>
    pen.chip(
      'M10 2L42-10C44 8 34 16 25 15Q13 14 10 2Z',
      pen.accent,
      flat(oval(26, 5, 7, 6), lighter(pen.accent, 0.85)),
    ),
  owl: (pen) => pen.chip(oval(25, 0, 17), pen.accent) + flat(oval(24, 0, 10.5), pen.ink) + glint(21, -5, 4),
};

const nose = (pen: Pen, y: number, size = 1): string =>
  place({ y, size }, flat('M-7-3Q0-6 7-3Q5 4 0 5Q-5 4-7-3Z', pen.ink));
const fangs = (pen: Pen, x: number, y: number): string =>
  pair(place({ x, y, size: 0.8 }, pen.chip('M-5 0L1 13L6-2Z', '#ffffff')));
const whiskered = (pen: Pen): string => nose(pen, 17, 0.8) + pair(pen.line('M0 20Q2 30 12 25', 3.2));

const MOUTHS: Record<string, Part> = {
  none: () => '',
  smile: (pen) => pen.line('M-9 22Q0 31 9 22', 3.6),
  open: (pen) => pen.shape('M-11 20Q0 23 11 20C10 38-10 38-11 20Z', '#7a2444', flat(oval(0, 34, 8, 6), TONGUE)),
  cat: whiskered,
  buck: (pen) => pen.chip('M-6 26H6V36H-6Z', '#ffffff') + whiskered(pen),
  snout: (pen) =>
    (pen.look.stage > 1 ? fangs(pen, 12, 35) : '') + nose(pen, 23, 1.2) + pair(pen.line('M0 28Q4 39 19 32', 3.4)),
  muzzle: (pen) => flat(oval(0, 32, 22, 17), pen.belly) + nose(pen, 25, 1.15) + pair(pen.line('M0 30Q2 40 10 37', 3.2)),
  fangs: (pen) => fangs(pen, 13, 28) + pen.line('M-22 24Q0 36 22 24', 3.6) + pair(flat(oval(5, 19, 1.8), pen.ink)),
  jaws: (pen) =>
    pen.shape(
      'M-32 19Q0 29 32 19C26 48-26 48-32 19Z',
      '#5c1a3c',
      flat(oval(0, 43, 14, 8), TONGUE),
      pair(flat('M1 22L7 33L13 22L20 32L27 18Z', '#ffffff')),
    ),
  tusks: (pen) => pen.line('M-24 33Q0 25 24 33', 4) + pair(pen.chip('M14 30Q16 20 23 14Q28 24 25 33Z', IVORY)),
  beak: (pen) =>
    pen.chip(symmetric('M0 9Q10 10 13 18Q6 26 0 34'), '#ffb43c', flat('M-11 19Q0 23 11 19L0 33Z', '#e07f2a')),
  pony: (pen) =>
    flat(oval(0, 37, 23, 14), pen.glow) + pair(flat(oval(9, 32, 2.4, 3), pen.ink)) + pen.line('M-8 42Q0 47 8 42', 3),
  wide: (pen) => pen.line('M-30 21Q0 38 30 21', 3.8),
  pout: (pen) => pen.chip(oval(0, 26, 6, 7), TONGUE),
  barbels: (pen) => pair(pen.tube('M16 25C36 20 40 50 62 44', pen.accent, 3)) + pen.line('M-14 25Q0 34 14 25', 3.6),
};

const MARKS: Record<string, Part> = {
  cheeks: (pen) => pair(flat('M0 14C14 12 16 20 30 18Q52 12 76-6V60H0Z', pen.belly)),
  face: (pen) => pair(flat('M-1-10C8-34 46-28 46 6C46 32 24 44-1 44Z', pen.belly)),
  chin: (pen) => flat(oval(0, 46, 52, 27), pen.belly),
  blaze: (pen) => flat(symmetric('M0 -50L7 -50Q5 0 14 16Q30 30 24 60L0 60'), pen.belly),
  bandit: (pen) =>
    flat(oval(0, 30, 70, 34), pen.belly) +
    pair(flat('M-1-6Q30-26 66 2Q50 30 26 22Q10 18-1 8Z', darker(pen.coat, 0.65))),
  stripes: (pen) =>
    flat(oval(0, 44, 34, 30), pen.belly) +
    pair(flat('M-1-48H6L0-20ZM12-48H24L14-26ZM72 4L42 14L72 16Z', darker(pen.coat, 0.55))),
  spots: (pen) => pair(flat(oval(14, -27, 4.5) + oval(29, -24, 3.2), pen.belly)),
  cap: (pen) => flat(symmetric('M0 -60L70 -60L70 -8Q24 -30 0 2'), pen.accent),
  gem: (pen) => pen.chip(symmetric('M0 -36L8 -24L0 -11'), pen.accent),
  moon: (pen) => MARKS['face']?.(pen) + place({ y: -22, size: 0.42 }, MOTIFS.moon(pen)),
};

const ear = (pen: Pen, outer: string, inner: string, tip = ''): string =>
  pen.shape(outer, pen.coat, flat(inner, pen.belly), tip);

const EARS: Record<string, Part> = {
  fox: (pen) =>
    ear(
      pen,
      'M12-38Q28-76 58-88Q70-50 50-12Z',
      'M26-34Q36-60 53-70Q58-46 46-22Z',
      flat('M30-96L80-60V-96Z', pen.shadow),
    ),
  cat: (pen) => ear(pen, 'M14-40Q32-62 54-68Q62-42 52-14Z', 'M27-36Q37-51 49-55Q52-40 47-24Z'),
  lynx: (pen) => place({ x: 52, y: -62, turn: 14, size: 0.62 }, MOTIFS.bolt(pen)) + EARS['cat']?.(pen),
  bear: (pen) => ear(pen, oval(42, -37, 18), oval(43, -38, 9)),
  mouse: (pen) => pen.shape(oval(52, -44, 31), pen.coat, flat(oval(53, -43, 20), pen.accent)),
  hare: (pen) =>
    pen.shape(
      'M12-38C2-80 20-118 42-126C58-100 52-62 36-30Z',
      pen.coat,
      flat('M22-42C17-72 27-98 39-108C46-88 42-62 30-38Z', pen.accent),
    ),
  lop: (pen) => pen.shape('M22-42C60-62 92-14 86 36C62 40 50 4 40-20Z', pen.coat, flat(oval(84, 34, 24), pen.accent)),
  deer: (pen) => ear(pen, 'M40-28Q64-50 90-38Q80-6 46-8Z', 'M50-22Q66-38 80-33Q72-15 50-15Z'),
  bat: (pen) =>
    pen.shape('M10-38Q26-82 66-92Q82-44 52-6Z', pen.coat, flat('M26-34Q36-66 60-76Q68-44 48-18Z', pen.accent)),
  gills: (pen) =>
    [
      [42, -26, 38],
      [54, -6, 72],
      [54, 16, 106],
    ]
      .map(([x, y, turn]) => place({ x, y, turn, size: 0.7 + pen.look.stage * 0.2 }, MOTIFS.plume(pen)))
      .join(''),
  fins: (pen) =>
    pen.shape('M44-22L92-46Q80-26 92-12Q76-4 80 14L48 16Z', pen.accent, stroke('M50-8L84-36M52 0L84-12', pen.glow, 3)),
  tufts: (pen) => pen.shape('M14-40Q40-48 62-72Q64-56 58-48L68-48Q62-28 48-16Z', pen.shadow),
  feelers: (pen) => pen.tube('M14-40Q18-64 34-70', pen.shadow, 3) + pen.chip(oval(37, -71, 8), pen.accent),
  fronds: (pen) => place({ x: 14, y: -40, turn: 22, size: 0.95 }, MOTIFS.plume(pen)),
};

const ANTLER = 'M20-38C24-60 36-76 56-88M27-58Q14-68 14-84M40-76Q56-66 70-68';
const GREAT_ANTLER = 'M20-38C28-66 66-70 84-112M29-55Q14-72 20-94M50-72Q42-94 50-116M68-87Q90-82 104-94';

const HORNS: Record<string, Part> = {
  nubs: (pen) => pair(pen.chip('M16-40Q20-58 31-63Q38-50 34-33Z', IVORY)),
  swept: (pen) =>
    pair(
      pen.shape('M16-38C26-62 48-66 54-96C74-68 60-40 42-24Z', IVORY, stroke('M26-56L54-40M42-72L64-60', '#d9bd8c', 3)),
    ),
  bull: (pen) => pair(pen.shape('M36-34C62-34 72-50 68-78C100-50 84-10 48-8Z', pen.accent)),
  ram: (pen) =>
    pair(
      pen.tube('M26-38C52-70 92-40 80-8C72 10 50 0 60-16', pen.accent, 17),
      stroke('M44-54L46-42M68-48L61-38M86-24L73-23', darker(pen.accent, 0.35), 3),
    ),
  antlers: (pen) =>
    pair(pen.tube(ANTLER, '#a9784a', 7), place({ x: 54, y: -86, turn: 40, size: 0.5 }, MOTIFS.leaf(pen))),
  grove: (pen) =>
    pair(
      pen.tube(GREAT_ANTLER, '#b98a55', 9),
      ...[
        [84, -108],
        [48, -112],
        [102, -92],
        [20, -92],
      ].map(([x = 0, y]) => place({ x, y, turn: x / 2, size: 0.55 }, MOTIFS.leaf(pen))),
    ),
  frost: (pen) =>
    pair(
      pen.tube(GREAT_ANTLER, pen.glow, 10),
      ...[
        [84, -108],
        [50, -110],
        [100, -92],
      ].map(([x = 0, y]) => place({ x, y, turn: x / 2, size: 0.55 }, MOTIFS.crystal(pen))),
    ),
  rhino: (pen) => pen.shape(symmetric('M0 -78L16 -96Q24 -70 8 -60L12 -36L0 -36'), pen.accent),
};

const CRESTS: Record<string, Part> = {
  ...SPRAYS,
  sprout: (pen) =>
    pen.tube('M0 2V-14', pen.accent, 4) + pair(place({ y: -12, turn: 56, size: 0.68 }, MOTIFS.leaf(pen))),
  crown: (pen) =>
    place(
      { turn: 8 },
      pen.shape(symmetric('M0 -36L11 -16L26 -28L21 4L0 6'), GOLD),
      pen.chip(oval(0, -7, 4.5), '#f0567a'),
    ),
  horn: (pen) =>
    place(
      { size: 0.5 + pen.look.stage * 0.35 },
      pen.shape('M-11 14L0-62L11 14Q0 20-11 14Z', GOLD, stroke('M-12 4L12-6M-12-14L12-24M-8-32L8-40', '#e0912f', 3)),
    ),
  wool: (pen) => pen.shape(puff(0, 4, 30, 15, 7), pen.belly),
  lure: (pen) =>
    pen.tube('M0 2C4-44-36-58-54-34', pen.shadow, 4) +
    pen.chip(oval(-57, -22, 15), pen.accent, flat(oval(-57, -22, 8), '#ffffff')),
  helmet: (pen) =>
    pen.shape('M-44 16C-44-28 44-28 44 16Q56 18 54 24Q0 14-54 24Q-56 18-44 16Z', pen.accent) +
    pen.chip(oval(0, 0, 11), '#fffbe0'),
  bell: (pen) => pen.chip(oval(0, -24, 5), GOLD) + pen.shape('M-20 4C-20-28 20-28 20 4Z', GOLD),
};

const MANES: Record<string, Part> = {
  ...fromMotifs((motif) =>
    pair(...[56, 88, 120, 152].map((turn) => place({ y: 6, turn }, place({ y: -40, size: 0.92 }, motif)))),
  ),
  wool: (pen) => pen.shape(puff(0, 14, 60, 50, 11), pen.belly),
  ruff: (pen) => pen.shape(symmetric('M0 0L56 0Q70 22 68 44L52 40Q52 60 42 72L30 60Q20 80 0 90'), pen.belly),
  hood: (pen) =>
    pen.shape(
      symmetric('M0 -52C60 -56 96 -10 82 34C72 62 36 78 22 100L0 100'),
      pen.shadow,
      pair(flat(oval(62, 32, 8, 15), pen.accent)),
    ),
};

/** Eyes and mouth. They harden from stage to stage unless the look names its own. */
export function face(pen: Pen, mouth = 'smile'): string {
  const eyes = ['cute', 'bold'][pen.look.stage] ?? 'fierce';
  return pair(pen.part('eyes', EYES, eyes)) + pen.part('mouth', MOUTHS, mouth);
}

export const crest = (pen: Pen): string => pen.part('crest', CRESTS);

/** What sticks out from behind a head. */
export const headgear = (pen: Pen): string => pair(pen.part('ears', EARS)) + pen.part('horns', HORNS);

export const faceMarks = (pen: Pen): string => pen.part('mark', MARKS);

export const SHEEN = place({ x: -24, y: -31, turn: -22 }, flat(oval(0, 0, 14, 5.5), '#ffffff', 0.35));

export function head(pen: Pen, outline = 'round', mouth = 'smile'): string {
  const path = symmetric(OUTLINES[pen.look.parts.head ?? outline] ?? '');
  return [
    pen.part('mane', MANES),
    headgear(pen),
    pen.shape(path, pen.coat, faceMarks(pen), SHEEN),
    place({ y: -40 }, crest(pen)),
    place({ x: -2 }, face(pen, mouth)),
  ].join('');
}
