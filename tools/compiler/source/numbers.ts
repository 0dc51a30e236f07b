export type DecimalMark = '.' | ',';

/** What is known of how one table writes numbers, which decides what `1,234` and `1.234` mean. */
export interface NumberStyle {
  /** By pack.json. */
  declared: DecimalMark | undefined;
  /** By the table's other numbers. */
  proven: DecimalMark | undefined;
  /** For the file's delimiter. */
  usual: DecimalMark | undefined;
}

const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|(?=\.\d))(?:\.\d*)?(?:e[+-]?\d+)?$/i,
  ',': /^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+|(?=,\d))(?:,\d+)?(?:e[+-]?\d+)?$/i,
};
const MAX_LENGTH = 40;

/** The number that `text` is when written with this decimal mark. `35%` is 0.35, `1.5x` is 1.5, `#007` is 7. */
export function parseNumber(text: string, mark: DecimalMark): number | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  const [, sign, body = '', unit] = /^([+\-−–]?) ?[x×#]? ?(.*?) ?([%x×]?)$/i.exec(narrow) ?? [];
  const digits = body.replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '');
  if (!DIGITS[mark].test(digits)) return undefined;
  const size = Number(digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
  const value = unit === '%' ? fromPercent(size) : size;
  return sign && sign !== '+' ? 0 - value : value;
}

/** The numbers that a cell can mean: none, one, or two where nothing decides between 1.234 and 1234. */
export function readingsOf(text: string, isWhole: boolean, style: NumberStyle): number[] {
  const readings = { '.': parseNumber(text, '.'), ',': parseNumber(text, ',') };
  const possible = [...new Set(Object.values(readings))].filter((value) => value !== undefined);
  if (possible.length < 2) return possible;
  const mark = decidingMark(text.includes(',') ? ',' : '.', isWhole, style);
  const decided = mark && readings[mark];
  return decided === undefined ? possible : [decided];
}

function decidingMark(separator: DecimalMark, isWhole: boolean, style: NumberStyle): DecimalMark | undefined {
  const { declared, proven, usual } = style;
  if (declared) return declared;
  if (proven === separator) return proven;
  // Three digits after the separator of a whole number are thousands.
  if (isWhole && (proven || separator !== usual)) return separator === '.' ? ',' : '.';
  // A stray `1,5` in a comma-separated file is too little to turn its `1.125` into a thousand.
  if (separator === usual) return proven || (isWhole && usual === ',') ? undefined : usual;
  return proven;
}

export function fromPercent(percent: number): number {
  return withoutNoise(percent / 100);
}

/** Spreadsheets work to 15 digits; what lies beyond is binary noise, as in 0.30000000000000004. */
export function withoutNoise(value: number): number {
  return Number(value.toPrecision(15));
}

/** The decimal mark that numbers prove, such as the comma of `0,5`. */
export function provenDecimalMark(cells: string[]): DecimalMark | undefined {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    if (!/[.,]/.test(cell) || (proven.has('.') && !cell.includes(','))) continue;
    const fitsPoint = parseNumber(cell, '.') !== undefined;
    const fitsComma = parseNumber(cell, ',') !== undefined;
    if (fitsPoint !== fitsComma) proven.add(fitsPoint ? '.' : ',');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
