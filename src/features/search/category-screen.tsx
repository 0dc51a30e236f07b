import { type ReactNode, useState } from 'react';
import { HIT_DESCRIPTION } from '@/data/content/search';
import { useCatalog } from '@/data/content/use-catalog';
import { defineQuery, useContent } from '@/data/content/use-content';
import { LongList } from '@/platform/long-list';
import { NotFoundScreen } from '@/ui/not-found';
import { useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { HitRow } from './hit-row';

const FIRST_PAGE = 100;

const categoryQuery = defineQuery('category', (database, category: string, limit: number) =>
  database
    .selectFrom('entries')
    .select(['key', 'name', 'icon', HIT_DESCRIPTION])
    .where('category', '=', category)
    .orderBy('name', (order) => order.collate('nocase'))
    .limit(limit)
    .execute(),
);

/** Every entry of one category, by name. */
export function CategoryScreen(): ReactNode {
  const { category: id = '' } = useRouteParams<'category'>();
  const category = useCatalog().categoryById.get(id);
  const [limit, setLimit] = useState(FIRST_PAGE);
  const entries = useContent(categoryQuery, [id, limit], { keepPrevious: true });
  if (!category) return <NotFoundScreen what="category" id={id} />;
  return (
    <Screen title={category.name} parent="/search">
      <LongList
        items={entries}
        keyOf={({ key }) => key}
        renderItem={(item) => <HitRow hit={item} />}
        onEndReached={() => entries?.length === limit && setLimit(limit * 2)}
      />
    </Screen>
  );
}
