import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldWords, matchesWords } from './fold';

test.each([
  ["Hunter's Bow", 'hunters bow'],
  ['Hunter’s', 'hunters'],
  ['Hunter´s', 'hunters'],
  ['Sun-Kissed', 'sun kissed'],
  ['Jötunn', 'jotunn'],
  ['Jo\u0308tunn', 'jotunn'],
  ['BJØRN', 'bjorn'],
  ['Straße Æther Łuk', 'strasse aether luk'],
  ['Ｉｒｏｎ　＋１', 'iron 1'],
  ['İNCİ', 'inci'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ｶﾞｲｱ', 'ガイア'],
  ['炎の鉱石Lv2', '炎の鉱石 lv2'],
  ['불꽃 광석', '불꽃 광석'],
  ['" * ()', ''],
])('%s folds to "%s"', (text, folded) => {
  expect(foldWords(text).join(' ')).toBe(folded);
});

test('folding leaves only letters and digits, and folding again changes nothing', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const words = foldWords(text);
      for (const word of words) expect(word).toMatch(/^[\p{L}\p{N}\p{M}]+$/u);
      expect(foldWords(words.join(' '))).toEqual(words);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['Iron Ore', 'or ir', true],
  ['Forest', 'ore', false],
  ['Iron Ore', 'iron gold', false],
  ['炎の鉱石', '鉱石', true],
  ['炎の鉱石', '石鉱', false],
])('%s typed as "%s" matches: %s', (name, typed, matches) => {
  expect(matchesWords(foldWords(name), foldWords(typed))).toBe(matches);
});
