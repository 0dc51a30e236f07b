import { uniqBy } from 'es-toolkit/array';
import { useCallback } from 'react';
import { usePreference } from '@/data/personal/use-records';
import { foldWords } from '@/schema/fold';
import { recentSearchesPreference } from '@/schema/personal/lookup';
import { offerUndo } from '@/ui/toast';

const MAX_RECENT = 10;

interface RecentSearches {
  recent: string[];
  remember: (typed: string) => void;
  clear: () => void;
}

const foldedText = (text: string): string => foldWords(text).join(' ');
const newestFirst = (searches: string[]): string[] => uniqBy(searches, foldedText).slice(0, MAX_RECENT);

export function useRecentSearches(): RecentSearches {
  const [recent, setRecent] = usePreference(recentSearchesPreference);
  const remember = useCallback(
    (typed: string) => {
      if (foldedText(typed) !== '') setRecent((earlier) => newestFirst([typed.trim(), ...earlier]));
    },
    [setRecent],
  );
  const clear = (): void => {
    setRecent([]);
    offerUndo('Recent searches cleared', () => setRecent((since) => newestFirst([...since, ...recent])));
  };
  return { recent, remember, clear };
}
