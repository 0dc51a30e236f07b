import Papa from 'papaparse';
import { formatCount, LIMITS } from '../limits';
import type { Place, ProblemLog } from '../problems';
import type { Cell } from './columns';
import type { DecimalMark } from './numbers';
import { looseKey } from './spelling';
import type { TableFormat } from './tables';

/** The cells of a file or a sheet, before any of them has a meaning. */
export interface Grid {
  place: Place;
  rows: Cell[][];
  /** The decimal mark that goes with the file's delimiter. */
  usualMark: DecimalMark;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;

export function cleanText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]|[\u200b\ufeff]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Matches a header to a column: `Sp. Atk` is `spatk`, and `Catch rate (%)` is `catchrate`. */
export function headerKey(header: Cell): string {
  const key = looseKey(String(header)).replace(/\(%\)$|[%*?:]$|^#/g, '');
  return key === 'colour' ? 'color' : key;
}

/** The row near the top that names the most of the format's columns. Whatever is above it is a title. */
export function findHeader(rows: Cell[][], format: TableFormat): { index: number; score: number } {
  const known = Object.keys(format.columns).map(headerKey);
  let best = { index: 0, score: 0 };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((row, index) => {
    const headers = new Set(row.slice(0, LIMITS.columns).map(headerKey));
    const score = known.filter((key) => headers.has(key)).length;
    if (score > best.score) best = { index, score };
  });
  return best;
}

/** The delimiter is the one that brings out the format's headers, which a title or decimal commas cannot confuse. */
export function parseDelimited(source: string, format: TableFormat, place: Place, log: ProblemLog): Grid | undefined {
  if (source.includes('\0')) return log.error(place, 'This is not a text file. Save it as "CSV UTF-8".');
  // Papa Parse takes a quote after a space for plain text, and expects one kind of line ending.
  const text = source.replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, input: string, preview: number): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(input, { delimiter, newline: '\n', preview });
  const top = text.slice(0, 100_000);
  const scores = DELIMITERS.map(
    (delimiter) => findHeader(parse(delimiter, top, HEADER_SEARCH_ROWS).data, format).score,
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';

  const { data, errors } = parse(delimiter, text, LIMITS.rows + HEADER_SEARCH_ROWS + 2);
  const [quoteError] = errors;
  if (quoteError) {
    return log.error(
      { ...place, row: (quoteError.row ?? 0) + 1 },
      'A quoted cell is not closed properly. Put quotes around the whole cell, and double each quote inside it.',
    );
  }
  if (data.length > LIMITS.rows + HEADER_SEARCH_ROWS + 1) {
    return log.error(place, `It has more rows than the limit of ${formatCount(LIMITS.rows)}.`);
  }
  return { place, rows: data.map((row) => row.map(cleanText)), usualMark: delimiter === ';' ? ',' : '.' };
}
