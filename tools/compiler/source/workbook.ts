import readWorkbook from 'read-excel-file/node';
import { messageOf, type ProblemLog } from '../problems';
import type { Cell } from './columns';
import { cleanText, type Grid } from './grid';
import { withoutNoise } from './numbers';

/** A grid for each sheet that holds anything. */
export async function parseWorkbook(bytes: Buffer, file: string, log: ProblemLog): Promise<Grid[] | undefined> {
  try {
    const sheets = await readWorkbook(bytes);
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({ place: { file, sheet }, rows: data.map((row) => row.map(toCell)), usualMark: '.' }));
  } catch (error) {
    return log.error({ file }, `This cannot be read as an .xlsx workbook: ${messageOf(error)}`);
  }
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return withoutNoise(value);
  if (value instanceof Date) return value.toISOString().replace(/T00:00:00.000Z|:00.000Z|\.\d+Z/, '');
  return cleanText(String(value ?? ''));
}
