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

/** Null for an image that the pack lacks. A blob names a stretch of a file on disk, so keeping it costs no memory. */
export function imageBlobs(images: ImageAddress[]): Promise<(Blob | null)[]> {
  return Promise.all(
    images.map(async ({ folder, path }) => {
      const { bytes, places } = await imagesOf(folder);
      const place = places.get(path);
      return place ? bytes.slice(place[0], place[0] + place[1], 'image/webp') : null;
    }),
  );
}

export async function imageUris(images: ImageAddress[]): Promise<(string | null)[]> {
  return (await imageBlobs(images)).map((blob) => blob && URL.createObjectURL(blob));
}
