import sharp from 'sharp';
import { type Heist, PLAN } from '../maps/heists';
import type { Random } from '../random';

export function drawFloorPlan({ colors }: Heist, _random: Random): Promise<Buffer> {
  const [width, height] = [PLAN.columns * PLAN.tilePixels, PLAN.rows * PLAN.tilePixels];
  return sharp({ create: { width, height, channels: 3, background: colors.floor } })
    .jpeg()
    .toBuffer();
}
