import { memoize } from 'es-toolkit/function';
import { snapshotOf, unzippedPath } from './opfs';

export const IMAGES_FILE = 'images.bin';
export const IMAGE_INDEX_FILE = 'images.json';

export type ImageIndex = [path: string, place: [offset: number, size: number]][];

export interface ImageAddress {
  folder: string;
  path: string;
}

const imagesOf = memoize(async (folder: string) => {
  const [bytes, index] = await Promise.all([
    snapshotOf(unzippedPath(folder, IMAGES_FILE)),
    snapshotOf(unzippedPath(folder, IMAGE_INDEX_FILE)).then((file) => file.text()),
  ]);
  return { bytes, places: new Map(JSON.parse(index) as ImageIndex) };
});

/** The URL names a stretch of a file on disk, so keeping it costs no memory. */
async function imageUri({ folder, path }: ImageAddress): Promise<string | null> {
  const { bytes, places } = await imagesOf(folder);
  const place = places.get(path);
  if (!place) return null;
  const [offset, size] = place;
  // Browsers recognise every other image format by its first bytes.
  const type = path.endsWith('.svg') ? 'image/svg+xml' : 'application/octet-stream';
  return URL.createObjectURL(bytes.slice(offset, offset + size, type));
}

export function imageUris(images: ImageAddress[]): Promise<(string | null)[]> {
  return Promise.all(images.map(imageUri));
}
