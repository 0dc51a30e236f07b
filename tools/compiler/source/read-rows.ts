import type { Place, ProblemLog } from '../problems';
import { formulaProblem, isDash, isPlaceholder, type Cell } from './cell';
import { entry, listOf, splitList, text, type CellContext, type Column } from './columns';
import type { IdIndex } from './id-index';
import { parseNumber, provenDecimalMark, type DecimalMark, type NumberStyle } from './numbers';
import type { TableLayout } from './table-layout';
import type { ExtraField, RowSource } from './tables';

/** The non-empty cells of one column, as text. */
export function textsAt({ records }: TableLayout, position: number | undefined): string[] {
  if (position === undefined) return [];
  return records.map(({ cells }) => String(cells[position] ?? '')).filter(Boolean);
}

export function readRows(
  layout: TableLayout,
  ids: IdIndex,
  mark: DecimalMark | undefined,
  log: ProblemLog,
): RowSource[] {
  const { format, origin, positions } = layout;
  const numbers = numberStyle(layout, mark);
  const columns = Object.entries(format.columns).map(([key, column]) => {
    return { key, column, position: positions.get(key), header: origin.headers.get(key) ?? key };
  });
  const extras = layout.extras.map((extra) => {
    return { ...extra, column: extraColumn(extra.label, hasDecimalCommas(textsAt(layout, extra.position), numbers)) };
  });
  // One context moves from cell to cell, since a large pack has millions.
  let row = 0;
  const here = (): Place => ({ file: origin.file, sheet: origin.sheet, row, column: context.header });
  const context: CellContext = {
    header: '',
    ids,
    numbers,
    reject: (message) => log.error(here(), message),
    warn: (message) => log.warn(here(), message),
  };

  return layout.records.map((record) => {
    row = record.row;
    const values: RowSource & Record<string, unknown> = { origin, row, extras: [] };
    for (const { key, column, position, header } of columns) {
      context.header = header;
      values[key] = position === undefined ? column.whenEmpty : readCell(record.cells[position], column, context);
    }
    for (const { column, position, header } of extras) {
      context.header = header;
      const field = readCell(record.cells[position], column, context);
      if (field) values.extras.push(field);
    }
    return values;
  });
}

function numberStyle(layout: TableLayout, declared: DecimalMark | undefined): NumberStyle {
  const numberKeys = Object.keys(layout.format.columns).filter((key) => layout.format.columns[key]?.holds === 'number');
  const proven = provenDecimalMark(numberKeys.flatMap((key) => textsAt(layout, layout.positions.get(key))));
  return { declared, proven, usual: layout.usualMark };
}

function readCell<T>(given: Cell | undefined, column: Column<T>, context: CellContext): T | undefined {
  const cell = given ?? '';
  const { whenEmpty } = column;
  if (cell === '') return whenEmpty === undefined ? context.reject('This cell is empty, but required.') : whenEmpty;
  const problem = formulaProblem(cell);
  if (problem) return context.reject(problem);
  // "n/a" for a quantity means unknown, which must not turn into the default of 1.
  const mayMeanEmpty = typeof whenEmpty === 'number' ? isDash : isPlaceholder;
  if (whenEmpty === undefined || column.holds === 'text' || !mayMeanEmpty(cell)) return column.read(cell, context);
  // A pack may well have an element called "none".
  return column.read(cell, { ...context, reject: () => undefined }) ?? whenEmpty;
}

/** Whether a column of the author's own holds nothing but numbers with decimal commas. */
function hasDecimalCommas(texts: string[], { declared, proven, usual }: NumberStyle): boolean {
  if ((declared ?? proven ?? usual) === '.') return false;
  if (!texts.every((cell) => isPlaceholder(cell) || parseNumber(cell, ',') !== undefined)) return false;
  return (declared ?? proven ?? provenDecimalMark(texts)) === ',';
}

/** A column that the format does not know: links where every item names an entry, and otherwise text. */
function extraColumn(label: string, toDecimalPoints: boolean): Column<ExtraField | null> {
  const links = listOf(entry);
  return {
    holds: 'text',
    whenEmpty: null,
    read(cell, context) {
      const { ids } = context;
      const items = splitList(cell);
      if (items.length === 0) return null;
      if (items.every((item) => ids.looksQualified(item) || ids.findQualified(item).length > 0)) {
        const keys = links.read(cell, context);
        return keys && { label, keys };
      }
      const isRewritten = toDecimalPoints && typeof cell === 'string';
      const value = text.read(
        isRewritten ? cell.replace(/\.| (?=\d)/g, '').replace(',', '.') : items.join(', '),
        context,
      );
      return value === undefined ? undefined : { label, text: value };
    },
  };
}
