import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useContent } from '@/data/content/use-content';
import { useMirrorToRoute, useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { ResultList } from './result-list';
import { searchQuery } from './search-lines';
import { SearchStart } from './search-start';
import { useRecentSearches } from './use-recent-searches';

export function SearchScreen(): ReactNode {
  const { q } = useRouteParams<'q'>();
  const [typed, setTyped] = useState(q ?? '');
  const [category, setCategory] = useState<number | null>(null);
  useMirrorToRoute({ q: typed }, (linked) => {
    if (linked.q === undefined) return;
    setTyped(linked.q);
    setCategory(null);
  });

  const blank = typed.trim() === '';
  if (blank && category !== null) setCategory(null);
  const results = useContent(searchQuery, [typed, category], { keepPrevious: true });
  const { remember } = useRecentSearches();
  const searched = results?.typed ?? '';

  return (
    <Screen title="Search">
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <SearchField
          label="Search everything"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => remember(typed)}
          autoFocus={q === undefined}
        />
      </View>
      {blank || !results || searched.trim() === '' ? (
        (blank || results) && <SearchStart onSearch={setTyped} />
      ) : (
        <ResultList
          results={results}
          category={category}
          onChooseCategory={setCategory}
          onOpen={() => remember(searched)}
        />
      )}
    </Screen>
  );
}
