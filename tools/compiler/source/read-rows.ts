import type { ProblemLog } from '../problems';
import { entry, isPlaceholder, listOf, splitList, text, type Cell, type CellContext, type Column } from './columns';
import type { IdIndex } from './id-index';
import { provenDecimalMark, type DecimalMark, type NumberStyle } from './numbers';
import type { TableLayout } from './table-layout';
import type { ExtraField, RowSource } from './tables';

/** The non-empty cells of one of the format's columns. */
export function cellsOf({ positions, records }: TableLayout, key: string): Cell[] {
  const position = positions.get(key);
  if (position === undefined) return [];
  return records.map(({ cells }) => cells[position] ?? '').filter((cell) => cell !== '');
}

export function readRows(
  layout: TableLayout,
  ids: IdIndex,
  mark: DecimalMark | undefined,
  log: ProblemLog,
): RowSource[] {
  const { format, origin, positions, extras } = layout;
  const columns = Object.entries(format.columns);
  let row = 0;
  const context: CellContext = {
    header: '',
    ids,
    numbers: numberStyle(layout, mark),
    reject: (message) => log.error({ file: origin.file, sheet: origin.sheet, row, column: context.header }, message),
  };

  return layout.records.map((record) => {
    row = record.row;
    const values: RowSource & Record<string, unknown> = { origin, row, extras: [] };
    for (const [key, column] of columns) {
      const position = positions.get(key);
      context.header = origin.headers.get(key) ?? key;
      values[key] = position === undefined ? column.whenEmpty : readCell(record.cells[position] ?? '', column, context);
    }
    for (const { position, header, label } of extras) {
      context.header = header;
      const field = readExtra(record.cells[position] ?? '', label, context);
      if (field) values.extras.push(field);
    }
    return values;
  });
}

function numberStyle(layout: TableLayout, declared: DecimalMark | undefined): NumberStyle {
  const numberKeys = Object.keys(layout.format.columns).filter((key) => layout.format.columns[key]?.holds === 'number');
  const cells = numberKeys.flatMap((key) => cellsOf(layout, key)).filter((cell) => typeof cell === 'string');
  const known = declared ?? provenDecimalMark(cells);
  return { mark: known ?? layout.usualMark, isCertain: known !== undefined };
}

function readCell(cell: Cell, column: Column<unknown>, context: CellContext): unknown {
  const { whenEmpty } = column;
  if (cell === '') return whenEmpty === undefined ? context.reject('This cell is empty, but required.') : whenEmpty;
  if (whenEmpty === undefined || column.holds === 'text' || !isPlaceholder(cell)) return column.read(cell, context);
  // A pack may well have an element called "none".
  return column.read(cell, { ...context, reject: () => undefined }) ?? whenEmpty;
}

function readExtra(cell: Cell, label: string, context: CellContext): ExtraField | undefined {
  if (cell === '') return undefined;
  const { ids } = context;
  const items = String(cell).includes(':') ? splitList(cell) : [];
  if (items.length > 0 && items.every((item) => ids.findQualified(item).length > 0 || ids.looksQualified(item))) {
    const keys = listOf(entry).read(cell, context);
    return keys && { label, keys };
  }
  const value = text.read(cell, context);
  return value === undefined ? undefined : { label, text: splitList(value).join(', ') };
}
