import { parse } from 'csv-parse/sync';
import { kebabCase, deburr } from 'es-toolkit/string';

/** Reads a table written inline: a row per line, `;` between cells, no header. Missing cells are empty. */
export function sheet<const Column extends string>(columns: Column[], text: string): Record<Column, string>[] {
  const data = parse(text, {
    delimiter: ';',
    quote: false,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
  });
  return data.map(
    (cells) =>
      Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? ''])) as Record<Column, string>,
  );
}

/** The items of a comma-separated list. */
export function list(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

export function slug(name: string): string {
  return kebabCase(deburr(name).replaceAll("'", '').replace('+', 'plus '));
}
