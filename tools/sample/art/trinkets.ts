import { glyphShapes } from './glyphs';
import { darker, lighter, svg } from './svg';

const SHELL = 'M64 10C88 10 106 50 106 78C106 104 87 119 64 119S22 104 22 78C22 50 40 10 64 10Z';

const dots = (spots: number[][]): string => spots.map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}"/>`).join('');
const stars = (spots: number[][]): string =>
  spots
    .map(
      ([x, y, size]) =>
        `<path transform="translate(${x} ${y}) scale(${size})" d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10"/>`,
    )
    .join('');

/** Speckled, striped, marbled and starry come first, for the eggs that are named so. */
export const EGG_PATTERNS = [
  dots([
    [48, 44, 7],
    [78, 34, 5],
    [84, 66, 10],
    [54, 80, 8],
    [30, 72, 6],
    [76, 102, 7],
    [42, 106, 5],
    [101, 90, 6],
  ]),
  '<path d="M10 34Q64 52 118 34V45Q64 63 10 45ZM10 60Q64 80 118 60V72Q64 92 10 72ZM10 88Q64 108 118 88V98Q64 118 10 98Z"/>',
  '<path d="M20 60C50 70 50 20 90 26L96 42C60 34 64 84 20 74ZM24 100C60 104 66 58 110 62V80C74 72 76 118 36 114Z"/>',
  stars([
    [74, 42, 1.3],
    [46, 72, 1.7],
    [86, 86, 1.4],
    [58, 104, 0.8],
    [50, 38, 0.6],
  ]),
  '<path d="M14 64L30 52L47 66L64 52L81 66L98 52L114 64V84L98 72L81 86L64 72L47 86L30 72L14 84Z"/>',
  '<path d="M14 84Q26 64 39 82Q51 62 64 82Q77 62 89 82Q102 64 114 84V124H14Z"/>' + dots([[64, 46, 6]]),
  '<path d="M64 46L80 72L64 98L48 72ZM28 52L42 72L28 96L14 72ZM100 52L114 72L100 96L86 72Z"/>',
];

export function drawEgg(color: string, markColor: string, pattern: number): string {
  return svg(
    128,
    128,
    `<clipPath id="shell"><path d="${SHELL}"/></clipPath><path d="${SHELL}" fill="${lighter(color, 0.62)}"/>` +
      `<g clip-path="url(#shell)"><g fill="${markColor}">${EGG_PATTERNS[pattern]}</g>` +
      '<path d="M92 20C108 90 70 116 20 96V128H128V20Z" fill="#2a1b5c" opacity=".18"/></g>' +
      '<ellipse cx="47" cy="36" rx="5" ry="11" transform="rotate(28 47 36)" fill="#fff" opacity=".7"/>' +
      `<path d="${SHELL}" fill="none" stroke="${darker(color, 0.65)}" stroke-width="4"/>`,
  );
}

/** A seed case with a cap and a stalk. */
export function drawPod(color: string, glyph: string): string {
  return svg(
    128,
    128,
    `<g stroke="${darker(color, 0.75)}" stroke-width="4" stroke-linejoin="round">` +
      '<path d="M64 26Q62 8 88 7Q88 26 64 26Z" fill="#7cc95c"/>' +
      `<path d="M24 54C22 92 44 112 64 121C84 112 106 92 104 54Z" fill="${color}"/>` +
      `<path d="M17 58C14 14 114 14 111 58Q64 46 17 58Z" fill="${darker(color, 0.4)}"/></g>` +
      '<path d="M32 42Q40 32 54 31" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity=".5"/>' +
      `<g transform="translate(43 60) scale(.082)">${glyphShapes(glyph, lighter(color, 0.9))}</g>`,
  );
}
