import { icons } from '@iconify-json/game-icons';
import { darker, lighter, svg } from './svg';

/** The shapes of a game-icons.net glyph, in a 512-unit square. */
export function glyphShapes(name: string, color: string): string {
  const glyph = icons.icons[name];
  if (!glyph) throw new Error(`game-icons has no glyph called "${name}".`);
  return glyph.body.replaceAll('currentColor', color);
}

/** A pale glyph on a tinted tile, which reads on light and dark cards alike. */
export function drawBadge(name: string, color: string): string {
  return svg(
    128,
    128,
    `<linearGradient id="tile" x2="1" y2="1"><stop stop-color="${darker(color, 0.15)}"/>` +
      `<stop offset="1" stop-color="${darker(color, 0.6)}"/></linearGradient>` +
      '<rect x="4" y="4" width="120" height="120" rx="30" fill="url(#tile)"/>' +
      `<g transform="translate(22 22) scale(.164)">${glyphShapes(name, lighter(color, 0.85))}</g>`,
  );
}
