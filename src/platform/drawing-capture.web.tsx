import { transfer, wrap } from 'comlink';
import { chunk } from 'es-toolkit/array';
import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { Drawing, DrawingCaptureProps, Shape } from './drawing';
import type { PaintPng } from './drawing.worker';
import { packImageUri } from './pack-image';

const SHAPES_AT_A_TIME = 8;

/** Made here, since a worker cannot decode SVG. */
async function bitmapOf({ path, width, height }: Shape & { type: 'image' }, packFolder: string): Promise<ImageBitmap> {
  const image = new Image();
  image.src = await packImageUri(packFolder, path);
  await image.decode();
  const scale = Math.min(width / image.width, height / image.height);
  return createImageBitmap(image, {
    resizeWidth: Math.ceil(image.width * scale),
    resizeHeight: Math.ceil(image.height * scale),
    resizeQuality: 'high',
  });
}

async function toPng(drawing: Drawing, packFolder: string): Promise<Uint8Array> {
  const images = new Map<number, ImageBitmap>();
  for (const some of chunk([...drawing.shapes.entries()], SHAPES_AT_A_TIME)) {
    await Promise.all(
      some.map(
        async ([index, shape]) => shape.type === 'image' && images.set(index, await bitmapOf(shape, packFolder)),
      ),
    );
  }
  const worker = new Worker('/drawing.worker.js');
  const failure = new Promise<never>((_, reject) =>
    worker.addEventListener('error', () => reject(new Error('A part of the app did not load. Reload and try again.'))),
  );
  const fontUri = Asset.fromModule(drawing.fontFile).uri;
  const png = wrap<PaintPng>(worker)(drawing, fontUri, transfer(images, [...images.values()]));
  return new Uint8Array(await Promise.race([png, failure]).finally(() => worker.terminate()));
}

export function DrawingCapture({ drawing, packFolder, onPng, onError }: DrawingCaptureProps): ReactNode {
  const capture = useEffectEvent(() => void toPng(drawing, packFolder).then(onPng, onError));
  useEffect(() => capture(), []);
  return null;
}
