import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { TILE_SIZE, tilePath } from '@/schema/map';
import type { BundleIcon } from '../content/icon-set';
import type { PlannedLayer } from '../content/maps';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Higher efforts take several times as long for files that are a few percent smaller. */
const WEBP = { quality: 80, effort: 2 };

/** Writes a square icon into the staging folder. */
export async function drawIcon(folder: string, path: string, { image, size }: BundleIcon): Promise<void> {
  // From bytes, an SVG cannot draw in other files.
  const icon = await sharp(await readFile(image.path), { autoOrient: true })
    .resize(size, size, { fit: 'contain', background: TRANSPARENT })
    // Nearly lossless transparency looks the same, and takes a fifth off the time.
    .webp({ ...WEBP, quality: 85, alphaQuality: 90 })
    .toBuffer();
  await mkdir(dirname(join(folder, path)), { recursive: true });
  await writeFile(join(folder, path), icon);
}

export interface CutLayer {
  /** Inside the bundle and the staging folder alike. */
  paths: string[];
  background: string;
}

/** Writes a layer's tiles into the staging folder. libvips streams the image, so its size does not bound memory. */
export async function cutTiles(folder: string, layer: PlannedLayer): Promise<CutLayer> {
  const pyramid = join(folder, layer.tileFolder);
  await mkdir(dirname(pyramid), { recursive: true });
  await sharp(layer.image.path, { autoOrient: true, limitInputPixels: false })
    .ensureAlpha()
    .webp(WEBP)
    .tile({ layout: 'google', size: TILE_SIZE, depth: 'onetile', background: TRANSPARENT, skipBlanks: -1 })
    .toFile(pyramid);

  const paths: string[] = [];
  for (const zoom of range(layer.maxZoom + 1)) {
    const span = TILE_SIZE * 2 ** (layer.maxZoom - zoom);
    for (const row of range(Math.ceil(layer.height / span))) {
      for (const column of range(Math.ceil(layer.width / span))) {
        const path = tilePath(layer, zoom, column, row);
        await rename(join(pyramid, `${zoom}/${row}/${column}.webp`), join(folder, path));
        paths.push(path);
      }
    }
  }
  return { paths, background: await edgeColor(join(folder, tilePath(layer, 0, 0, 0)), layer) };
}

/** The median colour of the border of the smallest zoom, which a coast that touches the edge does not sway. */
async function edgeColor(overview: string, layer: PlannedLayer): Promise<string> {
  const pixels = await sharp(await readFile(overview))
    .removeAlpha()
    .raw()
    .toBuffer();
  const last = (side: number): number => Math.max(0, Math.floor(side / 2 ** layer.maxZoom) - 1);
  const [right, bottom] = [last(layer.width), last(layer.height)];
  const border = [
    ...range(right + 1).flatMap((x) => [x, bottom * TILE_SIZE + x]),
    ...range(bottom + 1).flatMap((y) => [y * TILE_SIZE, y * TILE_SIZE + right]),
  ];
  const channels = range(3).map((channel) => {
    const values = Uint8Array.from(border, (pixel) => pixels.readUInt8(pixel * 3 + channel)).sort();
    return values[values.length >> 1] ?? 0;
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
