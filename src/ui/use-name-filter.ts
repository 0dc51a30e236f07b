import { useMemo } from 'react';
import { foldWords, matchesWords } from '@/schema/fold';

/** The items whose text matches what was typed, by the rules of Search. `textOf` must keep its identity. */
export function useNameFilter<Item>(
  items: readonly Item[],
  typed: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const typedWords = useMemo(() => (typed === '' ? [] : foldWords(typed)), [typed]);
  const filtering = typedWords.length > 0;
  const words = useMemo(
    () => (filtering ? items.map((item) => foldWords(textOf(item))) : []),
    [filtering, items, textOf],
  );
  return useMemo(
    () => (filtering ? items.filter((_, index) => matchesWords(words[index] ?? [], typedWords)) : items),
    [filtering, items, words, typedWords],
  );
}
