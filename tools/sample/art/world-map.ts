import sharp from 'sharp';
import type { Geography } from '../maps/geography';
import { GRID } from '../maps/terrain';
import type { Random } from '../random';

export function drawWorld({ terrain }: Geography, _random: Random): Promise<Buffer> {
  const land = Uint8Array.from(terrain.shore, (shore) => (shore > 0 ? 190 : 70));
  return sharp(land, { raw: { width: GRID, height: GRID, channels: 1 } })
    .resize(terrain.world.pixels)
    .jpeg()
    .toBuffer();
}
