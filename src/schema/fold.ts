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
const APOSTROPHES = /['`ʹʻʼʽˈ‘’‛′]/g;
const ACCENTS = /[\u0300-\u036f\ufe00-\ufe0f]/g;
const CJK = '[\\u3005\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3134f}]';
const CJK_START = new RegExp(`^${CJK}`, 'u');
const CJK_RUN = new RegExp(`${CJK}+`, 'gu');
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/**
 * The words of a text as search sees them: no case, accents, apostrophes or punctuation. The index, the query and
 * every picker use this one function. A run of CJK characters is one word.
 */
export function foldWords(text: string): string[] {
  const folded = text
    // Typed for an apostrophe, but it would decompose into a space.
    .replaceAll('´', '')
    .normalize('NFKD')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replace(ACCENTS, '')
    // Puts kana and hangul together again, since their marks change the character.
    .normalize('NFC')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(CJK_RUN, ' $& ');
  return folded.match(WORD) ?? [];
}

/** The places from which a folded word can be typed. CJK text has no spaces, so any of its characters may start one. */
export function wordStarts(word: string): string[] {
  if (!CJK_START.test(word)) return [word];
  const characters = Array.from(word);
  return characters.map((_, start) => characters.slice(start).join(''));
}

/** Whether every typed word starts one of the words. Both come from `foldWords`. */
export function matchesWords(words: readonly string[], typed: readonly string[]): boolean {
  return typed.every((start) =>
    CJK_START.test(start) ? words.some((word) => word.includes(start)) : words.some((word) => word.startsWith(start)),
  );
}
