import { debounce, memoize } from 'es-toolkit/function';
import { useEffect, useRef, useState } from 'react';
import { type Camera, pixelToView, type Size } from '@/rules/map-camera';
import { type LiveCamera, readCamera, useCameraWatch } from '@/ui/live-camera';
import { DISPLAY_FONT, mapColors } from '@/ui/theme';
import type { Picture } from './pictures';
import type * as contract from './sprite-layer';
import type { Sprite, SpriteText } from './sprites';
import { serialiseCamera } from './use-camera';

// A browser has no UI thread to move views on, so the sprites share one canvas. Without a GPU even that takes most of
// a frame to paint, so between paints the canvas is only shifted and stretched.

/** More is not seen on marks this small, and every frame would pay for it. */
const DENSITY = Math.min(Math.ceil(devicePixelRatio), 2);
/** In points, beyond each edge of the view. It is how far the canvas can shift before it must be painted again. */
const MARGIN = 24;
/** How much a marker may grow or shrink in the middle of a zoom: three points. */
const MAX_STRETCH = 0.11;
/** This long after the last move, the canvas is made sharp. */
const SETTLE_MILLISECONDS = 120;
/** How far a picture and a label reach from their middle, in points. */
const REACH = { picture: 24, label: 120 };

const fontOf = (size: number): string => `${size * DENSITY}px ${DISPLAY_FONT}, sans-serif`;

/** Taking a bitmap leaves it blank for the next. */
const easelOf = memoize((size: number) => new OffscreenCanvas(size * DENSITY, size * DENSITY).getContext('2d')!);

const bitmapOf = memoize(({ size, shapes }: Picture): ImageBitmap => {
  const context = easelOf(size);
  const { canvas } = context;
  context.setTransform(DENSITY, 0, 0, DENSITY, canvas.width / 2, canvas.height / 2);
  for (const { path, fill, stroke, strokeWidth = 1 } of shapes) {
    const outline = new Path2D(path);
    Object.assign(context, { fillStyle: fill, strokeStyle: stroke, lineWidth: strokeWidth });
    if (fill) context.fill(outline);
    if (stroke) context.stroke(outline);
  }
  return canvas.transferToImageBitmap();
});

function paint(canvas: HTMLCanvasElement, sprites: readonly Sprite[], camera: Camera): void {
  const context = canvas.getContext('2d')!;
  const { width, height } = canvas;
  context.clearRect(0, 0, width, height);
  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    lineJoin: 'round',
    lineWidth: 3 * DENSITY,
    strokeStyle: mapColors.ink,
  });
  let lastText: SpriteText | undefined;
  for (const { pixel, picture, text, opacity = 1 } of sprites) {
    const point = pixelToView(camera, pixel);
    // Whole pixels, so that a bitmap is copied and not resampled.
    const x = Math.round(width / 2 + point.x * DENSITY);
    const y = Math.round(height / 2 + point.y * DENSITY);
    const reach = (picture ? REACH.picture : REACH.label) * DENSITY;
    if (x < -reach || y < -reach || x > width + reach || y > height + reach) continue;
    context.globalAlpha = opacity;
    if (picture)
      context.drawImage(bitmapOf(picture), x - (picture.size * DENSITY) / 2, y - (picture.size * DENSITY) / 2);
    if (!text) continue;
    if (text.size !== lastText?.size) context.font = fontOf(text.size);
    if (text.color !== lastText?.color) context.fillStyle = text.color;
    lastText = text;
    if (text.outlined) context.strokeText(text.value, x, y + DENSITY);
    context.fillText(text.value, x, y + DENSITY);
  }
}

/** A canvas takes longer to get its memory than to paint, so the next map inherits that of the last. */
const spareCanvases: HTMLCanvasElement[] = [];

class Painter {
  private canvas: HTMLCanvasElement | null = null;
  private sprites: readonly Sprite[] = [];
  private painted: Camera | null = null;
  private waiting = false;

  constructor(private readonly live: LiveCamera) {}

  /** Puts a blank canvas into `frame`. Returns the way to take it out again. */
  mount(frame: HTMLElement, view: Size): () => void {
    const canvas = spareCanvases.pop() ?? document.createElement('canvas');
    const [width, height] = [Math.round(view.width) + 2 * MARGIN, Math.round(view.height) + 2 * MARGIN];
    const pixels = { width: width * DENSITY, height: height * DENSITY };
    if (canvas.width !== pixels.width || canvas.height !== pixels.height) Object.assign(canvas, pixels);
    canvas.getContext('2d')!.clearRect(0, 0, pixels.width, pixels.height);
    canvas.style.cssText = `position: absolute; left: ${-MARGIN}px; top: ${-MARGIN}px; width: ${width}px; will-change: transform`;
    frame.append(canvas);
    this.canvas = canvas;
    this.paintSoon();
    return () => {
      this.canvas = null;
      canvas.remove();
      spareCanvases.push(canvas);
    };
  }

  show(sprites: readonly Sprite[]): void {
    // New bitmaps are made here, to keep them out of the frame's task.
    for (const { picture } of sprites) if (picture) bitmapOf(picture);
    this.sprites = sprites;
    this.paintSoon();
  }

  readonly paintSoon = (): void => {
    if (this.waiting) return;
    this.waiting = true;
    requestAnimationFrame(() => {
      this.waiting = false;
      this.settle.cancel();
      if (!this.canvas) return;
      this.painted = readCamera(this.live);
      this.canvas.style.transform = '';
      paint(this.canvas, this.sprites, this.painted);
    });
  };

  private readonly settle = debounce(this.paintSoon, SETTLE_MILLISECONDS);

  readonly follow = (): void => {
    if (!this.canvas || !this.painted) return;
    const camera = readCamera(this.live);
    const stretch = camera.scale / this.painted.scale;
    const x = camera.x - this.painted.x * stretch;
    const y = camera.y - this.painted.y * stretch;
    this.canvas.style.transform = `translate(${x}px, ${y}px) scale(${stretch})`;
    if (Math.max(Math.abs(x), Math.abs(y)) > MARGIN || Math.abs(stretch - 1) > MAX_STRETCH) this.paintSoon();
    else this.settle();
  };
}

export const SpriteLayer: typeof contract.SpriteLayer = ({ sprites, live, view }) => {
  const frame = useRef<HTMLDivElement>(null);
  const [painter] = useState(() => new Painter(live));
  useEffect(() => painter.mount(frame.current!, view), [painter, view]);
  useEffect(() => painter.show(sprites), [painter, sprites]);
  // Unlike other text, a canvas is not drawn again when its font arrives.
  useEffect(() => {
    if (document.fonts.status === 'loading') void document.fonts.ready.then(painter.paintSoon);
  }, [painter]);
  useCameraWatch(live, serialiseCamera, painter.follow);
  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
};
