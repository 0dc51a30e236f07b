import { formatCount, LIMITS } from '../limits';
import { quote, type Place, type ProblemLog } from '../problems';
import type { Cell } from './cell';
import { findHeader, headerKey, type Grid } from './grid';
import type { DecimalMark } from './numbers';
import { didYouMean, labelFor, nearest } from './spelling';
import { headerOf, requiredKeys, type Origin, type TableFormat } from './tables';

/** A grid whose header has been found and matched to the format's columns. */
export interface TableLayout {
  format: TableFormat;
  origin: Origin;
  usualMark: DecimalMark | undefined;
  /** Where each of the format's columns is. */
  positions: Map<string, number>;
  /** Columns that the format does not know. Only a table with pages has any. */
  extras: { position: number; header: string; label: string }[];
  records: { row: number; cells: Cell[] }[];
}

export function layOutTable(grid: Grid, format: TableFormat, log: ProblemLog): TableLayout | undefined {
  const origin: Origin = { ...grid.place, headers: new Map() };
  const layout: TableLayout = {
    format,
    origin,
    usualMark: grid.usualMark,
    positions: new Map(),
    extras: [],
    records: [],
  };
  if (grid.rows.every(isBlank)) {
    if (!format.isRequired) log.warn(grid.place, 'This file is empty, without even a header row.');
    return layout;
  }

  const { index, score } = findHeader(grid.rows, Object.keys(format.columns));
  if (score === 0) {
    const expected = requiredKeys(format).map(headerOf).join(', ');
    return log.error({ ...grid.place, row: 1 }, `No header row was found. It must name the columns ${expected}.`);
  }
  const headers = (grid.rows[index] ?? []).map(String);
  while (headers.at(-1) === '') headers.pop();
  if (headers.length > LIMITS.columns) {
    return log.error({ ...grid.place, row: index + 1 }, `It has more columns than the limit of ${LIMITS.columns}.`);
  }
  layout.records = readRecords(grid, index, headers, log);
  const maxRows = format.maxRows ?? LIMITS.rows;
  if (layout.records.length > maxRows) {
    return log.error(grid.place, `It has more rows than the limit of ${formatCount(maxRows)}.`);
  }
  matchHeaders(layout, headers, index + 1, log);
  dropTotalsRow(layout, log);
  return layout;
}

function isBlank(cells: Cell[]): boolean {
  return cells.every((cell) => cell === '');
}

function readRecords(grid: Grid, headerIndex: number, headers: string[], log: ProblemLog): TableLayout['records'] {
  const records = grid.rows.flatMap((cells, index) => {
    const isNote = /^(#( |$)|```)/.test(String(cells[0])) && isBlank(cells.slice(1));
    const repeatsHeader = headers.every((header, position) => String(cells[position]) === header);
    return index <= headerIndex || isBlank(cells) || isNote || repeatsHeader ? [] : [{ row: index + 1, cells }];
  });
  const width = grid.rows[headerIndex]?.length ?? 0;
  const isPadded = records.every(({ cells }) => cells.length > width);
  const hint = grid.place.sheet ? '' : ' A cell that holds the delimiter needs quotes around it.';
  for (const { row, cells } of records) {
    const stray = cells.find((cell, position) => position >= headers.length && cell !== '');
    if (stray !== undefined) {
      log.error({ ...grid.place, row }, `${quote(String(stray))} is beyond the last header.${hint}`);
    } else if (cells.length > width && !isPadded) {
      log.warn({ ...grid.place, row }, `This row has ${cells.length} cells, and the header has ${width}.${hint}`);
    }
  }
  return records;
}

/** A last row that says "Total" and could not be a record. */
function dropTotalsRow({ format, origin, positions, records }: TableLayout, log: ProblemLog): void {
  const last = records.at(-1);
  if (!last?.cells.some((cell) => /^(grand )?(totals?|sum):?$/i.test(String(cell)))) return;
  const filled = [...positions].filter(([key]) => format.columns[key]?.whenEmpty === undefined);
  if (filled.every(([, position]) => last.cells[position])) return;
  log.warn({ file: origin.file, sheet: origin.sheet, row: last.row }, 'This is a row of totals, so it is ignored.');
  records.pop();
}

function matchHeaders(layout: TableLayout, headers: string[], row: number, log: ProblemLog): void {
  const { format, origin, positions, records } = layout;
  const at = (column: string): Place => ({ file: origin.file, sheet: origin.sheet, row, column });
  const keys = Object.keys(format.columns);
  const unknown: { position: number; header: string }[] = [];
  const seen = new Set<string>();

  headers.forEach((header, position) => {
    const key = keys.find((candidate) => headerKey(candidate) === headerKey(header));
    if (header.startsWith('_')) return;
    if (header === '') {
      const hasCells = records.some(({ cells }) => (cells[position] ?? '') !== '');
      if (hasCells) log.warn(at(String(position + 1)), 'This column has no header, so it is ignored.');
    } else if (seen.has(headerKey(header))) {
      log.error(at(header), 'This header appears twice.');
    } else if (key) {
      positions.set(key, position);
      origin.headers.set(key, header);
    } else {
      unknown.push({ position, header });
    }
    seen.add(headerKey(header));
  });

  const missing = requiredKeys(format).filter((key) => !positions.has(key));
  for (const header of missing.map(headerOf)) {
    const misspelt = nearest(
      header,
      unknown.map((column) => column.header),
    );
    log.error(at(header), `This column is missing.${misspelt ? ` Is ${quote(misspelt)} meant to be it?` : ''}`);
  }

  const absent = keys.filter((key) => !positions.has(key) && !missing.includes(key)).map(headerOf);
  const hasPages = 'related' in format.columns;
  const isShouted = headers.every((header) => header === header.toUpperCase());
  for (const { position, header } of unknown) {
    if (hasPages) layout.extras.push({ position, header, label: labelFor(isShouted ? header.toLowerCase() : header) });
    const meant = nearest(header, absent, hasPages ? Math.floor(header.length / 5) : undefined);
    if (hasPages && !meant) continue;
    const outcome = hasPages ? 'it is shown as a plain field' : 'it is ignored';
    log.warn(at(header), `The format has no such column, so ${outcome}.${didYouMean(meant)}`);
  }
}
