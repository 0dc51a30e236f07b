import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { type Place, POOL } from '@/rules/tiers';
import type { TierRow } from '@/schema/personal/tiers';

/** In points. The board is a list of lines, so that only the creatures in view are drawn. */
export interface BoardMetrics {
  margin: number;
  railWidth: number;
  minTileWidth: number;
}

export interface TileLine {
  type: 'tiles';
  key: string;
  row: number;
  /** The place in its row of the line's first creature. */
  start: number;
  ids: string[];
  columns: number;
  /** Whether it begins its row's card, and whether it ends it. */
  opens: boolean;
  closes: boolean;
}

/** Above a row whose label is too long for its rail, and above the pool. */
interface TitleLine {
  type: 'title';
  key: string;
  row: number;
}

export type BoardLine = TileLine | TitleLine;

const MAX_RAIL_LETTERS = 2;

export const fitsRail = (label: string): boolean => Array.from(label).length <= MAX_RAIL_LETTERS;

const indent = (row: number, { margin, railWidth }: BoardMetrics): number => margin + (row === POOL ? 0 : railWidth);

const tilesWidth = (row: number, width: number, metrics: BoardMetrics): number =>
  width - indent(row, metrics) - metrics.margin;

/** `pool` is null on a board that cannot be edited. */
export function boardLines(
  rows: readonly TierRow[],
  pool: readonly string[] | null,
  width: number,
  metrics: BoardMetrics,
): BoardLine[] {
  const linesOf = (row: number, creatureIds: readonly string[], titled: boolean): BoardLine[] => {
    const columns = Math.max(1, Math.floor(tilesWidth(row, width, metrics) / metrics.minTileWidth));
    const groups = creatureIds.length > 0 ? chunk(creatureIds, columns) : [[]];
    const tiles = groups.map((ids, line): TileLine => ({
      type: 'tiles',
      key: `${row}:${line}`,
      row,
      start: line * columns,
      ids,
      columns,
      opens: line === 0 && (row === POOL || !titled),
      closes: line === groups.length - 1,
    }));
    return titled ? [{ type: 'title', key: `${row}:title`, row }, ...tiles] : tiles;
  };
  const ranked = rows.flatMap(({ label, creatureIds }, row) => linesOf(row, creatureIds, !fitsRail(label)));
  return pool === null ? ranked : [...ranked, ...linesOf(POOL, pool, true)];
}

/** In tiles from the line's first one, so below 0 on the rail. */
function tilesAcross(line: TileLine, x: number, width: number, metrics: BoardMetrics): number {
  return ((x - indent(line.row, metrics)) / tilesWidth(line.row, width, metrics)) * line.columns;
}

export function creatureAt(line: BoardLine, x: number, width: number, metrics: BoardMetrics): string | undefined {
  return line.type === 'tiles' ? line.ids[Math.floor(tilesAcross(line, x, width, metrics))] : undefined;
}

/** The nearest gap between tiles. The pool keeps the pack's order, so it is one place. */
export function placeAt(line: BoardLine, x: number, width: number, metrics: BoardMetrics): Place {
  if (line.type === 'title' || line.row === POOL) return { row: line.row, index: 0 };
  const gap = clamp(Math.round(tilesAcross(line, x, width, metrics)), 0, line.ids.length);
  return { row: line.row, index: line.start + gap };
}

const EDGE = 64;
const POINTS_PER_SECOND_AT_EDGE = 900;
/** Past the edge it goes on speeding up, to cross a long list. */
const MAX_DEPTH = 1.75;

/** How fast a drag at this height scrolls the board: in points a second, upwards when negative. */
export function edgeScrollSpeed(y: number, height: number): number {
  const edge = Math.min(EDGE, height / 4);
  const depth = clamp((y - clamp(y, edge, height - edge)) / edge, -MAX_DEPTH, MAX_DEPTH);
  return depth * Math.abs(depth) * POINTS_PER_SECOND_AT_EDGE;
}
