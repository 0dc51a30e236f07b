import { useAtomValue, useSetAtom } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection } from '@/data/personal/use-collection';
import { LongList, type LongListHandle } from '@/platform/long-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatCount, formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useColumnCount } from '@/ui/use-column-count';
import { useWideWindow } from '@/ui/use-wide-window';
import { CreatureCard } from './creature-card';
import { dexFiltersAtom, dexOrderAtom, filterCreatures, NO_FILTERS, sortCreatures } from './dex-filters';
import { FilterBar } from './filter-bar';

const LIST_PADDING = { sides: space.md, bottom: space.lg };
const CARD_HEIGHT = 153;

function Grid(): ReactNode {
  const { creatures } = useCatalog();
  // A chip answers at once, and the grid follows in the background.
  const filters = useDeferredValue(useAtomValue(dexFiltersAtom));
  const { hasAny } = useDeferredValue(useCollection());
  const order = useDeferredValue(useAtomValue(dexOrderAtom));
  const setFilters = useSetAtom(dexFiltersAtom);
  const columns = useColumnCount(useWideWindow() ? 140 : 110);
  const list = useRef<LongListHandle>(null);

  const sorted = sortCreatures(creatures, order);
  const shown = filterCreatures(sorted, filters, hasAny);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters, order]);

  const filtered = filters.elementIds.length > 0 || filters.regionId !== null || filters.caught !== 'all';
  const total = formatCount(creatures.length, 'creature');
  return (
    <LongList
      ref={list}
      testID="dex-grid"
      items={shown}
      columns={columns}
      rowHeight={CARD_HEIGHT}
      keyOf={(creature) => creature.id}
      renderItem={(item) => <CreatureCard creature={item} caught={hasAny(item)} showTotal={order === 'total'} />}
      padding={LIST_PADDING}
      header={
        <Row wrap spread style={{ padding: space.xs }}>
          <Text variant="label" tone="muted" role="status">
            {filtered ? `${formatNumber(shown.length)} of ${total}` : total}
          </Text>
          {filtered && <Button label="Clear filters" kind="quiet" onPress={() => setFilters(NO_FILTERS)} />}
        </Row>
      }
      empty={
        <EmptyState icon={SearchX} title="No creature matches" message="Clear the filters, or choose fewer of them." />
      }
    />
  );
}

export function DexScreen(): ReactNode {
  return (
    <Screen title="Dex" width="wide">
      <FilterBar />
      <Grid />
    </Screen>
  );
}
