import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { createNoise2D } from 'simplex-noise';
import type { Random } from '../random';
import { cellAt, distance, GRID, type Point, pointOf, type Terrain } from './terrain';

/** Routes are found on every STEP-th cell. */
const STEP = 5;

export type FindRoute = (from: Point, to: Point) => Point[];

/** Finds winding routes that keep to low ground, and cross water only where they must. */
export function routeFinder(terrain: Terrain, random: Random): FindRoute {
  // Without it, routes over flat land would be ruler-straight.
  const whim = createNoise2D(random.next);
  const graph = createGraph<Point & { effort: number }>();
  for (let row = 0; row < GRID; row += STEP) {
    for (let column = 0; column < GRID; column += STEP) {
      const cell = row * GRID + column;
      const wading = (terrain.shore[cell] ?? 0) < 0.03 ? 25 : 0;
      const effort = 1 + wading + (terrain.relief[cell] ?? 0) * 4 + (whim(column / 18, row / 18) + 1) ** 2 * 1.6;
      graph.addNode(cell, { ...pointOf(cell), effort });
      if (column > 0) graph.addLink(cell, cell - STEP);
      if (row === 0) continue;
      for (const side of [-STEP, 0, STEP]) {
        if (column + side >= 0 && column + side < GRID) graph.addLink(cell, cell - STEP * GRID + side);
      }
    }
  }
  const finder = aStar(graph, {
    distance: (a, b) => distance(a.data, b.data) * (a.data.effort + b.data.effort),
    heuristic: (a, b) => distance(a.data, b.data) * 2,
  });
  const nodeNear = (point: Point): number => {
    const cell = cellAt(point);
    const snap = (index: number): number => index - (index % STEP);
    return snap(Math.floor(cell / GRID)) * GRID + snap(cell % GRID);
  };
  // The finder lists a path from its end.
  return (from, to) => [
    from,
    ...finder
      .find(nodeNear(to), nodeNear(from))
      .slice(1, -1)
      .map(({ data }) => data),
    to,
  ];
}
