import { stripVTControlCharacters } from 'node:util';

/** A number from a workbook, which needs no parsing. As text it is what the spreadsheet shows, such as `35%`. */
export class SheetNumber {
  constructor(
    readonly value: number,
    private readonly shown: string,
  ) {}

  toString(): string {
    return this.shown;
  }
}

/** An empty cell is `''`. */
export type Cell = string | SheetNumber;

/** Stands for a formula whose result the workbook does not hold. */
export const UNCALCULATED = '#UNCALCULATED!';

/** Without the invisible differences between text that was typed and text that was pasted or exported. */
export function cleanText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[^\P{Cc}\t\n]|[\u200b\ufeff]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Why a cell holds no value at all, if it is what a failed formula leaves. */
export function formulaProblem(cell: Cell): string | undefined {
  if (typeof cell !== 'string' || !cell.startsWith('#')) return undefined;
  if (cell === UNCALCULATED) return 'This formula has no saved result. Open the workbook in a spreadsheet and save it.';
  const isError = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/.test(cell);
  return isError ? `${cell} is a spreadsheet error. Mend the formula, or empty the cell.` : undefined;
}

export function isDash(cell: Cell): boolean {
  return cell === '-' || cell === '–' || cell === '—';
}

/** What people and exporters write for "no value". */
export function isPlaceholder(cell: Cell): boolean {
  return isDash(cell) || /^(n\/?a|null|none|nan|\?)$/i.test(String(cell));
}
