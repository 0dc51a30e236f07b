import { CsvError, parse, type Options } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit/array';
import { formatCount, LIMITS } from '../limits';
import type { Place, ProblemLog } from '../problems';
import { cleanText, type Cell } from './cell';
import type { DecimalMark } from './numbers';
import { looseKey } from './spelling';
import type { TableFormat } from './tables';

/** The cells of a file or a sheet, before any of them has a meaning. */
export interface Grid {
  place: Place;
  rows: Cell[][];
  /** The decimal mark that goes with the file's delimiter. Tabs go with either. */
  usualMark: DecimalMark | undefined;
}

const DIALECTS: { delimiter: string; usualMark?: DecimalMark }[] = [
  { delimiter: ',', usualMark: '.' },
  { delimiter: ';', usualMark: ',' },
  { delimiter: '\t' },
];

const CSV_OPTIONS: Options = {
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const HEADER_SEARCH_ROWS = 50;

/** Matches a header to a column: `Sp. Atk` is `spatk`, and `Catch rate (%)` is `catchrate`. */
export function headerKey(header: Cell): string {
  const key = looseKey(String(header)).replace(/\(%\)$|[%*?:]$|^#/g, '');
  return key === 'colour' ? 'color' : key;
}

/** The row near the top that names the most of these columns. Whatever is above it is a title. */
export function findHeader(rows: Cell[][], keys: string[]): { index: number; score: number } {
  const known = keys.map(headerKey);
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row, index) => {
    const headers = new Set(row.slice(0, LIMITS.columns).map(headerKey));
    return { index, score: known.filter((key) => headers.has(key)).length };
  });
  return maxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}

/** The delimiter is the one that brings out the format's headers, which a title or decimal commas cannot confuse. */
export function parseDelimited(text: string, format: TableFormat, place: Place, log: ProblemLog): Grid | undefined {
  if (/^.{0,20}\0/s.test(text)) return log.error(place, 'This is not CSV text. Save it as "CSV UTF-8".');
  const top = text.slice(0, 100_000).split(/\r\n?|\n/, HEADER_SEARCH_ROWS);
  const dialect = maxBy(DIALECTS, ({ delimiter }) => {
    const rows = top.map((line) => line.replaceAll('"', '').split(delimiter));
    return findHeader(rows, Object.keys(format.columns)).score;
  });
  const maxLines = LIMITS.rows + HEADER_SEARCH_ROWS;
  try {
    const rows = parse(text, { ...CSV_OPTIONS, delimiter: dialect?.delimiter, to: maxLines + 1 });
    if (rows.length > maxLines)
      return log.error(place, `It has more rows than the limit of ${formatCount(LIMITS.rows)}.`);
    return { place, rows: rows.map((row) => row.map(cleanText)), usualMark: dialect?.usualMark };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return log.error(
      { ...place, row: Number(error.records) + 1, column: String(Number(error.index) + 1) },
      'This cell opens a quote and does not end with one. Put quotes around the whole cell, and double those inside it.',
    );
  }
}
