import { range } from 'es-toolkit/math';
import type { ElementId } from '../lore/elements';
import { flat, oval, place, stroke } from './paths';
import { svg } from './svg';

const solid = (path: string): string => flat(path, '#ffffff');
const line = (path: string): string => stroke(path, '#ffffff', 9);
const around = (count: number, drawing: string): string =>
  range(count)
    .map((step) => place({ turn: (step * 360) / count }, drawing))
    .join('');

// Plainer than the glyphs on entries, since an element's chip can be as small as a line of text.
const EMBLEMS: Record<ElementId, string> = {
  flame: solid(
    'M-12 45C-46 34-40-4-25-22Q-22-10-15-7C-18-26-8-40 8-48C6-26 37-14 36 14Q35 38 12 45C24 30 10 20 2 6C-6 20-24 28-12 45Z',
  ),
  tide: solid('M0-47C14-26 34-8 34 13A34 34 0 0 1-34 13C-34-8-14-26 0-47Z'),
  leaf: solid('M42-42C48 14 22 46-20 32L14-16L-31 24C-50-16-10-44 42-42Z') + line('M-40 42L-24 26'),
  spark: solid('M16-48L-34 8H-5L-16 48L34-12H5Z'),
  frost: around(6, line('M0 0V-43M-12-35L0-24L12-35')),
  stone: solid('M-20-38L18-42L8-6L-42 2ZM25-37L45-4L36 32L15-2ZM-43 9L9 1L30 37L-26 40Z'),
  gale: line('M-42-18H4A12 12 0 1 0-7-35M-42 2H28A14 14 0 1 0 20-23M-34 22H12A10 10 0 1 1 4 38'),
  light: solid(oval(0, 0, 21)) + around(8, line('M0-33V-43')),
  shade: solid('M6-44A44 44 0 1 0 44 14A36 36 0 0 1 6-44Z'),
};

/** One colour on a transparent ground, for the app to tint. */
export function drawEmblem(element: ElementId): string {
  return svg(128, 128, `<g stroke-linecap="round" stroke-linejoin="round">${EMBLEMS[element]}</g>`, '-50 -50 100 100');
}
