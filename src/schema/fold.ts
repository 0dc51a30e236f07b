/** Letters that Unicode does not decompose into a base letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const APOSTROPHES = /['`´ʹʻʼʽˈ‘’‛′＇｀]/g;
const ACCENTS = /[\u0300-\u036f\ufe00-\ufe0f]/g;
const CJK_CHARACTER = /[\u3005\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/**
 * The words of a text as search sees them: no case, accents, apostrophes or punctuation. The index, the query and
 * every picker use this one function. CJK text has no spaces, so each of its characters is a word.
 */
export function foldWords(text: string): string[] {
  const folded = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    // Puts kana and hangul together again, since their marks change the character.
    .normalize('NFC')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(CJK_CHARACTER, ' $& ');
  return folded.match(WORD) ?? [];
}

/** Whether every typed word starts one of the words. Both come from `foldWords`. */
export function matchesWords(words: readonly string[], typed: readonly string[]): boolean {
  return typed.every((start) => words.some((word) => word.startsWith(start)));
}
