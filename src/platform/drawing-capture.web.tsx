import { wrap } from 'comlink';
import { uniq, zip } from 'es-toolkit/array';
import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { Drawing, DrawingCaptureProps } from './drawing';
import type { PaintPng } from './drawing.worker';
import { storage } from './storage-client';

async function toPng(drawing: Drawing, folder: string): Promise<Uint8Array> {
  const paths = uniq(drawing.shapes.flatMap((shape) => (shape.type === 'image' ? shape.path : [])));
  const blobs = await storage().imageBlobs(paths.map((path) => ({ folder, path })));
  const images = new Map(zip(paths, blobs));
  const worker = new Worker('/drawing.worker.js');
  const failure = new Promise<never>((_, reject) =>
    worker.addEventListener('error', () => reject(new Error('A part of the app did not load. Reload and try again.'))),
  );
  const fontUri = Asset.fromModule(drawing.fontFile).uri;
  const png = wrap<PaintPng>(worker)(drawing, fontUri, images);
  return new Uint8Array(await Promise.race([png, failure]).finally(() => worker.terminate()));
}

export function DrawingCapture({ drawing, packFolder, onPng, onError }: DrawingCaptureProps): ReactNode {
  const capture = useEffectEvent(() => void toPng(drawing, packFolder).then(onPng, onError));
  useEffect(() => capture(), []);
  return null;
}
