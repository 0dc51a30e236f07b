import type { Point } from '@/schema/map-index';
import { type Camera, keepOnMap, type Stage, zoomAbout } from './map-camera';

// What fingers mean for a camera. Phones and browsers only report the fingers, and both follow these rules.

/** How far a finger may stray before it is a drag and no longer a tap. */
export const DRAG_POINTS = 8;
export const DOUBLE_TAP_POINTS = 32;
/** A single tap waits this long for a second one. */
export const DOUBLE_TAP_MILLISECONDS = 200;
export const LONG_PRESS_MILLISECONDS = 600;

export const GLIDE_MILLISECONDS = 260;
export const FLING_MILLISECONDS = 750;

/** In points a second. A finger that leaves more slowly has put the map down. */
const FLING_SPEED = { min: 100, max: 5000 };
const EASING_POWER = 3;

/** The share of a glide that is behind at a share of its time. */
export function easeGlide(time: number): number {
  'worklet';
  return 1 - (1 - time) ** EASING_POWER;
}

export function panBy(stage: Stage, { x, y, scale }: Camera, by: Point): Camera {
  'worklet';
  return keepOnMap(stage, { x: x + by.x, y: y + by.y, scale });
}

export function afterDoubleTap(stage: Stage, camera: Camera, point: Point): Camera {
  'worklet';
  return zoomAbout(stage, camera, 2, point);
}

/** Where momentum takes the camera, such that a glide of `FLING_MILLISECONDS` starts at the finger's speed. */
export function afterFling(stage: Stage, camera: Camera, velocity: Point): Camera | null {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < FLING_SPEED.min) return null;
  const seconds = (FLING_MILLISECONDS / 1000 / EASING_POWER) * Math.min(1, FLING_SPEED.max / speed);
  return panBy(stage, camera, { x: velocity.x * seconds, y: velocity.y * seconds });
}
