import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { dirname, join, posix, relative, resolve, win32 } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pMap from 'p-map';
import sharp from 'sharp';
import { formatBytes } from '@/rules/format-bytes';
import { formatCount, LIMITS } from '../limits';
import { messageOf, quote, type Place, type ProblemLog } from '../problems';
import { didYouMean, nearest } from './spelling';

export interface SourceImage {
  path: string;
  /** The first cell that names it. */
  place: Place;
  /** Of the file's bytes. */
  hash: string;
  width: number;
  height: number;
}

export interface ImageUse {
  written: string;
  place: Place;
}

const FORMATS = ['png', 'jpeg', 'webp', 'svg'];
const KINDS = {
  icon: { maxBytes: LIMITS.iconBytes, maxSide: LIMITS.iconSide },
  map: { maxBytes: LIMITS.mapBytes, maxSide: LIMITS.mapSide },
};
const SUGGESTION_BUDGET = 100;

/** The usable images, by their path as the tables write it. Each file is opened once. */
export async function inspectImages(
  folder: string,
  kind: keyof typeof KINDS,
  uses: ImageUse[],
  log: ProblemLog,
): Promise<Map<string, SourceImage>> {
  const root = await realpath(folder);
  const { maxBytes, maxSide } = KINDS[kind];
  const firstUses = new Map<string, ImageUse>();
  for (const use of uses) if (!firstUses.has(use.written)) firstUses.set(use.written, use);
  let suggestionsLeft = SUGGESTION_BUDGET;

  async function inspect({ written, place }: ImageUse): Promise<SourceImage | string> {
    const outside = 'is outside the pack folder. Copy the image in, and give its path from the pack folder.';
    if (/^https?:/i.test(written)) return 'is a web address. Download the image into the pack folder.';
    if (win32.isAbsolute(written) || leaves(root, resolve(root, written))) return outside;
    const path = await realpath(join(root, written)).catch(() => undefined);
    if (!path) return `does not exist.${suggestionsLeft-- > 0 ? didYouMean(await nearestFile(root, written)) : ''}`;
    if (leaves(root, path)) return `is a link to a file that ${outside}`;
    const details = await stat(path);
    if (!details.isFile()) return 'is not a file.';
    if (details.size > maxBytes) return `is ${formatBytes(details.size)}, over the limit of ${formatBytes(maxBytes)}.`;

    const { format, autoOrient: size } = await sharp(path, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) return `is a ${format} image. Use PNG, JPEG, WebP or SVG.`;
    if (Math.max(size.width, size.height) > maxSide) {
      return `is ${size.width} by ${size.height} pixels, over the limit of ${formatCount(maxSide)} a side.`;
    }
    const hash = createHash('sha256');
    await pipeline(createReadStream(path), hash);
    return { path, place, hash: hash.digest('hex').slice(0, 16), ...size };
  }

  const results = new Map(
    await pMap(
      firstUses.values(),
      async (use) => {
        const result = await inspect(use).catch((error) => `cannot be read as an image: ${messageOf(error)}`);
        return [use.written, result] as const;
      },
      { concurrency: 16 },
    ),
  );
  const images = new Map<string, SourceImage>();
  for (const { written, place } of uses) {
    const result = results.get(written);
    if (typeof result === 'object') images.set(written, result);
    else log.error(place, `${quote(written)} ${result}`);
  }
  return images;
}

function leaves(root: string, path: string): boolean {
  return relative(root, path).split(/[\\/]/)[0] === '..' || win32.isAbsolute(relative(root, path));
}

async function nearestFile(root: string, written: string): Promise<string | undefined> {
  const names = await readdir(dirname(join(root, written))).catch(() => []);
  const name = nearest(posix.basename(written), names);
  return name && posix.join(posix.dirname(written), name);
}
