import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterFling, easeGlide, FLING_MILLISECONDS } from './camera-moves';

const stage = {
  view: { width: 400, height: 600 },
  image: { width: 4000, height: 4000 },
  maxZoom: 3,
  minScale: 0.1,
  maxScale: 8,
};
const camera = { x: -2000, y: -2000, scale: 1 };

test("momentum starts at the finger's speed and in its direction", () => {
  const rest = afterFling(stage, camera, { x: 600, y: -300 })!;
  const perSecond = easeGlide(1 / FLING_MILLISECONDS) * 1000;
  expect((rest.x - camera.x) * perSecond).toBeCloseTo(600, -1);
  expect((rest.y - camera.y) * perSecond).toBeCloseTo(-300, -1);
});

test('a slow release has no momentum, and a wild one has no more than a fast one', () => {
  expect(afterFling(stage, camera, { x: 40, y: 40 })).toBeNull();
  expect(afterFling(stage, camera, { x: 80_000, y: 0 })).toEqual(afterFling(stage, camera, { x: 5000, y: 0 }));
});

test('momentum never leaves the map or changes the zoom', async () => {
  const speed = fc.integer({ min: -20_000, max: 20_000 });
  const place = fc.integer({ min: -4000, max: 0 });
  await fc.assert(
    fc.property(place, place, speed, speed, (x, y, across, down) => {
      const from = { x, y, scale: 1 };
      const rest = afterFling(stage, from, { x: across, y: down }) ?? from;
      expect([rest.x, rest.y].filter((value) => value > 0 || value < -4000)).toEqual([]);
      expect(rest.scale).toBe(1);
    }),
  );
});
