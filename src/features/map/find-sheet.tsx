import { sumBy } from 'es-toolkit/math';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layerDropsQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { LongList } from '@/platform/long-list';
import { countNames } from '@/rules/marker-filter';
import type { MarkerIndex } from '@/rules/marker-index';
import type { EntryRef } from '@/schema/entry-key';
import type { MarkerType } from '@/schema/map';
import type { MapTarget } from '@/schema/personal/map';
import { EmptyState } from '@/ui/empty-state';
import { EntryIcon } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useNameFilter } from '@/ui/use-name-filter';
import { TYPE_NAMES } from './marker-text';
import { MarkerIcon } from './pictures';

/** A marker name, a dropped item, or all the names that match the typed text. */
type Find = { name: string; count: number } & ({ type: MarkerType } | EntryRef | { text: string });

const nameOf = (find: Find): string => find.name;

function targetOf(find: Find): MapTarget {
  if ('key' in find) return { entryKey: find.key };
  return 'text' in find ? { text: find.text } : { name: find.name };
}

function FindRow({ find, onPress }: { find: Find; onPress: () => void }): ReactNode {
  const markers = formatCount(find.count, 'marker');
  const row = { title: find.name, onPress };
  if ('key' in find)
    return <ListRow {...row} subtitle={`Dropped by ${markers}`} leading={<EntryIcon entry={find} />} />;
  if ('text' in find)
    return <ListRow {...row} subtitle={markers} leading={<Icon glyph={Search} size={36} tone="muted" />} />;
  const subtitle = `${TYPE_NAMES[find.type].one} · ${markers}`;
  return <ListRow {...row} subtitle={subtitle} leading={<MarkerIcon look={find.type} size={36} />} />;
}

interface FindSheetProps {
  index: MarkerIndex;
  onPick: (target: MapTarget) => void;
  onClose: () => void;
}

/** Every marker name on the layer, then everything that its markers drop, each with the commonest first. */
export function FindSheet({ index, onPick, onClose }: FindSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const drops = useContent(layerDropsQuery, [index.layer.id]);
  const names = useMemo(() => countNames(index).sort((one, other) => other.count - one.count), [index]);
  const named = useNameFilter(names, typed, nameOf);
  const dropped = useNameFilter(drops ?? [], typed, nameOf);
  const finds = useMemo((): Find[] => {
    const text = typed.trim();
    const together = { text, name: `All named “${text}”`, count: sumBy(named, ({ count }) => count) };
    return [...(named !== names && named.length > 1 ? [together] : []), ...named, ...dropped];
  }, [typed, names, named, dropped]);
  const listed = useDeferredValue(finds);
  const pick = (find: Find): void => {
    onClose();
    onPick(targetOf(find));
  };
  return (
    <Sheet title="Find on this map" onClose={onClose} tall>
      <View style={styles.search}>
        <SearchField
          label="Marker name or drop"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed !== '' && finds[0] && pick(finds[0])}
          autoFocus
        />
      </View>
      <LongList
        items={listed}
        keyOf={(find) => JSON.stringify(targetOf(find))}
        renderItem={(item) => <FindRow find={item} onPress={() => pick(item)} />}
        empty={drops && <EmptyState icon={SearchX} title="No results" message="Try another word, or another map." />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
