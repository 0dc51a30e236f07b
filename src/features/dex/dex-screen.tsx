import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAtom, useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection } from '@/data/personal/use-collection';
import type { Creature } from '@/schema/catalog';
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

const LIST_PADDING = { paddingHorizontal: space.md, paddingBottom: space.lg };
/** About one row beyond the screen. The list draws its rows in one go, so each more adds to launch and to every filter. */
const DRAW_DISTANCE = 100;
const KEEP_NO_POSITION = { disabled: true };

export function DexScreen(): ReactNode {
  const { creatures } = useCatalog();
  const { hasAny } = useCollection();
  const [filters, setFilters] = useAtom(dexFiltersAtom);
  const order = useAtomValue(dexOrderAtom);
  const columns = useColumnCount(useWideWindow() ? 140 : 110);
  const list = useRef<FlashListRef<Creature>>(null);

  const sorted = useMemo(() => sortCreatures(creatures, order), [creatures, order]);
  const shown = useMemo(() => filterCreatures(sorted, filters, hasAny), [sorted, filters, hasAny]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters, order]);

  const filtered = filters.elementIds.length > 0 || filters.regionId !== null || filters.caught !== 'all';
  const total = formatCount(creatures.length, 'creature');
  return (
    <Screen title="Dex" width="wide">
      <FilterBar />
      <FlashList
        ref={list}
        key={columns}
        testID="dex-grid"
        data={shown}
        numColumns={columns}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(creature) => creature.id}
        renderItem={({ item }) => <CreatureCard creature={item} caught={hasAny(item)} showTotal={order === 'total'} />}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={KEEP_NO_POSITION}
        ListHeaderComponent={
          <Row wrap spread style={{ padding: space.xs }}>
            <Text variant="label" tone="muted" role="status">
              {filtered ? `${formatNumber(shown.length)} of ${total}` : total}
            </Text>
            {filtered && <Button label="Clear filters" kind="quiet" onPress={() => setFilters(NO_FILTERS)} />}
          </Row>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No creature matches"
            message="Clear the filters, or choose fewer of them."
          />
        }
      />
    </Screen>
  );
}
