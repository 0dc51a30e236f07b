const MEGABYTE = 1_000_000;

/** Far beyond any real game, and there so that a wrong file is refused at once. docs/pack-format.md lists them. */
export const LIMITS = {
  packJsonBytes: MEGABYTE,
  tableBytes: 100 * MEGABYTE,
  /** Of a workbook's contents once unzipped: about a million cells, which take 2 GB of memory to parse. */
  workbookBytes: 50 * MEGABYTE,
  rows: 1_000_000,
  columns: 200,
  categories: 200,
  /** The app reads these whole at launch, and the matchup chart grows with the square of the elements. */
  creatures: 20_000,
  elements: 100,
  idLength: 200,
  nameLength: 200,
  textLength: 20_000,
  wholeNumber: 999_999_999,
  iconBytes: 20 * MEGABYTE,
  iconSide: 8192,
  mapBytes: 2000 * MEGABYTE,
  mapSide: 32_768,
} as const;

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
