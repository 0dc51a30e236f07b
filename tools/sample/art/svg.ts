import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import sharp from 'sharp';

extend([mixPlugin]);

export function svg(width: number, height: number, body: string, viewBox = `0 0 ${width} ${height}`): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${body}</svg>`;
}

export function mix(from: string, to: string, share: number): string {
  return colord(from).mix(to, share).toHex();
}

/** Shadows lean to indigo and lights to cream, so that every picture seems lit by the same lantern. */
export function darker(color: string, share = 0.25): string {
  return mix(color, '#2a1b5c', share);
}

export function lighter(color: string, share = 0.4): string {
  return mix(color, '#fffdf2', share);
}

export function toJpeg(image: string): Promise<Buffer> {
  return sharp(Buffer.from(image)).jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer();
}
