import { closest, distance } from 'fastest-levenshtein';
import { quote } from '../problems';

/** An id, a header or a file name without its letter case and word breaks. Those in `1-1` count: it is not `11`. */
export function looseKey(text: string): string {
  const spaced = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.\-‐-―]+/g, ' ');
  return spaced.replace(/(?<!\d) | (?!\d)/g, '');
}

/** The candidate that `text` is most likely a misspelling of. */
export function nearest(text: string, candidates: readonly string[], maxEdits?: number): string | undefined {
  if (candidates.length === 0) return undefined;
  const typed = text.toLowerCase();
  const best = closest(typed, candidates);
  const allowed = maxEdits ?? Math.round(Math.max(typed.length, best.length) * 0.4);
  return distance(typed, best.toLowerCase()) <= allowed ? best : undefined;
}

/** A sentence to append to a message, or nothing. */
export function didYouMean(suggestion: string | undefined): string {
  return suggestion === undefined ? '' : ` Did you mean ${quote(suggestion)}?`;
}

/** `sell_price` and `sellPrice` become `Sell price`. Abbreviations such as `HP` keep their capitals. */
export function labelFor(name: string): string {
  const words = name
    .replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ')
    .split(/[\s_]+/)
    .filter(Boolean);
  const isTitleCase = words.slice(1).every((word) => !/^\p{Ll}/u.test(word));
  const label = words.map((word) => (isTitleCase && /^\p{Lu}\p{Ll}+$/u.test(word) ? word.toLowerCase() : word));
  return label.join(' ').replace(/^./u, (letter) => letter.toUpperCase());
}

/** Orders by code unit, which unlike `localeCompare` is the same on every machine. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
