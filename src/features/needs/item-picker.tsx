import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { itemSearchQuery } from '@/data/content/item-search';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import { LongList } from '@/platform/long-list';
import type { EntryKey } from '@/schema/entry-key';
import { EmptyState } from '@/ui/empty-state';
import { EntryIcon } from '@/ui/entry-link';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';

/** Asks the search index, since a pack has too many items to filter in memory. */
export function ItemPicker({ onPick, onClose }: { onPick: (key: EntryKey) => void; onClose: () => void }): ReactNode {
  const { categoryById } = useCatalog();
  const [typed, setTyped] = useState('');
  const items = useContent(itemSearchQuery, [typed], { keepPrevious: true });
  return (
    <Sheet title="Add an item" onClose={onClose} tall>
      <View style={styles.search}>
        <SearchField label="Find an item" value={typed} onChangeText={setTyped} autoFocus />
      </View>
      <LongList
        items={items}
        keyOf={({ key }) => key}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            subtitle={categoryById.get(item.category)?.name}
            leading={<EntryIcon entry={item} />}
            onPress={() => {
              onClose();
              onPick(item.key);
            }}
          />
        )}
        empty={
          items && (
            <EmptyState
              icon={SearchX}
              title={typed === '' ? 'Type a name' : 'No results'}
              message="You can add any item that has a source or a use in the game data."
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
