import { memoize } from 'es-toolkit/function';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { type Camera, pixelToView } from '@/rules/map-camera';
import { readCamera, useCameraWatch } from '@/ui/live-camera';
import { DISPLAY_FONT, mapColors } from '@/ui/theme';
import type { Picture } from './pictures';
import type * as contract from './sprite-layer';
import type { Sprite, SpriteText } from './sprites';
import { serialiseCamera } from './use-camera';

// A browser has no UI thread to move views on, and restyling a hundred elements costs a frame. One canvas does not.

/** More is not seen on marks this small, and every frame would pay for it. */
const DENSITY = Math.min(Math.ceil(devicePixelRatio), 2);
/** How far a picture and a label reach from their middle, in points. */
const REACH = { picture: 24, label: 120 };

const fontOf = (size: number): string => `${size * DENSITY}px ${DISPLAY_FONT}, sans-serif`;

const bitmapOf = memoize(({ size, shapes }: Picture): ImageBitmap => {
  const canvas = new OffscreenCanvas(size * DENSITY, size * DENSITY);
  const context = canvas.getContext('2d')!;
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

export const SpriteLayer: typeof contract.SpriteLayer = ({ sprites, live, view }) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const latest = useRef(sprites);
  const repaint = useCallback(() => {
    if (canvas.current) paint(canvas.current, latest.current, readCamera(live));
  }, [live]);
  useLayoutEffect(() => {
    latest.current = sprites;
    repaint();
  }, [sprites, view, repaint]);
  // Unlike other text, a canvas is not drawn again when its font arrives.
  useEffect(() => void document.fonts.ready.then(repaint), [repaint]);
  useCameraWatch(live, serialiseCamera, repaint);
  return (
    <canvas
      ref={canvas}
      width={Math.round(view.width * DENSITY)}
      height={Math.round(view.height * DENSITY)}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
