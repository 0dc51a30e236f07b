import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { Drawing, DrawingCaptureProps, Shape } from './drawing';
import { packImageUri } from './pack-image';

/** The page gets a turn after this many. */
const SHAPES_PER_TASK = 60;

async function loadImage(packFolder: string, path: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = await packImageUri(packFolder, path);
  await image.decode();
  return image;
}

function draw(context: CanvasRenderingContext2D, shape: Shape, fontFamily: string, image?: HTMLImageElement): void {
  const { x, y, width, height } = shape;
  if (shape.type === 'box') {
    context.fillStyle = shape.color;
    context.beginPath();
    context.roundRect(x, y, width, height, shape.radius);
    context.fill();
  } else if (shape.type === 'text') {
    context.fillStyle = shape.color;
    context.font = `${shape.size}px ${fontFamily}, sans-serif`;
    context.textAlign = shape.align;
    context.textBaseline = 'middle';
    context.fillText(shape.text, shape.align === 'center' ? x + width / 2 : x, y + height / 2, width);
  } else if (image) {
    const scale = Math.min(width / image.width, height / image.height);
    const [drawnWidth, drawnHeight] = [image.width * scale, image.height * scale];
    context.drawImage(image, x + (width - drawnWidth) / 2, y + (height - drawnHeight) / 2, drawnWidth, drawnHeight);
  }
}

async function toPng({ width, height, fontFamily, shapes }: Drawing, packFolder: string): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no room for an image of this size.');
  context.imageSmoothingQuality = 'high';
  for (const some of chunk(shapes, SHAPES_PER_TASK)) {
    const images = await Promise.all(
      some.map((shape) => (shape.type === 'image' ? loadImage(packFolder, shape.path) : undefined)),
    );
    some.forEach((shape, index) => draw(context, shape, fontFamily, images[index]));
    await delay(0);
  }
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!blob) throw new Error('The browser could not encode the image.');
  return new Uint8Array(await blob.arrayBuffer());
}

export function DrawingCapture({ drawing, packFolder, onPng, onError }: DrawingCaptureProps): ReactNode {
  const capture = useEffectEvent(() => void toPng(drawing, packFolder).then(onPng, onError));
  useEffect(() => capture(), []);
  return null;
}
