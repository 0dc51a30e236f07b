import { expect, test } from 'vitest';
import { placeLabels } from './map-labels';

const label = { x: 0, y: 0, width: 80, height: 12 };
const marker = (y: number, side = 32) => ({ x: 0, y, width: side, height: side });

test('a label stays in a clear place, and steps just clear of a marker', () => {
  expect(placeLabels([label], [marker(40)])).toEqual([label]);
  expect(placeLabels([label], [marker(6)])).toEqual([{ ...label, y: -16 }]);
});

test('the earlier of two labels keeps its place', () => {
  expect(placeLabels([label, label], []).map(({ y }) => Math.abs(y))).toEqual([0, 12]);
});

test('a label with no clear place nearby is left out', () => {
  expect(placeLabels([label], [marker(0, 200)])).toEqual([]);
});
