import sharp from 'sharp';
import type { Species } from '../../lore/roster';
import { nth } from '../../random';
import { flat, oval } from '../paths';
import { svg } from '../svg';
import { DRIFTERS } from './drifters';
import { lookOf } from './looks';
import { Pen } from './pen';
import { WALKERS } from './walkers';

const PLANS = { ...WALKERS, ...DRIFTERS };
const ICON_PIXELS = 256;

/** The share of the icon that a creature fills, by stage. */
const FILL = [0.8, 0.89, 0.95, 0.95];

/** A pale rim, like a sticker's, keeps the ink outline visible on dark cards. */
const RIM =
  '<filter id="rim" filterUnits="userSpaceOnUse" x="-200" y="-200" width="400" height="400" color-interpolation-filters="sRGB">' +
  '<feGaussianBlur in="SourceAlpha" stdDeviation="2"/>' +
  '<feColorMatrix values="0 0 0 0 1 0 0 0 0 .99 0 0 0 0 .96 0 0 0 9 -.4"/>' +
  '<feComposite in="SourceGraphic"/></filter>';

/** The square around a drawing, found by rendering it small. */
async function frame(drawing: string, fill: number): Promise<string> {
  const [reach, unitsPerPixel] = [200, 4];
  const pixels = (reach * 2) / unitsPerPixel;
  const paper = flat(oval(0, 0, reach * 2), '#ffffff');
  const sketch = svg(pixels, pixels, paper + drawing, `${-reach} ${-reach} ${reach * 2} ${reach * 2}`);
  const { info } = await sharp(Buffer.from(sketch)).trim({ lineArt: true }).raw().toBuffer({ resolveWithObject: true });
  const side = Math.round((Math.max(info.width, info.height) * unitsPerPixel) / fill);
  const start = (offset = 0, length: number): number => (length / 2 - offset) * unitsPerPixel - reach - side / 2;
  return `${start(info.trimOffsetLeft, info.width)} ${start(info.trimOffsetTop, info.height)} ${side} ${side}`;
}

export async function drawCreature(species: Species, formName?: string): Promise<Buffer> {
  const pen = new Pen(lookOf(species, formName));
  const plan = PLANS[pen.look.plan];
  if (!plan) throw new Error(`No body plan is called "${pen.look.plan}".`);
  const figure = `<g stroke-linejoin="round" stroke-linecap="round">${plan(pen).join('')}</g>`;
  // Clipped layers lie inside the outline, and are most of the cost of a render.
  const silhouette = figure.replaceAll('<g clip-path', '<g display="none" clip-path');
  const viewBox = await frame(silhouette, nth(FILL, species.stage));
  return Buffer.from(
    svg(ICON_PIXELS, ICON_PIXELS, `${RIM}${pen.definitions()}<g filter="url(#rim)">${figure}</g>`, viewBox),
  );
}
