// Painting and encoding a large picture would hold the page up for seconds.
import { expose } from 'comlink';
import type { Drawing, Shape } from './drawing';

function draw(context: OffscreenCanvasRenderingContext2D, shape: Shape, fontFamily: string, image?: ImageBitmap): void {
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
    context.drawImage(image, Math.round(x + (width - image.width) / 2), Math.round(y + (height - image.height) / 2));
  }
}

/** `images` has each image shape's picture, at its final size, under the shape's index. */
async function paintPng(drawing: Drawing, fontUri: string, images: Map<number, ImageBitmap>): Promise<ArrayBuffer> {
  const { width, height, fontFamily, shapes } = drawing;
  (self as unknown as FontFaceSource).fonts.add(await new FontFace(fontFamily, `url("${fontUri}")`).load());
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no room for an image of this size.');
  shapes.forEach((shape, index) => draw(context, shape, fontFamily, images.get(index)));
  return (await canvas.convertToBlob()).arrayBuffer();
}

export type PaintPng = typeof paintPng;

expose(paintPng);
