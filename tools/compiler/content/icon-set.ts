import { lookUp } from '../collections';
import type { SourceImage } from '../source/images';

export const PORTRAIT_SIZE = 256;
export const ICON_SIZE = 128;

export interface BundleIcon {
  image: SourceImage;
  size: number;
}

/** Names icons after their content, so that an image which many rows use is in the bundle once. */
export class IconSet {
  /** By path inside the bundle. */
  readonly files = new Map<string, BundleIcon>();

  constructor(private readonly images: Map<string, SourceImage>) {}

  pathOf(written: string | null, size: number = ICON_SIZE): string | null {
    if (written === null) return null;
    const image = lookUp(this.images, written);
    const path = `icons/${image.hash}-${size}.webp`;
    if (!this.files.has(path)) this.files.set(path, { image, size });
    return path;
  }
}
