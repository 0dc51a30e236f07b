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

export async function stageFile(folder: string, path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(join(folder, path)), { recursive: true });
  await writeFile(join(folder, path), bytes);
}

/** Writes a square icon into the staging folder. */
export async function drawIcon(folder: string, path: string, { image, size }: BundleIcon): Promise<void> {
  // From bytes, an SVG cannot draw in other files.
  const icon = await sharp(await readFile(image.path), { autoOrient: true })
    .resize(size, size, { fit: 'contain', background: TRANSPARENT })
    // Nearly lossless transparency looks the same, and takes a fifth off the time.
    .webp({ ...WEBP, quality: 85, alphaQuality: 90 })
    .toBuffer();
  await stageFile(folder, path, icon);
}

/** Each tile's path inside the bundle, and the one that libvips gives it. */
export function tilesOf(layer: PlannedLayer): { path: string; cutAs: string }[] {
  return range(layer.maxZoom + 1).flatMap((zoom) => {
    const span = TILE_SIZE * 2 ** (layer.maxZoom - zoom);
    return range(Math.ceil(layer.height / span)).flatMap((row) =>
      range(Math.ceil(layer.width / span)).map((column) => ({
        path: tilePath(layer, zoom, column, row),
        cutAs: `${layer.tileFolder}/${zoom}/${row}/${column}.webp`,
      })),
    );
  });
}

/** Writes a layer's tiles into the staging folder. libvips streams the image, so its size does not bound memory. */
export async function cutTiles(folder: string, layer: PlannedLayer): Promise<void> {
  const pyramid = join(folder, layer.tileFolder);
  await mkdir(dirname(pyramid), { recursive: true });
  await sharp(layer.image.path, { autoOrient: true, limitInputPixels: false })
    .ensureAlpha()
    .webp(WEBP)
    .tile({ layout: 'google', size: TILE_SIZE, depth: 'onetile', background: TRANSPARENT, skipBlanks: -1 })
    .toFile(pyramid);
  for (const { path, cutAs } of tilesOf(layer)) await rename(join(folder, cutAs), join(folder, path));
}

/** The median colour of the border of the smallest zoom, which a coast that touches the edge does not sway. */
export async function edgeColor(folder: string, layer: PlannedLayer): Promise<string> {
  const pixels = await sharp(await readFile(join(folder, tilePath(layer, 0, 0, 0))))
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
