// Decoding, painting and encoding a large picture would hold the page up for seconds.
import { expose, transfer } from 'comlink';
import type { Drawing, Shape } from './drawing';

/** By their paths in the pack. */
type Images = Map<string, Blob | null>;

async function draw(
  context: OffscreenCanvasRenderingContext2D,
  shape: Shape,
  fontFamily: string,
  images: Images,
): Promise<void> {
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
  } else {
    const blob = images.get(shape.path);
    if (!blob) throw new Error(`The pack has no file "${shape.path}".`);
    context.drawImage(
      await createImageBitmap(blob, { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' }),
      x,
      y,
    );
  }
}

async function paintPng(drawing: Drawing, fontUri: string, images: Images): Promise<ArrayBuffer> {
  const { width, height, fontFamily, shapes } = drawing;
  (self as unknown as FontFaceSource).fonts.add(await new FontFace(fontFamily, `url("${fontUri}")`).load());
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no room for an image of this size.');
  for (const shape of shapes) await draw(context, shape, fontFamily, images);
  const png = await (await canvas.convertToBlob()).arrayBuffer();
  return transfer(png, [png]);
}

export type PaintPng = typeof paintPng;

expose(paintPng);
