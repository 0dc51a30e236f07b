/**
 * The full-text index ranks by row id alone, so a search reads the first rows of each category and stops.
 *
 * Each category has a span of ids. An entry has a row for its name in the span's first half, and a row for all its text
 * at the same place in the second half. Within a half, shorter names come first.
 */
export const CATEGORY_SPAN = 2 ** 23;

export const TEXT_ROW_OFFSET = CATEGORY_SPAN / 2;

/** Words are indexed and looked up by this many characters, which bounds the index of unspaced CJK text. */
const MAX_TERM_LENGTH = 32;

export function searchTerm(word: string): string {
  return word.length <= MAX_TERM_LENGTH ? word : Array.from(word).slice(0, MAX_TERM_LENGTH).join('');
}
