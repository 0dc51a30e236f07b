import { Random } from '@tools/sample/random';
import { mean } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance, jumpTo, orderStops } from './route-order';
import { pickSpots } from './route-picks';

function finish(work) {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

function seededCase(seed, stopCount, travelCount) {
  const random = new Random(seed, 'route');
  const points = (length) => Array.from({ length }, () => ({ x: random.next() * 1000 - 500, y: random.next() * 1000 }));
  const [start, ...stops] = points(stopCount + 1);
  const travel = { points: points(travelCount), cost: 30 };
  const cost = (from, to) => Math.min(distance(from, to), jumpTo(to, travel).cost);
  const lengthOf = (path) => path.reduce((total, stop, at) => total + cost(path[at - 1] ?? start, stop), 0);
  return {
    start,
    stops,
    cost,
    lengthOf,
    planned: lengthOf(finish(orderStops(start, stops, travel)).map((at) => stops[at])),
  };
}

/** Held-Karp. */
function exactLength({ start, stops, cost }) {
  const costs = stops.map((from) => stops.map((to) => cost(from, to)));
  const best = Array.from({ length: 1 << stops.length }, () => stops.map(() => Infinity));
  stops.forEach((stop, at) => (best[1 << at][at] = cost(start, stop)));
  best.forEach((ends, visited) =>
    ends.forEach((length, last) => {
      for (let next = 0; next < stops.length; next++) {
        const grown = best[visited | (1 << next)];
        if (grown !== ends) grown[next] = Math.min(grown[next], length + costs[last][next]);
      }
    }),
  );
  return Math.min(...best.at(-1));
}

function nearestNeighbourLength({ start, stops, cost, lengthOf }) {
  const path = [];
  for (const left = new Set(stops); left.size > 0; left.delete(path.at(-1))) {
    const from = path.at(-1) ?? start;
    path.push([...left].reduce((best, stop) => (cost(from, stop) < cost(from, best) ? stop : best)));
  }
  return lengthOf(path);
}

const seeds = (length) => Array.from({ length }, (_, seed) => seed);

test.each([0, 4])(
  '12 stops with %i fast-travel points are within 2 percent of the shortest on average',
  (travelCount) => {
    const ratios = seeds(40)
      .map((seed) => seededCase(seed, 12, travelCount))
      .map((each) => each.planned / exactLength(each));
    expect(Math.min(...ratios)).toBeGreaterThan(1 - 1e-9);
    expect(mean(ratios)).toBeLessThan(1.02);
  },
);

test.each([0, 4])(
  '200 stops with %i fast-travel points are 10 percent shorter than nearest-neighbour on average',
  (travelCount) => {
    const ratios = seeds(10)
      .map((seed) => seededCase(seed, 200, travelCount))
      .map((each) => each.planned / nearestNeighbourLength(each));
    expect(mean(ratios)).toBeLessThan(0.9);
  },
);

const anyPoint = fc.record({ x: fc.integer({ min: -5, max: 5 }), y: fc.integer({ min: -5, max: 5 }) });

test('every stop is visited once, also with none, or several in one place', async () => {
  await fc.assert(
    fc.property(
      anyPoint,
      fc.array(anyPoint, { maxLength: 25 }),
      fc.array(anyPoint, { maxLength: 3 }),
      (start, stops, points) => {
        expect(finish(orderStops(start, stops, { points, cost: 1 })).toSorted((a, b) => a - b)).toEqual([
          ...stops.keys(),
        ]);
      },
    ),
  );
});

const walk = { start: { x: 0, y: 0 }, travel: { points: [], cost: 0 }, visitCost: 1, limit: 200 };

test('picks cover what can be covered, with no needless stop, and name the rest', async () => {
  const quantities = fc
    .dictionary(fc.constantFrom('ore', 'herb', 'gem'), fc.integer({ min: 1, max: 9 }))
    .map((each) => new Map(Object.entries(each)));
  const spot = fc.tuple(anyPoint, quantities).map(([point, yields]) => ({ ...point, yields }));
  await fc.assert(
    fc.property(fc.array(spot), quantities, (spots, needs) => {
      const missing = (visited) =>
        new Map(
          [...needs]
            .map(([key, need]) => [key, visited.reduce((left, { yields }) => left - (yields.get(key) ?? 0), need)])
            .filter(([, left]) => left > 0),
        );
      const { picked, shortfall } = finish(pickSpots(spots, needs, walk));
      expect(new Set(picked).size).toBe(picked.length);
      expect([shortfall, missing(picked)]).toEqual([missing(spots), missing(spots)]);
      for (const each of picked) expect(missing(picked.filter((other) => other !== each))).not.toEqual(shortfall);
    }),
  );
});

test('a spot beside a fast-travel point beats a nearer one on foot', () => {
  const yields = new Map([['ore', 1]]);
  const spots = [
    { x: 100, y: 0, yields },
    { x: 900, y: 0, yields },
  ];
  expect(finish(pickSpots(spots, yields, walk)).picked).toEqual([spots[0]]);
  expect(
    finish(pickSpots(spots, yields, { ...walk, travel: { points: [{ x: 890, y: 0 }], cost: 30 } })).picked,
  ).toEqual([spots[1]]);
});
