export type DecimalMark = '.' | ',';

/** How one table writes numbers, which decides what `1,234` and `1.234` mean. */
export interface NumberStyle {
  mark: DecimalMark;
  /** False when nothing but the file's delimiter speaks for the mark. */
  isCertain: boolean;
}

const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|(?=\.\d))(?:\.\d*)?(?:e[+-]?\d+)?$/i,
  ',': /^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+|(?=,\d))(?:,\d+)?(?:e[+-]?\d+)?$/i,
};

/** The number that `text` is when written with this decimal mark. `35%` is 0.35, and `1.5x` is 1.5. */
export function parseNumber(text: string, mark: DecimalMark): number | undefined {
  const match = /^([+\-−–]?)\s?[x×]?\s?(.*?)\s?([%x×]?)$/i.exec(text);
  if (!match) return undefined;
  const [, sign, body = '', unit] = match;
  const digits = body.replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '');
  if (!DIGITS[mark].test(digits)) return undefined;
  const size = Number(digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
  const value = unit === '%' ? fromPercent(size) : size;
  return sign && sign !== '+' ? 0 - value : value;
}

export function fromPercent(percent: number): number {
  return withoutNoise(percent / 100);
}

/** Spreadsheets work to 15 digits; what lies beyond is binary noise, as in 0.30000000000000004. */
export function withoutNoise(value: number): number {
  return Number(value.toPrecision(15));
}

/** The decimal mark that a table's own numbers prove, such as the comma of `0,5`. */
export function provenDecimalMark(cells: Iterable<string>): DecimalMark | undefined {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    if (!/[.,]/.test(cell)) continue;
    const fitsPoint = parseNumber(cell, '.') !== undefined;
    const fitsComma = parseNumber(cell, ',') !== undefined;
    if (fitsPoint !== fitsComma) proven.add(fitsPoint ? '.' : ',');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
