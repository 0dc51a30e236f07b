import type { convertBinary } from '@borgar/xlsx-convert';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { range, sumBy } from 'es-toolkit/math';
import { format, getFormatDateInfo, isDateFormat } from 'numfmt';
import { formatBytes } from '@/rules/format-bytes';
import { LIMITS } from '../limits';
import { messageOf, type ProblemLog } from '../problems';
import { cleanText, SheetNumber, UNCALCULATED, type Cell } from './cell';
import type { Grid } from './grid';
import { withoutNoise } from './numbers';

type Workbook = Awaited<ReturnType<typeof convertBinary>>;
type Sheet = Workbook['sheets'][number];

/** Days from the epoch of 1900 to that of 1904, which old Mac workbooks count from. */
const MAC_EPOCH_DAYS = 1462;

/** A grid for each sheet that holds anything. */
export async function parseWorkbook(bytes: Buffer, file: string, log: ProblemLog): Promise<Grid[] | undefined> {
  try {
    const parts = await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
    const size = sumBy(parts, (part) => part.uncompressedSize);
    if (size > LIMITS.workbookBytes) {
      const excess = `${formatBytes(size)} unzipped, over the limit of ${formatBytes(LIMITS.workbookBytes)}`;
      return log.error({ file }, `It is ${excess}. Save its largest sheets as CSV files, which may be larger.`);
    }
    // Its CommonJS entry does not load.
    const converter = await import('@borgar/xlsx-convert');
    const workbook = await converter.convertBinary(bytes, file, { imageCallback: () => '' });
    return workbook.sheets
      .map((sheet): Grid => ({ place: { file, sheet: sheet.name }, rows: readSheet(sheet, workbook), usualMark: '.' }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    const advice = 'Save it again as "Excel Workbook", without a password.';
    return log.error({ file }, `This cannot be read as an .xlsx workbook. ${advice} (${messageOf(error)})`);
  }
}

function readSheet(sheet: Sheet, workbook: Workbook): Cell[][] {
  const rows: Cell[][] = [];
  // One column past the limit is enough for the limit's error.
  const put = (row: number, column: number, cell: Cell): void => {
    (rows[row] ??= [])[Math.min(column, LIMITS.columns)] = cell;
  };
  for (const [address, source] of Object.entries(sheet.cells)) {
    const cell = toCell(source, workbook);
    if (cell !== '') put(...positionOf(address), cell);
  }
  // A cell that is merged downwards holds for each of its rows, as when one table id spans all of its drops.
  for (const merge of sheet.merges ?? []) {
    const [[top, column] = [0, 0], [bottom] = [0]] = merge.split(':').map(positionOf);
    const cell = rows[top]?.[column];
    if (cell) for (const row of range(top + 1, Math.min(bottom + 1, rows.length))) put(row, column, cell);
  }
  return Array.from(rows, (row: Cell[] | undefined) => Array.from(row ?? [], (cell: Cell | undefined) => cell ?? ''));
}

/** `B3` is row 2 and column 1. */
function positionOf(address: string): [row: number, column: number] {
  const digits = address.search(/\d/);
  const column = Array.from(address.slice(0, digits)).reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return [Number(address.slice(digits)) - 1, column - 1];
}

function toCell({ v: value, f: formula, s: style }: Sheet['cells'][string], workbook: Workbook): Cell {
  if (value === undefined || value === null) return formula === undefined ? '' : UNCALCULATED;
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value !== 'number') return cleanText(value);
  const pattern = workbook.styles?.[style ?? 0]?.numberFormat ?? 'General';
  const number = withoutNoise(value);
  if (/^(general|@)$/i.test(pattern)) return new SheetNumber(number, String(number));
  if (!isDateFormat(pattern)) return new SheetNumber(number, cleanText(format(pattern, number, { throws: false })));
  // A date is text, so that a number column refuses what a spreadsheet has turned into one.
  const { day, month, hours } = getFormatDateInfo(pattern);
  if (!day && !month) return cleanText(format(pattern, value, { throws: false }));
  const epochDays = workbook.calculationProperties?.epoch === 1904 ? MAC_EPOCH_DAYS : 0;
  return format(hours ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd', value + epochDays, { throws: false });
}
