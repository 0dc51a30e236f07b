let numberFormat: Intl.NumberFormat | undefined;

/** With thousands separators and at most three decimals. */
export function formatNumber(value: number): string {
  numberFormat ??= new Intl.NumberFormat('en');
  return numberFormat.format(value);
}

export function formatDexNumber(number: number): string {
  return `#${String(number).padStart(3, '0')}`;
}

export function formatMultiplier(multiplier: number): string {
  return `${formatNumber(multiplier)}×`;
}

/** A chance from 0 to 1, which never reads as impossible or certain unless it is. */
export function formatChance(chance: number): string {
  const percent = Math.round(chance * 1000) / 10;
  if (percent === 0 && chance > 0) return '<0.1%';
  return `${percent === 100 && chance < 1 ? 99.9 : percent}%`;
}

/** "1 egg", "3 eggs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
