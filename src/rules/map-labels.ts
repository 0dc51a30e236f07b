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

function overlaps(one: Footprint, other: Footprint, slack: Point = { x: 0, y: 0 }): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 + slack.x &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2 + slack.y
  );
}

/**
 * Moves each label to the nearest place that is clear of markers and of earlier labels. One that has no such place is
 * left out, since half a name helps nobody, and a closer zoom makes room for it.
 */
export function placeLabels<Label extends Footprint>(labels: readonly Label[], markers: readonly Footprint[]): Label[] {
  const placed: Label[] = [];
  for (const label of labels) {
    const near = [...markers, ...placed].filter((other) => overlaps(label, other, MAX_SHIFT));
    const shifted = ({ x, y }: Point): Label => ({ ...label, x: label.x + x, y: label.y + y });
    const shift = SHIFTS.find((by) => {
      const spot = shifted(by);
      return !near.some((other) => overlaps(spot, other));
    });
    if (shift && placed.push(shifted(shift)) === MAX_LABELS) break;
  }
  return placed;
}
