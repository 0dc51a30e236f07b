import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, startTransition, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LongList } from '@/platform/long-list';
import { foldWords, matchesWords } from '@/schema/fold';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { Fill } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';
import { SearchField } from './text-field';
import { radius, space } from './theme';
import { Touchable } from './touchable';
import { useNameFilter } from './use-name-filter';

/** A list this short is read faster than it is searched. */
const MAX_UNSEARCHED = 8;

interface Named {
  id: string;
  name: string;
}

export interface PickerProps<Item extends Named> {
  title: string;
  items: readonly Item[];
  selectedId?: string | null;
  /** The rest of an item's row. */
  describe?: (item: Item) => Pick<ListRowProps, 'subtitle' | 'leading' | 'trailing'>;
  /** Runs after `onClose`, and what it changes is rendered in the background. */
  onPick: (item: Item) => void;
  onClose: () => void;
}

const nameOf = (item: Named): string => item.name;

/** A sheet to choose one item, with a search box when the list is long. */
export function Picker<Item extends Named>({
  title,
  items,
  selectedId,
  describe,
  onPick,
  onClose,
}: PickerProps<Item>): ReactNode {
  const [typed, setTyped] = useState('');
  const matches = useNameFilter(items, useDeferredValue(typed), nameOf);
  const pick = (item: Item): void => {
    onClose();
    startTransition(() => onPick(item));
  };
  // Not from `matches`, which may be a key behind.
  const pickFirstMatch = (): void => {
    const words = foldWords(typed);
    const first = words.length > 0 && items.find(({ name }) => matchesWords(foldWords(name), words));
    if (first) pick(first);
  };
  const row = (item: Item): ReactNode => (
    <ListRow
      title={item.name}
      {...describe?.(item)}
      {...(item.id === selectedId && { 'aria-current': true, trailing: <Icon glyph={Check} tone="accentText" /> })}
      onPress={() => pick(item)}
    />
  );
  if (items.length <= MAX_UNSEARCHED) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View style={styles.shortList}>
          {items.map((item) => (
            <View key={item.id}>{row(item)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} tall>
      <View style={styles.search}>
        <SearchField label="Find by name" value={typed} onChangeText={setTyped} onSubmitEditing={pickFirstMatch} />
      </View>
      <LongList
        items={matches}
        keyOf={(item) => item.id}
        renderItem={row}
        empty={<EmptyState icon={SearchX} title="No results" message="Try the start of another word." />}
      />
    </Sheet>
  );
}

interface PickerButtonProps {
  label: string;
  value: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows the current choice and opens its picker. */
export function PickerButton({ label, value, leading, onPress }: PickerButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      {leading}
      <Fill>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="name">{value}</Text>
      </Fill>
      <Icon glyph={ChevronDown} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  shortList: { marginHorizontal: -space.lg },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
}));
