import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Point } from '@/schema/map-index';
import type { Size } from './map-camera';

/** A box by its middle, in points of the screen. */
type Footprint = Point & Size;

/** More than a screen can show legibly. */
const MAX_LABELS = 40;
const MAX_SHIFT = { x: 24, y: 32 };

const SHIFTS = sortBy(
  range(-MAX_SHIFT.x, MAX_SHIFT.x + 1, 12).flatMap((x) =>
    range(-MAX_SHIFT.y, MAX_SHIFT.y + 1, 4).map((y) => ({ x, y })),
  ),
  [({ x, y }) => Math.hypot(x, y)],
);

const reach = (one: Footprint, other: Footprint): Point => ({
  x: (one.width + other.width) / 2,
  y: (one.height + other.height) / 2,
});

/**
 * Moves each label to the nearest place that is clear of markers and of earlier labels. One that has no such place is
 * left out, since half a name helps nobody, and a closer zoom makes room for it.
 */
export function placeLabels<Label extends Footprint>(labels: readonly Label[], markers: readonly Footprint[]): Label[] {
  const placed: Label[] = [];
  for (const label of labels) {
    const near: { x: number; y: number; within: Point }[] = [];
    for (const other of [...markers, ...placed]) {
      const x = other.x - label.x;
      const y = other.y - label.y;
      const within = reach(label, other);
      if (Math.abs(x) < within.x + MAX_SHIFT.x && Math.abs(y) < within.y + MAX_SHIFT.y) near.push({ x, y, within });
    }
    const shift = SHIFTS.find(
      (by) => !near.some(({ x, y, within }) => Math.abs(x - by.x) < within.x && Math.abs(y - by.y) < within.y),
    );
    if (shift && placed.push({ ...label, x: label.x + shift.x, y: label.y + shift.y }) === MAX_LABELS) break;
  }
  return placed;
}
